import {
  capitalise,
  type ChainRule,
  directionWords,
  formatAge,
  formatTime,
  regionOf,
  type RoadEvent,
  scheduleWords,
  type TimeView,
  TYPE_WORDS,
} from '@roads/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useFeed } from '@/lib/feeds';
import { endFacts } from '@/lib/incidents/words';
import { formatMileposts, useUnits } from '@/lib/units';

const VEHICLES: Record<ChainRule['vehicles'], string> = {
  all: 'Applies to all vehicles',
  passenger: 'Applies to passenger vehicles',
  commercial: 'Applies to commercial vehicles only',
};

/** Some agencies' descriptions quote the rule, which is then not repeated. */
export function ChainCard({ rule, description }: { rule: ChainRule; description: string }): ReactElement {
  return (
    <Card title={`Chain rule: ${rule.level}`} icon="chains">
      <Badge color="sky" icon="car" label={VEHICLES[rule.vehicles]} />
      {!description.includes(rule.requirement) && <Text>{rule.requirement}</Text>}
    </Card>
  );
}

interface Props {
  event: RoadEvent;
  view: TimeView;
}

export function ScheduleCard({ event, view }: Props): ReactElement {
  const { rows = [] } = useFeed('planned-events', regionOf(event.id));
  const others = rows.filter(({ id, jobId }) => jobId !== null && jobId === event.jobId && id !== event.id);
  return (
    <Card title="Schedule" icon="calendar">
      {event.inEffect && <Badge color="orange" label="In effect now" />}
      <Text variant="strong">{scheduleWords([event], view)}</Text>
      {others.length > 0 && (
        <Text color="muted">{`Other dates of this job: ${scheduleWords(others, view)}`}</Text>
      )}
    </Card>
  );
}

export function FactsCard({ event, view }: Props): ReactElement {
  const facts: [string, string | null][] = [
    ['Type', TYPE_WORDS[event.type]],
    ['Roadway', event.roadway],
    ['Direction', capitalise(directionWords(event.direction))],
    ['Location', [capitalise(event.location), formatMileposts(event, useUnits())].filter(Boolean).join('\n')],
    ['Lanes affected', event.lanesAffected],
    ['Start', formatTime(event.startAt, view)],
    [
      'Last update',
      `${formatTime(event.updatedAt, view)}\n${capitalise(formatAge(event.updatedAt, view.now))}`,
    ],
    ...endFacts(event, view),
  ];
  return (
    <Card title={event.status === 'ended' ? 'Last known details' : 'Details'} icon="info">
      {facts.map(([name, value]) => (
        <View key={name} accessible style={styles.fact}>
          <Text color="muted" style={styles.name}>
            {name}
          </Text>
          <Text color={value ? 'text' : 'muted'} style={styles.value}>
            {value || 'Not given'}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: SPACE.md },
  name: { flex: 2 },
  value: { flex: 3 },
});

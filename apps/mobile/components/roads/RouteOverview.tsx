import { capitalise, formatAge, type TimeView } from '@roads/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, cardStatusOf, RouteShield, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import type { RoutePage } from '@/lib/roads/route-page';
import { summarize } from '@/lib/roads/summary';
import { CarNeeds } from './CarNeeds';
import { RouteStrip } from './RouteStrip';
import { leadInk } from './SummaryLine';

interface Props {
  routeId: string;
  /** What the answer covers: "Vail to Frisco, eastbound". */
  scope: string;
  page: RoutePage;
  view: TimeView;
}

/** The answer to "how is my road?", with its age. */
export function RouteOverview({ routeId, scope, page, view }: Props): ReactElement {
  const { report, coverage, strip } = page;
  const summary = summarize(report, coverage, view);
  const [lead, ...rest] = summary.parts;
  const age = coverage.asOf && `Updated ${formatAge(coverage.asOf, view.now)}`;
  return (
    <Card
      title={scope}
      status={cardStatusOf(coverage)}
      onRefresh={coverage.refresh}
      refreshing={coverage.refreshing}
    >
      <View style={styles.answer}>
        <RouteShield routeId={routeId} size={48} />
        <View style={styles.words}>
          <Text variant="heading" color={leadInk(summary)}>
            {lead}
          </Text>
          {rest.length > 0 && <Text>{capitalise(rest.join(' · '))}</Text>}
          <Text variant="caption" color="muted">
            {[age, report.segments.length === 0 && coverage.complete && 'no surface reports']
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </View>
      </View>
      <CarNeeds rules={summary.carNeeds} />
      {strip && <RouteStrip layout={strip} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  answer: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1, gap: SPACE.xxs },
});

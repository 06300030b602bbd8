import { asSentence, placeWords, roadWords, scheduleWords, type TimeView } from '@roads/core';
import { memo } from 'react';
import { Badge, IconTile, RouteShield, Text } from '@/components/ui';
import { lookOfEvent, TYPE_LOOKS } from '@/constants/looks';
import { useTracked } from '@/lib/push';
import type { Job } from '@/lib/roads/jobs';
import { openEvent } from './open';
import { Badges, RoadRow } from './RoadRow';

interface Props {
  job: Job;
  view: TimeView;
  /** On its own route's page, where the shield would say nothing. */
  onRoute?: boolean;
}

function closureWords({ repeats, lead, group }: Job): string {
  if (!repeats.some(({ isFullClosure }) => isFullClosure)) return '';
  if (group === 'now' && lead.isFullClosure) return 'Closed now';
  return repeats.every(({ isFullClosure }) => isFullClosure) ? 'Full closure' : 'Full closure on some dates';
}

export const JobRow = memo(function JobRow({ job, view, onRoute }: Props) {
  const { lead, repeats } = job;
  const isTracked = useTracked().some(({ incidentId }) => repeats.some(({ id }) => id === incidentId));
  const direction = repeats.every((repeat) => repeat.direction === lead.direction) ? lead.direction : 'both';
  const title = `${roadWords({ ...lead, direction })}${placeWords(lead.location)}`;
  const schedule = scheduleWords(repeats, view);
  const closure = closureWords(job);
  const kind = closure && lead.type === 'closure' ? null : TYPE_LOOKS[lead.type];
  const look = lookOfEvent(lead);
  const doubt = lead.unconfirmed ? 'Not in the latest report' : '';
  const spoken = [title, kind?.word ?? '', closure, schedule, doubt, isTracked ? 'Tracked' : ''];
  return (
    <RoadRow
      label={spoken.filter(Boolean).map(asSentence).join(' ')}
      leading={
        onRoute ? <IconTile name={look.icon} color={look.hue} /> : <RouteShield routeId={lead.routeId} />
      }
      onPress={() => openEvent(lead.id)}
    >
      <Text variant="strong" numberOfLines={3}>
        {title}
      </Text>
      <Text variant="label" color="accent" numberOfLines={4}>
        {schedule}
      </Text>
      <Badges>
        {closure !== '' && (
          <Badge label={closure} icon="closed" color="red" solid={closure === 'Closed now'} />
        )}
        {kind && <Badge label={kind.word} icon={kind.icon} color={kind.hue} />}
        {isTracked && <Badge label="Tracked" icon="starFilled" color="accent" />}
        {doubt !== '' && <Badge label={doubt} color="yellow" />}
      </Badges>
      {lead.description !== '' && (
        <Text variant="caption" color="muted" numberOfLines={2}>
          {lead.description}
        </Text>
      )}
    </RoadRow>
  );
});

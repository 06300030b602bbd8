import {
  asSentence,
  capitalise,
  CONDITION_WORDS,
  type ConditionSegment,
  directionWords,
  formatAge,
  formatTime,
  regionOf,
  type Restriction,
  roadWords,
  sameWords,
} from '@roads/core';
import { router } from 'expo-router';
import { memo } from 'react';
import { Badge, IconTile, RouteShield, Text } from '@/components/ui';
import { CONDITION_LOOKS } from '@/constants/looks';
import { useTimeView } from '@/lib/clock';
import { useRegion } from '@/lib/feeds';
import { isOldReport, reportedAt } from '@/lib/roads/segments';
import { formatMileposts, useUnits } from '@/lib/units';
import { Badges, RoadRow } from './RoadRow';

function restrictionWords({ direction, text }: Restriction): string {
  return direction === 'both' || direction === 'unknown'
    ? text
    : `${capitalise(directionWords(direction))}: ${text}`;
}

interface Props {
  segment: ConditionSegment;
  /** On its own route's page, where the shield would say nothing. */
  onRoute?: boolean;
}

export const SegmentRow = memo(function SegmentRow({ segment, onRoute }: Props) {
  const region = useRegion(regionOf(segment.id));
  const view = useTimeView(region?.timeZone);
  const mileposts = formatMileposts(segment, useUnits());
  const look = CONDITION_LOOKS[segment.condition];
  const road = roadWords(segment);
  const place = [onRoute && road === segment.roadway ? '' : road, mileposts].filter(Boolean);
  const states = [segment.condition, ...segment.secondary];
  const addsNothing = states.some((state) => sameWords(segment.agencyText, CONDITION_WORDS[state]));
  const quote = addsNothing ? '' : segment.agencyText;
  const restrictions = segment.restrictions.map(restrictionWords);
  const isOld = isOldReport(segment, view.now);
  const when = reportedAt(segment);
  const age = isOld ? `Old report, from ${formatTime(when, view)}` : `Updated ${formatAge(when, view.now)}`;
  const doubt = segment.unconfirmed ? 'Not in the latest report' : '';
  const spoken = [
    [segment.name, road, mileposts].filter(Boolean).join(', '),
    states.map((state) => CONDITION_WORDS[state]).join(', '),
    segment.travelNotAdvised ? 'Travel not advised' : '',
    ...restrictions,
    quote,
    age,
    doubt,
  ];

  function showOnMap(): void {
    const href = { pathname: '/', params: { segment: segment.id } } as const;
    if (onRoute) router.dismissTo(href);
    else router.navigate(href);
  }

  return (
    <RoadRow
      label={spoken.filter(Boolean).map(asSentence).join(' ')}
      leading={
        onRoute ? <IconTile name={look.icon} color={look.hue} /> : <RouteShield routeId={segment.routeId} />
      }
      onPress={segment.polyline.length > 0 ? showOnMap : undefined}
      hint="map"
    >
      <Text variant="strong">{segment.name || road}</Text>
      <Badges>
        {segment.travelNotAdvised && <Badge label="Travel not advised" icon="hazard" color="red" solid />}
        {states.map((state) => {
          const { word, icon, hue } = CONDITION_LOOKS[state];
          return <Badge key={state} label={word} icon={icon} color={hue} />;
        })}
      </Badges>
      {restrictions.map((words, index) => (
        <Text key={index} variant="caption">
          {words}
        </Text>
      ))}
      {quote !== '' && <Text variant="caption">“{quote}”</Text>}
      <Text variant="caption" color="muted">
        {place.map((part) => `${part} · `).join('')}
        <Text variant="caption" color={isOld || doubt ? 'yellow' : 'muted'}>
          {[age, doubt].filter(Boolean).join(' · ')}
        </Text>
      </Text>
    </RoadRow>
  );
});

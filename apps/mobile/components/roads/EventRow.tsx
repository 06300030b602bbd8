import { formatAge, headline, type RoadEvent } from '@roads/core';
import type { ReactElement } from 'react';
import { Card, IconTile, Text } from '@/components/ui';
import { lookOfEvent } from '@/constants/looks';
import { useNow } from '@/lib/clock';
import { openEvent } from './open';
import { RoadRow } from './RoadRow';

export function EventRow({ event }: { event: RoadEvent }): ReactElement {
  const { icon, hue } = lookOfEvent(event);
  const age = `Updated ${formatAge(event.updatedAt, useNow())}`;
  return (
    <Card flush>
      <RoadRow
        label={`${headline(event)}. ${event.description} ${age}`}
        leading={<IconTile name={icon} color={hue} />}
        onPress={() => openEvent(event.id)}
      >
        <Text variant="strong">{headline(event)}</Text>
        <Text variant="caption" numberOfLines={3}>
          {event.description}
        </Text>
        <Text variant="caption" color="muted">
          {age}
        </Text>
      </RoadRow>
    </Card>
  );
}

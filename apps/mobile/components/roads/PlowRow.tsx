import { formatAge } from '@roads/core';
import type { ReactElement } from 'react';
import { IconTile, Text } from '@/components/ui';
import { useNow } from '@/lib/clock';
import { headingWords } from '@/lib/map/marks';
import type { PlowSighting } from '@/lib/roads/plows';
import { RoadRow } from './RoadRow';

export function PlowRow({ sighting: { plow, segment } }: { sighting: PlowSighting }): ReactElement {
  const title = segment?.name || 'On this route';
  const seen = `Seen ${formatAge(plow.updatedAt, useNow())}`;
  const detail = plow.heading === null ? seen : `${seen}, ${headingWords(plow.heading)}`;
  return (
    <RoadRow label={`Plow: ${title}. ${detail}`} leading={<IconTile name="plow" color="orange" />}>
      <Text variant="strong">{title}</Text>
      <Text variant="caption" color="muted">
        {detail}
      </Text>
    </RoadRow>
  );
}

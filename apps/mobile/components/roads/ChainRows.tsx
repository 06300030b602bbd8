import { capitalise } from '@roads/core';
import type { ReactElement } from 'react';
import { IconTile, Text } from '@/components/ui';
import { type ChainPost, isSegment } from '@/lib/roads/report';
import { placesWords } from '@/lib/roads/summary';
import { formatMileposts, useUnits } from '@/lib/units';
import { openEvent } from './open';
import { RoadRow } from './RoadRow';

export function ChainRuleRow({ rule }: { rule: ChainPost }): ReactElement {
  const level = rule.level || 'Chains or traction required';
  return (
    <RoadRow
      label={`${level}. ${rule.requirement}`}
      leading={<IconTile name={rule.vehicles === 'commercial' ? 'plow' : 'car'} color="sky" />}
    >
      <Text variant="strong">{level}</Text>
      <Text variant="caption">{rule.requirement}</Text>
    </RoadRow>
  );
}

/** One place where the rule above it is in force. */
export function ChainPlaceRow({ post }: { post: ChainPost }): ReactElement {
  const { source } = post;
  const where = capitalise(placesWords([post]).join());
  const details = [
    formatMileposts(source, useUnits()),
    source.unconfirmed && 'Not in the latest report',
  ].filter(Boolean);
  return (
    <RoadRow
      label={[post.level, where, ...details].filter(Boolean).join(', ')}
      leading={null}
      onPress={isSegment(source) ? undefined : () => openEvent(source.id)}
    >
      <Text>{where}</Text>
      {details.length > 0 && (
        <Text variant="caption" color="muted">
          {details.join(' · ')}
        </Text>
      )}
    </RoadRow>
  );
}

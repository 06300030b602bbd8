import { type Condition, type ConditionSegment, CONDITIONS, roadSearch } from '@roads/core';
import { type ReactElement, useMemo, useState } from 'react';
import { Chip, ChipRow, EmptyState, FeedPlaceholder, FeedStatus } from '@/components/ui';
import { CONDITION_LOOKS } from '@/constants/looks';
import { useFeed } from '@/lib/feeds';
import { byCondition, inRouteOrder } from '@/lib/roads/segments';
import { plural } from '@/lib/roads/summary';
import { GroupedList } from './GroupedList';
import { SegmentRow } from './SegmentRow';

const idOf = ({ id }: ConditionSegment): string => id;

export function ConditionsPane({ query }: { query: string }): ReactElement {
  const feed = useFeed('conditions');
  const [only, setOnly] = useState<Condition | null>(null);
  const segments = useMemo(() => inRouteOrder(feed.rows ?? []), [feed.rows]);
  const found = useMemo(() => {
    const matches = roadSearch(query);
    return new Map(
      byCondition(segments.filter((row) => matches(row.routeId, () => `${row.roadway} ${row.name}`))),
    );
  }, [segments, query]);
  const groups = useMemo(
    () =>
      [...found]
        .filter(([condition]) => only === null || condition === only)
        .map(([condition, rows]) => ({
          title: CONDITION_LOOKS[condition].word,
          look: CONDITION_LOOKS[condition],
          rows,
        })),
    [found, only],
  );
  const shown = groups.reduce((sum, { rows }) => sum + rows.length, 0);

  const empty =
    segments.length > 0 ? (
      <EmptyState title="No road conditions match your filters." />
    ) : (
      <EmptyState
        icon="road"
        color="gray"
        title="No road conditions are being reported."
        message="That says nothing about the roads. Check Incidents for closures."
      />
    );
  return (
    <>
      {segments.length > 0 && (
        <ChipRow label="Filter by condition">
          <Chip label="All" selected={only === null} onPress={() => setOnly(null)} />
          {CONDITIONS.filter((condition) => found.has(condition) || condition === only).map((condition) => (
            <Chip
              key={condition}
              label={CONDITION_LOOKS[condition].word}
              icon={CONDITION_LOOKS[condition].icon}
              iconColor={CONDITION_LOOKS[condition].hue}
              count={found.get(condition)?.length ?? 0}
              selected={condition === only}
              onPress={() => setOnly(condition === only ? null : condition)}
            />
          ))}
        </ChipRow>
      )}
      <GroupedList
        key={`${only} ${query}`}
        groups={groups}
        keyOf={idOf}
        renderRow={(segment) => <SegmentRow segment={segment} />}
        header={<FeedStatus feed={feed} summary={plural(shown, 'segment')} />}
        empty={feed.rows ? empty : <FeedPlaceholder feed={feed} what="road conditions" />}
        onRefresh={feed.refresh}
      />
    </>
  );
}

import type { RoadEvent } from '@roads/core';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MyRoutesStrip } from '@/components/roads/MyRoutesStrip';
import { Button, EmptyState, FeedPlaceholder, FeedStatus, List, Screen } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useFeed, useRegion } from '@/lib/feeds';
import {
  countTypes,
  NO_FILTERS,
  ofTypes,
  searchIncidents,
  sortIncidents,
  useFilters,
} from '@/lib/incidents/filters';
import { useTracked } from '@/lib/push';
import { IncidentFilters } from './IncidentFilters';
import { IncidentRow } from './IncidentRow';

/** Past this the filters are mostly off screen, and a new incident must not push the rows along. */
const READING_OFFSET = 200;
const CLEAR = { label: 'Clear filters', onPress: (): void => useFilters.setState(NO_FILTERS) };

const renderRow = ({ item }: { item: RoadEvent }): ReactElement => <IncidentRow event={item} />;
const idOf = ({ id }: RoadEvent): string => id;

export function IncidentList(): ReactElement {
  const feed = useFeed('incidents');
  const region = useRegion();
  const tracked = useTracked();
  const { query, types, trackedOnly, sort } = useFilters();
  const [isReading, setReading] = useState(false);

  const followed = useMemo(() => tracked.flatMap(({ incident }) => incident ?? []), [tracked]);
  const events = trackedOnly ? followed : feed.rows;
  const sorted = useMemo(() => sortIncidents(events ?? [], sort), [events, sort]);
  const found = useMemo(() => searchIncidents(sorted, query), [sorted, query]);
  const counts = useMemo(() => countTypes(found), [found]);
  const shown = useMemo(() => ofTypes(found, types), [found, types]);

  const isFiltered = query.trim() !== '' || types.length > 0 || trackedOnly;
  const total = feed.rows?.length ?? 0;
  const tally = isFiltered ? `${shown.length} shown` : `${total} ${total === 1 ? 'incident' : 'incidents'}`;

  return (
    <Screen scroll={false}>
      <FeedStatus feed={feed} summary={region ? `${region.name} · ${tally}` : tally} style={styles.status} />
      <List
        data={shown}
        renderItem={renderRow}
        keyExtractor={idOf}
        onRefresh={feed.refresh}
        onScroll={({ nativeEvent }) => setReading(nativeEvent.contentOffset.y > READING_OFFSET)}
        maintainVisibleContentPosition={{ disabled: !isReading }}
        ListHeaderComponent={
          <View style={styles.header}>
            <MyRoutesStrip />
            <IncidentFilters counts={events && counts} trackedCount={followed.length} />
          </View>
        }
        ListEmptyComponent={
          events ? (
            <EmptyState
              title="No active incidents match your filters."
              action={isFiltered ? CLEAR : undefined}
            />
          ) : (
            <FeedPlaceholder feed={feed} what="incidents" />
          )
        }
        ListFooterComponent={isFiltered && shown.length > 0 ? <Button variant="plain" {...CLEAR} /> : null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { marginHorizontal: SPACE.lg, marginTop: SPACE.xs },
  header: { gap: SPACE.sm, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});

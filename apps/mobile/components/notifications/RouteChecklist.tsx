import { roadSearch, type Route } from '@roads/core';
import { memo, type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import {
  CheckboxRow,
  Divider,
  EmptyState,
  ErrorState,
  List,
  RouteShield,
  SearchField,
  SectionHeading,
  Skeleton,
} from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useFeed } from '@/lib/feeds';
import { addMyRoute, removeMyRoute, useMyRoute } from '@/lib/stores/my-routes';

const GROUPS: [Route['group'], string][] = [
  ['interstate', 'Interstates'],
  ['us', 'US routes'],
  ['state', 'State routes'],
];

export const useIsChoosingRoutes = create<boolean>(() => false);

const RouteChoice = memo(function RouteChoice({ route }: { route: Route }): ReactElement {
  const isMine = useMyRoute(route.id) !== undefined;
  return (
    <>
      <CheckboxRow
        label={route.label}
        leading={<RouteShield routeId={route.id} />}
        value={isMine}
        onChange={(chosen) => (chosen ? addMyRoute(route) : removeMyRoute(route.id))}
      />
      <Divider />
    </>
  );
});

/** The region's routes, of which the ticked ones are My routes. It scrolls by itself, so give it a box to fill. */
export function RouteChecklist(): ReactElement {
  const { rows, status, refresh } = useFeed('routes');
  const [query, setQuery] = useState('');
  useEffect(() => {
    useIsChoosingRoutes.setState(true);
    return () => useIsChoosingRoutes.setState(false);
  }, []);
  const items = useMemo(() => {
    const matches = roadSearch(query);
    const found = (rows ?? []).filter(({ id, label }) => matches(id, () => label));
    return GROUPS.flatMap(([group, title]) => {
      const routes = found.filter((route) => route.group === group);
      return routes.length > 0 ? [title, ...routes] : [];
    });
  }, [rows, query]);

  const empty = {
    loading: <Skeleton label="Loading routes" count={6} height={52} />,
    unavailable: (
      <ErrorState
        title="Data unavailable, retry"
        action={{ label: 'Retry', onPress: () => void refresh() }}
      />
    ),
    unpublished: <EmptyState icon="road" title="No routes are listed here." />,
    ready: <EmptyState title="No routes match your search." message="Try its number alone, such as 80." />,
  }[status];

  return (
    <View style={styles.fill}>
      <SearchField label="Search routes" value={query} onChangeText={setQuery} style={styles.search} />
      <List
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) =>
          typeof item === 'string' ? <SectionHeading title={item} /> : <RouteChoice route={item} />
        }
        ListEmptyComponent={empty}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { marginHorizontal: SPACE.lg, marginBottom: SPACE.sm },
});

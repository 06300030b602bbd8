import { regionOf, type Route } from '@roads/core';
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, RouteShield, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useTimeView } from '@/lib/clock';
import { useRegion } from '@/lib/feeds';
import { reportOn, type RoadFeeds } from '@/lib/roads/feeds';
import { spokenSummary, stretchWords, summarize } from '@/lib/roads/summary';
import { addMyRoute, useMyRoute, useMyRoutes } from '@/lib/stores/my-routes';
import { showToast } from '@/lib/toast';
import { CarNeeds } from './CarNeeds';
import { openRoute } from './open';
import { RoadRow } from './RoadRow';
import { SummaryLine } from './SummaryLine';

export type ListedRoute = Pick<Route, 'id' | 'label'>;

/** One of My routes in a region that isn't on show, so its feeds are read only when it is opened. */
export function FarRouteRow({ route }: { route: ListedRoute }): ReactElement {
  const region = useRegion(regionOf(route.id))?.name ?? regionOf(route.id).toUpperCase();
  return (
    <RoadRow
      label={`${route.label}, ${region}`}
      leading={<RouteShield routeId={route.id} />}
      onPress={() => openRoute(route.id)}
    >
      <Text variant="strong">{route.label}</Text>
      <Text variant="caption" color="muted">
        {region}
      </Text>
    </RoadRow>
  );
}

export const RouteRow = memo(function RouteRow({ route, feeds }: { route: ListedRoute; feeds: RoadFeeds }) {
  const mine = useMyRoute(route.id);
  const stretch = mine?.stretch;
  const report = useMemo(() => reportOn(route.id, feeds, { stretch }), [route.id, feeds, stretch]);
  const summary = summarize(report, feeds.coverage, useTimeView());

  function add(): void {
    addMyRoute(route);
    if (useMyRoutes.getState().routes.some(({ id }) => id === route.id))
      showToast(`${route.label} is in My routes`);
  }

  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <RoadRow
          label={spokenSummary({ ...route, stretch }, summary)}
          leading={<RouteShield routeId={route.id} />}
          onPress={() => openRoute(route.id)}
          hint={mine ? 'forward' : null}
        >
          <Text variant="strong">
            {route.label}
            {stretch && <Text variant="caption" color="muted">{`  ${stretchWords(stretch)}`}</Text>}
          </Text>
          <SummaryLine summary={summary} numberOfLines={mine ? undefined : 2} />
          {mine && <CarNeeds rules={summary.carNeeds} />}
        </RoadRow>
      </View>
      {!mine && (
        <IconButton icon="add" label={`Add ${route.label} to My routes`} onPress={add} style={styles.add} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  add: { marginRight: SPACE.xs },
});

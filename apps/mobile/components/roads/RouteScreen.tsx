import { capitalise, directionWords, type Region, regionOf, routeIdSchema } from '@roads/core';
import { router, Stack } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, FeedBanner, FeedPlaceholder, Screen, Segmented } from '@/components/ui';
import { WinterWarning } from '@/components/weather/WinterWarning';
import { SPACE } from '@/constants/layout';
import { useTimeView } from '@/lib/clock';
import { useFeed, useRegion, useRegions } from '@/lib/feeds';
import type { Heading } from '@/lib/roads/course';
import { useRoutePage } from '@/lib/roads/route-page';
import { stretchWords } from '@/lib/roads/summary';
import { useMyRoute } from '@/lib/stores/my-routes';
import { FollowRoute } from './FollowRoute';
import { GroupedList } from './GroupedList';
import { type PageRow, routeGroups } from './route-groups';
import { RouteOverview } from './RouteOverview';
import type { ListedRoute } from './RouteRow';

const keyOf = ({ key }: PageRow): string => key;

function Route({ route, region }: { route: ListedRoute; region: Region }): ReactElement {
  const stretch = useMyRoute(route.id)?.stretch;
  const [direction, setDirection] = useState<Heading | null>(null);
  const view = useTimeView(region.timeZone);
  const page = useRoutePage(route.id, direction, stretch, view);
  const { coverage } = page;
  const headings = [...new Set([...page.course.headings, direction ?? page.course.headings[0]])];
  const scope = [stretch ? stretchWords(stretch) : region.name, direction && directionWords(direction)];
  const header = (
    <View style={styles.header}>
      <Stack.Screen options={{ title: route.label }} />
      <FeedBanner feed={coverage} zone={region.timeZone} />
      {coverage.asOf === undefined ? (
        <FeedPlaceholder feed={coverage} what="reports for this route" skeletons={2} />
      ) : (
        <>
          <RouteOverview
            routeId={route.id}
            scope={scope.filter(Boolean).join(', ')}
            page={page}
            view={view}
          />
          <Segmented
            label="Direction"
            options={[
              { value: null, label: 'Both ways' },
              ...headings.map((value) => ({ value, label: capitalise(directionWords(value)) })),
            ]}
            value={direction}
            onChange={setDirection}
          />
        </>
      )}
      <WinterWarning regionId={region.id} />
      <FollowRoute route={route} landmarks={page.landmarks} />
    </View>
  );
  return (
    <Screen scroll={false}>
      <GroupedList
        groups={routeGroups(page, view)}
        keyOf={keyOf}
        kindOf={({ kind }) => kind}
        renderRow={({ element }) => element}
        header={header}
        onRefresh={coverage.refresh}
      />
    </Screen>
  );
}

function NotFound({ message }: { message: string }): ReactElement {
  const action = { label: 'See all routes', onPress: () => router.dismissTo('/roads') };
  return <EmptyState icon="road" color="gray" title="Route not found" message={message} action={action} />;
}

/** A route that no list has would otherwise be said to have no problems. */
function ListedOnly({ id, region }: { id: string; region: Region }): ReactElement {
  const listed = useFeed('routes', region.id);
  const mine = useMyRoute(id);
  const route = listed.rows?.find((row) => row.id === id) ?? mine;
  if (route) return <Route key={id} route={route} region={region} />;
  return (
    <Screen>
      <FeedPlaceholder feed={listed} what="routes" skeletons={3} />
      {listed.rows && <NotFound message={`${region.name} lists no such route.`} />}
    </Screen>
  );
}

/** Reads the feeds of the route's own region, which for a push may not be the one on show. */
export function RouteScreen({ id }: { id: string }): ReactElement {
  const routeId = routeIdSchema.safeParse(id).data;
  const region = useRegion(regionOf(routeId ?? id));
  const { status, refresh } = useRegions();
  if (routeId && region) return <ListedOnly id={routeId} region={region} />;
  return (
    <Screen>
      <FeedPlaceholder
        feed={{ status, refresh, standing: 'offline', refreshing: false }}
        what="routes"
        skeletons={3}
      />
      {status === 'ready' && (
        <NotFound
          message={routeId ? 'The server doesn’t offer its state right now.' : 'That link names no route.'}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.md, paddingTop: SPACE.lg } });

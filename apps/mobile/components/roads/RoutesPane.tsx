import { regionOf, roadSearch, type Route } from '@roads/core';
import { type ReactElement, useMemo } from 'react';
import { EmptyState, FeedPlaceholder, FeedStatus } from '@/components/ui';
import { WinterWarning } from '@/components/weather/WinterWarning';
import { useFeed, useRegion } from '@/lib/feeds';
import { closedFirst, onRoute, useRoadFeeds } from '@/lib/roads/feeds';
import { useMyRoutes } from '@/lib/stores/my-routes';
import { useSettings } from '@/lib/stores/settings';
import { type Group, GroupedList } from './GroupedList';
import { FarRouteRow, type ListedRoute, RouteRow } from './RouteRow';

const SYSTEMS: [Route['group'], string][] = [
  ['interstate', 'Interstates'],
  ['us', 'US routes'],
  ['state', 'State routes'],
];
const NO_ROUTES =
  'Add the roads you drive to see them here first, and to hear when something happens on them.';

const idOf = ({ id }: ListedRoute): string => id;

/** My routes first, then the rest. A search also finds a route by a place that is reported on it. */
export function RoutesPane({ query }: { query: string }): ReactElement {
  const regionId = useSettings((settings) => settings.regionId);
  const myRoutes = useMyRoutes(({ routes }) => routes);
  const listed = useFeed('routes');
  const feeds = useRoadFeeds();
  const isCanadian = useRegion()?.country === 'CA';

  const groups = useMemo((): Group<ListedRoute>[] => {
    const matches = roadSearch(query);
    const found = ({ id, label }: ListedRoute): boolean =>
      matches(id, () =>
        [
          label,
          ...onRoute(feeds.segments, id).map(({ name }) => name),
          ...onRoute(feeds.incidents, id).map(({ location }) => location),
        ].join(' '),
      );
    const myIds = new Set(myRoutes.map(idOf));
    const here = myRoutes.filter(({ id }) => regionOf(id) === regionId);
    const others = (listed.rows ?? []).filter((route) => !myIds.has(route.id) && found(route));
    const invite = here.length === 0 && query === '' && others.length > 0;
    return [
      {
        title: 'My routes',
        rows: closedFirst(here.filter(found), feeds),
        count: null,
        note: invite ? NO_ROUTES : undefined,
      },
      {
        title: 'My routes elsewhere',
        rows: myRoutes.filter((route) => !here.includes(route) && found(route)),
      },
      ...SYSTEMS.map(([system, title]) => ({
        title: system === 'state' && isCanadian ? 'Highways' : title,
        rows: others.filter(({ group }) => group === system),
      })),
    ];
  }, [query, myRoutes, regionId, listed.rows, feeds, isCanadian]);

  return (
    <GroupedList
      groups={groups}
      keyOf={idOf}
      renderRow={(route) =>
        regionOf(route.id) === regionId ? (
          <RouteRow route={route} feeds={feeds} />
        ) : (
          <FarRouteRow route={route} />
        )
      }
      header={
        <>
          <FeedStatus feed={feeds.coverage} />
          <WinterWarning />
        </>
      }
      footer={<FeedPlaceholder feed={listed} what="routes" />}
      empty={
        listed.rows && (
          <EmptyState title="No routes match your search." message="Try a route number, such as 70." />
        )
      }
      onRefresh={feeds.coverage.refresh}
    />
  );
}

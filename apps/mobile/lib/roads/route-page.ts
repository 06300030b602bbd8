import {
  type Camera,
  eventSpan,
  inStretch,
  regionOf,
  segmentSpan,
  type Stretch,
  type TimeView,
} from '@roads/core';
import { useMemo } from 'react';
import { useFeed } from '@/lib/feeds';
import { type Course, courseOf, type Heading, inRoadOrder, spotSpan } from './course';
import { type Coverage, coverageOf } from './coverage';
import { onRoute, reportOn, useRoadFeeds } from './feeds';
import { isAhead, type Job, jobsOf } from './jobs';
import { type Landmark, landmarksAlong } from './landmarks';
import { type PlowSighting, plowsAlong } from './plows';
import { concerning, type Post, type RouteReport, spanOf } from './report';
import { type StripLayout, stripLayout } from './strip';

export interface RoutePage {
  coverage: Coverage;
  course: Course;
  /** Along the whole route, whatever the stretch. */
  landmarks: Landmark[];
  /** These three are in road order. */
  report: RouteReport;
  cameras: Camera[];
  plows: PlowSighting[];
  strip: StripLayout | null;
  /** Planned work that is still to start, within seven days. */
  jobs: Job[];
}

/** All that the feeds of a route's own region say of one direction and stretch of it. */
export function useRoutePage(
  routeId: string,
  direction: Heading | null,
  stretch: Stretch | null | undefined,
  { now, zone }: TimeView,
): RoutePage {
  const regionId = regionOf(routeId);
  const feeds = useRoadFeeds(regionId);
  const plannedFeed = useFeed('planned-events', regionId);
  const allPlows = useFeed('plows', regionId).rows;
  const allCameras = onRoute(useFeed('cameras', regionId).rows, routeId);
  const incidents = onRoute(feeds.incidents, routeId);
  const segments = onRoute(feeds.segments, routeId);
  const planned = onRoute(plannedFeed.rows, routeId);

  const { course, landmarks } = useMemo(() => {
    const roadside = { segments, events: [...incidents, ...planned], cameras: allCameras };
    const course = courseOf(routeId, roadside);
    return { course, landmarks: landmarksAlong(roadside, course) };
  }, [routeId, segments, incidents, planned, allCameras]);

  const { report, strip, cameras } = useMemo(() => {
    const found = reportOn(routeId, feeds, { direction, stretch });
    const posts = <T extends Post>(rows: T[]): T[] =>
      inRoadOrder(rows, ({ source }) => spanOf(source), course, direction);
    const report = {
      closures: posts(found.closures),
      chains: posts(found.chains),
      incidents: inRoadOrder(found.incidents, eventSpan, course, direction),
      segments: inRoadOrder(found.segments, segmentSpan, course, direction),
    };
    const within = allCameras.filter((camera) => inStretch(spotSpan(camera), stretch));
    return {
      report,
      strip: stripLayout(report, course, landmarks, { direction, stretch }),
      cameras: inRoadOrder(within, spotSpan, course, direction),
    };
  }, [routeId, feeds, direction, stretch, course, landmarks, allCameras]);

  const plows = useMemo(() => {
    const plowSpan = ({ plow }: PlowSighting): ReturnType<typeof spotSpan> =>
      spotSpan({ ...plow, mile: null });
    const within = plowsAlong(allPlows ?? [], routeId, segments).filter((each) =>
      inStretch(plowSpan(each), stretch),
    );
    return inRoadOrder(within, plowSpan, course, direction);
  }, [allPlows, routeId, segments, stretch, course, direction]);

  const jobs = useMemo(
    () => jobsOf(concerning(planned, { direction, stretch }), now, zone).filter((job) => isAhead(job, now)),
    [planned, direction, stretch, now, zone],
  );

  const coverage = coverageOf({ 'incidents and conditions': feeds.coverage, 'planned work': plannedFeed });
  return { coverage, course, landmarks, report, strip, cameras, plows, jobs };
}

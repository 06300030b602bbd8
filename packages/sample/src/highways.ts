import { distanceKm, type LatLon, offsetKm, parseRoad, type Road } from '@roads/core';
import { COURSES, type RoadKey, type Waypoint } from './courses';
import { SAMPLE_NAMING } from './region';

interface Post {
  point: LatLon;
  mile: number;
  place: string | undefined;
}

/** A road, a place on it, and for a stretch the place where it ends. */
export type Site = readonly [road: RoadKey, from: string, to?: string];

/** A mountain road is a little longer than the straight lines between its waypoints. */
const ROAD_MILES_PER_KM = 0.65;

function survey({ firstMile, waypoints }: { firstMile: number; waypoints: Waypoint[] }): Post[] {
  const posts: Post[] = [];
  for (const [lat, lon, place] of waypoints) {
    const last = posts.at(-1);
    const mile = last ? last.mile + distanceKm(last.point, [lat, lon]) * ROAD_MILES_PER_KM : firstMile;
    posts.push({ point: [lat, lon], mile: Math.round(mile * 10) / 10, place });
  }
  return posts;
}

const POSTS = Object.fromEntries(
  Object.entries(COURSES).map(([road, course]) => [road, survey(course)]),
) as Record<RoadKey, Post[]>;

export function postAt(road: RoadKey, place: string): Post {
  const post = POSTS[road].find((candidate) => candidate.place === place);
  if (!post) throw new Error(`${road} does not pass ${place}`);
  return post;
}

export function roadOf(road: RoadKey): Pick<Road, 'roadway' | 'routeId'> {
  const { roadway, routeId } = parseRoad(road, SAMPLE_NAMING);
  return { roadway, routeId };
}

/** The road's course between two mileposts, the lower first. */
export function courseBetween(road: RoadKey, low: number, high: number): LatLon[] {
  return POSTS[road].filter(({ mile }) => mile >= low && mile <= high).map(({ point }) => point);
}

/** The point at a milepost, and the bearing there toward the higher ones. */
export function spotAt(road: RoadKey, mile: number): { lat: number; lon: number; bearing: number } {
  const next = Math.max(
    1,
    POSTS[road].findIndex((post) => post.mile >= mile),
  );
  const [from, to] = POSTS[road].slice(next - 1) as [Post, Post];
  const share = (mile - from.mile) / (to.mile - from.mile);
  return {
    lat: from.point[0] + (to.point[0] - from.point[0]) * share,
    lon: from.point[1] + (to.point[1] - from.point[1]) * share,
    bearing: (Math.atan2(...offsetKm(from.point, to.point)) * 180) / Math.PI,
  };
}

type Whereabouts = ReturnType<typeof roadOf> & {
  location: string;
  lat: number;
  lon: number;
  startMile: number;
  endLat?: number;
  endLon?: number;
  endMile?: number;
};

/** The fields of an event that say where it is. */
export function whereabouts([road, from, to]: Site): Whereabouts {
  const { point, mile } = postAt(road, from);
  const start = { ...roadOf(road), location: from, lat: point[0], lon: point[1], startMile: mile };
  if (!to) return start;
  const end = postAt(road, to);
  const location = `from ${from} to ${to}`;
  return { ...start, location, endLat: end.point[0], endLon: end.point[1], endMile: end.mile };
}

import {
  type Camera,
  distanceKm,
  eventSpan,
  grouped,
  inStretch,
  type LatLon,
  pointOf,
  type RoadEvent,
  sameWords,
  type Stretch,
} from '@roads/core';

const MOST_NEARBY = 4;
const NEARBY_KM = { sameRoad: 25, otherRoad: 8 };
const IN_SIGHT_KM = { sameRoad: 3, otherRoad: 0.5 };

function onSameRoad(camera: Camera, event: RoadEvent): boolean {
  return event.routeId === null
    ? event.roadway !== '' && sameWords(camera.roadway, event.roadway)
    : camera.routeId === event.routeId;
}

export interface Sighting {
  camera: Camera;
  km: number;
}

/** The working cameras around an incident: those on its road first, then the nearest. */
export function camerasNear(event: RoadEvent, cameras: readonly Camera[]): Sighting[] {
  const { points } = eventSpan(event);
  return cameras
    .flatMap((camera) => {
      const spot = pointOf(camera);
      if (!spot || camera.disabled) return [];
      const km = Math.min(...points.map((point) => distanceKm(point, spot)));
      const sameRoad = onSameRoad(camera, event);
      return km <= NEARBY_KM[sameRoad ? 'sameRoad' : 'otherRoad'] ? [{ camera, km, sameRoad }] : [];
    })
    .sort((a, b) => Number(b.sameRoad) - Number(a.sameRoad) || a.km - b.km)
    .slice(0, MOST_NEARBY);
}

/** From one outermost camera of a route to the other. Null when they all stand in one place. */
function stretchOf(cameras: Camera[]): Stretch | null {
  let widest: Stretch | null = null;
  let widestKm = 0;
  for (const from of cameras) {
    for (const to of cameras) {
      const [start, end] = [pointOf(from), pointOf(to)];
      const km = start && end ? distanceKm(start, end) : 0;
      if (km > widestKm) [widest, widestKm] = [{ from, to }, km];
    }
  }
  return widest;
}

/** Measured as a detour, so that a long closure counts anywhere between its ends. */
function passes(camera: Camera, event: RoadEvent, [start, end = start]: LatLon[]): boolean {
  const spot = pointOf(camera);
  const sameRoad = onSameRoad(camera, event);
  if (!spot || !start || !end) return sameRoad;
  const [toStart, toEnd] = [distanceKm(start, spot), distanceKm(spot, end)];
  return sameRoad
    ? (toStart + toEnd - distanceKm(start, end)) / 2 <= IN_SIGHT_KM.sameRoad
    : Math.min(toStart, toEnd) <= IN_SIGHT_KM.otherRoad;
}

/** The incidents at these cameras, or between two of them on one route. Full closures come first. */
export function incidentsAlong(cameras: readonly Camera[], incidents: readonly RoadEvent[]): RoadEvent[] {
  const routes = grouped(cameras, ({ routeId }) => routeId);
  const stretches = new Map([...routes].map(([routeId, own]) => [routeId, routeId ? stretchOf(own) : null]));
  return incidents
    .filter((event) => {
      const span = eventSpan(event);
      const stretch = stretches.get(event.routeId);
      return (
        (stretch && inStretch(span, stretch)) || cameras.some((camera) => passes(camera, event, span.points))
      );
    })
    .sort(
      (a, b) => Number(b.isFullClosure) - Number(a.isFullClosure) || b.updatedAt.localeCompare(a.updatedAt),
    );
}

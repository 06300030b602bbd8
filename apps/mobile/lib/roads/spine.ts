import { type LatLon, offsetKm } from '@roads/core';
import { collect, lowest } from './collect';

/** About 2 km: both carriageways fall in one cell, and a route has few enough cells to join pair by pair. */
const CELLS_PER_DEGREE = 50;

interface Joint {
  x: number;
  y: number;
  links: Joint[];
  /** Kilometers from wherever the last walk began. */
  km: number;
  from: Joint | null;
}

const apart = (a: Pick<Joint, 'x' | 'y'>, b: Joint): number => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

/** Prim's shortest spanning tree. */
function link(first: Joint, others: Joint[]): void {
  const loose = new Set(others.map((joint) => ({ joint, nearest: first, gap: Infinity })));
  for (let latest = first; loose.size > 0;) {
    let next;
    for (const each of loose) {
      const gap = apart(each.joint, latest);
      if (gap < each.gap) Object.assign(each, { gap, nearest: latest });
      if (!next || each.gap < next.gap) next = each;
    }
    if (!next) return;
    loose.delete(next);
    next.joint.links.push(next.nearest);
    next.nearest.links.push(next.joint);
    latest = next.joint;
  }
}

function farthestFrom(start: Joint): Joint {
  const reached = [Object.assign(start, { km: 0, from: null }) as Joint];
  for (const joint of reached) {
    for (const next of joint.links.filter((other) => other !== joint.from))
      reached.push(Object.assign(next, { km: joint.km + apart(joint, next), from: joint }));
  }
  return lowest(reached, ({ km }) => -km) ?? start;
}

/**
 * Recovers a road's course from points known to lie on it, in any order, as the longest path through the
 * shortest tree that joins them. That follows a road round a bay, where sorting by latitude would not.
 * Answers with a measure of any point: kilometers from the south end, or from the west end.
 */
export function spineThrough(points: LatLon[], runsNorth: boolean): (point: LatLon) => number {
  const cells = collect(points, (point) => point.map((part) => Math.round(part * CELLS_PER_DEGREE)).join());
  const flat = (point: LatLon): Pick<Joint, 'x' | 'y'> => {
    const [x, y] = offsetKm(points[0] ?? point, point);
    return { x, y };
  };
  const [first, ...others] = [...cells.values()].map(([point]): Joint => ({
    ...flat(point),
    links: [],
    km: 0,
    from: null,
  }));
  const ahead = ({ x, y }: Pick<Joint, 'x' | 'y'>): number => (runsNorth ? y : x);
  if (!first || others.length === 0) return (point) => ahead(flat(point));

  link(first, others);
  const oneEnd = farthestFrom(first);
  const otherEnd = farthestFrom(oneEnd);
  const path: { joint: Joint; dx: number; dy: number }[] = [];
  let joint: Joint | null = ahead(oneEnd) <= ahead(otherEnd) ? otherEnd : farthestFrom(otherEnd);
  for (; joint; joint = joint.from) {
    const [before, after] = [joint.from ?? joint, path.at(-1)?.joint ?? joint];
    const length = apart(before, after);
    path.push({ joint, dx: (after.x - before.x) / length, dy: (after.y - before.y) / length });
  }
  return (point) => {
    const at = flat(point);
    const step = lowest(path, (each) => apart(at, each.joint));
    return step ? step.joint.km + (at.x - step.joint.x) * step.dx + (at.y - step.joint.y) * step.dy : 0;
  };
}

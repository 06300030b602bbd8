import { capitalise, type Direction, eventSpan, segmentSpan, type Span, type Stretch } from '@roads/core';
import { collect, lowest, ranked, type Some } from './collect';
import { type Course, type Extent, type Roadside, type Spot, spotSpan } from './course';

/** A place that the feeds name along a route. It is a length of road when the name is. */
export interface Landmark {
  name: string;
  extent: Extent;
  ends: [Spot, Spot];
}

interface Named extends Landmark {
  direction: Direction;
  /** The two places in "between Vail and Frisco". */
  pair: [string, string] | null;
}

const TWO_PLACES = /\bbetween (.+?) and (.+)$|^from (.+?) to (.+)$|^(.+?) to (.+)$/i;
const NAME_LENGTH = 120;
/** Along the course. The same name further off is another place, such as a second county line. */
const TOWN_REACH = 15;

const cleaned = (name: string): string =>
  capitalise(name.replace(/^(?:at|near|in) /i, '')).slice(0, NAME_LENGTH);
const keyOf = (name: string): string => name.toLowerCase().replace(/[^\p{L}\d]/gu, '');
const middle = ({ extent }: Landmark): number => (extent[0] + extent[1]) / 2;

function pairIn(words: string): Named['pair'] {
  const [, first, second] = TWO_PLACES.exec(words)?.filter(Boolean) ?? [];
  return first && second ? [cleaned(first), cleaned(second)] : null;
}

/**
 * Whether a pair names its low end first; null when nothing tells. Agencies draw a line in either order, so
 * this goes by a neighbor that shares a name, or else by the direction of travel.
 */
function namesLowEndFirst(
  row: Named,
  mentions: Map<string, { row: Named }[]>,
  course: Course,
): boolean | null {
  const keys = row.pair?.map(keyOf) ?? [];
  for (const [index, key] of keys.entries()) {
    const neighbor = mentions
      .get(key)
      ?.find((other) => other.row.pair?.some((name) => !keys.includes(keyOf(name))));
    const at = neighbor && middle(neighbor.row);
    if (at !== undefined && (at < row.extent[0] || at > row.extent[1]))
      return at < row.extent[0] === (index === 0);
  }
  const heading = course.headings.findIndex((each) => each === row.direction);
  return heading === -1 ? null : heading === 0;
}

/** The same, by where another report puts either of its names. */
function byKnownPlace({ pair, extent }: Named, known: Map<string, Some<Landmark>>): boolean | null {
  for (const [index, name] of (pair ?? []).entries()) {
    const [place] = known.get(keyOf(name)) ?? [];
    if (place) return middle(place) < (extent[0] + extent[1]) / 2 === (index === 0);
  }
  return null;
}

function split({ name, pair, extent, ends }: Named, lowFirst: boolean | null): Landmark[] {
  if (!pair || lowFirst === null) return [{ name, extent, ends }];
  return pair.map((each, index) => {
    const end = lowFirst === (index === 0) ? 0 : 1;
    return { name: each, extent: [extent[end], extent[end]], ends: [ends[end], ends[end]] };
  });
}

/** Reports name their nearest town, so one town comes at several mileposts. It covers them all. */
function widened([first, ...others]: Some<Landmark>): Landmark {
  const same: Some<Landmark> = [
    first,
    ...others.filter((other) => Math.abs(middle(other) - middle(first)) <= TOWN_REACH),
  ];
  const [low, high] = [lowest(same, ({ extent }) => extent[0]), lowest(same, ({ extent }) => -extent[1])];
  return { name: first.name, extent: [low.extent[0], high.extent[1]], ends: [low.ends[0], high.ends[1]] };
}

/** Each name once, in the order of the course. */
export function landmarksAlong({ segments, events, cameras }: Roadside, course: Course): Landmark[] {
  const named = (words: string, span: Span, direction: Direction): Named[] => {
    const extent = words === '' ? null : course.extentOf(span);
    if (!extent) return [];
    const pair = extent[0] < extent[1] ? pairIn(words) : null;
    return [{ name: cleaned(words), extent, ends: course.endsOf(span), direction, pair }];
  };
  const rows = [
    ...segments.flatMap((segment) => named(segment.name, segmentSpan(segment), segment.direction)),
    ...events.flatMap((event) => named(event.location, eventSpan(event), event.direction)),
    ...cameras.flatMap((camera) => named(camera.name, spotSpan(camera), camera.direction)),
  ];
  const mentions = collect(
    rows.flatMap((row) => row.pair?.map((name) => ({ key: keyOf(name), row })) ?? []),
    ({ key }) => key,
  );
  const settled = rows.map((row) => ({ row, lowFirst: row.pair && namesLowEndFirst(row, mentions, course) }));
  const sure = collect(
    settled.flatMap(({ row, lowFirst }) => (row.pair && lowFirst === null ? [] : split(row, lowFirst))),
    ({ name }) => keyOf(name),
  );
  const unsure = settled.flatMap(({ row, lowFirst }) =>
    row.pair && lowFirst === null ? split(row, byKnownPlace(row, sure)) : [],
  );
  const places = collect([...[...sure.values()].flat(), ...unsure], ({ name }) => keyOf(name));
  return ranked([...places.values()].map(widened), middle);
}

/** All of both places and the road between them, whichever was chosen first. */
export function stretchBetween(one: Landmark, other: Landmark): Stretch {
  const from = lowest([one, other], ({ extent }) => extent[0]);
  const to = lowest([other, one], ({ extent }) => -extent[1]);
  return { from: { name: from.name, ...from.ends[0] }, to: { name: to.name, ...to.ends[1] } };
}

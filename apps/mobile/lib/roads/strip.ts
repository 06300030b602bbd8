import { compareConditions, type Condition, type IncidentType, type Stretch } from '@roads/core';
import { lowest, ranked } from './collect';
import { type Course, type Extent, type Heading, spotSpan } from './course';
import type { Landmark } from './landmarks';
import { type Post, type RouteReport, spanOf, withoutEchoes } from './report';

interface Band {
  from: number;
  to: number;
  condition: Condition;
}

/** Positions run from 0, where a driver enters, to 1. */
export interface StripLayout {
  /** In order and never overlapping: the worst report has each piece of road. */
  bands: Band[];
  /** Some of the road has no band, which says nothing of its surface. */
  hasGaps: boolean;
  /** Each is drawn as the gravest of the `count` reports that it stands for. */
  pins: { at: number; type: IncidentType; count: number }[];
  endNames: [string, string];
  /** Reports with no known position. */
  unplaced: number;
}

const STEPS = 200;
/** A pass is one point, and still needs to be seen. */
const THINNEST_STEPS = 4;
/** Pins are this far apart or more, so that they stay clear of each other on the narrowest phone. */
const PIN_GAP = 0.115;
/** A place further than this share of the road from an end doesn't name it. */
const END_REACH = 0.05;
const END_WORDS = { NB: 'North', SB: 'South', EB: 'East', WB: 'West' };

function bandsOf(reports: { extent: Extent; condition: Condition }[]): Band[] {
  const steps = new Array<Condition | undefined>(STEPS);
  for (const { extent, condition } of reports.sort((a, b) => compareConditions(b.condition, a.condition))) {
    const [from, to] = [Math.round(extent[0] * STEPS), Math.round(extent[1] * STEPS)];
    const first = Math.max(0, Math.min(from, (from + to - THINNEST_STEPS) >> 1, STEPS - THINNEST_STEPS));
    steps.fill(condition, first, Math.max(to, first + THINNEST_STEPS));
  }
  const bands: Band[] = [];
  steps.forEach((condition, step) => {
    const last = bands.at(-1);
    if (last && steps[step - 1] === condition) last.to = (step + 1) / STEPS;
    else if (condition) bands.push({ from: step / STEPS, to: (step + 1) / STEPS, condition });
  });
  return bands;
}

function shownExtent(course: Course, stretch: Stretch | null | undefined): Extent | null {
  const ends = stretch
    ? [stretch.from, stretch.to].flatMap((end) => course.extentOf(spotSpan(end)) ?? [])
    : [];
  return ends.length === 4 ? [Math.min(...ends), Math.max(...ends)] : course.whole;
}

function endName(landmarks: Landmark[], shown: Extent, end: 0 | 1, course: Course): string {
  const gap = ({ extent }: Landmark): number => Math.abs(extent[end] - shown[end]) / (shown[1] - shown[0]);
  const nearest = lowest(landmarks, gap);
  return nearest && gap(nearest) <= END_REACH ? nearest.name : END_WORDS[course.headings[end === 0 ? 1 : 0]];
}

/** Null when the feeds place nothing on the route, or only one point, which makes no picture. */
export function stripLayout(
  report: RouteReport,
  course: Course,
  landmarks: Landmark[],
  { direction, stretch }: { direction: Heading | null; stretch?: Stretch | null },
): StripLayout | null {
  const shown = shownExtent(course, stretch);
  if (!shown || shown[1] - shown[0] < 0.1) return null;
  const backward = direction === course.headings[1];
  const unplaced = new Set<string>();

  const place = (source: Post['source']): Extent[] => {
    const shares = course.extentOf(spanOf(source))?.map((at) => {
      const share = Math.min(1, Math.max(0, (at - shown[0]) / (shown[1] - shown[0])));
      return backward ? 1 - share : share;
    });
    if (!shares) unplaced.add(source.id);
    return shares ? [[Math.min(...shares), Math.max(...shares)]] : [];
  };

  const bands = bandsOf([
    ...report.segments.flatMap((segment) => {
      // Closures are painted from the report, which knows if only the other direction is shut.
      const condition =
        segment.condition === 'closed' ? (segment.secondary[0] ?? 'unknown') : segment.condition;
      return place(segment).map((extent) => ({ extent, condition }));
    }),
    ...report.closures.flatMap(({ source }) =>
      place(source).map((extent) => ({ extent, condition: 'closed' as const })),
    ),
  ]);

  const pins: StripLayout['pins'] = [];
  const gravestFirst = [
    ...withoutEchoes(report.closures).map(({ source }) => [source, 'closure'] as const),
    ...withoutEchoes(report.chains).map(({ source }) => [source, 'chain_control'] as const),
    ...ranked(report.incidents, ({ type }) => Number(type === 'construction')).map(
      (event) => [event, event.type] as const,
    ),
  ];
  for (const [source, type] of gravestFirst) {
    for (const [from, to] of place(source)) {
      const at = (from + to) / 2;
      const beside = pins.find((pin) => Math.abs(pin.at - at) < PIN_GAP);
      if (beside) beside.count++;
      else pins.push({ at, type, count: 1 });
    }
  }
  if (bands.length + pins.length === 0) return null;

  const low = stretch?.from.name ?? endName(landmarks, shown, 0, course);
  const high = stretch?.to.name ?? endName(landmarks, shown, 1, course);
  const hasGaps = bands.reduce((left, { from, to }) => left - (to - from), 1) >= THINNEST_STEPS / STEPS;
  return { bands, hasGaps, pins, endNames: backward ? [high, low] : [low, high], unplaced: unplaced.size };
}

import { compareConditions, type Condition, type IncidentType, type Span, type Stretch } from '@roads/core';
import { ranked } from './collect';
import { type Course, type Extent, type Heading, spotSpan } from './course';
import type { Landmark } from './landmarks';
import { type RouteReport, spanOf } from './report';

/** Positions run from 0, where a driver enters, to 1. */
export interface StripLayout {
  /** The worst last, so that it paints over the rest. Road with no band has no report. */
  bands: { from: number; to: number; condition: Condition }[];
  /** Each is drawn as the gravest of the `count` reports that it stands for. */
  pins: { at: number; type: IncidentType; count: number }[];
  endNames: [string, string];
  /** Reports with no known position. */
  unplaced: number;
}

/** A pass is one point, and still needs to be seen. */
const THINNEST_BAND = 0.025;
/** Pins are this far apart or more, so that they stay clear of each other on the narrowest phone. */
const PIN_GAP = 0.115;

function shownExtent(course: Course, stretch: Stretch | null | undefined): Extent | null {
  const ends = stretch
    ? [stretch.from, stretch.to].flatMap((end) => course.extentOf(spotSpan(end)) ?? [])
    : [];
  return ends.length === 4 ? [Math.min(...ends), Math.max(...ends)] : course.whole;
}

function endNames(
  landmarks: Landmark[],
  stretch: Stretch | null | undefined,
  [low, high]: Extent,
): [string, string] {
  if (stretch) return [stretch.from.name, stretch.to.name];
  const near = (at: number, end: 0 | 1): string =>
    ranked(landmarks, ({ extent }) => Math.abs(extent[end] - at)).find(
      ({ extent }) => Math.abs(extent[end] - at) <= (high - low) * 0.05,
    )?.name ?? '';
  return [near(low, 0), near(high, 1)];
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
  const placed = (span: Span): Extent | null => {
    const shares = course.extentOf(span)?.map((at) => {
      const share = Math.min(1, Math.max(0, (at - shown[0]) / (shown[1] - shown[0])));
      return backward ? 1 - share : share;
    });
    return shares ? [Math.min(...shares), Math.max(...shares)] : null;
  };
  const unplaced = new Set<string>();
  const locate = <T>(source: Parameters<typeof spanOf>[0], draw: (extent: Extent) => T): T[] => {
    const extent = placed(spanOf(source));
    if (!extent) unplaced.add(source.id);
    return extent ? [draw(extent)] : [];
  };

  const band = (condition: Condition) => (extent: Extent) => {
    const from = Math.max(
      0,
      Math.min(extent[0], (extent[0] + extent[1] - THINNEST_BAND) / 2, 1 - THINNEST_BAND),
    );
    return { from, to: Math.max(extent[1], from + THINNEST_BAND), condition };
  };
  const bands = [
    ...report.segments.flatMap((segment) => {
      // Closures are painted from the report, which knows if only the other direction is shut.
      const surface =
        segment.condition === 'closed' ? (segment.secondary[0] ?? 'unknown') : segment.condition;
      return locate(segment, band(surface));
    }),
    ...report.closures.flatMap(({ source }) => locate(source, band('closed'))),
  ].sort((a, b) => compareConditions(b.condition, a.condition));

  const pins: StripLayout['pins'] = [];
  const gravestFirst = [
    ...report.closures.map(({ source }) => ({ source, type: 'closure' as const })),
    ...report.chains.map(({ source }) => ({ source, type: 'chain_control' as const })),
    ...ranked(report.incidents, ({ type }) => Number(type === 'construction')).map((source) => ({
      source,
      type: source.type,
    })),
  ];
  for (const { source, type } of gravestFirst) {
    for (const at of locate(source, ([from, to]) => (from + to) / 2)) {
      const beside = pins.find((pin) => Math.abs(pin.at - at) < PIN_GAP);
      if (beside) beside.count++;
      else pins.push({ at, type, count: 1 });
    }
  }
  const [low, high] = endNames(landmarks, stretch, shown);
  return { bands, pins, endNames: backward ? [high, low] : [low, high], unplaced: unplaced.size };
}

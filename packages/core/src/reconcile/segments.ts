import { deepEqual } from 'fast-equals';
import type { SegmentReport } from '../reading/reports';
import type { Condition } from '../schemas/conditions';
import { sameWords } from '../text';
import { HOUR } from '../time';
import { stampAdvanced, stampsAfter } from './stamps';
import type { PollContext, SegmentEntry } from './state';

/** About the length of one storm. */
export const PEAK_MEMORY = 12 * HOUR;

export const SNOW_LEVEL = 2;
const CHAINS_LEVEL = 3;
const NOT_ADVISED_LEVEL = 4;
export const CLOSED_LEVEL = 5;

/** Coarse on purpose: snow turning to blowing snow changes nobody's plans. */
const LEVELS: Record<Condition, number> = {
  closed: CLOSED_LEVEL,
  rock_slide: NOT_ADVISED_LEVEL,
  icy: 3,
  blowing_snow: 2,
  drifted_snow: 2,
  snow: 2,
  poor_visibility: 2,
  icy_spots: 1,
  high_wind: 1,
  wet_slushy: 0,
  rain: 0,
  scattered_showers: 0,
  unknown: 0,
  dry: 0,
};

/** How bad a segment is, from 0 to `CLOSED_LEVEL`; null when nothing is known. */
function hazardLevel({ condition, travelNotAdvised, restrictions }: SegmentReport): number | null {
  const level = Math.max(
    LEVELS[condition],
    travelNotAdvised ? NOT_ADVISED_LEVEL : 0,
    ...restrictions.map(({ kind }) => ({ closed: CLOSED_LEVEL, chains: CHAINS_LEVEL, other: 0 })[kind]),
  );
  return level === 0 && condition === 'unknown' ? null : level;
}

/** The worst that a segment is or has lately been, short of closed. */
export function recentLevel({ level, peak, shiftedAt }: SegmentEntry, now: number): number {
  return Math.max(level === CLOSED_LEVEL ? 0 : level, now - shiftedAt < PEAK_MEMORY ? peak : 0);
}

function withLevel(
  before: SegmentEntry | undefined,
  level: number,
  now: number,
): Pick<SegmentEntry, 'level' | 'peak' | 'shiftedAt'> {
  if (level === before?.level) return { level, peak: before.peak, shiftedAt: before.shiftedAt };
  return { level, peak: before ? recentLevel(before, now) : 0, shiftedAt: now };
}

const seen = ({
  condition,
  secondary,
  travelNotAdvised,
  restrictions,
  direction,
}: SegmentReport): unknown[] => [condition, secondary, travelNotAdvised, restrictions, direction];

/** A segment after a poll that reported it. */
export function stepSegment(
  before: SegmentEntry | undefined,
  report: SegmentReport,
  context: PollContext,
): SegmentEntry {
  const known = before?.record;
  const changed =
    !known ||
    !deepEqual(seen(known), seen(report)) ||
    !sameWords(known.agencyText, report.agencyText) ||
    (context.stampsAreChanges === true && stampAdvanced(known, report.confirmedAt));
  return {
    kind: 'segment',
    record: {
      ...report,
      ...stampsAfter(known, report.confirmedAt, changed, context.now),
      unconfirmed: false,
    },
    misses: 0,
    endedAt: null,
    ...withLevel(before, hazardLevel(report) ?? before?.level ?? 0, context.now),
  };
}

export function endSegment(before: SegmentEntry, now: number): SegmentEntry {
  return { ...before, ...withLevel(before, 0, now), endedAt: now };
}

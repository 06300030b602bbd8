import type { Reading } from '../reading/rows';
import type { Freshness } from '../schemas/feeds';
import { iso, MINUTE } from '../time';
import type { Health } from './state';

/** Below this, a halved count or a few broken rows are ordinary. */
const ENOUGH_ROWS = 10;
const COLLAPSE_POLLS = 90;
const STALE_CYCLES = 3;
export const LONG_GAP = 30 * MINUTE;

/** Why a reading counts as a failed poll, or null when it is good. */
export function faultIn({ rowCount, broken }: Reading): string | null {
  if (rowCount < ENOUGH_ROWS || broken.length * 2 <= rowCount) return null;
  return `${broken.length} of ${rowCount} rows could not be read, the first because of ${broken[0]?.why}`;
}

function collapseAfter({ collapse, lastGood }: Health, rowCount: number, now: number): Health['collapse'] {
  const lostOverHalfOf = (count: number): boolean => count >= ENOUGH_ROWS && rowCount * 2 < count;
  if (collapse) {
    const lasts = lostOverHalfOf(collapse.from) && collapse.polls < COLLAPSE_POLLS;
    return lasts ? { from: collapse.from, polls: collapse.polls + 1 } : null;
  }
  const sudden = lastGood !== null && now - lastGood.at < LONG_GAP && lostOverHalfOf(lastGood.rowCount);
  return sudden ? { from: lastGood.rowCount, polls: 1 } : null;
}

/** A source's health after a good poll. */
export function healthAfter(before: Health, rowCount: number, now: number, canCollapse: boolean): Health {
  const collapse = canCollapse ? collapseAfter(before, rowCount, now) : null;
  const lastGood = { at: now, rowCount };
  return collapse
    ? { ...before, lastGood, collapse }
    : { asOf: now, priorAsOf: before.asOf, lastGood, collapse };
}

export interface SourceStanding {
  name: string;
  health: Health;
  failing: boolean;
  intervalMs: number;
}

/** How fresh a feed is, from its sources; null when none has ever answered. */
export function freshnessOf(sources: SourceStanding[]): Freshness | null {
  const answered = sources.flatMap(({ health: { asOf }, intervalMs }) =>
    asOf === null ? [] : [{ asOf, staleAfter: asOf + STALE_CYCLES * intervalMs }],
  );
  if (answered.length === 0) return null;
  const missing = sources.filter(({ failing, health }) => failing || health.asOf === null);
  return {
    asOf: iso(Math.min(...answered.map(({ asOf }) => asOf))),
    staleAfter: iso(Math.min(...answered.map(({ staleAfter }) => staleAfter))),
    complete: missing.length === 0 && sources.every(({ health }) => health.collapse === null),
    missing: missing.map(({ name }) => name),
  };
}

/**
 * An id that no source knows has ended once each of them has had two complete polls since it was tracked.
 * This is the latest tracking time for which that holds; null while it holds for none.
 */
export function unknownIdsEndedBy(sources: Health[]): number | null {
  const earliest = Math.min(...sources.map(({ priorAsOf }) => priorAsOf ?? -Infinity));
  return Number.isFinite(earliest) ? earliest : null;
}

export function unknownIdHasEnded(trackedAt: number, sources: Health[]): boolean {
  return trackedAt <= (unknownIdsEndedBy(sources) ?? -Infinity);
}

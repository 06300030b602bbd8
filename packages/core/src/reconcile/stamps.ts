import { HOUR, iso } from '../time';

interface Stamped {
  updatedAt: string;
  confirmedAt: string | null;
}

export function stampAdvanced(before: Stamped | undefined, stamp: string | null): stamp is string {
  return stamp !== null && stamp > (before?.confirmedAt ?? '');
}

/**
 * A record's stamps after a report. On a change, `updatedAt` moves to the provider's stamp if that
 * advanced, else to now, and always past its previous value.
 */
export function stampsAfter(
  before: Stamped | undefined,
  stamp: string | null,
  changed: boolean,
  now: number,
): Stamped {
  const advanced = stampAdvanced(before, stamp);
  const confirmedAt = advanced ? stamp : (before?.confirmedAt ?? null);
  if (before && !changed) return { updatedAt: before.updatedAt, confirmedAt };
  const believable = advanced && Date.parse(stamp) < now + HOUR;
  const floor = before ? Date.parse(before.updatedAt) + 1 : 0;
  return { updatedAt: iso(Math.max(believable ? Date.parse(stamp) : now, floor)), confirmedAt };
}

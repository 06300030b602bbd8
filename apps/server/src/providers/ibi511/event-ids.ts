import { looseId } from '@roads/core';
import type { Poll, Site } from '../provider';
import { maybeText } from '../shared/fields';
import { rowSchema, words } from './values';

const identitySchema = rowSchema({
  id: looseId,
  sourceid: maybeText,
  organization: words,
  roadwayname: words,
  directionoftravel: words,
});

/**
 * Each row's id. An edited event can come back under a new `ID`, so the id is the upstream system's where there
 * is one. Where that system gives one id to several roads or directions, the oldest keeps it, and
 * the others keep their own `ID` even once the oldest has ended.
 */
export function eventIds(rows: unknown[], site: Site, { holds }: Pick<Poll, 'holds'>): Map<unknown, string> {
  const identities = rows
    .flatMap((row) => {
      const { data } = identitySchema.safeParse(row);
      return data ? [{ row, ...data }] : [];
    })
    .sort((a, b) => a.id.length - b.id.length || Number(a.id > b.id) - Number(a.id < b.id));
  const owners = new Map<string, string>();
  const ids = new Map<unknown, string>();
  for (const { row, id, sourceid, organization, roadwayname, directionoftravel } of identities) {
    const upstream = sourceid === null ? id : `${organization}-${sourceid.trim()}`.replace(/[^\w.]+/g, '-');
    const side = `${roadwayname} ${directionoftravel}`;
    const keepsOwn = holds(`${site.id}:${id}`);
    if (!keepsOwn && !owners.has(upstream)) owners.set(upstream, side);
    ids.set(row, `${site.id}:${!keepsOwn && owners.get(upstream) === side ? upstream : id}`);
  }
  return ids;
}

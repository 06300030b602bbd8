import type { FeedName, FeedRow, Freshness } from '@roads/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { FeedReply } from '@/lib/api';

/** A feed as the phone holds it. */
export interface HeldFeed<F extends FeedName = FeedName> extends Freshness {
  rows: FeedRow<F>[];
  /** What to ask for changes since. Null when rows are missing, as changes would never bring them. */
  version: string | null;
}

function rowsAfter<Row extends { id: string }>(
  held: Row[],
  reply: { data: Row[] } | { changed: Row[]; removed: string[] },
): Row[] {
  if ('changed' in reply && reply.changed.length + reply.removed.length === 0) return held;
  const byId = new Map(held.map((row) => [row.id, row]));
  const shared = (row: Row): Row => replaceEqualDeep(byId.get(row.id), row);
  let rows: Row[];
  if ('data' in reply) {
    rows = reply.data.map(shared);
  } else {
    for (const id of reply.removed) byId.delete(id);
    for (const row of reply.changed) byId.set(row.id, shared(row));
    rows = [...byId.values()];
  }
  return rows.length === held.length && rows.every((row, index) => row === held[index]) ? held : rows;
}

/** Rows that didn't change keep their identity, and so does the list when none did. */
export function applyReply<F extends FeedName>(
  held: HeldFeed<F> | undefined,
  reply: FeedReply<F>,
): HeldFeed<F> {
  const { asOf, staleAfter, complete, missing, version, unreadable } = reply;
  return {
    asOf,
    staleAfter,
    complete,
    missing: replaceEqualDeep(held?.missing, missing),
    version: unreadable === 0 ? version : null,
    rows: rowsAfter<FeedRow<F>>(held?.rows ?? [], reply),
  };
}

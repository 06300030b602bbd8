import type { FeedName, FeedRow } from '@roads/core';
import { z } from 'zod';
import { readable, rowSchemaOf } from '@/lib/api/http';
import { parseStored } from '@/lib/stores/disk';

/** Enough to fill the first screen, so that a launch costs the same however long the feed is. */
const FIRST_PAGE_ROWS = 50;
/** Far below Android's 2 MB for a row, and quick enough to read between two frames. */
const PAGE_BYTES = 100_000;

/** Field names are written once a page, which halves its size. `stamp` ties a page to one save. */
const pageSchema = z.object({
  stamp: z.string(),
  fields: z.array(z.string()),
  rows: z.array(z.array(z.unknown())),
});

export interface Pages {
  texts: string[];
  bytes: number;
  /** No row was left out. */
  whole: boolean;
}

const encoder = new TextEncoder();

function newestFirst(rows: FeedRow<FeedName>[]): FeedRow<FeedName>[] {
  const started = (row: FeedRow<FeedName>): string => ('startAt' in row ? row.startAt : '');
  return [...rows].sort((a, b) => Number(started(b) > started(a)) - Number(started(b) < started(a)));
}

/** As many rows as fit in `room` bytes; of incidents, the newest. */
export function writePages(name: FeedName, rows: FeedRow<FeedName>[], stamp: string, room: number): Pages {
  const fields = Object.keys(rows[0] ?? {});
  const opening = JSON.stringify({ stamp, fields, rows: [] }).slice(0, -2);
  const pages: { lines: string[]; bytes: number }[] = [];
  let [bytes, kept] = [0, 0];
  for (const row of name === 'incidents' ? newestFirst(rows) : rows) {
    const line = JSON.stringify(fields.map((field) => (row as Record<string, unknown>)[field]));
    const size = encoder.encode(line).length + 1;
    if (size > 10 * PAGE_BYTES) continue;
    let page = pages.at(-1);
    const startsPage = !page || kept === FIRST_PAGE_ROWS || page.bytes + size > PAGE_BYTES;
    const cost = size + (startsPage ? opening.length + 1 : 0);
    if (bytes + cost > room) break;
    if (!page || startsPage) pages.push((page = { lines: [], bytes: 0 }));
    page.lines.push(line);
    page.bytes += cost;
    bytes += cost;
    kept += 1;
  }
  return {
    texts: pages.map(({ lines }) => `${opening}${lines.join(',')}]}`),
    bytes,
    whole: kept === rows.length,
  };
}

/** The rows of a page that can be read; none if it is damaged or left from another save. */
export function readPage<F extends FeedName>(name: F, text: string | null, stamp: string): FeedRow<F>[] {
  const page = pageSchema.safeParse(parseStored(text)).data;
  if (page?.stamp !== stamp) return [];
  const named = page.rows.map((values) =>
    Object.fromEntries(page.fields.map((field, index) => [field, values[index]])),
  );
  return readable(rowSchemaOf(name), named);
}

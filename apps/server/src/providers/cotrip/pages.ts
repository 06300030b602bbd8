import { joinReadings, type Reading, readRows, type RowReader } from '@roads/core';
import { z } from 'zod';
import { type Answer, jsonOf, type Poll, type Site, UpstreamError } from '../provider';

const API = 'https://data.cotrip.org/api/v1';
const PAGE_SIZE = 100;
const MOST_PAGES = 100;

const pageSchema = z.object({ features: z.array(z.unknown()) });

/** The cursor of the following page, or null after the last. Some feeds send it as Python bytes: b'...'. */
function nextOffset({ headers }: Answer, rowCount: number): string | null {
  const [header = ''] = [headers['next-offset']].flat();
  const offset = header.trim().replace(/^b'(.*)'$/, '$1');
  if (offset === '' && rowCount === PAGE_SIZE) {
    throw new UpstreamError('A full page came with no next-offset header, so the rest is lost');
  }
  return offset === '' || offset.toLowerCase() === 'none' ? null : offset;
}

/** Every page of a feed, or a failure: the incidents of a lost page would look ended. */
export async function readPages(
  feed: string,
  site: Site,
  poll: Poll,
  reader: RowReader<unknown>,
): Promise<Reading> {
  const pages: Reading[] = [];
  const offsets = new Set<string>();
  // The first request has no offset: COtrip answers offset=0 with a 500.
  const query = new URLSearchParams({ apiKey: site.apiKey });
  while (pages.length < MOST_PAGES) {
    const { reading, next } = await poll.load(`${API}/${feed}?${query}`, (answer) => {
      const rows = pageSchema.safeParse(jsonOf(answer)).data?.features;
      if (!rows) throw new UpstreamError('The answer has no list of features');
      return { reading: readRows(rows, reader), next: nextOffset(answer, rows.length) };
    });
    pages.push(reading);
    if (next === null) return joinReadings(pages);
    if (offsets.has(next)) throw new UpstreamError('The pages run in a circle');
    offsets.add(next);
    query.set('offset', next);
  }
  throw new UpstreamError(`The feed has over ${MOST_PAGES} pages`);
}

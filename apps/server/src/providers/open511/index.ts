import { joinReadings, type Reading } from '@roads/core';
import { z } from 'zod';
import { jsonOf, type Poll, type Provider, type Site } from '../provider';
import { readEvents } from './events';

const EVENTS_URL = 'https://api.open511.gov.bc.ca/events';
const PAGE_SIZE = 500;
const MOST_PAGES = 20;

const pageSchema = z.object({
  events: z.array(z.unknown()),
  pagination: z.object({ next_url: z.string().nullish() }).nullish(),
});

/** `next_url` can lose the status filter, so it only tells us that there is more: we never follow it. */
async function readPages(poll: Poll, site: Site): Promise<Reading> {
  const pages: Reading[] = [];
  for (let offset = 0; pages.length < MOST_PAGES;) {
    const url = `${EVENTS_URL}?format=json&status=ACTIVE&limit=${PAGE_SIZE}${offset > 0 ? `&offset=${offset}` : ''}`;
    const { reading, promisesMore } = await poll.load(url, (answer) => {
      const { events, pagination } = pageSchema.parse(jsonOf(answer));
      return { reading: readEvents(events, site, poll), promisesMore: Boolean(pagination?.next_url) };
    });
    pages.push(reading);
    if (!promisesMore && reading.rowCount !== PAGE_SIZE) return joinReadings(pages);
    if (reading.rowCount === 0) throw new Error('an empty page of events promised more');
    offset += reading.rowCount;
  }
  throw new Error(`the events run to over ${MOST_PAGES} pages`);
}

export const driveBc: Provider = (site) => [
  {
    id: 'events',
    name: 'DriveBC events',
    feeds: ['incidents', 'planned-events', 'conditions'],
    pace: 'cycle',
    read: (poll) => readPages(poll, site),
  },
];

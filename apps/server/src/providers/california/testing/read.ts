import type { EventReport } from '@roads/core';
import { CA_ROUTES } from '../../../regions/routes/ca';
import { fakePoll, fakeSite } from '../../testing/poll';
import { california } from '..';

export const ZONE = 'America/Los_Angeles';
const sources = california(fakeSite('ca', ZONE, CA_ROUTES));

export const elements = (fields: object) =>
  Object.entries(fields)
    .map(([name, value]) => `<${name}>${value}</${name}>`)
    .join('');

export const districtFile = (row: string, rows: object[]) =>
  `<data>${rows.map((fields) => `<${row}>${elements(fields)}</${row}>`).join('')}</data>`;

export async function readSource(id: string, body: string, now = '2026-01-05T20:00:00Z') {
  const poll = fakePoll(now, () => body);
  const reading = await sources.find((source) => source.id === id)!.read(poll);
  const events = reading.reports.map(({ value }) => value as EventReport);
  return { ...reading, events, unknowns: poll.unknowns, urls: poll.urls };
}

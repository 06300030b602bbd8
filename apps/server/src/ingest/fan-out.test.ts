import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { addAnnouncements } from '../db/polls';
import { addFollowers, news } from '../push/testing/followers';
import { scratchStore } from '../testing/store';
import { fanOut } from './fan-out';

const CROWD = 7000;

test('a fan-out that is cut short carries on where it stopped, and tells each install once', async () => {
  const store = await scratchStore();
  const tokens = Array.from({ length: CROWD }, () => ({
    channel: 'fcm',
    token: randomBytes(16).toString('hex'),
  }));
  await addFollowers(store, tokens, { tracks: [] });
  const notice = news('a', {}, 'new');
  const announcement = {
    to: 'followers',
    routeId: notice.routeId,
    chosenBy: Date.now(),
    event: notice.message.incident,
    notice,
  };
  await addAnnouncements(store.db, 'co/incidents', [announcement], Date.now());

  const counts = [];
  const crash = (count) => {
    counts.push(count);
    throw new Error('power cut');
  };
  await expect(fanOut(store, 'co/incidents', crash)).rejects.toThrow('power cut');
  await fanOut(store, 'co/incidents', (count) => counts.push(count));

  expect(counts.reduce((sum, count) => sum + count)).toBe(CROWD);
  const rows = (table) => store.db.selectFrom(table).selectAll().execute();
  expect(
    (await Promise.all(['messages', 'outbox', 'announcements'].map(rows))).map(({ length }) => length),
  ).toEqual([CROWD, CROWD, 0]);
});

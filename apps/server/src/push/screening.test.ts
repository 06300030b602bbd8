import { HOUR, MINUTE, testNotice } from '@roads/core';
import { expect, test } from 'vitest';
import { queueDirect } from '../db/queue';
import { news } from './testing/followers';
import { sending } from './testing/sending';

/** Whether a queued notice is sent after `change` is made to the store. */
async function isSent(notice, change?, following = {}) {
  const world = await sending();
  await world.follow(world.web, 1, following);
  await world.queue(notice);
  await change?.(world.store.db)?.execute();
  await world.start();
  await world.drained();
  return world.web.accepted.length === 1;
}

test.each([
  ['is gone', (db) => db.deleteFrom('installs')],
  ['has no registration', (db) => db.updateTable('installs').set({ address: null })],
  ['was rejected', (db) => db.updateTable('installs').set({ rejected_at: 1 })],
  ['has moved to another channel', (db) => db.updateTable('installs').set({ push: '{"channel":"fcm"}' })],
  ['has untracked', (db) => db.deleteFrom('tracked')],
])('nothing is sent to an install that %s', async (_, change) => {
  expect(await isSent(news('a'), change)).toBe(false);
});

test('a route alert needs the route to be still followed, and no tracking', async () => {
  expect(await isSent(news('b', {}, 'new'), (db) => db.deleteFrom('tracked'))).toBe(true);
  expect(await isSent(news('a', {}, 'new'), (db) => db.deleteFrom('subscriptions'))).toBe(false);
});

test.each([
  [1.9, false, true],
  [2.1, false, false],
  [5.9, true, true],
  [6.1, true, false],
])('after %f hours, with a full closure %s, sending is %s', async (hours, isFullClosure, sent) => {
  expect(await isSent(news('a', { isFullClosure }, 'updated', Date.now() - hours * HOUR))).toBe(sent);
});

test('once quiet hours have begun, only a full closure is still sent', async () => {
  const clock = (offset) => new Date(Date.now() + offset).toISOString().slice(11, 16);
  const following = { timeZone: 'UTC', prefs: { quietStart: clock(-MINUTE), quietEnd: clock(HOUR) } };
  expect(await isSent(news('a'), undefined, following)).toBe(false);
  expect(await isSent(news('a', { isFullClosure: true }), undefined, following)).toBe(true);
});

test('a test message needs nothing to be followed', async () => {
  const world = await sending();
  await world.follow(world.web, 1, { tracks: [] });
  await queueDirect(world.store.db, 1, 'webpush', testNotice('1', Date.now()));
  await world.start();
  await world.drained();
  expect(world.web.messages()).toMatchObject([{ kind: 'test' }]);
});

test("times carry their zone only for a phone whose clock differs from the road's", async () => {
  const world = await sending();
  await world.follow(world.web);
  await world.follow(world.otherWeb, 1, { timeZone: 'America/New_York' });
  await world.queue();
  await world.start();
  await world.drained();
  expect(world.web.messages()[0].body).toMatch(/8:00 AM\.$/);
  expect(world.otherWeb.messages()[0].body).toMatch(/8:00 AM MST\.$/);
});

test('a message too large for a channel goes without its incident', async () => {
  const world = await sending();
  const mocks = [world.apns, world.fcm, world.web];
  for (const mock of mocks) await world.follow(mock);
  const notice = news('a', { description: '"雪"'.repeat(300) });
  notice.message.incident.location = '峠'.repeat(800);
  const message = await world.queue(notice);
  await world.start();
  await world.drained();
  for (const mock of mocks) expect(mock.messages()).toEqual([{ ...message, incident: null }]);
});

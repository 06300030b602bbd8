import { HOUR, MINUTE } from '@roads/core';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { leaseRows, queueDepth } from '../db/outbox';
import { until } from '../testing/stand-in';
import { LEASE_TIME } from './leases';
import { news } from './testing/followers';
import { sending } from './testing/sending';

/** Makes a mock keep every push unanswered until the returned function is called, with the answer if any. */
function hold(mock) {
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  mock.answerWith(() => answered);
  return (script?) => (mock.answerWith(), answer(script));
}

const arrived = (mock, count = 1) => until(`${count} pushes`, () => mock.attempts.length >= count);

test('a full closure goes ahead of what was queued before it', async () => {
  const world = await sending();
  await world.follow(world.web, 120, { tracks: ['a', 'b'] });
  await world.queue(news('a'));
  await world.queue(news('b', { isFullClosure: true }));
  const release = hold(world.web);
  await world.start();
  await arrived(world.web, 100);
  expect(world.web.attempts.every(({ message }) => message.urgent)).toBe(true);
  release();
  await world.drained();
  expect(world.web.accepted).toHaveLength(240);
});

test('a newer message replaces one that is waiting', async () => {
  const world = await sending();
  await world.follow(world.web);
  await world.queue();
  const newer = await world.queue();
  await world.start();
  await world.drained();
  expect(world.web.messages()).toEqual([newer]);
});

test.each([
  ['is accepted', undefined, 2],
  ['fails', { status: 503 }, 1],
])('a newer message follows one in flight that %s', async (_, answer, count) => {
  const world = await sending();
  await world.follow(world.web);
  const release = hold(world.web);
  await world.start();
  await world.queue();
  await arrived(world.web);
  const newer = await world.queue();
  release(answer);
  await world.drained();
  expect(world.web.messages()).toHaveLength(count);
  expect(world.web.messages().at(-1)).toEqual(newer);
});

test('each failure doubles the wait, up to five minutes', async () => {
  const world = await sending();
  await world.follow(world.web);
  world.web.answerWith({ status: 503 });
  await world.queue();
  for (const [attempts, seconds] of [
    [5, 32],
    [6, 64],
    [40, 300],
  ]) {
    await world.store.db.updateTable('outbox').set({ attempts, due_at: 0 }).execute();
    const push = await world.start();
    await world.settled(world.results.length + 1);
    await push.stop();
    const [row] = await world.rows();
    expect(row.attempts).toBe(attempts + 1);
    expect(row.due_at - world.web.attempts.at(-1).at).toBeGreaterThanOrEqual(seconds * 1000);
    expect(row.due_at - Date.now()).toBeLessThanOrEqual(seconds * 1250);
  }
});

test('a service that hangs holds up neither another Web Push service nor another channel', async () => {
  const world = await sending();
  await world.follow(world.web, 1200, { tracks: ['stuck'] });
  const others = [world.otherWeb, world.apns, world.fcm];
  for (const mock of others) await world.follow(mock, 5);
  await world.queue(news('stuck', { isFullClosure: true }));
  await world.queue(news('a'));
  const release = hold(world.web);
  await world.start();
  for (const mock of others) await arrived(mock, 5);
  expect(world.web.accepted).toEqual([]);
  release();
  await world.drained();
  expect(world.web.accepted).toHaveLength(1200);
});

test('an outage is probed, not flooded, and all is sent when it ends', async () => {
  const world = await sending();
  await world.follow(world.web, 600);
  world.web.answerWith({ status: 503 });
  await world.queue();
  const push = await world.start();
  await world.settled(100);
  expect(world.web.attempts.length).toBeLessThan(300);
  expect(await push.channels()).toContain('webpush');
  world.web.answerWith();
  world.skip(MINUTE);
  await world.drained();
  expect(new Set(world.web.accepted.map(({ address }) => address)).size).toBe(600);
});

test('a paused service resumes by itself, and another process can tell both times', async () => {
  const world = await sending();
  const registrations = await world.follow(world.web, 8);
  const api = await world.open();
  world.web.answerWith({ status: 401 });
  await world.queue();
  await world.start();
  await until('the pause', async () => !(await api.channels()).includes('webpush'));
  world.web.answerWith();
  world.skip(MINUTE);
  await world.drained();
  await until('the end of the pause', () => api.reaches(registrations[0]));
  expect(world.web.accepted).toHaveLength(8);
  expect(world.log()).toMatch(/pushes paused[^]*pushes resumed/);
});

test("a dead sender's rows are sent once its lease is over", async () => {
  const world = await sending();
  await world.follow(world.web, 3);
  await world.queue();
  await leaseRows(world.store, { channel: 'webpush', queue: '' }, 2, { holder: 1, until: Date.now() + HOUR });
  await world.start();
  await until('the free row', async () => (await world.rows()).length === 2);
  expect(world.web.accepted).toHaveLength(1);
  world.skip(HOUR);
  await world.drained();
  expect(world.web.accepted).toHaveLength(3);
});

test('a lease is renewed while its push is in flight', async () => {
  const world = await sending();
  await world.follow(world.web);
  const release = hold(world.web);
  await world.queue();
  await world.start();
  await arrived(world.web);
  const [{ due_at: firstEnd }] = await world.rows();
  world.skip(LEASE_TIME / 2);
  await until('a longer lease', async () => (await world.rows())[0].due_at > firstEnd);
  release();
  await world.drained();
  expect(world.web.attempts).toHaveLength(1);
});

test('several senders share the outbox, and each push goes once', async () => {
  const world = await sending();
  await world.follow(world.apns, 1500);
  await world.follow(world.web, 300);
  await Promise.all([world.start(), world.start(), world.start()]);
  await world.queue();
  await world.drained();
  const addresses = [...world.apns.attempts, ...world.web.attempts].map(({ address }) => address);
  expect([addresses.length, new Set(addresses).size]).toEqual([1800, 1800]);
});

test('stopping finishes what is in flight and frees the rest at once', async () => {
  const world = await sending();
  await world.follow(world.web, 150);
  const release = hold(world.web);
  await world.queue();
  const push = await world.start();
  await arrived(world.web, 100);
  const stopped = push.stop();
  release();
  await stopped;
  const rows = await world.rows();
  expect(rows.length + world.web.accepted.length).toBe(150);
  expect(rows.filter((row) => row.holder !== null || row.due_at > Date.now() || row.attempts > 0)).toEqual(
    [],
  );
});

test('what was sent while the store was failing is not sent again', async () => {
  const world = await sending();
  const rename = (from, to) =>
    sql`alter table ${sql.table(from)} rename to ${sql.table(to)}`.execute(world.store.db);
  await world.follow(world.web);
  const release = hold(world.web);
  await world.queue();
  await world.start({
    APNS_KEY_FILE: undefined,
    APNS_KEY_ID: undefined,
    APNS_TEAM_ID: undefined,
    APNS_BUNDLE_ID: undefined,
  });
  await arrived(world.web);
  await rename('outbox', 'away');
  release();
  await until('the failure', () => /"webpush".*could not be reached/.test(world.log()));
  await rename('away', 'outbox');
  await world.drained();
  expect(world.web.attempts).toHaveLength(1);
});

test('rows for a channel with no key wait for one, until they are too old', async () => {
  const world = await sending();
  await world.follow(world.fcm, 1, { tracks: ['a', 'old'] });
  await world.queue(news('a'));
  await world.queue(news('old', {}, 'updated', Date.now() - 7 * HOUR));
  const push = await world.start({ FCM_KEY_FILE: undefined });
  await push.stop();
  expect(await push.channels()).toEqual(['apns', 'webpush']);
  expect(await queueDepth(world.store)).toEqual({ apns: 0, fcm: 1, webpush: 0 });
});

test('the log names no token or endpoint, even when a service quotes it', async () => {
  const world = await sending();
  const mocks = [world.apns, world.fcm, world.web];
  for (const mock of mocks) {
    await world.follow(mock);
    mock.answerWith(({ address }) => ({
      status: 400,
      body: { reason: address, error: { message: address } },
    }));
  }
  await world.queue();
  await world.start();
  await world.drained();
  expect(world.log().match(/not accepted/g)).toHaveLength(3);
  for (const mock of mocks) expect(world.log()).not.toContain(mock.attempts[0].address.slice(-24));
});

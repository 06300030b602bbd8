import { MINUTE } from '@roads/core';
import { expect, test } from 'vitest';
import { googleSays } from './testing/fcm-mock';
import { news } from './testing/followers';
import { rsaKeys } from './testing/keys';
import { REACTIONS, reactionTo, sending } from './testing/sending';

test('a closure reaches Android on its own channel, with the whole message as a JSON string', async () => {
  const world = await sending();
  const [{ token }] = await world.follow(world.fcm, 1, { tracks: ['a', 'b'] });
  await world.start();
  const closure = await world.queue(news('a', { isFullClosure: true }));
  await world.drained();
  await world.queue(news('b'));
  await world.drained();

  const [urgent, plain] = world.fcm.accepted.map(({ payload }) => payload);
  const { tag } = urgent.data;
  expect(urgent).toEqual({
    token,
    notification: { title: closure.title, body: closure.body },
    data: { body: JSON.stringify(closure), tag },
    android: {
      priority: 'HIGH',
      ttl: expect.stringMatching(/^21\d{3}s$/),
      notification: { channel_id: 'closures', tag },
    },
  });
  expect(plain.android.notification.channel_id).toBe('incidents');
  expect(plain.data.tag).not.toBe(tag);
});

test.each([
  [404, 'UNREGISTERED', 'Requested entity was not found.', 'rejected'],
  [400, 'INVALID_ARGUMENT', 'The registration token is not a valid FCM registration token', 'rejected'],
  [403, 'SENDER_ID_MISMATCH', 'SenderId mismatch', 'rejected'],
  [400, 'INVALID_ARGUMENT', "Invalid value at 'message.android.ttl'", 'failed'],
  [409, 'UNSPECIFIED_ERROR', 'Unknown', 'failed'],
  [404, undefined, 'No such project', 'paused'],
  [403, undefined, 'Permission denied', 'paused'],
  [401, undefined, 'Invalid credentials, even after renewing them', 'paused'],
  [401, 'THIRD_PARTY_AUTH_ERROR', 'Auth error from APNS', 'refused'],
  [500, 'INTERNAL', 'Internal error', 'retried'],
])('after %i %s (%s) the push is %s', async (status, code, message, reaction) => {
  expect(await reactionTo('fcm', googleSays(status, code, message))).toMatchObject(REACTIONS[reaction]);
});

test.each([
  [429, 'QUOTA_EXCEEDED', {}, 60],
  [429, 'QUOTA_EXCEEDED', { 'retry-after': '900' }, 900],
  [503, 'UNAVAILABLE', {}, 10],
  [503, 'UNAVAILABLE', { 'retry-after': '120' }, 120],
])('after %i %s with %j the push waits %i seconds', async (status, code, headers, seconds) => {
  const reaction = await reactionTo('fcm', { ...googleSays(status, code), headers });
  expect(reaction).toMatchObject(REACTIONS.retried);
  expect(reaction.wait).toBeGreaterThanOrEqual(seconds * 1000);
  expect(reaction.wait).toBeLessThan(seconds * 1250 + 10_000);
});

test('one access token serves many pushes, and is renewed before it expires or when it is refused', async () => {
  const world = await sending();
  const { accessTokens } = world.fcm;
  await world.follow(world.fcm, 20);
  await world.start();
  const round = async () => (await world.queue(), await world.drained(), accessTokens.size);

  expect([await round(), await round()]).toEqual([1, 1]);
  world.skip(56 * MINUTE);
  expect(await round()).toBe(2);
  accessTokens.clear();
  expect(await round()).toBe(1);
  expect(world.results).toEqual(Array(80).fill('sent'));
});

test('a key that Google does not know pauses the channel, deletes nothing and stays out of the log', async () => {
  const world = await sending();
  await world.follow(world.fcm, 3);
  await world.queue();
  const push = await world.start({ FCM_KEY_FILE: world.fcm.keyFile({ private_key: rsaKeys().privateKey }) });
  await world.settled(3);
  await push.stop();
  expect(await push.channels()).toEqual(['apns', 'webpush']);
  expect([(await world.rows()).length, await world.rejected()]).toEqual([3, []]);
  expect(world.log()).toContain('400 from the token exchange');
  expect(world.log()).not.toMatch(/PRIVATE KEY|eyJ/);
});

test("another project's key rejects no token", async () => {
  const world = await sending();
  await world.follow(world.fcm, 10);
  world.fcm.answerWith(googleSays(403, 'SENDER_ID_MISMATCH'));
  await world.queue();
  const push = await world.start();
  await world.settled(10);
  await push.stop();
  expect([(await world.rows()).length, await world.rejected()]).toEqual([10, []]);
  expect(await push.channels()).not.toContain('fcm');
});

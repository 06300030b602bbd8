import { HOUR, MINUTE } from '@roads/core';
import { expect, test } from 'vitest';
import { appleSays, startApnsMock } from './testing/apns-mock';
import { addFollowers, news } from './testing/followers';
import { appleAccount } from './testing/keys';
import { REACTIONS, reactionTo, sending } from './testing/sending';

test('a closure reaches an iPhone as a time-sensitive alert that carries the whole message', async () => {
  const world = await sending();
  const [{ token }] = await world.follow(world.apns, 1, { tracks: ['a', 'b'] });
  const closure = await world.queue(news('a', { isFullClosure: true }));
  await world.queue(news('b'));
  await world.start();
  await world.drained();

  const [urgent, plain] = world.apns.accepted;
  expect(urgent.address).toBe(token);
  expect(urgent.payload.body).toEqual(closure);
  expect(urgent.payload.aps).toMatchObject({
    alert: { title: closure.title, body: closure.body },
    sound: 'default',
    'interruption-level': 'time-sensitive',
  });
  expect(urgent.headers['apns-priority']).toBe('10');
  expect(urgent.headers['apns-expiration'] * 1000 - Date.parse(closure.createdAt)).toBeCloseTo(6 * HOUR, -4);
  expect(plain.payload.aps['interruption-level']).toBe('active');
  expect(plain.headers['apns-collapse-id']).not.toBe(urgent.headers['apns-collapse-id']);
});

test.each([
  [410, 'Unregistered', 'rejected'],
  [410, 'ExpiredToken', 'rejected'],
  [400, 'BadDeviceToken', 'rejected'],
  [400, 'DeviceTokenNotForTopic', 'rejected'],
  [400, 'BadCollapseId', 'failed'],
  [404, 'BadPath', 'failed'],
  [405, 'MethodNotAllowed', 'failed'],
  [413, 'PayloadTooLarge', 'failed'],
  [400, 'TopicDisallowed', 'paused'],
  [403, 'InvalidProviderToken', 'paused'],
  [403, 'BadEnvironmentKeyIdInToken', 'paused'],
  [403, 'ExpiredProviderToken', 'paused'],
  [400, 'IdleTimeout', 'retried'],
  [403, 'UnrelatedKeyIdInToken', 'retried'],
  [429, 'TooManyRequests', 'retried'],
  [429, 'TooManyProviderTokenUpdates', 'retried'],
  [500, 'InternalServerError', 'retried'],
  [503, 'ServiceUnavailable', 'retried'],
])('after %i %s the push is %s', async (status, reason, reaction) => {
  expect(await reactionTo('apns', appleSays(status, reason))).toMatchObject(REACTIONS[reaction]);
});

test.each(['hang up', { status: 502, body: '<html>Bad gateway</html>' }])(
  'no answer from Apple (%j) is retried',
  async (answer) => {
    expect(await reactionTo('apns', answer)).toMatchObject(REACTIONS.retried);
  },
);

test('a token registered after Apple found it dead is kept', async () => {
  const longAgo = appleSays(410, 'Unregistered', { timestamp: Date.now() - HOUR });
  expect(await reactionTo('apns', longAgo)).toMatchObject({ kept: false, rejected: false });
});

test('one provider token serves for 20 minutes at least, and is renewed within the hour', async () => {
  const world = await sending();
  await world.follow(world.apns);
  await world.start();
  for (const time of [0, 21 * MINUTE, 38 * MINUTE]) {
    world.skip(time);
    await world.queue();
    await world.drained();
  }
  const [first, second, third] = world.apns.accepted.map(({ headers }) => headers.authorization);
  expect(second).toBe(first);
  expect(third).not.toBe(first);
});

test('an expired provider token is replaced, and the push goes at once', async () => {
  const world = await sending();
  await world.follow(world.apns);
  world.apns.answerWith(() =>
    world.apns.attempts.length === 1 ? appleSays(403, 'ExpiredProviderToken') : undefined,
  );
  await world.queue();
  await world.start();
  await world.drained();
  expect(world.results).toEqual(['sent']);
  expect(world.apns.accepted[0].headers.authorization).not.toBe(world.apns.attempts[0].headers.authorization);
});

test.each([
  ['Shutdown', () => appleSays(503, 'Shutdown')],
  ['GOAWAY', (sessions) => (sessions[0].goaway(), 'hang up')],
])('after %s the push goes on a new connection', async (_, farewell) => {
  const world = await sending();
  await world.follow(world.apns);
  world.apns.answerWith(() => (world.apns.attempts.length === 1 ? farewell(world.apns.sessions) : undefined));
  await world.queue();
  await world.start();
  await world.settled(1);
  world.skip(MINUTE);
  await world.drained();
  expect([world.apns.accepted.length, world.apns.sessions.length]).toEqual([1, 2]);
});

test.each([
  ['key', (folder) => ({ APNS_KEY_FILE: appleAccount(folder).settings.APNS_KEY_FILE })],
  ['bundle id', () => ({ APNS_BUNDLE_ID: 'com.example.other' })],
])(
  'a wrong %s pauses the channel and deletes nothing, and the right one sends it all',
  async (_, mistake) => {
    const world = await sending();
    await world.follow(world.apns, 30);
    await world.queue();
    const mistaken = await world.start(mistake(world.folder));
    await world.settled(30);
    await mistaken.stop();
    expect(await (await world.open()).channels()).toEqual(['fcm', 'webpush']);
    expect(world.log()).toContain('pushes paused');
    expect([(await world.rows()).length, await world.rejected()]).toEqual([30, []]);

    world.skip(MINUTE);
    const mended = await world.start();
    await world.drained();
    expect(world.apns.accepted).toHaveLength(30);
    expect(await mended.channels()).toEqual(['apns', 'fcm', 'webpush']);
  },
);

test('a key that the sandbox refuses pauses development builds alone', async () => {
  const world = await sending();
  const sandbox = await startApnsMock(world.folder);
  const [development, production] = [world.apns.register('development'), world.apns.register()];
  await addFollowers(world.store, [development, production]);
  await world.queue();
  const push = await world.start({ APNS_SANDBOX_URL: sandbox.origin });
  await world.settled(2);
  await push.stop();
  await sandbox.stop();
  expect(world.apns.accepted.map(({ address }) => address)).toEqual([production.token]);
  expect([await push.reaches(development), await push.reaches(production)]).toEqual([false, true]);
  expect(await push.channels()).toContain('apns');
});

test('nothing is sent to a server whose certificate is not trusted', async () => {
  const world = await sending();
  await world.follow(world.apns);
  await world.queue();
  await world.start({ PUSH_CA_FILE: undefined });
  await world.settled(1);
  expect([world.results[0], world.apns.attempts]).toEqual(['retry', []]);
  expect(world.log()).toContain('SELF_SIGNED');
});

import { HOUR } from '@roads/core';
import fc from 'fast-check';
import { generateVAPIDKeys } from 'web-push';
import { expect, test } from 'vitest';
import { addFollowers } from './testing/followers';
import { browserAt } from './testing/keys';
import { REACTIONS, reactionTo, sending } from './testing/sending';
import { allowedHost, subscriptionFault } from './web-push-hosts';

test('with no set-up, a browser gets the whole message, signed with a key that outlasts a restart', async () => {
  const world = await sending();
  const { webPushKey } = await world.open();
  await addFollowers(world.store, [world.web.register(webPushKey)]);
  await world.start();
  const messages = [];
  for (let round = 0; round < 2; round++) {
    messages.push(await world.queue());
    await world.drained();
  }
  const [first, second] = world.web.accepted.map(({ headers }) => headers);
  expect(world.web.messages()).toEqual(messages);
  expect(Number(first.ttl)).toBeCloseTo(7200, -2);
  expect(second).toMatchObject({ urgency: 'high', topic: first.topic, authorization: first.authorization });
});

test.each([
  [404, '', 'rejected'],
  [410, '', 'rejected'],
  [
    403,
    'the VAPID credentials in the authorization header do not correspond to the credentials used',
    'rejected',
  ],
  [400, { reason: 'BadTtl' }, 'failed'],
  [413, '', 'failed'],
  [401, '', 'refused'],
  [403, { reason: 'BadJwtToken' }, 'refused'],
  [406, '', 'retried'],
  [429, '', 'retried'],
  [500, '', 'retried'],
])('after %i %j the push is %s', async (status, body, reaction) => {
  expect(await reactionTo('web', { status, body })).toMatchObject(REACTIONS[reaction]);
});

test('a dropped connection is retried', async () => {
  expect(await reactionTo('web', 'hang up')).toMatchObject(REACTIONS.retried);
});

test.each([
  ['seconds', () => '3600'],
  ['a date', () => new Date(Date.now() + HOUR + 1000).toUTCString()],
])('Retry-After is honoured as %s', async (_, header) => {
  const { wait } = await reactionTo('web', () => ({ status: 429, headers: { 'retry-after': header() } }));
  expect(wait).toBeGreaterThanOrEqual(HOUR);
  expect(wait).toBeLessThan(1.3 * HOUR);
});

test('a Retry-After beyond any use still lets a later message through', async () => {
  const { wait } = await reactionTo('web', { status: 503, headers: { 'retry-after': '9'.repeat(30) } });
  expect(wait).toBeLessThan(1.3 * HOUR);
});

test('a subscription made under another key is rejected, so that the browser makes a new one', async () => {
  const world = await sending();
  const registration = world.web.register(generateVAPIDKeys().publicKey);
  await addFollowers(world.store, [registration]);
  await world.queue();
  await world.start();
  await world.drained();
  expect(await world.rejected()).toEqual([registration.subscription.endpoint]);
});

test('a redirect is not followed', async () => {
  const world = await sending();
  await world.follow(world.web);
  world.web.answerWith({ status: 307, headers: { location: world.web.subscribe().endpoint } });
  await world.queue();
  await world.start();
  await world.drained();
  expect([world.results, world.web.attempts.length]).toEqual([['failed'], 1]);
});

test('an origin that the operator no longer allows gets nothing', async () => {
  const world = await sending();
  await world.follow(world.web);
  await world.queue();
  await world.start({ WEB_PUSH_EXTRA_ORIGINS: undefined });
  await world.drained();
  expect([world.results, world.web.attempts]).toEqual([['dropped'], []]);
});

test.each([
  ['https://fcm.googleapis.com/fcm/send/abc', 'fcm.googleapis.com'],
  ['https://Updates.Push.Services.Mozilla.com:443/wpush/v2/abc', 'updates.push.services.mozilla.com'],
  ['https://web.push.apple.com/abc', '*.push.apple.com'],
  ['https://wns2-by3p.notify.windows.com/w/?token=abc', '*.notify.windows.com'],
  ['http://127.0.0.1:9000/abc', 'http://127.0.0.1:9000'],
  ['http://127.0.0.1:9001/abc', null],
  ['blob:http://127.0.0.1:9000/abc', null],
  ['http://fcm.googleapis.com/abc', null],
  ['https://fcm.googleapis.com:8443/abc', null],
  ['https://user@fcm.googleapis.com/abc', null],
  ['https://fcm.googleapis.com@example.com/abc', null],
  ['https://fcm.googleapis.com.example.com/abc', null],
  ['https://notpush.apple.com/abc', null],
  ['fcm.googleapis.com/abc', null],
])('the endpoint %s is allowed by %s', (endpoint, entry) => {
  expect(allowedHost(endpoint, ['http://127.0.0.1:9000'])).toBe(entry);
});

test('a known name elsewhere in a URL allows nothing', () => {
  const known = fc.constantFrom('fcm.googleapis.com', 'web.push.apple.com', 'a.notify.windows.com');
  fc.assert(
    fc.property(
      known,
      fc.constantFrom('/', '\\', '#', '?', '/@', '\\@', '#.', '?.'),
      fc.webSegment(),
      (host, mark, filler) => {
        expect(allowedHost(`https://example.com${mark}${filler}${host}`, [])).toBeNull();
      },
    ),
  );
});

test('keys that could never decrypt are refused by name, in either base64 alphabet', () => {
  const { endpoint, keys } = browserAt('https://fcm.googleapis.com').subscription;
  const faultWith = (changes) => subscriptionFault({ endpoint, keys: { ...keys, ...changes } }, []);
  const padded = (text) => Buffer.from(text, 'base64url').toString('base64');
  expect(faultWith({})).toBeNull();
  expect(faultWith({ p256dh: padded(keys.p256dh), auth: padded(keys.auth) })).toBeNull();
  expect(faultWith({ p256dh: Buffer.alloc(65, 4).toString('base64url') })).toContain('p256dh');
  expect(faultWith({ p256dh: '' })).toContain('p256dh');
  expect(faultWith({ auth: 'short' })).toContain('auth');
});

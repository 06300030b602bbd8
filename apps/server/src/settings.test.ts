import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('the defaults stay on loopback, and blanks count as unset', () => {
  expect(readSettings({ PORT: ' ', CO_API_KEY: '', ROLE: 'ALL' })).toMatchObject({
    host: '127.0.0.1',
    port: 8080,
    pollSeconds: 120,
    apiKeys: {},
    roles: ['serve', 'poll', 'send'],
    trustProxy: [],
  });
});

test('a replay never shares the live store by default', () => {
  const replay = readSettings({
    CLOCK_START: '2024-11-08T23:55:00Z',
    FEED_MIRROR_URL: 'http://127.0.0.1:1/',
  });
  expect(replay.dataDir).not.toBe(readSettings({}).dataDir);
  expect(replay.mirrorUrl).toBe('http://127.0.0.1:1');
});

test.each([
  [{ PORT: 'eighty' }, 'PORT: must be a number'],
  [{ POLL_SECONDS: '0' }, 'POLL_SECONDS: must be a number from'],
  [{ STAND_IN_URL: 'localhost:9000' }, 'STAND_IN_URL: must be an http'],
  [{ CLOCK_START: '2024-11-08T23:55:00Z' }, 'CLOCK_START: needs FEED_MIRROR_URL'],
  [{ CLOCK_START: '11/08/24', FEED_MIRROR_URL: 'http://127.0.0.1:1' }, 'CLOCK_START: must be a time'],
  [{ ROLE: 'poll' }, 'ROLE: needs DATABASE_URL'],
  [{ TRUST_PROXY: 'yes' }, 'TRUST_PROXY.0: must list addresses'],
  [{ DATABASE_URL: 'mysql://user:hunter2@db' }, /DATABASE_URL: must be a postgres:\/\/ URL$/],
])('%o is refused by name', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});

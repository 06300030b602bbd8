import AsyncStorage from '@react-native-async-storage/async-storage';
import { backend } from '@/lib/api';
import { closureRow, connectStandIn } from '@/lib/api/testing/stand-in';
import { useSettings } from '@/lib/stores/settings';
import { CACHE_BYTES, eraseFeeds, loadFeed, saveFeed } from './cache';
import { applyReply } from './held';

async function feedOf(count, description = 'Closed') {
  const startAt = (n) => new Date(Date.UTC(2025, 0, 1, 0, n)).toISOString();
  connectStandIn(
    Array.from({ length: count }, (_, n) => closureRow(`${n}`, { description, startAt: startAt(n) })),
  );
  return applyReply(undefined, await backend.feed('standin', 'incidents', null));
}
const sizes = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, text]) => Buffer.byteLength(text));

beforeEach(async () => {
  useSettings.setState({ regionId: 'co' });
  await eraseFeeds();
});

test('a long list comes back whole, after its newest rows', async () => {
  const feed = await feedOf(600);
  await saveFeed('co', 'incidents', feed);
  const onFirstPage = jest.fn();
  const newestFirst = [...feed.rows].reverse();
  expect(await loadFeed('co', 'incidents', onFirstPage)).toEqual({ ...feed, rows: newestFirst });
  expect(onFirstPage).toHaveBeenCalledWith({ ...feed, version: null, rows: newestFirst.slice(0, 50) });
});

test('a feed too big for the cache is cut down, and is then no base for changes', async () => {
  await saveFeed('co', 'incidents', await feedOf(500, 'é'.repeat(5000)));
  const stored = await sizes();
  expect(Math.max(...stored)).toBeLessThan(200_000);
  expect(stored.reduce((sum, size) => sum + size)).toBeLessThan(CACHE_BYTES + 1000);
  const cached = await loadFeed('co', 'incidents');
  expect([cached.version, cached.rows[0].id]).toEqual([null, 'standin:499']);
});

test('other regions and lesser feeds make way, and never the reverse', async () => {
  const big = await feedOf(150, 'x'.repeat(10_000));
  await saveFeed('ut', 'incidents', big);
  await saveFeed('co', 'planned-events', big);
  await saveFeed('co', 'incidents', big);
  expect(await loadFeed('ut', 'incidents')).toBeUndefined();
  await saveFeed('ut', 'incidents', big);
  for (const name of ['incidents', 'planned-events'])
    expect((await loadFeed('co', name)).rows).toHaveLength(150);
});

test('a damaged page costs only its rows', async () => {
  await saveFeed('co', 'incidents', await feedOf(60));
  await AsyncStorage.setItem('cache/feed/co/incidents#1', '{"sta');
  const { rows, version } = await loadFeed('co', 'incidents');
  expect([rows.length, version]).toEqual([50, null]);
});

test('a full disk is no error, and erasing the cache leaves user data', async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk full'));
  await saveFeed('co', 'incidents', await feedOf(3));
  await saveFeed('ut', 'incidents', await feedOf(3));
  await eraseFeeds();
  expect(await AsyncStorage.getAllKeys()).toEqual(['user/settings']);
});

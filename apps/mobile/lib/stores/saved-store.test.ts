import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { createSavedStore } from './saved-store';
import { clearTrouble, useStorageTrouble } from './trouble';

const KEY = 'user/trips';
const schema = z.object({ units: z.enum(['mi', 'km']), trips: z.array(z.object({ name: z.string() })) });
const open = () =>
  createSavedStore({ name: 'trips', version: 2, schema, defaults: { units: 'mi', trips: [] } });
const put = (state, version = 2) => AsyncStorage.setItem(KEY, JSON.stringify({ version, state }));
const stored = async () => JSON.parse(await AsyncStorage.getItem(KEY)).state;
const settle = () => act(() => new Promise((resolve) => setTimeout(resolve)));
const add = (store, name) => store.setState(({ trips }) => ({ trips: [...trips, { name }] }));
const VAIL = { units: 'km', trips: [{ name: 'Vail' }] };

beforeEach(() => {
  clearTrouble(KEY);
  return AsyncStorage.clear();
});

test('a bad field or list item costs only itself', async () => {
  await put({ units: 'furlongs', trips: [{ name: 'Vail' }, { name: 7 }, null] });
  const store = open();
  await store.ready;
  expect(store.getState()).toEqual({ units: 'mi', trips: [{ name: 'Vail' }], loaded: true });
});

test('text that is not JSON is set aside before it is replaced', async () => {
  await AsyncStorage.setItem(KEY, '{"version":2,"sta');
  add(open(), 'Tahoe');
  await settle();
  expect(await AsyncStorage.getItem(`${KEY}.damaged`)).toBe('{"version":2,"sta');
  expect((await stored()).trips).toEqual([{ name: 'Tahoe' }]);
});

test('a change made after a failed read is added to what was stored', async () => {
  await put(VAIL);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('busy'));
  const store = open();
  await store.ready;
  add(store, 'Tahoe');
  await settle();
  expect(await stored()).toEqual({ units: 'km', trips: [{ name: 'Vail' }, { name: 'Tahoe' }] });
});

test('data from a newer version is used but never overwritten', async () => {
  await put(VAIL, 3);
  const trouble = renderHook(useStorageTrouble).result;
  const store = open();
  add(store, 'Tahoe');
  await settle();
  expect(store.getState().units).toBe('km');
  expect(await stored()).toEqual(VAIL);
  expect(trouble.current.message).toMatch(/newer version/);
});

test('on a full disk the cache makes way', async () => {
  await AsyncStorage.setItem('cache/feed/co/cameras', 'many');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  add(open(), 'Tahoe');
  await settle();
  expect(await AsyncStorage.getAllKeys()).toEqual([KEY]);
});

test('a save that still fails is shown, and a retry saves it', async () => {
  const trouble = renderHook(useStorageTrouble).result;
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('full')).mockRejectedValueOnce(new Error('full'));
  const store = open();
  await store.ready;
  add(store, 'Tahoe');
  await settle();
  expect(trouble.current.message).toMatch(/couldn't be saved/);
  trouble.current.retry();
  await settle();
  expect([trouble.current, (await stored()).trips]).toEqual([undefined, [{ name: 'Tahoe' }]]);
});

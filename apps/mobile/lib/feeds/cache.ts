import AsyncStorage from '@react-native-async-storage/async-storage';
import { type FeedName, type FeedRow, freshnessSchema } from '@roads/core';
import { z } from 'zod';
import { CACHE_PREFIX, cacheKeys, eraseCache, parseStored } from '@/lib/stores/disk';
import { useSettings } from '@/lib/stores/settings';
import type { HeldFeed } from './held';
import { FEED_INTERVALS } from './intervals';
import { readPage, writePages } from './pages';

/** Android holds 6 MB in all and browsers about 5, and the rest is for the user's own data. */
export const CACHE_BYTES = 3_500_000;

const PREFIX = `${CACHE_PREFIX}feed/`;
const BY_CLAIM = Object.keys(FEED_INTERVALS);

/** Stored apart from the pages, so that a refresh which changes no row writes only this. */
const labelSchema = freshnessSchema.extend({
  format: z.literal(1),
  version: z.string().nullable(),
  stamp: z.string(),
  pages: z.int().min(0).max(1000),
  rowCount: z.int(),
  bytes: z.int(),
});
type Label = z.infer<typeof labelSchema>;

const keyOf = (regionId: string, name: FeedName): string => `${PREFIX}${regionId}/${name}`;
const pageKey = (key: string, page: number): string => `${key}#${page}`;
const labelKeyOf = (key: string): string => key.replace(/#\d+$/, '');

/** The stamp under which a list of rows was stored whole. */
const stamps = new WeakMap<object, string>();
let saves = 0;
let turn: Promise<unknown> = Promise.resolve();

function inTurn(task: () => Promise<void>): Promise<void> {
  const done = turn.then(task);
  turn = done.catch(() => undefined);
  return done;
}

const readText = (key: string): Promise<string | null> => AsyncStorage.getItem(key).catch(() => null);

async function readLabel(key: string): Promise<Label | undefined> {
  return labelSchema.safeParse(parseStored(await readText(key))).data;
}

/** Lower is kept longer: the region on show before any other, and within each the order of the intervals. */
function rankOf(key: string): number {
  const [regionId, name = ''] = key.slice(PREFIX.length).split('/');
  return BY_CLAIM.indexOf(name) + (regionId === useSettings.getState().regionId ? 0 : BY_CLAIM.length);
}

async function write(key: string, name: FeedName, { rows, ...header }: HeldFeed): Promise<void> {
  const stored = await readLabel(key);
  if (stored && stored.stamp === stamps.get(rows)) {
    return AsyncStorage.setItem(key, JSON.stringify({ ...stored, ...header }));
  }
  const keys = (await cacheKeys()).filter((other) => other.startsWith(PREFIX));
  const otherFeeds = [...new Set(keys.map(labelKeyOf))].filter((other) => other !== key);
  const others = await Promise.all(
    otherFeeds.map(async (other) => ({
      key: other,
      rank: rankOf(other),
      bytes: (await readLabel(other))?.bytes,
    })),
  );
  others.sort((a, b) => a.rank - b.rank);
  const ahead = others.filter(({ rank }) => rank < rankOf(key));
  const room = CACHE_BYTES - ahead.reduce((sum, { bytes = 0 }) => sum + bytes, 0);
  const stamp = `${Date.now()}.${(saves += 1)}`;
  const { texts, bytes, whole } = writePages(name, rows, stamp, room);

  let free = CACHE_BYTES - bytes;
  const kept = new Set<string>();
  for (const other of others) {
    if (other.bytes === undefined || other.bytes > free) continue;
    free -= other.bytes;
    kept.add(other.key);
  }
  const version = whole ? header.version : null;
  const label: Label = {
    ...header,
    format: 1,
    version,
    stamp,
    pages: texts.length,
    rowCount: rows.length,
    bytes,
  };
  const writes = new Map([
    ...texts.map((text, page): [string, string] => [pageKey(key, page), text]),
    [key, JSON.stringify(label)],
  ]);
  await AsyncStorage.multiRemove(keys.filter((other) => !kept.has(labelKeyOf(other)) && !writes.has(other)));
  await AsyncStorage.multiSet([...writes]);
  if (whole) stamps.set(rows, stamp);
}

/** Never rejects: a feed that can't be cached is still on screen. */
export function saveFeed(regionId: string, name: FeedName, held: HeldFeed): Promise<void> {
  return inTurn(() => write(keyOf(regionId, name), name, held)).catch(() => undefined);
}

/**
 * The cached feed, if any. When it has more than one page, `onFirstPage` gets the first screenful ahead
 * of the rest.
 */
export async function loadFeed<F extends FeedName>(
  regionId: string,
  name: F,
  onFirstPage?: (first: HeldFeed<F>) => Promise<void>,
): Promise<HeldFeed<F> | undefined> {
  const key = keyOf(regionId, name);
  const label = await readLabel(key);
  if (!label) return undefined;
  const { asOf, staleAfter, complete, missing, version, stamp, pages, rowCount } = label;
  const cutDown = { asOf, staleAfter, complete, missing, version: null };
  const rows: FeedRow<F>[] = [];
  for (let page = 0; page < pages; page += 1) {
    if (page === 1 && rows.length > 0) await onFirstPage?.({ ...cutDown, rows: [...rows] });
    // A browser's storage answers at once, which would make all the pages one long task.
    else if (page > 1 && onFirstPage) await new Promise((resolve) => setTimeout(resolve));
    rows.push(...readPage(name, await readText(pageKey(key, page)), stamp));
  }
  if (rows.length < rowCount) return rows.length > 0 ? { ...cutDown, rows } : undefined;
  stamps.set(rows, stamp);
  return { ...cutDown, version, rows };
}

export function eraseFeeds(): Promise<void> {
  return inTurn(eraseCache);
}

import { statSync } from 'node:fs';
import { join } from 'node:path';
import { DAY } from '@roads/core';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { tracking } from '../testing/client';
import { serverOn } from '../testing/server';
import { incidentRow } from '../testing/stand-in';
import { POSTGRES_URL, scratchAddress, scratchFolder, scratchStore } from '../testing/store';
import { backUp, copyStore } from './copy';
import { prune } from './prune';
import { openStore } from './store';

const LATER = { updatedAt: '2026-01-05T09:00:00Z' };
const count = async ({ db }, table) =>
  (await db.selectFrom(table).select(db.fn.countAll().as('n')).executeTakeFirst()).n;

/** A store in which one phone has been told of an update to "a" and of the end of "b". */
async function usedStore(address?) {
  const server = await serverOn({ incidents: [incidentRow('a'), incidentRow('b')] }, {}, address);
  const before = await server.feed();
  const me = await server.phone({ tracked: tracking(before.data), prefs: { routes: ['standin:I-80'] } });
  await server.standIn.publish([incidentRow('a', LATER)], 2);
  const messagesOn = async ({ read }) =>
    (await read(`${me.path}/messages`, { headers: me.headers })).data.map(({ reason }) => reason);
  return { ...server, before, messagesOn, key: (await server.read('/regions')).server.webPushKey };
}

test('a database from a newer version is refused', async () => {
  const address = await scratchAddress();
  const { db } = await scratchStore(address);
  await sql`insert into kysely_migration (name, timestamp) values ('999-future', '2099-01-01T00:00:00.000Z')`.execute(
    db,
  );
  await expect(openStore(address)).rejects.toThrow('written by a newer version');
});

test('clean-up forgets ended tracking, old removals and absent installs, and nothing in use', async () => {
  const used = await usedStore();
  await used.stop();
  const store = await scratchStore(used.address);
  const counts = () =>
    Promise.all(
      ['tracked', 'messages', 'installs', 'subscriptions', 'listeners'].map((table) => count(store, table)),
    );
  const pruneAfter = (days) => prune(store, Date.now() + days * DAY, Date.now() + days * DAY);
  await pruneAfter(0.9);
  expect(await counts()).toEqual([2, 2, 1, 1, 2]);
  await store.db.deleteFrom('records').where('key', '=', 'event standin:a').execute();
  await pruneAfter(8);
  expect(await counts()).toEqual([1, 1, 1, 1, 2]);
  await pruneAfter(368);
  expect(await counts()).toEqual([0, 0, 0, 0, 0]);

  const { read } = await serverOn({ incidents: [incidentRow('a', LATER)] }, {}, used.address);
  expect((await read(`/regions/standin/incidents?since=${used.before.version}`)).data).toHaveLength(1);
});

test('a backup taken while serving restores installs and keys, privately, under a new epoch', async () => {
  const used = await usedStore({ dataDir: scratchFolder() });
  const [store, folder] = [await scratchStore(used.address), join(scratchFolder(), 'backup')];
  expect(statSync(await backUp(store, folder)).mode & 0o077).toBe(0);
  await expect(backUp(store, folder)).rejects.toThrow('already exists');

  const restored = await serverOn({ incidents: [incidentRow('a', LATER)] }, {}, { dataDir: folder });
  expect(await used.messagesOn(restored)).toEqual(['updated', 'ended']);
  expect((await restored.read('/regions')).server.webPushKey).toBe(used.key);
  expect(await restored.read(`/regions/standin/incidents?since=${used.before.version}`)).toHaveProperty(
    'data',
  );
});

test.runIf(POSTGRES_URL)('an embedded store copied into PostgreSQL carries on where it was', async () => {
  const used = await usedStore({ dataDir: scratchFolder() });
  await used.stop();
  const address = await scratchAddress();
  const [embedded, postgres] = [await scratchStore(used.address), await scratchStore(address)];
  const counts = await copyStore(embedded, postgres);
  expect(Object.keys(counts).sort()).toEqual(
    (await embedded.db.introspection.getTables()).map(({ name }) => name).sort(),
  );
  await expect(copyStore(embedded, postgres)).rejects.toThrow('already has installs');

  const moved = await serverOn({ incidents: [incidentRow('a', LATER), incidentRow('c')] }, {}, address);
  await moved.standIn.polls(2);
  expect(await used.messagesOn(moved)).toEqual(['updated', 'ended', 'new']);
  expect((await moved.read('/regions')).server.webPushKey).toBe(used.key);
  expect(await moved.read(`/regions/standin/incidents?since=${used.before.version}`)).toMatchObject({
    removed: ['standin:b'],
  });
});

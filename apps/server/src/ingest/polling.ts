import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { explain, HOUR } from '@roads/core';
import { prune } from '../db/prune';
import { claimWanted, releaseRegions } from '../db/regions';
import type { Catalog } from '../regions/catalog';
import { repeat, type Repeating } from '../repeat';
import { type Ingest, SourcePoller } from './source-poller';

const RENEW_MS = 2000;
const LEASE_MS = 10_000;

/** Polls the sources of each region that is wanted and that no other poller holds. */
export async function startPolling(ingest: Ingest, catalog: Catalog): Promise<Repeating> {
  const { store, log, now } = ingest;
  const holder = randomUUID();
  const held = new Map<string, AbortController>();
  const loops = new Set<Promise<void>>();
  // The embedded store has one poller, so a lease found there is that of a process that died.
  if (store.engine.name === 'sqlite') await releaseRegions(store.db);

  function hold(ids: string[]): void {
    for (const [id, region] of catalog) {
      if (!ids.includes(id)) {
        held.get(id)?.abort();
        held.delete(id);
      } else if (!held.has(id)) {
        const polling = new AbortController();
        setMaxListeners(0, polling.signal);
        held.set(id, polling);
        log.info({ region: id }, 'polling');
        for (const source of region.sources) {
          const loop = new SourcePoller(ingest, region, source)
            .run(polling.signal)
            .finally(() => loops.delete(loop));
          loops.add(loop);
        }
      }
    }
  }

  const claiming = repeat(
    RENEW_MS,
    async () =>
      hold(
        await claimWanted(store, [...catalog.keys()], {
          holder,
          now: Date.now(),
          until: Date.now() + LEASE_MS,
        }),
      ),
    (error) => log.error({ why: explain(error) }, 'leases could not be renewed'),
  );
  const pruning = repeat(
    HOUR,
    () => prune(store, now(), Date.now()),
    (error) => log.error({ why: explain(error) }, 'old rows could not be deleted'),
  );
  return {
    wake: claiming.wake,
    async stop() {
      await Promise.all([claiming.stop(), pruning.stop()]);
      hold([]);
      await Promise.all(loops);
      await releaseRegions(store.db, holder);
    },
  };
}

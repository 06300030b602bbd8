import { explain, routeList } from '@roads/core';
import type { Logger } from 'pino';
import { listRoutes } from './db/listings';
import { addRegions } from './db/regions';
import { inTransaction, openStore } from './db/store';
import { Devices } from './devices/devices';
import { Inbox } from './devices/inbox';
import { RegionFeeds } from './feeds/region-feeds';
import { buildApp } from './http/app';
import { startPolling } from './ingest/polling';
import { Upstream } from './ingest/upstream';
import { createMetrics } from './metrics';
import { openPush } from './push';
import { catalogFor } from './regions/catalog';
import type { Repeating } from './repeat';
import { clockFor, type Settings } from './settings';

export interface Server {
  url: string;
  /** Finishes the requests, polls and pushes in progress, then closes the store. */
  stop(): Promise<void>;
}

/** Wires the parts together and starts those that the process's roles call for. */
export async function startServer(settings: Settings, log: Logger): Promise<Server> {
  const now = clockFor(settings);
  const catalog = catalogFor(settings);
  const store = await openStore(settings, (error) =>
    log.error({ why: explain(error) }, 'a database connection failed'),
  );
  await addRegions(store.db, [...catalog.keys()]);
  for (const [id, { naming }] of catalog)
    await inTransaction(store, (tx) => listRoutes(tx, id, routeList(naming, [])));

  const metrics = createMetrics(store, now);
  const push = await openPush({
    store,
    settings: settings.push,
    log,
    now,
    onResult: (channel, result) => metrics.sends.inc({ channel, result }),
  });
  const inbox = new Inbox(store, now, log);
  let polling: Repeating | undefined;
  const onWanted = (): void => polling?.wake();
  const onQueued = (count: number): void => {
    metrics.queued.inc(count);
    push.wake();
    inbox.wake();
  };
  const regions = new Map(
    [...catalog].map(([id, region]) => [id, new RegionFeeds(store, region, now, onWanted)]),
  );
  const devices = new Devices({ store, catalog, push, now, onQueued, onWanted });
  const app = await buildApp({ settings, now, store, regions, devices, inbox, push, metrics }, log);
  const url = await app.listen({
    host: settings.host,
    port: settings.port,
    listenTextResolver: (address) => `listening at ${address}`,
  });

  if (settings.roles.includes('send')) push.startSending();
  if (settings.roles.includes('poll')) {
    const onPolled = (id: string): void => regions.get(id)?.invalidate();
    polling = await startPolling(
      { store, upstream: new Upstream(settings), log, now, onPolled, onQueued },
      catalog,
    );
  }
  return {
    url,
    async stop() {
      await inbox.close();
      await Promise.all([app.close(), polling?.stop(), push.stop()]);
      await store.db.destroy();
    },
  };
}

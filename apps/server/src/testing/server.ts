import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { startServer } from '../server';
import { readSettings } from '../settings';
import { clientOf } from './client';
import { startStandIn } from './stand-in';
import { scratchAddress } from './store';

/** The server inside the test's own process, on a stand-in with these feeds. Both stop when the test ends. */
export async function serverOn(feeds, settings = {}, given?) {
  const address = given ?? (await scratchAddress());
  const standIn = await startStandIn(feeds);
  const logs = [];
  const environment = {
    PORT: '0',
    DATA_DIR: address.dataDir,
    DATABASE_URL: address.databaseUrl,
    POLL_SECONDS: '0.03',
    RATE_LIMIT_PER_MINUTE: '1000000',
    STAND_IN_URL: standIn.url,
    FEED_MIRROR_URL: standIn.url,
    ...settings,
  };
  const server = await startServer(
    readSettings(environment),
    pino({}, { write: (line) => void logs.push(line) }),
  );
  let stopping;
  const stop = () => (stopping ??= server.stop().finally(standIn.stop));
  onTestFinished(stop);
  return { ...clientOf(server.url), standIn, address, stop, log: () => logs.join('') };
}

import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import type { StoreAddress } from '../db/store';
import { clientOf } from './client';
import { until } from './stand-in';

export const MAIN = fileURLToPath(new URL('../main.ts', import.meta.url));

export async function freePort() {
  const probe = createServer();
  await once(probe.listen(0, '127.0.0.1'), 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/**
 * The real server as a child process, with only the given settings. Every provider's request goes to the
 * stand-in, so that nothing leaves loopback. The caller stops it: `onTestFinished(() => product.kill())`.
 */
export async function startProduct(
  standIn: { url: string },
  { dataDir, databaseUrl }: StoreAddress,
  settings = {},
  entry = ['--import', 'tsx', MAIN],
) {
  const port = await freePort();
  const env = {
    PATH: process.env.PATH,
    PORT: String(port),
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl ?? '',
    POLL_SECONDS: '0.05',
    RATE_LIMIT_PER_MINUTE: '1000000',
    STAND_IN_URL: standIn.url,
    FEED_MIRROR_URL: standIn.url,
    ...settings,
  };
  const client = clientOf(`http://127.0.0.1:${port}`);
  let child: ChildProcess;
  let log = '';

  async function start() {
    child = spawn(process.execPath, entry, { env, stdio: ['ignore', 'pipe', 'pipe'] });
    for (const stream of [child.stdout, child.stderr])
      stream?.on('data', (text) => (log = (log + text).slice(-200_000)));
    const healthy = () => {
      if (child.exitCode !== null) throw new Error(`the server exited: ${log.slice(-2000)}`);
      return client.call('/health').then(
        ({ ok }) => ok,
        () => false,
      );
    };
    await until('the server to start', healthy, 90);
  }

  /** Answers with the exit code. */
  async function kill(signal: NodeJS.Signals = 'SIGKILL') {
    if (child.exitCode === null && child.signalCode === null) {
      child.kill(signal);
      await once(child, 'close');
    }
    return child.exitCode;
  }

  await start();
  return { ...client, start, kill, log: () => log, pid: () => child.pid };
}

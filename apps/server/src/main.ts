import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { explain } from '@roads/core';
import { pino } from 'pino';
import { backUp, copyStore } from './db/copy';
import { openStore, type Store, STORE_FILE } from './db/store';
import { probe } from './ingest/probe';
import { Upstream } from './ingest/upstream';
import { catalogFor } from './regions/catalog';
import { REGION_ROWS } from './regions/table';
import { startServer } from './server';
import { clockFor, readSettings, type Settings } from './settings';
import { VERSION } from './version';

const HELP = `Usage: road-conditions [command]

  serve             Serve the web app and the API, poll the feeds and send pushes (the default)
  probe <region>    Poll a region once, and print what was read, dropped and not understood
  backup <folder>   Write a copy of the embedded store, also while the server runs
  copy-to-postgres  Copy the embedded store, keys included, into DATABASE_URL

  -h, --help        Show this help
  -v, --version     Show the version

Settings are environment variables: PORT (8080), HOST (127.0.0.1), DATA_DIR (./data),
DATABASE_URL, <REGION>_API_KEY and others. See docs/server.md.`;

/** The same from the source and from the bundle, which both sit three folders down. */
const BUILT_WEB_APP = fileURLToPath(new URL('../../../dist/web', import.meta.url));
const SHUTDOWN_MS = 20_000;

async function serve(settings: Settings): Promise<void> {
  const log = pino({ level: settings.logLevel });
  if (settings.webDir && !existsSync(join(settings.webDir, 'index.html'))) {
    throw new Error(`Bad setting. WEB_DIR: ${settings.webDir} has no index.html`);
  }
  const webDir =
    settings.webDir ?? (existsSync(join(BUILT_WEB_APP, 'index.html')) ? BUILT_WEB_APP : undefined);
  const server = await startServer({ ...settings, webDir }, log);
  if (webDir && settings.roles.includes('serve')) console.error(`Road Conditions is at ${server.url}`);

  let stopping = false;
  const shutDown = (): void => {
    if (stopping) return;
    stopping = true;
    log.info('shutting down');
    setTimeout(() => fail('Shutting down took too long.'), SHUTDOWN_MS);
    server.stop().then(() => process.exit(0), fail);
  };
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);
}

async function probeRegion(settings: Settings, name = ''): Promise<void> {
  const wanted = name.trim().toLowerCase();
  const row = REGION_ROWS.find((region) => region.id === wanted || region.name.toLowerCase() === wanted);
  const catalog = catalogFor(settings);
  const region = catalog.get(row?.id ?? wanted);
  if (!region && row) throw new Error(`${row.name} needs a key: set ${row.id.toUpperCase()}_API_KEY.`);
  if (!region)
    throw new Error(
      `Name a region: ${[...new Set([...REGION_ROWS.map(({ id }) => id), ...catalog.keys()])].join(', ')}.`,
    );
  const { ok, text } = await probe(region, new Upstream(settings), clockFor(settings)());
  console.log(text);
  process.exitCode = ok ? 0 : 1;
}

async function withEmbedded({ dataDir }: Settings, work: (store: Store) => Promise<void>): Promise<void> {
  if (!existsSync(join(dataDir, STORE_FILE)))
    throw new Error(`There is no embedded store in ${dataDir}. Set DATA_DIR.`);
  const store = await openStore({ dataDir });
  await work(store).finally(() => store.db.destroy());
}

async function backUpTo(settings: Settings, folder?: string): Promise<void> {
  if (settings.databaseUrl) throw new Error('DATABASE_URL is set: back PostgreSQL up with pg_dump.');
  if (!folder) throw new Error('Name a folder for the backup.');
  await withEmbedded(settings, async (store) => console.log(`Wrote ${await backUp(store, resolve(folder))}`));
}

async function copyToPostgres(settings: Settings): Promise<void> {
  if (!settings.databaseUrl) throw new Error('Set DATABASE_URL to the database to copy into.');
  await withEmbedded(settings, async (embedded) => {
    const postgres = await openStore(settings);
    const counts = await copyStore(embedded, postgres).finally(() => postgres.db.destroy());
    console.log(
      Object.entries(counts)
        .map(([table, rows]) => `${table}: ${rows} rows`)
        .join('\n'),
    );
  });
}

const COMMANDS = new Map<string, (settings: Settings, argument?: string) => Promise<void>>([
  ['serve', serve],
  ['probe', probeRegion],
  ['backup', backUpTo],
  ['copy-to-postgres', copyToPostgres],
]);

function fail(error: unknown): never {
  const { code } = error as { code?: string };
  console.error(
    code === 'EADDRINUSE' ? `${explain(error)}. Set PORT to a free one.` : explain(error) || code,
  );
  process.exit(1);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
  });
  if (values.help || values.version) return console.log(values.help ? HELP : VERSION);
  const [name = 'serve', argument] = positionals;
  const command = COMMANDS.get(name);
  if (!command) throw new Error(`There is no command "${name}".\n\n${HELP}`);
  await command(readSettings(process.env), argument);
}

main().catch(fail);

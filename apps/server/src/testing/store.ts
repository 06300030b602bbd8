import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { openStore } from '../db/store';

/** A PostgreSQL server on which tests may create databases. With it set, database tests run there. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'roads-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The address of an empty store that is deleted when the test ends. */
export async function scratchAddress() {
  const dataDir = scratchFolder();
  if (!POSTGRES_URL) return { dataDir, databaseUrl: undefined };
  const url = new URL(POSTGRES_URL);
  url.pathname = `test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${url.pathname.slice(1)}`);
  onTestFinished(() => administer(`drop database ${url.pathname.slice(1)} with (force)`));
  return { dataDir, databaseUrl: url.href };
}

export async function scratchStore(address?) {
  const store = await openStore(address ?? (await scratchAddress()));
  onTestFinished(() => store.db.destroy());
  return store;
}

import { type Entry, type Health, NEVER_POLLED, type SourceState } from '@roads/core';
import type { Sql, Tables } from './tables';

export interface SourceStatus {
  attempts: number;
  health: Health;
  attemptedAt: number;
  retryAt: number;
  state: Tables['sources']['state'];
}

export const NEVER_TRIED: SourceStatus = {
  attempts: 0,
  health: NEVER_POLLED.health,
  attemptedAt: 0,
  retryAt: 0,
  state: 'failing',
};

/** By source key. A source that was never tried is absent. */
export async function sourceStatuses(db: Sql, region?: string): Promise<Map<string, SourceStatus>> {
  const all = db
    .selectFrom('sources')
    .select(['id', 'attempts', 'health', 'attempted_at as attemptedAt', 'retry_at as retryAt', 'state']);
  const rows = await (region === undefined ? all : all.where('region', '=', region)).execute();
  return new Map(
    rows.map(({ id, health, ...rest }) => [id, { ...rest, health: JSON.parse(health) as Health }]),
  );
}

export async function sourceEntries(db: Sql, source: string): Promise<SourceState['entries']> {
  const rows = await db.selectFrom('records').select(['key', 'entry']).where('source', '=', source).execute();
  return new Map(rows.map(({ key, entry }) => [key, JSON.parse(entry) as Entry]));
}

/** Throws unless `status` directly follows what is stored, which it doesn't if another poller has taken over. */
export async function saveStatus(
  db: Sql,
  region: string,
  source: string,
  status: SourceStatus,
): Promise<void> {
  const { attempts, state } = status;
  const fields = {
    attempts,
    state,
    health: JSON.stringify(status.health),
    attempted_at: status.attemptedAt,
    retry_at: status.retryAt,
  };
  const saved = await db
    .insertInto('sources')
    .values({ id: source, region, ...fields })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(fields)
        .where('sources.attempts', '=', attempts - 1),
    )
    .returning('id')
    .executeTakeFirst();
  if (!saved) throw new Error(`another poller has polled ${source} since this one did`);
}

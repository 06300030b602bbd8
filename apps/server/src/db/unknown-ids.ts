import { sql } from 'kysely';
import { inRegion } from './regions';
import type { Sql } from './tables';

export interface UnknownId {
  incidentId: string;
  /** When the first of its trackers who hasn't been told that it ended began; null when all have been. */
  untoldSince: number | null;
}

/** The region's tracked ids that no source knew when they were tracked. */
export function unknownIds(db: Sql, region: string): Promise<UnknownId[]> {
  const unknown = db
    .selectFrom('tracked')
    .select(['incident_id', 'seen_at', 'unknown_since'])
    .where('unknown_since', '>', 0);
  return (
    db
      // Materialised, or the planner would rather scan every tracker in the region than use the small index.
      .with(
        (name) => name('unknown_ids').materialized(),
        () => unknown,
      )
      .selectFrom('unknown_ids')
      .select([
        'incident_id as incidentId',
        sql<number | null>`min(case when seen_at <> '' then unknown_since end)`.as('untoldSince'),
      ])
      .where(inRegion('incident_id', region))
      .groupBy('incident_id')
      .execute()
  );
}

/** The id has turned up at `updatedAt`. A phone's later claim came from another store, and must not hide changes. */
export async function markKnown(db: Sql, incidentId: string, updatedAt: string): Promise<void> {
  await db
    .updateTable('tracked')
    .set({
      unknown_since: null,
      seen_at: sql`case when seen_at > ${updatedAt} then ${updatedAt} else seen_at end`,
    })
    .where('incident_id', '=', incidentId)
    .where('unknown_since', 'is not', null)
    .execute();
}

export async function markToldEnded(db: Sql, incidentId: string, unknownBy: number): Promise<void> {
  await db
    .updateTable('tracked')
    .set({ seen_at: '' })
    .where('incident_id', '=', incidentId)
    .where('unknown_since', '<=', unknownBy)
    .execute();
}

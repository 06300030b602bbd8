import type { Announcement } from '@roads/core';
import type { Sql } from './tables';

export interface PendingAnnouncement {
  id: number;
  announcement: Announcement;
  foundAt: number;
  progress: number;
}

/** Most news concerns nobody. Run after the poll has committed: whoever tracks later catches up by their PUT. */
export async function dropUnheard(db: Sql, source: string): Promise<void> {
  await db
    .deleteFrom('announcements')
    .where('source', '=', source)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('tracked').select('install').whereRef('incident_id', '=', 'announcements.audience'),
        ),
      ),
    )
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('subscriptions').select('install').whereRef('route_id', '=', 'announcements.audience'),
        ),
      ),
    )
    .execute();
}

export async function nextAnnouncement(db: Sql, source: string): Promise<PendingAnnouncement | undefined> {
  const row = await db
    .selectFrom('announcements')
    .select(['id', 'data', 'found_at as foundAt', 'progress'])
    .where('source', '=', source)
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  return (
    row && {
      id: row.id,
      foundAt: row.foundAt,
      progress: row.progress,
      announcement: JSON.parse(row.data) as Announcement,
    }
  );
}

/** Records that installs up to `progress` are done, or with null that all are. */
export async function advanceAnnouncement(db: Sql, id: number, progress: number | null): Promise<void> {
  if (progress === null) await db.deleteFrom('announcements').where('id', '=', id).execute();
  else await db.updateTable('announcements').set({ progress }).where('id', '=', id).execute();
}

import { addressOf, type PushChannel, type PushRegistration } from '@roads/core';
import type { Selectable } from 'kysely';
import type { Store } from './store';
import type { Sql, Tables } from './tables';

export type Install = Selectable<Tables['installs']>;

export function findInstall(db: Sql, uuid: string): Promise<Install | undefined> {
  return db.selectFrom('installs').selectAll().where('uuid', '=', uuid).executeTakeFirst();
}

export interface InstallState {
  uuid: string;
  secretHash: string;
  revision: number;
  stateHash: string;
  timeZone: string;
  push: PushRegistration | null;
}

/** Undefined when the stored install has another secret or a later revision. */
export async function saveInstall(tx: Sql, state: InstallState, now: number): Promise<Install | undefined> {
  const { uuid, secretHash, revision, push } = state;
  const fields = { revision, state_hash: state.stateHash, time_zone: state.timeZone, seen_at: now };
  const install = await tx
    .insertInto('installs')
    .values({ uuid, secret_hash: secretHash, registered_at: now, ...fields })
    .onConflict((conflict) =>
      conflict
        .column('uuid')
        .doUpdateSet(fields)
        .where('installs.secret_hash', '=', secretHash)
        .where('installs.revision', '<=', revision),
    )
    .returningAll()
    .executeTakeFirst();
  if (!install) return undefined;

  const address = push && addressOf(push);
  const json = push && JSON.stringify(push);
  if (address !== null && address !== install.address) {
    // A reinstall can bring an old token under a new id, and the phone must not hear everything twice.
    await tx
      .updateTable('installs')
      .set({ address: null, push: null, state_hash: '' })
      .where('address', '=', address)
      .execute();
  }
  const registration = {
    address,
    push: json,
    registered_at: now,
    rejected_at: json === install.push ? install.rejected_at : null,
  };
  await tx.updateTable('installs').set(registration).where('id', '=', install.id).execute();
  return { ...install, ...registration };
}

interface Follower {
  install: number;
  channel: PushChannel | null;
}

/** A route that the install already followed keeps the time at which it was chosen. */
export async function replaceSubscriptions(
  { db, engine }: Store,
  { install, channel }: Follower,
  routes: { routeId: string; listener: number }[],
  now: number,
): Promise<void> {
  await db
    .deleteFrom('subscriptions')
    .where('install', '=', install)
    .where(({ not }) =>
      not(
        engine.oneOf(
          'route_id',
          routes.map(({ routeId }) => routeId),
        ),
      ),
    )
    .execute();
  if (routes.length === 0) return;
  await db
    .insertInto('subscriptions')
    .values(
      routes.map(({ routeId, listener }) => ({
        route_id: routeId,
        install,
        listener,
        channel,
        chosen_at: now,
      })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['route_id', 'install'])
        .doUpdateSet((row) => ({ channel, listener: row.ref('excluded.listener') })),
    )
    .execute();
}

export interface Tracking {
  incidentId: string;
  listener: number;
  seenAt: string;
  unknownSince: number | null;
}

/** An incident that the install already tracked keeps how far it had been followed. */
export async function replaceTracked(
  { db, engine }: Store,
  { install, channel }: Follower,
  tracked: Tracking[],
): Promise<void> {
  await db
    .deleteFrom('tracked')
    .where('install', '=', install)
    .where(({ not }) =>
      not(
        engine.oneOf(
          'incident_id',
          tracked.map(({ incidentId }) => incidentId),
        ),
      ),
    )
    .execute();
  if (tracked.length === 0) return;
  const rows = tracked.map(({ incidentId, listener, seenAt, unknownSince }) => ({
    incident_id: incidentId,
    install,
    listener,
    channel,
    seen_at: seenAt,
    unknown_since: unknownSince,
  }));
  await db
    .insertInto('tracked')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['incident_id', 'install'])
        .doUpdateSet((row) => ({ channel, listener: row.ref('excluded.listener') })),
    )
    .execute();
}

export async function deleteInstalls({ db, engine }: Store, ids: number[]): Promise<void> {
  await db.deleteFrom('installs').where(engine.oneOf('id', ids)).execute();
  for (const table of ['subscriptions', 'tracked', 'outbox', 'messages'] as const) {
    await db.deleteFrom(table).where(engine.oneOf('install', ids)).execute();
  }
}

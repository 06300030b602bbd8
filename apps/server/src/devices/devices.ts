import { hash, randomUUID } from 'node:crypto';
import {
  catchUp,
  DAY,
  type DeviceReceipt,
  type DeviceState,
  listenerOf,
  type PushRegistration,
  regionOf,
  testNotice,
} from '@roads/core';
import { findEvents } from '../db/events';
import {
  deleteInstalls,
  findInstall,
  type Install,
  replaceSubscriptions,
  replaceTracked,
  saveInstall,
} from '../db/installs';
import { listenerId } from '../db/listeners';
import { receivedKeys } from '../db/messages';
import { queueDirect } from '../db/queue';
import { inTransaction, type Store } from '../db/store';
import { deliver, Verdicts } from '../ingest/deliver';
import type { Push } from '../push';
import { Refusal } from '../refusal';
import type { Catalog } from '../regions/catalog';

export interface Credentials {
  installId: string;
  secret: string;
}

interface Surroundings {
  store: Store;
  catalog: Catalog;
  push: Pick<Push, 'reaches' | 'registrationFault'>;
  now: () => number;
  onQueued: (count: number) => void;
  /** An install follows something, perhaps in a region that isn't being polled. */
  onWanted: () => void;
}

const digest = (text: string): string => hash('sha256', text, 'base64url');

/** What installs have asked for. A phone always sends its whole state. */
export class Devices {
  constructor(private readonly around: Surroundings) {}

  /** The install that these credentials open; undefined when the server has never heard of it. */
  async find({ installId, secret }: Credentials): Promise<Install | undefined> {
    const install = await findInstall(this.around.store.db, installId);
    if (install && install.secret_hash !== digest(secret)) {
      throw new Refusal(401, 'wrong_secret', 'This install id is bound to another secret.');
    }
    return install;
  }

  async save(credentials: Credentials, state: DeviceState): Promise<DeviceReceipt> {
    const fault = state.push && this.around.push.registrationFault(state.push);
    if (fault) throw new Refusal(400, 'bad_push_registration', `push: ${fault}`);
    const known = await this.find(credentials);
    if (known && known.revision > state.revision) {
      const { revision } = known;
      throw new Refusal(409, 'stale_revision', `Revision ${state.revision} is older than ${revision}.`, {
        revision,
      });
    }
    const stateHash = digest(JSON.stringify(state));
    const isResend = known?.state_hash === stateHash && Date.now() - known.seen_at < DAY;
    const install = isResend ? known : await this.write(credentials, state, stateHash);
    // Another request got in first: this one now gets the refusal that it has earned.
    if (!install) return this.save(credentials, state);
    if (state.prefs.enabled) await this.catchUp(install.id, state);
    return { revision: state.revision, push: await this.reach(install, state.push) };
  }

  async forget(install: Install): Promise<void> {
    await inTransaction(this.around.store, (tx) => deleteInstalls(tx, [install.id]));
  }

  async sendTest({ id, push }: Install): Promise<void> {
    const { store, now, onQueued } = this.around;
    const channel = push === null ? null : (JSON.parse(push) as PushRegistration).channel;
    await inTransaction(store, async ({ db, engine }) => {
      await engine.takeTurn(db);
      await queueDirect(db, id, channel, testNotice(randomUUID(), now()));
    });
    onQueued(1);
  }

  private async reach(
    install: Install,
    registration: PushRegistration | null,
  ): Promise<DeviceReceipt['push']> {
    if (!registration) return 'none';
    if (install.rejected_at !== null) return 'rejected';
    return (await this.around.push.reaches(registration)) ? 'ready' : 'unavailable';
  }

  private async write(
    { installId, secret }: Credentials,
    state: DeviceState,
    stateHash: string,
  ): Promise<Install | undefined> {
    const { store, now, onWanted } = this.around;
    const { revision, timeZone, push, prefs } = state;
    const listenerFor = (routeId: string | null): Promise<number> =>
      listenerId(store.db, listenerOf(state, routeId), Date.now());

    const routeIds = prefs.enabled ? [...new Set(prefs.routes)] : [];
    const routes: { routeId: string; listener: number }[] = [];
    for (const routeId of routeIds) routes.push({ routeId, listener: await listenerFor(routeId) });

    const seen = new Map(
      prefs.enabled ? state.tracked.map((row) => [row.incidentId, row.lastSeenUpdatedAt]) : [],
    );
    const events = await findEvents(store, [...seen.keys()]);
    const listener = seen.size > 0 ? await listenerFor(null) : 0;
    const tracked = [...seen].map(([incidentId, claimed]) => {
      const updatedAt = events.get(incidentId)?.event.updatedAt;
      // A claim to have seen the future must not hide the next change.
      const seenAt = updatedAt !== undefined && updatedAt < claimed ? updatedAt : claimed;
      return { incidentId, listener, seenAt, unknownSince: updatedAt === undefined ? now() : null };
    });

    const install = await inTransaction(store, async (tx) => {
      const fields = { uuid: installId, secretHash: digest(secret), revision, stateHash, timeZone, push };
      const saved = await saveInstall(tx.db, fields, Date.now());
      if (!saved) return undefined;
      const follower = { install: saved.id, channel: push?.channel ?? null };
      await replaceSubscriptions(tx, follower, routes, now());
      await replaceTracked(tx, follower, tracked);
      return saved;
    });
    if (routes.length + tracked.length > 0) onWanted();
    return install;
  }

  /** Reads the events after the tracking has committed, so that either this or the poll's fan-out sees a change. */
  private async catchUp(install: number, state: DeviceState): Promise<void> {
    const { store, catalog, onQueued } = this.around;
    const now = this.around.now();
    const events = await findEvents(
      store,
      state.tracked.map(({ incidentId }) => incidentId),
    );
    const owed = state.tracked.flatMap(({ incidentId, lastSeenUpdatedAt }) => {
      const [event, zone] = [events.get(incidentId)?.event, catalog.get(regionOf(incidentId))?.info.timeZone];
      return event && zone
        ? catchUp(event, { seenAt: lastSeenUpdatedAt, toldEnded: false }, { now, zone })
        : [];
    });
    const received = await receivedKeys(
      store,
      install,
      owed.map(({ notice }) => notice.message.id),
    );
    for (const announcement of owed.filter(({ notice }) => !received.has(notice.message.id))) {
      const audience = {
        table: 'tracked',
        key: announcement.event.id,
        after: install - 1,
        upTo: install,
      } as const;
      const queued = await inTransaction(store, async (tx) => {
        await tx.engine.takeTurn(tx.db);
        return deliver(tx, audience, Verdicts.on(announcement, now), false);
      });
      if (queued > 0) onQueued(queued);
    }
  }
}

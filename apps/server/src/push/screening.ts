import {
  HOUR,
  isMuted,
  type Listener,
  type Message,
  messageFor,
  MINUTE,
  type Notice,
  type PushRegistration,
} from '@roads/core';
import { LRUCache } from 'lru-cache';
import { type Interest, type OutboxRow, recipientsAmong, storedData } from '../db/outbox';
import type { Store } from '../db/store';
import type { Channel } from './channel';
import { groupsOf, remembered } from './groups';

export const LONGEST_USEFUL = 6 * HOUR;

/** How long a message is worth a sound. After that it is only in the app's history. */
function usefulFor({ kind, urgent }: Message): number {
  if (kind === 'test') return 10 * MINUTE;
  return urgent ? LONGEST_USEFUL : 2 * HOUR;
}

function interestIn({ message, routeId }: Notice): Interest {
  if (routeId !== null) return { routeId };
  return message.kind === 'incident' ? { incidentId: message.incidentId } : null;
}

/** A leased row that is still worth sending. */
export interface Parcel {
  row: OutboxRow;
  service: string;
  registration: PushRegistration;
  packed: ReturnType<Channel['pack']>;
}

/** Makes the check that each row gets just before it is sent. Rows with no parcel are to be dropped. */
export function screener(
  store: Store,
  channel: Channel,
  now: () => number,
): (rows: OutboxRow[]) => Promise<Parcel[]> {
  function reader<T extends object>(
    table: 'notices' | 'listeners',
  ): (ids: number[]) => Promise<LRUCache<number, T>> {
    // Far more than a batch, so that nothing read for one is evicted before it is used.
    const cache = new LRUCache<number, T>({ max: 5000 });
    return async (ids) => {
      const missing = [...new Set(ids)].filter((id) => !cache.get(id));
      const found = missing.length > 0 ? await storedData(store, table, missing) : [];
      for (const { id, data } of found) cache.set(id, JSON.parse(data) as T);
      return cache;
    };
  }
  const readNotices = reader<Notice>('notices');
  const readListeners = reader<Listener>('listeners');

  async function parcelsOf(notice: Notice, rows: OutboxRow[]): Promise<Parcel[]> {
    const timeLeft = Date.parse(notice.message.createdAt) + usefulFor(notice.message) - now();
    if (timeLeft <= 0) return [];
    const rowOf = new Map(rows.map((row) => [row.install, row]));
    const recipients = await recipientsAmong(store, [...rowOf.keys()], interestIn(notice));
    const listeners = await readListeners(recipients.flatMap(({ listener }) => listener ?? []));
    const mayHear = remembered((id: number) => {
      const listener = listeners.get(id);
      return listener !== undefined && !isMuted(notice, listener, now());
    });
    const packedFor = remembered((zone: string) =>
      channel.pack(messageFor(notice, zone, false), Date.now() + timeLeft),
    );

    return recipients.flatMap(({ id, push, time_zone: zone, listener }) => {
      const row = rowOf.get(id);
      if (!row || !push || (listener !== null && !mayHear(listener))) return [];
      const registration = JSON.parse(push) as PushRegistration;
      const service = registration.channel === channel.name ? channel.serviceOf(registration) : null;
      return service === null ? [] : { row, service, registration, packed: packedFor(zone) };
    });
  }

  return async (rows) => {
    const notices = await readNotices(rows.map((row) => row.notice));
    const parcels: Parcel[] = [];
    for (const group of groupsOf(rows, (row) => row.notice)) {
      const notice = notices.get(group[0].notice);
      if (notice) parcels.push(...(await parcelsOf(notice, group)));
    }
    return parcels;
  };
}

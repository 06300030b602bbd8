import {
  HOUR,
  isMuted,
  type Message,
  messageFor,
  MINUTE,
  type Notice,
  type PushRegistration,
} from '@roads/core';
import { readListeners } from '../db/listeners';
import { type Interest, type OutboxRow, readNotices, recipientsAmong } from '../db/outbox';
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
  async function parcelsOf(notice: Notice, rows: OutboxRow[]): Promise<Parcel[]> {
    const timeLeft = Date.parse(notice.message.createdAt) + usefulFor(notice.message) - now();
    if (timeLeft <= 0) return [];
    const rowOf = new Map(rows.map((row) => [row.install, row]));
    const recipients = await recipientsAmong(store, [...rowOf.keys()], interestIn(notice));
    const listeners = await readListeners(store, [
      ...new Set(recipients.flatMap(({ listener }) => listener ?? [])),
    ]);
    const hearing = new Set(
      listeners.filter(([, listener]) => !isMuted(notice, listener, now())).map(([id]) => id),
    );
    const packedFor = remembered((zone: string) =>
      channel.pack(messageFor(notice, zone, false), Date.now() + timeLeft),
    );

    return recipients.flatMap(({ id, push, time_zone: zone, listener }) => {
      const row = rowOf.get(id);
      if (!row || !push || (listener !== null && !hearing.has(listener))) return [];
      const registration = JSON.parse(push) as PushRegistration;
      const service = registration.channel === channel.name ? channel.serviceOf(registration) : null;
      return service === null ? [] : { row, service, registration, packed: packedFor(zone) };
    });
  }

  return async (rows) => {
    if (rows.length === 0) return [];
    const groups = groupsOf(rows, (row) => row.notice);
    const notices = await readNotices(
      store,
      groups.map(([row]) => row.notice),
    );
    const parcels: Parcel[] = [];
    for (const group of groups) {
      const notice = notices.get(group[0].notice);
      if (notice) parcels.push(...(await parcelsOf(notice, group)));
    }
    return parcels;
  };
}

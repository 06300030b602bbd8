import { HOUR, type PushChannel } from '@roads/core';
import { LRUCache } from 'lru-cache';
import type { Store } from '../db/store';

const PREFIX = 'push/';
const READ_EVERY = 2000;
const REPEAT_EVERY = 30_000;
/** Refused rows keep a real pause fresh for longer than this. */
const FORGET_AFTER = HOUR;

/** How a push service last answered. */
interface Standing {
  channel: PushChannel;
  service: string;
  paused: boolean;
  at: number;
}

/** Which services are paused, kept in the store so that a process which sends nothing can tell a phone. */
export class Pauses {
  private readonly written = new Map<string, Standing>();
  private readonly unwritten = new Map<string, Standing>();
  private readonly cache = new LRUCache<'all', Standing[]>({
    max: 1,
    ttl: READ_EVERY,
    fetchMethod: async () => {
      const rows = await this.store.db
        .selectFrom('meta')
        .select('value')
        .where('key', 'like', `${PREFIX}%`)
        .execute();
      return rows
        .map(({ value }) => JSON.parse(value) as Standing)
        .filter(({ at }) => Date.now() - at < FORGET_AFTER);
    },
    ignoreFetchAbort: true,
  });

  constructor(private readonly store: Store) {}

  /** Whether `service` is paused; with none named, whether every one that has lately answered is. */
  async isPaused(channel: PushChannel, service?: string): Promise<boolean> {
    const standings = (await this.cache.forceFetch('all')).filter(
      (standing) => standing.channel === channel && (service ?? standing.service) === standing.service,
    );
    return standings.length > 0 && standings.every(({ paused }) => paused);
  }

  note(channel: PushChannel, service: string, paused: boolean): void {
    const key = `${PREFIX}${channel}/${service}`;
    const last = this.unwritten.get(key) ?? this.written.get(key);
    if (last?.paused === paused && Date.now() - last.at < REPEAT_EVERY) return;
    this.unwritten.set(key, { channel, service, paused, at: Date.now() });
  }

  async save(): Promise<void> {
    for (const [key, standing] of this.unwritten) {
      const value = JSON.stringify(standing);
      await this.store.db
        .insertInto('meta')
        .values({ key, value })
        .onConflict((conflict) => conflict.column('key').doUpdateSet({ value }))
        .execute();
      this.written.set(key, standing);
      if (this.unwritten.get(key) === standing) this.unwritten.delete(key);
      this.cache.clear();
    }
  }

  /** A sender that starts may have new keys. */
  async forget(channel: PushChannel): Promise<void> {
    await this.store.db.deleteFrom('meta').where('key', 'like', `${PREFIX}${channel}/%`).execute();
    this.cache.clear();
  }
}

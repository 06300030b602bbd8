import { explain, KEEP_FOR, messageFor, type MessagePage } from '@roads/core';
import type { Logger } from 'pino';
import type { Install } from '../db/installs';
import { installsWithMail, messagesAfter } from '../db/messages';
import { lastMessageId } from '../db/queue';
import type { Store } from '../db/store';
import { markOf, readMark } from '../marks';
import { repeat, type Repeating } from '../repeat';

/** How soon a message that another process queued ends a wait here. One of our own does at once. */
const LOOK_MS = 500;

/** Installs' message histories. However many phones are waiting, one query finds whose mail has come. */
export class Inbox {
  private readonly waiting = new Map<number, Set<() => void>>();
  private readonly watcher: Repeating;
  private lookedAt = 0;
  private closed = false;

  constructor(
    private readonly store: Store,
    private readonly now: () => number,
    log: Logger,
  ) {
    this.watcher = repeat(
      LOOK_MS,
      () => this.look(),
      (error) => log.error({ why: explain(error) }, 'new messages could not be looked for'),
    );
  }

  wake(): void {
    this.watcher.wake();
  }

  /** The messages after `cursor`. With none, holds until there is one or `patience` aborts. */
  async read(install: Install, cursor: string | undefined, patience: AbortSignal): Promise<MessagePage> {
    const after = readMark(this.store.epoch, cursor) ?? 0;
    let rouse = (): void => undefined;
    const waiter = (): void => rouse();
    const waiters = this.waiting.get(install.id) ?? new Set();
    this.waiting.set(install.id, waiters.add(waiter));
    patience.addEventListener('abort', waiter);
    try {
      for (;;) {
        // Made before the read, so that a message between the two isn't missed.
        const roused = new Promise<void>((resolve) => (rouse = resolve));
        const rows = await messagesAfter(this.store.db, install.id, after, this.now() - KEEP_FOR);
        if (rows.length > 0 || this.closed || patience.aborted) {
          return {
            data: rows.map(({ notice, muted }) => messageFor(notice, install.time_zone, muted)),
            cursor: markOf(this.store.epoch, rows.at(-1)?.id ?? after),
          };
        }
        await roused;
      }
    } finally {
      waiters.delete(waiter);
      if (waiters.size === 0) this.waiting.delete(install.id);
    }
  }

  /** Answers everyone who is waiting. */
  async close(): Promise<void> {
    this.closed = true;
    await this.watcher.stop();
    this.rouse([...this.waiting.keys()]);
  }

  private rouse(installs: number[]): void {
    for (const install of installs) this.waiting.get(install)?.forEach((waiter) => waiter());
  }

  private async look(): Promise<void> {
    const latest = await lastMessageId(this.store.db);
    if (latest === this.lookedAt) return;
    this.rouse(await installsWithMail(this.store, [...this.waiting.keys()], this.lookedAt));
    this.lookedAt = latest;
  }
}

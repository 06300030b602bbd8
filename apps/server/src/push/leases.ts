import { randomInt } from 'node:crypto';
import type { PushChannel } from '@roads/core';
import {
  type Lease,
  leaseRows,
  type OutboxRow,
  rejectAddresses,
  type Rejection,
  type RowSet,
  settleRows,
} from '../db/outbox';
import type { Store } from '../db/store';
import { groupsOf } from './groups';

/** A killed sender's rows are taken over after this long. */
export const LEASE_TIME = 10_000;
const RENEW_EVERY = 3000;

/** When and where a row is next looked for. */
interface Comeback {
  queue: string;
  /** Counts the attempt just made, if there was one. */
  attempts: number;
  wait: number;
}

function rowSet(rows: [OutboxRow, ...OutboxRow[]]): RowSet {
  return { subject: rows[0].subject, notice: rows[0].notice, installs: rows.map((row) => row.install) };
}

function byNotice(rows: Iterable<OutboxRow>): RowSet[] {
  return groupsOf(rows, (row) => row.notice).map(rowSet);
}

/** The rows that one sender holds, and what became of them, kept until the store has been told. */
export class Leases {
  private readonly holder = randomInt(2 ** 31);
  private readonly held = new Set<OutboxRow>();
  private readonly finished: OutboxRow[] = [];
  private readonly returned: (Comeback & { row: OutboxRow })[] = [];
  private readonly rejections: Rejection[] = [];
  private renewedAt = 0;

  constructor(
    private readonly store: Store,
    private readonly channel: PushChannel,
  ) {}

  get isBusy(): boolean {
    return this.held.size + this.finished.length + this.returned.length > 0;
  }

  private lease(): Lease {
    return { holder: this.holder, until: Date.now() + LEASE_TIME };
  }

  async take(queue: string, limit: number): Promise<OutboxRow[]> {
    const rows = await leaseRows(this.store, { channel: this.channel, queue }, limit, this.lease());
    if (this.held.size === 0) this.renewedAt = Date.now();
    for (const row of rows) this.held.add(row);
    return rows;
  }

  finish(row: OutboxRow): void {
    if (this.held.delete(row)) this.finished.push(row);
  }

  reject(row: OutboxRow, address: string, deadSince: number): void {
    this.rejections.push({ install: row.install, address, deadSince });
    this.finish(row);
  }

  giveBack(row: OutboxRow, comeback: Comeback): void {
    if (this.held.delete(row)) this.returned.push({ row, ...comeback });
  }

  /** Hands back, with no attempt counted, rows that were not sent. */
  release(queue: string, rows: Iterable<OutboxRow> = this.held): void {
    for (const row of rows) this.giveBack(row, { queue, attempts: row.attempts, wait: 0 });
  }

  /** If this fails, nothing is forgotten, and the next call writes it all. */
  async settle(): Promise<void> {
    const renewing = this.held.size > 0 && Date.now() - this.renewedAt >= RENEW_EVERY;
    const [finished, returned, rejections] = [[...this.finished], [...this.returned], [...this.rejections]];
    if (!renewing && finished.length + returned.length === 0) return;
    if (rejections.length > 0) await rejectAddresses(this.store, rejections);
    this.rejections.splice(0, rejections.length);
    const now = Date.now();
    const alike = groupsOf(
      returned,
      ({ row, queue, attempts, wait }) => `${row.notice} ${attempts} ${wait} ${queue}`,
    );
    await settleRows(this.store, this.lease(), {
      finished: byNotice(finished),
      returned: alike.map(([{ row, queue, attempts, wait }, ...others]) => ({
        ...rowSet([row, ...others.map((other) => other.row)]),
        queue,
        attempts,
        // Up to a quarter longer, so that the batches of a storm don't all come back together.
        dueAt: now + Math.round(wait * (1 + Math.random() / 4)),
      })),
      renewed: renewing ? byNotice(this.held) : [],
    });
    if (renewing) this.renewedAt = now;
    this.finished.splice(0, finished.length);
    this.returned.splice(0, returned.length);
  }
}

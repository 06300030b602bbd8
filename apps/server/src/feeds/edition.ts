import type { Freshness } from '@roads/core';
import { LRUCache } from 'lru-cache';
import type { Listing } from '../db/listings';
import { markOf, readMark } from '../marks';
import { Body } from './body';

/** A feed's rows at one version, in the order served, with the rows that have lately left it. */
export interface Snapshot {
  seq: number;
  prunedSeq: number;
  rows: ReadonlyMap<string, Listing & { seq: number }>;
}

const VERSIONS_REMEMBERED = 64;

/** A snapshot at one freshness: everything that a feed request can be answered with. */
export class Edition {
  private readonly header: string;
  private readonly whole: Body;
  private readonly changes = new LRUCache<number, Body>({
    max: VERSIONS_REMEMBERED,
    memoMethod: (seq) => this.changesSince(seq),
  });

  constructor(
    readonly snapshot: Snapshot,
    readonly freshness: Freshness,
    private readonly epoch: string,
  ) {
    this.header = JSON.stringify({ ...freshness, version: markOf(epoch, snapshot.seq) }).slice(1);
    this.whole = new Body(this.header, () => `{"data":[${this.listedAfter(0)}],${this.header}`);
  }

  /** The changes since a version, or the whole feed when that version is unknown. */
  answer(since: string | undefined): Body {
    const seq = readMark(this.epoch, since);
    const { seq: latest, prunedSeq } = this.snapshot;
    return seq === null || seq > latest || seq < prunedSeq ? this.whole : this.changes.memo(seq);
  }

  private listedAfter(seq: number): string {
    return [...this.snapshot.rows.values()]
      .flatMap((row) => (row.seq > seq && row.json !== null ? [row.json] : []))
      .join();
  }

  private changesSince(seq: number): Body {
    return new Body(`${seq} ${this.header}`, () => {
      const removed = [...this.snapshot.rows.values()]
        .filter((row) => row.seq > seq && row.json === null)
        .map(({ id }) => id);
      return `{"changed":[${this.listedAfter(seq)}],"removed":${JSON.stringify(removed)},${this.header}`;
    });
  }
}

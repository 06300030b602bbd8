import type { Parcel } from './screening';
import { ServiceHealth } from './service-health';

/** A line that takes longer than this to reach a parcel is holding up the other services. */
const LONGEST_WAIT = 1000;
const PROBE_SIZE = 10;

/** The parcels for one push service: a fixed number in flight, and a short line behind them. */
export class Line {
  readonly health = new ServiceHealth();
  /** While set, its rows wait in the store, in a queue of their own. */
  isAside = false;
  inFlight = 0;
  private waiting: { parcel: Parcel; since: number }[] = [];

  constructor(
    readonly service: string,
    private readonly mostInFlight: number,
    /** Never rejects. */
    private readonly send: (parcel: Parcel, line: Line) => Promise<void>,
  ) {}

  get length(): number {
    return this.waiting.length;
  }

  isSlow(now: number): boolean {
    return now - (this.waiting[0]?.since ?? now) > LONGEST_WAIT;
  }

  /** How many rows to take from its own queue. */
  room(now: number): number {
    if (this.health.isResting) return this.inFlight === 0 && this.health.mayProbe(now) ? PROBE_SIZE : 0;
    // A full line is topped up as fast as it empties; a stuck one takes nothing.
    return this.isSlow(now) ? 0 : Math.max(0, 2 * this.mostInFlight - this.inFlight - this.waiting.length);
  }

  add(parcel: Parcel, now: number): void {
    if (this.inFlight < this.mostInFlight) this.start(parcel);
    else this.waiting.push({ parcel, since: now });
  }

  /** Empties the line of the parcels that are not yet in flight. */
  clear(): Parcel[] {
    return this.waiting.splice(0).map(({ parcel }) => parcel);
  }

  private start(parcel: Parcel): void {
    this.inFlight++;
    void this.send(parcel, this).then(() => {
      this.inFlight--;
      const next = this.health.isResting ? undefined : this.waiting.shift();
      if (next) this.start(next.parcel);
    });
  }
}

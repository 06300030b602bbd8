import { setTimeout as sleep } from 'node:timers/promises';
import { explain } from '@roads/core';
import { MAIN_QUEUE, sideQueues } from '../db/outbox';
import type { Store } from '../db/store';
import { courier, type CourierOptions } from './courier';
import { Leases } from './leases';
import { Line } from './line';
import { type Parcel, screener } from './screening';

const BATCH = 500;
const LOOK_EVERY = 1000;
/** While busy. It is also about how long a sent push stays in the outbox, where a crash would repeat it. */
const SETTLE_EVERY = 50;
const STOP_WITHIN = 5000;

export interface SenderOptions extends CourierOptions {
  store: Store;
  now: () => number;
}

export interface Sender {
  wake(): void;
  stop(): Promise<void>;
}

/**
 * Drains one channel's rows. They come from the main queue in batches and join their service's line. The rows
 * of a service that is slow, down or paused move to a queue of its own, where they hold up nobody else.
 */
export function startSender(options: SenderOptions): Sender {
  const { store, channel, pauses, log, now, onResult } = options;
  const leases = new Leases(store, channel.name);
  const screen = screener(store, channel, now);
  const send = courier(options, leases);
  const lines = new Map<string, Line>();
  let stopping = false;
  let lookedAt = 0;
  /** Whether the main queue may hold due rows. */
  let awake = true;
  let endNap = (): void => undefined;

  function lineFor(service: string): Line {
    const line = lines.get(service) ?? new Line(service, channel.mostInFlight, send);
    lines.set(service, line);
    return line;
  }

  function setAside(line: Line, parcels: Parcel[]): void {
    line.isAside = true;
    leases.release(
      line.service,
      parcels.map(({ row }) => row),
    );
  }

  /** Returns whether the queue may hold more. */
  async function draw(queue: string, limit: number): Promise<boolean> {
    const rows = await leases.take(queue, limit);
    const parcels = await screen(rows).catch((error: unknown) => {
      leases.release(queue, rows);
      throw error;
    });
    const unwanted = new Set(rows);
    for (const parcel of parcels) {
      unwanted.delete(parcel.row);
      const line = lineFor(parcel.service);
      if (line.isAside && queue !== line.service) setAside(line, [parcel]);
      else line.add(parcel, Date.now());
    }
    for (const row of unwanted) {
      leases.finish(row);
      onResult(channel.name, 'dropped');
    }
    return rows.length === limit;
  }

  /** Returns whether there is more to do at once. */
  async function turn(): Promise<boolean> {
    for (const line of lines.values()) {
      if (line.health.isResting || line.isSlow(Date.now())) setAside(line, line.clear());
    }
    await leases.settle();
    await pauses.save();
    const looking = Date.now() - lookedAt >= LOOK_EVERY;
    if (looking) {
      // Rows that were backing off, and those that another sender or an earlier run set aside.
      for (const service of await sideQueues(store, channel.name)) lineFor(service).isAside = true;
      [lookedAt, awake] = [Date.now(), true];
    }
    for (const line of lines.values()) {
      const room = line.isAside ? line.room(Date.now()) : 0;
      if (room > 0) line.isAside = (await draw(line.service, room)) || line.health.isResting;
    }
    if (!awake || !needsRows()) return false;
    awake = false;
    if (await draw(MAIN_QUEUE, BATCH)) awake = true;
    return awake && needsRows();
  }

  function needsRows(): boolean {
    return [...lines.values()].every((line) => line.isAside || line.length < BATCH / 2);
  }

  function nap(time: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, time);
      endNap = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  async function run(): Promise<void> {
    let started = false;
    while (!stopping) {
      try {
        if (!started) await pauses.forget(channel.name);
        started = true;
        const wasBusy = leases.isBusy;
        const more = await turn();
        // Settling may have freed a newer message, which follows at once.
        if (wasBusy && !leases.isBusy) awake = true;
        if (!stopping) await nap(more ? 0 : awake || leases.isBusy ? SETTLE_EVERY : LOOK_EVERY);
      } catch (error) {
        log.error({ why: explain(error) }, 'the outbox could not be reached');
        await sleep(LOOK_EVERY);
      }
    }
  }
  const running = run();

  return {
    wake() {
      if (awake) return;
      awake = true;
      if (!leases.isBusy) endNap();
    },
    async stop() {
      stopping = true;
      endNap();
      await running;
      for (const line of lines.values())
        leases.release(
          MAIN_QUEUE,
          line.clear().map(({ row }) => row),
        );
      const deadline = Date.now() + STOP_WITHIN;
      while (Date.now() < deadline && [...lines.values()].some((line) => line.inFlight > 0))
        await sleep(SETTLE_EVERY);
      leases.release(MAIN_QUEUE);
      await leases
        .settle()
        .catch((error: unknown) => log.error({ why: explain(error) }, 'pushes in flight may be sent again'));
    },
  };
}

import { addressOf, MINUTE, type PushChannel } from '@roads/core';
import type { Logger } from 'pino';
import { MAIN_QUEUE } from '../db/outbox';
import { type Channel, type Outcome, unanswered } from './channel';
import type { Leases } from './leases';
import type { Line } from './line';
import type { Pauses } from './pauses';
import type { Parcel } from './screening';
import { backoff, PROBE_EVERY, type Verdict } from './service-health';

/** What became of an outbox row. `dropped`: it was no longer wanted, so no attempt was made. */
export type PushResult = Verdict['result'] | 'dropped';

export interface CourierOptions {
  channel: Channel;
  pauses: Pauses;
  log: Logger;
  onResult: (channel: PushChannel, result: PushResult) => void;
}

/** Makes the function that sends one parcel and acts on the answer. */
export function courier(
  { channel, pauses, log, onResult }: CourierOptions,
  leases: Leases,
): (parcel: Parcel, line: Line) => Promise<void> {
  const loggedAt = new Map<string, number>();

  /** One line a minute for each kind of trouble, however many pushes meet it. The metrics count them all. */
  function warn(service: string, { result, reason }: Exclude<Verdict, { result: 'sent' }>): void {
    const kind = `${service} ${reason}`;
    if (Date.now() - (loggedAt.get(kind) ?? 0) < MINUTE) return;
    loggedAt.set(kind, Date.now());
    log[result === 'rejected' ? 'info' : 'warn']({ service, result, reason }, 'a push was not accepted');
  }

  function announce({ service, health: { pausedBy } }: Line): void {
    if (pausedBy === null) return log.info({ service }, 'pushes resumed');
    log.error(
      { service, reason: pausedBy },
      'pushes paused: the service refuses our settings; messages and tokens are kept',
    );
  }

  return async ({ row, registration, packed }, line) => {
    const { service, health } = line;
    const startedAt = Date.now();
    const outcome: Outcome = await packed.send(registration).catch(unanswered);
    const wasPaused = health.pausedBy !== null;
    const verdict = health.judge(outcome, row.install, Date.now());
    const paused = health.pausedBy !== null;
    if (paused !== wasPaused) announce(line);
    if (paused || verdict.result === 'sent') pauses.note(channel.name, service, paused);
    if (verdict.result !== 'sent') warn(service, verdict);

    if (verdict.result === 'rejected') {
      leases.reject(row, addressOf(registration), verdict.deadSince ?? startedAt);
    } else if (verdict.result === 'retry' || verdict.result === 'refused') {
      const wait =
        verdict.result === 'retry'
          ? backoff(row.attempts, verdict.firstWait, verdict.retryAfter)
          : backoff(row.attempts, PROBE_EVERY);
      leases.giveBack(row, { queue: line.isAside ? service : MAIN_QUEUE, attempts: row.attempts + 1, wait });
    } else {
      leases.finish(row);
    }
    onResult(channel.name, verdict.result);
  };
}

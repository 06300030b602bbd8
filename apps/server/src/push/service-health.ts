import { MINUTE } from '@roads/core';
import type { Outcome } from './channel';

/** A service that is paused or down gets a few pushes this often, and any success resumes it. */
export const PROBE_EVERY = 5000;
/** So many installs refused in a row mean that the fault is ours. */
const REFUSALS_TO_PAUSE = 5;
/** So many failures in a row mean an outage, which the rest of the queue should not run into. */
const FAILURES_TO_REST = 100;

/** An outcome with the doubt taken out. */
export type Verdict = Exclude<Outcome, { result: 'doubted' }>;

/** What one push service's answers say about the service itself. */
export class ServiceHealth {
  /** Why the service refuses our credentials, while it does. */
  pausedBy: string | null = null;
  private hasAccepted = false;
  private readonly refused = new Set<number>();
  private failures = 0;
  private probeAt = 0;

  get isResting(): boolean {
    return this.pausedBy !== null || this.failures >= FAILURES_TO_REST;
  }

  mayProbe(now: number): boolean {
    return now >= this.probeAt;
  }

  /** A dead address is believed only from a service that has shown our settings to be right. */
  judge(outcome: Outcome, install: number, now: number): Verdict {
    if (outcome.result === 'doubted') {
      const { reason } = outcome;
      const verdict: Verdict = this.hasAccepted
        ? { result: 'rejected', reason }
        : { result: 'refused', reason, certain: false };
      return this.judge(verdict, install, now);
    }
    this.failures = outcome.result === 'retry' ? this.failures + 1 : 0;
    if (outcome.result === 'sent') {
      this.hasAccepted = true;
      this.pausedBy = null;
      if (this.refused.size > 0) this.refused.clear();
    } else if (outcome.result === 'refused') {
      if (this.refused.size < REFUSALS_TO_PAUSE) this.refused.add(install);
      if (outcome.certain || this.refused.size >= REFUSALS_TO_PAUSE) this.pausedBy = outcome.reason;
    }
    const asked = outcome.result === 'retry' ? Math.min(outcome.retryAfter ?? 0, MINUTE) : 0;
    this.probeAt = now + Math.max(PROBE_EVERY, asked);
    return outcome;
  }
}

const LONGEST_BACKOFF = 5 * MINUTE;

/** How long a row waits after a failure that followed `attempts` earlier ones. */
export function backoff(attempts: number, firstWait: number, retryAfter = 0): number {
  const doubled = Math.min(Math.max(firstWait, 1000) * 2 ** attempts, LONGEST_BACKOFF);
  // Whole seconds let rows that failed together be handed back together.
  return Math.ceil(Math.max(doubled, retryAfter) / 1000) * 1000;
}

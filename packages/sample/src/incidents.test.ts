import { HOUR, INCIDENT_TYPES, MINUTE, nextShift } from '@roads/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SAMPLE_REGION_INFO } from './index';
import { anyTime, POLL, watch } from './testing/storm';

const LONG_RUNS = { numRuns: 20 };

/** Everything that the timelines record over a while, with when it was noticed. */
function follow(storm: ReturnType<typeof watch>, length: number) {
  return Array.from({ length: length / POLL }, () => {
    const { history } = storm.poll();
    return history.map(({ eventId, entry }) => ({ eventId, ...entry, noticed: storm.now() }));
  }).flat();
}

describe('the sample incidents', () => {
  it('include all ten types at every moment', () => {
    fc.assert(
      fc.property(anyTime, (now) => {
        const types = watch('incidents', now)
          .rows()
          .map(({ type }) => type);
        expect(new Set(types)).toEqual(new Set(INCIDENT_TYPES));
      }),
    );
  });

  it('bring news of each of the five newest within 80 seconds, and its end within six minutes', () => {
    fc.assert(
      fc.property(anyTime, (start) => {
        const storm = watch('incidents', start);
        const newest = storm.rows().sort((a, b) => b.startAt.localeCompare(a.startAt));
        const history = follow(storm, 6 * MINUTE);
        for (const { id } of newest.slice(0, 5)) {
          const news = history.filter(({ eventId }) => eventId === id);
          expect(news[0]!.noticed - start).toBeLessThanOrEqual(80_000);
          expect(news.at(-1)!.reason).toBe('ended');
        }
      }),
      LONG_RUNS,
    );
  });

  it('turn a crash into a closure, slip a reopening, and raise and lift chain controls every 20 minutes', () => {
    fc.assert(
      fc.property(anyTime, (start) => {
        const storm = watch('incidents', start);
        const turns = new Set<string>();
        while (storm.now() < start + 20 * MINUTE) {
          for (const { before, after } of storm.poll().writes) {
            if (before?.kind !== 'event' || after?.kind !== 'event') continue;
            const [was, is] = [before.record, after.record];
            if (was.type === 'collision' && is.isFullClosure) turns.add('closed');
            if (was.isFullClosure && is.plannedEndAt! > was.plannedEndAt!) turns.add('slipped');
            if (was.chainRule?.level === 'R-1' && is.chainRule?.level === 'R-2') turns.add('raised');
            if (is.chainRule && is.endReason === 'cleared') turns.add('lifted');
            if (is.endReason === 'reopened' || is.endReason === 'unlisted') turns.add(is.endReason);
          }
        }
        expect([...turns].sort()).toEqual(['closed', 'lifted', 'raised', 'reopened', 'slipped', 'unlisted']);
      }),
      LONG_RUNS,
    );
  });

  it('never collapse, and never use an id again', () => {
    fc.assert(
      fc.property(anyTime, (start) => {
        const storm = watch('incidents', start);
        while (storm.now() < start + 5 * HOUR) {
          const { health, history } = storm.poll(2 * MINUTE);
          expect(health.collapse).toBeNull();
          expect(history.map(({ entry }) => entry.reason)).not.toContain('resumed');
        }
      }),
      { numRuns: 5 },
    );
  });

  it('change only when their story moves', () => {
    fc.assert(
      fc.property(anyTime, (start) => {
        const storm = watch('incidents', start);
        while (storm.now() < start + 15 * MINUTE) {
          for (const { before, after } of storm.poll().writes) {
            if (before?.kind !== 'event' || after?.kind !== 'event' || after.endedAt !== null) continue;
            const [was, is] = [before.record, after.record];
            if (was.description === is.description) expect({ ...is, inEffect: was.inEffect }).toEqual(was);
          }
        }
      }),
      LONG_RUNS,
    );
  });
});

describe('the sample planned events', () => {
  it('include weekly work, a job with several ids, dates in prose, and something within the hour', () => {
    fc.assert(
      fc.property(anyTime, (now) => {
        const planned = watch('planned-events', now).rows();
        expect(new Set(planned.map(({ schedule }) => schedule?.kind))).toEqual(
          new Set(['weekly', 'windows', 'prose']),
        );
        expect(new Set(planned.map(({ jobId }) => jobId)).size).toBeLessThan(planned.length);
        const starts = planned.map((event) => nextShift(event, now, SAMPLE_REGION_INFO.timeZone)?.start);
        expect(starts.some((start) => start && Math.abs(start - now) <= HOUR)).toBe(true);
      }),
    );
  });
});

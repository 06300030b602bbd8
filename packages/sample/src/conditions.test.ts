import { CONDITIONS, distanceKm, HOUR, MINUTE, pointOf } from '@roads/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyTime, watch } from './testing/storm';

describe('the sample road conditions', () => {
  it('show every condition, and unknown, at every moment', () => {
    fc.assert(
      fc.property(anyTime, (now) => {
        const segments = watch('conditions', now).rows();
        expect(new Set(segments.map(({ condition }) => condition))).toEqual(new Set(CONDITIONS));
        expect(segments.every(({ polyline }) => polyline.length > 1)).toBe(true);
      }),
    );
  });

  it('are closed, or need chains, exactly where an incident says so', () => {
    fc.assert(
      fc.property(anyTime, (now) => {
        const incidents = watch('incidents', now).rows();
        const segments = watch('conditions', now).rows();
        for (const kind of ['closed', 'chains']) {
          const causes = incidents.filter((one) => (kind === 'closed' ? one.isFullClosure : one.chainRule));
          const marked = segments.filter(({ restrictions }) => restrictions.some((one) => one.kind === kind));
          for (const cause of causes) {
            const course = marked.flatMap((one) => (one.routeId === cause.routeId ? one.polyline : []));
            expect(Math.min(...course.map((point) => distanceKm(point, pointOf(cause)!)))).toBe(0);
          }
          for (const { routeId } of marked) expect(causes.map((cause) => cause.routeId)).toContain(routeId);
        }
      }),
    );
  });

  it('turn worse somewhere within the hour', () => {
    fc.assert(
      fc.property(anyTime, (start) => {
        const storm = watch('conditions', start);
        const turns = Array.from({ length: HOUR / MINUTE }, () => storm.poll(MINUTE).announcements)
          .flat()
          .flatMap((announcement) => (announcement.to === 'watchers' ? announcement.shifts : []));
        expect(turns.map(({ turn }) => turn)).toContain('worse');
      }),
      { numRuns: 20 },
    );
  });
});

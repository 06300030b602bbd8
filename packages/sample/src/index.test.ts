import { distanceKm, FEED_NAMES, inBounds, iso, MINUTE, offsetKm, pointOf } from '@roads/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SAMPLE_REGION_INFO, SAMPLE_SOURCES } from './index';
import { anyTime, watch } from './testing/storm';

const FEW = { numRuns: 30 };

describe('the sample sources', () => {
  it.each(FEED_NAMES.filter((feed) => feed !== 'routes'))('fill %s with valid rows in the region', (feed) => {
    fc.assert(
      fc.property(anyTime, (now) => {
        const rows = watch(feed, now).rows();
        expect(rows.length).toBeGreaterThan(0);
        for (const row of rows) {
          expect(row.id).toMatch(/^sample:/);
          if ('lat' in row) expect(inBounds(pointOf(row)!, SAMPLE_REGION_INFO.bounds)).toBe(true);
          if ('updatedAt' in row) expect(row.updatedAt <= iso(now)).toBe(true);
        }
      }),
      FEW,
    );
  });

  it('give each row an id of its own, and no time that slides with the clock', () => {
    fc.assert(
      fc.property(anyTime, (time) => {
        const second = time - (time % 1000);
        for (const { read } of SAMPLE_SOURCES) {
          const reading = read(second);
          expect(read(second + 999)).toEqual(reading);
          expect(new Set(reading.reports.map(({ value }) => value.id)).size).toBe(reading.rowCount);
        }
      }),
      FEW,
    );
  });

  it('have enough cameras to overfill a group, each with its own picture, one stale and one disabled', () => {
    fc.assert(
      fc.property(anyTime, (now) => {
        const cameras = watch('cameras', now).rows();
        const working = cameras.filter(({ disabled }) => !disabled);
        expect(new Set(working.map(({ imageUrl }) => imageUrl)).size).toBe(35);
        expect(cameras).toHaveLength(36);
        expect(working.filter(({ imageTakenAt }) => imageTakenAt! < iso(now - 15 * MINUTE))).toHaveLength(1);
        expect(atob(cameras[0]!.imageUrl.split(',')[1]!)).not.toMatch(/NaN|undefined/);
      }),
      FEW,
    );
  });

  it('drive their plows at road speed, the way they are heading', () => {
    fc.assert(
      fc.property(anyTime, (now) => {
        const storm = watch('plows', now);
        const before = storm.rows();
        storm.poll(30_000);
        const forward = storm.rows().filter((plow, index) => {
          const [from, to] = [pointOf(before[index]!)!, pointOf(plow)!];
          expect(distanceKm(from, to)).toBeLessThan(0.5);
          return Math.cos(Math.atan2(...offsetKm(from, to)) - (plow.heading! * Math.PI) / 180) > 0.5;
        });
        // The others have just turned round.
        expect(forward.length).toBeGreaterThanOrEqual(9);
      }),
    );
  });

  it('keep a winter storm warning in force, and report a trace of snow', () => {
    fc.assert(
      fc.property(anyTime, (now) => {
        const alerts = watch('weather-alerts', now).rows();
        const warning = alerts.find(({ event }) => event === 'Winter Storm Warning')!;
        expect(warning.onset <= iso(now)).toBe(true);
        expect(alerts.every(({ expires }) => expires > iso(now))).toBe(true);
        const reports = watch('snowfall', now).rows();
        expect(reports.filter(({ inches }) => inches > 0 && inches < 0.05)).toHaveLength(1);
      }),
    );
  });
});

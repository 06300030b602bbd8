import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY, feedsOf, freshnessOf, HOUR, iso, MINUTE, plowReport, readingOf } from '../index';
import { closure, crash, DAWN, hoursOn, road } from '../testing/road';

const many = (count) => Array.from({ length: count }, (_, n) => crash(`r${n}`));

function trackedRoad(reports = [crash('a')]) {
  const i70 = road();
  i70.poll(reports);
  return { i70, phone: i70.install({ tracks: ['a', 'r39'] }) };
}

describe('updatedAt', () => {
  test('a new stamp alone confirms the report and tells nobody', () => {
    const { i70, phone } = trackedRoad([crash('a', { confirmedAt: hoursOn(-1) })]);
    i70.poll([crash('a', { confirmedAt: hoursOn(0) })]);
    expect(i70.record('a')).toMatchObject({ updatedAt: hoursOn(-1), confirmedAt: hoursOn(0) });
    expect(phone.heard()).toEqual([]);
  });

  test('a closure with no new stamp is a change, dated now', () => {
    const { i70, phone } = trackedRoad([crash('a', { confirmedAt: hoursOn(-1) })]);
    i70.poll([crash('a', { confirmedAt: hoursOn(-1), isFullClosure: true })]);
    expect(i70.record('a').updatedAt).toBe(iso(i70.now));
    expect(phone.heard()).toEqual(['updated a']);
  });

  test('letter case, spacing and a pin nudged by metres are no change', () => {
    const { i70, phone } = trackedRoad();
    i70.poll([crash('a', { description: ' TWO  cars spun out. ', lat: 39.5301 })]);
    expect(phone.heard()).toEqual([]);
  });

  test('rows that share an id give one record, whichever comes first', () => {
    const twins = [crash('a'), crash('a', { description: 'Twocars spun out.' })];
    const { i70, phone } = trackedRoad(twins);
    i70.poll([...twins].reverse());
    expect([i70.records().length, phone.heard()]).toEqual([1, []]);
  });

  test('it moves forward exactly when the words change, whatever the stamps do', () => {
    const version = fc.record({
      text: fc.constantFrom('Slow', 'Stopped', 'Moving'),
      stamp: fc.option(fc.integer({ min: -500, max: 500 })),
    });
    fc.assert(
      fc.property(fc.array(version, { minLength: 2, maxLength: 12 }), (versions) => {
        const i70 = road();
        const phone = i70.install({ tracks: ['a'] });
        let [last, changes] = [null, 0];
        for (const { text, stamp } of versions) {
          i70.poll([crash('a', { description: text, confirmedAt: stamp === null ? null : hoursOn(stamp) })]);
          const record = i70.record('a');
          if (last)
            expect(Math.sign(Date.parse(record.updatedAt) - Date.parse(last.updatedAt))).toBe(
              text === last.description ? 0 : 1,
            );
          if (last && text !== last.description) changes += 1;
          last = record;
        }
        expect(new Set(phone.messages().map(({ id }) => id)).size).toBe(changes);
      }),
    );
  });
});

describe('ending', () => {
  test('it ends on two misses in a row and on nothing less, and resumes when it is back', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom('listed', 'absent', 'broken'), { maxLength: 14 }), (polls) => {
        const { i70, phone } = trackedRoad();
        const owed = [];
        let [misses, ended] = [0, false];
        for (const poll of polls) {
          const broken = poll === 'broken' ? [{ id: 'co:a', why: 'no text' }] : [];
          i70.poll({ ...readingOf(poll === 'listed' ? [crash('a')] : []), broken });
          misses = poll === 'absent' ? misses + 1 : 0;
          if (ended ? poll === 'listed' : misses === 2) owed.push((ended = !ended) ? 'ended a' : 'resumed a');
        }
        expect(phone.heard()).toEqual(owed);
      }),
    );
  });

  test('a closure that leaves the feed is not called open', () => {
    const { i70, phone } = trackedRoad([closure('a')]);
    i70.poll([]);
    i70.poll([]);
    expect(phone.words()).toEqual([
      'No longer tracked: Closure on I-70 westbound at Vail Pass | It is no longer tracked by the department. That does not confirm that the road is open.',
    ]);
  });

  test("the provider's word ends it at once, and once however long the row lingers", () => {
    const { i70, phone } = trackedRoad([closure('a')]);
    for (let n = 0; n < 3; n++) i70.poll([crash('a', { endReason: 'reopened', description: '' })]);
    expect(phone.messages()).toMatchObject([
      { reason: 'ended', title: 'I-70 westbound reopened at Vail Pass', urgent: true },
    ]);
    expect(i70.record('a')).toMatchObject({ status: 'ended', description: 'Two cars spun out.' });
  });

  test('an ended incident is readable for a week, then forgotten', () => {
    const { i70 } = trackedRoad();
    i70.poll([]);
    i70.poll([]);
    i70.poll([], { after: 7 * DAY });
    expect(i70.record('a').status).toBe('ended');
    i70.poll([]);
    expect(i70.records()).toEqual([]);
  });

  test('back within a day it is never new; after a day it is', () => {
    for (const [away, heard] of [
      [23, []],
      [25, ['new a']],
    ]) {
      const { i70 } = trackedRoad();
      const follower = i70.install({ routes: ['co:I-70'] });
      for (let n = 0; n < away * 3; n++) i70.poll([], { after: 20 * MINUTE });
      i70.poll([crash('a')]);
      expect(follower.heard()).toEqual(heard);
    }
  });

  test('when over half the rows are unreadable the poll has failed', () => {
    const { i70 } = trackedRoad(many(10));
    const broken = Array(6).fill({ id: null, why: 'lat: must be a number' });
    expect(i70.poll({ ...readingOf(many(4)), rowCount: 10, broken })).toEqual({
      ok: false,
      why: '6 of 10 rows could not be read, the first because of lat: must be a number',
    });
  });
});

describe('a collapse', () => {
  test('marks the absent, holds asOf, and lets changes through until the count recovers', () => {
    const { i70, phone } = trackedRoad([crash('a'), ...many(40)]);
    const { asOf } = i70.state.health;
    for (let n = 0; n < 5; n++) i70.poll([closure('a')]);
    expect(i70.record('r39')).toMatchObject({ status: 'active', unconfirmed: true });
    expect(
      freshnessOf([{ name: 'incidents', health: i70.state.health, failing: false, intervalMs: 2 * MINUTE }]),
    ).toEqual({
      asOf: iso(asOf),
      staleAfter: iso(asOf + 6 * MINUTE),
      complete: false,
      missing: [],
    });
    i70.poll([closure('a'), ...many(40)]);
    expect([i70.record('r39').unconfirmed, phone.heard()]).toEqual([false, ['updated a']]);
  });

  test('is believed after 90 polls', () => {
    const { i70, phone } = trackedRoad(many(40));
    for (let n = 0; n < 91; n++) i70.poll([]);
    expect(phone.heard()).toEqual([]);
    i70.poll([]);
    expect(phone.heard()).toEqual(['ended r39']);
  });

  test('is not suspected after a long gap, nor of plows', () => {
    const { i70 } = trackedRoad(many(40));
    expect(i70.poll([], { after: HOUR }).health.collapse).toBeNull();
    const plows = road(['plows']);
    plows.poll(Array.from({ length: 40 }, (_, n) => plowReport({ id: `co:${n}`, updatedAt: iso(DAWN) })));
    plows.poll([]);
    expect(plows.records()).toEqual([]);
  });
});

describe('planned events', () => {
  const nightly = {
    kind: 'weekly',
    rules: [{ days: [1, 2, 3, 4, 5], start: '21:00', end: '05:00' }],
    except: [],
  };
  const work = (changes = {}) =>
    crash('a', {
      type: 'construction',
      startAt: hoursOn(12),
      plannedEndAt: hoursOn(96),
      schedule: nightly,
      ...changes,
    });
  const listedIn = (i70) => feedsOf([...i70.state.entries.values()][0]);

  test('three nights of one job: one warning, one "new", and never an ending', () => {
    const { i70, phone } = trackedRoad([work()]);
    const follower = i70.install({ routes: ['co:I-70'] });
    const feeds = [];
    for (let n = 0; n < 3 * 72; n++) {
      i70.poll([work()], { after: 20 * MINUTE });
      if (listedIn(i70).join() !== feeds.at(-1)) feeds.push(listedIn(i70).join());
    }
    expect(feeds.filter((listed) => listed === 'incidents,planned-events')).toHaveLength(3);
    expect(phone.words()).toEqual([
      'Planned construction on I-70 westbound at Vail Pass | Scheduled to start at 9:00 PM. Two cars spun out.',
    ]);
    expect(phone.messages()[0].createdAt).toBe(iso(DAWN + 15 * HOUR + 2 * MINUTE));
    expect(follower.heard()).toEqual(['new a']);
  });

  test("the provider's word on whether work is in place overrides the schedule", () => {
    const { i70 } = trackedRoad([work({ inPlace: true })]);
    expect(listedIn(i70)).toEqual(['incidents', 'planned-events']);
    i70.poll([work({ inPlace: false })], { after: 18 * HOUR });
    expect(listedIn(i70)).toEqual(['planned-events']);
  });

  test('a night that is over dropping out of the feed is no change', () => {
    const windows = [
      { start: hoursOn(-8), end: hoursOn(-1) },
      { start: hoursOn(16), end: hoursOn(23) },
    ];
    const job = (from) =>
      work({ startAt: windows[from].start, schedule: { kind: 'windows', windows: windows.slice(from) } });
    const { i70, phone } = trackedRoad([job(0)]);
    i70.poll([job(1)]);
    expect(phone.heard()).toEqual([]);
  });

  test('dates given only in prose are never claimed to be in effect', () => {
    const { i70 } = trackedRoad([
      work({ startAt: hoursOn(-5), schedule: { kind: 'prose', text: 'Some nights in May' } }),
    ]);
    expect(listedIn(i70)).toEqual(['planned-events']);
  });
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { catchUp, HOUR, messageSchema, MINUTE, subjectOf } from '../index';
import { closure, crash, hoursOn, road, segment, ZONE } from '../testing/road';

const I70 = { routes: ['co:I-70'] };
const QUIET = { quietStart: '22:00', quietEnd: '06:00' };
const place = (mile) => ({ name: `Mile ${mile}`, lat: null, lon: null, mile });

function followed(prefs = {}, first = []) {
  const i70 = road();
  const phone = i70.install({ ...I70, ...prefs });
  i70.poll(first);
  return { i70, phone };
}

describe('new incidents', () => {
  test('what the first poll lists is not new, until it shuts the road', () => {
    const { i70, phone } = followed({}, [crash('old')]);
    i70.poll([crash('old', { description: 'Tow on the way.' }), crash('fresh')]);
    i70.poll([closure('old'), closure('fresh')]);
    expect(phone.heard()).toEqual(['new fresh', 'new old']);
  });

  test('route, type, direction and stretch must all match; the unknown is let through', () => {
    const routeOptions = { 'co:I-70': { direction: 'WB', stretch: { from: place(200), to: place(170) } } };
    const { i70, phone } = followed({ types: ['closure', 'hazard'], routeOptions });
    const hazard = (id, changes) => crash(id, { type: 'hazard', ...changes });
    i70.poll([
      hazard('lookalike', { routeId: 'co:I-270' }),
      crash('wrong-type'),
      hazard('other-way', { direction: 'EB' }),
      hazard('elsewhere', { startMile: 250 }),
      crash('crash-that-shuts-it', { isFullClosure: true }),
      hazard('both-ways', { direction: 'both' }),
      hazard('overlapping', { startMile: 250, endMile: 195 }),
      hazard('unplaced', { startMile: null, lat: null }),
    ]);
    expect(phone.heard()).toEqual([
      'new crash-that-shuts-it',
      'new both-ways',
      'new overlapping',
      'new unplaced',
    ]);
  });

  test('after a long gap only closures, chain control and the last hour are new', () => {
    const { i70, phone } = followed();
    const late = [
      crash('stale', { startAt: hoursOn(1) }),
      crash('recent', { startAt: hoursOn(4.5) }),
      closure('shut', { startAt: hoursOn(1) }),
      crash('chains', { type: 'chain_control', startAt: hoursOn(1) }),
    ];
    i70.now += 5 * HOUR;
    const newcomer = i70.install(I70);
    i70.poll(late);
    expect(phone.heard()).toEqual(['new recent', 'new shut', 'new chains']);
    expect(newcomer.heard()).toEqual([]);
  });

  test('the days of one job are new once', () => {
    const day = (id, from) =>
      crash(id, {
        jobId: 'co:job',
        schedule: { kind: 'windows', windows: [{ start: hoursOn(from), end: hoursOn(from + 1) }] },
      });
    const days = [day('monday', 1), day('tuesday', 3)];
    const { i70, phone } = followed({}, days);
    for (let n = 0; n < 15; n++) i70.poll(days, { after: 20 * MINUTE });
    expect(phone.heard()).toEqual(['new monday']);
  });

  test('a tracker who follows the route hears of a closure once', () => {
    const { i70, phone } = followed({ tracks: ['a'], routeOptions: { 'co:I-70': { conditions: true } } }, [
      crash('a'),
    ]);
    i70.poll([closure('a')]);
    expect(phone.heard()).toEqual(['updated a']);
  });

  test('the master switch stops everything', () => {
    const { i70, phone } = followed({ enabled: false, tracks: ['a'] }, [crash('a')]);
    i70.poll([closure('a'), closure('b')]);
    expect(phone.heard()).toEqual([]);
  });
});

describe('muting', () => {
  test('a crash muted by quiet hours is pushed when it shuts the road', () => {
    const { i70, phone } = followed(QUIET);
    i70.poll([crash('a')]);
    i70.poll([closure('a')]);
    expect(phone.heard()).toEqual(['new a (muted)', 'new a']);
  });

  test('a closure that has just lifted breaks quiet hours; its next change does not', () => {
    const { i70, phone } = followed({ ...QUIET, tracks: ['a'] }, [closure('a')]);
    i70.poll([crash('a')]);
    i70.poll([crash('a', { description: 'Moving again.' })]);
    expect(phone.heard()).toEqual(['updated a', 'updated a (muted)']);
  });

  test('hours for route alerts leave tracking alone', () => {
    const alertHours = { days: [1, 2, 3, 4, 5], start: '07:00', end: '09:00' };
    const { i70, phone } = followed({ alertHours, tracks: ['a'] }, [crash('a')]);
    i70.poll([crash('a', { description: 'Moving again.' }), crash('b')]);
    expect(phone.heard()).toEqual(['updated a', 'new b (muted)']);
  });
});

describe('wording', () => {
  test("the push is the answer, in the road's time, labelled for a phone elsewhere", () => {
    const { i70, phone } = followed({ tracks: ['a'] }, [closure('a', { plannedEndAt: hoursOn(1) })]);
    const away = i70.install({ tracks: ['a'], timeZone: 'America/Chicago' });
    i70.poll([closure('a', { plannedEndAt: hoursOn(3) })]);
    expect(phone.words()).toEqual([
      'I-70 westbound closed at Vail Pass | Reopening moved from 6:00 AM to 8:00 AM.',
    ]);
    expect(away.messages()[0].body).toBe('Reopening moved from 6:00 AM MST to 8:00 AM MST.');
  });

  test('a nightly closure reopens in the morning, not after its last night', () => {
    const windows = [0, 24, 48].map((hours) => ({ start: hoursOn(hours), end: hoursOn(hours + 1) }));
    const { i70, phone } = followed();
    i70.poll([closure('a', { schedule: { kind: 'windows', windows }, plannedEndAt: hoursOn(49) })]);
    expect(phone.messages()[0].body).toBe('Two cars spun out. Expected to reopen 6:00 AM.');
  });

  test('a change of chain level says what is now needed', () => {
    const rule = (level, requirement) =>
      crash('a', { type: 'chain_control', chainRule: { level, vehicles: 'all', requirement } });
    const { i70, phone } = followed({ tracks: ['a'] }, [rule('R-1', 'Chains or snow tires.')]);
    i70.poll([rule('R-2', 'Chains, except 4WD with snow tires.')]);
    expect(phone.messages()[0].body).toBe('Changed from R-1 to R-2: Chains, except 4WD with snow tires.');
  });

  test('whatever the feed says, title and body fit 1,000 bytes and the message fits a push', () => {
    const text = fc.string({ unit: 'binary', maxLength: 1500, size: 'max' });
    fc.assert(
      fc.property(text, text, text, (description, location, lanesAffected) => {
        const { i70, phone } = followed({ tracks: ['a'] }, [crash('a')]);
        i70.poll([closure('a', { description, location, lanesAffected, roadway: location })]);
        const [message] = phone.messages();
        expect(Buffer.byteLength(message.title + message.body)).toBeLessThanOrEqual(1000);
        expect(Buffer.byteLength(JSON.stringify(messageSchema.parse(message)))).toBeLessThan(3000);
      }),
      { numRuns: 50 },
    );
  });
});

describe('catching up', () => {
  const owed = (i70, seenAt, toldEnded = false) =>
    catchUp(i70.record('a'), { seenAt, toldEnded }, { now: i70.now, zone: ZONE }).map(
      ({ notice }) => notice.message,
    );

  test('a late Track is owed the message that earlier trackers got, under the same id', () => {
    const { i70, phone } = followed({ tracks: ['a'] }, [crash('a')]);
    const seenAt = i70.record('a').updatedAt;
    expect(owed(i70, seenAt)).toEqual([]);
    i70.poll([closure('a')]);
    expect(owed(i70, seenAt)).toMatchObject([{ id: phone.messages()[0].id, reason: 'updated' }]);
  });

  test('an id that was given up on and then turns up has resumed', () => {
    const { i70 } = followed({}, [crash('a')]);
    expect(owed(i70, '', true)).toMatchObject([{ reason: 'resumed' }]);
  });
});

describe("a route's conditions", () => {
  const watching = (options, first) =>
    followed({ routeOptions: { 'co:I-70': { conditions: true, ...options } } }, first);
  const both = (vail, floyd) => [
    segment('Vail Pass', vail, { startMile: 180, endMile: 195 }),
    segment('Floyd Hill', floyd, { startMile: 240, endMile: 250 }),
  ];

  test('one push for the route when it turns worse, and none for a repeat or a see-saw', () => {
    const { i70, phone } = watching({}, both('dry', 'dry'));
    for (const conditions of [
      ['snow', 'snow'],
      ['snow', 'snow'],
      ['dry', 'dry'],
      ['snow', 'blowing_snow'],
      ['snow', 'icy'],
    ])
      i70.poll(both(...conditions));
    expect(phone.words()).toEqual([
      'I-70: snow | Snow at Vail Pass. Snow at Floyd Hill.',
      'I-70: icy at Floyd Hill | Icy at Floyd Hill.',
    ]);
  });

  test('snow that spreads hours later is news, and more of it straight after is not', () => {
    const withGeorgetown = (floyd, georgetown) => [...both('snow', floyd), segment('Georgetown', georgetown)];
    const { i70, phone } = watching({}, withGeorgetown('dry', 'dry'));
    i70.poll(withGeorgetown('snow', 'dry'), { after: 7 * HOUR });
    i70.poll(withGeorgetown('snow', 'snow'), { after: HOUR });
    expect(phone.words()).toEqual(['I-70: snow at Floyd Hill | Snow at Floyd Hill.']);
  });

  test('the next storm is announced again', () => {
    const { i70, phone } = watching({}, both('snow', 'dry'));
    i70.poll(both('dry', 'dry'));
    i70.poll(both('snow', 'dry'), { after: 13 * HOUR });
    expect(phone.heard()).toEqual(['conditions']);
  });

  test('a stretch hears only of itself, even when the rest is already worse', () => {
    const { i70, phone } = watching({ stretch: { from: place(230), to: place(260) } }, both('dry', 'dry'));
    i70.poll(both('icy', 'dry'));
    i70.poll(both('icy', 'snow'));
    expect(phone.words()).toEqual(['I-70: snow at Floyd Hill | Snow at Floyd Hill.']);
  });

  test('closing and reopening are urgent, and "no report" reopens nothing', () => {
    const { i70, phone } = watching({}, both('snow', 'dry'));
    for (const vail of ['closed', 'unknown', 'closed', 'snow']) i70.poll(both(vail, 'dry'));
    i70.poll(both('icy', 'dry'));
    const [closed, opened, icy] = phone.messages();
    expect(phone.messages().map(({ body, urgent }) => [body, urgent])).toEqual([
      ['Closed at Vail Pass.', true],
      ['No longer reported closed at Vail Pass.', true],
      ['Icy at Vail Pass.', false],
    ]);
    expect([subjectOf(opened), subjectOf(icy) === subjectOf(closed)]).toEqual([subjectOf(closed), false]);
  });

  test('a closure reported as an incident is announced when it ends', () => {
    const { i70, phone } = watching({}, []);
    i70.poll([closure('a')]);
    i70.poll([closure('a', { endReason: 'reopened' })]);
    expect(phone.messages().map(({ title }) => title)).toEqual([
      'I-70 westbound closed at Vail Pass',
      'I-70 westbound: reported reopened at Vail Pass',
    ]);
  });

  test('nobody hears of conditions without asking', () => {
    const { i70, phone } = followed({}, both('dry', 'dry'));
    i70.poll(both('closed', 'icy'));
    expect(phone.heard()).toEqual([]);
  });
});

import { coverageOf } from './coverage';
import { routeReport } from './report';
import { summarize } from './summary';
import { AT, event, miles, segment, VIEW } from './testing/rows';

const feed = (fields = {}) => ({
  status: 'ready',
  standing: 'live',
  asOf: AT,
  complete: true,
  missing: [],
  ...fields,
});
const absent = (status) => ({ status, asOf: undefined, complete: false });
function summary(events, segments, options = {}, conditions = {}) {
  const found = summarize(
    routeReport(events, segments, options),
    coverageOf({ incidents: feed(), conditions: feed(conditions) }),
    VIEW,
  );
  return { ...found, line: found.parts.join(' · ') };
}

const closure = (fields) => event({ type: 'closure', isFullClosure: true, ...fields });
const chains = (level, vehicles, requirement = 'Chains on.') =>
  event({ type: 'chain_control', chainRule: { level, vehicles, requirement } });

describe("a route's line", () => {
  it('says where it is closed, what a car needs and the worst surface', () => {
    const segments = [segment({ condition: 'snow' }), segment({ condition: 'icy' })];
    expect(summary([closure(), chains('R-2', 'all')], segments)).toMatchObject({
      line: 'Closed at Vail Pass · chains required · icy',
      carNeeds: ['R-2: Chains on.'],
    });
  });

  it('joins the two carriageways of one closure, and names the direction of a lone one', () => {
    const east = closure({ direction: 'EB', location: 'between Watkins and Limon' });
    const west = closure({ direction: 'WB', location: 'between Limon and Watkins' });
    expect(summary([east, west], []).line).toBe('Closed between Watkins and Limon');
    expect(summary([west], []).line).toBe('Closed westbound between Limon and Watkins');
    expect(summary([east, west, closure(), closure({ location: 'Dotsero' })], []).line).toBe(
      'Closed between Watkins and Limon, at Vail Pass, and in 1 more place',
    );
  });

  it('keeps what trucks need apart from what cars need', () => {
    const trucks = chains('Commercial chain law', 'commercial');
    expect(summary([trucks], [])).toMatchObject({ line: 'Chains for trucks', carNeeds: [] });
    const cars = chains('Traction law', 'passenger', 'Snow tires.');
    expect(summary([trucks, cars, { ...cars, id: 'co:again' }], [])).toMatchObject({
      line: 'Chains or traction tires required',
      carNeeds: ['Traction law: Snow tires.'],
    });
  });

  it('closes a pass only for the direction that its restriction names', () => {
    const pass = segment({
      condition: 'closed',
      secondary: ['snow'],
      restrictions: [{ direction: 'EB', kind: 'closed', text: 'Pass closed' }],
    });
    expect(summary([], [pass]).line).toBe('Closed eastbound at Vail Pass · snow');
    expect(summary([], [pass], { direction: 'WB' }).line).toBe('Snow');
  });

  it('says once what an incident and its section both report', () => {
    const restrictions = [{ direction: 'both', kind: 'chains', text: 'R-2: Chains on.' }];
    const shut = (name, at) => segment({ name, condition: 'closed', restrictions, ...at });
    const segments = [shut('Vail to Frisco', miles(176, 203)), shut('Limon to Genoa', miles(359, 363))];
    expect(summary([closure(miles(190)), chains('R-2', 'all')], segments)).toMatchObject({
      line: 'Closed at Vail Pass, and from Limon to Genoa · chains required',
      carNeeds: ['R-2: Chains on.'],
    });
  });

  it('covers only the stretch, and whatever has no known position', () => {
    const end = (mile) => ({ name: 'End', lat: null, lon: null, mile });
    const events = [closure(miles(300)), event({ type: 'hazard', ...miles(170, 181) }), event()];
    expect(summary(events, [], { stretch: { from: end(180), to: end(200) } }).line).toBe('2 incidents');
  });

  it('never lets an unknown surface pass for a clear one', () => {
    expect(summary([], [segment(), segment({ condition: 'unknown' })]).line).toBe('Some conditions unknown');
  });
});

describe('with nothing to report', () => {
  it('says so as of the oldest feed', () => {
    expect(summary([], [segment()]).line).toBe('No reported problems as of 5:02 AM');
    expect(summary([], [], {}, { asOf: '2026-11-09T12:00:00.000Z' }).line).toBe(
      'No reported problems as of 5:00 AM',
    );
    expect(summary([], [], {}, absent('unpublished')).line).toBe('No reported problems as of 5:02 AM');
  });

  it.each([
    [absent('loading'), 'Checking…'],
    [absent('unavailable'), 'Some reports are missing'],
    [{ complete: false }, 'Some reports are missing'],
    [{ standing: 'stale' }, 'Not updated since 5:02 AM'],
    [{ standing: 'offline' }, 'Not updated since 5:02 AM'],
    [{ standing: 'failing' }, 'Not updated since 5:02 AM'],
  ])('claims nothing when a feed is %j', (conditions, line) => {
    expect(summary([], [], {}, conditions).line).toBe(line);
  });
});

it('puts the doubt beside a problem that it can still report', () => {
  expect(summary([event()], [], {}, { standing: 'stale' })).toMatchObject({
    line: 'Collision',
    caveat: 'Not updated since 5:02 AM',
  });
});

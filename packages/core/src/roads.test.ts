import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseRoad, roadSearch, routeList } from './index';

const COLORADO = {
  regionId: 'co',
  postal: 'CO',
  statePrefix: 'CO ',
  routes: new Set(['I-70', 'US-50', 'SR-9', 'SR-9W']),
};

describe('road names', () => {
  test.each([
    ['I-70W', 'co:I-70', 'I-70', 'WB'],
    ['i70 eastbound', 'co:I-70', 'I-70', 'EB'],
    ['WB Interstate 70', 'co:I-70', 'I-70', 'WB'],
    ['I–70', 'co:I-70', 'I-70', 'unknown'],
    ['070', 'co:I-70', 'I-70', 'unknown'],
    ['U.S. Hwy 550 N', 'co:US-550', 'US-550', 'NB'],
    ['Highway 50', 'co:US-50', 'US-50', 'unknown'],
    ['CO-9S', 'co:SR-9', 'CO 9', 'SB'],
    ['CO 9W', 'co:SR-9W', 'CO 9W', 'unknown'],
    ['State Route 70', 'co:SR-70', 'CO 70', 'unknown'],
    ['Hwy 97C', 'co:SR-97C', 'CO 97C', 'unknown'],
    ['I-70 Business', null, 'I-70 Business', 'unknown'],
    ['County Road 70', null, 'County Road 70', 'unknown'],
    ['70th St', null, '70th St', 'unknown'],
    ['700 Main Street', null, '700 Main Street', 'unknown'],
    ['  Guanella   Pass Rd ', null, 'Guanella Pass Rd', 'unknown'],
  ])('%s is %s', (name, routeId, roadway, direction) => {
    expect(parseRoad(name, COLORADO)).toEqual({ routeId, roadway, direction });
  });

  const spelling = fc.record({
    system: fc.constantFrom(
      ['I', 'I'],
      ['I', 'Interstate'],
      ['US', 'US'],
      ['US', 'U.S.'],
      ['US', 'US Route'],
      ['SR', 'SR'],
      ['SR', 'CO'],
      ['SR', 'State Highway'],
    ),
    gap: fc.constantFrom('', ' ', '-', '  ', ' - '),
    number: fc.integer({ min: 1, max: 999 }),
    recase: fc.constantFrom('toLowerCase', 'toUpperCase', 'toString'),
  });

  test('every spelling gives the same route, and a search in that spelling finds it and no lookalike', () => {
    fc.assert(
      fc.property(spelling, ({ system: [key, words], gap, number, recase }) => {
        const name = ` ${words}${gap}${number} `[recase]();
        const { routeId, roadway } = parseRoad(name, COLORADO);
        expect(routeId).toBe(`co:${key}-${number}`);
        expect(parseRoad(roadway, COLORADO).routeId).toBe(routeId);
        const finds = (id) => roadSearch(name)(id, () => `near ${name}`);
        expect(
          [routeId, `${routeId}0`, `co:${key}-8${number}`, `co:${key === 'I' ? 'US' : 'I'}-${number}`].map(
            finds,
          ),
        ).toEqual([true, false, false, false]);
      }),
    );
  });

  test('no text makes the parser or the search throw', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(parseRoad(text, COLORADO).routeId ?? 'co:I-1').toMatch(/^co:(I|US|SR)-\d+[A-Z]*$/);
        expect(typeof roadSearch(text)(null, () => text)).toBe('boolean');
      }),
    );
  });

  test('the route list is grouped and in number order', () => {
    expect(routeList(COLORADO, ['co:I-225', 'co:I-70', 'co:US-6']).map(({ label }) => label)).toEqual([
      'I-70',
      'I-225',
      'US-6',
      'US-50',
      'CO 9',
      'CO 9W',
    ]);
  });
});

describe('search', () => {
  const rows = [
    ['ca:I-80', 'I-80 Donner Summit'],
    ['ca:I-880', 'I-880 Oakland, near I-80'],
    ['ca:US-50', 'US-50 Echo Summit'],
    [null, 'County Road 80'],
  ];
  test.each([
    ['80', ['ca:I-80']],
    ['80 donner', ['ca:I-80']],
    ['80 echo', []],
    ['80E', ['ca:I-80']],
    ['SUMMIT', ['ca:I-80', 'ca:US-50']],
    ['interstate', ['ca:I-80', 'ca:I-880']],
    ['county road 80', [null]],
    ['  ', ['ca:I-80', 'ca:I-880', 'ca:US-50', null]],
  ])('"%s"', (query, found) => {
    const matches = roadSearch(query);
    expect(rows.filter(([id, words]) => matches(id, () => words)).map(([id]) => id)).toEqual(found);
  });
});

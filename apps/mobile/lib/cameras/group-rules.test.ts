import fc from 'fast-check';
import {
  moved,
  nameFault,
  renamed,
  unlisted,
  withCamera,
  withGroup,
  withoutCameras,
  withoutGroup,
} from './group-rules';

const createdAt = '2026-01-05T08:00:00.000Z';
const named = (...names) =>
  names.reduce((groups, name) => withGroup(groups, { id: name, name, createdAt }), []);
const holding = (ids) => ids.reduce((groups, id) => withCamera(groups, 'A', id), named('A', 'B'));

it.each([
  ['', 'empty'],
  [' \t\u200b ', 'empty'],
  ['x', null],
  [` ${'x'.repeat(40)} `, null],
  ['🚗'.repeat(40), null],
  ['x'.repeat(41), 'long'],
  ['  CANYON   commute', 'taken'],
  ['CanyonCommute', 'taken'],
  ['Can\u0303on', 'taken'],
  ['Canyon commute 2', null],
])('judges the name %j', (name, fault) => {
  expect(nameFault(named('Canyon commute', 'Cañon'), name)).toBe(fault);
});

it("lets a group respell its own name, but not take another's", () => {
  expect(renamed(named('Work', 'Ski'), 'Work', ' WORK ')[0].name).toBe('WORK');
  expect(renamed(named('Work', 'Ski'), 'Work', 'ski')[0].name).toBe('Work');
});

it('keeps the first 30 different cameras, in the order added', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(60).map(String), { maxLength: 90, size: 'max' }), (ids) => {
      expect(holding(ids).map(({ cameraIds }) => cameraIds)).toEqual([[...new Set(ids)].slice(0, 30), []]);
    }),
  );
});

it('moves one group and leaves the rest in order', () => {
  const order = (id, to) =>
    moved(named('A', 'B', 'C'), id, to)
      .map(({ name }) => name)
      .join('');
  expect([order('A', 1), order('C', 0), order('B', -1), order('A', 9)]).toEqual(['BAC', 'CAB', 'BAC', 'BCA']);
});

it('keeps names valid and positions unbroken, whatever is done', () => {
  const id = fc.nat(4).map(String);
  const name = fc.string({ unit: fc.constantFrom('a', 'A', ' ', 'b'.repeat(21)), maxLength: 3 });
  const edit = fc.oneof(
    name.map((name) => (groups, step) => withGroup(groups, { id: String(step), name, createdAt })),
    fc.tuple(id, name).map((args) => (groups) => renamed(groups, ...args)),
    fc.tuple(id, fc.integer({ min: -1, max: 6 })).map((args) => (groups) => moved(groups, ...args)),
    id.map((id) => (groups) => withoutGroup(groups, id)),
  );
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 30, size: 'max' }), (edits) => {
      const groups = edits.reduce((groups, apply, step) => apply(groups, step), []);
      expect(groups.map(({ position }) => position)).toEqual([...groups.keys()]);
      expect(new Set(groups.map(({ name }) => name.toLowerCase().replaceAll(' ', ''))).size).toBe(
        groups.length,
      );
      for (const { name } of groups) expect(name).toMatch(/^\S(.{0,38}\S)?$/);
    }),
  );
});

it("never counts another region's camera as gone", () => {
  const groups = holding(['co:1', 'wa:1', 'co:2', 'cox:3']);
  const gone = unlisted(groups, 'co', new Set(['co:2']));
  expect(withoutCameras(groups, gone)[0].cameraIds).toEqual(['wa:1', 'co:2', 'cox:3']);
});

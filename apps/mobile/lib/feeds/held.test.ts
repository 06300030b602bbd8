import fc from 'fast-check';
import { applyReply } from './held';

const HEADER = { asOf: '', staleAfter: '', complete: true, missing: [], version: 'v', unreadable: 0 };
const lists = fc.uniqueArray(
  fc.record({ id: fc.constantFrom(...'abcdefgh'), text: fc.constantFrom('icy', 'dry') }),
  {
    selector: ({ id }) => id,
  },
);
const sorted = (rows) => [...rows].sort((a, b) => a.id.localeCompare(b.id));
const twinIn = (rows, row) => rows.find(({ id, text }) => id === row.id && text === row.text);

test('any run of changes or whole feeds ends as the last feed, and unchanged rows keep their identity', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(lists, fc.boolean())), (steps) => {
      let held = applyReply(undefined, { ...HEADER, data: [] });
      for (const [rows, isWhole] of steps) {
        const before = held.rows;
        const changed = rows.filter((row) => !twinIn(before, row));
        const removed = before.map(({ id }) => id).filter((id) => !rows.some((row) => row.id === id));
        held = applyReply(held, { ...HEADER, ...(isWhole ? { data: rows } : { changed, removed }) });
        expect(sorted(held.rows)).toEqual(sorted(rows));
        for (const row of held.rows) expect(twinIn(before, row) ?? row).toBe(row);
      }
    }),
  );
});

test('a feed with an unreadable row is no base for changes', () => {
  expect(applyReply(undefined, { ...HEADER, data: [{ id: 'a' }], unreadable: 1 }).version).toBeNull();
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { xmlRows } from './xml';

const read = (xml: string | Buffer, encoding?: string) =>
  xmlRows({ body: Buffer.from(xml), headers: {} }, { root: 'data', row: 'row', encoding });

const WHOLE =
  '<data><group><row ID = "7"><at><name> A &amp; B </name><note><![CDATA[<b>]]></note></at><t>1</t><t>2</t><none/></row></group></data>';

test('a row is its attributes and its innermost elements', async () => {
  expect(await read(WHOLE)).toEqual([{ ID: '7', name: 'A & B', note: '<b>', t: '1\n2', none: '' }]);
});

test('a document cut off at any point is refused', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(WHOLE.length - 1), async (length) => {
      await expect(read(WHOLE.slice(0, length))).rejects.toThrow();
    }),
  );
});

test('an error page is refused, and an empty feed is not', async () => {
  await expect(read('<html><body>Down</body></html>')).rejects.toThrow('expected <data> but got <html>');
  expect(await read('<data/>')).toEqual([]);
});

test('Latin-1 is decoded, and a stray control character costs nothing', async () => {
  const body = Buffer.from('<data><row><a>Cañada</a><b>x\u0002</b></row></data>', 'latin1');
  expect(await read(body, 'latin1')).toMatchObject([{ a: 'Cañada' }]);
});

test('other work runs while a long file is read, and no character is split', async () => {
  let ran = false;
  setImmediate(() => (ran = true));
  const rows = await read(`<data>${'<row><a>ééééééééééé</a></row>'.repeat(9000)}</data>`);
  expect(ran).toBe(true);
  expect(new Set(rows.map(({ a }) => a))).toEqual(new Set(['ééééééééééé']));
});

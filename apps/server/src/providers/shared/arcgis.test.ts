import { expect, test } from 'vitest';
import { fakePoll } from '../testing/poll';
import { arcgisFeatures } from './arcgis';

const read = (page: (offset: number) => object | string) =>
  arcgisFeatures(
    fakePoll('2026-01-05T08:00:00Z', (url) => page(Number(url.searchParams.get('resultOffset')))),
    'https://gis.example/0',
  );
const MORE = { exceededTransferLimit: true };

test('pages are followed wherever the flag sits', async () => {
  const pages = [{ features: ['a'], ...MORE }, { features: ['b'], properties: MORE }, { features: ['c'] }];
  expect(await read((offset) => pages[offset]!)).toEqual(['a', 'b', 'c']);
  expect(await read(() => ({ features: [] }))).toEqual([]);
});

test.each<[string, (offset: number) => object | string, RegExp]>([
  ['an error sent as success', () => ({ error: { code: 400, message: 'Bad' } }), /400: Bad/],
  ['a wrong shape', () => ({}), /features/],
  ['a cut-off body', () => '{"features":[', /JSON/],
  ['a lost page', (offset) => (offset ? { features: [] } : { features: [1], ...MORE }), /lost the page/],
  ['endless pages', () => ({ features: [1], ...MORE }), /over 25 pages/],
])('%s fails the poll', async (_, page, message) => {
  await expect(read(page)).rejects.toThrow(message);
});

import { expect, test } from 'vitest';
import { readSource } from './testing/read';

const HEADER = 'index,locationName,route,direction,milepost,inService,currentImageURL\n';

test('a camera is known by its district and image, and a bad row costs only itself', async () => {
  const rows =
    '1,"Oak Rd, west",I-80,Median,Not Reported,false,https://cams.example/a/oak.jpg\n2,Elm,I-80,,1,true,none\n';
  const { reports, broken, urls } = await readSource('cameras-3', HEADER + rows);
  expect(reports).toMatchObject([
    { value: { id: 'ca:3-oak', name: 'Oak Rd, west', direction: 'unknown', mile: null, disabled: true } },
  ]);
  expect(broken).toHaveLength(1);
  expect(urls[0]?.pathname).toBe('/data/d3/cctv/cctvStatusD03.csv');
});

test.each(['<html>Down</html>', '', `${HEADER}1,Oak Rd,I-`])('%j fails the poll', async (body) => {
  await expect(readSource('cameras-3', body)).rejects.toThrow('the camera list');
});

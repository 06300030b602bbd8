import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { UpstreamError } from '../provider';
import { fakePoll, fakeSite } from '../testing/poll';
import { noaa, NOAA_URLS, noaaNation } from '.';

const STATE = noaa(NOAA_URLS)({
  ...fakeSite('wa', 'America/Los_Angeles'),
  bounds: { south: 45.5, west: -124.8, north: 49, east: -116.9 },
});
const NATION = noaaNation(NOAA_URLS)(fakeSite('us', 'UTC'));

async function read(sources: typeof STATE, feed: string, reply: Parameters<typeof fakePoll>[1]) {
  const poll = fakePoll('2026-02-01T03:00:00Z', reply);
  const { reports } = await sources.find(({ id }) => id === feed)!.read(poll);
  return { values: reports.map(({ value }) => value), urls: poll.urls };
}

describe('alerts', () => {
  const alert = (id: string, more = {}) => ({
    properties: {
      id,
      status: 'Actual',
      messageType: 'Alert',
      event: 'Winter Storm Warning',
      severity: 'Severe',
      effective: '2026-01-31T10:00:00-08:00',
      expires: '2026-01-31T20:00:00-08:00',
      ...more,
    },
  });
  const alerts = (sources: typeof STATE, ...features: unknown[]) =>
    read(sources, 'weather-alerts', () => ({ features }));

  test('a warning lasts until the hazard ends, and its text is unwrapped except for tables', async () => {
    const description = '* WHAT...Snow,\nheavy at times.\n- Gusts < 40.\n\nPass     Inches\nStevens  12';
    const row = alert('a', { ends: '2026-02-02T04:00:00-08:00', description, instruction: 'Carry\nchains.' });
    const { values, urls } = await alerts(STATE, row);
    expect(urls[0]?.search).toBe('?area=WA&status=actual');
    expect(values).toMatchObject([
      {
        headline: 'Winter Storm Warning',
        severity: 'severe',
        onset: '2026-01-31T18:00:00.000Z',
        expires: '2026-02-02T12:00:00.000Z',
        text: '* WHAT...Snow, heavy at times.\n- Gusts < 40.\n\nPass     Inches\nStevens  12\n\nCarry chains.',
      },
    ]);
  });

  test('test, canceled, upgraded and replaced messages are left out', async () => {
    const { values } = await alerts(
      STATE,
      alert('test', { status: 'Test' }),
      alert('cancel', { messageType: 'Cancel' }),
      alert('can', { parameters: { VTEC: ['/O.CAN.KSEW.WS.A.0001/'] } }),
      alert('upg', { parameters: { VTEC: ['/O.UPG.KSEW.WS.A.0001/'] } }),
      alert('old'),
      alert('new', { references: [{ identifier: 'old' }] }),
    );
    expect(values.map(({ id }) => id)).toEqual(['wa:new']);
  });

  test('the nation lists winter alerts only', async () => {
    const { values, urls } = await alerts(NATION, alert('a'), alert('b', { event: 'Gale Warning' }));
    expect(urls[0]?.search).toBe('?status=actual');
    expect(values.map(({ id }) => id)).toEqual(['us:a']);
  });
});

describe('snowfall', () => {
  const HEADER =
    '! PROVISIONAL\nStation_Id|Name|Latitude|Longitude|Elevation|Physical_Element|DateTime_Report(UTC)|Amount|Amount_Units|Duration|Duration_Units|Zip_Code|\n';
  const line = (station: string, zip: string, inches: number, time = '2026-01-31 15:00') =>
    `${station}|900 feet|snowfall|${time}|${inches.toFixed(3)}|in|24.000|hours|${zip}|\n`;
  const SUMMIT = 'SUMW1|SUMMIT #2 "OLD"|47.4|-121.4';

  /** February's folder doesn't exist yet, and January's newest file is empty. */
  function snowfall(sources: typeof STATE, newer: string, older = '') {
    const files: Record<string, string> = { 2026013118: '', 2026013112: newer, 2026013106: older };
    return read(sources, 'snowfall', ({ pathname }) => {
      if (pathname.includes('/202602/')) throw new UpstreamError('not found', 404);
      const hour = /_(\d{10})_e/.exec(pathname)?.[1];
      if (hour) return HEADER + files[hour];
      return Object.keys(files)
        .map((name) => `<a href="snowfall_${name}_e.txt">`)
        .join('');
    });
  }

  const STATIONS = [
    line('WA-KT-1|EASTON 1.2 NNW, WA|47.2|-121.2', '', 3),
    line(SUMMIT, '98068', 0.001),
    line('DRYW1|DRY FLAT|47.0|-119.0', '98823', 0),
    line('BADW1|SLIPPED POINT|47.0|-119.0', '98823', 250),
    line('MEAO3|MEADOW|45.6|-118.4', '97859', 5),
    line('CAN-BC-1|SOOKE 1.0 N, CA|48.4|-123.7', '', 9),
  ].join('');

  test("a state has its own stations, and the nation none of Canada's", async () => {
    expect((await snowfall(STATE, STATIONS)).values).toMatchObject([
      {
        stationName: 'Easton 1.2 NNW, WA',
        inches: 3,
        periodHours: 24,
        observedAt: '2026-01-31T15:00:00.000Z',
      },
      { stationName: 'Summit #2 "Old", WA', inches: 0.001 },
    ]);
    expect((await snowfall(NATION, STATIONS)).values).toMatchObject([
      { inches: 3 },
      { inches: 0.001 },
      { inches: 5 },
    ]);
  });

  test("a station's latest report stands, even a zero, and reports are never added up", async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(3), fc.nat(30), async (later, earlier) => {
        const older = line(SUMMIT, '98068', earlier, '2026-01-31 03');
        const { values } = await snowfall(STATE, line(SUMMIT, '98068', later), older);
        expect(values).toMatchObject(later > 0 ? [{ inches: later }] : []);
      }),
      { seed: 511, numRuns: 30 },
    );
  });
});

describe('radar', () => {
  const capabilities = (attribute: string) =>
    `<WMS_Capabilities><Layer><Layer><Dimension name="time" ${attribute}>2026-02-01T02:54:00.000Z,2026-02-01T02:56:00.000Z</Dimension></Layer></Layer></WMS_Capabilities>`;

  test.each([
    ['default="2026-02-01T02:58:00Z"', '2026-02-01T02:58:00.000Z'],
    ['', '2026-02-01T02:56:00.000Z'],
  ])('with "%s" the tiles name the frame %s', async (attribute, frameAt) => {
    const tileUrl = expect.stringContaining(
      `time=${encodeURIComponent(frameAt)}&bbox={minX},{minY},{maxX},{maxY}`,
    );
    expect((await read(STATE, 'radar', () => capabilities(attribute))).values).toMatchObject([
      { frameAt, tileUrl },
    ]);
  });
});

test('the severity index has its issue time, or none in fair weather', async () => {
  const index = async (...features: unknown[]) =>
    (await read(STATE, 'severity-index', () => ({ features }))).values;
  expect(await index({ attributes: { issue_time: '2026-02-01 0116Z' } })).toMatchObject([
    { issuedAt: '2026-02-01T01:16:00.000Z', imageUrl: expect.stringContaining('.png?issue=1769908560000') },
  ]);
  expect(await index()).toMatchObject([{ issuedAt: null }]);
});

test.each(STATE.map(({ id }) => id))(
  'an error in place of %s is a failure, never an empty list',
  async (feed) => {
    await expect(read(STATE, feed, () => ({ error: { code: 500 } }))).rejects.toThrow();
  },
);

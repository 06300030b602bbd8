import { iso, MINUTE } from '@roads/core';
import { SAMPLE_REGION_INFO } from '@roads/sample';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { backend, BackendError } from '@/lib/api';
import { eraseFeeds } from '@/lib/feeds/cache';
import { queryClient } from '@/lib/feeds/client';
import { useSettings } from '@/lib/stores/settings';
import { alertRow, HOSTILE, NOW } from '@/lib/weather/testing/rows';
import { advance, renderApp } from '@/testing/render-app';
import { WeatherScreen } from './WeatherScreen';

const FRAME = { id: 'sample:radar', frameAt: iso(NOW - 4 * MINUTE), tileUrl: '/{z}/{x}/{y}.png', echoes: [] };

const { feed, regions } = backend;
/** On iOS every tab is mounted, and the others show warnings and failures too. */
const page = () => within(screen.UNSAFE_getByType(WeatherScreen));
const rows = (name) => page().queryAllByRole('button', { name });
async function press(name) {
  fireEvent.press(rows(name)[0]);
  await advance();
}

/** Opens the weather screen on the sample, with some feeds ("region/feed") replaced by rows or an error. */
async function openWeather(feeds = {}, region = {}) {
  jest.spyOn(backend, 'regions').mockImplementation(async () => {
    const { server } = await regions();
    return { data: [{ ...SAMPLE_REGION_INFO, ...region }], server: { ...server, now: iso(NOW) } };
  });
  jest.spyOn(backend, 'feed').mockImplementation(async (regionId, name) => {
    const data = name === 'radar' ? [FRAME] : feeds[`${regionId}/${name}`];
    if (data instanceof Error) throw data;
    const reply = await feed('sample', name, null);
    return { ...reply, ...(data && { data }), asOf: iso(NOW), staleAfter: iso(NOW + 45 * MINUTE) };
  });
  await renderApp('/more/weather');
  await advance();
  await advance();
}

beforeEach(async () => {
  queryClient.clear();
  await eraseFeeds();
  useSettings.setState({ units: 'imperial' });
});

it('acceptance check 11: the alerts feed returns one warning, and the screen lists its event and expiry', async () => {
  await openWeather({ 'sample/weather-alerts': [alertRow('Winter Storm Warning')] });
  expect(page().getByText('Winter Storm Warning')).toBeOnTheScreen();
  expect(page().getByText(/^Until Jan 6, 8:00 AM/)).toBeOnTheScreen();
  expect(rows(/^Winter Storm Warning\. Severe\. .* Donner Summit$/)).toHaveLength(1);
});

it('opens hostile alert text escaped, in a web view with scripts off', async () => {
  await openWeather({ 'sample/weather-alerts': [alertRow('Blizzard Warning', { text: HOSTILE })] });
  await press(/^Blizzard Warning/);
  const { source, javaScriptEnabled } = screen.getByTestId('webview').props;
  expect(javaScriptEnabled).toBe(false);
  expect(source.html).toContain('gusts &lt; 50 &amp; rising');
  expect(source.html).not.toMatch(/<script|<img/);
});

it('lets one card fail alone, and never reads a failure as no alerts', async () => {
  await openWeather({ 'sample/weather-alerts': new BackendError('Down', 503) });
  expect(page().getAllByText('Data unavailable, retry')).toHaveLength(1);
  expect(page().queryByText(/^No current watches/)).toBeNull();
  expect(page().getAllByText('Live')).toHaveLength(3);
  expect(page().getByText(/^Scanned 7:56 AM/)).toBeOnTheScreen();
  expect(page().getByTestId('url-tile').props.urlTemplate).toBe(FRAME.tileUrl);
});

it("reads the nation's lists from a region that isn't on offer, a few rows at a time", async () => {
  const many = Array.from({ length: 300 }, (_, index) =>
    alertRow('Ice Storm Warning', { id: `us:${index}` }),
  );
  await openWeather({ 'us/weather-alerts': [alertRow('Flood Warning'), ...many] }, { nationId: 'us' });
  await press('Nationwide');
  expect(rows(/^Ice Storm Warning/)).toHaveLength(5);
  await press('Show 20 of 295 more weather alerts');
  expect(rows(/^Ice Storm Warning/)).toHaveLength(25);
  await press(/^Ice Storm Warning/);
  expect(screen.getByTestId('webview').props.source.html).toContain('Two feet of snow.');
});

it('shows depths in the chosen units, and a severity map that has no issue time or fails to load', async () => {
  const report = (stationName, inches) => ({
    id: stationName,
    stationName,
    inches,
    periodHours: 24,
    observedAt: iso(NOW),
  });
  await openWeather({
    'sample/snowfall': [report('Colfax', 0.001), report('Kirkwood', 10)],
    'sample/severity-index': [{ id: 'sample:severity', imageUrl: 'data:,', issuedAt: null }],
  });
  const depths = () =>
    page()
      .getAllByText(/^(Trace|[\d.]+ (in|cm))$/)
      .map(({ props }) => props.children);
  expect(depths()).toEqual(['10 in', 'Trace']);
  act(() => useSettings.setState({ units: 'metric' }));
  expect(depths()).toEqual(['25.4 cm', 'Trace']);
  expect(page().getByText('No issue time given')).toBeOnTheScreen();
  fireEvent(screen.getByTestId('severity-map'), 'error', { nativeEvent: { error: 'Not found' } });
  expect(page().getByText('Image unavailable')).toBeOnTheScreen();
});

it('tells a Canadian region that the feeds cover the US only', async () => {
  await openWeather({}, { country: 'CA', nationId: null });
  expect(page().getByText('These weather feeds cover the US only')).toBeOnTheScreen();
  expect(page().queryByText('Snowfall reports')).toBeNull();
});

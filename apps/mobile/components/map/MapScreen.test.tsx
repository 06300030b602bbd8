import { act, fireEvent, screen } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { addNetworkStateListener } from 'expo-network';
import { backend, BackendError } from '@/lib/api';
import { clearCache } from '@/lib/feeds';
import { queryClient } from '@/lib/feeds/client';
import { useLayers } from '@/lib/map/layers';
import { useSettings } from '@/lib/stores/settings';
import { advance, renderApp } from '@/testing/render-app';

const maps = jest.requireMock('react-native-maps');
maps.Polygon ??= maps.Overlay;

const CAMERA = /^Camera, /;
const pinLabels = () => screen.queryAllByTestId('marker').map(({ props }) => props.accessibilityLabel);
const press = async (target) => {
  fireEvent.press(target, { nativeEvent: {} });
  await advance();
};
const pressButton = (name) => press(screen.getByRole('button', { name }));
const pressPin = (label) =>
  press(screen.getAllByTestId('marker').find(({ props }) => label.test(props.accessibilityLabel)));

/** As the native map reports the end of a pinch. */
const lookAt = (latitude, longitude, span = 0.05) =>
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {
    latitude,
    longitude,
    latitudeDelta: span,
    longitudeDelta: span,
  });

const setConnected = (isConnected) =>
  act(() => addNetworkStateListener.mock.calls.forEach(([listener]) => listener({ isConnected })));

const failFeeds = (status, only) => {
  const { feed } = backend;
  jest.spyOn(backend, 'feed').mockImplementation(async (regionId, name, since) => {
    if (only && name !== only) return feed(regionId, name, since);
    throw new BackendError('The feed failed', status);
  });
};

const spies = () => [backend.feed].filter(jest.isMockFunction);

afterEach(() => {
  spies().forEach((spy) => spy.mockRestore());
  act(() =>
    useLayers.setState({ incidents: true, conditions: true, cameras: true, plows: true, radar: false }),
  );
});

describe('the map', () => {
  it('acceptance check 8: offline with a warm cache, it shows the cached pins and the banner', async () => {
    await renderApp();
    await advance(2000);
    const pins = pinLabels();
    expect(pins.join()).toMatch(/closed|full closure/);
    expect(screen.getByText('Sample storm · updated just now')).toBeOnTheScreen();

    screen.unmount();
    queryClient.clear();
    failFeeds(null);
    await renderApp();
    setConnected(false);
    await advance(5000);
    expect(pinLabels()).toEqual(pins);
    expect(screen.getAllByTestId('polyline')).toHaveLength(32);
    expect(screen.getByText(/^Last updated .*\d:\d\d [AP]M/)).toBeOnTheScreen();
    setConnected(true);
  });

  it('names a layer that failed with nothing saved, and draws it after a retry', async () => {
    await renderApp();
    failFeeds(503, 'conditions');
    await act(clearCache);
    await advance(10_000);
    expect(screen.getByText('Data unavailable, retry')).toBeOnTheScreen();
    expect(screen.getByText('Missing from the map: conditions.')).toBeOnTheScreen();

    backend.feed.mockRestore();
    await pressButton('Retry');
    expect(screen.getAllByTestId('polyline')).toHaveLength(32);
  });

  it('switches a layer with its chip, and says when the incidents are hidden', async () => {
    await renderApp();
    await pressButton('Conditions, 32');
    await pressButton(/^Incidents, \d+$/);
    expect(screen.queryAllByTestId('polyline')).toEqual([]);
    expect(pinLabels().filter((label) => !/camera|plow/i.test(label))).toEqual([]);
    expect(screen.getByText('Incidents are hidden')).toBeOnTheScreen();
  });

  it("opens a camera from its callout's picture", async () => {
    const app = await renderApp();
    lookAt(38.9, -121.07);
    await pressPin(CAMERA);
    await pressButton(/^Open camera, Auburn/);
    expect(decodeURIComponent(app.getPathname())).toBe('/camera/sample:camera-i-80-auburn');
  });

  it("tells a plow's age and a road's condition", async () => {
    await renderApp();
    lookAt(38.7, -120.1, 0.4);
    act(() => useLayers.setState({ incidents: false }));
    await pressPin(/^Snow plow heading/);
    expect(screen.getByText(/^Seen here (just now|1 minute ago)/)).toBeOnTheScreen();

    lookAt(38.36, -120.75);
    await press(screen.getByTestId('polyline'));
    expect(screen.getByRole('button', { name: /Jackson to Pine Grove.*Dry/ })).toBeOnTheScreen();
  });

  it('singles out the segment that a link names, even with its layer off', async () => {
    useLayers.setState({ conditions: false });
    await renderApp('/?segment=sample:us-50-riverton');
    expect(screen.getByText('Riverton to Kyburz')).toBeOnTheScreen();
    expect(screen.getAllByTestId('polyline').filter(({ props }) => props.strokeWidth === 9)).toHaveLength(1);
  });

  it('draws the radar with its time, on the map style of the settings', async () => {
    useSettings.setState({ mapStyle: 'hybrid' });
    await renderApp();
    await pressButton('Radar');
    expect(screen.UNSAFE_getAllByType(maps.Polygon)).toHaveLength(5);
    expect(screen.getByText(/^Radar at .*\d:\d[05] [AP]M/)).toBeOnTheScreen();
    expect(screen.getByTestId('map')).toHaveProp('mapType', 'hybrid');
  });

  it('marks where the traveler is, and explains a refusal', async () => {
    await renderApp();
    await pressButton('Show my location');
    expect(pinLabels()).toContain('Your location');

    requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await pressButton('Show my location');
    expect(screen.getByText('Location is off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { addNetworkStateListener } from 'expo-network';
import { backend, BackendError } from '@/lib/api';
import { clearCache } from '@/lib/feeds';
import { queryClient } from '@/lib/feeds/client';
import { useLayers } from '@/lib/map/layers';
import { useSettings } from '@/lib/stores/settings';
import { advance, renderApp } from '@/testing/render-app';

/** iOS mounts every tab at once, and the others have banners too. */
const map = () => within(screen.getByTestId('region-map'));
const pinLabels = () =>
  map()
    .queryAllByTestId('marker')
    .map(({ props }) => props.accessibilityLabel);
const press = async (target) => {
  fireEvent.press(target, { nativeEvent: {} });
  await advance();
};
const pressButton = (name) => press(map().getByRole('button', { name }));
const pressPin = (label) =>
  press(
    map()
      .getAllByTestId('marker')
      .find(({ props }) => label.test(props.accessibilityLabel)),
  );

/** As the native map reports the end of a pinch. */
const lookAt = (latitude, longitude, span = 0.05) =>
  fireEvent(map().getByTestId('map'), 'regionChangeComplete', {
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

afterEach(() => {
  backend.feed.mockRestore?.();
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
    expect(map().getByText('Sample storm · updated just now')).toBeOnTheScreen();

    screen.unmount();
    queryClient.clear();
    failFeeds(null);
    await renderApp();
    setConnected(false);
    await advance(5000);
    expect(pinLabels()).toEqual(pins);
    expect(map().getAllByTestId('polyline')).toHaveLength(32);
    expect(map().getByText(/^Last updated .*\d:\d\d [AP]M/)).toBeOnTheScreen();
    setConnected(true);
  });

  it('names a layer that failed with nothing saved, and draws it after a retry', async () => {
    await renderApp();
    failFeeds(503, 'conditions');
    await act(clearCache);
    await advance(10_000);
    expect(map().getByText('Data unavailable, retry')).toBeOnTheScreen();
    expect(map().getByText('Missing from the map: conditions.')).toBeOnTheScreen();

    backend.feed.mockRestore();
    await pressButton('Retry');
    expect(map().getAllByTestId('polyline')).toHaveLength(32);
  });

  it('gives a lesser layer that failed a small note instead of the alarm', async () => {
    await renderApp();
    failFeeds(503, 'plows');
    await act(clearCache);
    await advance(10_000);
    expect(map().getByText('Plows unavailable')).toBeOnTheScreen();
    expect(map().queryByText('Data unavailable, retry')).toBeNull();
  });

  it('switches a layer with its chip, and says when the incidents are hidden', async () => {
    await renderApp();
    await pressButton('Conditions, 32');
    await pressButton(/^Incidents, \d+$/);
    expect(map().queryAllByTestId('polyline')).toEqual([]);
    expect(pinLabels().filter((label) => !/camera|plow/i.test(label))).toEqual([]);
    expect(map().getByText('Incidents are hidden')).toBeOnTheScreen();
  });

  it("opens a camera from its callout's picture", async () => {
    const app = await renderApp();
    lookAt(38.9, -121.07);
    await pressPin(/^Camera, /);
    await pressButton(/^Open camera, Auburn/);
    expect(decodeURIComponent(app.getPathname())).toBe('/camera/sample:camera-i-80-auburn');
  });

  it('opens an incident from its pin, and lists those that share a spot', async () => {
    const { feed } = backend;
    jest.spyOn(backend, 'feed').mockImplementation(async (regionId, name) => {
      const reply = await feed(regionId, name, null);
      if (name !== 'incidents') return reply;
      const here = { ...reply.data[0], lat: 39, lon: -120.5, location: 'Loon Lake', isFullClosure: false };
      return {
        ...reply,
        data: ['collision', 'hazard'].map((type) => ({ ...here, type, id: `sample:${type}` })),
      };
    });
    const app = await renderApp();
    await pressButton('Refresh map');
    await pressPin(/^2 incidents$/);
    await pressButton(/^Hazard on .* at Loon Lake/);
    expect(decodeURIComponent(app.getPathname())).toBe('/incident/sample:hazard');
    backend.feed.mockRestore();
    await act(clearCache);
  });

  it("tells a plow's age and a road's condition", async () => {
    await renderApp();
    lookAt(38.7, -120.1, 0.4);
    act(() => useLayers.setState({ incidents: false }));
    await pressPin(/^Snow plow heading/);
    expect(map().getByText(/^Seen here (just now|1 minute ago)/)).toBeOnTheScreen();

    lookAt(38.36, -120.75);
    await press(map().getByTestId('polyline'));
    expect(map().getByRole('button', { name: /Jackson to Pine Grove.*Dry/ })).toBeOnTheScreen();
  });

  it('singles out the segment that a link names, even with its layer off', async () => {
    useLayers.setState({ conditions: false });
    await renderApp('/?segment=sample:us-50-riverton');
    expect(map().getByText('Riverton to Kyburz')).toBeOnTheScreen();
    expect(
      map()
        .getAllByTestId('polyline')
        .filter(({ props }) => props.strokeWidth === 9),
    ).toHaveLength(1);
  });

  it('draws the radar with its time, on the map style of the settings', async () => {
    useSettings.setState({ mapStyle: 'hybrid' });
    await renderApp();
    await pressButton('Radar');
    expect(map().getAllByTestId('polygon')).toHaveLength(5);
    expect(map().getByText(/^Radar at .*\d:\d[05] [AP]M/)).toBeOnTheScreen();
    expect(map().getByTestId('map')).toHaveProp('mapType', 'hybrid');
  });

  it('asks for another state when the saved one is no longer offered', async () => {
    await renderApp('/', { regionId: 'gone' });
    expect(screen.getByText('Your state is no longer offered')).toBeOnTheScreen();
  });

  it('marks where the traveler is, and explains a refusal', async () => {
    await renderApp();
    await pressButton('Show my location');
    expect(pinLabels()).toContain('Your location');

    requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await pressButton('Show my location');
    expect(map().getByText('Location is off')).toBeOnTheScreen();
    expect(map().getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

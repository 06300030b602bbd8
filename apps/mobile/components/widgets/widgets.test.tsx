import { act, fireEvent, screen } from '@testing-library/react-native';
import { focusManager } from '@tanstack/react-query';
import { extractExpoPathFromURL } from 'expo-router/build/fork/extractPathFromURL';
import { Platform } from 'react-native';
import appConfig from '@/app.config';
import { addFavorite, removeFavorite, renewFavorites, useFavorites } from '@/lib/cameras/favorites';
import { queryClient } from '@/lib/feeds/client';
import { handOver } from '@/lib/widgets/hand-over';
import { advance, renderApp } from '@/testing/render-app';

const native = { setCameras: jest.fn(), getSlots: jest.fn() };
let mockModule;
jest.mock('@/modules/camera-widgets', () => ({
  get CameraWidgets() {
    return mockModule;
  },
}));

const camera = (name, id = `ridge:${name}`) => ({
  id,
  name,
  imageUrl: `https://cameras.example/${name}.jpg`,
});
const SAMPLE = { ...camera('Lake'), imageUrl: 'data:image/svg+xml,%3Csvg%2F%3E' };

const handed = () => JSON.parse(native.setCameras.mock.lastCall[0]);
const place = (...slots) => native.getSlots.mockResolvedValue(JSON.stringify(slots));
const change = async (step) => {
  act(step);
  await advance();
};
async function openWidgets() {
  const app = await renderApp('/more/widgets');
  await advance();
  return app;
}
const press = (name) => change(() => fireEvent.press(screen.getByRole('button', { name })));

beforeEach(async () => {
  mockModule = native;
  native.setCameras.mockReset();
  place();
  await useFavorites.ready;
  useFavorites.setState({ favorites: [], loaded: true });
  queryClient.removeQueries({ queryKey: ['widget-slots'] });
});

describe('the hand-over', () => {
  it('gives the widgets the favorites at launch and after every change', async () => {
    addFavorite(camera('Summit'));
    await renderApp('/more');
    expect(handed()).toEqual([
      { ...camera('Summit'), link: `${appConfig.scheme}://camera/ridge%3ASummit`, note: null },
    ]);

    await change(() => addFavorite(camera('Portal')));
    await change(() => renewFavorites(new Map([['ridge:Portal', camera('Tunnel')]])));
    await change(() => removeFavorite('ridge:Summit'));
    expect(handed()).toMatchObject([camera('Tunnel', 'ridge:Portal')]);
  });

  it('wakes the widgets on a return to the app, and not on leaving it', async () => {
    await renderApp('/more');
    native.setCameras.mockClear();
    await change(() => focusManager.setFocused(false));
    expect(native.setCameras).not.toHaveBeenCalled();
    await change(() => focusManager.setFocused(true));
    expect(native.setCameras).toHaveBeenCalledTimes(1);
  });

  it('leaves the widgets alone while the favorites are unread', async () => {
    jest.spyOn(useFavorites, 'getState').mockReturnValueOnce({ favorites: [], loaded: false });
    await handOver();
    expect(native.setCameras).not.toHaveBeenCalled();
  });

  it('gives a sample camera no image, and the reason', async () => {
    addFavorite(SAMPLE);
    await handOver();
    expect(handed()).toMatchObject([{ imageUrl: null, note: 'Sample camera' }]);
  });

  it.each(['ridge:d3/hwy80-summit', 'ridge:12 #2?é&b'])('links to the viewer of %s', async (id) => {
    addFavorite(camera('Summit', id));
    await handOver();
    const app = await renderApp(`/${extractExpoPathFromURL([], handed()[0].link)}`);
    expect(app.getSegments()).toEqual(['camera', '[id]']);
    expect(screen.getByRole('button', { name: 'Remove from favorites' })).toBeTruthy();
  });
});

describe('the Widgets screen', () => {
  it("gives this phone's steps, and leads someone with no favorites to the cameras", async () => {
    const app = await openWidgets();
    expect(
      screen.getByText(Platform.OS === 'ios' ? /tap Edit Widget/ : /drag Camera into place/),
    ).toBeTruthy();
    expect(screen.getAllByText('Free')).toHaveLength(4);
    await press('See cameras');
    expect(app.getPathname()).toBe('/cameras');
  });

  it('lists four slots and a fifth widget that waits, until a slot frees', async () => {
    const cameras = ['Summit', 'Portal', 'Canyon', 'Bridge', 'Flats'].map((name) => camera(name));
    cameras.forEach(addFavorite);
    const slots = cameras.map(({ id }) => ({ cameraId: id }));
    place(...slots);
    const app = await openWidgets();
    expect(screen.getByText('4 of 4 slots in use')).toBeTruthy();
    expect(screen.getByText('Widget limit reached (4)')).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Flats, Waiting for a slot' })).toBeTruthy();

    place(...slots.slice(1));
    await advance(4000);
    expect(screen.queryByText('Widget limit reached (4)')).toBeNull();
    await press('Flats, Slot 4');
    expect(app.getSearchParams()).toMatchObject({ id: 'ridge:Flats' });
  });

  it('says why a widget has no image', async () => {
    addFavorite(SAMPLE);
    place({ cameraId: SAMPLE.id, size: 'small' }, { cameraId: 'ridge:gone' });
    await openWidgets();
    expect(screen.getByText('Slot 1, small. A sample camera has no image for widgets.')).toBeTruthy();
    expect(screen.getByText('No longer a favorite')).toBeTruthy();
  });

  it('shows a failed hand-over until a retry works', async () => {
    native.setCameras.mockRejectedValue(new Error('The disk is full'));
    await openWidgets();
    expect(screen.getByText("Your favorites didn't reach the widgets")).toBeTruthy();
    native.setCameras.mockReset();
    await press('Retry');
    expect(screen.queryByText("Your favorites didn't reach the widgets")).toBeNull();
  });

  it("doesn't call slots free when it couldn't read them", async () => {
    native.getSlots.mockRejectedValue(new Error('No App Group'));
    await openWidgets();
    expect(screen.getByText("Your widgets couldn't be listed")).toBeTruthy();
    expect(screen.queryByText('Free')).toBeNull();
    place();
    await press('Retry');
    expect(screen.getByText('0 of 4 slots in use')).toBeTruthy();
  });

  it('says that widgets need the phone app where there is no native module', async () => {
    mockModule = null;
    await openWidgets();
    expect(screen.getByText('Widgets need the phone app')).toBeTruthy();
    expect(screen.queryByText('Add a widget')).toBeNull();
  });
});

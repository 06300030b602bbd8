import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { backend } from '@/lib/api';
import { useFavorites } from '@/lib/cameras/favorites';
import { withCamera } from '@/lib/cameras/group-rules';
import { changeGroups, createGroup, useGroups } from '@/lib/cameras/groups';
import { clearCache } from '@/lib/feeds';
import { queryClient } from '@/lib/feeds/client';
import { USER_PREFIX } from '@/lib/stores/disk';
import { useSettings } from '@/lib/stores/settings';
import { useToast } from '@/lib/toast';
import { advance, renderApp } from '@/testing/render-app';

const MINUTE = 60_000;
const realFeed = backend.feed;
const groups = () => useGroups.getState().groups;
const sampleCameras = async () => (await realFeed('sample', 'cameras', null)).data;
const tiles = () =>
  screen
    .queryAllByRole('button', { name: /^Camera, / })
    .map(({ props }) => props.accessibilityLabel.split(', ')[1]);

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advance();
}
async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advance();
}
function groupOf(name, cameraIds = []) {
  const id = createGroup(name);
  for (const cameraId of cameraIds) changeGroups(withCamera, id, cameraId);
  return id;
}
function alterCameras(change) {
  jest.spyOn(backend, 'feed').mockImplementation(async (region, name) => {
    const reply = await realFeed(region, name, null);
    return name === 'cameras' ? { ...reply, ...change(reply) } : reply;
  });
}

beforeEach(async () => {
  jest.restoreAllMocks();
  await Promise.all([useGroups.ready, useFavorites.ready]);
  useGroups.setState({ groups: [] });
  useFavorites.setState({ favorites: [] });
  useToast.setState({ toast: null });
  queryClient.clear();
  await clearCache();
});

it('acceptance check 1: on a fresh install, Groups shows an empty state and "Create group"', async () => {
  await renderApp('/cameras');
  expect(screen.getByText('No groups yet')).toBeOnTheScreen();
  await press('Groups');
  expect(screen.getByText('No groups yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create group' })).toBeOnTheScreen();
});

it('acceptance check 2: a new group has its 3 tiles in the order added, after a relaunch too', async () => {
  const added = ['Truckee', 'Auburn', 'Kingvale'];
  const app = await renderApp('/cameras');
  await press('Create group');
  await type('Group name', 'Canyon commute');
  await press('Save');
  await press('Add cameras');
  for (const name of added) {
    await type('Search cameras to add', name);
    await press(new RegExp(`^${name}`), 'checkbox');
  }
  await press('Done');
  app.unmount();

  const { state } = JSON.parse(await AsyncStorage.getItem(`${USER_PREFIX}camera-groups`));
  useGroups.setState(state);
  queryClient.clear();
  await renderApp('/cameras');
  await press('Canyon commute');
  expect(tiles()).toEqual(added);
  expect(screen.getByText('Incidents along these cameras')).toBeOnTheScreen();
});

it('acceptance check 3: a 31st camera shows the limit, and the count stays 30', async () => {
  const [extra, ...others] = (await sampleCameras()).map(({ id }) => id);
  groupOf('Everything', others.slice(0, 30));
  await renderApp(`/camera/${extra}`);
  await press(/^Everything/, 'checkbox');
  expect(screen.getByText('A group holds at most 30 cameras')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Everything, 30 of 30 cameras' })).not.toBeChecked();
  expect(groups()[0].cameraIds).toHaveLength(30);
});

it('acceptance check 4: an empty name keeps Save disabled, and a duplicate is "already used"', async () => {
  groupOf('Canyon commute');
  await renderApp('/cameras/groups');
  await press('Create group');
  for (const name of ['', '   ', ' canyon  COMMUTE']) {
    await type('Group name', name);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  }
  expect(screen.getByText('Name already used')).toBeOnTheScreen();
});

it('reorders, renames and empties a group, and deletes it only when confirmed', async () => {
  groupOf('Work');
  groupOf('Ski', [(await sampleCameras())[0].id]);
  await renderApp('/cameras/groups');
  await press('Move Ski up');
  await press(/^Edit Ski/);
  await press(/^Rename/);
  await type('Group name', 'Tahoe');
  await press('Save');
  await press('Remove Auburn');
  await press('Delete group');
  await press('Cancel');
  expect(groups()).toMatchObject([{ name: 'Tahoe', position: 0, cameraIds: [] }, { name: 'Work' }]);
  await press('Delete group');
  await press('Delete');
  expect(groups()).toMatchObject([{ name: 'Work', position: 0 }]);
});

it('opens and favorites a camera of a region that is not on show', async () => {
  const [{ id }] = await sampleCameras();
  await renderApp(`/camera/${id}`, { regionId: 'co' });
  await press('Add to favorites');
  expect(useFavorites.getState().favorites).toMatchObject([{ cameraId: id, name: 'Auburn' }]);
  expect(useSettings.getState().regionId).toBe('co');
});

it('keeps a picture and its age on screen until the next one has loaded', async () => {
  const [camera] = await sampleCameras();
  alterCameras(() => ({ data: [{ ...camera, imageUrl: 'https://cams.example/a.jpg', imageTakenAt: null }] }));
  const ages = [20, 2];
  jest.spyOn(backend, 'cameraImageTimes').mockImplementation(async () => ({
    data: { [camera.id]: new Date(Date.now() - (ages.shift() + 0.5) * MINUTE).toISOString() },
  }));
  const picture = (which) =>
    screen.getAllByTestId(`${which}-picture`, { includeHiddenElements: true }).at(-1);
  const load = () => act(() => picture('coming').props.onLoad({ nativeEvent: {} }));

  await renderApp(`/camera/${camera.id}`);
  await advance();
  load();
  const first = picture('shown').props.source;
  expect(screen.getByText(/^Taken 20 minutes ago/)).toBeOnTheScreen();
  await advance(MINUTE);
  expect(picture('shown').props.source).toEqual(first);
  expect(screen.getByText(/^Taken 21 minutes ago/)).toBeOnTheScreen();
  expect(screen.getByText('Stale')).toBeOnTheScreen();
  load();
  expect(picture('shown').props.source).not.toEqual(first);
  expect(screen.getByText(/^Taken 2 minutes ago/)).toBeOnTheScreen();
  expect(screen.queryByText('Stale')).toBeNull();
});

describe('a camera that its feed no longer lists', () => {
  const HELD = ['sample:gone', 'co:elsewhere'];
  const fail = () => {
    throw new Error('No answer');
  };

  it("is dropped with a toast, and another region's camera stays", async () => {
    groupOf('Trip', HELD);
    await renderApp('/cameras');
    await advance();
    expect(groups()[0].cameraIds).toEqual(['co:elsewhere']);
    expect(screen.getByText(/^Removed 1 camera from your groups/)).toBeOnTheScreen();
  });

  it.each([
    ['incomplete', () => ({ complete: false })],
    ['partly unreadable', () => ({ unreadable: 1 })],
    ['out of date', () => ({ staleAfter: '2020-01-01T00:00:00.000Z' })],
    ['empty', () => ({ data: [] })],
    ['failing', fail],
  ])('stays when the feed is %s', async (_, change) => {
    alterCameras(change);
    groupOf('Trip', HELD);
    await renderApp('/cameras');
    await advance();
    expect(groups()[0].cameraIds).toEqual(HELD);
  });

  it('stays when the feed comes from the cache', async () => {
    (await renderApp('/cameras')).unmount();
    queryClient.clear();
    jest.spyOn(backend, 'feed').mockReturnValue(new Promise(() => undefined));
    groupOf('Trip', HELD);
    await renderApp('/cameras');
    await advance();
    expect(tiles()).toContain('Auburn');
    expect(groups()[0].cameraIds).toEqual(HELD);
  });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { backend, BackendError } from '@/lib/api';
import { addFavorite } from '@/lib/cameras/favorites';
import { createGroup } from '@/lib/cameras/groups';
import { useAlertPrefs } from '@/lib/push/prefs';
import { addTracked } from '@/lib/push/tracking';
import { CACHE_PREFIX, USER_PREFIX } from '@/lib/stores/disk';
import { useSettings } from '@/lib/stores/settings';
import { advance, renderApp } from '@/testing/render-app';

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advance();
}

async function stored(prefix) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  return Object.fromEntries(await AsyncStorage.multiGet(keys));
}

it('clears the cache and leaves groups, favorites, tracking and preferences as they were', async () => {
  await renderApp('/more/settings');
  const [camera] = (await backend.feed('sample', 'cameras', null)).data;
  const [incident] = (await backend.feed('sample', 'incidents', null)).data;
  act(() => {
    createGroup('Canyon commute');
    addFavorite(camera);
    addTracked(incident.id, incident);
    useAlertPrefs.setState({ quietStart: '22:00', quietEnd: '05:00' });
  });
  await AsyncStorage.setItem(`${CACHE_PREFIX}feed/co/incidents`, '{}');
  await advance();
  const before = await stored(USER_PREFIX);

  await press(/^Clear cache/);
  expect(screen.getByText('Cache cleared')).toBeOnTheScreen();
  expect(await stored(`${CACHE_PREFIX}feed/co/`)).toEqual({});
  const after = await stored(USER_PREFIX);
  for (const [name, kept] of Object.entries({
    'camera-groups': 'Canyon commute',
    favorites: camera.id,
    tracking: incident.id,
    'alert-prefs': '22:00',
    settings: 'sample',
  })) {
    expect(after[USER_PREFIX + name]).toContain(kept);
    expect(after[USER_PREFIX + name]).toBe(before[USER_PREFIX + name]);
  }
});

it('saves units, map style and appearance', async () => {
  await renderApp('/more/settings');
  for (const choice of ['Kilometers, cm', 'Hybrid', 'System']) await press(choice);
  expect(useSettings.getState()).toMatchObject({ units: 'metric', mapStyle: 'hybrid', appearance: 'system' });
});

it("deletes only after confirmation, and doesn't claim to when the server can't be reached", async () => {
  const forget = jest
    .spyOn(backend, 'forgetDevice')
    .mockRejectedValueOnce(new BackendError('No answer', null));
  await renderApp('/more/settings');
  await press(/^Delete my data/);
  expect(forget).not.toHaveBeenCalled();

  await press('Delete from the server');
  expect(screen.getByText('Your data may still be on the server')).toBeOnTheScreen();
  expect(useAlertPrefs.getState().enabled).toBe(true);

  await press('Delete from the server');
  expect(screen.getByText('Deleted from the server')).toBeOnTheScreen();
  expect(useAlertPrefs.getState().enabled).toBe(false);
});

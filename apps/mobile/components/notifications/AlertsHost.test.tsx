import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DAY, MAX_TRACKED } from '@roads/core';
import { openSettings } from 'expo-linking';
import { addNetworkStateListener } from 'expo-network';
import * as Notifications from 'expo-notifications';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Platform, Text } from 'react-native';
import { backend, BackendError } from '@/lib/api';
import { closureRow, connectStandIn, CYCLE } from '@/lib/api/testing/stand-in';
import { DataProvider, useFeed, useIncident } from '@/lib/feeds';
import { eraseFeeds } from '@/lib/feeds/cache';
import { queryClient } from '@/lib/feeds/client';
import { deleteMyData, pushService, toggleTracking } from '@/lib/push';
import { useInbox } from '@/lib/push/inbox';
import { useDevice, useLink } from '@/lib/push/link';
import { usePrompt } from '@/lib/push/permission';
import { useAlertPrefs } from '@/lib/push/prefs';
import { useBanner } from '@/lib/push/receive';
import { useTracking } from '@/lib/push/tracking';
import { useMyRoutes } from '@/lib/stores/my-routes';
import { useSettings } from '@/lib/stores/settings';
import { useToast } from '@/lib/toast';
import { advance } from '@/testing/render-app';
import { AlertsHost } from './AlertsHost';
import { NotificationSettings } from './NotificationSettings';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));
jest.mock('expo-application', () => ({
  getIosPushNotificationServiceEnvironmentAsync: async () => 'development',
}));

const ID = 'standin:i1';
const GRANTED = { granted: true, canAskAgain: true };
let feed, heard, stopHearing;

function Home() {
  const { rows = [] } = useFeed('incidents');
  return (
    <>
      {rows.map((row) => (
        <Text key={row.id} onPress={() => toggleTracking(row)}>
          Track {row.id}
        </Text>
      ))}
      <NotificationSettings />
    </>
  );
}

function Detail() {
  const { incident, status } = useIncident(useLocalSearchParams().id);
  return <Text>{incident ? `${incident.status}: ${incident.description}` : status}</Text>;
}

async function launch() {
  const _layout = () => (
    <DataProvider>
      <Stack />
      <AlertsHost />
    </DataProvider>
  );
  renderRouter({ _layout, index: Home, 'incident/[id]': Detail });
  await advance();
  await advance();
}

async function press(element) {
  fireEvent.press(element);
  await advance();
}
const button = (name) => screen.getByRole('button', { name });
const track = () => press(screen.getByText(`Track ${ID}`));
const lastListener = (add) => add.mock.lastCall[0];
const pushOf = (data) => ({ request: { content: { data } } });
const offline = () => Promise.reject(new BackendError('No answer', null));

async function bump() {
  feed.rows = [closureRow('i1', { updatedAt: '2025-01-05T09:00:00Z', description: 'Plows are working' })];
  await advance(CYCLE + 1000);
}

beforeEach(async () => {
  await eraseFeeds();
  queryClient.clear();
  for (const store of [useTracking, useInbox, useDevice, useAlertPrefs, useMyRoutes])
    store.setState({ ...store.getInitialState(), loaded: true });
  for (const store of [useLink, usePrompt, useBanner]) store.setState(store.getInitialState());
  useSettings.setState({ regionId: 'standin' });
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  feed = connectStandIn([closureRow('i1')]);
  heard = [];
  stopHearing = pushService.onMessage((message) => heard.push(message));
});
afterEach(() => stopHearing());

test('acceptance check 5: a bumped updatedAt brings one "updated" message within a poll cycle', async () => {
  await launch();
  await track();
  await bump();
  expect(heard).toMatchObject([{ kind: 'incident', incidentId: ID, reason: 'updated' }]);
  await press(button(/Plows are working/));
  expect(screen.getByText('active: Plows are working')).toBeTruthy();
});

test('acceptance check 6: two polls without it bring "no longer tracked", and it leaves a day later', async () => {
  await launch();
  await track();
  feed.rows = [];
  await advance(CYCLE + 1000);
  expect(heard).toEqual([]);
  await advance(CYCLE);
  await press(button(/no longer tracked by the department/));
  expect(screen.getByText(/^ended/)).toBeTruthy();
  expect(useTracking.getState().tracked).toMatchObject([{ state: 'ended' }]);
  jest.setSystemTime(Date.now() + DAY);
  await advance(30_000);
  expect(useTracking.getState().tracked).toEqual([]);
});

test('acceptance check 7: with one route chosen, a new incident on another sends nothing', async () => {
  await launch();
  await press(button(/Choose routes/));
  await press(screen.getByRole('checkbox', { name: 'I-80' }));
  feed.rows = [...feed.rows, closureRow('other', { roadway: 'US-50' }), closureRow('mine')];
  await advance(2 * CYCLE);
  expect(heard).toMatchObject([{ incidentId: 'standin:mine', reason: 'new' }]);
});

test('an ended incident that comes back is tracked again', async () => {
  await launch();
  await track();
  feed.rows = [];
  await advance(2 * CYCLE + 1000);
  await bump();
  expect(heard.map(({ reason }) => reason)).toEqual(['ended', 'resumed']);
  expect(useTracking.getState().tracked).toMatchObject([{ state: 'tracking', endedAt: null }]);
});

test('the first Track explains before asking, and a denial keeps the tracking', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync
    .mockClear()
    .mockResolvedValueOnce({ granted: false, canAskAgain: false });
  await launch();
  await track();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await press(button('Allow notifications'));
  await press(screen.getAllByRole('button', { name: 'Open settings' }).at(-1));
  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByText('Notifications blocked')).toBeTruthy();
  expect(useTracking.getState().tracked).toMatchObject([{ incidentId: ID }]);
});

test('choosing routes asks for permission only once the checklist is closed', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  await launch();
  await press(button(/Choose routes/));
  await press(screen.getByRole('checkbox', { name: 'I-80' }));
  expect(screen.queryByText('Allow notifications')).toBeNull();
  await press(button('Close'));
  expect(button('Allow notifications')).toBeTruthy();
});

test('the token is sent, and again when it rotates; Android has its channels', async () => {
  const save = jest.spyOn(backend, 'saveDevice');
  await launch();
  await track();
  const channel =
    Platform.OS === 'ios' ? { channel: 'apns', environment: 'development' } : { channel: 'fcm' };
  expect(save.mock.lastCall[1].push).toEqual({ ...channel, token: 'ab'.repeat(32) });
  lastListener(Notifications.addPushTokenListener)({ type: Platform.OS, data: 'cd'.repeat(32) });
  await advance();
  expect(save.mock.lastCall[1].push.token).toBe('cd'.repeat(32));
  const channels = Notifications.setNotificationChannelAsync.mock.calls.map(([id, { importance }]) => [
    id,
    importance,
  ]);
  const { DEFAULT, HIGH } = Notifications.AndroidImportance;
  expect(Object.fromEntries(channels)).toEqual(
    Platform.OS === 'ios' ? {} : { incidents: DEFAULT, closures: HIGH },
  );
});

test('a message that comes both by push and from the server shows once', async () => {
  await launch();
  await track();
  await bump();
  const { handleNotification } = lastListener(Notifications.setNotificationHandler);
  expect(await handleNotification(pushOf(heard[0]))).toMatchObject({ shouldShowBanner: false });
  const pushedFirst = { ...heard[0], id: 'next' };
  await act(async () =>
    expect(await handleNotification(pushOf(pushedFirst))).toMatchObject({ shouldShowBanner: true }),
  );
  jest.spyOn(backend, 'messages').mockResolvedValueOnce({ data: [pushedFirst], cursor: 'x' });
  await advance(CYCLE);
  expect([heard.length, useBanner.getState().message]).toEqual([2, null]);
});

test('a tap that starts the app with no signal opens the incident from the push alone', async () => {
  const incident = (await backend.incident(ID)).data;
  for (const method of Object.keys(backend)) backend[method] = offline;
  const words = { title: 'Closed', body: '', muted: false, urgent: true, createdAt: incident.updatedAt };
  const message = { id: 'm', kind: 'incident', incidentId: ID, reason: 'new', incident, ...words };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: pushOf(message) });
  await launch();
  expect(screen.getByText('active: Closed for spin-outs')).toBeTruthy();
});

test('a tap that carries only the kind and id opens the incident', async () => {
  await launch();
  const notification = pushOf({ kind: 'incident', incidentId: ID });
  act(() => lastListener(Notifications.addNotificationResponseReceivedListener)({ notification }));
  await advance();
  expect(screen.getByText('active: Closed for spin-outs')).toBeTruthy();
});

test('with no signal a Track waits on the phone, and is then told what it missed', async () => {
  await launch();
  const save = jest.spyOn(backend, 'saveDevice').mockImplementation(offline);
  await track();
  await bump();
  expect(screen.getByText('Waiting for signal')).toBeTruthy();
  save.mockRestore();
  await advance(30_000);
  expect(heard).toMatchObject([{ reason: 'updated' }]);
});

test('a Track that a weak signal dropped is sent again within seconds', async () => {
  await launch();
  const save = jest.spyOn(backend, 'saveDevice').mockImplementationOnce(offline);
  await track();
  await advance(2000);
  expect(save).toHaveBeenCalledTimes(2);
  expect(screen.queryByText('Waiting for signal')).toBeNull();
});

test('a refusal keeps the local state and offers a retry', async () => {
  await launch();
  const save = jest
    .spyOn(backend, 'saveDevice')
    .mockRejectedValue(new BackendError('Too many requests.', 429));
  await track();
  expect(screen.getAllByText(/kept on this device. Too many requests/)).not.toEqual([]);
  save.mockRestore();
  await press(screen.getAllByRole('button', { name: 'Retry' })[0]);
  expect(screen.getByText('Only while the app is open')).toBeTruthy();
  expect(button(/^Untrack/)).toBeTruthy();
});

test('a refusal met away from the settings shows its notice there too, until a retry works', async () => {
  await launch();
  const save = jest.spyOn(backend, 'saveDevice').mockRejectedValue(new BackendError('Not now.', 403));
  await track();
  act(() => router.push({ pathname: '/incident/[id]', params: { id: ID } }));
  await advance();
  expect(screen.getByText("Your alert settings weren't accepted")).toBeOnTheScreen();
  save.mockRestore();
  await press(button('Retry'));
  expect(screen.queryByText("Your alert settings weren't accepted")).toBeNull();
});

test.each([
  [
    'a return to the app',
    () => AppState.addEventListener.mock.calls.map(([, listener]) => listener),
    'background',
    'active',
  ],
  [
    'a reconnect',
    () => [lastListener(addNetworkStateListener)],
    { isConnected: false },
    { isConnected: true },
  ],
])('%s resends at once what the server never got', async (_, listeners, away, back) => {
  jest.spyOn(AppState, 'addEventListener').mockClear();
  await launch();
  const save = jest.spyOn(backend, 'saveDevice').mockImplementation(offline);
  await track();
  act(() => listeners().forEach((listener) => listener(away)));
  await advance();
  save.mockClear().mockResolvedValue({ revision: 9, push: 'ready' });
  act(() => listeners().forEach((listener) => listener(back)));
  await advance();
  expect(save.mock.calls[0][1].tracked).toMatchObject([{ incidentId: ID }]);
  expect(useLink.getState().unsent).toBeNull();
});

test('a token that the push service rejected is renewed, and only once', async () => {
  await launch();
  const { saveDevice } = backend;
  const save = jest
    .spyOn(backend, 'saveDevice')
    .mockImplementation(async (...request) => ({ ...(await saveDevice(...request)), push: 'rejected' }));
  Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ type: Platform.OS, data: 'ef'.repeat(32) });
  await track();
  await advance(CYCLE);
  expect(save.mock.lastCall[1].push.token).toBe('ef'.repeat(32));
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Only while the app is open')).toBeTruthy();
});

test("a test notification arrives with nothing followed, and says so when it can't be sent", async () => {
  await launch();
  await press(button('Send a test notification'));
  expect(heard).toMatchObject([{ kind: 'test' }]);
  expect(useBanner.getState().message).toBe(heard[0]);
  jest.spyOn(backend, 'sendTest').mockImplementation(offline);
  await press(button('Send a test notification'));
  expect(useToast.getState().toast.message).toMatch(/couldn't be sent/);
});

test('a 409 takes up the revision of the server, and a 401 makes a new install', async () => {
  await launch();
  const save = jest
    .spyOn(backend, 'saveDevice')
    .mockRejectedValueOnce(new BackendError('Older', 409, 41))
    .mockRejectedValueOnce(new BackendError('Wrong secret', 401));
  await track();
  const [first, second, third] = save.mock.calls;
  expect([second[0], second[1].revision]).toEqual([first[0], 42]);
  expect(third[0].id).not.toBe(first[0].id);
  expect(third[0].secret).not.toBe(first[0].secret);
});

test('after "delete my data" nothing is sent, and the tracking stays on the phone', async () => {
  await launch();
  await track();
  const save = jest.spyOn(backend, 'saveDevice');
  await act(deleteMyData);
  await bump();
  expect([save.mock.calls, heard]).toEqual([[], []]);
  expect(useTracking.getState().tracked).toMatchObject([{ incident: { description: 'Plows are working' } }]);
});

test('quiet hours are set with the time picker and sent', async () => {
  await launch();
  await track();
  const save = jest.spyOn(backend, 'saveDevice');
  await press(screen.getByRole('switch', { name: 'Quiet hours' }));
  if (Platform.OS === 'android') await press(button('Quiet hours start, 10:00 PM'));
  const picker =
    DateTimePickerAndroid.open.mock.lastCall?.[0] ?? screen.UNSAFE_getAllByType(DateTimePicker)[0].props;
  act(() => picker.onValueChange({}, new Date(2024, 0, 15, 21, 30)));
  await advance();
  expect(save.mock.lastCall[1].prefs).toMatchObject({ quietStart: '21:30', quietEnd: '06:00' });
});

test('tracking one too many says why not', async () => {
  for (let n = 0; n <= MAX_TRACKED; n += 1) await pushService.track(`standin:${n}`);
  expect(useTracking.getState().tracked).toHaveLength(MAX_TRACKED);
  expect(useToast.getState().toast.message).toMatch(/up to 100 incidents/);
});

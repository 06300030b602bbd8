import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
// The router's testing library swaps in Reanimated's own mock, which lacks what sortable lists call.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(40),
  };
});

/** A native view as a plain one that keeps its props, found by `testID`. */
function mockView(testID, methods = []) {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return function NativeView({ ref, ...props }) {
    useImperativeHandle(ref, () => Object.fromEntries(methods.map((name) => [name, jest.fn()])), []);
    return <View testID={testID} {...props} />;
  };
}

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: mockView('map', ['animateToRegion', 'animateCamera', 'fitToCoordinates']),
  Marker: mockView('marker', ['showCallout', 'hideCallout', 'redraw']),
  Callout: mockView('callout'),
  Polyline: mockView('polyline'),
  Polygon: mockView('polygon'),
  UrlTile: mockView('url-tile'),
  WMSTile: mockView('wms-tile'),
  Overlay: mockView('overlay'),
}));

jest.mock('react-native-webview', () => {
  const WebView = mockView('webview');
  return { __esModule: true, default: WebView, WebView };
});

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: mockView('time-picker'),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

jest.mock('expo-crypto', () => ({
  getRandomBytes: (count) => new Uint8Array(require('node:crypto').randomBytes(count)),
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void items.delete(key)),
  };
});

const mockListener = () => jest.fn(() => ({ remove: jest.fn() }));
const mockPermission = () => jest.fn(async () => ({ status: 'granted', granted: true, canAskAgain: true }));

jest.mock('expo-network', () => {
  const online = { isConnected: true, isInternetReachable: true };
  return {
    getNetworkStateAsync: jest.fn(async () => online),
    useNetworkState: jest.fn(() => online),
    addNetworkStateListener: mockListener(),
  };
});

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: mockPermission(),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 39.32, longitude: -120.33 } })),
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  getPermissionsAsync: mockPermission(),
  requestPermissionsAsync: mockPermission(),
  getDevicePushTokenAsync: jest.fn(async () => ({
    type: require('react-native').Platform.OS,
    data: 'ab'.repeat(32),
  })),
  unregisterForNotificationsAsync: jest.fn(async () => undefined),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  scheduleNotificationAsync: jest.fn(async () => 'notification'),
  getLastNotificationResponse: jest.fn(() => null),
  getLastNotificationResponseAsync: jest.fn(async () => null),
  clearLastNotificationResponse: jest.fn(),
  addPushTokenListener: mockListener(),
  addNotificationReceivedListener: mockListener(),
  addNotificationResponseReceivedListener: mockListener(),
}));

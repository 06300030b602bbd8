import type { ExpoConfig } from 'expo/config';

const { APPLE_TEAM_ID, ANDROID_MAPS_API_KEY, GOOGLE_SERVICES_FILE } = process.env;
const APP_ID = process.env.APP_ID ?? 'app.roadconditions';

const PAGE = '#120905';
const AMBER = '#e69c3a';

const config: ExpoConfig = {
  name: 'Road Conditions',
  slug: 'road-conditions',
  version: '0.1.0',
  scheme: 'roadconditions',
  userInterfaceStyle: 'automatic',
  backgroundColor: PAGE,
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: APPLE_TEAM_ID,
    entitlements: { 'com.apple.security.application-groups': [`group.${APP_ID}`] },
  },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_FILE,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single' },
  plugins: [
    'expo-router',
    '@bacons/apple-targets',
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Shows where you are on the map, and what is near you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { color: AMBER, defaultChannel: 'incidents' }],
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_API_KEY }],
  ],
  experiments: { typedRoutes: true },
};

export default config;

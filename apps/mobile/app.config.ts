import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'app.roadconditions';

const PAGE = '#120905';
const AMBER = '#e69c3a';
const SIGN = './assets/adaptive-icon.png';

const config: ExpoConfig = {
  name: 'Road Conditions',
  slug: 'road-conditions',
  version: '0.1.0',
  scheme: 'roadconditions',
  userInterfaceStyle: 'automatic',
  backgroundColor: PAGE,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    entitlements: {
      'com.apple.security.application-groups': [`group.${APP_ID}`],
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: SIGN, monochromeImage: SIGN, backgroundColor: PAGE },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    '@bacons/apple-targets',
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Shows where you are on the map.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: PAGE }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: AMBER, defaultChannel: 'incidents' },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
  ],
  experiments: { typedRoutes: true },
};

export default config;

const APP_GROUPS = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'CameraWidgetExtension',
  displayName: config.name,
  bundleIdentifier: '.widget',
  // Choosing a camera through App Intents needs iOS 17.
  deploymentTarget: '17.0',
  entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
  colors: { $accent: '#e69c3a', $widgetBackground: '#1f130c', ink: '#ece3d6' },
});

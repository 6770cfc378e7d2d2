// The phone build. A release has no way onto the network and keeps its data off Google's backup;
// APP_VARIANT=development leaves in what a development build needs to reach Metro.
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

import { version } from './package.json';

const isDevelopment = process.env.APP_VARIANT === 'development';
const identifier = `app.cheesemaketracker${isDevelopment ? '.dev' : ''}`;

const developmentPermissions = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];
const unusedPermissions = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.ACCESS_NETWORK_STATE',
  'com.google.android.c2dm.permission.RECEIVE',
];

const config: ExpoConfig = {
  name: isDevelopment ? 'Cheese Make (dev)' : 'Cheese Make Tracker',
  slug: 'cheese-make-tracker',
  version,
  scheme: 'cheese-log',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: { bundleIdentifier: identifier, supportsTablet: true },
  android: {
    package: identifier,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/wheel.png', backgroundColor: '#FBF3DF' },
    blockedPermissions: [...unusedPermissions, ...(isDevelopment ? [] : developmentPermissions)],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-router',
    // Without the scene life cycle, iOS 27 ends an app built with Xcode 27 at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // The text is English in every region, so the screens are never mirrored.
    ['expo-localization', { supportsRTL: false }],
    // Android draws only the icon's outline, so it is white on transparent.
    ['expo-notifications', { icon: './assets/notification.png', color: '#F5923A' }],
    [
      'expo-splash-screen',
      {
        image: './assets/wheel.png',
        imageWidth: 240,
        backgroundColor: '#FBF3DF',
        dark: { backgroundColor: '#16130D' },
      },
    ],
  ],
  experiments: { typedRoutes: true },
};

// Reminders are local, but expo-notifications always asks for the push entitlement.
export default withEntitlementsPlist(config, (entitlements) => {
  delete entitlements.modResults['aps-environment'];
  return entitlements;
});

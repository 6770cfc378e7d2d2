// What a phone build is given, read from the config as Expo resolves it.
import { execFileSync } from 'node:child_process';

import memoize from 'lodash/memoize';

import { scripts } from '../package.json';

const resolve = memoize((variant) => {
  const cli = require.resolve('expo/bin/cli');
  const env = { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const config = JSON.parse(
    execFileSync(process.execPath, [cli, 'config', '--type', 'introspect', '--json'], {
      env,
    }).toString()
  );
  const { android, ios } = config._internal.modResults;
  const permissions = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const named = (isRemoved) =>
    permissions
      .filter((each) => (each['tools:node'] === 'remove') === isRemoved)
      .map((each) => each['android:name'].split('.').pop());
  return {
    config,
    ios,
    strings: android.strings.resources.string,
    application: android.manifest.manifest.application[0],
    asked: named(false),
    removed: named(true),
  };
});

test('iOS gets the scene life cycle', () => {
  const { UISceneConfigurations } = resolve('').ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
});

test('neither platform mirrors the screens', () => {
  const { ios, strings } = resolve('');
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  expect(strings.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL')._).toBe('false');
});

test('Android has a notification icon', () => {
  expect(resolve('').application['meta-data'].map(({ $ }) => $)).toContainEqual({
    'android:name': 'expo.modules.notifications.default_notification_icon',
    'android:resource': '@drawable/notification_icon',
  });
});

test('the server for Expo Go can sign in, and the one for a browser needs no network', () => {
  expect(scripts.start).not.toContain('--offline');
  expect(scripts.web).toContain('--offline');
});

test('a release cannot reach the network, and keeps its data to itself', () => {
  const { config, ios, application, asked, removed } = resolve('');
  expect(asked).toEqual(['VIBRATE']);
  expect(removed).toEqual(
    expect.arrayContaining([
      'INTERNET',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ])
  );
  expect(application.$['android:allowBackup']).toBe('false');
  expect(ios.entitlements).toEqual({});
  expect(config.updates).toEqual({ enabled: false });

  expect(config.ios).toMatchObject({
    supportsTablet: true,
    bundleIdentifier: config.android.package,
  });
  expect(ios.infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  expect(application.activity[0].$['android:screenOrientation']).toBe('unspecified');
});

test('a development build can reach Metro, under an identifier of its own', () => {
  const { config, asked } = resolve('development');
  expect(asked).toContain('INTERNET');
  expect(config.android.package).toMatch(/\.dev$/);
});

// What a phone build is given, read from the config as Expo resolves it.
import { execFileSync } from 'node:child_process';

function resolve(variant) {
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
    application: android.manifest.manifest.application[0],
    asked: named(false),
    removed: named(true),
  };
}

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

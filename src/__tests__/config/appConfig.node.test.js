import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { PALETTES } from '../../config/theme';

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');

let config;
let nativeConfig;

function getPluginOptions(name) {
  return config.plugins.find((plugin) => plugin[0] === name)[1];
}

beforeAll(() => {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: PROJECT_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  config = JSON.parse(json);
  nativeConfig = config._internal.modResults;
});

test('iOS has no entitlement', () => {
  expect(nativeConfig.ios.entitlements).toEqual({});
});

test('iOS asks only for location while in use', () => {
  const keys = Object.keys(nativeConfig.ios.infoPlist).filter((key) => /Usage/.test(key));

  // expo-dev-launcher adds the local network key, and a build phase that strips it from a release.
  expect(keys.sort()).toEqual([
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test('iOS has only the background mode of the alert task', () => {
  expect(nativeConfig.ios.infoPlist.UIBackgroundModes).toEqual(['processing']);
});

test("Android's app manifest requests only location, network and vibration", () => {
  const names = nativeConfig.android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);

  expect(names.sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test("the splash screen and notifications use the theme's colors", () => {
  expect(getPluginOptions('expo-splash-screen')).toMatchObject({
    backgroundColor: PALETTES.light.header,
    dark: { backgroundColor: PALETTES.dark.header },
  });
  expect(getPluginOptions('expo-notifications').color).toBe(PALETTES.light.accent);
});

test('every image that the configuration names exists', () => {
  const imagePaths = [
    config.icon,
    ...Object.values(config.android.adaptiveIcon),
    getPluginOptions('expo-notifications').icon,
    getPluginOptions('expo-splash-screen').image,
  ];

  expect(imagePaths.filter((file) => !fs.existsSync(path.join(PROJECT_DIRECTORY, file)))).toEqual(
    [],
  );
});

import {execFileSync, execSync} from 'node:child_process';
import fs from 'node:fs';
import english from '../messages/native/en.json';
import {excludeFromBackup} from './withoutCloudBackup';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    encoding: 'utf8',
    env: {...process.env, APP_VARIANT: 'production', EXPO_OFFLINE: '1'},
  }),
);
const {manifest} = config._internal.modResults.android.manifest;
const {infoPlist} = config._internal.modResults.ios;

const nameOf = ({$}) => $['android:name'].replace('android.permission.', '');
const isRemoved = ({$}) => $['tools:node'] === 'remove';
const declared = manifest['uses-permission'];

test('Android asks for exactly these permissions', () => {
  expect(
    declared
      .filter(entry => !isRemoved(entry))
      .map(nameOf)
      .sort(),
  ).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  const write = declared.find(entry => nameOf(entry).startsWith('WRITE'));
  expect(write.$['android:maxSdkVersion']).toBe('32');
});

test("the libraries' own manifests add only the network state", () => {
  const {dependencies} = JSON.parse(fs.readFileSync('package.json', 'utf8'));
  const merged = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(file => fs.existsSync(file))
    .flatMap(
      file =>
        fs
          .readFileSync(file, 'utf8')
          .match(/(?<=android:name="android\.permission\.)\w+/g) ?? [],
    )
    .filter(name => !declared.map(nameOf).includes(name));
  expect([...new Set(merged)]).toEqual(['ACCESS_NETWORK_STATE']);
});

test('iOS has background location only, and our own permission texts', () => {
  const {CFBundleDisplayName, ...texts} = english.ios;
  const asked = Object.entries(infoPlist).filter(
    ([key]) =>
      key.endsWith('UsageDescription') && !key.includes('LocalNetwork'),
  );
  expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  expect(infoPlist.CFBundleDisplayName).toBe(CFBundleDisplayName);
  expect(Object.fromEntries(asked)).toEqual(texts);
});

test('cloud backup is off on Android', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test("cloud backup is off on iOS, in Expo's own app delegate", () => {
  const template = execFileSync(
    'tar',
    [
      '-xzOf',
      'node_modules/expo/template.tgz',
      'package/ios/HelloWorld/AppDelegate.swift',
    ],
    {encoding: 'utf8'},
  );
  const changed = excludeFromBackup(template);
  expect(changed).toMatch(
    /didFinishLaunching[^]*documentDirectory[^]*isExcludedFromBackup = true[^]*startReactNative/,
  );
  expect(excludeFromBackup(changed)).toBe(changed);
  expect(() => excludeFromBackup('class Other {}')).toThrow('iCloud');
});

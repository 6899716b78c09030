import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import packageJson from '../../../package.json';
import { parseXml } from '../../support/parsers';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'plugins', 'src/assets/images'];

let projectDirectory;

// Prebuild edits package.json, so it runs on a copy of the project.
beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'plumbshot-prebuild-'));
  PREBUILD_INPUTS.forEach((name) =>
    fs.cpSync(name, path.join(projectDirectory, name), { recursive: true }),
  );
  fs.symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: 'pipe',
  });
}, 180_000);

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

const readGeneratedFile = (name) => fs.readFileSync(path.join(projectDirectory, name), 'utf8');
const listElements = (fileName, tagName) =>
  Array.from(parseXml(readGeneratedFile(fileName)).getElementsByTagName(tagName));

describe('the Android project', () => {
  const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

  function listPermissions({ isRemoved }) {
    return listElements(MANIFEST, 'uses-permission')
      .filter((element) => (element.getAttribute('tools:node') === 'remove') === isRemoved)
      .map((element) => element.getAttribute('android:name').replace('android.permission.', ''))
      .sort();
  }

  test('declares only the permissions that the app uses', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('removes the permissions that libraries would merge in', () => {
    expect(listPermissions({ isRemoved: true })).toEqual(
      expect.arrayContaining([
        'ACTIVITY_RECOGNITION',
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_VISUAL_USER_SELECTED',
        'RECORD_AUDIO',
      ]),
    );
  });

  test('is excluded from cloud backup', () => {
    expect(listElements(MANIFEST, 'application')[0].getAttribute('android:allowBackup')).toBe(
      'false',
    );
  });

  test('builds expo-camera from source without ML Kit', () => {
    expect(readGeneratedFile('android/gradle.properties')).toContain(
      'expo.camera.barcode-scanner-enabled=false',
    );
    expect(packageJson.expo.autolinking.android.buildFromSource).toContain('expo-camera');
  });
});

describe('the iOS project', () => {
  test('has usage descriptions only for camera, location in use, motion and adding photos', () => {
    const keys = listElements('ios/Plumbshot/Info.plist', 'key').map(
      (element) => element.textContent,
    );

    // expo-dev-client adds the local network key, and removes it from a release build.
    expect(
      keys
        .filter((key) => key.endsWith('UsageDescription') && !key.includes('LocalNetwork'))
        .sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
    ]);
  });

  test('has no background mode', () => {
    expect(readGeneratedFile('ios/Plumbshot/Info.plist')).not.toContain('UIBackgroundModes');
  });

  test('excludes its documents from iCloud backup', () => {
    expect(readGeneratedFile('ios/Plumbshot/AppDelegate.swift')).toContain(
      'isExcludedFromBackup = true',
    );
  });
});

import NetInfo from '@react-native-community/netinfo';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import { filePicker } from '@/phone/filePicker';
import { gallery } from '@/phone/gallery';
import { lifecycle } from '@/phone/lifecycle';
import { networkMonitor } from '@/phone/network';
import { printer } from '@/phone/printer';
import { unavailableLookups } from '@/phone/providers';
import { shareSheet } from '@/phone/shareSheet';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///report.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => jest.useRealTimers());

describe('netinfo', () => {
  test('is configured never to test reachability', () => {
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  test('reports a connection although reachability stays false', () => {
    const onChange = jest.fn();
    networkMonitor.watchConnection(onChange);

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true, isInternetReachable: false });

    expect(onChange).toHaveBeenCalledWith(true);
  });
});

describe('the printer', () => {
  test('prints A4 with no margins and no font scaling', async () => {
    await printer.printToFile('<p>');

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: '<p>',
      width: 595,
      height: 842,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      textZoom: 100,
    });
  });

  test('starts the next print only after a hung one has timed out', async () => {
    jest.useFakeTimers();
    printToFileAsync.mockClear().mockReturnValueOnce(new Promise(() => undefined));
    const results = Promise.allSettled([
      printer.printToFile('first'),
      printer.printToFile('second'),
    ]);

    await jest.advanceTimersByTimeAsync(89_000);
    expect(printToFileAsync).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1000);
    expect(await results).toMatchObject([{ status: 'rejected' }, { value: 'file:///report.pdf' }]);
  });
});

test.each([
  ['android', { mimeType: 'text/csv' }],
  ['ios', {}],
])('the share sheet on %s gets the options %j', async (os, expectedOptions) => {
  jest.replaceProperty(Platform, 'OS', os);

  await shareSheet.shareFile('file:///a.csv', 'text/csv');

  expect(shareAsync).toHaveBeenLastCalledWith('file:///a.csv', expectedOptions);
});

test('the gallery needs write-only access and no album', async () => {
  await gallery.requestPermission();
  await gallery.saveImage('file:///a.jpg');

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  expect(Asset.create).toHaveBeenCalledWith('file:///a.jpg');
});

describe('the pickers', () => {
  beforeEach(() => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  });

  test('give no file when cancelled', async () => {
    expect(
      await Promise.all([
        filePicker.pickImageFromGallery(),
        filePicker.pickImageFromFiles(),
        filePicker.pickArchives(),
      ]),
    ).toEqual([null, null, []]);
  });

  test('ask for a compatible image at full quality', async () => {
    await filePicker.pickImageFromGallery();

    expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
      preferredAssetRepresentationMode: 'compatible',
      quality: 1,
    });
  });
});

test('an inactive app counts as foreground', () => {
  const onChange = jest.fn();
  lifecycle.watchForeground(onChange);

  ['inactive', 'background'].forEach(AppState.addEventListener.mock.lastCall[1]);

  expect(onChange.mock.calls).toEqual([[true], [false]]);
});

test.each(['lookupAddress', 'lookupWeather'])(
  'the shipped %s answers "unavailable"',
  async (methodName) => {
    await expect(unavailableLookups[methodName](0, 0, new Date())).rejects.toThrow('unavailable');
  },
);

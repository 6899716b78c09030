import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const NAVY = '#023047';
const APP_ID = 'com.plumbshot.app';

const CAMERA_REASON = 'Plumbshot uses the camera to take your site photos.';
const LOCATION_REASON = 'Plumbshot stamps your position on each photo. It stays on this phone.';
const GALLERY_REASON = 'Plumbshot adds a copy of each stamped photo to your gallery.';

/** Never shown, since the app does not ask for motion access, but the App Store requires it. */
const MOTION_REASON = 'Plumbshot uses the motion sensors for the level and the compass.';

/** Permissions that libraries or the project template declare and the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACTIVITY_RECOGNITION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
];

/** expo-camera still refers to the scanner classes that `barcodeScannerEnabled: false` removes. */
const PROGUARD_RULES = ['-dontwarn com.google.mlkit.**', '-dontwarn androidx.camera.mlkit.**'];

const config: ExpoConfig = {
  name: 'Plumbshot',
  slug: 'plumbshot',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: NAVY,
  icon: './src/assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './src/assets/images/adaptive-icon.png',
      monochromeImage: './src/assets/images/adaptive-icon.png',
      backgroundColor: NAVY,
    },
    // Without it Android 12 and later sample the sensors at about 5 Hz.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: MOTION_REASON,
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_REASON }],
    // `cameraPermission: false` here would remove the camera permission from the whole app.
    ['expo-image-picker', { photosPermission: false, microphonePermission: false }],
    [
      'expo-media-library',
      { photosPermission: false, savePhotosPermission: GALLERY_REASON, granularPermissions: [] },
    ],
    [
      'expo-splash-screen',
      { image: './src/assets/images/splash.png', imageWidth: 180, backgroundColor: NAVY },
    ],
    './plugins/withoutICloudBackup.ts',
    ['expo-build-properties', { android: { extraProguardRules: PROGUARD_RULES.join('\n') } }],
  ],
};

export default config;

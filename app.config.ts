import type { ExpoConfig } from 'expo/config';

/** Signing, the iCloud container and Google's sign-in client all hang on this. Set your own before building. */
const APP_ID = process.env.APP_ID ?? 'com.example.glucosetimeline';

// Expo loads this file alone, so it cannot import the token file. A test keeps the two in step.
const PAPER = '#f4f1e9';
const TEAL = '#06756a';

const ICLOUD_ENTITLEMENTS = {
  'com.apple.developer.icloud-services': ['CloudDocuments'],
  'com.apple.developer.icloud-container-identifiers': [`iCloud.${APP_ID}`],
  'com.apple.developer.ubiquity-container-identifiers': [`iCloud.${APP_ID}`],
};

const HEALTH_PERMISSIONS = [
  ...['BLOOD_GLUCOSE', 'STEPS', 'EXERCISE', 'NUTRITION'].flatMap((type) => [`READ_${type}`, `WRITE_${type}`]),
  'READ_ACTIVE_CALORIES_BURNED',
  'READ_TOTAL_CALORIES_BURNED',
  'READ_HEALTH_DATA_HISTORY',
];

/** Expo's template and the libraries' manifests add these. */
const UNUSED_PERMISSIONS = ['SYSTEM_ALERT_WINDOW', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'];

const photosPermission =
  'Suggests photos taken around a reading, and shows them with your meals. Photos stay in your library.';

const config: ExpoConfig = {
  name: 'Glucose Timeline',
  slug: 'glucose-timeline-log',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: process.env.EXPO_PUBLIC_ICLOUD === 'off' ? {} : ICLOUD_ENTITLEMENTS,
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    // React Navigation hears the back button only through the classic callback.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: TEAL,
    },
    permissions: HEALTH_PERMISSIONS.map((name) => `android.permission.health.${name}`),
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    [
      'react-native-health',
      {
        healthSharePermission:
          'Reads blood glucose, steps and workouts to draw your timeline and to export them, and carbs to find those that you entered here.',
        healthUpdatePermission:
          'Saves the carbs that you enter with a meal, and the glucose, steps and workouts in files that you import.',
      },
    ],
    'react-native-health-connect',
    // Built with Xcode 27, an app without the scene life cycle does not launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true }, android: { minSdkVersion: 26 } }],
    // A right-to-left language would mirror a chart's labels and markers, but not its drawing.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-media-library',
      {
        photosPermission,
        savePhotosPermission: false,
        granularPermissions: ['photo'],
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    ['expo-image-picker', { photosPermission, cameraPermission: false, microphonePermission: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 128, backgroundColor: PAPER }],
  ],
};

export default config;

import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { palette } from '@/styles/tokens';

const introspect = (settings) =>
  JSON.parse(
    execFileSync(process.execPath, ['scripts/expo.mjs', 'config', '--type', 'introspect', '--json'], {
      encoding: 'utf8',
      env: { ...process.env, APP_ID: 'org.test.glucose', EXPO_PUBLIC_ICLOUD: '', ...settings },
    }),
  );

const config = introspect({});
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

const HEALTHKIT = { 'com.apple.developer.healthkit': true, 'com.apple.developer.healthkit.access': [] };

const permissions = (removed) =>
  manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();

test('iOS is entitled to HealthKit and its own iCloud documents, and nothing else', () => {
  expect(ios.entitlements).toEqual({
    ...HEALTHKIT,
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.icloud-container-identifiers': ['iCloud.org.test.glucose'],
    'com.apple.developer.ubiquity-container-identifiers': ['iCloud.org.test.glucose'],
  });
});

test('EXPO_PUBLIC_ICLOUD=off leaves iCloud out', () => {
  expect(introspect({ EXPO_PUBLIC_ICLOUD: 'off' })._internal.modResults.ios.entitlements).toEqual(HEALTHKIT);
});

test('iOS explains health and photo access in our words, and asks for no other', () => {
  const usage = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(usage)).toEqual({
    NSHealthShareUsageDescription: expect.stringMatching(/glucose, steps and workouts.*carbs/),
    NSHealthUpdateUsageDescription: expect.stringMatching(/carbs.*import/),
    NSPhotoLibraryUsageDescription: expect.stringContaining('meals'),
    // A build step takes this one out of release builds.
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
  });
});

test('Android declares exactly the permissions in use', () => {
  expect(permissions(false)).toEqual([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'health.READ_ACTIVE_CALORIES_BURNED',
    'health.READ_BLOOD_GLUCOSE',
    'health.READ_EXERCISE',
    'health.READ_HEALTH_DATA_HISTORY',
    'health.READ_NUTRITION',
    'health.READ_STEPS',
    'health.READ_TOTAL_CALORIES_BURNED',
    'health.WRITE_BLOOD_GLUCOSE',
    'health.WRITE_EXERCISE',
    'health.WRITE_NUTRITION',
    'health.WRITE_STEPS',
  ]);
  expect(permissions(true)).toEqual([
    'CAMERA',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android has what Health Connect needs before it shows its sheet', () => {
  expect(android.gradleProperties).toContainEqual({ type: 'property', key: 'android.minSdkVersion', value: '26' });
  expect(JSON.stringify(application.activity)).toContain('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE');
  expect(JSON.stringify(application['activity-alias'])).toContain('android.intent.category.HEALTH_PERMISSIONS');
});

test('backup and updates are off, and the back button reaches the navigator', () => {
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:enableOnBackInvokedCallback': 'false',
  });
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
  });
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
});

test('iOS uses the scene life cycle', () => {
  expect(JSON.stringify(ios.infoPlist.UIApplicationSceneManifest)).toContain('ExpoAppSceneDelegate');
});

const androidString = (name) => android.strings.resources.string.find(({ $ }) => $.name === name)?._;

test('the layout is never mirrored', () => {
  expect(androidString('ExpoLocalization_supportsRTL')).toBe('false');
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  // On iOS any value of this one, even false, allows mirroring.
  expect(ios.infoPlist).not.toHaveProperty('ExpoLocalization_forcesRTL');
});

test("the system's dialogs and pickers keep the light theme", () => {
  expect(androidString('expo_system_ui_user_interface_style')).toBe('light');
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Light');
});

test('Reanimated is a release that keeps a resting style, which the one that Expo pins may drop', () => {
  const { version } = JSON.parse(readFileSync('node_modules/react-native-reanimated/package.json', 'utf8'));
  expect(version.localeCompare('4.5.3', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
});

test("the splash screen and the icon use the app's colours", () => {
  expect(android.colors.resources.color).toContainEqual({ $: { name: 'splashscreen_background' }, _: palette.paper });
  expect(config.android.adaptiveIcon.backgroundColor).toBe(palette.teal);
});

describe('the patch to react-native-health is applied (if not, run `npm ci`)', () => {
  const source = (part) =>
    readFileSync(`node_modules/react-native-health/RCTAppleHealthKit/RCTAppleHealthKit${part}.m`, 'utf8');
  const count = (part, text) => source(part).split(text).length - 1;

  test.each([
    ['it calls nothing that React Native has removed', '', 'setBridge:', 0],
    ['it keeps steps and workouts that name no device', '+Queries', 'productType] ?: @""', 2],
    ['it returns metadata with steps as with workouts', '+Queries', '[sample metadata] : [NSNull null]', 2],
    ['it saves metadata with steps', '+Methods_Fitness', 'metadataFromOptions', 1],
    ['it saves metadata with workouts', '+Methods_Workout', 'metadataFromOptions', 1],
    ['it makes one date formatter', '+Utils', '[NSDateFormatter new]', 1],
    ['it prints and parses dates with that one', '+Utils', '[RNHealthDateFormatter() ', 2],
    ["it returns a workout's duration", '+Queries', '@"duration" : @([sample duration])', 1],
  ])('%s', (_, part, text, times) => expect(count(part, text)).toBe(times));
});

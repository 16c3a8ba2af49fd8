import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getSoundFileName } from '../src/adapters/sound-files';
import { SOUND_IDS } from '../src/domain/alarms/sounds';

const PROJECT_ROOT = path.join(__dirname, '..');
const ANDROID_SOURCES = 'android/app/src';
const IOS_SOURCES = 'ios/NapTimerAlarm';
const SOUND_FILE_NAMES = SOUND_IDS.flatMap((soundId) => [
  getSoundFileName(soundId, 'full'),
  getSoundFileName(soundId, 'fadeIn'),
]);

let outputDirectory;
let android;
let ios;

function runExpo(...args) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readGeneratedFile(...segments) {
  return readFileSync(path.join(outputDirectory, ...segments), 'utf8');
}

function listPermissions({ isRemoved }) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

function getApplication() {
  return android.manifest.manifest.application[0];
}

function getStyleItems(styleName) {
  const style = android.styles.resources.style.find(({ $ }) => $.name === styleName);
  return Object.fromEntries(style.item.map(({ $, _: value }) => [$.name, value]));
}

// Generates both native projects from a copy of the configuration, which needs no SDK.
beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'native-configuration-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
  }
  const moduleLink = path.join(outputDirectory, 'node_modules');
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), moduleLink, 'junction');
  runExpo('prebuild', '--no-install');
  const config = JSON.parse(runExpo('config', '--type', 'introspect', '--json'));
  ({ android, ios } = config._internal.modResults);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  test('the app requests only the expected permissions', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'FOREGROUND_SERVICE_HEALTH',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('the unused permissions that libraries declare are removed', () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      'WRITE_SETTINGS',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  test('release builds remove the INTERNET permission', () => {
    expect(readGeneratedFile(ANDROID_SOURCES, 'release/AndroidManifest.xml')).toContain(
      '<uses-permission android:name="android.permission.INTERNET" tools:node="remove" />',
    );
  });

  test('debug builds keep the INTERNET permission of the main manifest', () => {
    expect(readGeneratedFile(ANDROID_SOURCES, 'debug/AndroidManifest.xml')).not.toContain(
      'INTERNET',
    );
  });

  test('backup is off and has data extraction rules', () => {
    expect(getApplication().$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes the database directory', (tag) => {
    const rules = readGeneratedFile(ANDROID_SOURCES, 'main/res/xml/data_extraction_rules.xml');

    const [, section] = rules.split(new RegExp(`</?${tag}>`));

    expect(section).toContain('<exclude domain="file" path="." />');
  });

  test('Firebase Messaging does not initialize itself', () => {
    expect(getApplication()['meta-data']).toContainEqual({
      $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
    });
  });

  test('the only service is the foreground service of type health', () => {
    expect(getApplication().service.map(({ $ }) => $)).toEqual([
      {
        'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        'android:exported': 'false',
        'android:foregroundServiceType': 'health',
      },
    ]);
  });

  test('the activity is not shown over the lock screen', () => {
    expect(getApplication().activity[0].$).not.toHaveProperty(['android:showWhenLocked']);
  });

  test('the minimum SDK has notification channels', () => {
    expect(readGeneratedFile('android/gradle.properties')).toMatch(/^android.minSdkVersion=26$/m);
  });

  test('every sound file is a raw resource', () => {
    const rawResources = readdirSync(path.join(outputDirectory, ANDROID_SOURCES, 'main/res/raw'));

    expect(rawResources).toEqual(expect.arrayContaining(SOUND_FILE_NAMES));
  });

  test('resource shrinking keeps the sounds and the notification icon', () => {
    expect(readGeneratedFile(ANDROID_SOURCES, 'main/res/raw/alarm_keep.xml')).toContain(
      'tools:keep="@raw/*,@drawable/notification_icon"',
    );
  });

  test.each(['splashscreen_background', 'activityBackground'])('%s is black', (name) => {
    expect(android.colors.resources.color).toContainEqual({ $: { name }, _: '#000000' });
  });

  test('the date and time dialogs use the picker theme', () => {
    expect(getStyleItems('AppTheme')).toMatchObject({
      'android:datePickerDialogTheme': '@style/PickerDialogTheme',
      'android:timePickerDialogTheme': '@style/PickerDialogTheme',
    });
  });

  test('the picker theme has the black background of the activity', () => {
    expect(getStyleItems('PickerDialogTheme')).toMatchObject({
      'android:colorBackgroundFloating': '@color/activityBackground',
    });
  });
});

describe('iOS', () => {
  test('the only entitlement is for time-sensitive notifications', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('the only usage description is for motion', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys).toEqual(['NSMotionUsageDescription']);
  });

  test('the background modes are those of the background task, with no audio', () => {
    expect(ios.infoPlist.UIBackgroundModes.sort()).toEqual(['fetch', 'processing']);
  });

  test('the interface is dark and the root view is black', () => {
    expect(ios.infoPlist).toMatchObject({
      UIUserInterfaceStyle: 'Dark',
      RCTRootViewBackgroundColor: 0xff000000,
    });
  });

  test('the launch screen is black', () => {
    const colorSet = 'Images.xcassets/SplashScreenBackground.colorset/Contents.json';

    const { red, green, blue } = JSON.parse(readGeneratedFile(IOS_SOURCES, colorSet)).colors[0]
      .color.components;

    expect([red, green, blue].map(Number)).toEqual([0, 0, 0]);
  });

  test.each(SOUND_FILE_NAMES)('%s is a bundle resource', (fileName) => {
    expect(readGeneratedFile(`${IOS_SOURCES}.xcodeproj/project.pbxproj`)).toContain(
      `${fileName} in Resources`,
    );
  });
});

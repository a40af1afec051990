import { existsSync } from 'node:fs';
import path from 'node:path';
import { XML } from 'expo/config-plugins';
import { HOME_URL } from '@/core/links';
import { darkColors, fontFamilies, lightColors } from '@/design/tokens';
import { ANDROID_WIDGETS } from '../../native/androidWidgets/definitions';
import { getPrebuildDirectory, readPrebuildFile } from './prebuild';

const MAIN = 'android/app/src/main';

const readXml = (relativePath) => XML.parseXMLAsync(readPrebuildFile(relativePath));
const hasFile = (...parts) => existsSync(path.join(getPrebuildDirectory(), ...parts));

function listPermissions({ 'uses-permission': permissions }, mergeRule) {
  return permissions
    .filter(({ $ }) => $['tools:node'] === mergeRule)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

function readGradleProperty(name) {
  const lines = readPrebuildFile('android/gradle.properties').split('\n');
  return lines.find((line) => line.startsWith(`${name}=`)).slice(name.length + 1);
}

let manifest;
let application;
beforeAll(async () => {
  ({ manifest } = await readXml(`${MAIN}/AndroidManifest.xml`));
  [application] = manifest.application;
});

test('the application id is app.injectiondiary', () => {
  expect(readPrebuildFile('android/app/build.gradle')).toContain(
    "applicationId 'app.injectiondiary'",
  );
});

test('the manifest requests only the permissions that the app uses', () => {
  expect(listPermissions(manifest, undefined)).toEqual([
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'health.READ_HEALTH_DATA_HISTORY',
    'health.READ_WEIGHT',
    'health.WRITE_WEIGHT',
  ]);
});

test("the manifest removes the libraries' unused permissions", () => {
  expect(listPermissions(manifest, 'remove')).toEqual([
    'BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'FOREGROUND_SERVICE',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('a release build has no network access', async () => {
  const release = await readXml('android/app/src/release/AndroidManifest.xml');
  expect(listPermissions(release.manifest, 'remove')).toEqual(['INTERNET']);
});

test('the log is excluded from cloud backups', () => {
  expect(application.$['android:allowBackup']).toBe('false');
});

test("the main activity handles the widgets' link scheme", () => {
  const schemes = application.activity[0]['intent-filter']
    .flatMap(({ data = [] }) => data)
    .map(({ $ }) => `${$['android:scheme']}:`);
  expect(schemes).toEqual([new URL(HOME_URL).protocol]);
});

test("the minimum SDK version is Health Connect's", () => {
  expect(readGradleProperty('android.minSdkVersion')).toBe('26');
});

test("Health Connect's permission rationale has an activity", () => {
  expect(application['activity-alias'][0].$['android:name']).toBe('ViewPermissionUsageActivity');
});

test("the extra Maven repository holds Notifee's core", () => {
  const [{ url }] = JSON.parse(readGradleProperty('android.extraMavenRepos'));
  expect(hasFile('android/app', url, 'app/notifee/core')).toBe(true);
});

test('the notification icon is a drawable', () => {
  expect(hasFile(MAIN, 'res/drawable-xxxhdpi/notification_icon.png')).toBe(true);
});

test.each([
  ['values', lightColors.header],
  ['values-night', darkColors.header],
])('the splash background in %s is %s', (directory, color) => {
  expect(readPrebuildFile(`${MAIN}/res/${directory}/colors.xml`)).toContain(
    `"splashscreen_background">${color}<`,
  );
});

test.each(Object.values(fontFamilies))('the widgets can load the font %s', (fontFamily) => {
  expect(hasFile(MAIN, `assets/fonts/${fontFamily}.ttf`)).toBe(true);
});

describe.each(Object.values(ANDROID_WIDGETS))('the widget $name', ({ name }) => {
  const resourceName = name.toLowerCase();

  test('has a receiver that is not exported', () => {
    const receiver = application.receiver.find(({ $ }) => $['android:name'] === `.widget.${name}`);
    expect(receiver.$['android:exported']).toBe('false');
  });

  test('is resizable and redraws every 30 minutes', async () => {
    const xml = await readXml(`${MAIN}/res/xml/widgetprovider_${resourceName}.xml`);
    expect(xml['appwidget-provider'].$).toMatchObject({
      'android:resizeMode': 'horizontal|vertical',
      'android:updatePeriodMillis': '1800000',
    });
  });

  test('has a preview image', () => {
    expect(hasFile(MAIN, `res/drawable/${resourceName}_preview.png`)).toBe(true);
  });
});

test('Notifee is patched to restart React Native after its host was destroyed', () => {
  const source = readPrebuildFile(
    'node_modules/@notifee/react-native/android/src/main/java/io/invertase/notifee/HeadlessTask.java',
  );
  expect(source).toContain('mIsReactContextInitialized.getAndSet(false)');

  // The reset uses the context parameter of startTask, and compiles in no other method.
  const patchedMethodNames = source
    .split(/^ {2}(?=public |private )/m)
    .filter((method) => method.includes('mIsReactContextInitialized.getAndSet(false)'))
    .map((method) => method.match(/(\w+)\(/)[1]);
  expect(patchedMethodNames).toEqual(['startTask']);
});

import plist from '@expo/plist';
import { HOME_URL } from '@/core/links';
import { strings } from '@/i18n/strings';
import { readPrebuildFile } from './prebuild';

const readPlist = (name) => plist.parse(readPrebuildFile(`ios/InjectionDiary/${name}`));
const info = readPlist('Info.plist');

test("the app handles the widgets' link scheme", () => {
  const schemes = info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
  expect(schemes.map((scheme) => `${scheme}:`)).toContain(new URL(HOME_URL).protocol);
});

test('only the permissions that the app uses have a usage description', () => {
  const descriptions = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(descriptions)).toEqual({
    NSHealthShareUsageDescription: strings.system.healthReadUsage,
    NSHealthUpdateUsageDescription: strings.system.healthWriteUsage,
    // A build phase of expo-dev-client removes this one from release builds.
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
  });
});

test('the background refresh task is permitted', () => {
  expect(info.UIBackgroundModes).toContain('processing');
  expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual([
    'com.expo.modules.backgroundtask.processing',
  ]);
});

test('the scene life cycle is off, so that a reminder button starts JavaScript', () => {
  expect(info.UIApplicationSceneManifest).toBeUndefined();
});

test('the entitlements are HealthKit and the App Group', () => {
  expect(readPlist('InjectionDiary.entitlements')).toEqual({
    'com.apple.developer.healthkit': true,
    'com.apple.developer.healthkit.access': [],
    'com.apple.security.application-groups': ['group.app.injectiondiary'],
  });
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

test.each(['UserDefaults', 'FileTimestamp', 'SystemBootTime', 'DiskSpace'])(
  'the privacy manifest gives a reason for %s',
  (category) => {
    expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([expect.any(String)]),
    });
  },
);

test('react-native-health is patched not to call the removed setBridge:', () => {
  const source = readPrebuildFile(
    'node_modules/react-native-health/RCTAppleHealthKit/RCTAppleHealthKit.m',
  );
  expect(source).not.toContain('setBridge:self.bridge');
});

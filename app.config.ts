// Expo transpiles this file alone. The hook lets it import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { ANDROID_WIDGETS, WIDGET_FONTS } from './native/androidWidgets/definitions';
import { APP_ID } from './native/appId';
import { version } from './package.json';
import { darkColors, lightColors, type ColorName } from './src/design/tokens';
import { common } from './src/i18n/en/common';
import { system } from './src/i18n/en/system';

/** Both stores need a higher number for each upload. */
const BUILD_NUMBER = 1;
const SPLASH_IMAGE = './assets/splash-icon.png';

/** Apple's reason codes for the APIs that the app and its libraries call. */
const REQUIRED_REASON_APIS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

function getThemedColor(name: ColorName) {
  return { light: lightColors[name], dark: darkColors[name] };
}

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APP_ID,
  buildNumber: String(BUILD_NUMBER),
  appleTeamId: process.env.APPLE_TEAM_ID,
  config: { usesNonExemptEncryption: false },
  entitlements: { 'com.apple.security.application-groups': [`group.${APP_ID}`] },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_APIS).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  },
};

const android: ExpoConfig['android'] = {
  package: APP_ID,
  versionCode: BUILD_NUMBER,
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: './assets/adaptive-icon-foreground.png',
    monochromeImage: './assets/adaptive-icon-monochrome.png',
    backgroundColor: lightColors.header,
  },
  permissions: [
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
    'android.permission.health.READ_HEALTH_DATA_HISTORY',
    'android.permission.health.READ_WEIGHT',
    'android.permission.health.WRITE_WEIGHT',
  ],
  // docs/building.md lists the permissions that libraries merge in and that must stay.
  blockedPermissions: [
    'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ],
};

const plugins: ExpoConfig['plugins'] = [
  ['expo-router', { sitemap: false }],
  'expo-localization',
  'expo-background-task',
  ['expo-dev-client', { addGeneratedScheme: false }],
  [
    'expo-splash-screen',
    {
      image: SPLASH_IMAGE,
      imageWidth: 120,
      backgroundColor: lightColors.header,
      dark: { image: SPLASH_IMAGE, backgroundColor: darkColors.header },
    },
  ],
  [
    'expo-build-properties',
    {
      android: {
        // Health Connect's minimum.
        minSdkVersion: 26,
        extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'],
      },
    },
  ],
  [
    'react-native-health',
    {
      healthSharePermission: system.healthReadUsage,
      healthUpdatePermission: system.healthWriteUsage,
    },
  ],
  'react-native-health-connect',
  [
    '@react-native-community/datetimepicker',
    {
      android: {
        datePicker: { colorAccent: getThemedColor('accent') },
        timePicker: {
          headerBackground: getThemedColor('header'),
          numbersSelectorColor: getThemedColor('accent'),
        },
      },
    },
  ],
  [
    'react-native-android-widget',
    {
      fonts: WIDGET_FONTS.map(({ path }) => path),
      widgets: Object.values(ANDROID_WIDGETS),
    },
  ],
  '@bacons/apple-targets',
  ['./plugins/withNotificationIcon.ts', { image: './assets/notification-icon.png' }],
  './plugins/withOfflineRelease.ts',
];

export default {
  name: common.appName,
  slug: 'injection-diary',
  version,
  scheme: 'injectiondiary',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: lightColors.accent,
  experiments: { reactCompiler: true },
  ios,
  android,
  plugins,
} satisfies ExpoConfig;

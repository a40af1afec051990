import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { PROJECT_ROOT } from './expoCli';
import { getPrebuildDirectory, readPrebuildFile, TEST_APPLE_TEAM_ID } from './prebuild';
import { readSwiftConstant, SWIFT_FILES } from './swiftSource';

const APP_TARGET = 'InjectionDiary';

const project = XcodeProject.open(
  path.join(getPrebuildDirectory(), `ios/${APP_TARGET}.xcodeproj/project.pbxproj`),
);
const targets = project.rootObject.props.targets.map(({ props }) => props);

function findTarget(name) {
  return targets.find((target) => target.name === name);
}

function getReleaseSettings(targetName) {
  const { buildConfigurations } = findTarget(targetName).buildConfigurationList.props;
  return buildConfigurations.find(({ props }) => props.name === 'Release').props.buildSettings;
}

test('the project has the app and three more targets', () => {
  expect(targets.map(({ name }) => name).sort()).toEqual([
    APP_TARGET,
    'PhoneWidget',
    'WatchApp',
    'WatchWidget',
  ]);
});

test.each([
  ['PhoneWidget', 'app.injectiondiary.widget'],
  ['WatchApp', 'app.injectiondiary.watch'],
  ['WatchWidget', 'app.injectiondiary.watch.widget'],
])('%s is signed as %s', (name, bundleId) => {
  expect(getReleaseSettings(name)).toMatchObject({
    PRODUCT_BUNDLE_IDENTIFIER: bundleId,
    DEVELOPMENT_TEAM: TEST_APPLE_TEAM_ID,
  });
});

test.each([
  ['PhoneWidget', 'IPHONEOS_DEPLOYMENT_TARGET', 17],
  ['WatchApp', 'WATCHOS_DEPLOYMENT_TARGET', 11],
  ['WatchWidget', 'WATCHOS_DEPLOYMENT_TARGET', 11],
])('%s sets %s to %d', (name, setting, version) => {
  expect(Number(getReleaseSettings(name)[setting])).toBe(version);
});

test.each([
  ['PhoneWidget', 'widget'],
  ['WatchApp', 'watch'],
  ['WatchWidget', 'watch-widget'],
])('%s compiles targets/%s and targets/_shared', (name, directory) => {
  const directories = findTarget(name).fileSystemSynchronizedGroups.map(({ props }) => props.path);

  expect(directories.sort()).toEqual(['_shared', directory]);
});

// An exception removes a file from the target. Its path is relative to the group's directory.
test('no membership exception removes a Swift file from a target', () => {
  const excludedFiles = targets
    .flatMap((target) => target.fileSystemSynchronizedGroups)
    .flatMap(({ props: group }) =>
      group.exceptions
        .flatMap(({ props }) => props.membershipExceptions)
        .map((file) => `targets/${group.path}/${file}`),
    );

  expect(excludedFiles).toContain('targets/watch/Info.plist');
  expect(excludedFiles.filter((file) => SWIFT_FILES.includes(file))).toEqual([]);
});

test.each([
  [APP_TARGET, ['PhoneWidget.appex', 'WatchApp.app']],
  ['WatchApp', ['WatchWidget.appex']],
])('%s embeds %j', (name, expectedProducts) => {
  const embeddedProducts = findTarget(name)
    .buildPhases.filter(({ props }) => props.isa === 'PBXCopyFilesBuildPhase')
    .flatMap(({ props }) => props.files)
    .map(({ props }) => props.fileRef.props.path);

  expect(embeddedProducts.sort()).toEqual(expectedProducts);
});

test.each(targets.map(({ name }) => name))('%s has the App Group that Swift opens', (name) => {
  const entitlementsPath = path.join('ios', getReleaseSettings(name).CODE_SIGN_ENTITLEMENTS);
  const entitlements = plist.parse(readPrebuildFile(entitlementsPath));

  expect(entitlements['com.apple.security.application-groups']).toEqual([
    readSwiftConstant('targets/_shared/SnapshotFile.swift', 'appGroup'),
  ]);
});

test('the watch app is the companion of the phone app', () => {
  expect(getReleaseSettings('WatchApp')).toMatchObject({
    INFOPLIST_KEY_CFBundleDisplayName: 'Injection Diary',
    INFOPLIST_KEY_WKCompanionAppBundleIdentifier: 'app.injectiondiary',
  });
});

test('the watch app has an icon', () => {
  const iconSet = readPrebuildFile(
    'targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json',
  );

  expect(JSON.parse(iconSet).images).toMatchObject([{ platform: 'watchos', size: '1024x1024' }]);
});

test('autolinking finds both local modules', () => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', 'apple', '--json'],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  );
  const findModule = (name) =>
    JSON.parse(output).modules.find(({ packageName }) => packageName === name);

  expect(findModule('extension-link')).toMatchObject({
    pods: [{ podName: 'ExtensionLink' }],
    modules: [{ class: 'WatchLinkModule' }, { class: 'WidgetLinkModule' }],
    appDelegateSubscribers: ['WatchLinkAppDelegateSubscriber'],
  });
  expect(findModule('store-billing')).toMatchObject({
    pods: [{ podName: 'StoreBilling' }],
    modules: [{ class: 'StoreBillingModule' }],
  });
});

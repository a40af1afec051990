import { deflateRawSync } from 'node:zlib';
import { SEVERITIES } from '@/core/model';
import { SNAPSHOT_VERSION } from '@/core/snapshot';
import { parseWatchAction, WATCH_ACTION_VERSION } from '@/core/watchAction';
import { requireWatchLinkModule, requireWidgetLinkModule } from '../../modules/extension-link';
import { requireStoreBillingModule } from '../../modules/store-billing';
import { TestApp } from '../TestApp';
import { getSwiftModuleShape, getSwiftShape, listStoredProperties } from './swiftShapes';
import { readSwiftConstant, readSwiftFile } from './swiftSource';
import {
  getTypeScriptModuleShape,
  getTypeScriptShape,
  getTypeScriptVariantShapes,
} from './typeScriptShapes';

jest.mock('expo', () => ({ requireNativeModule: (name) => ({ name }) }));

async function publishDailyMedications(medicationCount) {
  const app = await TestApp.launch();
  await app.activatePlus();
  for (let index = 0; index < medicationCount; index++) {
    await app.addMedication({
      name: `Medication ${index}`,
      catalogId: null,
      frequency: 'daily',
      intervalDays: 1,
      weekday: null,
      timeOfDay: `${10 + index}:00`,
    });
  }
  return app.phone.getState().watchContext;
}

describe('snapshot', () => {
  test('Swift decodes the fields, types and cases that TypeScript declares', () => {
    expect(getSwiftShape('Snapshot')).toEqual(getTypeScriptShape('Snapshot'));
  });

  test('Swift accepts the current version', () => {
    expect(readSwiftConstant('targets/_shared/Snapshot.swift', 'snapshotVersion')).toBe(
      SNAPSHOT_VERSION,
    );
  });

  test('every number fits its Swift type on a watch with a 32-bit Int', async () => {
    const rangeChecks = {
      Int: (value) => Number.isInteger(value) && Math.abs(value) < 2 ** 31,
      Int64: Number.isSafeInteger,
      Instant: Number.isSafeInteger,
    };
    const snapshot = await publishDailyMedications(1);
    const valuesByType = {
      Snapshot: [snapshot],
      SnapshotMedication: snapshot.medications,
      SnapshotEntry: snapshot.medications[0].entries,
      SnapshotNotice: snapshot.notices,
      SnapshotWatchData: [snapshot.watch],
    };

    const overflowingProperties = Object.entries(valuesByType).flatMap(([structName, values]) =>
      listStoredProperties(structName)
        .filter(({ typeName }) => typeName in rangeChecks)
        .filter(({ name, typeName }) =>
          values.some((value) => !rangeChecks[typeName](value[name])),
        ),
    );

    expect(overflowingProperties).toEqual([]);
  });

  test('ten daily medications compress to an application context under 64 KB', async () => {
    const snapshot = await publishDailyMedications(10);

    // Foundation's `.zlib` algorithm is raw DEFLATE at level 5.
    const compressedSnapshot = deflateRawSync(JSON.stringify(snapshot), { level: 5 });

    expect(snapshot.medications).toHaveLength(10);
    expect(compressedSnapshot.length).toBeLessThan(64_000);
  });

  test.each(['appGroup', 'relativePath'])('the app and the widget use the same %s', (name) => {
    expect(readSwiftConstant('modules/extension-link/ios/WidgetLinkModule.swift', name)).toBe(
      readSwiftConstant('targets/_shared/SnapshotFile.swift', name),
    );
  });
});

describe('watch actions', () => {
  const SWIFT_FILE = 'targets/watch/WatchAction.swift';

  test('Swift encodes the variants of watchActionSchema', () => {
    const envelope = getSwiftShape('ActionEnvelope');
    const swiftShapes = ['ShotPayload', 'WeightPayload', 'SideEffectPayload'].map((name) => ({
      fields: { ...envelope.fields, ...getSwiftShape(name).fields },
    }));

    expect(new Set(swiftShapes)).toEqual(new Set(getTypeScriptVariantShapes('WatchAction')));
  });

  test('Swift sends the current version', () => {
    expect(readSwiftConstant(SWIFT_FILE, 'watchActionVersion')).toBe(WATCH_ACTION_VERSION);
  });

  test('the watch offers the severities that the phone accepts', () => {
    expect(readSwiftConstant(SWIFT_FILE, 'severities')).toEqual(SEVERITIES);
  });

  test('the phone accepts a shot without the site key, which JSONEncoder omits for nil', () => {
    const json =
      '{"version":1,"id":"a","performedAt":0,"kind":"shot","medicationId":"b","doseAmount":"0.25","doseUnit":"mg"}';

    expect(parseWatchAction(json)).toMatchObject({ doseAmount: '0.25', site: null });
  });
});

test.each([
  ['modules/extension-link/ios/WatchSession.swift', 'targets/watch/SnapshotContext.swift'],
  ['targets/watch/PhoneSession.swift', 'modules/extension-link/ios/WatchInbox.swift'],
])('%s sends the dictionary keys that %s reads', (senderFile, receiverFile) => {
  const sentKeys = readSwiftFile(senderFile).match(/"\w+"(?=:)/g);
  const readKeys = readSwiftFile(receiverFile).match(/(?<=\[)"\w+"(?=\])/g);

  expect(sentKeys.sort()).toEqual(readKeys.sort());
});

test.each([
  ['WatchLinkModule', requireWatchLinkModule],
  ['WidgetLinkModule', requireWidgetLinkModule],
  ['StoreBillingModule', requireStoreBillingModule],
])('%s has the same name, events and functions in both languages', (typeName, requireModule) => {
  const { events, functions } = getTypeScriptModuleShape(typeName);

  expect(getSwiftModuleShape(typeName)).toEqual({
    name: requireModule().name,
    events,
    sentEvents: events,
    functions,
  });
});

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { clearDiary } from '@/core/commands/settings';
import { DATABASE_NAME } from '@/db/keys';
import { createDiaryRuntime } from '@/diary/runtime';
import { logError } from '../native/logError';
import { generateSampleLog } from './samples/generateSampleLog';
import { SAMPLE_LOGS, type SampleName, type SampleSpec } from './samples/sampleLogs';
import { waitForIdle, waitForPaint } from './standins/frames';
import { loadPhoneStore } from './standins/loadPhoneStore';
import { createStandIns } from './standins/standIns';

export type DevApp = Awaited<ReturnType<typeof assembleDevApp>>;

declare global {
  /** For the browser tests, the benchmark and the browser's console. */
  var devApp: DevApp;
}

/** On a development build the picker, the files and the locale are the real ones. */
function loadHostServices(): typeof import('./browserServices') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- each module runs on its platform only
  return Platform.OS === 'web' ? require('./browserServices') : require('./phoneServices');
}

async function assembleDevApp() {
  const phone = await loadPhoneStore();
  const standIns = createStandIns(phone, createAsyncStorage(DATABASE_NAME), Date.now);
  const { DatePicker, device, files } = loadHostServices();
  const runtime = createDiaryRuntime({
    ...standIns,
    clock: { ...standIns.clock, waitForPaint, waitForIdle },
    device,
    files,
    createId: randomUUID,
    logError,
  });

  /** Replaces the diary with a generated one. */
  async function loadSample(name: SampleName, overrides?: Partial<SampleSpec>): Promise<void> {
    const spec = { ...SAMPLE_LOGS[name], ...overrides };
    await runtime.requestReminderPermission();
    if (spec.hasPlus) standIns.billing.renewSubscription();
    await runtime.executeCommand(clearDiary());
    await runtime.executeCommand(generateSampleLog(spec));
    await runtime.syncOutputs();
  }

  return { phone, standIns, runtime, DatePicker, loadSample };
}

export async function createDevApp(): Promise<DevApp> {
  globalThis.devApp = await assembleDevApp();
  return globalThis.devApp;
}

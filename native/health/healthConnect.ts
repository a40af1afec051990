import { parseISO } from 'date-fns/parseISO';
import { Linking } from 'react-native';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  readRecords,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordResult,
} from 'react-native-health-connect';
import { HOUR_MS, type Instant } from '@/core/calendar';
import type { HealthSample } from '@/core/commands/healthSamples';
import type { Health, HealthAccess } from '@/services/health';
import type { Services } from '@/services/services';

/** What Health Connect lets an app read without the history permission. */
const DEFAULT_HISTORY_MS = 30 * 24 * HOUR_MS;
const PROVIDER_STORE_URL = 'market://details?id=com.google.android.apps.healthdata';

/** False if Health Connect is missing or needs an update. Other calls reject until this succeeds. */
async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function getAccess(): Promise<HealthAccess> {
  const granted = (await initializeClient()) ? await getGrantedPermissions() : [];
  const accessTypes = granted
    .filter(({ recordType }) => recordType === 'Weight')
    .map(({ accessType }) => accessType);
  return { canRead: accessTypes.includes('read'), canWrite: accessTypes.includes('write') };
}

async function requestAccess(): Promise<HealthAccess> {
  if (await initializeClient()) {
    await requestPermission([
      { accessType: 'read', recordType: 'Weight' },
      { accessType: 'write', recordType: 'Weight' },
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    ]);
  }
  return getAccess();
}

async function readAllPages(since: Instant): Promise<RecordResult<'Weight'>[]> {
  const timeRangeFilter = { operator: 'after', startTime: new Date(since).toISOString() } as const;
  const records: RecordResult<'Weight'>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords('Weight', { timeRangeFilter, pageToken });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

function toSample({ metadata, weight, time }: RecordResult<'Weight'>): HealthSample {
  if (!metadata?.id) throw new Error(`the Health Connect record at ${time} has no metadata.id`);
  return { id: metadata.id, kg: weight.inKilograms, measuredAt: parseISO(time).getTime() };
}

const writeWeight: Health['writeWeight'] = async ({ id, kg, measuredAt }) => {
  await initializeClient();
  const [sampleId] = await insertRecords([
    {
      recordType: 'Weight',
      time: new Date(measuredAt).toISOString(),
      // The library reads any unknown unit, "kg" included, as grams.
      weight: { unit: 'kilograms', value: kg },
      metadata: {
        clientRecordId: id,
        clientRecordVersion: Date.now(),
        recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
      },
    },
  ]);
  return sampleId ?? null;
};

/** `openHealthConnectSettings` throws in native code if Health Connect is not installed. */
async function openSettings(): Promise<void> {
  switch (await getSdkStatus()) {
    case SdkAvailabilityStatus.SDK_AVAILABLE:
      return openHealthConnectSettings();
    case SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED:
      return Linking.openURL(PROVIDER_STORE_URL);
    default:
      return Linking.openSettings();
  }
}

export function createHealthConnect(packageName: string, logError: Services['logError']): Health {
  /** The library never reports the history permission, so only a failed read reveals its absence. */
  async function readPermittedRecords(since: Instant): Promise<RecordResult<'Weight'>[]> {
    const defaultHistoryStart = Date.now() - DEFAULT_HISTORY_MS;
    try {
      return await readAllPages(since);
    } catch (error) {
      if (since >= defaultHistoryStart) throw error;
      logError(error);
      return readAllPages(defaultHistoryStart);
    }
  }

  async function readWeights(since: Instant): Promise<HealthSample[]> {
    await initializeClient();
    const records = await readPermittedRecords(since);
    return records.filter(({ metadata }) => metadata?.dataOrigin !== packageName).map(toSample);
  }

  return { getAccess, requestAccess, readWeights, writeWeight, openSettings };
}

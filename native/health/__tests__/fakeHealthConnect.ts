// react-native-health-connect with its traps: pages, grams by default and a hidden history permission.
export { SdkAvailabilityStatus } from 'react-native-health-connect/src/constants';
export { RecordingMethod } from 'react-native-health-connect/src/types/metadata.types';

const PAGE_SIZE = 1000;
const DEFAULT_HISTORY_MS = 30 * 24 * 3_600_000;

let store;

export function resetStore(packageName) {
  store = {
    packageName,
    sdkStatus: 3,
    isInitialized: false,
    failsReads: false,
    acceptedAccessTypes: ['read', 'write'],
    acceptsHistory: true,
    granted: [],
    records: [],
    wereSettingsOpened: false,
  };
  return store;
}

function assertInitialized() {
  if (!store.isInitialized) throw new Error('client is not initialized');
}

function assertAvailable() {
  if (store.sdkStatus !== 3) throw new Error('service is not available');
}

export const getSdkStatus = async () => store.sdkStatus;

export async function initialize() {
  assertAvailable();
  store.isInitialized = true;
  return true;
}

export function openHealthConnectSettings() {
  assertAvailable();
  store.wereSettingsOpened = true;
}

export async function requestPermission(permissions) {
  assertInitialized();
  const asksForHistory = permissions.some(
    ({ recordType }) => recordType === 'ReadHealthDataHistory',
  );
  store.historyStart = asksForHistory && store.acceptsHistory ? 0 : Date.now() - DEFAULT_HISTORY_MS;
  store.granted = permissions.filter(
    ({ recordType, accessType }) =>
      recordType === 'Weight' && store.acceptedAccessTypes.includes(accessType),
  );
  return store.granted;
}

export async function getGrantedPermissions() {
  assertInitialized();
  return store.granted;
}

export async function readRecords(_recordType, { timeRangeFilter, pageToken = '0' }) {
  assertInitialized();
  const since = Date.parse(timeRangeFilter.startTime);
  if (store.failsReads) throw new Error('simulated read failure');
  if (since < store.historyStart) throw new Error('history permission is missing');
  const matches = store.records.filter(({ time }) => Date.parse(time) >= since);
  const endIndex = Number(pageToken) + PAGE_SIZE;
  return {
    records: matches.slice(Number(pageToken), endIndex),
    pageToken: endIndex < matches.length ? String(endIndex) : '',
  };
}

export async function insertRecords([{ time, weight, metadata }]) {
  assertInitialized();
  const id = `record-${metadata?.clientRecordId ?? store.records.length}`;
  const inKilograms = weight.unit === 'kilograms' ? weight.value : weight.value / 1000;
  store.records = [
    ...store.records.filter((record) => record.metadata.id !== id),
    { time, weight: { inKilograms }, metadata: { ...metadata, id, dataOrigin: store.packageName } },
  ];
  return [id];
}

import { parseISO } from 'date-fns/parseISO';
import { Linking } from 'react-native';
import type { Instant } from '@/core/calendar';
import type { HealthSample } from '@/core/commands/healthSamples';
import type { Health, HealthAccess } from '@/services/health';
import {
  getWeightSamples,
  getWriteStatus,
  isHealthKitAvailable,
  requestAuthorization,
  saveWeight,
  SHARING_AUTHORIZED,
  SHARING_DENIED,
} from './healthKitModule';

// HealthKit stores times and masses as floating-point numbers in its own units.
const TIME_TOLERANCE_MS = 10;
const MASS_TOLERANCE_KG = 0.0001;

async function getAccess(): Promise<HealthAccess> {
  if (!(await isHealthKitAvailable())) return { canRead: false, canWrite: false };
  const status = await getWriteStatus();
  const canWrite = status === SHARING_AUTHORIZED;
  // HealthKit hides read access. Once the prompt is answered, a denied read is merely empty.
  return { canRead: canWrite || status === SHARING_DENIED, canWrite };
}

export function createHealthKit(bundleId: string): Health {
  async function readSamples(
    since: Instant,
    author: 'thisApp' | 'otherApps',
  ): Promise<HealthSample[]> {
    const samples = await getWeightSamples({
      unit: 'kg',
      startDate: new Date(since).toISOString(),
    });
    return samples
      .filter(({ sourceId }) => (sourceId === bundleId ? 'thisApp' : 'otherApps') === author)
      .map(({ id, value, startDate }) => ({
        id,
        kg: value,
        measuredAt: parseISO(startDate).getTime(),
      }));
  }

  /** The library can neither set nor return a sample's id, so a retry is detected by time and mass. */
  async function wasWritten(kg: number, measuredAt: Instant): Promise<boolean> {
    const samples = await readSamples(measuredAt - TIME_TOLERANCE_MS, 'thisApp');
    return samples.some(
      (sample) =>
        Math.abs(sample.measuredAt - measuredAt) <= TIME_TOLERANCE_MS &&
        Math.abs(sample.kg - kg) <= MASS_TOLERANCE_KG,
    );
  }

  return {
    getAccess,
    async requestAccess() {
      if (await isHealthKitAvailable()) await requestAuthorization();
      return getAccess();
    },
    readWeights: (since) => readSamples(since, 'otherApps'),
    async writeWeight({ kg, measuredAt }) {
      if (!(await wasWritten(kg, measuredAt)))
        await saveWeight({ unit: 'kg', value: kg, startDate: new Date(measuredAt).toISOString() });
      return null;
    },
    openSettings: () => Linking.openSettings(),
  };
}

import type { HealthSample } from '@/core/commands/healthSamples';
import type { Health, HealthAccess } from '@/services/health';
import type { PhoneStore } from './phoneState';

export interface HealthStandIn extends Health {
  /** Adds a sample as another app would. */
  addSample(sample: HealthSample): void;
}

export function createHealthStandIn(phone: PhoneStore): HealthStandIn {
  async function getAccess(): Promise<HealthAccess> {
    const isGranted = phone.getState().healthBehavior !== 'denied';
    return { canRead: isGranted, canWrite: isGranted };
  }

  function assertReachable(): void {
    const { healthBehavior } = phone.getState();
    if (healthBehavior !== 'granted')
      throw new Error(`simulated health store is ${healthBehavior}`);
  }

  function storeSample(sample: HealthSample, isOwn: boolean): void {
    const otherSamples = phone.getState().healthSamples.filter(({ id }) => id !== sample.id);
    phone.setState({ healthSamples: [...otherSamples, { ...sample, isOwn }] });
  }

  return {
    getAccess,
    requestAccess: getAccess,
    async readWeights(since) {
      assertReachable();
      return phone
        .getState()
        .healthSamples.filter(({ isOwn, measuredAt }) => !isOwn && measuredAt >= since);
    },
    async writeWeight({ id, kg, measuredAt }) {
      assertReachable();
      const sampleId = `sample-of-${id}`;
      storeSample({ id: sampleId, kg, measuredAt }, true);
      return sampleId;
    },
    openSettings: async () => phone.setState({ openedSettings: 'health' }),
    addSample: (sample) => storeSample(sample, false),
  };
}

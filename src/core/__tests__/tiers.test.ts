import { createMedicationInput, createWatchMessage, DAILY_TABLET } from '../../../test/builders';
import { launchWithMedication } from '../../../test/TestApp';
import { TIER_CASES } from '../../../test/tierCases';
import { addMedication } from '../commands/medications';
import { saveMetric } from '../commands/metrics';
import { enableMaintenanceMode } from '../commands/settings';
import { selectDisplay } from '../snapshot';
import { canUseFeature, PLUS_FEATURES } from '../tiers';

/** Resolves to false only if `result` rejects for lack of `feature`. */
async function isAccepted(feature, result) {
  try {
    await result;
    return true;
  } catch (error) {
    if (error.feature !== feature) throw error;
    return false;
  }
}

/** Each uses the feature and resolves to whether it worked. */
const FEATURE_ATTEMPTS = {
  multipleMedications: ({ app }) =>
    isAccepted('multipleMedications', app.addMedication(DAILY_TABLET)),
  customMedications: ({ app, medication }) =>
    isAccepted(
      'customMedications',
      app.executeCommand(addMedication(createMedicationInput({ catalogId: null }), medication.id)),
    ),
  injectionSites: ({ app, medication }) =>
    isAccepted('injectionSites', app.logShot(medication, { site: 'thighLeft' })),
  customMetrics: ({ app }) =>
    isAccepted(
      'customMetrics',
      app.executeCommand(saveMetric({ name: 'Waist', unit: 'cm', kind: 'number' })),
    ),
  maintenanceMode: ({ app }) =>
    isAccepted('maintenanceMode', app.executeCommand(enableMaintenanceMode(75))),
  widgets: ({ app }) => selectDisplay(app.snapshot, app.now).kind === 'countdowns',
  // An export changes no record, so it has no command.
  pdfExport: ({ app }) => canUseFeature('pdfExport', app.diary.settings, app.now),
  async watch({ app }) {
    const action = {
      id: 'action',
      kind: 'weight',
      weightTenths: 800,
      weightUnit: 'kg',
      performedAt: app.now,
    };
    app.services.watch.deliverMessages([createWatchMessage(action)]);
    await app.waitUntilIdle();
    return app.diary.weights.length === 1;
  },
};

describe.each(TIER_CASES)('on the $tier tier', ({ billingCalls, hasPlus }) => {
  test.each(PLUS_FEATURES)(`%s is ${hasPlus ? 'available' : 'refused'}`, async (feature) => {
    const { app, medication } = await launchWithMedication();
    for (const call of billingCalls) {
      await app.services.billing[call]();
      await app.restart();
    }
    expect(await FEATURE_ATTEMPTS[feature]({ app, medication })).toBe(hasPlus);
  });
});

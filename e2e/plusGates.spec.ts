import { PLUS_FEATURES } from '../src/core/tiers';
import { TIER_CASES } from '../test/tierCases';
import { expect, test } from './AppPage';

/** Each feature's route is opened directly. `activate` taps the feature where the route itself is free. */
const FEATURE_SCREENS = {
  multipleMedications: { path: '/medication/new', getUnlocked: (app) => app.getRow('Mounjaro') },
  widgets: { path: '/settings/widgets', getUnlocked: (app) => app.getHeading('Live preview') },
  watch: { path: '/settings/watch', getUnlocked: (app) => app.getHeading('Apple Watch') },
  customMetrics: { path: '/metrics/edit', getUnlocked: (app) => app.getField('Name') },
  maintenanceMode: {
    path: '/settings/maintenance',
    getUnlocked: (app) => app.getField('Goal weight'),
  },
  injectionSites: {
    path: '/log/shot',
    activate: (app) => app.screen.getByRole('radio', { name: 'Right thigh' }).click(),
    getUnlocked: (app) => app.getText('Right thigh'),
  },
  customMedications: {
    path: '/medications',
    async activate(app) {
      await app.getButton('Switch medication').click();
      await app.getRow('Custom').click();
    },
    getUnlocked: (app) => app.getField('Name'),
  },
  pdfExport: {
    path: '/settings/export',
    activate: (app) => app.getButton('Export PDF').click(),
    getUnlocked: (app) => app.page.locator('iframe'),
  },
};

for (const { tier, billingCalls, hasPlus } of TIER_CASES) {
  test(`every Plus screen is ${hasPlus ? 'open' : 'gated'} on the ${tier} tier`, async ({
    app,
    page,
  }) => {
    await app.openWithSample('noEntries');
    for (const call of billingCalls) {
      await page.evaluate((name) => globalThis.devApp.standIns.billing[name](), call);
      await app.foregroundApp();
    }

    for (const feature of PLUS_FEATURES) {
      const { path, activate, getUnlocked } = FEATURE_SCREENS[feature];
      await app.open(path);
      await activate?.(app);
      await expect(
        hasPlus ? getUnlocked(app) : app.getHeading('Injection Diary Plus'),
        feature,
      ).toBeAttached();
    }
  });
}

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './AppPage';
import { doubleTextSize, findClippedText, findSmallTargets } from './layoutChecks';
import { SCREEN_SEQUENCES } from './screenStates';

const LONG_NAME =
  'Semaglutide/cyanocobalamin compounded multidose vial from the mail-order chemist';
const SETTLE_DURATION_MS = 400;

test.describe.configure({ timeout: 300_000 });

/** Declares one test per sequence, which expects `findProblems` to return nothing after each step. */
function testEveryScreen(medicationName, findProblems) {
  for (const [sequenceName, steps] of Object.entries(SCREEN_SEQUENCES)) {
    test(sequenceName, async ({ app, page }) => {
      for (const [stepName, runStep] of Object.entries(steps)) {
        await runStep(app, medicationName);
        await page.waitForTimeout(SETTLE_DURATION_MS);
        expect.soft(await findProblems(page), stepName).toEqual([]);
      }
    });
  }
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`axe finds nothing serious in ${colorScheme} mode`, () => {
    test.use({ colorScheme });
    testEveryScreen('Wegovy', async (page) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    });
  });
}

test.describe('at 320 points wide with an 80-character name', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test.describe('no target is under 44 points and no text is clipped', () => {
    testEveryScreen(LONG_NAME, async (page) => [
      ...(await page.evaluate(findSmallTargets)),
      ...(await page.evaluate(findClippedText)),
    ]);
  });

  test.describe('no doubled text is clipped', () => {
    testEveryScreen(LONG_NAME, async (page) => {
      await page.evaluate(doubleTextSize);
      return page.evaluate(findClippedText);
    });
  });
});

import { expect, test } from './AppPage';

async function openMedicationForm(app) {
  await app.open();
  await app.getButton('Accept').click();
  await app.getButton('Continue').click();
  await app.getRow('Wegovy').click();
}

test('a weekly medication shows its countdown and two pending reminders', async ({ app }) => {
  await openMedicationForm(app);
  await app.getField('Dose, as prescribed').fill('0.25');
  await app.getRadio('Mon').click();
  await app.saveForm();

  await expect(app.screen.getByRole('img', { name: /^3d (20|19)h to go$/ })).toBeVisible();
  await expect(app.getText('Mon 11 Jan, 08:00')).toBeVisible();
  await expect(app.getText('Reminders: Sun 20:00 · Mon 07:00')).toBeVisible();
});

test('the first shot takes at most eight taps and one typed field', async ({ app, page }) => {
  await page.addInitScript(() => {
    globalThis.tapCount = 0;
    document.addEventListener('pointerdown', () => globalThis.tapCount++, true);
  });
  await openMedicationForm(app);
  await app.getField('Dose, as prescribed').click();
  await page.keyboard.type('0.25');
  await app.saveForm();
  await app.getButton('Log Shot').click();
  await app.saveForm();

  expect((await app.readDiary()).shots).toHaveLength(1);
  expect(await page.evaluate(() => globalThis.tapCount)).toBeLessThanOrEqual(8);
});

test('the dose field starts empty, with no example in it', async ({ app }) => {
  await openMedicationForm(app);
  await expect(app.getField('Dose, as prescribed')).toHaveValue('');
  await expect(app.getField('Dose, as prescribed')).not.toHaveAttribute('placeholder');
});

test('the set-up page saves the height and the switches', async ({ app }) => {
  await app.open();
  await app.getButton('Accept').click();
  await app.getField('Height').fill('170');
  await app.getSwitch('Nutrition').click();
  await app.getSwitch('Health sync').click();
  await app.getButton('Continue').click();

  await expect(app.getHeading('Add medication')).toBeVisible();
  expect((await app.readDiary()).settings).toMatchObject({
    heightCm: 170,
    nutritionEnabled: true,
    healthSync: true,
  });
});

test('closing Add medication leads to the empty Home', async ({ app }) => {
  await openMedicationForm(app);
  await app.getButton('Close').click();
  await expect(app.getHeading('Add your first medication')).toBeVisible();
});

test('Privacy opens before the disclaimer is accepted', async ({ app }) => {
  await app.open();
  await app.getButton('Privacy').click();
  await expect(app.getHeading('Your log stays with you')).toBeVisible();
  await app.getButton('Close').click();
  await expect(app.getButton('Accept')).toBeVisible();
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('the units default to pounds, feet and inches', async ({ app }) => {
    await app.open();
    await app.getButton('Accept').click();
    await expect(app.getRadio('lb, ft-in')).toBeChecked();
  });
});

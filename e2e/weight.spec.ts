import { expect, test, WIDE_VIEWPORT } from './AppPage';

async function logWeight(app, amount) {
  await app.getTab('Home').click();
  await app.getButton('Log Weight').click();
  await app.getField('Weight').fill(amount);
  await app.saveForm();
}

async function changeUnits(app, units) {
  await app.getTab('Settings').click();
  await app.getRow('Units and height').click();
  await app.getRadio(units).click();
  await app.saveForm();
}

test.describe('with no weights', () => {
  test.beforeEach(async ({ app }) => {
    await app.openWithSample('noEntries');
  });

  test('80 kg at 170 cm shows BMI 27.7, as it is typed and on Home', async ({ app }) => {
    await app.getButton('Log Weight').click();
    await app.getField('Weight').fill('80');
    await expect(app.getText('BMI 27.7')).toBeVisible();
    await app.saveForm();
    await expect(app.getText('BMI 27.7')).toBeVisible();
  });

  test('a missing height can be set from the form without losing the weight', async ({ app }) => {
    await app.open('/settings/units');
    await app.getField('Height').clear();
    await app.saveForm();
    await app.getButton('Log Weight').click();
    await app.getField('Weight').fill('80');
    await app.getRow('BMI —').click();
    await app.getField('Height').fill('180');
    await app.getButton('Save').click();
    await expect(app.getText('BMI 24.7')).toBeVisible();
  });

  test('the range is stated in pounds for imperial units', async ({ app }) => {
    await changeUnits(app, 'lb, ft-in');
    await app.open('/log/weight');
    await app.getField('Weight').fill('44');
    await app.getButton('Save').click();
    await expect(app.screen.getByRole('alert')).toHaveText('Enter a weight from 44.1 to 881.8 lb.');
  });

  test('a weight in pounds is unchanged after it is saved again in kilograms', async ({ app }) => {
    await changeUnits(app, 'lb, ft-in');
    await logWeight(app, '176,4');
    const diary = await app.readDiary();
    await changeUnits(app, 'kg, cm');
    await app.openHistory('Weight');
    await app.getRow('80.0 kg').click();
    await app.saveForm();
    await changeUnits(app, 'lb, ft-in');
    expect(await app.readDiary()).toEqual(diary);
  });
});

for (const weightCount of [1, 2, 3650]) {
  test(`the chart of ${weightCount} weights has a spoken summary`, async ({ app }) => {
    await app.openWithSample('noEntries', { shotCount: 520, weightCount });
    await app.openHistory('Weight');
    await app.getRadio('All').click();
    await expect(app.screen.getByRole('img', { name: 'Weight chart' })).toHaveAccessibleName(
      new RegExp(`: ${weightCount} entr`),
    );
  });
}

test('touching the chart reads the nearest value', async ({ app }) => {
  await app.openWithSample('elevenWeeks');
  const [firstWeight] = (await app.readDiary()).weights;
  await app.openHistory('Weight');
  await app.screen.getByRole('img', { name: 'Weight chart' }).click({ position: { x: 20, y: 90 } });
  await expect(app.screen.getByText(/^Mon 26 Oct, .* · BMI/)).toBeVisible();
  await expect(app.screen.getByRole('heading', { name: String(firstWeight.kg) })).toBeVisible();
});

test.describe('health sync', () => {
  test.use({ viewport: WIDE_VIEWPORT });

  test.beforeEach(async ({ app }) => {
    await app.openWithSample('noEntries');
    await app.getTab('Settings').click();
  });

  test('with access denied, a manual weight saves and the banner shows', async ({ app }) => {
    await app.panel.getByRole('radio', { name: 'Health: denied' }).click();
    await app.getSwitch('Health sync').click();
    await logWeight(app, '80');
    await expect(app.getText('80.0 kg')).toBeVisible();
    await expect(app.getText('Health access off')).toBeVisible();
  });

  test('a sample from the health store appears in History', async ({ app }) => {
    await app.getSwitch('Health sync').click();
    await app.getPanelButton('Add a sample').click();
    await app.openHistory('Weight');
    await expect(app.getRow('From Apple Health')).toContainText('84.7 kg');
  });

  test('a manual weight is written to the health store as soon as it is saved', async ({ app }) => {
    await app.getSwitch('Health sync').click();
    await logWeight(app, '80');
    await expect(app.panel).toContainText('Written by the app: 1.');
  });
});

test('changing units from within the form clears the weight and uses the new unit', async ({
  app,
}) => {
  await app.openWithSample('noEntries');
  await app.getButton('Log Weight').click();
  await app.getField('Weight').fill('80');
  await app.getText('Change').click();
  await app.getRadio('lb, ft-in').click();
  await app.getButton('Save').click();
  await expect(app.getField('Weight')).toHaveValue('');

  await app.getField('Weight').fill('180');
  await app.saveForm();
  await expect(app.getText('180.0 lb')).toBeVisible();
});

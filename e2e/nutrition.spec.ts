import { expect, test } from './AppPage';

test.beforeEach(async ({ app }) => {
  await app.openWithSample('noEntries');
});

async function logProtein(app, amount) {
  await app.getButton('Log Nutrition').click();
  await app.getField('Protein').fill(amount);
  await app.saveForm();
}

async function toggleNutrition(app) {
  await app.getTab('Settings').click();
  await app.getSwitch('Nutrition').click();
}

test('entries add up to an exact daily total', async ({ app }) => {
  await logProtein(app, '0.1');
  await logProtein(app, '0,2');
  await expect(app.getText('0.3 g')).toBeVisible();
});

test('one tap adds a glass of water', async ({ app }) => {
  await app.getButton('Glass of water').click();
  await expect(app.getText('250 ml')).toBeVisible();
});

test('an entry without any amount is refused until one is typed', async ({ app }) => {
  await app.getButton('Log Nutrition').click();
  await app.getButton('Save').click();
  await expect(app.screen.getByRole('alert')).toHaveText('Enter at least one amount.');
  await app.getField('Water').fill('300');
  await expect(app.screen.getByRole('alert')).toBeHidden();
});

test('an entry can be added to the previous day', async ({ app }) => {
  await app.openHistory('Nutrition');
  await app.getButton('Previous day').click();
  await app.getButton('Glass of water').click();
  await expect(app.getHeading('Yesterday')).toBeVisible();
  expect((await app.readDiary()).nutrition).toMatchObject([{ date: '2027-01-06', waterMl: 250 }]);
});

test('switching nutrition off removes it from Home, Log and History', async ({ app }) => {
  await toggleNutrition(app);
  for (const tab of ['Home', 'Log', 'History']) {
    await app.getTab(tab).click();
    await expect(app.getTab(tab)).toHaveAttribute('aria-selected', 'true');
    await expect(app.screen.getByText(/nutrition|water/i).filter({ visible: true })).toHaveCount(0);
  }
});

test('switching nutrition back on shows the old entries', async ({ app }) => {
  await logProtein(app, '31.5');
  await toggleNutrition(app);
  await expect(app.getSwitch('Nutrition')).not.toBeChecked();
  await toggleNutrition(app);
  await app.openHistory('Nutrition');
  await expect(app.getRow('31.5 g protein')).toBeVisible();
});

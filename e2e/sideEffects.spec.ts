import { expect, test } from './AppPage';

test.beforeEach(async ({ app }) => {
  await app.openWithSample('noEntries', { shotCount: 2 });
  await app.getButton('Log Side Effect').click();
});

async function saveNausea(app) {
  await app.getRadio('Nausea').click();
  await app.getRadio('4').click();
  await app.saveForm();
  await app.openHistory('Side effects');
}

test('nausea at severity 4 appears in History', async ({ app }) => {
  await saveNausea(app);
  await expect(app.getRow('Nausea')).toContainText('4 of 5');
});

test('the summary says how often, how strong and on which day after a shot', async ({ app }) => {
  await saveNausea(app);
  await expect(app.screen.getByRole('img', { name: 'Nausea' })).toHaveAccessibleName(
    'Nausea: 1 time · average 4. 1 on day 3 after a shot.',
  );
});

test('severity offers 1 to 5 only', async ({ app }) => {
  await expect(
    app.screen.getByRole('radiogroup', { name: 'Severity' }).getByRole('radio'),
  ).toHaveText(['1', '2', '3', '4', '5']);
});

test('saving without a type and a severity names both', async ({ app }) => {
  await app.getButton('Save').click();
  await expect(app.screen.getByRole('alert')).toHaveText([
    'Choose a side effect.',
    'Choose a severity from 1 to 5.',
  ]);
});

test('the offered shot is the latest before the chosen time', async ({ app }) => {
  await expect(app.getRow('After the shot on Mon 4 Jan')).toBeVisible();
  await app.pickDateTime('Date and time', { date: '2027-01-01' });
  await expect(app.getRow('After the shot on Mon 28 Dec')).toBeVisible();
});

test("a user's own side effect is created after the trial starts, then selected and logged", async ({
  app,
}) => {
  await app.getButton('+ Your own').click();
  await app.getButton('Start 7-day free trial').click();
  await app.getField('Name').fill('Hiccups');
  await app.getButton('Save').click();
  await expect(app.getRadio('Hiccups')).toBeChecked();
  await app.getRadio('2').click();
  await app.saveForm();
  await app.openHistory('Side effects');
  await expect(app.getRow('Hiccups')).toContainText('2 of 5');
});

import { expect, test } from './AppPage';

test.beforeEach(async ({ app }) => {
  await app.openWithSample('noEntries');
  await app.activatePlus();
  await app.getTab('Log').click();
  await app.getRow('New metric').click();
  await app.getField('Name').fill('Waist');
  await app.getField('Unit (optional)').fill('cm');
  await app.saveForm();
  await app.getRow('Log Waist').click();
  await app.getField('Value').fill('101,5');
  await app.saveForm();
});

test('an entry appears in History with a chart', async ({ app }) => {
  await app.openHistory('Metrics');
  await expect(app.getRow('101.5 cm')).toBeVisible();
  await expect(app.screen.getByRole('img', { name: 'Waist chart' })).toBeVisible();
});

test('an entry can be edited', async ({ app }) => {
  await app.openHistory('Metrics');
  await app.getRow('101.5 cm').click();
  await app.getField('Value').fill('99');
  await app.saveForm();
  await expect(app.getRow('99 cm')).toBeVisible();
});

test('a renamed metric keeps its entries', async ({ app }) => {
  await app.open('/metrics');
  await app.getRow('Waist').click();
  await app.getField('Name').fill('Hips');
  await app.getButton('Save').click();
  await app.getButton('Back').click();
  await app.openHistory('Metrics');
  await expect(app.getRow('101.5 cm')).toContainText('Hips');
});

test('deleting a metric deletes its entries', async ({ app }) => {
  await app.open('/metrics');
  await app.getRow('Waist').click();
  await app.getButton('Delete').click();
  await app.answerDialog('Delete');
  await expect(app.getHeading('Track something else')).toBeVisible();
  expect((await app.readDiary()).metricEntries).toEqual([]);
});

test('entries stay readable after Plus ends', async ({ app }) => {
  await app.expirePlus();
  await app.openHistory('Metrics');
  await app.getRow('101.5 cm').click();
  await expect(app.getText('Read-only')).toBeVisible();
  await expect(app.getField('Value')).toHaveValue('101.5');
});

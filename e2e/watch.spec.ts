import { expect, test, WIDE_VIEWPORT } from './AppPage';

test.use({ viewport: WIDE_VIEWPORT });

test.beforeEach(async ({ app }) => {
  await app.openWithSample('noEntries');
  await app.activatePlus();
  await app.panel.getByRole('radio', { name: 'Watch' }).click();
});

const getWatch = (app) => app.panel.getByRole('figure', { name: 'Watch app' });
const toggleRange = (app) => app.panel.getByRole('checkbox', { name: 'Out of range' }).click();

async function tapWatchButtons(app, ...names) {
  for (const name of names) await getWatch(app).getByRole('button', { name, exact: true }).click();
}

test('a shot is logged with its exact dose, its site and the source "watch"', async ({ app }) => {
  await tapWatchButtons(app, 'Log Shot', 'Right thigh');
  await app.openHistory();
  await expect(app.getRow('Wegovy · Right thigh')).toContainText('0.25 mg');
  expect((await app.readDiary()).shots).toMatchObject([{ source: 'watch' }]);
});

test('a weight is logged with the crown', async ({ app }) => {
  await tapWatchButtons(app, 'Log Weight', 'Crown +', 'Save');
  await expect(app.getText('80.1 kg')).toBeVisible();
});

test('a side effect is logged with its severity', async ({ app }) => {
  await tapWatchButtons(app, 'Log Side Effect', 'Fatigue', '3 of 5');
  await app.openHistory('Side effects');
  await expect(app.getRow('Fatigue')).toContainText('3 of 5');
});

test('an action waits out of range and then arrives with the time of its tap', async ({ app }) => {
  await app.setClock('2027-01-11T08:00');
  await toggleRange(app);
  await tapWatchButtons(app, 'Log Shot', 'Right thigh');
  await expect(getWatch(app)).toContainText('1 waiting for iPhone');

  await app.setClock('2027-01-13T10:00');
  await toggleRange(app);
  await expect(getWatch(app)).not.toContainText('waiting');
  await app.openHistory();
  await expect(app.getRow('Mon 11 Jan, 08:00')).toBeVisible();
});

test('an action that cannot be applied is shown on Home', async ({ app }) => {
  await toggleRange(app);
  await tapWatchButtons(app, 'Log Shot', 'Right thigh');
  await app.getTab('Medications').click();
  await app.getRow('Wegovy').click();
  await app.getRow('Delete medication').click();
  await app.answerDialog('Delete');
  await app.getHeading('Add your first medication').waitFor();
  await toggleRange(app);

  await expect(app.getText('A watch entry was not added')).toBeVisible();
  await expect(app.screen).toContainText(
    /0\.25 mg · Right thigh · Today, .* Its medication has been deleted/,
  );
});

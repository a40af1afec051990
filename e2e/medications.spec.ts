import { expect, test } from './AppPage';

test.beforeEach(async ({ app }) => {
  await app.openWithSample('elevenWeeks');
  await app.getTab('Medications').click();
});

test('a second medication opens the Paywall on the free tier', async ({ app }) => {
  await app.getButton('Add medication').click();
  await expect(app.getHeading('Injection Diary Plus')).toBeVisible();
});

test('the list is searchable by ingredient', async ({ app }) => {
  await app.getButton('Switch medication').click();
  await app.screen.getByLabel('Search by name or ingredient').fill(' TIRZ');
  await expect(app.getRow('tirzepatide · injection')).toHaveCount(2);
  await expect(app.getRow('Ozempic')).toBeHidden();
});

test('switching to a tablet is free, archives the old medication and says "dose"', async ({
  app,
}) => {
  await app.getButton('Switch medication').click();
  await app.getRow('Rybelsus').click();
  await app.getField('Dose, as prescribed').fill('3');
  await app.saveForm();

  await expect(app.getButton('Log Dose')).toBeVisible();
  await app.getTab('Medications').click();
  await expect(app.getRow('Wegovy')).toContainText('10 shots');
});

test.describe('editing', () => {
  test.beforeEach(async ({ app }) => {
    await app.getRow('Wegovy').click();
    await app.getRow('Edit medication').click();
  });

  test('saving an untouched form changes nothing', async ({ app }) => {
    const diary = await app.readDiary();
    await app.saveForm();
    expect(await app.readDiary()).toEqual(diary);
  });

  test('changing the unit clears the dose', async ({ app }) => {
    await app.getRadio('mcg').click();
    await expect(app.getField('Dose, as prescribed')).toHaveValue('');
  });

  test('changing the weekday asks which of two dates comes first', async ({ app }) => {
    await app.getRadio('Fri').click();
    await app.getButton('Save').click();
    await expect(app.dialog.getByRole('button')).toHaveText([
      'Fri 8 Jan4 days after your last shot',
      'Fri 15 Jan11 days after your last shot',
      'Cancel',
    ]);
    await app.answerDialog('Fri 15 Jan');
    await expect(app.getText('Fri 15 Jan, 08:00')).toBeVisible();
  });

  test('every N days counts from the last shot', async ({ app }) => {
    await app.getRadio('Every N days').click();
    await app.getField('Days between doses').fill('10');
    await app.pickDateTime('Time of day', { time: '19:30' });
    await app.getButton('Save').click();
    await app.answerDialog('10 days after your last shot');
    await expect(app.getText('Thu 14 Jan, 19:30')).toBeVisible();
  });
});

for (const [answer, shotCount] of [
  ['Keep its shots', 11],
  ['Delete its shots too', 0],
]) {
  test(`deleting with "${answer}" leaves ${shotCount} shots and no reminders`, async ({ app }) => {
    await app.getRow('Wegovy').click();
    await app.getRow('Delete medication').click();
    await app.answerDialog(answer);
    await expect.poll(async () => (await app.readPhoneState()).pendingNotifications).toEqual([]);
    expect((await app.readDiary()).shots).toHaveLength(shotCount);
  });
}

test('Undo after Archive restores the medication unchanged', async ({ app }) => {
  const { medications } = await app.readDiary();
  await app.getRow('Wegovy').click();
  await app.getRow('Archive').click();
  await app.getButton('Undo').click();
  await expect(app.getText('Undone')).toBeVisible();
  expect((await app.readDiary()).medications).toEqual(medications);
});

import { expect, test } from './AppPage';

test.beforeEach(async ({ app }) => {
  await app.openWithSample('noEntries');
});

test('a logged shot appears in History and moves the due date by one week', async ({ app }) => {
  await app.logShot();
  await expect(app.getText('Mon 18 Jan, 08:00')).toBeVisible();
  await app.openHistory();
  await expect(app.getRow('Wegovy · Left abdomen')).toContainText('0.25 mg');
});

test('the log is still there after a reload', async ({ app }) => {
  await app.logShot();
  await app.open('/history');
  await expect(app.getRow('Wegovy · Left abdomen')).toContainText('0.25 mg');
});

test('a double tap on Save stores one shot', async ({ app }) => {
  await app.getButton('Log Shot').click();
  await app.getButton('Save').evaluate((button) => {
    button.click();
    button.click();
  });
  await expect(app.getText('Mon 18 Jan, 08:00')).toBeVisible();
  expect((await app.readDiary()).shots).toHaveLength(1);
});

test('Undo removes the shot and restores the due date', async ({ app }) => {
  await app.logShot();
  await app.getButton('Undo').click();
  await expect(app.getText('Mon 11 Jan, 08:00')).toBeVisible();
  expect((await app.readDiary()).shots).toEqual([]);
});

test('a shot marked as extra leaves the schedule unchanged', async ({ app }) => {
  await app.getButton('Log Shot').click();
  await app.getRow('Counts for Mon 11 Jan').click();
  await app.answerDialog('Extra shot');
  await app.saveForm();
  await expect(app.getText('Mon 11 Jan, 08:00')).toBeVisible();
});

test('a second shot for a taken dose is saved as extra after a confirmation', async ({ app }) => {
  await app.setClock('2027-01-11T08:00');
  await app.logShot();
  await app.setClock('2027-01-11T09:00');
  await app.getButton('Log Shot').click();
  await app.getButton('Save').click();
  await app.answerDialog('Save as an extra shot');

  await expect(app.getText('Mon 18 Jan, 08:00')).toBeVisible();
  expect((await app.readDiary()).shots.map((shot) => shot.countsFor)).toEqual(['2027-01-11', null]);
});

for (const [answer, scheduledDose] of [
  ['Use 0.5 mg from now on', '0.5'],
  ['Only this shot', '0.25'],
]) {
  test(`a new dose answered with "${answer}" prefills ${scheduledDose} next time`, async ({
    app,
  }) => {
    await app.getButton('Log Shot').click();
    await app.getField('Dose').fill('0.5');
    await app.getButton('Save').click();
    await app.answerDialog(answer);
    await app.getButton('Log Shot').click();
    await expect(app.getField('Dose')).toHaveValue(scheduledDose);
  });
}

test('a time later today is refused', async ({ app }) => {
  await app.getButton('Log Shot').click();
  await app.pickDateTime('Date and time', { time: '18:00' });
  await app.getButton('Save').click();
  await expect(app.screen.getByRole('alert')).toContainText('in the future');
});

test('a shot entered afterwards counts for its own scheduled day', async ({ app }) => {
  await app.getButton('Log Shot').click();
  await app.pickDateTime('Date and time', { date: '2027-01-04' });
  await expect(app.getRow('Counts for Mon 4 Jan')).toContainText('Next due Mon 11 Jan, 08:00');
});

test('closing an edited form asks before discarding the text', async ({ app }) => {
  await app.getButton('Log Shot').click();
  await app.getButton('Add a note').click();
  await app.getField('Note').fill('New pen');
  await app.getButton('Close').click();
  await app.answerDialog('Keep editing');
  await expect(app.getField('Note')).toHaveValue('New pen');

  await app.getButton('Close').click();
  await app.answerDialog('Discard');
  await expect(app.getHeading('Your week')).toBeVisible();
});

test.describe('with one shot in History', () => {
  test.beforeEach(async ({ app }) => {
    await app.logShot();
    await app.openHistory();
  });

  test('an edit shows in the list', async ({ app }) => {
    await app.getRow('Wegovy · Left abdomen').click();
    await app.getButton('Add a note').click();
    await app.getField('Note').fill('New pen');
    await app.saveForm();
    await expect(app.getRow('New pen')).toBeVisible();
  });

  test('a confirmed swipe deletes it', async ({ app }) => {
    await app.swipeLeft(app.getRow('Wegovy · Left abdomen'));
    await app.answerDialog('Delete');
    await expect(app.getHeading('No shots yet')).toBeVisible();
  });

  test('a cancelled swipe keeps it, and it can still be opened', async ({ app }) => {
    await app.swipeLeft(app.getRow('Wegovy · Left abdomen'));
    await app.answerDialog('Cancel');
    await app.getRow('Wegovy · Left abdomen').click();
    await expect(app.getHeading('Edit Shot')).toBeVisible();
  });

  test('deleting it from the edit screen restores the due date', async ({ app }) => {
    await app.getRow('Wegovy · Left abdomen').click();
    await app.getButton('Delete').click();
    await app.answerDialog('Delete');
    await app.getTab('Home').click();
    await expect(app.getText('Mon 11 Jan, 08:00')).toBeVisible();
  });
});

test('a form left open for days saves the time of the tap', async ({ app }) => {
  await app.getButton('Log Shot').click();
  await app.getHeading('Log Shot').waitFor();
  await app.setClock('2027-01-18T08:05');
  await expect(app.getRow('Counts for Mon 18 Jan')).toBeVisible();
  await app.saveForm();
  expect((await app.readDiary()).shots).toMatchObject([
    { takenOn: '2027-01-18', countsFor: '2027-01-18' },
  ]);
});

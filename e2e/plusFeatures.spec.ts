import { expect, test } from './AppPage';

test.beforeEach(async ({ app }) => {
  await app.openWithSample('noEntries');
  await app.activatePlus();
});

test('eight shots that follow the suggestion use all eight sites', async ({ app }) => {
  for (const date of ['01-11', '01-18', '01-25', '02-01', '02-08', '02-15', '02-22', '03-01']) {
    await app.setClock(`2027-${date}T08:00`);
    await app.logShot();
  }
  const { shots } = await app.readDiary();
  expect(new Set(shots.map((shot) => shot.site)).size).toBe(8);
});

test('a shot keeps its site when it is edited after Plus ends', async ({ app }) => {
  await app.getButton('Log Shot').click();
  await app.screen.getByRole('radio', { name: 'Left upper arm' }).click();
  await app.saveForm();
  await app.expirePlus();
  await app.openHistory();
  await app.getRow('Wegovy · Left upper arm').click();
  await app.pickDateTime('Date and time', { time: '09:15' });
  await app.saveForm();
  await expect(app.getRow('Today, 09:15')).toContainText('Left upper arm');
});

test('Maintenance Mode retitles Home and states the distance from the band', async ({ app }) => {
  await app.getTab('Settings').click();
  await app.getSwitch('Maintenance Mode').click();
  await app.getField('Goal weight').fill('80');
  await app.saveForm();
  await app.open('/log/weight');
  await app.getField('Weight').fill('82.6');
  await app.saveForm();

  await expect(app.getHeading('Maintaining')).toBeVisible();
  await expect(app.screen.getByRole('group', { name: 'Wegovy' })).toContainText('Maintenance');
  await expect(app.getRow('0.6 kg above your band')).toContainText('78.0–82.0 kg');
});

async function addSecondMedication(app, productName, customName) {
  await app.getTab('Medications').click();
  await app.getButton('Add medication').click();
  await app.getRow(productName).click();
  if (customName) await app.getField('Name').fill(customName);
  await app.getField('Dose, as prescribed').fill('3');
  await app.getButton('Save').click();
  await app.answerDialog('Show names and doses');
  await app.getTab('Home').waitFor();
}

test('a custom medication turns read-only when Plus ends, and says why', async ({ app }) => {
  await addSecondMedication(app, 'Custom', 'Compounded');
  await app.expirePlus();
  await expect(app.screen.getByRole('group', { name: 'Compounded' })).toContainText(
    'custom medication needs Plus',
  );
});

test.describe('with two medications', () => {
  test.beforeEach(({ app }) => addSecondMedication(app, 'Rybelsus'));

  test('Home lists the soonest dose first', async ({ app }) => {
    await expect(app.screen.getByRole('group').getByRole('heading')).toHaveText([
      'Rybelsus',
      'Wegovy',
    ]);
  });

  test('choosing the other medication in the form prefills its own dose', async ({ app }) => {
    await app.getButton('Log Shot').click();
    await app.getRadio('Rybelsus').click();
    await expect(app.getField('Dose')).toHaveValue('3');
  });

  test('History totals them separately and filters by medication', async ({ app }) => {
    await app.logShot();
    await app.getButton('Log Dose').click();
    await app.saveForm();
    await app.openHistory();
    await expect(app.screen.getByRole('heading', { name: /mg$/ })).toHaveText(['0.25 mg', '3 mg']);
    await app.getRadio('Rybelsus').click();
    await expect(app.screen.getByRole('heading', { name: /mg$/ })).toHaveText(['3 mg']);
  });

  test('the end of Plus leaves one writable, the other readable and both reminded', async ({
    app,
  }) => {
    await app.logShot();
    await app.expirePlus();
    await expect(app.getButton('Log Shot')).toBeVisible();
    await expect(app.getButton('Log Dose')).toBeHidden();
    await expect(app.screen.getByRole('group', { name: 'Rybelsus' })).toContainText('Read-only');

    const { pendingNotifications } = await app.readPhoneState();
    expect(
      new Set(pendingNotifications.map(({ title, actions }) => `${title}: ${actions}`)),
    ).toEqual(new Set(['Wegovy 0.25 mg due: take,snooze,skip', 'Rybelsus 3 mg due: snooze']));
  });

  test('without Plus the other medication can be made the writable one', async ({ app }) => {
    await app.expirePlus();
    await app.getButton('Log this one instead').click();
    await expect(app.getButton('Log Dose')).toBeVisible();
    await expect(app.getButton('Log Shot')).toBeHidden();
  });
});

test('a site that needs Plus is named if Plus ends while the form is open', async ({ app }) => {
  await app.getButton('Log Shot').click();
  await app.screen.getByRole('radio', { name: 'Right thigh' }).click();
  await app.expirePlus();
  await app.getButton('Save').click();
  await expect(app.screen.getByRole('alert')).toContainText('This injection site needs Plus');
});

import { expect, test, WIDE_VIEWPORT } from './AppPage';

test.use({ viewport: WIDE_VIEWPORT });

test.beforeEach(async ({ app }) => {
  await app.openWithSample('noEntries');
  await app.activatePlus();
  await app.panel.getByRole('radio', { name: 'Widgets' }).click();
});

const getWidget = (app, name) => app.panel.getByRole('figure', { name });

for (const name of ['iPhone medium', 'Android medium']) {
  test(`${name} shows the next and last shot after one is logged`, async ({ app }) => {
    await app.logShot();
    await expect(getWidget(app, name)).toContainText('Mon 18 Jan, 08:00');
    await expect(getWidget(app, name)).toContainText('Last: Thu 7 Jan');
  });

  test(`the ring on ${name} does not count the days since a missed dose`, async ({ app }) => {
    await app.setClock('2027-01-13T10:00');
    await expect(getWidget(app, name)).toContainText('—Not logged');
  });

  test(`Log Shot on ${name} opens the form without saving anything`, async ({ app }) => {
    await getWidget(app, name).getByText('Log Shot').click();
    await expect(app.getHeading('Log Shot')).toBeVisible();
    expect((await app.readDiary()).shots).toEqual([]);
  });
}

const STATE_CASES = [
  { time: '2027-01-08T00:01', iphoneText: '3 days', androidText: '3 days' },
  { time: '2027-01-11T06:35:01', iphoneText: /1:24:\d\d/, androidText: 'Mon 11 Jan' },
  { time: '2027-01-11T08:01', iphoneText: 'Due today', androidText: 'Due today' },
  { time: '2027-01-13T10:00', iphoneText: 'Was due Mon 11 Jan', androidText: 'Not logged' },
  { time: '2027-02-20T10:00', iphoneText: 'Open the app', androidText: 'Open the app' },
];

for (const { time, iphoneText, androidText } of STATE_CASES) {
  test(`an old snapshot shows "${androidText}" at ${time}`, async ({ app }) => {
    await app.setClock(time);
    await expect(getWidget(app, 'iPhone small')).toContainText(iphoneText);
    await expect(getWidget(app, 'Android small')).toContainText(androidText);
  });
}

test('the lock screen and Android show the name only after the setting is switched on', async ({
  app,
}) => {
  await expect(getWidget(app, 'iPhone lock screen')).not.toContainText('Wegovy');
  await expect(getWidget(app, 'Android medium')).not.toContainText('Wegovy');
  await app.getTab('Settings').click();
  await app.getRow('Widgets').click();
  await app.getSwitch('Show names and doses').click();
  await expect(getWidget(app, 'iPhone lock screen')).toContainText('Wegovy');
  await expect(getWidget(app, 'Android medium')).toContainText('Wegovy');
});

test('without Plus a widget leads to the Paywall', async ({ app }) => {
  await app.expirePlus();
  await getWidget(app, 'iPhone small').getByText('come with Plus').click();
  await expect(app.getText('See your countdown in widgets.')).toBeVisible();
});

test('without a snapshot a widget shows "No data"', async ({ app }) => {
  await app.getPanelButton('Remove the snapshot').click();
  await expect(getWidget(app, 'Android small')).toContainText('No data');
});

test('the small preview keeps "Not logged" beside the name', async ({ app }) => {
  await app.setClock('2027-01-13T10:00');
  await expect(getWidget(app, 'iPhone small')).toContainText('Not loggedWegovy');
});

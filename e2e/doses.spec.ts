import { expect, test } from './AppPage';

const TOTAL_CASES = [
  { name: 'three shots of 0.1 mg', sample: { shotCount: 3, doses: ['0.1'] }, total: '0.3 mg' },
  {
    name: 'a hundred shots of 0.07 mg',
    sample: { shotCount: 100, doses: ['0.07'], skipInterval: 0 },
    total: '7 mg',
  },
  {
    name: 'a shot of 0.25 mg and a skip',
    sample: { shotCount: 2, skipInterval: 2 },
    total: '0.25 mg',
  },
];

for (const { name, sample, total } of TOTAL_CASES) {
  test(`${name} total ${total} on Home and in History`, async ({ app }) => {
    await app.openWithSample('noEntries', sample);
    await expect(app.getText(`${total} in total`)).toBeVisible();
    await app.openHistory();
    await expect(app.getHeading(total)).toBeVisible();
  });
}

async function changeScheduledDose(app, amount, unit) {
  await app.getTab('Medications').click();
  await app.getRow('Wegovy').click();
  await app.getRow('Edit medication').click();
  await app.getRadio(unit).click();
  await app.getField('Dose, as prescribed').fill(amount);
  await app.saveForm();
}

test('0.25 mg and 50 mcg total 300 mcg or 0.3 mg, following the medication', async ({ app }) => {
  await app.openWithSample('noEntries', { shotCount: 1 });
  await changeScheduledDose(app, '50', 'mcg');
  await app.logShot();
  await expect(app.getText('300 mcg in total')).toBeVisible();
  await changeScheduledDose(app, '0.25', 'mg');
  await expect(app.getText('0.3 mg in total')).toBeVisible();
});

test('0.125 is refused with its reason, stays as typed and is not saved', async ({ app }) => {
  await app.openWithSample('noEntries');
  await app.getButton('Log Shot').click();
  await app.getField('Dose').fill('0.125');
  await app.getButton('Save').click();

  await expect(app.screen.getByRole('alert')).toHaveText(
    'Use at most 2 decimals. A dose is never rounded.',
  );
  await expect(app.getField('Dose')).toHaveValue('0.125');
  expect((await app.readDiary()).shots).toEqual([]);
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('a dose is shown with a comma', async ({ app }) => {
    await app.openWithSample('noEntries');
    await expect(app.getText('0,25 mg')).toBeVisible();
  });

  test('"1.5" is saved as one and a half', async ({ app }) => {
    await app.openWithSample('noEntries');
    await app.getButton('Log Shot').click();
    await app.getField('Dose').fill('1.5');
    await app.getButton('Save').click();
    await app.answerDialog('Only this shot');
    await expect(app.getText('1,5 mg in total')).toBeVisible();
  });
});

test.describe('with eleven weeks of shots', () => {
  test.beforeEach(async ({ app }) => {
    await app.openWithSample('elevenWeeks');
    await app.openHistory();
  });

  test('opening a shot and saving it leaves it unchanged', async ({ app }) => {
    const diary = await app.readDiary();
    await app.getRow('Wegovy · Left buttock').click();
    await app.saveForm();
    expect(await app.readDiary()).toEqual(diary);
  });

  test('the total is broken down by dose', async ({ app }) => {
    await expect(app.screen).toContainText('5 × 0.5 mg = 2.5 mg');
    await expect(app.screen).toContainText('5 × 0.25 mg = 1.25 mg');
  });

  test('a month heading carries its subtotal', async ({ app }) => {
    await expect(app.getHeading('December 2026').locator('..')).toContainText('1.5 mg');
  });

  test('"This month" totals the current month only', async ({ app }) => {
    await app.getButton('All time').click();
    await app.getRadio('This month').click();
    await expect(app.getText('Wegovy · 1 taken, 0 skipped')).toBeVisible();
    await expect(app.getHeading('0.5 mg')).toBeVisible();
  });

  test('a chosen range includes both of its ends', async ({ app }) => {
    await app.getButton('All time').click();
    await app.getRadio('Choose dates').click();
    await app.pickDateTime('From', { date: '2026-11-23' });
    await app.pickDateTime('To', { date: '2026-12-14' });
    await expect(app.getText('Wegovy · 3 taken, 1 skipped')).toBeVisible();
    await expect(app.getHeading('1.25 mg')).toBeVisible();
  });

  test("the medication's page lists each step with its dates and subtotal", async ({ app }) => {
    await app.getTab('Medications').click();
    await app.getRow('Wegovy').click();
    await expect(app.screen).toContainText('0.25 mg · 5 shots26 Oct – 23 Nov1.25 mg');
  });
});

test('the oldest of 520 shots is reachable by scrolling', async ({ app, page }) => {
  await app.openWithSample('noEntries', { shotCount: 520 });
  await app.openHistory();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(app.screen.getByText(/^Mon, 23 Jan 2017/)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

import { expect, test } from './AppPage';

test('a link from a cold start opens Log Shot for its medication, and closing it lands on Home', async ({
  app,
}) => {
  await app.openWithSample('twoYears');
  const wegovy = (await app.readDiary()).medications.find(({ name }) => name === 'Wegovy');
  await app.open(`/log/shot?medicationId=${wegovy.id}`);
  await expect(app.getRadio('Wegovy')).toBeChecked();
  await app.getButton('Close').click();
  await expect(app.getTab('Home')).toHaveAttribute('aria-selected', 'true');
});

for (const path of [
  '/log/shot?medicationId=deleted',
  '/log/weight?id=deleted',
  '/medication/deleted',
  '/unknown',
]) {
  test(`${path} lands on Home`, async ({ app }) => {
    await app.openWithSample('noEntries');
    await app.open(path);
    await expect(app.getHeading('Your week')).toBeVisible();
  });
}

for (const path of [
  '/log/shot?medicationId=deleted',
  '/plus?feature=widgets',
  '/onboarding/setup',
  '/unknown',
]) {
  test(`${path} lands on the disclaimer before onboarding`, async ({ app }) => {
    await app.open(path);
    await expect(app.getButton('Accept')).toBeVisible();
  });
}

test('closing Privacy, opened from a cold start before onboarding, lands on the disclaimer', async ({
  app,
}) => {
  await app.open('/privacy');
  await app.getButton('Close').click();
  await expect(app.getButton('Accept')).toBeVisible();
});

test('a link to the last History tab scrolls it into view on a narrow phone', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.openWithSample('twoYears');
  await app.open('/history?tab=metrics');
  await expect(app.getTab('Metrics')).toBeInViewport({ ratio: 1 });
});

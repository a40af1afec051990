import { expect, test } from './AppPage';

test("a whole journey requests nothing but the app's own files", async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const requests = [];
  context.on('request', (request) =>
    requests.push(`${request.method()} ${request.url().replace(baseURL, '')}`),
  );
  page.on('websocket', (socket) => requests.push(socket.url()));

  await app.open();
  await app.getButton('Accept').click();
  await app.getSwitch('Health sync').click();
  await app.getButton('Continue').click();
  await app.getRow('Wegovy').click();
  await app.getField('Dose, as prescribed').fill('0.25');
  await app.saveForm();
  await app.logShot();
  await app.getButton('Log Weight').click();
  await app.getField('Weight').fill('80');
  await app.saveForm();
  await app.openHistory('Weight');
  await app.getTab('Settings').click();
  await app.getRow('Export').click();
  await app.getButton('Export PDF').click();
  await app.getButton('Start 7-day free trial').click();
  await expect(page.locator('iframe')).toBeAttached();

  const ownFilePattern = /^GET \/($|_expo\/static\/[^?]*$|assets\/[^?]*$)/;
  expect(requests).toContain('GET /');
  expect(requests.filter((request) => !ownFilePattern.test(request))).toEqual([]);
});

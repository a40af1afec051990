import { TestApp } from '../../../test/TestApp';

let app;
beforeEach(async () => {
  app = await TestApp.launch();
  setTimeZone('America/New_York');
});

test('the reload for a new time zone waits while a form has unsaved edits', async () => {
  const syncTimeZone = jest.spyOn(app.services.clock, 'syncTimeZone');
  app.runtime.store.setState({ editedFormCount: 1 });
  await app.runtime.refreshInForeground();
  expect(syncTimeZone).not.toHaveBeenCalled();

  app.runtime.store.setState({ editedFormCount: 0 });
  await app.runtime.syncOutputs();
  expect(app.state.formatter.locale.timeZone).toBe('America/New_York');
});

test('the formatter stays in the old time zone if Date could not leave it', async () => {
  jest.spyOn(app.services.clock, 'syncTimeZone').mockRejectedValue(new Error('no activity'));
  await app.runtime.refreshInBackground();
  expect(app.state.formatter.locale.timeZone).toBe('Europe/London');
});

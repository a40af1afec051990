import { expect, test as baseTest } from '@playwright/test';

export { expect };

/** Thursday 7 January 2027, 12:00 in London. */
const START_TIME = '2027-01-07T12:00:00Z';

/** Wide enough to show the developer panel beside the phone. */
export const WIDE_VIEWPORT = { width: 1280, height: 900 };

/** Drives the app as a user does, and the simulated phone through the dev entry. */
class AppPage {
  constructor(page) {
    this.page = page;
    this.screen = page.getByRole('main');
    this.panel = page.getByRole('complementary');
    this.dialog = page.getByRole('dialog');
    this.consoleProblems = [];
    this.expectedErrorPatterns = [];
    page.on('pageerror', (error) => this.consoleProblems.push(String(error)));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) this.consoleProblems.push(message.text());
    });
  }

  /** Loads `path` in a new process, like a cold start. */
  async open(path = '/') {
    // Waits until the simulated phone has been persisted.
    await this.page.evaluate(() => globalThis.devApp?.phone.setState({}));
    await this.page.goto(path);
    await this.screen.getByRole('heading').first().waitFor();
  }

  /** Starts with a generated log. See dev/samples/sampleLogs.ts. */
  async openWithSample(name, overrides = {}) {
    await this.open();
    await this.page.evaluate((args) => globalThis.devApp.loadSample(...args), [name, overrides]);
    await this.getTab('Home').waitFor();
  }

  getButton(name) {
    return this.screen.getByRole('button', { name, exact: true });
  }

  /** A list row, whose accessible name begins with its title. */
  getRow(title) {
    return this.screen
      .getByRole('button')
      .filter({ has: this.page.getByText(title, { exact: true }) });
  }

  getRadio(name) {
    return this.screen.getByRole('radio', { name, exact: true });
  }

  getSwitch(name) {
    return this.screen.getByRole('switch', { name });
  }

  getTab(name) {
    return this.screen.getByRole('tab', { name, exact: true });
  }

  getHeading(name) {
    return this.screen.getByRole('heading', { name, exact: true });
  }

  getField(name) {
    return this.screen.getByRole('textbox', { name, exact: true });
  }

  getText(text) {
    return this.screen.getByText(text, { exact: true }).filter({ visible: true });
  }

  getPanelButton(name) {
    return this.panel.getByRole('button', { name, exact: true });
  }

  /** The usual shot: two taps from Home. */
  async logShot() {
    await this.getButton('Log Shot').click();
    await this.saveForm();
  }

  async answerDialog(name) {
    await this.dialog.getByText(name, { exact: true }).click();
  }

  async saveForm() {
    await this.getButton('Save').click();
    await this.getTab('Home').waitFor();
  }

  async openHistory(tabName = 'Shots') {
    await this.getTab('History').click();
    await this.getTab(tabName).click();
  }

  async pickDateTime(label, { date, time }) {
    await this.screen.getByRole('button', { name: new RegExp(`^${label}:`) }).click();
    if (date) await this.dialog.getByLabel('Date', { exact: true }).last().fill(date);
    if (time) await this.dialog.getByLabel('Time', { exact: true }).fill(time);
    await this.answerDialog('Done');
    await expect(this.dialog).toBeHidden();
  }

  async swipeLeft(row) {
    await row.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await row.boundingBox();
    await this.page.mouse.move(x + width - 20, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width - 170, y + height / 2, { steps: 8 });
    await this.page.mouse.up();
  }

  /** `localTime` is "2027-01-11T08:00" in the browser's zone. The app is not foregrounded. */
  async setClock(localTime) {
    await this.page.evaluate(
      (time) => globalThis.devApp.standIns.clock.setNow(new Date(time).getTime()),
      localTime,
    );
  }

  /** See dev/standins/phoneState.ts. */
  async setPhoneState(state) {
    await this.page.evaluate((newState) => globalThis.devApp.phone.setState(newState), state);
  }

  async overwriteStorage(entries) {
    await this.page.evaluate(
      (values) => globalThis.devApp.standIns.storage.setMany(values),
      entries,
    );
  }

  /** Holds back every storage write. Resolves to the function that lets them finish. */
  async suspendWrites() {
    const suspension = await this.page.evaluateHandle(() => {
      const { storage } = globalThis.devApp.standIns;
      const { setMany } = storage;
      const resolvers = Promise.withResolvers();
      storage.setMany = (entries) => resolvers.promise.then(() => setMany(entries));
      return resolvers;
    });
    return () => suspension.evaluate(({ resolve }) => resolve());
  }

  async activatePlus() {
    await this.page.evaluate(() => globalThis.devApp.standIns.billing.renewSubscription());
    await this.foregroundApp();
  }

  async expirePlus() {
    await this.page.evaluate(() => globalThis.devApp.standIns.billing.expireSubscription());
    await this.foregroundApp();
  }

  async foregroundApp() {
    await this.page.evaluate(() => globalThis.devApp.runtime.refreshInForeground());
  }

  readDiary() {
    return this.page.evaluate(() => globalThis.devApp.runtime.store.getState().diary);
  }

  readPhoneState() {
    return this.page.evaluate(() => globalThis.devApp.phone.getState());
  }

  allowConsoleError(pattern) {
    this.expectedErrorPatterns.push(pattern);
  }
}

/** Every test starts at `START_TIME` with empty storage, and fails on an unexpected console problem. */
export const test = baseTest.extend({
  app: async ({ page }, runTest) => {
    // Shifts only `Date.now`, which the dev entry's clock reads. Timers and animations stay real.
    await page.addInitScript(
      (offsetMs) => {
        const getSystemTime = Date.now;
        Date.now = () => getSystemTime() + offsetMs;
      },
      Date.parse(START_TIME) - Date.now(),
    );

    const app = new AppPage(page);
    await runTest(app);
    const isExpected = (problem) =>
      app.expectedErrorPatterns.some((pattern) => pattern.test(problem));
    expect(app.consoleProblems.filter((problem) => !isExpected(problem))).toEqual([]);
  },
});

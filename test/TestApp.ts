import { createStore } from 'zustand/vanilla';
import { addMedication, updateMedication } from '@/core/commands/medications';
import { saveShot } from '@/core/commands/shots';
import { getNextDueDate } from '@/core/schedule/dueDates';
import { previewShotOutcome } from '@/core/schedule/outcome';
import { getMedicationShots } from '@/core/shots';
import { createDiaryRuntime } from '@/diary/runtime';
import { INITIAL_PHONE_STATE } from '../dev/standins/phoneState';
import { createStandIns } from '../dev/standins/standIns';
import { createMemoryStorage } from '../dev/standins/storage';
import { BRITISH_LOCALE, createMedicationInput, parseLocalTime } from './builders';

/** The real runtime on stand-in services and in-memory storage, with no screens. */
export class TestApp {
  phone = createStore(() => ({ ...INITIAL_PHONE_STATE, wasNotificationPromptShown: true }));
  storedEntries = new Map();
  loggedErrors = [];
  idCount = 0;

  static async launch({ time = '2027-01-07 12:00', locale = BRITISH_LOCALE } = {}) {
    const app = new this();
    app.locale = locale;
    app.phone.setState({ clockOffsetMs: parseLocalTime(time) });
    await app.restart();
    return app;
  }

  createServices() {
    return {
      ...createStandIns(this.phone, createMemoryStorage(this.storedEntries), () => 0),
      device: { getLocale: () => ({ ...this.locale, timeZone: getTimeZone() }) },
      createId: () => `id-${++this.idCount}`,
      logError: (error) => this.loggedErrors.push(error),
    };
  }

  /** Starts a new process that has not read storage yet, as a notification button does. */
  startProcess() {
    this.services = this.createServices();
    this.runtime = createDiaryRuntime(this.services);
  }

  /** The stand-ins use no timers, so all background work ends before the next macrotask. */
  waitUntilIdle() {
    return new Promise((resolve) => setImmediate(resolve));
  }

  async restart() {
    this.startProcess();
    await this.runtime.refreshInForeground();
  }

  get state() {
    return this.runtime.store.getState();
  }

  get diary() {
    return this.state.diary;
  }

  get now() {
    return this.services.clock.getNow();
  }

  get pendingNotifications() {
    return this.phone.getState().pendingNotifications;
  }

  get displayedNotifications() {
    return this.phone.getState().displayedNotifications;
  }

  get snapshot() {
    return this.phone.getState().widgetSnapshot;
  }

  /** Moves the clock and fires the reminders that it passes. The app itself does not run. */
  setTime(time) {
    this.services.clock.setNow(typeof time === 'number' ? time : parseLocalTime(time));
    this.services.reminders.fireDueNotifications();
  }

  async executeCommand(command) {
    const result = await this.runtime.executeCommand(command);
    await this.runtime.syncOutputs();
    return result;
  }

  async addMedication(overrides) {
    const { change } = await this.executeCommand(addMedication(createMedicationInput(overrides)));
    return change.medications.added.at(-1);
  }

  editMedication({ id }, fields, restartDate) {
    const input = { ...this.getMedication(id), ...fields };
    return this.executeCommand(updateMedication(id, input, restartDate));
  }

  /** What the Log Shot form shows for a new shot, or for an edit of `draft.existing`. */
  previewShot({ id }, draft) {
    return previewShotOutcome(this.getMedication(id), getMedicationShots(this.diary.shots, id), {
      takenAt: this.now,
      attribution: 'automatic',
      ...draft,
    });
  }

  /** Logs a shot as the Log Shot form does with its defaults, confirming an extra shot if asked. */
  async logShot(medication, { takenAt = this.now, ...overrides } = {}) {
    const { countsFor } = this.previewShot(medication, { takenAt });
    const input = {
      medicationId: medication.id,
      takenAt,
      countsFor,
      dose: medication.dose,
      site: null,
      note: '',
      ...overrides,
    };
    const { change } = await this.executeCommand(saveShot(input));
    return change.shots.added[0];
  }

  /** Moves the clock to `time` and logs a shot. A `time` in the past backdates the shot. */
  logShotAt(medication, time, overrides) {
    const takenAt = parseLocalTime(time);
    this.setTime(Math.max(this.now, takenAt));
    return this.logShot(medication, { takenAt, ...overrides });
  }

  pressAction(type, notification = this.displayedNotifications.at(-1)) {
    return this.services.reminders.pressAction(notification, type);
  }

  async activatePlus() {
    this.services.billing.renewSubscription();
    await this.runtime.refreshInBackground();
  }

  async expirePlus() {
    this.services.billing.expireSubscription();
    await this.runtime.refreshInBackground();
  }

  getMedication(id) {
    return this.diary.medications.find((medication) => medication.id === id);
  }

  getNextDueDate({ id }) {
    return getNextDueDate(this.getMedication(id), getMedicationShots(this.diary.shots, id));
  }
}

/** An app with one medication, whose fields are those of `createMedicationInput` and `overrides`. */
export async function launchWithMedication(overrides, options) {
  const app = await TestApp.launch(options);
  return { app, medication: await app.addMedication(overrides) };
}

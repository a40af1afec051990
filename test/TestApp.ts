import { createStore } from 'zustand/vanilla';
import { addMedication } from '@/core/commands/medications';
import { saveShot } from '@/core/commands/shots';
import { attributeShot } from '@/core/schedule/attribution';
import { getNextDueDate } from '@/core/schedule/dueDates';
import { getMedicationShots, isDoseTaken } from '@/core/shots';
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
    const app = new TestApp();
    app.locale = locale;
    app.phone.setState({ clockOffsetMs: parseLocalTime(time) });
    await app.restart();
    return app;
  }

  /** Starts a new process that has not read storage yet, as a notification button does. */
  startProcess() {
    this.services = {
      ...createStandIns(this.phone, createMemoryStorage(this.storedEntries), () => 0),
      device: { getLocale: () => ({ ...this.locale, timeZone: getTimeZone() }) },
      createId: () => `id-${++this.idCount}`,
      logError: (error) => this.loggedErrors.push(error),
    };
    this.runtime = createDiaryRuntime(this.services);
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

  /** Logs a shot as the Log Shot form does with its defaults, confirming an extra shot if asked. */
  async logShot(medication, { takenAt = this.now, ...overrides } = {}) {
    const shots = getMedicationShots(this.diary.shots, medication.id);
    const doseDate = attributeShot(this.getMedication(medication.id), shots, takenAt);
    const countsFor = isDoseTaken(shots, doseDate) ? null : doseDate;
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

import { createDiaryRuntime } from '@/diary/runtime';
import { createStandIns } from '../../../dev/standins/standIns';
import { createMemoryStorage } from '../../../dev/standins/storage';
import { BRITISH_LOCALE, parseLocalTime } from '../../../test/builders';
import { TestApp } from '../../../test/TestApp';
import { FakeNotifee } from './FakeNotifee';

/** The real runtime and the real Reminders service, on a fake of Notifee's native module. */
export class NotifeeTestApp extends TestApp {
  systemStorage = createMemoryStorage();

  /** Thursday 7 January, with a weekly shot on Monday at 08:00 and reminders 12 hours and 1 hour before. */
  static async launchWithMedication(platform, phoneSettings = {}) {
    const app = new NotifeeTestApp();
    app.notifee = Object.assign(new FakeNotifee(platform), phoneSettings);
    app.setTime('2027-01-07 12:00');
    await app.restart();
    app.medication = await app.addMedication();
    return app;
  }

  startProcess() {
    const createReminders = this.notifee.loadService();
    const logError = (error) => this.loggedErrors.push(error);
    this.services = {
      ...createStandIns(this.phone, createMemoryStorage(this.storedEntries), () => Date.now()),
      reminders: createReminders(this.systemStorage, logError),
      device: { getLocale: () => BRITISH_LOCALE },
      createId: () => `id-${++this.idCount}`,
      logError,
    };
    this.runtime = createDiaryRuntime(this.services);
  }

  /** Moves the clock without firing any alarm. */
  setTime(time, offsetMs = 0) {
    jest.spyOn(Date, 'now').mockReturnValue(parseLocalTime(time) + offsetMs);
  }

  async advanceTo(time) {
    this.setTime(time);
    await this.notifee.fireDueAlarms();
  }

  getReminderId(doseDate, leadTime, snoozeCount = 0) {
    return `${this.medication.id}/${doseDate}/${leadTime}/${snoozeCount}`;
  }

  get displayedIds() {
    return [...this.notifee.displayed.keys()];
  }
}

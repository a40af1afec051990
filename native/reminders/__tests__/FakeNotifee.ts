import { EventEmitter } from 'node:events';

const EVENT_NAME = 'app.notifee.notification-event';
const ACTION_PRESS = 2;
const CANCEL_DISPLAYED = 1;
const EXACT_ALARM_TYPES = [2, 3, 4];
const TRIGGER_LIMITS = { ios: 64, android: 50 };
const DELETE_DELAY_MS = 20;

/**
 * Notifee's native module and the system behind it, with their known faults. The library's own
 * JavaScript runs on top, so its validation and event routing are real.
 */
export class FakeNotifee {
  /** Stored triggers by id. One fires only if it also has an alarm. */
  rows = new Map();
  alarms = new Map();
  displayed = new Map();
  channels = new Map();
  categories = [];
  pendingDeletes = [];
  createdIds = [];
  failingIds = new Set();
  openedSettings = [];
  /** Null until the prompt is answered. */
  isAuthorized = true;
  acceptsPrompt = true;
  allowsExactAlarms = true;
  isChannelBlocked = false;

  constructor(platform) {
    this.platform = platform;
  }

  /** Loads the service into a fresh module registry, as a new process does. */
  loadService() {
    const events = (this.events = new EventEmitter());
    this.headlessTasks = new Map();
    jest.resetModules();
    jest.doMock('react-native', () => ({
      Platform: { OS: this.platform },
      NativeModules: { NotifeeApiModule: this.createNativeModule() },
      NativeEventEmitter: jest.fn(() => events),
      AppRegistry: {
        registerHeadlessTask: (name, getTask) => this.headlessTasks.set(name, getTask),
      },
      Linking: { openSettings: async () => this.openedSettings.push('app') },
    }));
    return jest.requireActual('../reminders').createReminders;
  }

  createNativeModule() {
    return {
      ANDROID_API_LEVEL: 36,
      createChannel: async (channel) => this.channels.set(channel.id, channel),
      isChannelBlocked: async () => this.isChannelBlocked,
      setNotificationCategories: async (categories) => (this.categories = categories),
      getNotificationSettings: async () => this.getSettings(),
      requestPermission: async () => {
        this.isAuthorized ??= this.acceptsPrompt;
        return this.getSettings();
      },
      openNotificationSettings: async () => this.openedSettings.push('notifications'),
      getTriggerNotificationIds: async () => [...this.rows.keys()],
      getTriggerNotifications: async () => [...this.rows.values()],
      getDisplayedNotifications: async () =>
        [...this.displayed.values()].map((notification) => ({ notification })),
      displayNotification: async (notification) => this.displayNotification(notification),
      createTriggerNotification: async (notification, trigger) =>
        this.createTrigger(notification, trigger),
      cancelTriggerNotification: async (id) => this.cancelTrigger(id),
      cancelDisplayedNotification: async (id) => this.displayed.delete(id),
      cancelAllNotificationsWithIds: async ([id], type) =>
        type === CANCEL_DISPLAYED ? this.displayed.delete(id) : this.cancelTrigger(id),
    };
  }

  getSettings() {
    // Fault: Android reports "denied" where iOS reports "not determined".
    const isUndetermined = this.isAuthorized === null && this.platform === 'ios';
    return {
      authorizationStatus: isUndetermined ? -1 : Number(this.isAuthorized),
      android: { alarm: Number(this.allowsExactAlarms) },
    };
  }

  createTrigger(notification, trigger) {
    const { id } = notification;
    if (this.failingIds.has(id)) throw new Error('simulated trigger failure');
    this.createdIds.push(id);
    // Fault: a trigger beyond the system's limit is dropped.
    if (!this.alarms.has(id) && this.alarms.size >= TRIGGER_LIMITS[this.platform]) return;
    this.rows.set(id, { notification, trigger });
    // Fault: an exact alarm without the permission is stored but never armed.
    if (EXACT_ALARM_TYPES.includes(trigger.alarmManager.type) && !this.allowsExactAlarms) return;
    this.alarms.set(id, trigger.timestamp);
  }

  cancelTrigger(id) {
    this.alarms.delete(id);
    if (this.platform === 'ios') {
      this.rows.delete(id);
      return;
    }
    // Fault: Android deletes the row after the call has resolved.
    const delay = new Promise((resolve) => setTimeout(resolve, DELETE_DELAY_MS));
    this.pendingDeletes.push(delay.then(() => this.rows.delete(id)));
  }

  displayNotification(notification) {
    const hasChannel = this.platform === 'ios' || this.channels.has(notification.android.channelId);
    if (this.isAuthorized && hasChannel) this.displayed.set(notification.id, notification);
  }

  async fireDueAlarms() {
    await Promise.all(this.pendingDeletes);
    for (const [id, timestamp] of this.alarms) {
      if (timestamp > Date.now()) continue;
      if (this.rows.has(id)) this.displayNotification(this.rows.get(id).notification);
      this.alarms.delete(id);
      this.rows.delete(id);
    }
  }

  get latestDisplayed() {
    return [...this.displayed.values()].at(-1);
  }

  getActionIds(notification = this.latestDisplayed) {
    if (this.platform === 'android')
      return (notification.android.actions ?? []).map(({ pressAction }) => pressAction.id);
    const category = this.categories.find(({ id }) => id === notification.ios.categoryId);
    return (category?.actions ?? []).map(({ id }) => id);
  }

  /** Resolves when the system would end the background task, which on iOS ignores the handler. */
  async pressAction(id, { notification = this.latestDisplayed, isForeground = false } = {}) {
    if (!this.getActionIds(notification).includes(id)) throw new Error(`no button "${id}"`);
    this.displayed.delete(notification.id);
    const event = { type: ACTION_PRESS, detail: { notification, pressAction: { id } } };
    if (this.platform === 'android' && !isForeground) {
      await this.headlessTasks.get(EVENT_NAME)()(event);
      return;
    }
    this.events.emit(isForeground ? EVENT_NAME : `${EVENT_NAME}-background`, event);
    await new Promise((resolve) => setTimeout(resolve));
  }
}

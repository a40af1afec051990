import { dequal } from 'dequal/lite';
import { getChangedCollections, type DiaryChange } from '@/core/change';
import { applyPlusStatus } from '@/core/commands/plus';
import { applyReminderAction } from '@/core/commands/reminderActions';
import type { CollectionName } from '@/core/model';
import { createFormatter } from '@/i18n/formatter';
import { buildFailureNotification } from '@/presenters/reminderNotifications';
import type { Services } from '@/services/services';
import { createTaskRunner } from './backgroundTasks';
import { createCommandQueue, type ExecuteCommand } from './commandQueue';
import { createHealthSync } from './healthSync';
import { createOutputSync } from './outputSync';
import { createDiaryStore, type DiaryStore } from './state';
import { createWatchSync } from './watchSync';

/** The app without its screens. One instance lives for the whole JavaScript process. */
export interface DiaryRuntime {
  readonly services: Services;
  readonly store: DiaryStore;
  /** Resolves once saved. Reminders, snapshot and health store follow without delaying the caller. */
  readonly executeCommand: ExecuteCommand;
  /** Resolves once the reminders and the snapshot match the diary. */
  syncOutputs(): Promise<void>;
  syncHealth(): Promise<void>;
  /** Loads the diary if needed, then syncs time zone, Plus, the watch inbox and the outputs. */
  refreshInBackground(): Promise<void>;
  /** `refreshInBackground`, and the work that needs an unlocked phone. */
  refreshInForeground(): Promise<void>;
  requestReminderPermission(): Promise<void>;
}

const OUTPUT_COLLECTIONS: readonly CollectionName[] = ['medications', 'shots', 'weights'];

function affectsOutputs(change: DiaryChange): boolean {
  return (
    Boolean(change.settings ?? change.device) ||
    getChangedCollections(change).some((name) => OUTPUT_COLLECTIONS.includes(name))
  );
}

function queuesHealthWrite(change: DiaryChange): boolean {
  return (change.device?.pendingHealthWeightIds?.length ?? 0) > 0;
}

/** Subscribes to the services at once, because their events can arrive with no screen mounted. */
export function createDiaryRuntime(services: Services): DiaryRuntime {
  const { billing, clock, device, logError, reminders, watch } = services;
  const store = createDiaryStore(services);
  const runTask = createTaskRunner(store, services);
  const queue = createCommandQueue(store, services);

  const executeCommand: ExecuteCommand = async (command) => {
    const result = await queue.executeCommand(command);
    if (affectsOutputs(result.change)) void clock.waitForIdle().then(syncOutputs);
    return result;
  };

  const context = { store, services, executeCommand, runTask };
  const syncOutputs = createOutputSync(context, syncLocale);
  const syncHealth = createHealthSync(context);
  const syncWatchInbox = createWatchSync(context);

  /** A screen implies an unlocked phone, which the health store requires. */
  const executeScreenCommand: ExecuteCommand = async (command) => {
    const result = await executeCommand(command);
    if (queuesHealthWrite(result.change)) void syncHealth();
    return result;
  };

  async function syncLocale(): Promise<void> {
    if (store.getState().editedFormCount > 0) return;
    await runTask('timeZone', queue.syncTimeZone);
    // `Intl` must not move to a zone that `Date` has not moved to.
    if (store.getState().failedTasks.includes('timeZone')) return;
    const locale = device.getLocale();
    if (!dequal(locale, store.getState().formatter.locale))
      store.setState({ formatter: createFormatter(locale) });
  }

  function syncPlusStatus(): Promise<void> {
    return runTask('billing', async () =>
      executeCommand(applyPlusStatus(await billing.getStatus())),
    );
  }

  async function loadAndSync(loadDiary: () => Promise<unknown>): Promise<void> {
    try {
      await loadDiary();
    } catch (error) {
      // `loadStatus` now holds the failure, and the recovery screen displays it.
      logError(error);
      return;
    }
    store.setState({ now: clock.getNow() });
    const { diary } = store.getState();
    // A renewal must be known before watch actions are checked, but must not delay the reminders.
    await Promise.all([syncOutputs(), syncPlusStatus().then(syncWatchInbox)]);
    if (store.getState().diary !== diary) await syncOutputs();
  }

  const refreshInBackground = () => loadAndSync(queue.loadDiary);

  async function refreshInForeground(): Promise<void> {
    await Promise.all([
      loadAndSync(queue.loadAndDisplayDiary),
      runTask('permission', async () =>
        store.setState({ reminderPermission: await reminders.getPermission() }),
      ),
    ]);
    await syncHealth();
  }

  reminders.onAction(async (action) => {
    try {
      await queue.executeCommand(applyReminderAction(action));
      await syncOutputs();
    } catch (error) {
      logError(error);
      await reminders.display(buildFailureNotification(action, clock.getNow()));
    }
  });
  billing.onChange(
    (status) => void runTask('billing', () => executeCommand(applyPlusStatus(status))),
  );
  watch.onInboxChange(() => void refreshInBackground());

  return {
    services,
    store,
    executeCommand: executeScreenCommand,
    syncOutputs,
    syncHealth,
    refreshInBackground,
    refreshInForeground,
    requestReminderPermission: () =>
      runTask('permission', async () => {
        store.setState({ reminderPermission: await reminders.requestPermission() });
        await syncOutputs();
      }),
  };
}

import { buildReminderPlan } from '@/presenters/reminderNotifications';
import { buildSnapshot } from '@/presenters/snapshot';
import { coalesceRuns } from './concurrency';
import type { SyncContext } from './syncContext';

/** Returns a function that makes the reminders, widgets and watch match the diary. */
export function createOutputSync(
  { store, services, runTask }: SyncContext,
  syncLocale: () => Promise<void>,
): () => Promise<void> {
  const { clock, reminders, widgets, watch } = services;
  let revision = 0;

  const syncReminders = coalesceRuns(() =>
    runTask('reminders', async () => {
      const { diary, formatter } = store.getState();
      await reminders.rebuildAll(buildReminderPlan(diary, clock.getNow(), formatter));
    }),
  );

  const syncSnapshot = coalesceRuns(() =>
    runTask('widgets', async () => {
      const { diary, formatter } = store.getState();
      revision = Math.max(clock.getNow(), revision + 1);
      const snapshot = buildSnapshot(diary, clock.getNow(), formatter, revision);
      await runTask('watchSnapshot', () => watch.publishSnapshot(snapshot));
      await widgets.publishSnapshot(snapshot);
    }),
  );

  return async () => {
    // An unread diary is not an empty one: syncing it would cancel every reminder.
    if (store.getState().loadStatus !== 'ready') return;
    await syncLocale();
    // Reminders go first, because iOS allows a button press only a few seconds.
    await syncReminders();
    await syncSnapshot();
  };
}

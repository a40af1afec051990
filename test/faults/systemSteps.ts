import { importBackup } from '@/core/backup/importBackup';
import { readBackup } from '@/core/backup/readBackup';
import { writeBackup } from '@/core/backup/writeBackup';
import { clearDiary, recordExport, setHealthSync } from '@/core/commands/settings';
import { TIME_ZONES } from '../builders';
import { DiaryModel } from './DiaryModel';
import { hasPlus } from './invariants';
import { DAY_MS } from './modelSchedule';

// Travel, the health store, the app store and backups.

export function travel({ app, random }) {
  setTimeZone(random.pickItem(TIME_ZONES));
  return { run: () => app.restart() };
}

export function syncHealthSample({ app, model, random }) {
  if (!model.isHealthSyncOn) {
    return {
      run: () => app.runtime.executeCommand(setHealthSync(true)).then(app.runtime.syncHealth),
      updateModel: () => Object.assign(model, { isHealthSyncOn: true }),
    };
  }
  app.services.health.addSample({
    id: `scale-${app.nextId}`,
    kg: random.getInteger(600, 1400) / 10,
    measuredAt: app.now - random.getInteger(0, 60) * DAY_MS,
  });
  return { run: () => app.runtime.refreshInForeground() };
}

export function togglePlus({ app }) {
  const { expireSubscription, renewSubscription } = app.services.billing;
  return { run: async () => (hasPlus(app) ? expireSubscription() : renewSubscription()) };
}

export async function exportFile({ app, model, backups }) {
  backups.push({ text: await writeBackup(app.diary, app.now), model: model.clone() });
  return { command: recordExport() };
}

export async function importFile({ model, random, backups }) {
  const backup = random.pickItem(backups);
  if (!backup) return null;
  return {
    command: importBackup(await readBackup(backup.text)),
    updateModel: () => model.mergeBackup(backup.model),
  };
}

export function deleteAllData({ model, backups }) {
  if (backups.length === 0) return null;
  return { command: clearDiary(), updateModel: () => Object.assign(model, new DiaryModel()) };
}

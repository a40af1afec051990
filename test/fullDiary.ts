import { saveMetric, saveMetricEntry } from '@/core/commands/metrics';
import { saveNutrition } from '@/core/commands/nutrition';
import {
  completeOnboarding,
  enableMaintenanceMode,
  recordExport,
  setHealthSync,
} from '@/core/commands/settings';
import { skipDose } from '@/core/commands/shots';
import { saveSideEffect } from '@/core/commands/sideEffects';
import { applyWatchMessage } from '@/core/commands/watchActions';
import { deleteWeight, saveWeight } from '@/core/commands/weights';
import { createDose } from './builders';
import { launchWithMedication } from './TestApp';

/** An app with Plus, a record in every collection, a displayed reminder and a snooze. */
export async function launchWithFullDiary() {
  const { app, medication } = await launchWithMedication();
  await app.activatePlus();
  await app.addMedication({
    name: 'Compounded',
    catalogId: null,
    frequency: 'everyNDays',
    intervalDays: 30,
    dose: createDose('12.5', 'mcg'),
  });
  const shot = await app.logShotAt(medication, '2027-01-11 08:05', {
    site: 'thighLeft',
    note: 'New pen',
  });
  await app.executeCommand(saveMetric({ name: 'Waist', unit: 'cm', kind: 'number' }));
  const commands = [
    completeOnboarding({ heightCm: 170, nutritionEnabled: true, showMedicationNames: true }),
    enableMaintenanceMode(75),
    setHealthSync(true),
    saveWeight({ kg: 80.5, measuredAt: app.now }),
    saveSideEffect({ type: 'nausea', severity: 4, occurredAt: app.now, shotId: shot.id, note: '' }),
    saveMetricEntry({
      metricId: app.diary.metrics[0].id,
      value: 91.5,
      recordedAt: app.now,
      shotId: null,
      note: '',
    }),
    saveNutrition({
      date: '2027-01-11',
      calories: 450,
      proteinG: 30.5,
      fiberG: null,
      waterMl: 250,
    }),
    applyWatchMessage({ id: 'malformed-action', json: '{}' }),
    recordExport(),
  ];
  for (const command of commands) await app.executeCommand(command);

  app.services.health.addSample({ id: 'sample', kg: 82, measuredAt: app.now });
  await app.runtime.syncHealth();
  await app.executeCommand(deleteWeight('health-sample'));
  app.setTime('2027-01-18 09:00');
  await app.executeCommand(skipDose(medication.id, '2027-01-18'));
  app.setTime('2027-01-25 07:10');
  await app.pressAction('snooze');
  return app;
}

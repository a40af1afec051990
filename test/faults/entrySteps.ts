import assert from 'node:assert/strict';
import {
  addMedication,
  archiveMedication,
  deleteMedicationWithShots,
  updateMedication,
} from '@/core/commands/medications';
import { deleteNutrition, saveNutrition } from '@/core/commands/nutrition';
import { deleteShot, saveShot } from '@/core/commands/shots';
import { deleteSideEffect, saveSideEffect } from '@/core/commands/sideEffects';
import { undoChange } from '@/core/commands/undo';
import { deleteWeight, saveWeight } from '@/core/commands/weights';
import { createDose, createMedicationInput } from '../builders';
import { addDays, DAY_MS, getFirstDueDate, getLocalDate } from './modelSchedule';

// What the user does on the screens. See `runStep` in history.ts for the shape of a step.

export const DOSE_AMOUNTS = ['0.07', '0.25', '0.5', '1.7', '12.5'];
const SCHEDULES = [
  { frequency: 'weekly', intervalDays: 7, weekday: 1 },
  { frequency: 'weekly', intervalDays: 7, weekday: 0 },
  { frequency: 'daily', intervalDays: 1, weekday: null },
  { frequency: 'everyNDays', intervalDays: 3, weekday: null },
  { frequency: 'everyNDays', intervalDays: 10, weekday: null },
];
const DELETE_COMMANDS = {
  shots: deleteShot,
  weights: deleteWeight,
  sideEffects: deleteSideEffect,
  nutrition: deleteNutrition,
};

const pickDose = (random) =>
  createDose(random.pickItem(DOSE_AMOUNTS), random.pickItem(['mg', 'mcg']));
const pickPastInstant = ({ app, random }) =>
  app.now - random.pickItem([0, 0, random.getInteger(1, 9 * DAY_MS)]);

export function createMedication({ app, model, random }) {
  if (model.listActiveMedications().length >= 2) return null;
  const input = createMedicationInput({
    ...random.pickItem(SCHEDULES),
    dose: pickDose(random),
    timeOfDay: random.pickItem(['00:00', '01:30', '02:15', '08:00', '23:45']),
    startDate: getLocalDate(app.now),
  });
  const firstDueDate = getFirstDueDate(input, app.now);
  const resumed = model
    .listRecords('medications')
    .filter(({ active, catalogId }) => !active && catalogId === input.catalogId)
    .sort((left, right) => left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1))
    .at(-1);
  const origin = resumed
    ? { id: resumed.id, rescheduledAt: app.now }
    : { id: app.nextId, createdAt: app.now, rescheduledAt: null };
  return {
    command: addMedication(input),
    updateModel: () =>
      model.putRecord('medications', { ...input, ...origin, active: true, firstDueDate }),
  };
}

export function editMedication({ app, model, random }) {
  const medication = random.pickItem(model.listActiveMedications());
  if (!medication) return null;
  const edited = { ...medication, dose: pickDose(random) };
  if (medication.frequency === 'weekly') {
    edited.weekday = (medication.weekday + random.getInteger(1, 6)) % 7;
    edited.rescheduledAt = app.now;
    edited.startDate = getLocalDate(app.now);
    edited.firstDueDate = addDays(getFirstDueDate(edited, app.now), random.pickItem([0, 7]));
  }
  return {
    command: updateMedication(edited.id, edited, edited.firstDueDate),
    updateModel: () => model.putRecord('medications', edited),
    canUndo: true,
  };
}

export function removeMedication({ model, random }) {
  const medication = random.pickItem(model.listActiveMedications());
  if (!medication) return null;
  const archiveStep = {
    command: archiveMedication(medication.id),
    updateModel: () => model.putRecord('medications', { id: medication.id, active: false }),
  };
  const deleteStep = {
    command: deleteMedicationWithShots(medication.id),
    updateModel() {
      model.deleteRecord('medications', medication);
      for (const shot of model.listShots(medication.id)) model.deleteRecord('shots', shot);
    },
    canUndo: true,
  };
  return random.pickItem([archiveStep, deleteStep]);
}

export function logShot({ app, model, random }) {
  const medication = random.pickItem(model.listActiveMedications());
  if (!medication) return null;
  const takenAt = pickPastInstant({ app, random });
  const { countsFor } = app.previewShot(medication, { takenAt });
  const shot = { medicationId: medication.id, takenAt, countsFor, dose: pickDose(random) };
  return {
    command: saveShot({ ...shot, site: null, note: '' }),
    updateModel: () => model.addShot({ ...shot, id: app.nextId }),
    canUndo: true,
  };
}

export function editShot({ app, model, random }) {
  const existing = random.pickItem(
    app.diary.shots.filter(({ status }) => status === 'taken').slice(-3),
  );
  if (!existing) return null;
  const takenAt = existing.takenAt - random.getInteger(1, 2 * DAY_MS);
  const { countsFor } = app.previewShot({ id: existing.medicationId }, { existing, takenAt });
  const shot = { ...existing, takenAt, countsFor, dose: pickDose(random) };
  const keepsDose = countsFor === existing.countsFor;
  const fields = { id: shot.id, takenAt, takenOn: getLocalDate(takenAt), dose: shot.dose };
  return {
    command: saveShot(shot),
    updateModel: () => (keepsDose ? model.putRecord('shots', fields) : model.addShot(shot)),
    canUndo: true,
  };
}

/** Saves `fields` as a new record, or sometimes over an existing one. */
function createSaveStep({ app, model, random }, name, createCommand, fields) {
  const id = random.getFraction() < 0.3 ? random.pickItem(model.listRecords(name))?.id : undefined;
  return {
    command: createCommand({ ...fields, id }),
    updateModel: () => model.putRecord(name, { ...fields, id: id ?? app.nextId }),
    canUndo: true,
  };
}

export function logWeight(history) {
  const { app, model, random } = history;
  const fields = { kg: random.getInteger(600, 1400) / 10, measuredAt: pickPastInstant(history) };
  const step = createSaveStep(history, 'weights', saveWeight, fields);
  return {
    ...step,
    updateModel() {
      step.updateModel();
      const isWritten = app.phone
        .getState()
        .healthSamples.some(({ id }) => id === `sample-of-${app.nextId}`);
      assert.equal(isWritten, model.isHealthSyncOn && model.records.weights.has(app.nextId));
    },
  };
}

export function logSideEffect(history) {
  return createSaveStep(history, 'sideEffects', saveSideEffect, {
    type: 'nausea',
    severity: history.random.getInteger(1, 5),
    occurredAt: pickPastInstant(history),
    shotId: null,
    note: '',
  });
}

export function logNutrition(history) {
  return createSaveStep(history, 'nutrition', saveNutrition, {
    date: getLocalDate(pickPastInstant(history)),
    calories: history.random.getInteger(0, 900),
    proteinG: null,
    fiberG: null,
    waterMl: 250,
  });
}

export function deleteEntry({ model, random }) {
  const name = random.pickItem(['shots', 'weights', ...Object.keys(DELETE_COMMANDS)]);
  const record = random.pickItem(model.listRecords(name).slice(-3));
  if (!record) return null;
  return {
    command: DELETE_COMMANDS[name](record.id),
    updateModel: () => model.deleteRecord(name, record),
    canUndo: true,
  };
}

export function undoLastChange({ model, undoOffer }) {
  return {
    command: undoChange(undoOffer.change, undoOffer.diary),
    updateModel: () => Object.assign(model, undoOffer.modelBefore),
  };
}

import assert from 'node:assert/strict';
import { MAX_PENDING_REMINDERS } from '@/core/reminderPlan';
import { selectDisplay } from '@/core/snapshot';
import { MODEL_COLLECTIONS } from './DiaryModel';
import {
  addDays,
  findDoseAfter,
  getDueAt,
  getLocalDate,
  getNextDueDate,
  HOUR_MS,
} from './modelSchedule';

export function hasPlus(app, instant = app.now) {
  return instant < (app.phone.getState().subscription?.expiresAt ?? 0);
}

export function assertDiaryMatches({ app, model }) {
  for (const name of MODEL_COLLECTIONS) {
    const ids = app.diary[name].map(({ id }) => id);
    assert.deepEqual(ids.sort(), [...model.records[name].keys()].sort());
    for (const record of app.diary[name]) {
      for (const [field, value] of Object.entries(model.records[name].get(record.id))) {
        if (record[field] !== value) assert.deepEqual(record, { ...record, [field]: value });
      }
    }
  }
}

/** 4, unless imports leave too many medications for the cap. The first dose's 1-hour reminder may be past. */
function getMinBookedDoseCount(medications) {
  const remindersPerRound = medications.flatMap(({ leadTimes }) => leadTimes).length;
  return Math.min(4, Math.floor(MAX_PENDING_REMINDERS / remindersPerRound) - 1);
}

/** Every medication of a history has the 1-hour reminder, so each dose must have that one. */
export function assertRemindersMatch({ app, model }) {
  const medications = model.listActiveMedications();
  const remindedIds = new Set(app.pendingNotifications.map(({ medicationId }) => medicationId));
  assert.deepEqual([...remindedIds].sort(), medications.map(({ id }) => id).sort());

  for (const medication of medications) {
    const shots = model.listShots(medication.id);
    const nextDueDate = getNextDueDate(medication, shots);
    const pending = app.pendingNotifications.filter(
      ({ medicationId }) => medicationId === medication.id,
    );
    assert.ok(
      pending.every(({ doseDate }) => doseDate >= nextDueDate),
      'a settled dose has a reminder',
    );

    // A snooze that ends on the same minute stands in for the reminder.
    const hourReminders = pending.filter(
      ({ doseDate, fireAt }) =>
        fireAt - (fireAt % 60_000) === getDueAt(medication, doseDate) - HOUR_MS,
    );
    assert.ok(
      hourReminders.length >= getMinBookedDoseCount(medications),
      `${hourReminders.length} doses are booked for one of ${medications.length} medications`,
    );
    let doseDate = findDoseAfter(medication, shots, app.now + HOUR_MS);
    for (const reminder of hourReminders) {
      assert.equal(reminder.doseDate, doseDate);
      doseDate = addDays(doseDate, medication.intervalDays);
    }
  }
}

/** A missed dose is displayed on its own day, and until the day before the next dose. */
function getDisplayedDueAt(medication, shots, now) {
  const today = getLocalDate(now);
  const upcomingDate = findDoseAfter(medication, shots, now);
  const previousDate = addDays(upcomingDate, -medication.intervalDays);
  const showsMissedDose =
    previousDate >= getNextDueDate(medication, shots) &&
    (previousDate === today || addDays(today, 1) < upcomingDate);
  return getDueAt(medication, showsMissedDose ? previousDate : upcomingDate);
}

export function assertSnapshotMatches({ app, model }) {
  assert.equal(app.phone.getState().watchContext.revision, app.snapshot.revision);
  const { notice, countdowns = [] } = selectDisplay(app.snapshot, app.now);
  assert.equal(notice?.kind === 'withoutPlus', !hasPlus(app));

  const expected = (hasPlus(app) ? model.listActiveMedications() : []).map((medication) => [
    medication.id,
    getDisplayedDueAt(medication, model.listShots(medication.id), app.now),
  ]);
  const actual = countdowns.map(({ medication, entry }) => [medication.id, entry.dueAt]);
  assert.deepEqual(actual.sort(), expected.sort());
}

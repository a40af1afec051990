import assert from 'node:assert/strict';
import { createDose, createWatchMessage } from '../builders';
import { DOSE_AMOUNTS } from './entrySteps';
import { hasPlus } from './invariants';
import { DAY_MS, getLocalDate, HOUR_MS } from './modelSchedule';

// Reminder buttons and the watch, which both run with the app closed.

function hasShotWithin(model, { medicationId, takenAt }, windowMs) {
  return model
    .listShots(medicationId)
    .some((shot) => shot.status === 'taken' && Math.abs(shot.takenAt - takenAt) < windowMs);
}

/** A reported shot is stored, unless it repeats one. The app chooses its id and its dose date. */
function acceptReportedShot({ app, model }, report) {
  const stored = app.diary.shots.find(({ takenAt }) => takenAt === report.takenAt);
  if (stored) {
    assert.ok(!hasShotWithin(model, report, HOUR_MS), 'a repeated report made a second shot');
    model.addShot({ ...report, id: stored.id, countsFor: stored.countsFor });
  } else {
    assert.ok(hasShotWithin(model, report, DAY_MS), 'a reported shot is lost');
  }
}

function acceptTake({ app, model }, { medicationId, doseDate }) {
  const wasTaken = model
    .listShots(medicationId)
    .some(
      ({ id, status, countsFor }) =>
        (status === 'taken' && countsFor === doseDate) || id === `${medicationId}/${doseDate}`,
    );
  if (wasTaken) return;
  const report = {
    medicationId,
    takenAt: app.now,
    dose: model.records.medications.get(medicationId).dose,
  };
  const isSettledDirectly = app.diary.shots.some(({ id }) => id === app.nextId);
  if (getLocalDate(app.now) <= doseDate || isSettledDirectly)
    model.addShot({ ...report, id: app.nextId, countsFor: doseDate });
  else acceptReportedShot({ app, model }, report);
}

function acceptSkip({ app, model }, { medicationId, doseDate }) {
  const { dose } = model.records.medications.get(medicationId);
  model.addShot(
    { id: app.nextId, medicationId, takenAt: app.now, countsFor: doseDate, dose },
    'skipped',
  );
}

function acceptSnooze({ app }, { medicationId, doseDate }) {
  const isBooked = app.pendingNotifications.some(
    (pending) =>
      pending.medicationId === medicationId &&
      pending.doseDate === doseDate &&
      pending.fireAt === app.now + HOUR_MS,
  );
  assert.ok(isBooked, 'a snooze is lost');
}

const PRESS_HANDLERS = { take: acceptTake, skip: acceptSkip, snooze: acceptSnooze };

export function pressReminderButton(history) {
  const { app, random } = history;
  const candidates = app.displayedNotifications.filter(({ actions }) => actions.length > 0);
  const notification = random.pickItem(candidates.slice(-3));
  if (!notification) return null;
  const type = random.pickItem(notification.actions);
  const deliveryCount = random.pickItem([1, 1, 1, 2]);
  return {
    async run() {
      app.startProcess();
      for (let index = 0; index < deliveryCount; index++) await app.pressAction(type, notification);
      const showsFailure = app.displayedNotifications.some(
        ({ notificationId }) => notificationId === notification.notificationId,
      );
      if (showsFailure && app.commitCount === 0) throw app.loggedErrors.at(-1);
    },
    updateModel: () => PRESS_HANDLERS[type](history, notification),
  };
}

/** The action waits on the watch until `deliverWatchActions`. */
export function tapWatch({ app, model, random, watchActions }) {
  const medication = random.pickItem(model.listActiveMedications());
  if (!medication || !hasPlus(app)) return null;
  const fields = random.pickItem([
    {
      kind: 'shot',
      medicationId: medication.id,
      doseAmount: random.pickItem(DOSE_AMOUNTS),
      doseUnit: 'mg',
    },
    { kind: 'weight', weightTenths: random.getInteger(600, 1400), weightUnit: 'kg' },
    { kind: 'sideEffect', sideEffectType: 'fatigue', severity: random.getInteger(1, 5) },
  ]);
  watchActions.waiting.push({ ...fields, id: `watch-${app.nextId}`, performedAt: app.now });
  return null;
}

function acceptWatchShot({ app, model }, { id, medicationId, performedAt, doseAmount }) {
  const report = { medicationId, takenAt: performedAt, dose: createDose(doseAmount) };
  if (model.records.medications.has(medicationId)) acceptReportedShot({ app, model }, report);
  else
    assert.ok(
      app.diary.device.rejectedWatchActions.some((action) => action.id === id),
      'a rejection is not shown',
    );
}

function acceptWatchAction({ app, model }, action) {
  const { id, kind, performedAt, sideEffectType: type, severity } = action;
  if (kind === 'shot') acceptWatchShot({ app, model }, action);
  else if (kind === 'weight')
    model.putRecord('weights', { id, kg: action.weightTenths / 10, measuredAt: performedAt });
  else model.putRecord('sideEffects', { id, type, severity, occurredAt: performedAt });
}

/** Delivers the waiting actions newest first, together with repeats of earlier ones. */
export function deliverWatchActions(history) {
  const { app, watchActions } = history;
  const actions = watchActions.waiting.splice(0);
  const messages = [...watchActions.delivered.slice(-2), ...actions]
    .reverse()
    .map(createWatchMessage);
  if (messages.length === 0) return null;
  watchActions.delivered.push(...actions);
  return {
    async run() {
      app.startProcess();
      app.services.watch.deliverMessages(messages);
    },
    updateModel() {
      for (const action of actions) {
        acceptWatchAction(history, action);
        assert.ok(app.snapshot.watch.acknowledgedActionIds.includes(action.id));
      }
      assert.equal(app.phone.getState().watchInbox.length, 0);
    },
  };
}

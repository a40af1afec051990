import * as fc from 'fast-check';
import {
  createMedicationInput,
  parseLocalTime,
  PROPERTY_SEED,
  TIME_ZONES,
} from '../../../../test/builders';
import { MINUTE_MS } from '../../calendar';
import { applyChange, isEmptyChange } from '../../change';
import { EMPTY_DIARY } from '../../collections';
import { addMedication } from '../../commands/medications';
import { applyReminderAction } from '../../commands/reminderActions';
import { deleteShot, saveShot } from '../../commands/shots';
import { isDoseOpen, planReminders } from '../../reminderPlan';
import { getNextDueDate } from '../dueDates';
import { previewShotOutcome } from '../outcome';
import { getMedicationStatus } from '../status';

const scenarioArbitrary = fc.record({
  zone: fc.constantFrom(...TIME_ZONES),
  // Each is a few days before a clock change in one of the zones.
  startDate: fc.constantFrom(
    '2027-03-10',
    '2027-03-25',
    '2027-04-01',
    '2027-09-30',
    '2027-10-28',
    '2027-11-04',
  ),
  schedule: fc.record({
    frequency: fc.constantFrom('weekly', 'daily', 'everyNDays'),
    intervalDays: fc.integer({ min: 1, max: 14 }),
    weekday: fc.nat(6),
    timeOfDay: fc.constantFrom('00:00', '01:30', '01:45', '02:15', '08:00', '23:59'),
  }),
  events: fc.array(
    fc.record({
      type: fc.constantFrom('log', 'backdate', 'take', 'skip', 'snooze', 'travel'),
      delayMinutes: fc.oneof(
        fc.integer({ min: 1, max: 1500 }),
        fc.integer({ min: 1, max: 15_000 }),
      ),
      zone: fc.constantFrom(...TIME_ZONES),
      index: fc.nat(4),
    }),
    { minLength: 3, maxLength: 12 },
  ),
});

/** One medication under the pure commands, with no storage or services. */
class Simulation {
  diary = EMPTY_DIARY;
  idCount = 0;
  /** Newest first. None is dismissed, as on a watch that is out of range. */
  firedReminders = [];

  constructor({ zone, startDate, schedule }) {
    setTimeZone(zone);
    this.now = parseLocalTime(`${startDate} 12:00`);
    this.executeCommand(addMedication(createMedicationInput({ ...schedule, startDate })));
    [this.medication] = this.diary.medications;
  }

  executeCommand(command) {
    const change = command({
      diary: this.diary,
      now: this.now,
      createId: () => `id-${++this.idCount}`,
    });
    this.diary = applyChange(this.diary, change);
    return change;
  }

  getNextDueDate() {
    return getNextDueDate(this.medication, this.diary.shots);
  }

  logShot(takenAt = this.now) {
    const { id: medicationId, dose } = this.medication;
    const preview = previewShotOutcome(this.medication, this.diary.shots, {
      takenAt,
      attribution: 'automatic',
    });
    const input = {
      medicationId,
      takenAt,
      countsFor: preview.countsFor,
      dose,
      site: null,
      note: '',
    };
    return { preview, shot: this.executeCommand(saveShot(input)).shots.added[0] };
  }

  applyEvent({ type, delayMinutes, zone, index }) {
    const plan = planReminders(this.diary, this.now);
    this.now += delayMinutes * MINUTE_MS;
    this.firedReminders.unshift(...plan.filter(({ fireAt }) => fireAt <= this.now).reverse());
    this.lastAction = null;
    if (type === 'travel') setTimeZone(zone);
    else if (type === 'log') this.logShot();
    else if (type === 'backdate') this.logShot(this.now - index * delayMinutes * MINUTE_MS);
    else if (this.firedReminders[index]) {
      this.lastAction = { ...this.firedReminders[index], type };
      this.executeCommand(applyReminderAction(this.lastAction));
    }
  }
}

/** Changes that `checkState` makes to the diary are discarded. */
function assertAfterEachEvent(checkState) {
  const property = fc.property(scenarioArbitrary, (scenario) => {
    const simulation = new Simulation(scenario);
    for (const event of scenario.events) {
      simulation.applyEvent(event);
      const { diary } = simulation;
      checkState(simulation);
      simulation.diary = diary;
    }
  });
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 120 });
}

test('a settled dose is never due or reminded again', () => {
  assertAfterEachEvent(({ diary, medication, now }) => {
    const settledDates = diary.shots.flatMap(({ countsFor }) => countsFor ?? []);
    const openDates = [
      getMedicationStatus(diary, medication, now),
      ...planReminders(diary, now),
    ].map(({ doseDate }) => doseDate);
    expect(
      settledDates.filter(
        (date) => openDates.includes(date) || isDoseOpen(diary, medication.id, date),
      ),
    ).toEqual([]);
  });
});

test('no dose is settled twice', () => {
  assertAfterEachEvent(({ diary }) => {
    const settledDates = diary.shots.flatMap(({ countsFor }) => countsFor ?? []);
    expect(settledDates).toEqual([...new Set(settledDates)]);
  });
});

test('a dose is due at its wall-clock time', () => {
  const skippedTimes = {
    'America/New_York 2027-03-14 02:15': '03:15',
    'Europe/London 2027-03-28 01:30': '02:30',
    'Europe/London 2027-03-28 01:45': '02:45',
    'Australia/Lord_Howe 2027-10-03 02:15': '02:45',
  };
  assertAfterEachEvent(({ diary, medication, now }) => {
    const { doseDate, dueAt } = getMedicationStatus(diary, medication, now);
    const time =
      skippedTimes[`${getTimeZone()} ${doseDate} ${medication.timeOfDay}`] ?? medication.timeOfDay;
    expect(new Date(dueAt).toLocaleString('sv-SE')).toBe(`${doseDate} ${time}:00`);
    expect([null, new Date(dueAt).getDay()]).toContain(medication.weekday);
  });
});

test('a repeated action changes nothing', () => {
  assertAfterEachEvent((simulation) => {
    if (simulation.lastAction === null) return;
    expect(
      isEmptyChange(simulation.executeCommand(applyReminderAction(simulation.lastAction))),
    ).toBe(true);
  });
});

test('deleting a shot that replaced no skip restores the due date before it', () => {
  assertAfterEachEvent((simulation) => {
    const expected = simulation.getNextDueDate();
    const { shot, preview } = simulation.logShot();
    if (preview.replacesSkip) return;
    simulation.executeCommand(deleteShot(shot.id));
    expect(simulation.getNextDueDate()).toBe(expected);
  });
});

test('the due date after a save is the one that the preview showed', () => {
  assertAfterEachEvent((simulation) => {
    const { preview } = simulation.logShot();
    expect(simulation.getNextDueDate()).toBe(preview.nextDueDate);
  });
});

import { launchWithMedication } from '../../../../test/TestApp';
import { archiveMedication, normalizeSchedule, resumeMedication } from '../../commands/medications';
import { getRestartDates } from '../dueDates';

const EVERY_TEN_DAYS = { frequency: 'everyNDays', intervalDays: 10 };

let app, medication;
beforeEach(async () => {
  ({ app, medication } = await launchWithMedication());
});

describe('on Tuesday 12 January, after the shot on Monday', () => {
  beforeEach(async () => {
    await app.logShotAt(medication, '2027-01-11 08:00');
    app.setTime('2027-01-12 12:00');
  });

  describe.each([
    [{ weekday: 4 }, ['2027-01-14', '2027-01-21']],
    [{ weekday: 2 }, ['2027-01-19', '2027-01-26']],
    [{ frequency: 'daily' }, ['2027-01-13', '2027-01-14']],
    [EVERY_TEN_DAYS, ['2027-01-21', '2027-01-31']],
  ])('the change %j', (fields, dates) => {
    test('offers the next two dates', () => {
      const schedule = normalizeSchedule({ ...medication, ...fields });
      expect(getRestartDates(schedule, app.diary.shots, app.now)).toEqual(dates);
    });

    test.each(dates)('is next due on the chosen date %s', async (date) => {
      await app.editMedication(medication, fields, date);
      expect(app.getNextDueDate(medication)).toBe(date);
      expect(app.pendingNotifications[0].doseDate).toBe(date);
    });

    test('is refused without a chosen date', async () => {
      await expect(app.editMedication(medication, fields)).rejects.toMatchObject({
        code: 'invalidValue',
      });
    });
  });

  test('a chosen date before the start date is refused', async () => {
    const edit = app.editMedication(
      medication,
      { weekday: 4, startDate: '2027-02-01' },
      '2027-01-14',
    );
    await expect(edit).rejects.toMatchObject({ code: 'invalidValue' });
  });

  test.each([{ startDate: '2027-01-01' }, { timeOfDay: '20:00' }])(
    'the later edit %j keeps the chosen date',
    async (fields) => {
      await app.editMedication(medication, { weekday: 4 }, '2027-01-21');
      await app.editMedication(medication, fields);
      expect(app.getNextDueDate(medication)).toBe('2027-01-21');
    },
  );

  test('a shot before the chosen date restarts an every-N-days interval', async () => {
    await app.editMedication(medication, EVERY_TEN_DAYS, '2027-01-31');
    await app.logShotAt(medication, '2027-01-15 08:00');
    expect(app.getNextDueDate(medication)).toBe('2027-01-25');
  });

  test('resuming an archived medication leaves no missed dose', async () => {
    await app.executeCommand(archiveMedication(medication.id));
    app.setTime('2027-03-03 12:00');
    await app.executeCommand(resumeMedication(medication.id));
    expect(app.getNextDueDate(medication)).toBe('2027-03-08');
  });
});

test('a later start date postpones the first dose', async () => {
  await app.editMedication(medication, { startDate: '2027-02-02' });
  expect(app.getNextDueDate(medication)).toBe('2027-02-08');
});

test('moving the start date back restores the first dose', async () => {
  await app.editMedication(medication, { startDate: '2027-02-02' });
  await app.editMedication(medication, { startDate: '2027-01-07' });
  expect(app.getNextDueDate(medication)).toBe('2027-01-11');
});

test('a start date in the past creates no missed dose', async () => {
  await app.editMedication(medication, { startDate: '2026-06-01' });
  expect(app.getNextDueDate(medication)).toBe('2027-01-11');
});

test("moving the time to one that has passed keeps today's dose due", async () => {
  app.setTime('2027-01-11 07:00');
  await app.editMedication(medication, { timeOfDay: '06:00' });
  expect(app.getNextDueDate(medication)).toBe('2027-01-11');
});

test("a later time does not reopen today's taken dose", async () => {
  await app.logShotAt(medication, '2027-01-11 08:00');
  await app.editMedication(medication, { timeOfDay: '20:00' });
  expect(app.getNextDueDate(medication)).toBe('2027-01-18');
});

test('correcting the time just after set-up brings the first dose to today', async () => {
  ({ app, medication } = await launchWithMedication({}, { time: '2027-01-11 10:00' }));
  await app.editMedication(medication, { timeOfDay: '20:00' });
  expect(app.getNextDueDate(medication)).toBe('2027-01-11');
});

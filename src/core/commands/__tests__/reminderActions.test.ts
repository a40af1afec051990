import { createDose, DAILY_TABLET } from '../../../../test/builders';
import { launchWithMedication } from '../../../../test/TestApp';

/** Both reminders of Monday 11 January are displayed. */
async function launchWithReminders(overrides) {
  const { app, medication } = await launchWithMedication(overrides);
  app.setTime('2027-01-11 07:10');
  return { app, medication, reminder: app.displayedNotifications.at(-1) };
}

test('Take with the app closed logs the scheduled dose at the time of the tap', async () => {
  const { app } = await launchWithReminders();
  app.startProcess();
  await app.pressAction('take');
  expect(app.diary.shots).toMatchObject([
    {
      status: 'taken',
      dose: createDose('0.25'),
      takenAt: app.now,
      countsFor: '2027-01-11',
      site: 'abdomenLeft',
      source: 'notification',
    },
  ]);
});

test('Take records no site with Plus', async () => {
  const { app } = await launchWithReminders();
  await app.activatePlus();
  await app.pressAction('take');
  expect(app.diary.shots[0].site).toBeNull();
});

test('Take records no site for an oral dose', async () => {
  const { app } = await launchWithReminders(DAILY_TABLET);
  await app.pressAction('take');
  expect(app.diary.shots[0].site).toBeNull();
});

test('Skip records a skipped dose and advances the schedule', async () => {
  const { app, medication } = await launchWithReminders();
  await app.pressAction('skip');
  expect(app.diary.shots).toMatchObject([
    { status: 'skipped', countsFor: '2027-01-11', site: null },
  ]);
  expect(app.getNextDueDate(medication)).toBe('2027-01-18');
});

test.each(['take', 'skip'])(
  "%s clears the dose's other reminders, displayed or pending",
  async (type) => {
    const { app } = await launchWithReminders({ leadTimes: ['h1', 'h12', 'dayOf'] });
    await app.pressAction(type);
    expect(app.displayedNotifications).toEqual([]);
    expect(app.pendingNotifications[0].doseDate).toBe('2027-01-18');
  },
);

test.each([
  ['take', 'take', 'taken'],
  ['skip', 'skip', 'skipped'],
  ['take', 'skip', 'taken'],
  ['skip', 'take', 'taken'],
])(
  '%s, then %s on another reminder of the dose, leaves one %s record',
  async (first, second, status) => {
    const { app } = await launchWithReminders();
    const [earlier, later] = app.displayedNotifications;
    await app.pressAction(first, later);
    await app.pressAction(second, earlier);
    expect(app.diary.shots).toMatchObject([{ status }]);
  },
);

test('Take three days late settles the dose of its reminder', async () => {
  const { app, reminder } = await launchWithReminders();
  app.setTime('2027-01-14 10:00');
  await app.pressAction('take', reminder);
  expect(app.diary.shots).toMatchObject([{ countsFor: '2027-01-11' }]);
});

test("Take after midnight settles the evening's daily dose", async () => {
  const { app } = await launchWithMedication({ frequency: 'daily', timeOfDay: '22:00' });
  app.setTime('2027-01-08 00:30');
  await app.pressAction('take');
  expect(app.diary.shots).toMatchObject([{ countsFor: '2027-01-07' }]);
});

describe('Take on an overtaken reminder', () => {
  test.each(['2027-01-17 20:00', '2027-01-19 09:00'])(
    'at %s counts as a shot logged by hand',
    async (time) => {
      const { app, reminder } = await launchWithReminders();
      app.setTime(time);
      await app.pressAction('take', reminder);
      expect(app.diary.shots).toMatchObject([{ countsFor: '2027-01-18', takenAt: app.now }]);
    },
  );

  test('changes nothing when it is delivered again days later', async () => {
    const { app, reminder } = await launchWithReminders();
    for (const time of ['2027-01-19 09:00', '2027-01-24 09:00']) {
      app.setTime(time);
      await app.pressAction('take', reminder);
    }
    expect(app.diary.shots).toHaveLength(1);
  });

  test('is extra two days after a later dose was taken', async () => {
    const { app, medication, reminder } = await launchWithReminders();
    await app.logShotAt(medication, '2027-01-18 08:00');
    app.setTime('2027-01-20 09:00');
    await app.pressAction('take', reminder);
    expect(app.diary.shots.map(({ countsFor }) => countsFor)).toEqual(['2027-01-18', null]);
  });
});

test('Skip on a reminder of a replaced schedule skips nothing', async () => {
  const { app, medication, reminder } = await launchWithReminders();
  await app.editMedication(medication, { weekday: 4 }, '2027-01-14');
  await app.pressAction('skip', reminder);
  expect(app.diary.shots).toEqual([]);
});

test.each(['failsWrites', 'failsReads'])(
  'Take with %s displays that it was not saved',
  async (fault) => {
    const { app } = await launchWithReminders();
    app.phone.setState({ [fault]: true });
    app.startProcess();
    await app.pressAction('take');
    expect(app.displayedNotifications.at(-1).title).toBe('Take was not saved');
  },
);

import { writeBackup } from '@/core/backup/writeBackup';
import { applyPlusStatus } from '@/core/commands/plus';
import { clearDiary } from '@/core/commands/settings';
import { applyWatchMessage } from '@/core/commands/watchActions';
import { isPlusActive } from '@/core/tiers';
import { parseLocalTime } from '../../../test/builders';
import { TestApp } from '../../../test/TestApp';

const EXPIRY = '2027-01-14 12:00';
const WITHIN_LEEWAY = '2027-01-15 12:00';
const LEEWAY_END = '2027-01-17 12:00';
const INACTIVE_STATUS = { isActive: false, isTrial: false, expiresAt: null, willRenew: false };

function createActiveStatus(willRenew) {
  return { isActive: true, isTrial: false, expiresAt: parseLocalTime(EXPIRY), willRenew };
}

async function launchOfflineSubscriber({ willRenew }) {
  const app = await TestApp.launch();
  app.phone.setState({ storeBehavior: 'failing' });
  await app.executeCommand(applyPlusStatus(createActiveStatus(willRenew)));
  return app;
}

function expectPlusToEndAt(app, time) {
  expect(isPlusActive(app.diary.settings, parseLocalTime(time) - 1)).toBe(true);
  expect(isPlusActive(app.diary.settings, parseLocalTime(time))).toBe(false);
}

describe.each([
  { willRenew: true, expectedEnd: LEEWAY_END },
  { willRenew: false, expectedEnd: EXPIRY },
])('with willRenew $willRenew and an unreachable store', ({ willRenew, expectedEnd }) => {
  test(`Plus ends at ${expectedEnd}, also after a restart`, async () => {
    const app = await launchOfflineSubscriber({ willRenew });

    await app.restart();

    expectPlusToEndAt(app, expectedEnd);
  });

  test(`the withoutPlus notice starts at ${expectedEnd}`, async () => {
    const app = await launchOfflineSubscriber({ willRenew });

    const { notices } = app.phone.getState().watchContext;

    const notice = notices.find(({ kind }) => kind === 'withoutPlus');
    expect(notice.startsAt).toBe(parseLocalTime(expectedEnd));
  });
});

test('cancelling the renewal removes the leeway', async () => {
  const app = await launchOfflineSubscriber({ willRenew: true });

  await app.executeCommand(applyPlusStatus(createActiveStatus(false)));

  expectPlusToEndAt(app, EXPIRY);
});

test('an inactive status ends Plus immediately, also within the leeway', async () => {
  const app = await launchOfflineSubscriber({ willRenew: true });
  app.setTime(WITHIN_LEEWAY);

  await app.executeCommand(applyPlusStatus(INACTIVE_STATUS));

  expectPlusToEndAt(app, WITHIN_LEEWAY);
});

test('a watch action made within the leeway is accepted after the renewal has failed', async () => {
  const app = await launchOfflineSubscriber({ willRenew: true });
  const action = {
    version: 1,
    id: 'action-1',
    performedAt: parseLocalTime(WITHIN_LEEWAY),
    kind: 'weight',
    weightTenths: 825,
    weightUnit: 'kg',
  };
  app.setTime('2027-01-20 12:00');
  await app.executeCommand(applyPlusStatus(INACTIVE_STATUS));

  await app.executeCommand(applyWatchMessage({ id: action.id, json: JSON.stringify(action) }));

  expect(app.diary.weights).toMatchObject([{ kg: 82.5 }]);
});

test('deleting all data keeps the leeway', async () => {
  const app = await launchOfflineSubscriber({ willRenew: true });

  await app.executeCommand(clearDiary());

  expectPlusToEndAt(app, LEEWAY_END);
});

test('a backup omits plusRenews', async () => {
  const app = await launchOfflineSubscriber({ willRenew: true });

  const { settings } = JSON.parse(await writeBackup(app.diary, app.now));

  expect(settings).not.toHaveProperty('plusRenews');
});

test("the stand-in's trial ends after exactly 7 days", async () => {
  const app = await TestApp.launch({ time: '2027-01-07 12:00' });
  const { status } = await app.services.billing.startTrial();

  await app.executeCommand(applyPlusStatus(status));

  expectPlusToEndAt(app, '2027-01-14 12:00');
});

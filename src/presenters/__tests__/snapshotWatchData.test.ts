import { updatePreferences } from '@/core/commands/settings';
import { saveWeight } from '@/core/commands/weights';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '@/core/limits';
import { TestApp } from '../../../test/TestApp';

async function publishWatchData({ unitSystem, lastWeightKg }) {
  const app = await TestApp.launch();
  await app.activatePlus();
  await app.executeCommand(updatePreferences({ unitSystem }));
  if (lastWeightKg) await app.executeCommand(saveWeight({ kg: lastWeightKg, measuredAt: app.now }));
  return app.phone.getState().watchContext.watch;
}

test.each([
  ['metric', null, 800],
  ['imperial', null, 1750],
  ['metric', 92.4, 924],
  ['imperial', 92.4, 2037],
])(
  'in %s units with a last weight of %s kg, the crown starts at %d tenths',
  async (unitSystem, lastWeightKg, expectedTenths) => {
    const watchData = await publishWatchData({ unitSystem, lastWeightKg });

    expect(watchData.initialWeightTenths).toBe(expectedTenths);
  },
);

test.each([
  [MIN_WEIGHT_KG, 'minWeightTenths'],
  [MAX_WEIGHT_KG, 'maxWeightTenths'],
])('a last weight of %d kg starts the crown at %s in pounds', async (lastWeightKg, limitName) => {
  const watchData = await publishWatchData({ unitSystem: 'imperial', lastWeightKg });

  expect(watchData.initialWeightTenths).toBe(watchData[limitName]);
});

test.each([
  ['injection', 'Shot day'],
  ['oral', 'Dose day'],
])('the Smart Stack card of an %s medication is titled "%s"', async (route, expectedTitle) => {
  const app = await TestApp.launch();
  await app.activatePlus();

  await app.addMedication({ name: 'Custom', catalogId: null, route });

  expect(app.phone.getState().watchContext.medications[0].shotDayTitle).toBe(expectedTitle);
});

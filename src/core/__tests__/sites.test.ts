import { getSiteUsage } from '../sites';

function followSuggestions(shotCount) {
  const shots = [];
  for (let takenAt = 0; takenAt < shotCount; takenAt++)
    shots.push({ takenAt, site: getSiteUsage(shots).leastRecentSite });
  return shots.map(({ site }) => site);
}

test('eight shots that follow the suggestion use all eight sites', () => {
  expect(new Set(followSuggestions(8)).size).toBe(8);
});

test('the next eight repeat the rotation', () => {
  expect(followSuggestions(16).slice(8)).toEqual(followSuggestions(8));
});

test('a shot without a site does not replace the last site', () => {
  const shots = [
    { takenAt: 1, site: 'thighLeft' },
    { takenAt: 2, site: null },
  ];
  expect(getSiteUsage(shots)).toMatchObject({
    lastSite: 'thighLeft',
    lastUsedAt: { thighLeft: 1 },
  });
});

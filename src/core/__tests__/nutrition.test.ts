import { getDailyTotals } from '../nutrition';

const EMPTY_AMOUNTS = { calories: null, proteinG: null, fiberG: null, waterMl: null };
const ENTRIES = [
  { date: '2027-01-06', calories: 999 },
  { date: '2027-01-07', calories: 300, proteinG: 0.1 },
  { date: '2027-01-07', proteinG: 0.2, waterMl: 250 },
  { date: '2027-01-09', waterMl: 999 },
].map((entry) => ({ ...EMPTY_AMOUNTS, ...entry }));

test("a day's totals cover its own entries, without float error", () => {
  expect(getDailyTotals(ENTRIES, '2027-01-07')).toEqual({
    calories: 300,
    proteinG: 0.3,
    fiberG: 0,
    waterMl: 250,
  });
});

test('a day without entries totals zero', () => {
  expect(getDailyTotals(ENTRIES, '2027-01-08')).toEqual({
    calories: 0,
    proteinG: 0,
    fiberG: 0,
    waterMl: 0,
  });
});

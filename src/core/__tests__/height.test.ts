import { toHeightCm, toImperialHeight } from '../height';

test('no height from 50 to 250 cm has 12 inches', () => {
  const heights = Array.from({ length: 20_001 }, (_, index) => toImperialHeight(50 + index / 100));
  expect(heights.filter(({ inches }) => inches < 0 || inches >= 12)).toEqual([]);
});

test('a height just under 6 ft rounds to 6 ft 0 in', () => {
  expect(toImperialHeight(182.8)).toEqual({ feet: 6, inches: 0 });
});

test('every tenth of an inch from 2 ft to 8 ft comes back as typed', () => {
  const typed = Array.from({ length: 721 }, (_, index) => ({
    feet: 2 + Math.floor(index / 120),
    inches: (index % 120) / 10,
  }));
  expect(typed.map(toHeightCm).map(toImperialHeight)).toEqual(typed);
});

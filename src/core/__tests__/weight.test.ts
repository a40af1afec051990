import { getDistanceFromBand, getWeightBand } from '../maintenance';
import { formatWeightAmount, getWeightRange, parseWeight } from '../weight';

test.each([
  ['lb', 441, 8818],
  ['kg', 200, 4000],
])('every tenth of a %s in range comes back as typed', (unit, minTenths, maxTenths) => {
  const typed = Array.from({ length: maxTenths - minTenths + 1 }, (_, index) =>
    String(minTenths + index).replace(/\d$/, '.$&'),
  );
  const stored = JSON.stringify(typed.map((text) => parseWeight(text, unit).value));
  expect(JSON.parse(stored).map((kg) => formatWeightAmount(kg, unit))).toEqual(typed);
});

test.each(['kg', 'lb'])('two decimals of a %s come back as typed', (unit) => {
  expect(formatWeightAmount(parseWeight('180,25', unit).value, unit, ',')).toBe('180,25');
});

test('a weight from the other unit has one decimal', () => {
  expect(formatWeightAmount(80, 'lb')).toBe('176.4');
});

test.each([
  ['44.0', 'lb'],
  ['881.9', 'lb'],
  ['19.99', 'kg'],
  ['400.01', 'kg'],
])('%s %s is out of range', (text, unit) => {
  expect(parseWeight(text, unit)).toEqual({ ok: false, reason: 'outOfRange' });
});

test('the range is stated in pounds as 44.1 to 881.8', () => {
  expect(getWeightRange('lb')).toEqual({ min: 44.1, max: 881.8 });
});

test.each([
  [72.7, 0.6],
  [72.1, 0],
  [68.1, 0],
  [68, -0.1],
])('%d kg is %d kg from the band around 70.1 kg', (kg, expected) => {
  expect(getDistanceFromBand(kg, getWeightBand(70.1))).toBe(expected);
});

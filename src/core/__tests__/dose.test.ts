import * as fc from 'fast-check';
import { createDose, PROPERTY_SEED } from '../../../test/builders';
import { formatDoseAmount, parseDose } from '../dose';

test.each(['0.25', '0,25', '.25', ',25', ' 0.25 ', '0.250', '00.25', '٠٫٢٥', '۰.۲۵', '０．２５'])(
  '"%s" is 0.25 mg',
  (text) => {
    expect(parseDose(text, 'mg')).toEqual({
      ok: true,
      value: { centimicrograms: 25_000, unit: 'mg' },
    });
  },
);

test.each([
  ['0.125', 'tooManyDecimals'],
  ['0.001', 'tooManyDecimals'],
  ['1,000', 'ambiguousSeparator'],
  ['2.500', 'ambiguousSeparator'],
  ['0', 'tooSmall'],
  ['-1', 'tooSmall'],
  ['101', 'tooLarge'],
  ['100.01', 'tooLarge'],
  ['99999999999999999999', 'tooLarge'],
  [' ', 'empty'],
  ...['1e2', '.', '1.2.3', '1 0', '0x10', 'Infinity', '1mg', '½', '2²', '①', '⒈5'].map((text) => [
    text,
    'malformed',
  ]),
])('"%s" is refused as %s', (text, reason) => {
  expect(parseDose(text, 'mg')).toEqual({ ok: false, reason });
});

test('any text is either refused or has exactly the value that it spells', () => {
  const characterArbitrary = fc.constantFrom(...'000112599..,, +-e²½①\u00a0\n');
  const textArbitrary = fc.oneof(
    fc.string({ unit: characterArbitrary, maxLength: 6 }),
    fc.string(),
  );
  const property = fc.property(textArbitrary, (text) => {
    const result = parseDose(text, 'mg');
    if (!result.ok) return;
    const expected = Number(text.replace(',', '.'));
    expect(formatDoseAmount(result.value)).toBe(String(expected));
    expect(expected >= 0.01 && expected <= 100).toBe(true);
  });
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 10_000 });
});

test('no character other than a decimal digit adds a digit to a dose', () => {
  const characters = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code));
  const misread = characters.filter((character) => {
    const result = parseDose(`1${character}`, 'mg');
    return result.ok && formatDoseAmount(result.value) !== '1' && !/\p{Nd}/u.test(character);
  });
  expect(misread).toEqual([]);
});

test('a whole dose has no separator', () => {
  expect(formatDoseAmount(createDose('100.00'), ',')).toBe('100');
});

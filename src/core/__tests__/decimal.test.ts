import * as fc from 'fast-check';
import { PROPERTY_SEED } from '../../../test/builders';
import { formatDecimal, formatScaledInteger, parseDecimal, parseScaledInteger } from '../decimal';

const OPTIONS = { seed: PROPERTY_SEED, numRuns: 2000 };

test('every safe integer survives formatting and parsing, with a point or a comma', () => {
  const property = fc.property(
    fc.maxSafeInteger(),
    fc.nat(2),
    fc.constantFrom('.', ','),
    (value, scale, decimalSeparator) => {
      const text = formatScaledInteger(value, scale, { decimalSeparator });
      expect(parseScaledInteger(text, scale).value).toBe(value);
    },
  );
  fc.assert(property, OPTIONS);
});

test('arbitrary Unicode yields a safe integer or a reason', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    const result = parseScaledInteger(text, 2);
    expect(result.ok ? Number.isSafeInteger(result.value) : result.reason.length > 0).toBe(true);
  });
  fc.assert(property, OPTIONS);
});

test.each([
  ['-4,5', { ok: true, value: -4.5 }],
  ['−4.5', { ok: true, value: -4.5 }],
  ['-0', { ok: true, value: 0 }],
  ['10.1', { ok: false, reason: 'outOfRange' }],
  ['1.25', { ok: false, reason: 'tooManyDecimals' }],
])('the measurement "%s" parses to %j', (text, expected) => {
  expect(parseDecimal(text, { min: -10, max: 10, fractionDigits: 1 })).toEqual(expected);
});

test.each([
  [0.1 + 0.2, '0.3'],
  [-0.001, '0'],
  [1_000_000, '1000000'],
])('the measurement %d reads "%s"', (value, expected) => {
  expect(formatDecimal(value, 2)).toBe(expected);
});

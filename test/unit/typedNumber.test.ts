import fc from 'fast-check';

import { formatTypedNumber, parseTypedNumber } from '@/domain/records/typedNumber';

describe.each(['.', ','] as const)('with the decimal separator "%s"', (separator) => {
  it.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    ['1 234,5', 1234.5],
    ['1\u202f234', 1234],
    ['−1', -1],
    ['１２', 12],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1,234,567', 1234567],
    ["1'234.50", 1234.5],
    ['12,34,567', 1234567],
    ['0,125', 0.125],
    ['1.234,567', 1234.567],
    ['.5', 0.5],
    ['5.', 5],
    [' 7 ', 7],
    ['-$20', -20],
    ['20 €', 20],
    ['-0', 0],
    ['', null],
  ])('reads %j as %s', (text, expected) => {
    expect(parseTypedNumber(text, separator)).toEqual({ value: expected, error: null });
  });

  it.each(['12,5,3', '1 2', '1.2.3', 'abc', '-', '1e5', '0x10', '--1', '1,23.4'])(
    'refuses %j',
    (text) => {
      expect(parseTypedNumber(text, separator).error).toEqual({ code: 'not-a-number' });
    }
  );

  it('refuses more digits than a number can hold', () => {
    expect(parseTypedNumber('12345678901234567', separator).error).toEqual({
      code: 'too-many-digits',
    });
  });

  it('reads back every number that it formats', () => {
    const decimalArbitrary = fc
      .tuple(fc.integer(), fc.integer({ min: 0, max: 9 }))
      .map(([digits, scale]) => Number(`${digits}e-${scale}`));

    fc.assert(
      fc.property(decimalArbitrary, (value) => {
        expect(parseTypedNumber(formatTypedNumber(value, separator), separator).value).toBe(value);
      }),
      { seed: 1, numRuns: 2000 }
    );
  });
});

it.each([
  ['.', 1234],
  [',', 1.234],
] as const)('reads the ambiguous 1,234 with the separator "%s" as %s', (separator, expected) => {
  expect(parseTypedNumber('1,234', separator).value).toBe(expected);
});

import { MAX_SIGNIFICANT_DIGITS } from '../limits';
import type { ValueError } from './validateValue';

export type DecimalSeparator = '.' | ',';
export type ParseResult<Value> = { value: Value; error: null } | { value: null; error: ValueError };

const UNIT_SYMBOLS = /^(-?)[$€£¥₩₹]\s*|\s*[$€£¥₩₹%]$/g;
const MINUS_SIGNS = /[−–ー]/g;
/** Digits in groups of three, or in the Indian grouping 12,34,567, with one kind of separator. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,\s'’])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;

/**
 * Parses a number as people type it; blank text is `null`. Either "." or "," can mark decimals:
 * `localeSeparator` decides only the ambiguous form `1,234`.
 */
export function parseTypedNumber(
  text: string,
  localeSeparator: DecimalSeparator
): ParseResult<number | null> {
  if (text.trim() === '') return { value: null, error: null };

  const signedText = text
    .normalize('NFKC')
    .trim()
    .replace(MINUS_SIGNS, '-')
    .replace(UNIT_SYMBOLS, '$1');
  const [integerPart, fraction] = splitAtDecimalSeparator(
    signedText.replace(/^[+-]\s*/, ''),
    localeSeparator
  );
  const integer = GROUPED_INTEGER.test(integerPart) ? integerPart.replace(/\D/g, '') : integerPart;
  const digits = integer + fraction;
  if (!/^\d+$/.test(digits)) return { value: null, error: { code: 'not-a-number' } };

  const significantDigits = (integer + fraction.replace(/0+$/, '')).replace(/^0+/, '');
  if (significantDigits.length > MAX_SIGNIFICANT_DIGITS) {
    return { value: null, error: { code: 'too-many-digits' } };
  }
  const magnitude = Number(`${integer}.${fraction}`);
  return {
    value: signedText.startsWith('-') && magnitude > 0 ? -magnitude : magnitude,
    error: null,
  };
}

function splitAtDecimalSeparator(
  text: string,
  localeSeparator: DecimalSeparator
): [string, string] {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const separator = text.charAt(index);
  const isRepeated = text.indexOf(separator) !== index;
  const isGroupSeparator =
    isRepeated || (separator !== localeSeparator && GROUPED_INTEGER.test(text));
  return index === -1 || isGroupSeparator
    ? [text, '']
    : [text.slice(0, index), text.slice(index + 1)];
}

/** Removes binary floating-point error, as Excel does by keeping 15 significant digits. */
export function roundToSignificantDigits(value: number): number {
  return Number(value.toPrecision(MAX_SIGNIFICANT_DIGITS));
}

const plainNumberFormat = new Intl.NumberFormat('en-US', {
  useGrouping: false,
  maximumFractionDigits: 20,
});

/** Returns editable text that `parseTypedNumber` reads back as `value`. */
export function formatTypedNumber(value: number | undefined, separator: DecimalSeparator): string {
  if (value === undefined) return '';
  const roundedValue = roundToSignificantDigits(value);
  const text = String(roundedValue);
  return (text.includes('e') ? plainNumberFormat.format(roundedValue) : text).replace(
    '.',
    separator
  );
}

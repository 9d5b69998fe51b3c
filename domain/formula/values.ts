import { parseNumber, parseTime } from 'numfmt';

import { roundToSignificantDigits } from '../records/typedNumber';

export type FormulaErrorCode =
  'division-by-zero' | 'invalid-number' | 'invalid-value' | 'circular' | 'unsupported';

/** The result of a formula that has no value, like Excel's `#DIV/0!`. It propagates by `throw`. */
export class FormulaError extends Error {
  constructor(readonly code: FormulaErrorCode) {
    super(`formula evaluation failed: ${code}`);
  }
}

/** Shared instances, because capturing a stack trace for every failing cell is slow. */
export const FORMULA_ERRORS = {
  divisionByZero: new FormulaError('division-by-zero'),
  invalidNumber: new FormulaError('invalid-number'),
  invalidValue: new FormulaError('invalid-value'),
  circular: new FormulaError('circular'),
  unsupported: new FormulaError('unsupported'),
};

/** `null` is an empty cell. */
export type CellValue = number | string | boolean | null;
export type CellResult = CellValue | FormulaError;

export function convertToNumber(value: CellValue): number {
  if (typeof value === 'number') return value;
  if (typeof value !== 'string') return Number(value);
  const parsed = parseNumber(value.trim()) ?? parseTime(value.trim());
  if (!parsed) throw FORMULA_ERRORS.invalidValue;
  return Number(parsed.value);
}

/** Returns the boolean that `text` spells, or `null`. */
export function parseBoolean(text: string): boolean | null {
  const upperCaseText = text.toUpperCase();
  return upperCaseText === 'TRUE' || upperCaseText === 'FALSE' ? upperCaseText === 'TRUE' : null;
}

export function convertToBoolean(value: CellValue): boolean {
  const result = typeof value === 'string' ? parseBoolean(value) : Boolean(value);
  if (result === null) throw FORMULA_ERRORS.invalidValue;
  return result;
}

/** Throws on NaN and overflow, and turns -0 into 0. */
export function requireFinite(value: number): number {
  if (!Number.isFinite(value)) throw FORMULA_ERRORS.invalidNumber;
  return value === 0 ? 0 : value;
}

const TYPE_ORDER = ['number', 'string', 'boolean'];
const textCollator = new Intl.Collator('en', { sensitivity: 'accent' });

/** Orders values as Excel does: numbers, then text (ignoring case), then booleans. */
export function compareValues(leftValue: CellValue, rightValue: CellValue): number {
  const left = leftValue ?? getEmptyEquivalent(rightValue);
  const right = rightValue ?? getEmptyEquivalent(leftValue);
  if (left === right) return 0;
  if (typeof left !== typeof right) {
    return TYPE_ORDER.indexOf(typeof left) - TYPE_ORDER.indexOf(typeof right);
  }
  if (typeof left === 'string') return textCollator.compare(left, String(right));
  return roundToSignificantDigits(Number(left)) - roundToSignificantDigits(Number(right));
}

/** Returns the value that an empty cell has in a comparison with `other`. */
function getEmptyEquivalent(other: CellValue): NonNullable<CellValue> {
  if (typeof other === 'string') return '';
  return typeof other === 'boolean' ? false : 0;
}

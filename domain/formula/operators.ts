import {
  type CellValue,
  compareValues,
  convertToNumber,
  FORMULA_ERRORS,
  requireFinite,
} from './values';

type UnaryOperator = (operand: CellValue) => CellValue;
type BinaryOperator = (left: CellValue, right: CellValue) => CellValue;

/** A sum this small relative to its operands is floating-point error, which Excel shows as 0. */
const CANCELLATION_THRESHOLD = 1e-15;

export function addNumbers(left: number, right: number): number {
  const sum = left + right;
  return Math.abs(sum) < Math.abs(left) * CANCELLATION_THRESHOLD ? 0 : sum;
}

export function divideNumbers(dividend: number, divisor: number): number {
  if (divisor === 0) throw FORMULA_ERRORS.divisionByZero;
  return dividend / divisor;
}

function raiseToPower(base: number, exponent: number): number {
  if (base === 0 && exponent === 0) throw FORMULA_ERRORS.invalidNumber;
  if (base === 0 && exponent < 0) throw FORMULA_ERRORS.divisionByZero;
  return base ** exponent;
}

function createArithmeticOperator(
  calculate: (left: number, right: number) => number
): BinaryOperator {
  return (left, right) => requireFinite(calculate(convertToNumber(left), convertToNumber(right)));
}

export const UNARY_OPERATORS: Partial<Record<string, UnaryOperator>> = {
  '+': (operand) => operand,
  '-': (operand) => requireFinite(-convertToNumber(operand)),
  '%': (operand) => convertToNumber(operand) / 100,
};

export const COMPARISON_OPERATORS: Partial<Record<string, BinaryOperator>> = {
  '=': (left, right) => compareValues(left, right) === 0,
  '<>': (left, right) => compareValues(left, right) !== 0,
  '<': (left, right) => compareValues(left, right) < 0,
  '<=': (left, right) => compareValues(left, right) <= 0,
  '>': (left, right) => compareValues(left, right) > 0,
  '>=': (left, right) => compareValues(left, right) >= 0,
};

export const BINARY_OPERATORS: Partial<Record<string, BinaryOperator>> = {
  '+': createArithmeticOperator((left, right) => left + right),
  '-': createArithmeticOperator((left, right) => left - right),
  '*': createArithmeticOperator((left, right) => left * right),
  '/': createArithmeticOperator(divideNumbers),
  '^': createArithmeticOperator(raiseToPower),
  ...COMPARISON_OPERATORS,
};

/** Excel corrects a result that is nearly zero only in the last operation of a formula. */
export const FINAL_BINARY_OPERATORS: typeof BINARY_OPERATORS = {
  ...BINARY_OPERATORS,
  '+': createArithmeticOperator(addNumbers),
  '-': createArithmeticOperator((left, right) => addNumbers(left, -right)),
};

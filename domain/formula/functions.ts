import { roundToSignificantDigits } from '../records/typedNumber';
import { addNumbers, divideNumbers } from './operators';
import {
  type CellResult,
  type CellValue,
  convertToBoolean,
  convertToNumber,
  FORMULA_ERRORS,
  parseBoolean,
  requireFinite,
} from './values';

/** The results computed so far, by cell address. */
export type CellResults = ReadonlyMap<string, CellResult>;

/** A compiled expression. */
export interface Operand {
  getValue: (results: CellResults) => CellValue;
  /** Present on a reference, whose cells aggregates treat differently from a literal. */
  getCellValues?: (results: CellResults) => CellValue[];
}

interface FormulaFunction {
  minArgumentCount: number;
  maxArgumentCount: number;
  acceptsRanges: boolean;
  evaluate: (operands: Operand[], results: CellResults) => CellValue;
}

/** Referenced cells count only if they hold a number; other arguments are converted. */
function collectNumbers(operands: Operand[], results: CellResults): number[] {
  return operands.flatMap(({ getValue, getCellValues }) =>
    getCellValues
      ? getCellValues(results).filter((value) => typeof value === 'number')
      : convertToNumber(getValue(results))
  );
}

/** Empty cells and text are skipped, except a literal "TRUE" or "FALSE". */
function collectBooleans(operands: Operand[], results: CellResults): boolean[] {
  const booleans = operands.flatMap(({ getValue, getCellValues }) => {
    if (getCellValues) {
      return getCellValues(results)
        .filter((value) => value !== null && typeof value !== 'string')
        .map(Boolean);
    }
    const value = getValue(results);
    return typeof value === 'string' ? (parseBoolean(value) ?? []) : Boolean(value);
  });
  if (booleans.length === 0) throw FORMULA_ERRORS.invalidValue;
  return booleans;
}

function createAggregate<Value>(
  collect: (operands: Operand[], results: CellResults) => Value[],
  reduce: (values: Value[]) => CellValue
): FormulaFunction {
  return {
    minArgumentCount: 1,
    maxArgumentCount: Infinity,
    acceptsRanges: true,
    evaluate: (operands, results) => reduce(collect(operands, results)),
  };
}

function createConstant(value: boolean): FormulaFunction {
  return { minArgumentCount: 0, maxArgumentCount: 0, acceptsRanges: false, evaluate: () => value };
}

function sumNumbers(numbers: number[]): number {
  return requireFinite(numbers.reduce(addNumbers, 0));
}

function findExtreme(numbers: number[], select: (left: number, right: number) => number): number {
  return numbers.reduce((extreme, number) => select(extreme, number), numbers[0] ?? 0);
}

/** Rounds the decimal value half away from zero, so that 1.005 becomes 1.01. */
export function roundNumber(value: number, decimals: number): number {
  const scale = 10 ** Math.trunc(decimals);
  const scaledValue = Math.abs(value) * scale;
  if (!Number.isFinite(scaledValue)) return value;
  const roundedValue = Math.round(roundToSignificantDigits(scaledValue));
  return roundedValue === 0 ? 0 : Math.sign(value) * roundToSignificantDigits(roundedValue / scale);
}

function getArgument(operand: Operand | undefined, results: CellResults): CellValue {
  return operand ? operand.getValue(results) : false;
}

export const FORMULA_FUNCTIONS: Partial<Record<string, FormulaFunction>> = {
  SUM: createAggregate(collectNumbers, sumNumbers),
  MIN: createAggregate(collectNumbers, (numbers) => findExtreme(numbers, Math.min)),
  MAX: createAggregate(collectNumbers, (numbers) => findExtreme(numbers, Math.max)),
  AVERAGE: createAggregate(collectNumbers, (numbers) =>
    divideNumbers(sumNumbers(numbers), numbers.length)
  ),
  AND: createAggregate(collectBooleans, (booleans) => booleans.every(Boolean)),
  OR: createAggregate(collectBooleans, (booleans) => booleans.some(Boolean)),
  ROUND: {
    minArgumentCount: 2,
    maxArgumentCount: 2,
    acceptsRanges: false,
    evaluate: ([value, decimals], results) =>
      requireFinite(
        roundNumber(
          convertToNumber(getArgument(value, results)),
          convertToNumber(getArgument(decimals, results))
        )
      ),
  },
  IF: {
    minArgumentCount: 2,
    maxArgumentCount: 3,
    acceptsRanges: false,
    evaluate: ([condition, whenTrue, whenFalse], results) =>
      getArgument(
        convertToBoolean(getArgument(condition, results)) ? whenTrue : whenFalse,
        results
      ),
  },
  // LibreOffice writes the boolean literals as calls.
  TRUE: createConstant(true),
  FALSE: createConstant(false),
};

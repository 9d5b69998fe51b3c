import { getFormatInfo } from 'numfmt';

import { getOutputFormat } from '../calculator/numberFormat';
import type {
  Calculator,
  CalculatorInput,
  CalculatorOutput,
  HiddenCell,
} from '../definition/schema';
import { isExternalReference } from '../formula/addresses';
import { formatLiteral, listReferences } from '../formula/inspect';
import { MAX_SIGNIFICANT_DIGITS } from '../limits';
import type { Review } from './review';
import type { CellRole, Sheet, SheetCell } from './sheet';

/** Builds a calculator from the cells of `review` on which an output depends. */
export function buildCalculator(
  review: Review,
  { key, name }: Pick<Calculator, 'key' | 'name'>
): Calculator {
  const { sheet, usedAddresses } = review;
  const hiddenCells = [
    ...sheet.cells.filter(({ role }) => role === 'hidden').map(buildHiddenCell),
    ...sheet.externalCells,
  ];
  return {
    key,
    name,
    inputs: review.inputs.map(buildInput),
    outputs: review.outputs.map(buildOutput),
    hiddenCells: hiddenCells.filter(({ cell }) => usedAddresses.has(cell)),
    isImported: true,
  };
}

export function buildInput({
  cell,
  label,
  numberFormat,
  required,
  options,
  min,
  max,
  value,
}: SheetCell): CalculatorInput {
  return {
    cell,
    label,
    numberFormat,
    type: options ? 'choice' : 'number',
    required,
    options,
    min,
    max,
    defaultValue: value,
  };
}

function buildOutput({
  cell,
  label,
  numberFormat = 'General',
  expression,
  value,
}: SheetCell): CalculatorOutput {
  const { type, maxDecimals } = getFormatInfo(numberFormat);
  const hasFixedDecimals = type !== 'fraction' && type !== 'scientific';
  const decimals = Math.min(hasFixedDecimals ? maxDecimals : Infinity, MAX_SIGNIFICANT_DIGITS);
  return { cell, label, numberFormat, decimals, expression: expression ?? formatLiteral(value) };
}

export function buildHiddenCell({
  cell,
  label,
  numberFormat,
  expression,
  value,
}: SheetCell): HiddenCell {
  return { cell, label, numberFormat, ...(expression === undefined ? { value } : { expression }) };
}

/** Converts a calculator back to a sheet, so that its review can be reopened. */
export function convertToSheet({ name, inputs, outputs, hiddenCells = [] }: Calculator): Sheet {
  const isExternal = ({ cell }: HiddenCell): boolean => isExternalReference(cell);
  const inputCells = inputs.map(
    ({ type, fieldKey, defaultValue = null, ...settings }): SheetCell => ({
      ...settings,
      role: 'input',
      value: defaultValue,
      references: [],
    })
  );
  return {
    name,
    isTooLarge: false,
    cells: [
      ...inputCells,
      ...outputs.map((output) =>
        convertToSheetCell({ ...output, numberFormat: getOutputFormat(output) }, 'output')
      ),
      ...hiddenCells
        .filter((cell) => !isExternal(cell))
        .map((cell) => convertToSheetCell(cell, 'hidden')),
    ],
    externalCells: hiddenCells
      .filter(isExternal)
      .map(({ cell, value = null }) => ({ cell, value })),
    mainCell: outputs[0]?.cell ?? null,
  };
}

function convertToSheetCell(
  { cell, label = cell, numberFormat, expression, value = null }: HiddenCell,
  role: CellRole
): SheetCell {
  const references = expression === undefined ? [] : listReferences(expression);
  return {
    cell,
    label,
    numberFormat,
    expression,
    value,
    role,
    references,
    required: expression !== undefined || value !== null,
  };
}

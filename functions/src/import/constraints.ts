import { tokenize } from '@borgar/fx';

import { formatInputText } from '@/domain/calculator/inputText';
import { getNumberKind } from '@/domain/calculator/numberFormat';
import { removeDuplicates } from '@/domain/collections';
import { isInRange, parseAddress, parseReference } from '@/domain/formula/addresses';
import { formatLiteral } from '@/domain/formula/inspect';
import { type CellValue, FormulaError } from '@/domain/formula/values';
import type { SheetCell } from '@/domain/import/sheet';
import { MAX_LABEL_LENGTH, MAX_OPTION_COUNT } from '@/domain/limits';

import { normalizeFormula } from './normalizeFormula';
import { type DataValidation, findWorksheet, type Workbook, type Worksheet } from './workbook';

type Constraints = Partial<Pick<SheetCell, 'options' | 'min' | 'max' | 'required'>>;

interface ConstraintSource {
  workbook: Workbook;
  sheet: Worksheet;
  /** The formulas that read the cell. */
  dependentExpressions: string[];
}

/** Returns the choices or limits of a constant, from its data validation and from its use. */
export function findConstraints(cell: SheetCell, source: ConstraintSource): Constraints {
  const { row, column } = parseAddress(cell.cell);
  const validation = source.sheet.validations.find(({ ranges }) =>
    ranges.some((range) => isInRange(range, row, column))
  );
  if (validation?.type === 'whole' || validation?.type === 'decimal') return getLimits(validation);

  const listedValues = validation?.type === 'list' ? readListValues(validation, source) : [];
  if (listedValues.length > 0) return buildOptions(cell, listedValues);
  if (typeof cell.value === 'boolean') return buildOptions(cell, [true, false]);
  if (typeof cell.value === 'number') return {};
  // An empty choice stands for every text that the formulas do not name.
  const comparedTexts = source.dependentExpressions.flatMap((expression) =>
    findComparedTexts(cell.cell, expression)
  );
  return { ...buildOptions(cell, comparedTexts), required: false };
}

function getLimits({ type, operator, formulas }: DataValidation): Constraints {
  // A limit that is a formula can change with the inputs, so only a literal one is kept.
  const [first, second] = formulas.map((formula) =>
    formula !== '' && Number.isFinite(Number(formula)) ? Number(formula) : undefined
  );
  if (operator === 'between') return { min: first, max: second };
  if (first === undefined) return {};

  const exclusiveOffset = type === 'whole' && !operator.endsWith('OrEqual') ? 1 : 0;
  if (operator.startsWith('greaterThan')) return { min: first + exclusiveOffset };
  return operator.startsWith('lessThan') ? { max: first - exclusiveOffset } : {};
}

function readListValues(
  { formulas: [formula = ''] }: DataValidation,
  { workbook, sheet }: ConstraintSource
): CellValue[] {
  if (formula.startsWith('"')) return unquoteText(formula).split(',');

  const range = parseReference(normalizeFormula(formula, workbook, sheet), sheet.key);
  const listSheet = range && findWorksheet(workbook, range.sheet);
  if (!listSheet) return [];
  return listSheet.resolveRange({ ...range, sheet: '' }).map((address) => {
    const value = listSheet.cells.get(address)?.value ?? null;
    return value instanceof FormulaError ? null : value;
  });
}

/** Returns "Yes" for the formula `IF(B2="Yes",1,0)` and the address B2. */
function findComparedTexts(address: string, expression: string): string[] {
  const tokens = tokenize(expression)
    .map(({ value }) => value.trim())
    .filter(Boolean);
  return tokens.flatMap((token, index) => {
    const [operator = '', operand = ''] = tokens.slice(index + 1);
    const isComparison = token.replaceAll('$', '') === address && ['=', '<>'].includes(operator);
    return isComparison && operand.startsWith('"') ? unquoteText(operand) : [];
  });
}

function unquoteText(literal: string): string {
  return literal.slice(1, -1).replaceAll('""', '"');
}

/** Converts `values` to options, and adds the cell's own value if they lack it. */
function buildOptions({ value, numberFormat }: SheetCell, values: CellValue[]): Constraints {
  const listedOptions = values
    .map((listedValue) => formatOption(listedValue, numberFormat))
    .filter(Boolean);
  if (listedOptions.length === 0) return {};

  const currentOption =
    formatInputText({ options: listedOptions }, value, '.') || formatOption(value, numberFormat);
  const options = removeDuplicates([...listedOptions, currentOption]).filter(Boolean);
  const isWithinLimits =
    options.length <= MAX_OPTION_COUNT && options.every(({ length }) => length <= MAX_LABEL_LENGTH);
  return isWithinLimits ? { options } : {};
}

function formatOption(value: CellValue, numberFormat: string | undefined): string {
  if (value === null || typeof value === 'string') return value?.trim() ?? '';
  const isPercent = typeof value === 'number' && getNumberKind(numberFormat) === 'percent';
  return isPercent ? `${formatInputText({ numberFormat }, value, '.')}%` : formatLiteral(value);
}

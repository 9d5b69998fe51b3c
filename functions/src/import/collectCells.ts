import { parseNumber } from 'numfmt';

import { removeDuplicates } from '@/domain/collections';
import {
  type CellRange,
  getCellCount,
  isInRange,
  listAddresses,
  parseAddress,
  parseReference,
} from '@/domain/formula/addresses';
import { listReferences } from '@/domain/formula/inspect';
import { compileProgram } from '@/domain/formula/program';
import { FormulaError } from '@/domain/formula/values';
import type { SheetCell } from '@/domain/import/sheet';

import { LabelFinder } from './labels';
import { normalizeFormula } from './normalizeFormula';
import { hasContent, type Workbook, type Worksheet } from './workbook';

/** The empty cells of a range up to this size can be blanks that the user is meant to fill in. */
const MAX_FORM_RANGE_SIZE = 24;

/** Returns the formula cells of `sheet`, each with the reason if it is not supported. */
export function collectFormulaCells(workbook: Workbook, sheet: Worksheet): SheetCell[] {
  const cells: SheetCell[] = [];
  for (const [address, { formula, numberFormat }] of sheet.cells) {
    if (formula === undefined) continue;
    const expression = normalizeFormula(formula, workbook, sheet);
    cells.push({
      cell: address,
      label: address,
      role: 'hidden',
      value: null,
      required: true,
      expression,
      references: listReferences(expression),
      numberFormat,
    });
  }
  const { problems } = compileProgram(cells);
  return cells.map((cell) => ({
    ...cell,
    problem: problems.get(cell.cell) ?? findStorageProblem(sheet, cell.cell),
  }));
}

/** Returns the constants and empty cells on `sheet` that `formulaCells` read. */
export function collectConstantCells(sheet: Worksheet, formulaCells: SheetCell[]): SheetCell[] {
  const supportedRanges = listLocalRanges(formulaCells.filter(({ problem }) => !problem));
  // The table of a lookup is of no use, but its other arguments explain what the cell depends on.
  const otherRanges = listLocalRanges(formulaCells).filter((range) => getCellCount(range) === 1);
  const addresses = removeDuplicates(
    [...supportedRanges, ...otherRanges].flatMap((range) => listRelevantAddresses(sheet, range))
  );
  return addresses
    .filter((address) => sheet.cells.get(address)?.formula === undefined)
    .map((address) => buildConstantCell(sheet, address));
}

function listLocalRanges(cells: SheetCell[]): CellRange[] {
  return removeDuplicates(cells.flatMap(({ references }) => references))
    .flatMap((reference) => parseReference(reference) ?? [])
    .filter(({ sheet }) => sheet === '');
}

/** Aggregates skip text, so a range contributes its other values and its blanks to fill in. */
function listRelevantAddresses(sheet: Worksheet, range: CellRange): string[] {
  const cellCount = getCellCount(range);
  if (cellCount === 1) return listAddresses(range);

  const valueAddresses = sheet.resolveRange(range).filter((address) => {
    const cell = sheet.cells.get(address);
    return cell?.formula !== undefined || typeof cell?.value !== 'string';
  });
  if (cellCount > MAX_FORM_RANGE_SIZE) return valueAddresses;

  const labelFinder = new LabelFinder(sheet, new Set());
  const blankAddresses = listAddresses(range)
    .filter((address) => !hasContent(sheet.cells.get(address)))
    .filter((address) => !isCoveredByMerge(sheet, address))
    .filter(
      (address) => valueAddresses.length === 0 || labelFinder.findRowLabel(address) !== undefined
    );
  return [...valueAddresses, ...blankAddresses];
}

function isCoveredByMerge({ mergedRanges }: Worksheet, address: string): boolean {
  const { row, column } = parseAddress(address);
  return mergedRanges.some(
    (range) => isInRange(range, row, column) && (row !== range.top || column !== range.left)
  );
}

function buildConstantCell(sheet: Worksheet, address: string): SheetCell {
  const { value: storedValue = null, numberFormat } = sheet.cells.get(address) ?? {};
  const problem = findStorageProblem(sheet, address);
  const value = problem || storedValue instanceof FormulaError ? null : storedValue;
  return {
    cell: address,
    label: address,
    role: 'hidden',
    value,
    required: storedValue !== null,
    references: [],
    numberFormat,
    problem,
  };
}

function findStorageProblem(sheet: Worksheet, address: string): SheetCell['problem'] {
  const cell = sheet.cells.get(address);
  if (cell?.isArrayPart) return { kind: 'array-formula', detail: address };
  return cell?.formula === undefined && cell?.value instanceof FormulaError
    ? { kind: 'error-value', detail: address }
    : undefined;
}

/** Converts a number stored as text, if every formula that reads it would convert it anyway. */
export function convertNumericText(cell: SheetCell, dependentExpressions: string[]): SheetCell {
  const parsed = typeof cell.value === 'string' ? parseNumber(cell.value.trim()) : null;
  const distinguishesText = /[=<>]|\b(SUM|MIN|MAX|AVERAGE|AND|OR|IF)\(/i;
  if (!parsed || dependentExpressions.some((expression) => distinguishesText.test(expression))) {
    return cell;
  }
  const numberFormat = String(cell.value).includes('%') ? '0.##%' : cell.numberFormat;
  return { ...cell, value: parsed.value, numberFormat };
}

import { translateFormulaToR1C1 } from '@borgar/fx';

import { groupByKey } from '@/domain/collections';
import { parseAddress } from '@/domain/formula/addresses';
import { canYieldText } from '@/domain/formula/inspect';
import { findReachableNodes } from '@/domain/graph';
import type { SheetGraph } from '@/domain/import/review';
import type { Sheet, SheetCell } from '@/domain/import/sheet';
import { MAX_VISIBLE_CELL_COUNT } from '@/domain/limits';

import type { Worksheet } from './workbook';

/** A column with this many copies of one formula is a filled-down run. */
const MIN_FILLED_RUN_LENGTH = 6;
/** A column with this many adjacent constants is a table of data rather than a form. */
const MIN_TABLE_LENGTH = 25;
const MAX_DEFAULT_OUTPUT_COUNT = 30;

/** Chooses which cells start as inputs and outputs, and the main result. The rest are hidden. */
export function assignDefaultRoles(
  cells: SheetCell[],
  graph: SheetGraph,
  sheet: Worksheet
): Pick<Sheet, 'cells' | 'mainCell'> {
  const constants = cells.filter(({ expression, problem }) => expression === undefined && !problem);
  const editableCells = constants.filter(
    ({ value, options }) => options !== undefined || typeof value !== 'string'
  );
  const tableCells = findColumnRuns(editableCells, () => 'constant', MIN_TABLE_LENGTH);
  const inputCandidates = editableCells.filter((cell) => !tableCells.has(cell));

  const outputs = rankOutputs(cells, inputCandidates, graph, sheet).slice(
    0,
    MAX_DEFAULT_OUTPUT_COUNT
  );
  const inputs = inputCandidates.slice(0, MAX_VISIBLE_CELL_COUNT - outputs.length);
  const roles = new Map<SheetCell, SheetCell['role']>();
  for (const input of inputs) roles.set(input, 'input');
  for (const output of outputs) roles.set(output, 'output');
  return {
    cells: cells.map((cell) => ({ ...cell, role: roles.get(cell) ?? 'hidden' })),
    mainCell: outputs[0]?.cell ?? null,
  };
}

/** Orders the formulas worth showing: final before intermediate, then by how much they combine. */
function rankOutputs(
  cells: SheetCell[],
  inputs: SheetCell[],
  graph: SheetGraph,
  sheet: Worksheet
): SheetCell[] {
  const formulas = cells.filter(({ expression }) => expression !== undefined);
  const filledCells = findColumnRuns(
    formulas,
    ({ expression = '', cell }) => translateFormulaToR1C1(expression, cell),
    MIN_FILLED_RUN_LENGTH
  );
  const variableAddresses = findReachableNodes(
    inputs.map(({ cell }) => cell),
    (address) => graph.dependents.get(address) ?? []
  );
  const textAddresses = new Set(
    formulas.filter((cell) => yieldsText(cell, sheet)).map(({ cell }) => cell)
  );
  const hasTextResult = (address: string): boolean => textAddresses.has(address);

  // Text that no input changes is a caption, such as a title copied from another sheet.
  const candidates = formulas.filter(
    (cell) =>
      !filledCells.has(cell) && (variableAddresses.has(cell.cell) || !hasTextResult(cell.cell))
  );
  if (candidates.length === 0) return formulas.slice(-1);

  return candidates
    .map((cell, index) => ({
      cell,
      index,
      isFinalNumber:
        !hasTextResult(cell.cell) && (graph.dependents.get(cell.cell) ?? []).every(hasTextResult),
      precedentCount: findReachableNodes(
        [cell.cell],
        (address) => graph.precedents.get(address) ?? []
      ).size,
    }))
    .sort(
      (first, second) =>
        Number(second.isFinalNumber) - Number(first.isFinalNumber) ||
        second.precedentCount - first.precedentCount ||
        second.index - first.index
    )
    .map(({ cell }) => cell);
}

/** Judges by the stored result, or by the formula if that result is missing or empty. */
function yieldsText({ cell, expression = '', problem }: SheetCell, sheet: Worksheet): boolean {
  const storedResult = sheet.cells.get(cell)?.value ?? '';
  return storedResult === ''
    ? !problem && canYieldText(expression)
    : typeof storedResult === 'string';
}

/** Returns the cells in vertical runs of at least `minLength` cells with the same signature. */
function findColumnRuns(
  cells: SheetCell[],
  getSignature: (cell: SheetCell) => string,
  minLength: number
): Set<SheetCell> {
  const runCells = new Set<SheetCell>();
  const columns = groupByKey(
    cells,
    (cell) => `${parseAddress(cell.cell).column}/${getSignature(cell)}`
  );
  for (const columnCells of columns.values()) {
    // The cells are in row order, so row minus index is constant within a run.
    const runs = groupByKey(
      columnCells.entries(),
      ([index, { cell }]) => parseAddress(cell).row - index
    );
    for (const run of runs.values()) {
      if (run.length >= minLength) run.forEach(([, cell]) => runCells.add(cell));
    }
  }
  return runCells;
}

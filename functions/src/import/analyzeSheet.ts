import { groupByKey, removeDuplicates } from '@/domain/collections';
import { isExternalReference, parseAddress } from '@/domain/formula/addresses';
import { buildHiddenCell } from '@/domain/import/calculator';
import { buildSheetGraph, type SheetGraph } from '@/domain/import/review';
import type { Sheet, SheetCell } from '@/domain/import/sheet';
import { MAX_CALCULATOR_CELL_COUNT, MAX_DEFINITION_BYTES } from '@/domain/limits';
import { getJsonByteCount } from '@/domain/size';

import { collectConstantCells, collectFormulaCells, convertNumericText } from './collectCells';
import { findConstraints } from './constraints';
import { assignDefaultRoles } from './defaultRoles';
import { resolveExternalCells } from './externalCells';
import { LabelFinder } from './labels';
import type { Workbook, Worksheet } from './workbook';

/** Leaves room in the definition for the settings of visible cells and the linked entity type. */
const MAX_CELL_BYTES = MAX_DEFINITION_BYTES * 0.9;

/** Turns a worksheet into the cells of a calculator, with default labels, limits and roles. */
export function analyzeSheet(workbook: Workbook, sheet: Worksheet): Sheet {
  const oversizedSheet: Sheet = {
    name: sheet.name,
    isTooLarge: true,
    cells: [],
    externalCells: [],
    mainCell: null,
  };
  if (
    [...sheet.cells.values()].filter(({ formula }) => formula).length > MAX_CALCULATOR_CELL_COUNT
  ) {
    return oversizedSheet;
  }

  const formulaCells = collectFormulaCells(workbook, sheet);
  const localCells = [...formulaCells, ...collectConstantCells(sheet, formulaCells)];
  if (localCells.length > MAX_CALCULATOR_CELL_COUNT) return oversizedSheet;

  const { cells, externalCells } = attachExternalCells(workbook, sheet, sortByPosition(localCells));
  if (cells.length + externalCells.length > MAX_CALCULATOR_CELL_COUNT) return oversizedSheet;

  const graph = buildSheetGraph({ cells, externalCells });
  const defaults = assignDefaultRoles(addConstraints(workbook, sheet, cells, graph), graph, sheet);
  const describedCells = addLabels(sheet, defaults.cells);
  if (getJsonByteCount([describedCells.map(buildHiddenCell), externalCells]) > MAX_CELL_BYTES) {
    return oversizedSheet;
  }

  return {
    name: sheet.name,
    isTooLarge: false,
    externalCells,
    cells: describedCells,
    mainCell: defaults.mainCell,
  };
}

function sortByPosition(cells: SheetCell[]): SheetCell[] {
  return cells
    .map((cell) => ({ cell, ...parseAddress(cell.cell) }))
    .sort((first, second) => first.row - second.row || first.column - second.column)
    .map(({ cell }) => cell);
}

function attachExternalCells(
  workbook: Workbook,
  sheet: Worksheet,
  cells: SheetCell[]
): Pick<Sheet, 'cells' | 'externalCells'> {
  const references = removeDuplicates(
    cells.flatMap((cell) => (cell.problem ? [] : cell.references))
  );
  const externalReferences = references.filter(isExternalReference);
  const { values, problems } = resolveExternalCells(
    workbook,
    sheet,
    externalReferences,
    cells.map(({ cell }) => cell)
  );
  return {
    cells: cells.map((cell) => ({
      ...cell,
      problem:
        cell.problem ?? cell.references.map((reference) => problems.get(reference)).find(Boolean),
    })),
    externalCells: Array.from(values, ([cell, value]) => ({ cell, value })),
  };
}

function addConstraints(
  workbook: Workbook,
  sheet: Worksheet,
  cells: SheetCell[],
  graph: SheetGraph
): SheetCell[] {
  const expressions = new Map(cells.map(({ cell, expression }) => [cell, expression]));
  return cells.map((cell) => {
    if (cell.expression !== undefined) return cell;
    const dependentExpressions = (graph.dependents.get(cell.cell) ?? []).flatMap(
      (address) => expressions.get(address) ?? []
    );
    const constant = convertNumericText(cell, dependentExpressions);
    return { ...constant, ...findConstraints(constant, { workbook, sheet, dependentExpressions }) };
  });
}

function addLabels(sheet: Worksheet, cells: SheetCell[]): SheetCell[] {
  // Plain text, and a formula that only copies text from another sheet, can still be a label.
  const valueCells = cells.filter(({ expression, references, value, options }) =>
    expression === undefined
      ? typeof value !== 'string' || options !== undefined
      : !references.every(isExternalReference)
  );
  const labelFinder = new LabelFinder(sheet, new Set(valueCells.map(({ cell }) => cell)));
  // Labels need to differ only among the cells that are shown together.
  const cellGroups = [...groupByKey(cells, ({ role }) => role).values()];
  const labels = new Map(
    cellGroups.flatMap((group) => [...labelFinder.buildLabels(group.map(({ cell }) => cell))])
  );
  return cells.map((cell) => ({ ...cell, label: labels.get(cell.cell) ?? cell.cell }));
}

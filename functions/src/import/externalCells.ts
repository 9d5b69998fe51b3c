import {
  type CellRange,
  getCellCount,
  listAddresses,
  parseAddress,
  parseReference,
} from '@/domain/formula/addresses';
import { listReferences } from '@/domain/formula/inspect';
import type { FormulaProblem } from '@/domain/formula/problem';
import { compileProgram, type ProgramCell, runProgram } from '@/domain/formula/program';
import {
  type CellResult,
  type CellValue,
  FORMULA_ERRORS,
  FormulaError,
} from '@/domain/formula/values';
import { findReachableNodes, reverseGraph } from '@/domain/graph';
import { MAX_CALCULATOR_CELL_COUNT } from '@/domain/limits';

import { normalizeFormula } from './normalizeFormula';
import { findWorksheet, type Workbook, type Worksheet } from './workbook';

/** Bounds the search through other sheets. A cell beyond it is known only by its stored result. */
const MAX_DEPENDENCY_COUNT = MAX_CALCULATOR_CELL_COUNT * 200;

interface ExternalCells {
  /** By qualified address. */
  values: Map<string, CellValue>;
  /** By reference, for those that cannot be replaced by values. */
  problems: Map<string, FormulaProblem>;
}

/**
 * Resolves `references` to other sheets into constants. A cell that is calculated from
 * `localAddresses` on `sheet` is refused: as a constant it would ignore what the user types.
 */
export function resolveExternalCells(
  workbook: Workbook,
  sheet: Worksheet,
  references: string[],
  localAddresses: string[]
): ExternalCells {
  const addressesByReference = new Map(
    references.map((reference) => [reference, expandRange(workbook, parseReference(reference))])
  );
  const { cells, precedents } = collectDependencies(
    workbook,
    [...addressesByReference.values()].flat()
  );
  const results = runProgram(compileProgram(cells));
  const dependents = reverseGraph(precedents);
  const dependentAddresses = findReachableNodes(
    localAddresses.map((address) => `${sheet.key}!${address}`),
    (address) => dependents.get(address) ?? []
  );

  const externalCells: ExternalCells = { values: new Map(), problems: new Map() };
  for (const [reference, addresses] of addressesByReference) {
    for (const address of addresses) {
      const result = results.get(address) ?? null;
      if (dependentAddresses.has(address)) {
        externalCells.problems.set(reference, {
          kind: 'external-value-dependent',
          detail: reference,
        });
      } else if (result instanceof FormulaError) {
        externalCells.problems.set(reference, {
          kind: 'external-value-missing',
          detail: reference,
        });
      } else {
        externalCells.values.set(address, result);
      }
    }
  }
  return externalCells;
}

/** Returns the qualified addresses in `range` that have content, or that of its only cell. */
function expandRange(workbook: Workbook, range: CellRange | null): string[] {
  if (!range) return [];
  const sheet = findWorksheet(workbook, range.sheet);
  if (!sheet || getCellCount(range) === 1) {
    return listAddresses({ ...range, bottom: range.top, right: range.left });
  }
  return sheet.resolveRange({ ...range, sheet: '' }).map((address) => `${sheet.key}!${address}`);
}

/** Collects `addresses` and their precedents. Only a formula without a stored result stays one. */
function collectDependencies(
  workbook: Workbook,
  addresses: string[]
): { cells: ProgramCell[]; precedents: Map<string, string[]> } {
  const cells: ProgramCell[] = [];
  const precedents = new Map<string, string[]>();
  let dependencyCount = 0;

  findReachableNodes(addresses, (address) => {
    const { value, expression } = readCell(workbook, address);
    if (expression === undefined || dependencyCount > MAX_DEPENDENCY_COUNT) {
      cells.push({
        cell: address,
        value: value === undefined ? FORMULA_ERRORS.unsupported : value,
      });
      return [];
    }
    const { sheet } = parseAddress(address);
    const cellPrecedents = listReferences(expression).flatMap((reference) =>
      expandRange(workbook, parseReference(reference, sheet))
    );
    cells.push(value === undefined ? { cell: address, expression } : { cell: address, value });
    precedents.set(address, cellPrecedents);
    dependencyCount += cellPrecedents.length;
    return cellPrecedents;
  });
  return { cells, precedents };
}

function readCell(
  workbook: Workbook,
  address: string
): { value: CellResult | undefined; expression?: string } {
  const sheet = findWorksheet(workbook, parseAddress(address).sheet);
  if (!sheet) return { value: FORMULA_ERRORS.invalidValue };
  const cell = sheet.cells.get(address.slice(sheet.key.length + 1));
  if (!cell) return { value: null };
  return {
    value: cell.value,
    expression: cell.formula && normalizeFormula(cell.formula, workbook, sheet),
  };
}

import { removeDuplicates } from '../collections';
import { createRangeResolver, isExternalReference, parseReference } from '../formula/addresses';
import { findReachableNodes, reverseGraph } from '../graph';
import type { Sheet, SheetCell } from './sheet';

/** The dependencies between the cells of a sheet. Review decisions do not change them. */
export interface SheetGraph {
  precedents: Map<string, string[]>;
  dependents: Map<string, string[]>;
}

export function buildSheetGraph({
  cells,
  externalCells,
}: Pick<Sheet, 'cells' | 'externalCells'>): SheetGraph {
  const resolveRange = createRangeResolver([...cells, ...externalCells].map(({ cell }) => cell));
  const precedents = new Map(
    cells.map(({ cell, references }) => [
      cell,
      references.flatMap((reference) => parseReference(reference) ?? []).flatMap(resolveRange),
    ])
  );
  return { precedents, dependents: reverseGraph(precedents) };
}

/** The consequences of the roles that the cells of a sheet currently have. */
export interface Review {
  sheet: Sheet;
  graph: SheetGraph;
  /** Unsupported cells that are neither removed nor inputs. They block the import. */
  blockingCells: SheetCell[];
  /** Removed cells, and every formula that is calculated from one. */
  removedAddresses: Set<string>;
  /** The outputs, and every cell from which one is calculated. */
  usedAddresses: Set<string>;
  /** The inputs on which an output depends. */
  inputs: SheetCell[];
  /** The main result comes first. */
  outputs: SheetCell[];
}

function getAddresses(cells: readonly SheetCell[], role: SheetCell['role']): Set<string> {
  return new Set(cells.filter((cell) => cell.role === role).map(({ cell }) => cell));
}

/** An input ends both traversals, because its own formula no longer applies. */
function createTraversals(
  { cells }: Sheet,
  { precedents, dependents }: SheetGraph
): Record<'findUpstream' | 'findDownstream', (addresses: Iterable<string>) => Set<string>> {
  const inputAddresses = getAddresses(cells, 'input');
  return {
    findUpstream: (addresses) =>
      findReachableNodes(addresses, (address) =>
        inputAddresses.has(address) ? [] : (precedents.get(address) ?? [])
      ),
    findDownstream: (addresses) =>
      findReachableNodes(addresses, (address) =>
        (dependents.get(address) ?? []).filter((dependent) => !inputAddresses.has(dependent))
      ),
  };
}

export function reviewSheet(sheet: Sheet, graph: SheetGraph = buildSheetGraph(sheet)): Review {
  const { findUpstream, findDownstream } = createTraversals(sheet, graph);
  const removedAddresses = findDownstream(getAddresses(sheet.cells, 'removed'));
  const remainingCells = sheet.cells.filter(({ cell }) => !removedAddresses.has(cell));
  const outputs = remainingCells
    .filter(({ role }) => role === 'output')
    .sort(
      (first, second) =>
        Number(second.cell === sheet.mainCell) - Number(first.cell === sheet.mainCell)
    );
  const usedAddresses = findUpstream(outputs.map(({ cell }) => cell));
  return {
    sheet,
    graph,
    blockingCells: remainingCells.filter(({ problem, role }) => problem && role !== 'input'),
    removedAddresses,
    usedAddresses,
    inputs: remainingCells.filter(({ cell, role }) => role === 'input' && usedAddresses.has(cell)),
    outputs,
  };
}

export interface CellConnections {
  /** The inputs that would no longer affect the cells if those were inputs, or removed. */
  upstreamInputs: SheetCell[];
  /** The outputs that would be removed with the cells. */
  downstreamOutputs: SheetCell[];
}

export function getCellConnections(
  { sheet, graph, outputs }: Review,
  addresses: readonly string[]
): CellConnections {
  const { findUpstream, findDownstream } = createTraversals(sheet, graph);
  const upstream = findUpstream(addresses);
  const downstream = findDownstream(addresses);
  return {
    upstreamInputs: sheet.cells.filter(({ cell, role }) => role === 'input' && upstream.has(cell)),
    downstreamOutputs: outputs.filter(
      ({ cell }) => downstream.has(cell) && !addresses.includes(cell)
    ),
  };
}

/** Returns the references to other sheets whose values the calculator stores as constants. */
export function getFixedReferences({ sheet, usedAddresses }: Review): string[] {
  const formulaCells = sheet.cells.filter(
    ({ cell, role, problem }) => role !== 'input' && !problem && usedAddresses.has(cell)
  );
  return removeDuplicates(formulaCells.flatMap(({ references }) => references)).filter(
    isExternalReference
  );
}

export function updateCells(
  sheet: Sheet,
  addresses: readonly string[],
  update: Partial<SheetCell>
): Sheet {
  const addressSet = new Set(addresses);
  return {
    ...sheet,
    cells: sheet.cells.map((cell) => (addressSet.has(cell.cell) ? { ...cell, ...update } : cell)),
  };
}

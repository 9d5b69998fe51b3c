import findComponents from 'strongly-connected-components';

import { createRangeResolver, parseAddress, type RangeResolver } from './addresses';
import { compileExpression } from './compileExpression';
import type { Operand } from './functions';
import { type FormulaProblem, UnsupportedFormulaError } from './problem';
import { type CellResult, FORMULA_ERRORS, FormulaError } from './values';

/** A formula (`expression`) or a constant (`value`). */
export interface ProgramCell {
  cell: string;
  expression?: string;
  value?: CellResult;
}

interface CompiledFormula {
  address: string;
  operand: Operand;
  precedents: string[];
}

export interface Program {
  /** Constants, and an error for each cell that has a problem. */
  initialResults: Map<string, CellResult>;
  /** Each formula comes after its precedents, so that evaluation needs no recursion across cells. */
  formulas: CompiledFormula[];
  problems: Map<string, FormulaProblem>;
  /** Addresses that a formula refers to but that are not cells of the program. */
  undefinedAddresses: Set<string>;
}

export function compileProgram(cells: readonly ProgramCell[]): Program {
  const addresses = new Set(cells.map(({ cell }) => cell));
  const resolveRange = createRangeResolver(addresses);
  const program: Program = {
    initialResults: new Map(),
    formulas: [],
    problems: new Map(),
    undefinedAddresses: new Set(),
  };

  const formulas: CompiledFormula[] = [];
  for (const { cell, expression, value = null } of cells) {
    try {
      if (expression === undefined) program.initialResults.set(cell, value);
      else formulas.push(compileFormula(cell, expression, resolveRange));
    } catch (error) {
      if (!(error instanceof UnsupportedFormulaError)) throw error;
      program.problems.set(cell, error.problem);
      program.initialResults.set(cell, FORMULA_ERRORS.unsupported);
    }
  }

  for (const component of sortComponents(formulas)) {
    for (const formula of component) {
      if (component.length > 1 || formula.precedents.includes(formula.address)) {
        program.problems.set(formula.address, {
          kind: 'circular-reference',
          detail: formula.address,
        });
        program.initialResults.set(formula.address, FORMULA_ERRORS.circular);
      } else {
        program.formulas.push(formula);
      }
      for (const precedent of formula.precedents) {
        if (!addresses.has(precedent)) program.undefinedAddresses.add(precedent);
      }
    }
  }
  return program;
}

function compileFormula(
  address: string,
  expression: string,
  resolveRange: RangeResolver
): CompiledFormula {
  const resolvedRanges: string[][] = [];
  const operand = compileExpression(expression, {
    sheet: parseAddress(address).sheet,
    resolveRange: (range) => {
      const addresses = resolveRange(range);
      resolvedRanges.push(addresses);
      return addresses;
    },
  });
  return { address, operand, precedents: resolvedRanges.flat() };
}

/** Groups the formulas that depend on each other, and orders the groups precedents first. */
function sortComponents(formulas: CompiledFormula[]): CompiledFormula[][] {
  const indexByAddress = new Map(formulas.map(({ address }, index) => [address, index]));
  const adjacencyList = formulas.map(({ precedents }) =>
    precedents.map((address) => indexByAddress.get(address)).filter((index) => index !== undefined)
  );
  return findComponents(adjacencyList).components.map((indexes) =>
    indexes.flatMap((index) => formulas[index] ?? [])
  );
}

/** Returns the result of every cell, with `inputs` in place of the constants at those addresses. */
export function runProgram(
  program: Program,
  inputs: Iterable<[string, CellResult]> = []
): Map<string, CellResult> {
  const results = new Map(program.initialResults);
  for (const [address, value] of inputs) results.set(address, value);
  for (const { address, operand } of program.formulas) {
    try {
      // A formula that returns an empty cell has the value 0.
      results.set(address, operand.getValue(results) ?? 0);
    } catch (error) {
      if (!(error instanceof FormulaError)) throw error;
      results.set(address, error);
    }
  }
  return results;
}

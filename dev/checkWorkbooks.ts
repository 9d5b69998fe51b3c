/** Compares the calculators that the import builds with the results stored in each .xlsx file. */
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { compileCalculator } from '@/domain/calculator/compile';
import { formatInputText, parseInputText } from '@/domain/calculator/inputText';
import type { CalculatorInput } from '@/domain/definition/schema';
import { runProgram } from '@/domain/formula/program';
import { type CellResult, FORMULA_ERRORS, FormulaError } from '@/domain/formula/values';
import { buildCalculator } from '@/domain/import/calculator';
import { reviewSheet } from '@/domain/import/review';
import type { Sheet, SheetCell } from '@/domain/import/sheet';
import { analyzeSheet } from '@/functions/src/import/analyzeSheet';
import { readWorkbook } from '@/functions/src/import/readWorkbook';
import type { Worksheet } from '@/functions/src/import/workbook';

const RELATIVE_TOLERANCE = 1e-9;
const counts = { passed: 0, failed: 0, skipped: 0 };

/** Shows every supported formula, and turns each unsupported cell into an input. */
function assignCheckRole(cell: SheetCell): SheetCell {
  if (cell.problem) return { ...cell, role: 'input' };
  return cell.expression === undefined ? cell : { ...cell, role: 'output' };
}

/** Passes the default through the text of its control, as the Calculator screen does. */
function readDefaultValue(input: CalculatorInput): CellResult {
  const text = formatInputText(input, input.defaultValue, '.');
  return parseInputText({ ...input, min: undefined, max: undefined }, text, '.').value;
}

function calculateSheet(sheet: Sheet, worksheet: Worksheet): Map<string, CellResult> {
  const review = reviewSheet({ ...sheet, cells: sheet.cells.map(assignCheckRole) });
  const calculator = buildCalculator(review, { key: 'check', name: sheet.name });
  const inputs = new Map(calculator.inputs.map((input) => [input.cell, readDefaultValue(input)]));
  for (const { cell, problem } of sheet.cells) {
    const storedValue = worksheet.cells.get(cell)?.value;
    if (problem) {
      inputs.set(cell, storedValue === undefined ? FORMULA_ERRORS.unsupported : storedValue);
    }
  }
  return runProgram(compileCalculator(calculator), inputs);
}

function isSameResult(actual: CellResult | undefined, expected: CellResult): boolean {
  if (expected instanceof FormulaError) return actual instanceof FormulaError;
  if (typeof actual !== 'number' || typeof expected !== 'number') return actual === expected;
  return Math.abs(actual - expected) <= RELATIVE_TOLERANCE * Math.max(Math.abs(expected), 1);
}

function formatResult(result: CellResult | undefined): string {
  return result instanceof FormulaError ? 'an error' : JSON.stringify(result);
}

function checkSheet(fileName: string, sheet: Sheet, worksheet: Worksheet): void {
  const results = calculateSheet(sheet, worksheet);
  const supportedAddresses = new Set(
    sheet.cells.filter(({ problem }) => !problem).map(({ cell }) => cell)
  );
  for (const [address, { formula, value: expected }] of worksheet.cells) {
    if (formula === undefined) continue;
    const actual = results.get(address);
    if (
      !supportedAddresses.has(address) ||
      expected === undefined ||
      actual === FORMULA_ERRORS.unsupported
    ) {
      counts.skipped += 1;
    } else if (isSameResult(actual, expected)) {
      counts.passed += 1;
    } else {
      counts.failed += 1;
      console.log(
        `${fileName} ${sheet.name}!${address} =${formula}: expected ${formatResult(expected)}, got ${formatResult(actual)}`
      );
    }
  }
}

async function checkDirectory(directory: string | undefined): Promise<void> {
  if (!directory) throw new Error('usage: npm run check:workbooks -- DIRECTORY');
  for (const fileName of (await readdir(directory)).filter((name) => /\.xlsx$/i.test(name))) {
    try {
      const workbook = await readWorkbook(await readFile(join(directory, fileName)));
      for (const worksheet of workbook.sheets) {
        checkSheet(fileName, analyzeSheet(workbook, worksheet), worksheet);
      }
    } catch (error) {
      counts.failed += 1;
      console.log(`${fileName} cannot be imported:`, error);
    }
  }
  console.log(`${counts.passed} passed, ${counts.failed} failed, ${counts.skipped} skipped`);
  process.exitCode = counts.failed > 0 ? 1 : 0;
}

void checkDirectory(process.argv[2]);

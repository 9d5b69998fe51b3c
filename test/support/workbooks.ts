import { buildWorkbook, type SheetSpec } from '@/dev/seed/workbook';
import {
  getDefaultInputTexts,
  type InputTexts,
  runCalculator,
} from '@/domain/calculator/calculate';
import { buildCalculator } from '@/domain/import/calculator';
import { reviewSheet } from '@/domain/import/review';
import type { Sheet } from '@/domain/import/sheet';
import { parseWorkbook } from '@/functions/src/import/parseWorkbook';

export function parseFile(file: Buffer) {
  return parseWorkbook({ fileBase64: file.toString('base64') });
}

/** Returns the first sheet of a generated workbook. */
export async function importWorkbook(...workbookArguments: Parameters<typeof buildWorkbook>) {
  return (await parseFile(buildWorkbook(...workbookArguments))).sheets[0]!;
}

export function importCells(cells: SheetSpec['cells'], extraXml?: string) {
  return importWorkbook({ Main: { cells, extraXml } });
}

export function getCell(sheet: Sheet, address: string) {
  return sheet.cells.find(({ cell }) => cell === address);
}

export function convertToCalculator(sheet: Sheet) {
  return buildCalculator(reviewSheet(sheet), { key: 'quote', name: 'Quote' });
}

export function calculateCell(sheet: Sheet, address: string, texts: InputTexts = {}) {
  const calculator = convertToCalculator(sheet);
  return runCalculator(
    calculator,
    { ...getDefaultInputTexts(calculator, '.'), ...texts },
    '.'
  ).results?.get(address);
}

export function buildValidationXml(attributes: string, ...formulas: string[]) {
  const formulaXml = formulas
    .map((formula, index) => `<formula${index + 1}>${formula}</formula${index + 1}>`)
    .join('');
  return `<dataValidations><dataValidation ${attributes}>${formulaXml}</dataValidation></dataValidations>`;
}

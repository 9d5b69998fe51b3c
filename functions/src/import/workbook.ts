import type { CellRange, RangeResolver } from '@/domain/formula/addresses';
import type { CellResult } from '@/domain/formula/values';

export interface WorkbookCell {
  /** The constant or the stored result. `undefined` for a formula without a stored result. */
  value: CellResult | undefined;
  formula: string | undefined;
  numberFormat: string | undefined;
  /** True for each cell of an array formula that covers several cells. */
  isArrayPart: boolean;
}

export interface DataValidation {
  ranges: CellRange[];
  type: string;
  operator: string;
  formulas: string[];
}

export interface Worksheet {
  name: string;
  /** The lower-case name, as used in the address of a cell on another sheet. */
  key: string;
  isHidden: boolean;
  /** By local address, in row order. */
  cells: Map<string, WorkbookCell>;
  /** Resolves a range without a sheet to the local addresses that hold a value or a formula. */
  resolveRange: RangeResolver;
  mergedRanges: CellRange[];
  validations: DataValidation[];
}

export interface Workbook {
  sheets: Worksheet[];
  definedNames: { name: string; value: string; scope?: string }[];
}

export function findWorksheet(workbook: Workbook, sheetKey: string): Worksheet | undefined {
  return workbook.sheets.find(({ key }) => key === sheetKey);
}

export function hasContent(cell: WorkbookCell | undefined): boolean {
  return cell !== undefined && (cell.formula !== undefined || cell.value !== null);
}

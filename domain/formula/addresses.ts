import { MAX_COLS, MAX_ROWS, parseA1Range, parseA1Ref, toCol } from '@borgar/fx';

import { groupByKey } from '../collections';

/**
 * A rectangle of cells with zero-based, inclusive bounds. `sheet` is the lower-case sheet name, or
 * `''` for a calculator's own sheet. A cell's address is `B2` on that sheet and `prices!B2` elsewhere.
 */
export interface CellRange {
  sheet: string;
  top: number;
  left: number;
  bottom: number;
  right: number;
}

export function formatAddress(sheet: string, row: number, column: number): string {
  const localAddress = `${toCol(column)}${row + 1}`;
  return sheet === '' ? localAddress : `${sheet}!${localAddress}`;
}

export function parseAddress(address: string): { sheet: string; row: number; column: number } {
  const separatorIndex = address.lastIndexOf('!');
  const range = parseA1Range(address.slice(separatorIndex + 1));
  return {
    sheet: address.slice(0, Math.max(separatorIndex, 0)),
    row: range?.top ?? -1,
    column: range?.left ?? -1,
  };
}

/** Parses an A1 reference. Returns `null` for a name, a table, another workbook or a sheet span. */
export function parseReference(reference: string, defaultSheet = ''): CellRange | null {
  // The range parser is much faster, and most references name no sheet.
  const parsed = isExternalReference(reference)
    ? parseA1Ref(reference)
    : { context: [], range: parseA1Range(reference, false) };
  if (!parsed || !('range' in parsed) || !parsed.range) return null;

  const { context = [], range } = parsed;
  const [sheet = defaultSheet] = context;
  if (context.length > 1 || sheet.includes(':')) return null;
  return {
    sheet: sheet.toLowerCase(),
    top: range.top ?? 0,
    left: range.left ?? 0,
    bottom: range.bottom ?? MAX_ROWS,
    right: range.right ?? MAX_COLS,
  };
}

/** True for an address or a reference that names another sheet. */
export function isExternalReference(reference: string): boolean {
  return reference.includes('!');
}

export function getCellCount({ top, left, bottom, right }: CellRange): number {
  return (bottom - top + 1) * (right - left + 1);
}

/** Lists every address in `range` row by row. */
export function listAddresses({ sheet, top, left, bottom, right }: CellRange): string[] {
  const addresses: string[] = [];
  for (let row = top; row <= bottom; row += 1) {
    for (let column = left; column <= right; column += 1) {
      addresses.push(formatAddress(sheet, row, column));
    }
  }
  return addresses;
}

export function isInRange(range: CellRange, row: number, column: number): boolean {
  return row >= range.top && row <= range.bottom && column >= range.left && column <= range.right;
}

/** Returns the known addresses inside a range, or the one address of a single-cell range. */
export type RangeResolver = (range: CellRange) => string[];

/** Creates a resolver whose cost depends on the known cells, not on the size of a range like `A:A`. */
export function createRangeResolver(knownAddresses: Iterable<string>): RangeResolver {
  const cells = Array.from(knownAddresses, (address) => ({ address, ...parseAddress(address) }));
  const columnsBySheet = new Map(
    Array.from(
      groupByKey(cells, ({ sheet }) => sheet),
      ([sheet, sheetCells]) => [sheet, groupByKey(sheetCells, ({ column }) => column)]
    )
  );
  const cache = new Map<string, string[]>();

  return (range) => {
    if (getCellCount(range) === 1) return listAddresses(range);
    const cacheKey = Object.values(range).join();
    const addresses =
      cache.get(cacheKey) ??
      [...(columnsBySheet.get(range.sheet) ?? [])]
        .filter(([column]) => column >= range.left && column <= range.right)
        .flatMap(([, columnCells]) =>
          columnCells.filter(({ row }) => row >= range.top && row <= range.bottom)
        )
        .sort((first, second) => first.row - second.row || first.column - second.column)
        .map(({ address }) => address);
    cache.set(cacheKey, addresses);
    return addresses;
  };
}

import type { convertBinary } from '@borgar/xlsx-convert';
import { unzipSync } from 'fflate';

import { AppError } from '@/domain/errors';
import {
  createRangeResolver,
  parseReference,
  type RangeResolver,
} from '@/domain/formula/addresses';
import { FORMULA_ERRORS } from '@/domain/formula/values';
import { MAX_UNZIPPED_WORKBOOK_BYTES } from '@/domain/limits';

import { readDataValidations } from './readDataValidations';
import {
  type DataValidation,
  hasContent,
  type Workbook,
  type WorkbookCell,
  type Worksheet,
} from './workbook';

type SourceWorkbook = Awaited<ReturnType<typeof convertBinary>>;
type SourceSheet = SourceWorkbook['sheets'][number];

/** Reads an .xlsx file. Throws an `AppError` whose reason names why it cannot be read. */
export async function readWorkbook(file: Buffer): Promise<Workbook> {
  // Imported on use, to keep the reader out of the cold start of the other functions.
  const reader = await import('@borgar/xlsx-convert');
  try {
    // An encrypted workbook is not a ZIP archive; the reader reports that case.
    if (file.toString('latin1', 0, 2) === 'PK') assertUnzippedSize(file);
    const source = await reader.convertBinary(file, 'workbook.xlsx', {
      cellFormulas: true,
      skipMerged: false,
    });
    const validations = readDataValidations(file);
    const sheets = source.sheets.map((sheet) =>
      convertSheet(source, sheet, validations.get(sheet.name) ?? [])
    );
    discardPlaceholderResults(sheets);
    return { sheets, definedNames: source.names ?? [] };
  } catch (error) {
    if (error instanceof AppError) throw error;
    const reason =
      error instanceof reader.EncryptionError ? 'workbook-protected' : 'workbook-damaged';
    throw new AppError(reason, 'the file cannot be read as an .xlsx workbook', { cause: error });
  }
}

function assertUnzippedSize(file: Buffer): void {
  let byteCount = 0;
  unzipSync(file, {
    filter: ({ originalSize }) => {
      byteCount += originalSize;
      return false;
    },
  });
  if (byteCount > MAX_UNZIPPED_WORKBOOK_BYTES) {
    const message = `the archive holds ${byteCount} bytes; the maximum is ${MAX_UNZIPPED_WORKBOOK_BYTES}`;
    throw new AppError('workbook-too-large-unzipped', message);
  }
}

function convertSheet(
  workbook: SourceWorkbook,
  sheet: SourceSheet,
  validations: DataValidation[]
): Worksheet {
  const cells = new Map<string, WorkbookCell>();
  for (const [
    address,
    { v: value, f: formula, F: arrayRange, t: type, s: styleIndex },
  ] of Object.entries(sheet.cells)) {
    const numberFormat = workbook.styles?.[styleIndex ?? 0]?.numberFormat;
    const missingValue = formula ? undefined : null;
    cells.set(address, {
      value: type === 'e' ? FORMULA_ERRORS.invalidValue : (value ?? missingValue),
      formula: formula ? String(formula) : undefined,
      numberFormat: numberFormat === '@' || numberFormat === 'General' ? undefined : numberFormat,
      isArrayPart: new Set(arrayRange?.split(':')).size > 1,
    });
  }

  let resolveRange: RangeResolver | undefined;
  return {
    name: sheet.name,
    key: sheet.name.toLowerCase(),
    isHidden: Boolean(sheet.hidden),
    cells,
    resolveRange: (range) => {
      resolveRange ??= createRangeResolver(
        [...cells.keys()].filter((address) => hasContent(cells.get(address)))
      );
      return resolveRange(range);
    },
    mergedRanges: (sheet.merges ?? []).flatMap((reference) => parseReference(reference) ?? []),
    validations,
  };
}

/** Some libraries store 0 as the result of every formula, and leave the calculation to Excel. */
function discardPlaceholderResults(sheets: Worksheet[]): void {
  const formulaCells = sheets.flatMap(({ cells }) =>
    [...cells.values()].filter(({ formula }) => formula)
  );
  if (formulaCells.some(({ value }) => value)) return;
  for (const cell of formulaCells) cell.value = undefined;
}

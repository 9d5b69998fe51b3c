import type { ApiRequest, ApiResponse } from '@/domain/api';
import { AppError } from '@/domain/errors';
import { assertWorkbookSize } from '@/domain/import/workbookFile';
import { removeUndefinedProperties } from '@/domain/json';
import { getBase64ByteCount } from '@/domain/size';

import { analyzeSheet } from './analyzeSheet';
import { readWorkbook } from './readWorkbook';
import { hasContent } from './workbook';

/** Returns the visible sheets of an .xlsx file, ready for review. Nothing is stored. */
export async function parseWorkbook({
  fileBase64,
}: ApiRequest<'parseWorkbook'>): Promise<ApiResponse<'parseWorkbook'>> {
  assertWorkbookSize(getBase64ByteCount(fileBase64));
  const workbook = await readWorkbook(Buffer.from(fileBase64, 'base64'));
  const sheets = workbook.sheets.filter(
    ({ isHidden, cells }) => !isHidden && [...cells.values()].some(hasContent)
  );
  if (sheets.length === 0) {
    throw new AppError('workbook-empty', 'no visible sheet has a value or a formula');
  }
  return removeUndefinedProperties({
    sheets: sheets.map((sheet) => analyzeSheet(workbook, sheet)),
  });
}

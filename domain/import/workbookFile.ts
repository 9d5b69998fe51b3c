import { AppError } from '../errors';
import { MAX_NAME_LENGTH, MAX_WORKBOOK_BYTES } from '../limits';

export function assertWorkbookSize(byteCount: number): void {
  if (byteCount === 0) throw new AppError('workbook-empty', 'the file has 0 bytes');
  if (byteCount > MAX_WORKBOOK_BYTES) {
    throw new AppError(
      'workbook-too-large',
      `the file has ${byteCount} bytes; the maximum is ${MAX_WORKBOOK_BYTES}`
    );
  }
}

/** Returns "Flooring quote" for "flooring-quote.xlsx". */
export function getNameFromFileName(fileName: string): string {
  const name = fileName
    .normalize('NFC')
    .replace(/\.xlsx$/i, '')
    .replace(/[-_\s]+/g, ' ')
    .slice(0, MAX_NAME_LENGTH)
    .trim();
  return name.charAt(0).toUpperCase() + name.slice(1);
}

export function assertWorkbookExtension(fileName: string): void {
  const extension = fileName.toLowerCase().split('.').pop();
  if (extension === 'xlsx') return;
  const reason =
    extension === 'xls' || extension === 'csv'
      ? (`workbook-${extension}` as const)
      : 'workbook-not-xlsx';
  throw new AppError(reason, `the file extension is "${extension}"; expected "xlsx"`);
}

import { stringify } from 'csv-stringify/sync';

import { type DecimalSeparator, formatTypedNumber } from '@/domain/records/typedNumber';

export type CsvRow = (string | number | null)[];

/**
 * Serializes rows as Excel reads them in a locale with `decimalSeparator`. Text that Excel would
 * run as a formula gets a leading apostrophe; a negative number does not.
 */
export function formatCsv(
  rows: CsvRow[],
  decimalSeparator: DecimalSeparator,
  { isFileStart = false } = {}
): string {
  return stringify(rows, {
    bom: isFileStart,
    delimiter: decimalSeparator === ',' ? ';' : ',',
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
    cast: {
      number: (value) => ({
        value: formatTypedNumber(value, decimalSeparator),
        escape_formulas: false,
      }),
    },
  });
}

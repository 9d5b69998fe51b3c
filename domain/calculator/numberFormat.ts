import { format, getFormatDateInfo, getFormatInfo, isValidFormat, tokenize } from 'numfmt';

import type { CalculatorOutput } from '../definition/schema';
import type { CellValue } from '../formula/values';

/** How users read and type the number of a cell. Excel stores 10% as 0.1, and 12:00 as 0.5. */
export type NumberKind = 'plain' | 'percent' | 'date' | 'time' | 'dateTime';

const CURRENCY_CODES: Record<string, string> = {
  R$: 'BRL',
  $: 'USD',
  '€': 'EUR',
  '£': 'GBP',
  '¥': 'JPY',
  円: 'JPY',
  '₩': 'KRW',
  '₹': 'INR',
  kr: 'SEK',
  CHF: 'CHF',
};

/** Currencies that share their symbol with an entry of `CURRENCY_CODES`. */
const CURRENCIES_BY_SHARED_SYMBOL: Partial<Record<string, string[]>> = {
  $: ['CAD', 'AUD', 'NZD', 'MXN', 'SGD', 'HKD', 'ARS', 'CLP', 'COP'],
  '¥': ['CNY'],
  kr: ['NOK', 'DKK', 'ISK'],
};

export function getNumberKind(numberFormat: string | undefined): NumberKind {
  if (!numberFormat) return 'plain';
  const { isPercent, isDate } = getFormatInfo(numberFormat);
  if (isPercent) return 'percent';
  if (!isDate) return 'plain';
  const { year, month, day, hours } = getFormatDateInfo(numberFormat);
  if (!year && !month && !day) return 'time';
  return hours ? 'dateTime' : 'date';
}

/** Returns the literal text that a format shows beside a positive number, such as "€" or "kg". */
export function getUnitText(numberFormat: string | undefined): string {
  if (!numberFormat || !isValidFormat(numberFormat) || getNumberKind(numberFormat) !== 'plain') {
    return '';
  }
  let text = '';
  for (const { type, value } of tokenize(numberFormat)) {
    if (type === 'BREAK') break;
    if (type === 'LOCALE') text += String(value).replace(/-.*/, '');
    if (['STRING', 'ESCAPED', 'CHAR', 'CURRENCY'].includes(type)) text += String(value);
  }
  return text.normalize('NFKC').trim();
}

/** Returns the currency of a format. `localCurrencyCode` decides a symbol that currencies share. */
export function findCurrencyCode(
  numberFormat: string | undefined,
  localCurrencyCode: string
): string | undefined {
  const symbol = getUnitText(numberFormat);
  if (
    symbol === localCurrencyCode ||
    CURRENCIES_BY_SHARED_SYMBOL[symbol]?.includes(localCurrencyCode)
  ) {
    return localCurrencyCode;
  }
  return Object.entries(CURRENCY_CODES).find((symbolAndCode) =>
    symbolAndCode.includes(symbol)
  )?.[1];
}

/** Formats `value` as Excel would, with the separators of `locale`. */
export function formatCellValue(
  value: CellValue,
  numberFormat: string | undefined,
  locale: string
): string {
  return format(numberFormat ?? 'General', value, { locale, throws: false }).trim();
}

export function getOutputFormat({ numberFormat, decimals }: CalculatorOutput): string {
  return numberFormat ?? (decimals > 0 ? `#,##0.${'0'.repeat(decimals)}` : '#,##0');
}

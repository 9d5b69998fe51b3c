import { format, parseDate, parseNumber, parseTime } from 'numfmt';

import type { CalculatorInput } from '../definition/schema';
import { type CellValue, compareValues, parseBoolean } from '../formula/values';
import {
  type DecimalSeparator,
  formatTypedNumber,
  type ParseResult,
  parseTypedNumber,
  roundToSignificantDigits,
} from '../records/typedNumber';
import { validateValue } from '../records/validateValue';
import { getNumberKind } from './numberFormat';

type InputRules = Omit<CalculatorInput, 'cell' | 'label'>;

/** Returns the value that Excel stores when `option` is picked from a list. */
function parseOption(option: string): CellValue {
  return parseNumber(option)?.value ?? parseBoolean(option) ?? option;
}

/** Returns the text that the control of `input` shows for the cell value `value`. */
export function formatInputText(
  input: Pick<InputRules, 'options' | 'numberFormat'>,
  value: CellValue | undefined,
  separator: DecimalSeparator
): string {
  if (value === undefined || value === null) return '';
  if (input.options) {
    return (
      input.options.find(
        (option) => option === value || compareValues(parseOption(option), value) === 0
      ) ?? ''
    );
  }
  if (typeof value !== 'number') return '';

  switch (getNumberKind(input.numberFormat)) {
    case 'plain':
      return formatTypedNumber(value, separator);
    case 'percent':
      return formatTypedNumber(value * 100, separator);
    case 'date':
      return format('yyyy-mm-dd', value);
    case 'dateTime':
      return format('yyyy-mm-dd hh:mm:ss', value).replace(/:00$/, '');
    case 'time':
      return format('[h]:mm:ss', value).replace(/:00$/, '');
  }
}

/** Converts the text of an input control to a cell value and validates it. */
export function parseInputText(
  input: InputRules,
  text: string,
  separator: DecimalSeparator
): ParseResult<CellValue> {
  if (text.trim() === '' || input.type === 'choice') {
    const option = text.trim() === '' ? null : text;
    const error = validateValue(input, option);
    return error
      ? { value: null, error }
      : { value: option === null ? null : parseOption(option), error };
  }
  const result = parseNumberText(text, input.numberFormat, separator);
  const error = result.error ?? validateValue(input, result.value);
  return error ? { value: null, error } : result;
}

function parseNumberText(
  text: string,
  numberFormat: string | undefined,
  separator: DecimalSeparator
): ParseResult<CellValue> {
  switch (getNumberKind(numberFormat)) {
    case 'plain':
      return parseTypedNumber(text, separator);
    case 'percent': {
      const result = parseTypedNumber(text, separator);
      return result.value === null
        ? result
        : { value: roundToSignificantDigits(result.value / 100), error: null };
    }
    case 'date':
    case 'dateTime': {
      // Only the year-first order is unambiguous.
      const dateText = text.normalize('NFKC').trim();
      const date = /^\d{4}\D/.test(dateText) ? parseDate(dateText) : null;
      return date
        ? { value: date.value, error: null }
        : { value: null, error: { code: 'not-a-date' } };
    }
    case 'time': {
      const time = parseTime(text.normalize('NFKC').trim());
      return time
        ? { value: time.value, error: null }
        : { value: null, error: { code: 'not-a-time' } };
    }
  }
}

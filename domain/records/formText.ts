import type { Field } from '../definition/schema';
import { isNumericField } from '../definition/selectors';
import type { FieldValue, FieldValues } from './schema';
import {
  type DecimalSeparator,
  formatTypedNumber,
  type ParseResult,
  parseTypedNumber,
} from './typedNumber';
import { validateValue, type ValueRules } from './validateValue';

/** The content of each form control by field key. Every control holds text; empty is `''`. */
export type FormTexts = Record<string, string>;

export const CHECKED_TEXT = 'true';

function formatFieldText(value: FieldValue, separator: DecimalSeparator): string {
  if (typeof value === 'number') return formatTypedNumber(value, separator);
  if (typeof value === 'boolean') return value ? CHECKED_TEXT : '';
  return value ?? '';
}

export function buildFormTexts(
  fields: readonly Field[],
  values: FieldValues,
  separator: DecimalSeparator
): FormTexts {
  return Object.fromEntries(
    fields.map(({ key }) => [key, formatFieldText(values[key] ?? null, separator)])
  );
}

/** Converts the text of a form control to a value and validates it. */
export function parseFieldText(
  rules: ValueRules,
  text: string,
  separator: DecimalSeparator
): ParseResult<FieldValue> {
  const result = convertText(rules, text, separator);
  const error = result.error ?? validateValue(rules, result.value);
  return error ? { value: null, error } : result;
}

function convertText(
  rules: ValueRules,
  text: string,
  separator: DecimalSeparator
): ParseResult<FieldValue> {
  if (isNumericField(rules)) return parseTypedNumber(text, separator);
  if (text.trim() === '') return { value: null, error: null };
  return { value: rules.type === 'checkbox' ? true : text.trim(), error: null };
}

/** Returns the value of each field whose text differs from `baseTexts`; invalid text gives `null`. */
export function parseTouchedValues(
  fields: readonly Field[],
  baseTexts: FormTexts,
  texts: FormTexts,
  separator: DecimalSeparator
): FieldValues {
  const values: FieldValues = {};
  for (const field of fields) {
    const text = texts[field.key] ?? '';
    if (text !== (baseTexts[field.key] ?? '')) {
      values[field.key] = parseFieldText(field, text, separator).value;
    }
  }
  return values;
}

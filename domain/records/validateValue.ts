import { z } from 'zod';

import type { Field } from '../definition/schema';
import { idSchema } from '../identity';
import { MAX_LONG_TEXT_LENGTH, MAX_RECORD_BYTES, MAX_TEXT_LENGTH } from '../limits';
import { getJsonByteCount } from '../size';
import type { FieldValue, FieldValues } from './schema';

export type ValueError =
  | {
      code:
        | 'required'
        | 'invalid'
        | 'not-a-number'
        | 'not-a-date'
        | 'not-a-time'
        | 'not-an-option'
        | 'too-many-digits';
    }
  | { code: 'below-min' | 'above-max' | 'too-long'; limit: number };

/** The part of a field or a calculator input that determines which values are valid. */
export type ValueRules = Pick<Field, 'type' | 'required' | 'options' | 'min' | 'max'>;

const dateSchema = z.iso.date();

/** Returns why `value` violates `rules`, or `null` if it is valid. */
export function validateValue(rules: ValueRules, value: FieldValue): ValueError | null {
  if (rules.required && isBlankValue(value)) return { code: 'required' };
  if (value === null) return null;

  switch (rules.type) {
    case 'text':
      return validateText(value, MAX_TEXT_LENGTH);
    case 'longText':
      return validateText(value, MAX_LONG_TEXT_LENGTH);
    case 'number':
    case 'currency':
      return validateNumber(value, rules);
    case 'choice':
      return rules.options?.some((option) => option === value) ? null : { code: 'not-an-option' };
    case 'checkbox':
      return typeof value === 'boolean' ? null : { code: 'invalid' };
    case 'date':
      return dateSchema.safeParse(value).success ? null : { code: 'invalid' };
    case 'person':
    case 'photo':
      return idSchema.safeParse(value).success ? null : { code: 'invalid' };
  }
}

function isBlankValue(value: FieldValue): boolean {
  return value === null || value === false || (typeof value === 'string' && value.trim() === '');
}

function validateText(value: FieldValue, maxLength: number): ValueError | null {
  if (typeof value !== 'string') return { code: 'invalid' };
  return value.length > maxLength ? { code: 'too-long', limit: maxLength } : null;
}

function validateNumber(value: FieldValue, { min, max }: ValueRules): ValueError | null {
  if (typeof value !== 'number' || !Number.isFinite(value)) return { code: 'not-a-number' };
  if (min !== undefined && value < min) return { code: 'below-min', limit: min };
  if (max !== undefined && value > max) return { code: 'above-max', limit: max };
  return null;
}

export function isRecordTooLarge(values: FieldValues): boolean {
  return getJsonByteCount(values) > MAX_RECORD_BYTES;
}

import type { TFunction } from 'i18next';
import type { FieldErrors, Resolver } from 'react-hook-form';

import { findConstraintIssues } from '@/domain/definition/issue';
import {
  currencyCodeSchema,
  type Field,
  type FieldType,
  labelSchema,
  optionsSchema,
} from '@/domain/definition/schema';
import { isNumericField, isTextField } from '@/domain/definition/selectors';
import { MAX_LABEL_LENGTH, MAX_OPTION_COUNT } from '@/domain/limits';
import {
  type DecimalSeparator,
  formatTypedNumber,
  parseTypedNumber,
} from '@/domain/records/typedNumber';
import { describeDefinitionIssue } from '@/services/i18n/messages';

export interface FieldFormValues {
  label: string;
  type: FieldType;
  required: boolean;
  /** One option per line. */
  options: string;
  min: string;
  max: string;
  currencyCode: string;
}

export function buildFieldFormValues(
  field: Field,
  separator: DecimalSeparator,
  defaultCurrencyCode: string
): FieldFormValues {
  const {
    label,
    type,
    required,
    options = [],
    min,
    max,
    currencyCode = defaultCurrencyCode,
  } = field;
  return {
    label,
    type,
    required,
    currencyCode,
    options: options.join('\n'),
    min: formatTypedNumber(min, separator),
    max: formatTypedNumber(max, separator),
  };
}

/** Keeps only the settings that apply to the chosen type. */
function buildField(
  { key, sampleValues }: Field,
  values: FieldFormValues,
  separator: DecimalSeparator
): Field {
  const { type, required } = values;
  const parseLimit = (text: string): number | undefined =>
    parseTypedNumber(text, separator).value ?? undefined;
  return {
    key,
    label: values.label.trim(),
    type,
    required,
    archived: false,
    ...(isTextField(values) && { sampleValues }),
    ...(isNumericField(values) && { min: parseLimit(values.min), max: parseLimit(values.max) }),
    ...(type === 'currency' && { currencyCode: values.currencyCode.trim().toUpperCase() }),
    ...(type === 'choice' && {
      options: values.options
        .split('\n')
        .map((option) => option.trim())
        .filter(Boolean),
    }),
  };
}

/** Creates a resolver that turns the form into `original` with the edits, or into inline errors. */
export function createFieldResolver(
  original: Field,
  separator: DecimalSeparator,
  t: TFunction
): Resolver<FieldFormValues, unknown, Field> {
  return (values) => {
    const field = buildField(original, values, separator);
    const errors: FieldErrors<FieldFormValues> = {};
    function addError(name: Exclude<keyof FieldFormValues, 'type'>, message: string): void {
      errors[name] = { type: 'validate', message };
    }

    for (const issue of findConstraintIssues(field.key, field)) {
      addError(
        issue.code === 'min-above-max' ? 'max' : 'options',
        describeDefinitionIssue(issue, t)
      );
    }
    if (!labelSchema.safeParse(field.label).success) {
      addError('label', t('common.invalidName', { limit: MAX_LABEL_LENGTH }));
    }
    if (!currencyCodeSchema.optional().safeParse(field.currencyCode).success) {
      addError('currencyCode', t('design.currencyHint'));
    }
    if (!optionsSchema.optional().safeParse(field.options).success) {
      addError(
        'options',
        t('design.invalidOptions', { limit: MAX_OPTION_COUNT, length: MAX_LABEL_LENGTH })
      );
    }
    for (const name of ['min', 'max'] as const) {
      if (isNumericField(field) && parseTypedNumber(values[name], separator).error) {
        addError(name, t('valueErrors.not-a-number'));
      }
    }
    return Object.keys(errors).length > 0 ? { values: {}, errors } : { values: field, errors: {} };
  };
}

import { memo, type ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseInputText } from '@/domain/calculator/inputText';
import { findLinkedInput } from '@/domain/calculator/linkedRecord';
import type { Field } from '@/domain/definition/schema';
import { CHECKED_TEXT, parseFieldText } from '@/domain/records/formText';
import type { People } from '@/hooks/useProject';
import { useFormatter, useRuntime } from '@/hooks/useRuntime';
import { describeLimits, describeValueError } from '@/services/i18n/messages';
import type { FormContent, FormSession } from '@/sync/formDraft';

import type { SelectOption } from '../common/selection';
import { FieldFrame } from '../form/FieldFrame';
import { NumberField } from '../form/NumberField';
import { SelectField } from '../form/SelectField';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { PhotoField } from './PhotoField';

interface FieldInputProps {
  form: UseFormReturn<FormContent>;
  field: Field;
  session: FormSession;
  /** The text of the stored value. An edit does not validate a field that still has it. */
  baseText: string;
  people: People;
}

/** The form control for one field. It subscribes to that field alone. */
export const FieldInput = memo(function FieldInput({
  form,
  field,
  session,
  baseText,
  people,
}: FieldInputProps): ReactElement {
  const { t } = useTranslation();
  const { DateInput } = useRuntime();
  const formatter = useFormatter();
  const formatLimit = (limit: number): string => formatter.formatNumber(limit);

  function validateText(text: string): string | true {
    if (!session.base.isNew && text === baseText) return true;
    const { version, base, decimalSeparator } = session;
    const input = findLinkedInput(version.definition, base.entityKey, field);
    const error =
      parseFieldText(field, text, decimalSeparator).error ??
      (input && parseInputText(input, text, decimalSeparator).error);
    return error ? describeValueError(error, formatLimit, t) : true;
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control: form.control,
    name: `texts.${field.key}`,
    rules: { validate: validateText },
  });
  const frameProps = {
    label: field.label,
    isRequired: field.required,
    error: fieldState.error?.message,
  };
  const textProps = { ...frameProps, ref, value, onChangeText: onChange, onBlur };

  /** A stored value stays selectable after its option or member was removed. */
  function buildOptions(values: string[], getLabel: (value: string) => string): SelectOption[] {
    const allValues = [...new Set([...values, baseText, value])].filter(Boolean);
    return [
      { value: '', label: t('form.none') },
      ...allValues.map((option) => ({ value: option, label: getLabel(option) })),
    ];
  }

  switch (field.type) {
    case 'text':
    case 'longText':
      return <TextField {...textProps} multiline={field.type === 'longText'} />;
    case 'number':
    case 'currency':
      return (
        <NumberField
          {...textProps}
          min={field.min}
          prefix={field.currencyCode && formatter.getCurrencySymbol(field.currencyCode)}
          hint={field.max === undefined ? undefined : describeLimits(field, formatLimit, t)}
        />
      );
    case 'date':
      return (
        <FieldFrame {...frameProps}>
          <DateInput
            label={field.label}
            value={value}
            onChange={onChange}
            isInvalid={fieldState.invalid}
          />
        </FieldFrame>
      );
    case 'choice':
      return (
        <SelectField
          {...frameProps}
          options={buildOptions(field.options ?? [], String)}
          value={value}
          onChange={onChange}
        />
      );
    case 'person':
      return (
        <SelectField
          {...frameProps}
          options={buildOptions(
            people.members.map(({ id }) => id),
            people.getUserName
          )}
          value={value}
          onChange={onChange}
        />
      );
    case 'checkbox':
      return (
        <SwitchField
          {...frameProps}
          value={value !== ''}
          onChange={(isChecked) => onChange(isChecked ? CHECKED_TEXT : '')}
        />
      );
    case 'photo':
      return (
        <PhotoField
          {...frameProps}
          projectId={session.projectId}
          photoId={value}
          form={form}
          fieldKey={field.key}
          onRemove={() => onChange('')}
        />
      );
  }
});

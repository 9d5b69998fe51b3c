import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatInputText, parseInputText } from '@/domain/calculator/inputText';
import { formatCellValue, getNumberKind, getUnitText } from '@/domain/calculator/numberFormat';
import type { CalculatorInput } from '@/domain/definition/schema';
import { useFormatter, useRuntime } from '@/hooks/useRuntime';
import { describeLimits, describeValueError } from '@/services/i18n/messages';

import { FieldFrame } from '../form/FieldFrame';
import { NumberField } from '../form/NumberField';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';

interface CalculatorInputFieldProps {
  input: CalculatorInput;
  text: string;
  /** False hides the error of a required input that the user has not reached yet. */
  isTouched: boolean;
  onChange: (address: string, text: string) => void;
}

export const CalculatorInputField = memo(function CalculatorInputField({
  input,
  text,
  isTouched,
  onChange,
}: CalculatorInputFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DateInput } = useRuntime();
  const { decimalSeparator } = useFormatter();
  const formatLimit = (limit: number): string => formatInputText(input, limit, decimalSeparator);
  const setText = (newText: string): void => onChange(input.cell, newText);

  const { error } = parseInputText(input, text, decimalSeparator);
  const frameProps = {
    label: input.label,
    error:
      error && (isTouched || text !== '') ? describeValueError(error, formatLimit, t) : undefined,
    hint: input.max === undefined ? undefined : describeLimits(input, formatLimit, t),
  };

  if (input.type === 'choice') {
    const options = [
      { value: '', label: t('form.none') },
      ...(input.options ?? []).map((value) => ({ value, label: value })),
    ];
    return <SelectField {...frameProps} options={options} value={text} onChange={setText} />;
  }
  const textProps = { ...frameProps, value: text, onChangeText: setText, selectTextOnFocus: true };
  switch (getNumberKind(input.numberFormat)) {
    case 'date':
      return (
        <FieldFrame {...frameProps}>
          <DateInput
            label={input.label}
            value={text}
            onChange={setText}
            isInvalid={frameProps.error !== undefined}
          />
        </FieldFrame>
      );
    case 'dateTime':
      return (
        <TextField
          {...textProps}
          keyboardType="numbers-and-punctuation"
          hint={t('valueErrors.not-a-date')}
        />
      );
    case 'time':
      // Android's numeric keypad has no colon, and it uses the default keyboard for this type.
      return (
        <TextField
          {...textProps}
          keyboardType="numbers-and-punctuation"
          suffix={t('calculator.timeFormat')}
        />
      );
    case 'percent':
      return <NumberField {...textProps} min={input.min} suffix="%" />;
    case 'plain': {
      const unit = getUnitText(input.numberFormat);
      const unitProps = formatCellValue(1, input.numberFormat, 'en').startsWith(unit)
        ? { prefix: unit }
        : { suffix: unit };
      return <NumberField {...textProps} {...unitProps} min={input.min} />;
    }
  }
});

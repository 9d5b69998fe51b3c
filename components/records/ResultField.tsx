import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Field } from '@/domain/definition/schema';
import type { FormTexts } from '@/domain/records/formText';
import type { FieldValues } from '@/domain/records/schema';
import { useFormatter } from '@/hooks/useRuntime';
import type { FormContent } from '@/sync/formDraft';

import { FieldFrame } from '../form/FieldFrame';
import { ValueBox } from '../form/ValueBox';

interface ResultFieldProps {
  control: Control<FormContent>;
  field: Field;
  computeValues: (texts: FormTexts) => FieldValues;
}

/** A field that a linked calculator computes while the other fields are edited. */
export function ResultField({ control, field, computeValues }: ResultFieldProps): ReactElement {
  const { t } = useTranslation();
  const texts = useWatch({ control, name: 'texts' });
  const text = useFormatter().formatValue(field, computeValues(texts)[field.key]);
  return (
    <FieldFrame label={field.label}>
      <ValueBox
        text={text || t('form.calculated')}
        icon="calculator-outline"
        isPlaceholder={text === ''}
        isReadOnly
      />
    </FieldFrame>
  );
}

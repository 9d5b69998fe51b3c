import { type ReactElement, useEffect, useMemo } from 'react';
import { type Control, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { computeResultValues, getResultFieldKeys } from '@/domain/calculator/linkedRecord';
import type { EntityType, Field } from '@/domain/definition/schema';
import { getActiveFields, getStatus } from '@/domain/definition/selectors';
import type { Role } from '@/domain/identity';
import { buildFormTexts, type FormTexts, parseTouchedValues } from '@/domain/records/formText';
import { getNextStatuses } from '@/domain/records/permissions';
import type { FieldValues } from '@/domain/records/schema';
import type { People } from '@/hooks/useProject';
import type { FormContent, FormDraft, FormSession } from '@/sync/formDraft';

import { type BarHint, BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { ScrollScreen } from '../common/Screen';
import { FieldInput } from './FieldInput';
import { ResultField } from './ResultField';
import { StatusSelector } from './StatusSelector';

export interface FormSubmission {
  /** The touched fields. */
  values: FieldValues;
  status: string;
}

interface RecordFormProps {
  draft: FormDraft;
  entityType: EntityType;
  role: Role;
  people: People;
  hint?: BarHint;
  isSaving?: boolean;
  onChange?: (content: FormContent) => void;
  onSubmit: (submission: FormSubmission) => void;
}

export function RecordForm({
  draft,
  entityType,
  role,
  people,
  hint,
  isSaving,
  onChange,
  onSubmit,
}: RecordFormProps): ReactElement {
  const { session } = draft;
  const { base, version, decimalSeparator } = session;
  const form = useForm<FormContent>({ defaultValues: draft.content, mode: 'onTouched' });
  const { control, subscribe } = form;

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => onChange?.(values) }),
    [subscribe, onChange]
  );

  const fields = useMemo(() => getActiveFields(entityType), [entityType]);
  const computeValues = useMemo(() => createValueComputer(session, fields), [session, fields]);
  const baseTexts = buildFormTexts(fields, base.values, decimalSeparator);
  const resultKeys = getResultFieldKeys(version.definition, entityType.key);
  const submitForm = form.handleSubmit(({ texts, status }) => {
    const editableFields = fields.filter(({ key }) => !resultKeys.includes(key));
    onSubmit({
      values: parseTouchedValues(editableFields, baseTexts, texts, decimalSeparator),
      status,
    });
  });

  const [firstInput, ...otherInputs] = fields.map((field) =>
    resultKeys.includes(field.key) ? (
      <ResultField key={field.key} control={control} field={field} computeValues={computeValues} />
    ) : (
      <FieldInput
        key={field.key}
        form={form}
        field={field}
        session={session}
        baseText={baseTexts[field.key] ?? ''}
        people={people}
      />
    )
  );
  return (
    <ScrollScreen
      background="surface"
      footer={
        <SaveBar
          control={control}
          hint={hint}
          isSaving={isSaving}
          onSave={() => void submitForm()}
        />
      }
    >
      {firstInput}
      <StatusSelector
        control={control}
        currentStatus={getStatus(entityType, base.status)}
        nextStatuses={base.isNew ? [] : getNextStatuses(entityType, base.status, role)}
      />
      {otherInputs}
    </ScrollScreen>
  );
}

/** Creates a function that computes the results once for all result fields of one keystroke. */
function createValueComputer(
  { base, version, decimalSeparator }: FormSession,
  fields: Field[]
): (texts: FormTexts) => FieldValues {
  const baseTexts = buildFormTexts(fields, base.values, decimalSeparator);
  let cache: { key: string; values: FieldValues } | undefined;
  return (texts) => {
    const key = JSON.stringify(texts);
    if (cache?.key !== key) {
      const touchedValues = parseTouchedValues(fields, baseTexts, texts, decimalSeparator);
      cache = {
        key,
        values: { ...base.values, ...computeResultValues(version.definition, base, touchedValues) },
      };
    }
    return cache.values;
  };
}

interface SaveBarProps extends Pick<RecordFormProps, 'hint' | 'isSaving'> {
  control: Control<FormContent>;
  onSave: () => void;
}

function SaveBar({ control, hint, isSaving, onSave }: SaveBarProps): ReactElement {
  const { t } = useTranslation();
  const { errors, isSubmitted } = useFormState({ control });
  const count = isSubmitted ? Object.keys(errors.texts ?? {}).length : 0;
  return (
    <BottomBar
      hint={
        count > 0
          ? { text: t('form.fixFields', { count }), icon: 'alert-circle', color: 'red' }
          : hint
      }
    >
      <Button label={t('common.save')} isLoading={isSaving} onPress={onSave} />
    </BottomBar>
  );
}

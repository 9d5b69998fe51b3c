import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { OnlineActionBar } from '@/components/common/OnlineActionBar';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { buildFieldFormValues, createFieldResolver } from '@/components/design/fieldForm';
import { ControlledTextField } from '@/components/form/ControlledTextField';
import { SIGNED_KEYBOARD_TYPE } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { SwitchField } from '@/components/form/SwitchField';
import { findByKey } from '@/domain/collections';
import { removeField, upsertField } from '@/domain/definition/edits';
import { createKeyFromUuid } from '@/domain/definition/keys';
import { hasCompatibleType } from '@/domain/definition/publish';
import { type Field, FIELD_TYPES } from '@/domain/definition/schema';
import { isNumericField } from '@/domain/definition/selectors';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDraftEditor, useDraftEntityType } from '@/hooks/useDraftEditor';
import { useReplica } from '@/hooks/useProject';
import { useLanguage } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/routes';

function buildNewField(): Field {
  return {
    key: createKeyFromUuid('field', randomUUID()),
    label: '',
    type: 'text',
    required: false,
    archived: false,
  };
}

export function FieldEditorScreen({ route }: ScreenProps<'FieldEditor'>): ReactElement {
  const { t } = useTranslation();
  const { projectId, entityKey, fieldKey } = route.params;
  const { formatter, currencyCode } = useLanguage();
  const entityType = useDraftEntityType(projectId, entityKey);
  const liveField = findByKey(useReplica(projectId).findEntityType(entityKey)?.fields, fieldKey);
  const [original] = useState(() => findByKey(entityType.fields, fieldKey) ?? buildNewField());

  const { control, handleSubmit, formState } = useForm({
    resolver: createFieldResolver(original, formatter.decimalSeparator, t),
    defaultValues: buildFieldFormValues(original, formatter.decimalSeparator, currencyCode),
  });
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const { value: isRequired, onChange: setIsRequired } = useController({
    control,
    name: 'required',
  }).field;

  const { commitEntityType, confirmRemoval } = useDraftEditor(projectId, formState.isDirty);
  const save = useAsyncAction(
    handleSubmit((field) => commitEntityType(upsertField(entityType, field)))
  );
  const remove = useAsyncAction(async () => {
    if (await confirmRemoval(original.label, t('design.removeFieldMessage'))) {
      await commitEntityType(removeField(entityType, original.key));
    }
  });

  const limitProps = {
    control,
    keyboardType: SIGNED_KEYBOARD_TYPE,
    placeholder: t('design.noLimit'),
  } as const;
  return (
    <ScrollScreen
      background="surface"
      footer={
        <OnlineActionBar label={t('common.save')} isLoading={save.isRunning} onPress={save.run} />
      }
    >
      <ScreenHeader title={t(fieldKey ? 'design.editField' : 'design.addField')} />
      <ControlledTextField
        control={control}
        name="label"
        label={t('design.name')}
        autoFocus={!fieldKey}
      />
      <SelectField
        label={t('design.type')}
        options={FIELD_TYPES.map((value) => ({ value, label: t(`fieldTypes.${value}`) }))}
        value={type}
        onChange={setType}
      />
      {liveField && !hasCompatibleType(liveField, { type }) && (
        <Notice color="amber" icon="archive-outline" message={t('design.retypeWarning')} />
      )}
      {type === 'choice' && (
        <ControlledTextField
          control={control}
          name="options"
          label={t('design.options')}
          hint={t('design.optionsHint')}
          multiline
        />
      )}
      {type === 'currency' && (
        <ControlledTextField
          control={control}
          name="currencyCode"
          label={t('design.currency')}
          hint={t('design.currencyHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      {isNumericField({ type }) && (
        <>
          <ControlledTextField {...limitProps} name="min" label={t('design.min')} />
          <ControlledTextField {...limitProps} name="max" label={t('design.max')} />
        </>
      )}
      <SwitchField
        label={t('design.required')}
        hint={t('design.requiredHint')}
        value={isRequired}
        onChange={setIsRequired}
      />
      {fieldKey !== undefined && (
        <Button
          variant="destructive"
          label={t('design.removeField')}
          isLoading={remove.isRunning}
          onPress={remove.run}
        />
      )}
    </ScrollScreen>
  );
}

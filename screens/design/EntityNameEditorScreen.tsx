import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { OnlineActionBar } from '@/components/common/OnlineActionBar';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ControlledTextField } from '@/components/form/ControlledTextField';
import { renameEntityType } from '@/domain/definition/edits';
import { labelSchema } from '@/domain/definition/schema';
import { getEntityLabel, getEntityPluralLabel } from '@/domain/definition/selectors';
import { MAX_LABEL_LENGTH } from '@/domain/limits';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDraftEditor, useDraftEntityType } from '@/hooks/useDraftEditor';
import type { ScreenProps } from '@/navigation/routes';

const labelsSchema = z.object({ label: labelSchema, pluralLabel: labelSchema });

export function EntityNameEditorScreen({ route }: ScreenProps<'EntityNameEditor'>): ReactElement {
  const { t } = useTranslation();
  const { projectId, entityKey } = route.params;
  const entityType = useDraftEntityType(projectId, entityKey);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(labelsSchema),
    defaultValues: {
      label: getEntityLabel(entityType),
      pluralLabel: getEntityPluralLabel(entityType),
    },
  });
  const { commitEntityType } = useDraftEditor(projectId, formState.isDirty);
  const save = useAsyncAction(
    handleSubmit(({ label, pluralLabel }) =>
      commitEntityType(renameEntityType(entityType, label, pluralLabel))
    )
  );

  const invalidMessage = t('common.invalidName', { limit: MAX_LABEL_LENGTH });
  return (
    <ScrollScreen
      background="surface"
      footer={
        <OnlineActionBar label={t('common.save')} isLoading={save.isRunning} onPress={save.run} />
      }
    >
      <ScreenHeader title={t('project.rename')} />
      <ControlledTextField
        control={control}
        name="label"
        label={t('design.singularName')}
        invalidMessage={invalidMessage}
      />
      <ControlledTextField
        control={control}
        name="pluralLabel"
        label={t('design.pluralName')}
        invalidMessage={invalidMessage}
      />
    </ScrollScreen>
  );
}

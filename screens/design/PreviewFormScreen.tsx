import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/common/ScreenHeader';
import { RecordForm } from '@/components/records/RecordForm';
import { getEntityLabel } from '@/domain/definition/selectors';
import { useDraftEntityType } from '@/hooks/useDraftEditor';
import { usePreview } from '@/hooks/usePreview';
import { useFormatter } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/routes';
import { buildFormDraft } from '@/sync/buildFormDraft';

const PREVIEW_ID = 'preview';

export function PreviewFormScreen({ navigation, route }: ScreenProps<'PreviewForm'>): ReactElement {
  const { t } = useTranslation();
  const { projectId, entityKey, recordId } = route.params;
  const { decimalSeparator } = useFormatter();
  const { definition, people, records } = usePreview(projectId);
  const entityType = useDraftEntityType(projectId, entityKey);
  const record = records.find(({ id }) => id === recordId);
  const draft = buildFormDraft({
    projectId,
    entityType,
    record,
    decimalSeparator,
    version: { id: PREVIEW_ID, definition },
    generateId: () => PREVIEW_ID,
  });

  return (
    <>
      <ScreenHeader
        title={t(record ? 'records.edit' : 'records.new', { label: getEntityLabel(entityType) })}
        subtitle={t('preview.title')}
      />
      <RecordForm
        draft={draft}
        entityType={entityType}
        role="owner"
        people={people}
        hint={{ icon: 'eye-outline', text: t('preview.nothingSaved') }}
        onSubmit={() => navigation.goBack()}
      />
    </>
  );
}

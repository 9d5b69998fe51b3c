import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScrollScreen } from '@/components/common/Screen';
import { HeaderButton, ScreenHeader } from '@/components/common/ScreenHeader';
import { RecordActionBar } from '@/components/records/RecordActionBar';
import { RecordFields } from '@/components/records/RecordFields';
import { RecordHeader } from '@/components/records/RecordHeader';
import { getEntityLabel } from '@/domain/definition/selectors';
import { useDraftEntityType } from '@/hooks/useDraftEditor';
import { usePreview } from '@/hooks/usePreview';
import { createThemedStyles } from '@/hooks/useTheme';
import type { ScreenProps } from '@/navigation/routes';

export function PreviewRecordScreen({
  navigation,
  route: { params },
}: ScreenProps<'PreviewRecord'>): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { projectId, entityKey, recordId } = params;
  const { people, records } = usePreview(projectId);
  const entityType = useDraftEntityType(projectId, entityKey);
  const [record, setRecord] = useState(() => records.find(({ id }) => id === recordId));
  if (!record) return null;

  return (
    <ScrollScreen
      header={
        <View style={styles.header}>
          <RecordHeader record={record} entityType={entityType} people={people} />
        </View>
      }
      footer={
        <RecordActionBar
          record={record}
          entityType={entityType}
          role="owner"
          onMove={({ key }) => setRecord({ ...record, status: key })}
        />
      }
    >
      <ScreenHeader
        title={getEntityLabel(entityType)}
        subtitle={t('preview.title')}
        right={
          <HeaderButton
            isProminent
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('PreviewForm', params)}
          />
        }
      />
      <RecordFields
        projectId={projectId}
        entityType={entityType}
        values={record.values}
        people={people}
      />
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles((theme) => ({
  header: {
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomColor: theme.border,
    backgroundColor: theme.surface,
  },
}));

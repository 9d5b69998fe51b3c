import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SCREEN_MARGIN } from '@/constants/theme';
import type { EntityType } from '@/domain/definition/schema';
import { getStatus } from '@/domain/definition/selectors';
import type { LocalRecord } from '@/domain/records/overlay';
import { useNow } from '@/hooks/useNow';
import type { People } from '@/hooks/useProject';
import { useRecordTitle } from '@/hooks/useRecords';
import { useFormatter } from '@/hooks/useRuntime';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { Badge, StatusChip } from '../common/Badge';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';

interface RecordHeaderProps {
  record: LocalRecord;
  entityType: EntityType;
  people: People;
}

export function RecordHeader({ record, entityType, people }: RecordHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = useRecordTitle(entityType, record.values, people);
  const time = useFormatter().formatTimeAgo(record.updatedAt, useNow());
  const color = record.pending ? 'amber' : 'secondary';
  return (
    <View style={[layout.stack, styles.header]}>
      <AppText role="heading" variant="heading" numberOfLines={3}>
        {title}
      </AppText>
      <View style={layout.wrappingRow}>
        {record.deleted ? (
          <Badge label={t('records.deleted')} color="red" />
        ) : (
          <StatusChip status={getStatus(entityType, record.status)} />
        )}
        <View style={[layout.tightRow, layout.shrink]}>
          <Icon name={record.pending ? 'time-outline' : 'checkmark-done'} size={16} color={color} />
          <AppText variant="footnote" color={color} style={layout.shrink}>
            {record.pending
              ? t('sync.pending')
              : t('records.synced', { name: people.getUserName(record.updatedBy), time })}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  header: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 14,
    paddingBottom: 4,
    backgroundColor: theme.surface,
  },
}));

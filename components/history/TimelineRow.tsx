import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type TimelineEvent, wasSavedOffline } from '@/domain/records/timeline';
import { useProject, useReplica } from '@/hooks/useProject';
import { useRestoreValue } from '@/hooks/useRecordChange';
import { useRecord, useRecordTitle } from '@/hooks/useRecords';
import { useFormatter } from '@/hooks/useRuntime';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Touchable } from '../common/Touchable';
import { ConflictMessage } from './ConflictMessage';
import { EntryRow } from './EntryRow';

interface TimelineRowProps {
  projectId: string;
  event: TimelineEvent;
  showsRecordTitle: boolean;
  /** True if another event of the same day follows. */
  hasConnector: boolean;
  onPress: () => void;
}

/** One save: who made it, when, and what it changed. */
export function TimelineRow({
  projectId,
  event,
  showsRecordTitle,
  hasConnector,
  onPress,
}: TimelineRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const { people } = useProject(projectId);
  const entityType = useReplica(projectId).findEntityType(event.entityKey);
  const record = useRecord(projectId, event.recordId);
  const recordTitle = useRecordTitle(entityType, record?.values, people);
  const restoreValue = useRestoreValue(projectId, record);

  const name = people.getUserName(event.userId);
  const kinds = event.entries.map(({ kind }) => kind);
  const isCreate = kinds.includes('create');
  const changes = event.entries.filter(
    ({ kind }) => kind === 'status' || (kind === 'update' && !isCreate)
  );

  return (
    <View style={styles.row}>
      <View style={styles.avatarColumn}>
        <Avatar name={name} size={32} />
        {hasConnector && <View style={styles.connector} />}
      </View>
      <View style={styles.content}>
        <Touchable onPress={onPress} style={styles.summary}>
          <View style={layout.tightRow}>
            <AppText variant="callout" weight="semibold" style={layout.fill}>
              {name}
            </AppText>
            {event.isPending && <Icon name="time-outline" size={15} color="amber" />}
            <AppText variant="footnote" color={event.isPending ? 'amber' : 'secondary'}>
              {formatter.formatDate(event.at, 'time')}
            </AppText>
            <Icon name="chevron-forward" size={14} />
          </View>
          {showsRecordTitle && (
            <AppText variant="caption" weight="semibold" color="blue" numberOfLines={2}>
              {recordTitle}
            </AppText>
          )}
          {event.isPending && (
            <AppText variant="footnote" color="amber">
              {t('sync.pending')}
            </AppText>
          )}
          {wasSavedOffline(event) && (
            <AppText variant="footnote" color="secondary">
              {t('history.savedOffline', {
                time: formatter.formatDateTime(event.savedAt, new Date(event.at)),
              })}
            </AppText>
          )}
          {isCreate && (
            <AppText variant="caption" color="secondary">
              {t('history.created', { count: kinds.filter((kind) => kind === 'update').length })}
            </AppText>
          )}
          {kinds.includes('delete') && (
            <AppText variant="caption" color="red">
              {t('history.deleted')}
            </AppText>
          )}
          {changes.map((entry) => (
            <EntryRow key={entry.field} entry={entry} entityType={entityType} people={people} />
          ))}
        </Touchable>
        {changes.map((entry) => (
          <ConflictMessage
            key={entry.field}
            entry={entry}
            entityType={entityType}
            people={people}
            userId={event.userId}
            currentValues={record?.values}
            onRestore={restoreValue}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: 'row', gap: 12 },
  avatarColumn: { alignItems: 'center' },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: 6,
    borderRadius: 1,
    backgroundColor: theme.border,
  },
  content: { flex: 1, gap: 8, paddingBottom: 20 },
  summary: { gap: 3 },
}));

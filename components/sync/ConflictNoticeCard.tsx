import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useProject, useReplica } from '@/hooks/useProject';
import { useRestoreValue } from '@/hooks/useRecordChange';
import { useRecord, useRecordTitle } from '@/hooks/useRecords';
import type { ConflictNotice } from '@/sync/context';

import { AppText } from '../common/AppText';
import { ButtonGroup } from '../common/ButtonGroup';
import { Card } from '../common/Card';
import { ConflictMessage } from '../history/ConflictMessage';

interface ConflictNoticeCardProps {
  notice: ConflictNotice;
  onOpenHistory: () => void;
}

export function ConflictNoticeCard({
  notice,
  onOpenHistory,
}: ConflictNoticeCardProps): ReactElement {
  const { t } = useTranslation();
  const { engine } = useAccount();
  const { projectId } = notice;
  const { people } = useProject(projectId);
  const entityType = useReplica(projectId).findEntityType(notice.entityKey);
  const record = useRecord(projectId, notice.recordId);
  const title = useRecordTitle(entityType, record?.values, people);
  const restoreValue = useRestoreValue(projectId, record);
  const dismiss = useAsyncAction(() => engine.notices.removeEntry(notice.id));

  return (
    <Card>
      <AppText weight="semibold" numberOfLines={2}>
        {title}
      </AppText>
      {notice.entries.map((entry) => (
        <ConflictMessage
          key={entry.field}
          entry={entry}
          entityType={entityType}
          people={people}
          userId={notice.userId}
          currentValues={record?.values}
          onRestore={restoreValue}
        />
      ))}
      <ButtonGroup
        buttons={[
          {
            variant: 'secondary',
            isCompact: true,
            label: t('conflict.showHistory'),
            onPress: onOpenHistory,
          },
          { variant: 'plain', isCompact: true, label: t('common.dismiss'), onPress: dismiss.run },
        ]}
      />
    </Card>
  );
}

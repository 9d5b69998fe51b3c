import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/common/ActionMenu';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { IconIllustration } from '@/components/common/Illustrations';
import { Screen, ScrollScreen } from '@/components/common/Screen';
import { HeaderButton, ScreenHeader } from '@/components/common/ScreenHeader';
import { SkeletonRows } from '@/components/common/Skeleton';
import { Tabs } from '@/components/common/Tabs';
import { SaveDetailsSheet } from '@/components/history/SaveDetailsSheet';
import { Timeline } from '@/components/history/Timeline';
import { UnavailableProject } from '@/components/projects/UnavailableProject';
import { RecordActionBar } from '@/components/records/RecordActionBar';
import { RecordFields } from '@/components/records/RecordFields';
import { RecordHeader } from '@/components/records/RecordHeader';
import type { EntityType, Status } from '@/domain/definition/schema';
import { getEntityLabel } from '@/domain/definition/selectors';
import type { LocalRecord } from '@/domain/records/overlay';
import { canEditRecord, canWriteRecords } from '@/domain/records/permissions';
import type { TimelineEvent } from '@/domain/records/timeline';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useProject, useReplica } from '@/hooks/useProject';
import { useConfirmTransition, useSaveRecordChange } from '@/hooks/useRecordChange';
import { useAreRecordsLoaded, useRecord, useRecordTitle } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routes';

const TABS = ['details', 'history'] as const;

export function RecordDetailScreen(props: ScreenProps<'RecordDetail'>): ReactElement {
  const { t } = useTranslation();
  const { projectId, recordId } = props.route.params;
  const { isAvailable } = useProject(projectId);
  const areRecordsLoaded = useAreRecordsLoaded(projectId);
  const record = useRecord(projectId, recordId);
  const entityType = useReplica(projectId).findEntityType(record?.entityKey ?? '');

  if (!isAvailable) return <UnavailableProject />;
  if (record && entityType) {
    return <RecordDetail {...props} record={record} entityType={entityType} />;
  }
  if (!areRecordsLoaded) return <SkeletonRows />;
  return (
    <EmptyState
      illustration={<IconIllustration icon="cloud-download" color="blue" />}
      title={t('common.notDownloaded')}
      message={t('common.downloadWhenOnline')}
    />
  );
}

interface RecordDetailProps extends ScreenProps<'RecordDetail'> {
  record: LocalRecord;
  entityType: EntityType;
}

function RecordDetail({ navigation, route, record, entityType }: RecordDetailProps): ReactElement {
  const { t } = useTranslation();
  const { projectId, recordId, initialTab = 'details' } = route.params;
  const { role, people } = useProject(projectId);
  const title = useRecordTitle(entityType, record.values, people);
  const saveChange = useSaveRecordChange(projectId);
  const confirmAction = useConfirmation();
  const confirmTransition = useConfirmTransition(projectId);
  const [tab, setTab] = useState(initialTab);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [openEvent, setOpenEvent] = useState<TimelineEvent>();

  const move = useAsyncAction(async (status: Status) => {
    if (await confirmTransition(status)) await saveChange(record, { status: status.key });
  });
  const deleteRecord = useAsyncAction(async () => {
    const request = {
      title: t('common.deleteTitle', { name: title }),
      message: t('records.deleteMessage'),
      actionLabel: t('common.delete'),
      isDestructive: true,
    };
    if (!(await confirmAction(request))) return;
    await saveChange(record, { isDelete: true });
    navigation.goBack();
  });

  const formParams = { projectId, entityKey: entityType.key };
  const duplicateRecord = (): void =>
    navigation.navigate('RecordForm', { ...formParams, values: record.values });
  const canDuplicate = canWriteRecords(role) && !record.deleted && !entityType.archived;
  const canEdit = canDuplicate && canEditRecord(entityType, record.status, role);
  const headerButtons = canDuplicate && (
    <>
      {canEdit && (
        <HeaderButton
          isProminent
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('RecordForm', { ...formParams, recordId })}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => setIsMenuOpen(true)}
      />
    </>
  );

  return (
    <Screen background="surface">
      <ScreenHeader title={getEntityLabel(entityType)} right={headerButtons} />
      <RecordHeader record={record} entityType={entityType} people={people} />
      <Tabs
        options={TABS.map((value) => ({ value, label: t(`records.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'details' ? (
        <ScrollScreen>
          <RecordFields
            projectId={projectId}
            entityType={entityType}
            values={record.values}
            people={people}
          />
        </ScrollScreen>
      ) : (
        <Timeline projectId={projectId} recordId={recordId} onPressEvent={setOpenEvent} />
      )}
      <RecordActionBar
        record={record}
        entityType={entityType}
        role={role}
        onMove={move.run}
        onSaveAsNew={duplicateRecord}
      />
      <ActionMenu
        isVisible={isMenuOpen}
        title={title}
        actions={[
          { icon: 'copy-outline', label: t('records.duplicate'), onPress: duplicateRecord },
          canEdit && {
            icon: 'trash-outline',
            label: t('common.delete'),
            isDestructive: true,
            onPress: deleteRecord.run,
          },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
      {openEvent && (
        <SaveDetailsSheet
          projectId={projectId}
          event={openEvent}
          onClose={() => setOpenEvent(undefined)}
        />
      )}
    </Screen>
  );
}

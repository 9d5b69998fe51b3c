import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { IconIllustration } from '@/components/common/Illustrations';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { ConflictNoticeCard } from '@/components/sync/ConflictNoticeCard';
import { PendingItemRow, PendingPhotoRow } from '@/components/sync/PendingRows';
import { SyncSummaryCard } from '@/components/sync/SyncSummaryCard';
import { UnsavedChangeCard } from '@/components/sync/UnsavedChangeCard';
import { useAccount, useProjectOverviews, useSyncStatus } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { ScreenProps } from '@/navigation/routes';
import type { UnsavedItem } from '@/sync/unsavedChange';

/** Further entries of a section appear as these are resolved. */
const MAX_SECTION_LENGTH = 30;

export function SyncScreen({ navigation }: ScreenProps<'Sync'>): ReactElement {
  const { t } = useTranslation();
  const { engine } = useAccount();
  const status = useSyncStatus();
  const unsavedChanges = useStore(engine.unsavedChanges.store);
  const notices = useStore(engine.notices.store);
  const photos = useStore(engine.photoQueue.queuedPhotos.store);
  const items = useProjectOverviews().flatMap(({ projectId, queuedItems }) =>
    queuedItems.map(({ item }) => ({ projectId, item }))
  );
  const sync = useAsyncAction(() => engine.syncNow());

  function openAsNewRecord({ id, projectId, retryItem, recordValues }: UnsavedItem): void {
    navigation.navigate('RecordForm', {
      projectId,
      entityKey: retryItem.payload.entityKey,
      values: recordValues,
      unsavedChangeId: id,
    });
  }

  const describeOverflow = (entryCount: number): string | undefined =>
    entryCount > MAX_SECTION_LENGTH
      ? t('common.andMore', { count: entryCount - MAX_SECTION_LENGTH })
      : undefined;
  const pendingRows = [
    ...items
      .slice(0, MAX_SECTION_LENGTH)
      .map(({ projectId, item }) => (
        <PendingItemRow key={item.id} projectId={projectId} item={item} />
      )),
    ...photos.map((photo) => <PendingPhotoRow key={photo.id} photo={photo} />),
  ].slice(0, MAX_SECTION_LENGTH);
  const footer = (
    <BottomBar hint={{ text: t('form.offlineHint') }}>
      {status.problem === 'session-expired' ? (
        <Button label={t('auth.againTitle')} onPress={() => navigation.navigate('SignIn')} />
      ) : (
        <Button
          icon="sync"
          label={t('sync.syncNow')}
          isLoading={sync.isRunning}
          onPress={sync.run}
        />
      )}
    </BottomBar>
  );

  return (
    <ScrollScreen footer={footer}>
      <ScreenHeader title={t('sync.title')} />
      <SyncSummaryCard status={status} />
      {unsavedChanges.length > 0 && (
        <Section title={t('sync.notSaved')} footer={describeOverflow(unsavedChanges.length)}>
          {unsavedChanges.slice(0, MAX_SECTION_LENGTH).map((change) => (
            <UnsavedChangeCard key={change.id} change={change} onSaveAsNew={openAsNewRecord} />
          ))}
        </Section>
      )}
      {notices.length > 0 && (
        <Section title={t('sync.conflicts')} footer={describeOverflow(notices.length)}>
          {notices.slice(0, MAX_SECTION_LENGTH).map((notice) => (
            <ConflictNoticeCard
              key={notice.id}
              notice={notice}
              onOpenHistory={() =>
                navigation.navigate('RecordDetail', {
                  projectId: notice.projectId,
                  recordId: notice.recordId,
                  initialTab: 'history',
                })
              }
            />
          ))}
        </Section>
      )}
      {pendingRows.length > 0 && (
        <Section title={t('sync.pending')} footer={describeOverflow(status.pendingCount)}>
          <ListCard>{pendingRows}</ListCard>
        </Section>
      )}
      {pendingRows.length + unsavedChanges.length + notices.length === 0 && (
        <EmptyState
          illustration={<IconIllustration icon="checkmark-done" color="green" />}
          title={t('sync.emptyTitle')}
          message={t('sync.emptyMessage')}
        />
      )}
    </ScrollScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useStore } from 'zustand';

import type { Definition, EntityType } from '@/domain/definition/schema';
import { canWriteRecords } from '@/domain/records/permissions';
import { useAccount } from '@/hooks/useAccount';
import { useProject, useReplica } from '@/hooks/useProject';
import { useStoredListOptions } from '@/hooks/useRecordList';
import { useAreRecordsLoaded } from '@/hooks/useRecords';

import { SkeletonRows } from '../common/Skeleton';
import { useSyncRefreshControl } from '../sync/useSyncRefreshControl';
import { RecordList } from './RecordList';

interface SyncedRecordListProps {
  projectId: string;
  definition: Definition;
  entityType: EntityType;
  /** Replaces the remembered filters. */
  initialStatusKey: string | undefined;
  isDownloading: boolean;
}

/** Connects `RecordList` to the records that this device holds. */
export function SyncedRecordList({
  projectId,
  definition,
  entityType,
  initialStatusKey,
  isDownloading,
}: SyncedRecordListProps): ReactElement {
  const navigation = useNavigation();
  const { role, people } = useProject(projectId);
  const { records } = useReplica(projectId);
  const areRecordsLoaded = useAreRecordsLoaded(projectId);
  const unsavedChanges = useStore(useAccount().engine.unsavedChanges.store);
  const refreshControl = useSyncRefreshControl();
  const [options, setOptions] = useStoredListOptions(projectId, entityType.key, initialStatusKey);
  const openRecord = useCallback(
    (recordId: string) => navigation.navigate('RecordDetail', { projectId, recordId }),
    [navigation, projectId]
  );

  if (!options || !areRecordsLoaded) return <SkeletonRows rowCount={7} />;
  return (
    <RecordList
      source={records}
      definition={definition}
      entityType={entityType}
      people={people}
      options={options}
      isLoading={isDownloading}
      unsavedRecordIds={unsavedChanges.map(
        (change) => (change.kind === 'item' ? change.retryItem : change.photo).recordId
      )}
      refreshControl={refreshControl}
      onChangeOptions={setOptions}
      onOpenRecord={openRecord}
      onCreateRecord={
        canWriteRecords(role)
          ? () => navigation.navigate('RecordForm', { projectId, entityKey: entityType.key })
          : undefined
      }
    />
  );
}

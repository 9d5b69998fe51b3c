import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { EntityType } from '@/domain/definition/schema';
import { getField } from '@/domain/definition/selectors';
import type { LocalRecord } from '@/domain/records/overlay';
import type { FieldValues } from '@/domain/records/schema';
import { getDownloadProgress } from '@/stores/syncStatus';

import { useAccount } from './useAccount';
import { type People, useProjectMetadata, useReplica } from './useProject';
import { useFormatter } from './useRuntime';

/** Loads the stored records of a project, and returns whether they are in memory. */
export function useAreRecordsLoaded(projectId: string): boolean {
  const project = useAccount().engine.registry.getProject(projectId);
  useEffect(() => void project.loadCollection('records'), [project]);
  return useStore(project.replica.cache.store, ({ areRecordsLoaded }) => areRecordsLoaded);
}

export function useRecord(projectId: string, recordId: string): LocalRecord | undefined {
  useAreRecordsLoaded(projectId);
  const { records } = useReplica(projectId);
  return useSyncExternalStore(records.subscribe, () => records.getRecord(recordId));
}

export function useDownloadProgress(projectId: string): number | null {
  const cursors = useStore(useReplica(projectId).cache.store, (state) => state.cursors);
  return useProjectMetadata(projectId, ({ project }) => getDownloadProgress(project, cursors));
}

export function useRecordTitle(
  entityType: EntityType | undefined,
  values: FieldValues | undefined,
  people: People
): string {
  const { t } = useTranslation();
  const titleField = getField(entityType, entityType?.titleField ?? '');
  return (
    useFormatter().formatValue(titleField, values?.[titleField.key], people.getUserName) ||
    t('records.untitled')
  );
}

import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import type { EntityType } from '@/domain/definition/schema';
import { DEFAULT_LIST_OPTIONS, type ListOptions } from '@/domain/list/options';
import { RecordListModel, type RecordListSnapshot } from '@/stores/recordListModel';
import type { RecordSource } from '@/sync/localRecords';
import { readJson, writeJson } from '@/sync/storage/json';
import { getProjectKey } from '@/sync/storage/keys';

import { useAccount } from './useAccount';
import type { People } from './useProject';
import { useFormatter, useRuntime } from './useRuntime';

interface RecordList extends RecordListSnapshot {
  prepareSearch: () => void;
}

export function useRecordList(
  source: RecordSource,
  entityType: EntityType,
  people: People,
  options: ListOptions
): RecordList {
  const locale = useFormatter().localeTag;
  const model = useMemo(
    () =>
      new RecordListModel(source, {
        entityType,
        locale,
        userId: people.currentUserId,
        getUserName: people.getUserName,
      }),
    [source, entityType, locale, people]
  );
  const snapshot = useSyncExternalStore(model.subscribe, () => model.getSnapshot(options));
  return { ...snapshot, prepareSearch: () => void model.prepareSearchIndex() };
}

/** Returns the remembered filters and order of a list, which are `null` until they are read. */
export function useStoredListOptions(
  projectId: string,
  entityKey: string,
  initialStatusKey?: string
): [ListOptions | null, (options: ListOptions) => void] {
  const { storage } = useRuntime();
  const storageKey = getProjectKey(
    useAccount().userId,
    'cache',
    projectId,
    `listOptions/${entityKey}`
  );
  const [options, setOptions] = useState<ListOptions | null>(null);

  useEffect(() => {
    const filters = initialStatusKey !== undefined && {
      statusKey: initialStatusKey,
      isAssignedToMe: false,
    };
    void readJson<ListOptions>(storage, storageKey).then((stored) =>
      setOptions({ ...DEFAULT_LIST_OPTIONS, ...stored, ...filters })
    );
  }, [storage, storageKey, initialStatusKey]);

  function updateOptions(newOptions: ListOptions): void {
    setOptions(newOptions);
    if (newOptions.searchText !== options?.searchText) return;
    // A filter that cannot be remembered still applies.
    writeJson(storage, storageKey, { ...newOptions, searchText: '' }).catch(() => undefined);
  }
  return [options, updateOptions];
}

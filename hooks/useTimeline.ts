import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { HistoryDocument } from '@/domain/records/schema';
import { buildTimeline, type TimelineEvent } from '@/domain/records/timeline';

import { useAccount } from './useAccount';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';

const OLDER_PAGE_SIZE = 100;

export interface Timeline {
  /** `null` while the stored history loads. */
  events: TimelineEvent[] | null;
  /** Present if the server has history that is older than `events`. */
  loadOlder?: AsyncAction;
}

/** Returns the history of one record, or of the whole project if `recordId` is `null`. */
export function useTimeline(projectId: string, recordId: string | null): Timeline {
  const { engine, userId } = useAccount();
  const project = engine.registry.getProject(projectId);
  const { cache, outbox } = project.replica;
  const [olderDocuments, setOlderDocuments] = useState<HistoryDocument[]>([]);
  const queuedItems = useStore(outbox.store);
  useStore(cache.store, ({ historyRevision }) => historyRevision);
  useEffect(() => void project.loadCollection('history'), [project]);

  const isIncluded = (source: { recordId: string }): boolean =>
    recordId === null || source.recordId === recordId;
  const documents = [...cache.history.getDocuments().filter(isIncluded), ...olderDocuments];
  const oldest = documents.reduce<HistoryDocument | undefined>(
    (first, second) => (first && first.sequenceNumber < second.sequenceNumber ? first : second),
    undefined
  );

  const loadOlder = useAsyncAction(async () => {
    const beforeSequenceNumber = oldest?.sequenceNumber ?? Number.MAX_SAFE_INTEGER;
    const page = await engine.fetchHistory({
      projectId,
      recordId,
      beforeSequenceNumber,
      limit: OLDER_PAGE_SIZE,
    });
    setOlderDocuments([...olderDocuments, ...page]);
  });

  if (!cache.history.isFullyLoaded()) return { events: null };
  // Both a project's sequence numbers and a record's revisions count its saves from 1.
  const olderSaveCount =
    recordId === null
      ? (oldest?.sequenceNumber ?? 1) - 1
      : oldest
        ? oldest.revision - 1
        : (cache.records.getDocument(recordId)?.revision ?? 0);
  return {
    events: buildTimeline(
      documents,
      queuedItems.filter(({ item }) => isIncluded(item)),
      userId
    ),
    loadOlder: olderSaveCount > 0 ? loadOlder : undefined,
  };
}

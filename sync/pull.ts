import type { ApiResponse } from '@/domain/api';
import type { Project } from '@/domain/projects/project';
import { findEntriesToReport } from '@/domain/records/historyEntries';

import type { SyncContext } from './context';
import type { ProjectReplica } from './projectReplica';
import type { Cursors } from './serverCache';

type Page = ApiResponse<'pullChanges'>;

export function isBehind(cursors: Cursors | null, project: Project): boolean {
  return !cursors || Math.min(cursors.recordCursor, cursors.historyCursor) < project.sequenceNumber;
}

export function fetchPage(
  replica: ProjectReplica,
  { transport }: SyncContext,
  { recordCursor, historyCursor }: Cursors
): Promise<Page> {
  return transport.callApi('pullChanges', {
    projectId: replica.projectId,
    recordCursor,
    historyCursor,
  });
}

/** Stores the page that follows `cursors`, and a notice for each new conflict in it. */
export async function applyPage(
  replica: ProjectReplica,
  context: SyncContext,
  cursors: Cursors,
  page: Page
): Promise<void> {
  const { initialSequenceNumber } = cursors;

  // Notices are stored before the cursor, so that a crash repeats one rather than losing it.
  for (const document of page.history) {
    const entries =
      document.sequenceNumber > initialSequenceNumber
        ? findEntriesToReport(document, context.userId)
        : [];
    if (entries.length > 0) {
      await context.notices.addEntry({ ...document, entries, projectId: replica.projectId });
    }
  }
  await replica.cache.storePage(cursors, page);
}

/** Returns the changes in the project document, if they are exactly what follows `cursors`. */
export function getInlinePage(
  { latestChanges, sequenceNumber }: Project,
  { recordCursor, historyCursor }: Cursors
): Page | null {
  if (latestChanges?.baseSequenceNumber !== recordCursor || recordCursor !== historyCursor) {
    return null;
  }
  const { records, history } = latestChanges;
  return {
    records,
    history,
    recordCursor: sequenceNumber,
    historyCursor: sequenceNumber,
    hasMore: false,
  };
}

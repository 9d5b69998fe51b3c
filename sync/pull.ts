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

/** Pulls and stores one page, and returns whether the server has more. */
export async function pullPage(
  replica: ProjectReplica,
  context: SyncContext,
  project: Project,
  cursors: Cursors
): Promise<boolean> {
  const { recordCursor, historyCursor, initialSequenceNumber } = cursors;
  const page =
    getInlinePage(project, cursors) ??
    (await context.transport.callApi('pullChanges', {
      projectId: project.id,
      recordCursor,
      historyCursor,
    }));

  // Notices are stored before the cursor, so that a crash repeats one rather than losing it.
  for (const document of page.history) {
    const entries =
      document.sequenceNumber > initialSequenceNumber
        ? findEntriesToReport(document, context.userId)
        : [];
    if (entries.length > 0)
      await context.notices.addEntry({ ...document, entries, projectId: project.id });
  }
  await replica.cache.storePage(cursors, page);
  return page.hasMore;
}

/** Returns the changes in the project document, if they are exactly what follows `cursors`. */
function getInlinePage(
  { latestChanges, sequenceNumber }: Project,
  { recordCursor, historyCursor }: Cursors
): Page | null {
  if (latestChanges?.baseSequenceNumber !== recordCursor || recordCursor !== historyCursor)
    return null;
  const { records, history } = latestChanges;
  return {
    records,
    history,
    recordCursor: sequenceNumber,
    historyCursor: sequenceNumber,
    hasMore: false,
  };
}

import type { ErrorReason } from '@/domain/errors';
import type { Project } from '@/domain/projects/project';
import type { TaskState } from '@/sync/scheduler';
import type { Cursors } from '@/sync/serverCache';

/** Catching up on fewer saves than this is too quick to need a progress bar. */
const MIN_DOWNLOAD_SAVE_COUNT = 200;

export type SyncProblem = 'offline' | 'unreachable' | 'session-expired' | 'storage-full';

export interface SyncStatus {
  /** Outbox items and photos that the server has not acknowledged. */
  pendingCount: number;
  /** The highest `pendingCount` since it was last 0. */
  peakPendingCount: number;
  unsavedCount: number;
  noticeCount: number;
  isSyncing: boolean;
  problem: SyncProblem | null;
}

/** Request results decide whether there is a problem; the system's hint only words it. */
export function findSyncProblem(
  errorReasons: TaskState['errorReason'][],
  isOfflineHint: boolean
): SyncProblem | null {
  const hasReason = (reason: ErrorReason): boolean => errorReasons.includes(reason);
  if (hasReason('session-expired') || hasReason('account-disabled')) return 'session-expired';
  if (hasReason('storage-full')) return 'storage-full';
  if (errorReasons.every((reason) => reason === null)) return null;
  return isOfflineHint ? 'offline' : 'unreachable';
}

/** Returns the completed fraction of a first or a long download, or `null` if there is none. */
export function getDownloadProgress(
  project: Project | null,
  cursors: Cursors | null
): number | null {
  const recordCursor = cursors?.recordCursor ?? 0;
  const missingCount = (project?.sequenceNumber ?? 0) - recordCursor;
  const isFirstDownload = !cursors || recordCursor < cursors.initialSequenceNumber;
  const isDownloading = missingCount > (isFirstDownload ? 0 : MIN_DOWNLOAD_SAVE_COUNT);
  return isDownloading ? recordCursor / (recordCursor + missingCount) : null;
}

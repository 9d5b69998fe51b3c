import type { DefinitionChange } from '../definition/diff';
import type { Definition } from '../definition/schema';
import type { Role } from '../identity';
import type { HistoryDocument, RecordDocument } from '../records/schema';
import type { StatusCounts } from '../records/statusCounts';

/** The documents that the newest push wrote, which follow `baseSequenceNumber` without a gap. */
export interface LatestChanges {
  baseSequenceNumber: number;
  records: RecordDocument[];
  history: HistoryDocument[];
}

export interface Project {
  id: string;
  formatVersion: 1;
  ownerId: string;
  name: string;
  state: 'draft' | 'published';
  liveVersionId: string | null;
  draftVersionId: string;
  versionCount: number;
  /** Accepted, current members. */
  memberIds: string[];
  membershipRevision: number;
  /** Incremented by every server commit. */
  revision: number;
  /** The number of the newest save that changed a record. */
  sequenceNumber: number;
  /** Incremented by an operator after restoring a backup, to make devices download again. */
  syncEpoch: number;
  /** Each `entityKey.fieldKey` that ever held a value. */
  populatedFields: string[];
  statusCounts: StatusCounts;
  /** Set after a small push, so that a listening device needs no pull request. */
  latestChanges: LatestChanges | null;
  deletedAt: string | null;
  createdAt: string;
  updatedAt: string;
}

/** A member (`accepted`, with the user id as `id`) or a pending invitation. */
export interface Membership {
  id: string;
  projectId: string;
  userId: string | null;
  role: Role;
  invitedEmail: string;
  invitedAt: string;
  accepted: boolean;
  displayName: string;
  removedAt: string | null;
}

export interface SchemaVersion {
  id: string;
  projectId: string;
  number: number;
  definition: Definition;
  source: 'ai' | 'template' | 'import' | 'manual';
  /** The version that Undo returns to. */
  parentVersionId: string | null;
  /** The project name that Undo restores, if this version renamed the project. */
  previousProjectName: string | null;
  publishedAt: string | null;
  createdAt: string;
}

export interface ChatMessage {
  id: string;
  projectId: string;
  /** Sort key within the thread. */
  index: number;
  role: 'user' | 'assistant';
  text: string;
  resultingVersionId: string | null;
  changes: DefinitionChange[];
  isUndone: boolean;
  at: string;
}

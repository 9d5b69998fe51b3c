import type { HistoryDocument } from '@/domain/records/schema';

import type { SyncDependencies } from './ports';
import type { StoredList } from './storage/storedList';
import type { UnsavedChange } from './unsavedChange';

/** A save with a conflict that involves the user, reduced to the entries that concern them. */
export interface ConflictNotice extends HistoryDocument {
  projectId: string;
}

/** What the sync steps of all projects of one account share. */
export interface SyncContext extends SyncDependencies {
  unsavedChanges: StoredList<UnsavedChange>;
  notices: StoredList<ConflictNotice>;
  isStarted: () => boolean;
}

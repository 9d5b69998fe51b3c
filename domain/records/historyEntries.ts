import { computeResultValues } from '../calculator/linkedRecord';
import type { Definition, EntityType } from '../definition/schema';
import { findTransition, isOwnerOnly } from '../definition/selectors';
import { getNewValues } from './outboxItem';
import type { HistoryDocument, HistoryEntry, OutboxItem, StoredRecord } from './schema';

/** The key of the status in `lastFieldEdits`. A field key cannot start with an underscore. */
const STATUS_EDIT_KEY = '_status';

/** Returns the user who edited `key` after the revision on which `item` is based. */
function findUnseenAuthor(record: StoredRecord, item: OutboxItem, key: string): string | undefined {
  const lastEdit = record.lastFieldEdits[key];
  return lastEdit && lastEdit.revision > item.baseRevision ? lastEdit.userId : undefined;
}

/**
 * Returns an entry for each value that `item` changes on `record`. Calculator results are computed
 * again, because the merged inputs can differ from those that the device had.
 */
export function buildFieldEntries(
  record: StoredRecord,
  item: OutboxItem,
  definition: Definition
): HistoryEntry[] {
  const itemValues = getNewValues(item);
  const resultValues = computeResultValues(definition, record, itemValues);
  const entries: HistoryEntry[] = [];
  for (const [field, newValue] of Object.entries({ ...itemValues, ...resultValues })) {
    const oldValue = record.values[field] ?? null;
    if (oldValue === newValue) continue;

    const entry: HistoryEntry = { kind: 'update', field, oldValue, newValue };
    const unseenAuthor = findUnseenAuthor(record, item, field);
    const isBaseStale = oldValue !== item.payload.fieldChanges[field]?.baseValue;
    if (unseenAuthor && isBaseStale && !(field in resultValues)) {
      entry.overwrittenUserId = unseenAuthor;
    }
    entries.push(entry);
  }
  return entries;
}

/** Returns the entry for the status change of `item`, made from the server's current status. */
export function buildStatusEntry(
  record: StoredRecord,
  item: OutboxItem,
  entityType: EntityType,
  userId: string
): HistoryEntry {
  const { from = record.status, to = record.status } = item.payload.statusChange ?? {};
  const entry: HistoryEntry = {
    kind: 'status',
    field: null,
    oldValue: record.status,
    newValue: to,
  };

  const unseenAuthor = findUnseenAuthor(record, item, STATUS_EDIT_KEY);
  if (unseenAuthor && from !== record.status) entry.overwrittenUserId = unseenAuthor;

  const transition = findTransition(entityType, record.status, to);
  const unseenFieldKeys = Object.keys(record.values).filter((key) => {
    const author = findUnseenAuthor(record, item, key);
    return author !== undefined && author !== userId && !(key in item.payload.fieldChanges);
  });
  if (transition && isOwnerOnly(transition) && unseenFieldKeys.length > 0) {
    entry.unseenFieldKeys = unseenFieldKeys;
  }
  return entry;
}

interface SaveMetadata {
  userId: string;
  receivedAt: string;
  sequenceNumber: number;
}

/** Returns the revision of `record` that the entries of one save produce. */
export function applyEntries(
  record: StoredRecord,
  entries: readonly HistoryEntry[],
  { userId, receivedAt, sequenceNumber }: SaveMetadata
): StoredRecord {
  const revision = record.revision + 1;
  const result: StoredRecord = {
    ...record,
    values: { ...record.values },
    lastFieldEdits: { ...record.lastFieldEdits },
    revision,
    sequenceNumber,
    updatedBy: userId,
    updatedAt: receivedAt,
  };
  for (const { kind, field, newValue } of entries) {
    if (kind === 'delete') result.deleted = true;
    else if (field === null) result.status = String(newValue);
    else result.values[field] = newValue;
    // Whoever edits a record has seen its first revision, so that one cannot cause a conflict.
    if (revision > 1) result.lastFieldEdits[field ?? STATUS_EDIT_KEY] = { userId, revision };
  }
  return result;
}

/** Returns the conflicts and unseen changes in `document` about which `userId` must be told. */
export function findEntriesToReport(document: HistoryDocument, userId: string): HistoryEntry[] {
  return document.entries.filter((entry) =>
    document.userId === userId
      ? entry.overwrittenUserId !== undefined || entry.unseenFieldKeys !== undefined
      : entry.overwrittenUserId === userId
  );
}

import { getResultFieldKeys } from '../calculator/linkedRecord';
import { findByKey } from '../collections';
import type { Definition, EntityType } from '../definition/schema';
import { getActiveFields, getInitialStatus } from '../definition/selectors';
import type { Role } from '../identity';
import { applyEntries, buildFieldEntries, buildStatusEntry } from './historyEntries';
import { getNewValues } from './outboxItem';
import { canEditRecord, canMakeTransition } from './permissions';
import type { HistoryEntry, OutboxItem, Outcome, RejectionCode, StoredRecord } from './schema';
import { isRecordTooLarge, validateValue } from './validateValue';

export interface MergeContext {
  projectId: string;
  userId: string;
  /** A role that may write records; the caller has checked that. */
  role: Role;
  receivedAt: string;
  /** The number that the item takes if it changes the record. */
  sequenceNumber: number;
  /** Determines roles, transitions and the initial status. */
  liveDefinition: Definition;
  /** The definition of the item's `schemaVersionId`; determines which values are valid. */
  formDefinition: Definition;
}

export interface MergeResult {
  outcome: Outcome;
  rejectionCode: RejectionCode | null;
  /** The next revision of the record, or `null` if the item changed nothing. */
  record: StoredRecord | null;
  entries: HistoryEntry[];
}

const UNCHANGED: MergeResult = {
  outcome: 'applied',
  rejectionCode: null,
  record: null,
  entries: [],
};

export function buildRejection(rejectionCode: RejectionCode): MergeResult {
  return { outcome: 'rejected', rejectionCode, record: null, entries: [] };
}

/** Merges `item` into the server's `record` field by field; on a conflict the item's value wins. */
export function mergeOutboxItem(
  record: StoredRecord | undefined,
  item: OutboxItem,
  context: MergeContext
): MergeResult {
  const { entityKey, isNew } = item.payload;
  const entityType = findByKey(context.liveDefinition.entityTypes, entityKey);
  if (!entityType || (record && record.entityKey !== entityKey)) {
    return buildRejection('invalid-value');
  }

  if (item.op === 'delete') {
    return record ? mergeDelete(record, entityType, context) : buildRejection('record-not-found');
  }
  if (!record && !isNew) return buildRejection('record-not-found');
  if (!hasValidValues(item, context.formDefinition, { isCreate: !record })) {
    return buildRejection('invalid-value');
  }
  return mergeUpsert(
    record ?? buildEmptyRecord(item, entityType, context),
    item,
    entityType,
    context
  );
}

function mergeDelete(
  record: StoredRecord,
  entityType: EntityType,
  context: MergeContext
): MergeResult {
  if (record.deleted) return UNCHANGED;
  if (!canEditRecord(entityType, record.status, context.role)) {
    return buildRejection('record-locked');
  }
  const entries: HistoryEntry[] = [{ kind: 'delete', field: null, oldValue: null, newValue: null }];
  return { ...UNCHANGED, record: applyEntries(record, entries, context), entries };
}

function mergeUpsert(
  record: StoredRecord,
  item: OutboxItem,
  entityType: EntityType,
  context: MergeContext
): MergeResult {
  const isCreate = record.revision === 0;
  const entries = buildFieldEntries(record, item, context.liveDefinition);
  if (isCreate) {
    entries.unshift({ kind: 'create', field: null, oldValue: null, newValue: record.status });
  }

  const targetStatus = item.payload.statusChange?.to ?? record.status;
  const isStatusChange = targetStatus !== record.status;
  if (entries.length === 0 && !isStatusChange) return UNCHANGED;
  if (record.deleted) return buildRejection('record-deleted');
  if (!isCreate && entries.length > 0 && !canEditRecord(entityType, record.status, context.role)) {
    return buildRejection('record-locked');
  }

  const isTransitionAllowed = canMakeTransition(
    entityType,
    record.status,
    targetStatus,
    context.role
  );
  if (isTransitionAllowed) entries.push(buildStatusEntry(record, item, entityType, context.userId));
  if (entries.length === 0) return buildRejection('transition-not-allowed');

  const mergedRecord = applyEntries(record, entries, context);
  if (isRecordTooLarge(mergedRecord.values)) return buildRejection('record-too-large');
  return isStatusChange && !isTransitionAllowed
    ? { outcome: 'partial', rejectionCode: 'transition-not-allowed', record: mergedRecord, entries }
    : { outcome: 'applied', rejectionCode: null, record: mergedRecord, entries };
}

/** Validates the touched values of an edit, or all values of a create. */
function hasValidValues(
  item: OutboxItem,
  definition: Definition,
  { isCreate }: { isCreate: boolean }
): boolean {
  const entityType = findByKey(definition.entityTypes, item.payload.entityKey);
  if (!entityType) return false;

  const values = getNewValues(item);
  const resultKeys = getResultFieldKeys(definition, entityType.key);
  const createdKeys = isCreate ? getActiveFields(entityType).map(({ key }) => key) : [];
  return [...Object.keys(values), ...createdKeys].every((key) => {
    const field = findByKey(entityType.fields, key);
    if (!field) return false;
    // A user cannot correct a calculated result, so its limits do not apply.
    const rules = resultKeys.includes(key)
      ? { type: field.type, options: field.options, required: false }
      : field;
    return validateValue(rules, values[key] ?? null) === null;
  });
}

function buildEmptyRecord(
  item: OutboxItem,
  entityType: EntityType,
  context: MergeContext
): StoredRecord {
  return {
    id: item.recordId,
    projectId: context.projectId,
    entityKey: entityType.key,
    values: {},
    status: getInitialStatus(entityType).key,
    createdBy: context.userId,
    updatedBy: context.userId,
    createdAt: context.receivedAt,
    updatedAt: context.receivedAt,
    revision: 0,
    sequenceNumber: 0,
    deleted: false,
    lastFieldEdits: {},
  };
}

import { type EditBase, getNewValues } from './outboxItem';
import type { OutboxItem, RecordDocument } from './schema';

export interface QueuedItem {
  queueIndex: number;
  item: OutboxItem;
}

/** A record as screens show it: the server's copy with the unsent saves applied. */
export interface LocalRecord extends RecordDocument {
  /** Present while the record has unsent saves. */
  pending?: {
    /** Of the newest unsent save. */
    queueIndex: number;
    /** Of the oldest unsent save. */
    baseRevision: number;
  };
}

export interface RecordChange {
  previous: LocalRecord | undefined;
  current: LocalRecord | undefined;
}

export interface OverlayContext {
  userId: string;
  getInitialStatusKey: (entityKey: string) => string;
}

/** Applies one unsent save. An edit of a record that the device lacks stays invisible. */
export function overlayItem(
  record: LocalRecord | undefined,
  { queueIndex, item }: QueuedItem,
  context: OverlayContext
): LocalRecord | undefined {
  const base = record ?? (item.payload.isNew ? buildUnsentRecord(item, context) : undefined);
  if (!base) return undefined;
  return {
    ...base,
    values: { ...base.values, ...getNewValues(item) },
    status: item.payload.statusChange?.to ?? base.status,
    deleted: base.deleted || item.op === 'delete',
    updatedBy: context.userId,
    updatedAt: item.payload.savedAt,
    pending: { queueIndex, baseRevision: base.pending?.baseRevision ?? item.baseRevision },
  };
}

function buildUnsentRecord(
  { recordId, payload }: OutboxItem,
  context: OverlayContext
): LocalRecord {
  return {
    id: recordId,
    entityKey: payload.entityKey,
    values: {},
    status: context.getInitialStatusKey(payload.entityKey),
    createdBy: context.userId,
    updatedBy: context.userId,
    createdAt: payload.savedAt,
    updatedAt: payload.savedAt,
    revision: 0,
    sequenceNumber: 0,
    deleted: false,
  };
}

export function getEditBase({
  id,
  entityKey,
  values,
  status,
  revision,
  pending,
}: LocalRecord): EditBase {
  return {
    recordId: id,
    entityKey,
    isNew: false,
    revision: pending?.baseRevision ?? revision,
    values,
    status,
  };
}

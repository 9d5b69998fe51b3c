import type { QueuedItem } from './overlay';
import type { FieldValue, HistoryDocument, HistoryEntry, OutboxItem } from './schema';

/** A save that took longer than this to reach the server is shown as made offline. */
const OFFLINE_DELAY_MS = 2 * 60_000;

/** One save in a timeline: acknowledged by the server, or still in the outbox. */
export type TimelineEvent = Pick<
  HistoryDocument,
  'id' | 'recordId' | 'entityKey' | 'userId' | 'at' | 'savedAt' | 'entries'
> & {
  isPending?: boolean;
};

/** Returns the unsent saves and then the history documents, each newest first. */
export function buildTimeline(
  documents: readonly HistoryDocument[],
  outbox: readonly QueuedItem[],
  userId: string
): TimelineEvent[] {
  const documentsById = new Map(documents.map((document) => [document.id, document]));
  const pendingEvents = outbox
    .filter(({ item }) => !documentsById.has(item.id))
    .map(({ item }) => buildPendingEvent(item, userId));
  return [
    ...pendingEvents.reverse(),
    ...[...documentsById.values()].sort(
      (first, second) => second.sequenceNumber - first.sequenceNumber
    ),
  ];
}

function buildPendingEvent(
  { id, op, recordId, payload }: OutboxItem,
  userId: string
): TimelineEvent {
  const { entityKey, savedAt, isNew, fieldChanges, statusChange } = payload;
  const entries = Object.entries(fieldChanges).map(
    ([field, { baseValue, newValue }]): HistoryEntry => ({
      kind: 'update',
      field,
      oldValue: baseValue,
      newValue,
    })
  );
  if (isNew) entries.unshift({ kind: 'create', field: null, oldValue: null, newValue: null });
  if (statusChange) {
    entries.push({
      kind: 'status',
      field: null,
      oldValue: statusChange.from,
      newValue: statusChange.to,
    });
  }
  if (op === 'delete') {
    entries.push({ kind: 'delete', field: null, oldValue: null, newValue: null });
  }
  return { id, recordId, entityKey, userId, at: savedAt, savedAt, entries, isPending: true };
}

export function wasSavedOffline({ at, savedAt }: TimelineEvent): boolean {
  return Date.parse(at) - Date.parse(savedAt) > OFFLINE_DELAY_MS;
}

/** Joins the two sides of a long-text conflict, without repeating text that is already there. */
export function joinConflictingTexts(
  currentValue: FieldValue,
  overwrittenValue: FieldValue
): string {
  const currentText = String(currentValue ?? '');
  const overwrittenText = String(overwrittenValue ?? '');
  return currentText.includes(overwrittenText)
    ? currentText
    : `${currentText}\n\n${overwrittenText}`.trim();
}

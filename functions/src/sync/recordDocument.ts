import type { RecordDocument, StoredRecord } from '@/domain/records/schema';

/** Drops the properties that devices do not receive. */
export function convertToRecordDocument({
  projectId,
  lastFieldEdits,
  ...document
}: StoredRecord): RecordDocument {
  return document;
}

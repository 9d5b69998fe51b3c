import type { RecordDocument, StoredRecord } from '@/domain/records/schema';

/** Drops the properties that devices do not receive. */
export function convertToRecordDocument({
  projectId,
  lastFieldEdits,
  ...document
}: StoredRecord): RecordDocument {
  return document;
}

/** Returns the changed properties by Firestore field path. A merge never removes a property. */
export function getRecordUpdate(
  previous: StoredRecord,
  current: StoredRecord
): Partial<StoredRecord> {
  const { values, lastFieldEdits, ...properties } = current;
  return Object.fromEntries([
    ...listChanges('', previous, properties),
    ...listChanges('values.', previous.values, values),
    ...listChanges('lastFieldEdits.', previous.lastFieldEdits, lastFieldEdits),
  ]);
}

function listChanges<Value extends object>(
  pathPrefix: string,
  previous: Value,
  current: Value
): [string, unknown][] {
  return Object.entries(current)
    .filter(([key, value]) => value !== previous[key as keyof Value])
    .map(([key, value]) => [pathPrefix + key, value]);
}

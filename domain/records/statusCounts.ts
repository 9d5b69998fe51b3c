import type { RecordDocument } from './schema';

/** Numbers of undeleted records, by entity key and status key. */
export type StatusCounts = Record<string, Record<string, number>>;

/** Returns `counts` after one record changed from `previous` to `current`. */
export function updateStatusCounts(
  counts: StatusCounts,
  previous: RecordDocument | undefined,
  current: RecordDocument | undefined
): StatusCounts {
  return addToCount(addToCount(counts, previous, -1), current, 1);
}

function addToCount(
  counts: StatusCounts,
  record: RecordDocument | undefined,
  delta: number
): StatusCounts {
  if (!record || record.deleted) return counts;
  const entityCounts = counts[record.entityKey] ?? {};
  const count = Math.max((entityCounts[record.status] ?? 0) + delta, 0);
  return { ...counts, [record.entityKey]: { ...entityCounts, [record.status]: count } };
}

import type { LocalRecord, RecordChange } from '../records/overlay';
import type { RecordPredicate } from './filter';
import type { RecordComparator } from './sort';

/**
 * Returns `sortedRecords` after `changes`, with a binary search per change in place of a new sort.
 * `sortedRecords` must hold exactly the records for which `isIncluded` was true.
 */
export function updateSortedRecords(
  sortedRecords: LocalRecord[],
  changes: readonly RecordChange[],
  compare: RecordComparator,
  isIncluded: RecordPredicate
): LocalRecord[] {
  const edits: { record: LocalRecord; isInsertion: boolean }[] = [];
  for (const { previous, current } of changes) {
    if (previous && isIncluded(previous)) edits.push({ record: previous, isInsertion: false });
    if (current && isIncluded(current)) edits.push({ record: current, isInsertion: true });
  }
  if (edits.length === 0) return sortedRecords;
  edits.sort((first, second) => compare(first.record, second.record));

  const segments: LocalRecord[][] = [];
  let startIndex = 0;
  for (const { record, isInsertion } of edits) {
    const index = findLowerBound(sortedRecords, record, compare, startIndex);
    segments.push(sortedRecords.slice(startIndex, index));
    if (isInsertion) segments.push([record]);
    startIndex = isInsertion ? index : index + 1;
  }
  return new Array<LocalRecord>().concat(...segments, sortedRecords.slice(startIndex));
}

function findLowerBound(
  sortedRecords: readonly LocalRecord[],
  record: LocalRecord,
  compare: RecordComparator,
  startIndex: number
): number {
  let low = startIndex;
  let high = sortedRecords.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(sortedRecords[middle] ?? record, record) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

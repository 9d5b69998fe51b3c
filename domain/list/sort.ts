import { findByKey } from '../collections';
import type { LocalRecord } from '../records/overlay';
import {
  getSortableFields,
  type ListContext,
  type ListOptions,
  SORT_BY_CREATION,
  SORT_BY_STATUS,
} from './options';

export type RecordComparator = (first: LocalRecord, second: LocalRecord) => number;
type SortValue = string | number | null;

const PENDING_RANK_OFFSET = 2 ** 48;

/** Orders records by their last change without a device clock: unsent saves are the newest. */
function getChangeRank(record: LocalRecord): number {
  return record.pending ? PENDING_RANK_OFFSET + record.pending.queueIndex : record.sequenceNumber;
}

/** Creates a total order. Empty values come last in both directions, and ties are newest first. */
export function createRecordComparator(
  { sortKey, isDescending }: ListOptions,
  context: ListContext
): RecordComparator {
  const direction = isDescending ? -1 : 1;
  const getSortValue = createSortValueGetter(sortKey, context);
  if (!getSortValue) {
    return (first, second) => direction * (getChangeRank(first) - getChangeRank(second));
  }

  const collator = new Intl.Collator(context.locale, { numeric: true });
  const compareSortValues = (first: SortValue, second: SortValue): number => {
    if (first === second) return 0;
    if (first === null || second === null) return first === null ? 1 : -1;
    return (
      direction *
      (typeof first === 'string' ? collator.compare(first, String(second)) : first - Number(second))
    );
  };
  return (first, second) =>
    compareSortValues(getSortValue(first), getSortValue(second)) ||
    getChangeRank(second) - getChangeRank(first);
}

function createSortValueGetter(
  sortKey: string,
  { entityType, getUserName }: ListContext
): ((record: LocalRecord) => SortValue) | null {
  if (sortKey === SORT_BY_CREATION) return (record) => Date.parse(record.createdAt);
  if (sortKey === SORT_BY_STATUS) {
    const statusKeys = entityType.statuses.map(({ key }) => key);
    return (record) => statusKeys.indexOf(record.status);
  }

  const field = findByKey(getSortableFields(entityType), sortKey);
  if (!field) return null;
  return (record) => {
    const value = record.values[field.key] ?? null;
    if (field.type === 'checkbox') return Number(value);
    if (typeof value !== 'string') return value === null ? null : Number(value);
    if (field.type === 'choice') return field.options?.indexOf(value) ?? null;
    if (field.type === 'date') return Date.parse(value);
    return field.type === 'person' ? getUserName(value) : value;
  };
}

import { findByKey } from '../collections';
import { getActiveFields, getStatus } from '../definition/selectors';
import type { LocalRecord } from '../records/overlay';
import { getFieldsOfType, type ListContext, type ListOptions } from './options';

export type RecordPredicate = (record: LocalRecord) => boolean;
export type SearchIndex = (record: LocalRecord) => string;

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const DECIMAL_COMMA = /(\d),(?=\d)/g;

/** Removes differences of case, accents, character width and decimal separator. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(DECIMAL_COMMA, '$1.')
    .toLowerCase();
}

/** Creates a function that returns the searchable text of a record, computed once per revision. */
export function createSearchIndex({ entityType, getUserName }: ListContext): SearchIndex {
  const fields = getActiveFields(entityType).filter(
    ({ type }) => type !== 'photo' && type !== 'checkbox'
  );
  const cache = new WeakMap<LocalRecord, string>();

  return (record) => {
    const cachedText = cache.get(record);
    if (cachedText !== undefined) return cachedText;

    const parts = fields.map(({ key, type }) => {
      const value = record.values[key] ?? '';
      return type === 'person' && value !== '' ? getUserName(String(value)) : value;
    });
    const text = normalizeSearchText(
      [...parts, getStatus(entityType, record.status).label].join('\n')
    );
    cache.set(record, text);
    return text;
  };
}

/** Creates a predicate for the records that pass the filters and contain every search term. */
export function createRecordFilter(
  options: ListOptions,
  { entityType, userId }: ListContext,
  getSearchText: SearchIndex
): RecordPredicate {
  const statusKey = findByKey(entityType.statuses, options.statusKey)?.key;
  const personFields = options.isAssignedToMe ? getFieldsOfType(entityType, 'person') : [];
  const searchTerms = normalizeSearchText(options.searchText).split(/\s+/).filter(Boolean);

  return (record) => {
    if (statusKey !== undefined && record.status !== statusKey) return false;
    if (personFields.length > 0 && !personFields.some(({ key }) => record.values[key] === userId))
      return false;
    return (
      searchTerms.length === 0 || searchTerms.every((term) => getSearchText(record).includes(term))
    );
  };
}

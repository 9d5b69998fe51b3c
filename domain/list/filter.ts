import { findByKey } from '../collections';
import { getActiveFields, getStatus } from '../definition/selectors';
import type { LocalRecord } from '../records/overlay';
import { getFieldsOfType, type ListContext, type ListOptions } from './options';

export type RecordPredicate = (record: LocalRecord) => boolean;
export type SearchIndex = (record: LocalRecord) => string;

export interface RecordFilter {
  /** Equal for two filters that select the same records. */
  key: string;
  matches: RecordPredicate;
}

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

  function indexRecord(record: LocalRecord): string {
    const parts = fields.map(({ key, type }) => {
      const value = record.values[key] ?? '';
      return type === 'person' && value !== '' ? getUserName(String(value)) : value;
    });
    const text = normalizeSearchText(
      [...parts, getStatus(entityType, record.status).label].join('\n')
    );
    cache.set(record, text);
    return text;
  }
  return (record) => cache.get(record) ?? indexRecord(record);
}

/** Creates a predicate for each active filter and search term. A visible record passes them all. */
export function createRecordFilters(
  options: ListOptions,
  { entityType, userId }: ListContext,
  getSearchText: SearchIndex
): RecordFilter[] {
  const statusKey = findByKey(entityType.statuses, options.statusKey)?.key;
  const personFields = options.isAssignedToMe ? getFieldsOfType(entityType, 'person') : [];
  const searchTerms = normalizeSearchText(options.searchText).split(/\s+/).filter(Boolean);

  const filters: RecordFilter[] = [];
  if (statusKey !== undefined) {
    filters.push({ key: `status:${statusKey}`, matches: (record) => record.status === statusKey });
  }
  if (personFields.length > 0) {
    filters.push({
      key: 'assigned',
      matches: ({ values }) => personFields.some(({ key }) => values[key] === userId),
    });
  }
  for (const term of searchTerms) {
    filters.push({
      key: `term:${term}`,
      matches: (record) => getSearchText(record).includes(term),
    });
  }
  return filters;
}

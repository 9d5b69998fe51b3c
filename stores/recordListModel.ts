import {
  createRecordFilters,
  createSearchIndex,
  type RecordFilter,
  type RecordPredicate,
  type SearchIndex,
} from '@/domain/list/filter';
import type { ListContext, ListOptions } from '@/domain/list/options';
import { createRecordComparator, type RecordComparator } from '@/domain/list/sort';
import { updateSortedRecords } from '@/domain/list/sortedUpdate';
import type { LocalRecord, RecordChange } from '@/domain/records/overlay';
import type { RecordSource } from '@/sync/localRecords';

const INDEX_BATCH_SIZE = 300;

export interface RecordListSnapshot {
  /** The undeleted records of the entity type, sorted. */
  records: LocalRecord[];
  /** Those of `records` that pass the search and the filters. */
  rows: LocalRecord[];
  countsByStatus: ReadonlyMap<string, number>;
}

interface ListState {
  options: ListOptions;
  sourceRevision: number;
  compare: RecordComparator;
  filters: RecordFilter[];
  snapshot: RecordListSnapshot;
}

/** The sorted and filtered list of one entity type, updated per change instead of rebuilt. */
export class RecordListModel {
  private state: ListState | null = null;
  private readonly filterResults = new WeakMap<
    LocalRecord[],
    { key: string; rows: LocalRecord[] }
  >();
  private readonly getSearchText: SearchIndex;
  private readonly isListed: RecordPredicate;

  constructor(
    private readonly source: RecordSource,
    private readonly context: ListContext
  ) {
    const entityKey = context.entityType.key;
    this.getSearchText = createSearchIndex(context);
    this.isListed = (record) => record.entityKey === entityKey && !record.deleted;
  }

  subscribe = (onChange: () => void): (() => void) =>
    this.source.subscribe((changes) => {
      if (changes) this.applyChanges(changes);
      onChange();
    });

  /** Returns the same object until `options` or a record of the entity type changes. */
  getSnapshot(options: ListOptions): RecordListSnapshot {
    const sourceRevision = this.source.getRevision();
    const current = this.state?.sourceRevision === sourceRevision ? this.state : null;
    if (current?.options === options) return current.snapshot;

    const hasSameOrder =
      current?.options.sortKey === options.sortKey &&
      current.options.isDescending === options.isDescending;
    const compare = hasSameOrder ? current.compare : createRecordComparator(options, this.context);
    const records = hasSameOrder
      ? current.snapshot.records
      : this.source.getRecords().filter(this.isListed).sort(compare);
    const filters = createRecordFilters(options, this.context, this.getSearchText);
    const countsByStatus = current?.snapshot.countsByStatus ?? addToCounts(new Map(), records, 1);
    const snapshot = {
      records,
      rows: filters.reduce((rows, filter) => this.applyFilter(rows, filter), records),
      countsByStatus,
    };
    this.state = { options, sourceRevision, compare, filters, snapshot };
    return snapshot;
  }

  /** Builds the search text in small batches, so that the first keystroke does not have to. */
  async prepareSearchIndex(): Promise<void> {
    const records = this.state?.snapshot.records ?? [];
    for (let start = 0; start < records.length; start += INDEX_BATCH_SIZE) {
      records.slice(start, start + INDEX_BATCH_SIZE).forEach(this.getSearchText);
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
  }

  /** Remembers the last result for each input, so that a keystroke runs only the changed filter. */
  private applyFilter(records: LocalRecord[], { key, matches }: RecordFilter): LocalRecord[] {
    const cached = this.filterResults.get(records);
    const rows = cached?.key === key ? cached.rows : records.filter(matches);
    this.filterResults.set(records, { key, rows });
    return rows;
  }

  private applyChanges(changes: RecordChange[]): void {
    const sourceRevision = this.source.getRevision();
    // After a missed notification, `getSnapshot` rebuilds the list.
    if (this.state?.sourceRevision !== sourceRevision - 1) return;

    const { compare, filters, snapshot } = this.state;
    const countsByStatus = new Map(snapshot.countsByStatus);
    addToCounts(
      countsByStatus,
      changes.flatMap(({ previous }) => previous ?? []).filter(this.isListed),
      -1
    );
    addToCounts(
      countsByStatus,
      changes.flatMap(({ current }) => current ?? []).filter(this.isListed),
      1
    );
    const records = updateSortedRecords(snapshot.records, changes, compare, this.isListed);
    const rows = updateSortedRecords(
      snapshot.rows,
      changes,
      compare,
      (record) => this.isListed(record) && filters.every(({ matches }) => matches(record))
    );
    this.state = {
      ...this.state,
      sourceRevision,
      snapshot: records === snapshot.records ? snapshot : { records, rows, countsByStatus },
    };
  }
}

function addToCounts(
  counts: Map<string, number>,
  records: LocalRecord[],
  delta: number
): Map<string, number> {
  for (const { status } of records) counts.set(status, (counts.get(status) ?? 0) + delta);
  return counts;
}

import { groupByKey } from '@/domain/collections';
import {
  type LocalRecord,
  type OverlayContext,
  overlayItem,
  type QueuedItem,
  type RecordChange,
} from '@/domain/records/overlay';
import type { RecordDocument } from '@/domain/records/schema';
import { type StatusCounts, updateStatusCounts } from '@/domain/records/statusCounts';

/** Receives the changed records, or `null` if any record may have changed. */
export type RecordChangeListener = (changes: RecordChange[] | null) => void;

/** What a list needs from the records of a project. */
export interface RecordSource {
  getRecords: () => LocalRecord[];
  /** Increases with every notification, so that a late subscriber can tell that it missed one. */
  getRevision: () => number;
  subscribe: (listener: RecordChangeListener) => () => void;
}

interface ServerRecords {
  getDocument: (id: string) => RecordDocument | undefined;
  getDocuments: () => RecordDocument[];
}

/** The server's records with the outbox overlaid. An unchanged record keeps its object identity. */
export class LocalRecords implements RecordSource {
  private itemsByRecordId = new Map<string, QueuedItem[]>();
  private readonly overlays = new Map<string, LocalRecord>();
  private readonly listeners = new Set<RecordChangeListener>();
  private revision = 0;

  constructor(
    private readonly serverRecords: ServerRecords,
    private readonly context: OverlayContext
  ) {}

  /** Deleted records are included, here and in `getRecords`. */
  getRecord(id: string): LocalRecord | undefined {
    return this.overlays.get(id) ?? this.serverRecords.getDocument(id);
  }

  getRecords(): LocalRecord[] {
    const documents: LocalRecord[] = this.serverRecords.getDocuments();
    if (this.overlays.size === 0) return documents;
    return documents.filter(({ id }) => !this.overlays.has(id)).concat([...this.overlays.values()]);
  }

  getRevision(): number {
    return this.revision;
  }

  subscribe = (listener: RecordChangeListener): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Returns the server's `statusCounts` as they will be once the outbox is applied. */
  overlayStatusCounts(statusCounts: StatusCounts): StatusCounts {
    return [...this.overlays.values()].reduce(
      (counts, record) =>
        updateStatusCounts(counts, this.serverRecords.getDocument(record.id), record),
      statusCounts
    );
  }

  handleOutboxChange(queuedItems: readonly QueuedItem[]): void {
    const previousItems = this.itemsByRecordId;
    this.itemsByRecordId = groupByKey(queuedItems, ({ item }) => item.recordId);
    // One outbox change either appends or removes, so an affected record has another item count.
    const recordIds = [
      ...new Set([...previousItems.keys(), ...this.itemsByRecordId.keys()]),
    ].filter((id) => previousItems.get(id)?.length !== this.itemsByRecordId.get(id)?.length);
    this.notifyListeners(
      recordIds.map((id) => ({ previous: this.getRecord(id), current: this.rebuildRecord(id) }))
    );
  }

  handleServerChange(
    previousRecords: ReadonlyMap<string, RecordDocument | undefined> | null
  ): void {
    if (!previousRecords) {
      for (const id of this.itemsByRecordId.keys()) this.rebuildRecord(id);
      this.notifyListeners(null);
      return;
    }
    this.notifyListeners(
      Array.from(previousRecords, ([id, previous]) => ({
        previous: this.overlays.get(id) ?? previous,
        current: this.rebuildRecord(id),
      }))
    );
  }

  private rebuildRecord(id: string): LocalRecord | undefined {
    let record: LocalRecord | undefined = this.serverRecords.getDocument(id);
    for (const queuedItem of this.itemsByRecordId.get(id) ?? []) {
      record = overlayItem(record, queuedItem, this.context);
    }
    if (record?.pending) this.overlays.set(id, record);
    else this.overlays.delete(id);
    return record;
  }

  private notifyListeners(changes: RecordChange[] | null): void {
    this.revision += 1;
    for (const listener of this.listeners) listener(changes);
  }
}

import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { DEVICE_HISTORY_COUNT } from '@/domain/limits';
import type { Project } from '@/domain/projects/project';
import type { HistoryDocument, RecordDocument } from '@/domain/records/schema';

import type { KeyValueStorage } from './ports';
import { readJson, removeKeys, writeJson } from './storage/json';
import { ShardedCollection } from './storage/shardedCollection';

/** Old history is dropped each time the history cursor passes a multiple of this number. */
const HISTORY_PRUNE_INTERVAL = 1000;

export interface Cursors {
  syncEpoch: number;
  recordCursor: number;
  historyCursor: number;
  /** The project's number when the first download began. Earlier conflicts raise no notice. */
  initialSequenceNumber: number;
}

export interface CacheState {
  /** `null` before the first sync and after a reset. */
  cursors: Cursors | null;
  areRecordsLoaded: boolean;
  /** Incremented whenever the loaded history changes. */
  historyRevision: number;
}

export interface ServerDocuments {
  records: readonly RecordDocument[];
  history: readonly HistoryDocument[];
}

/** Receives the previous copy of each changed record by id, or `null` if all records changed. */
type RecordListener = (previousRecords: Map<string, RecordDocument | undefined> | null) => void;

/** The device's copy of the server's records and recent history, with the pull cursors. */
export class ServerCache {
  readonly store = createStore<CacheState>(() => ({
    cursors: null,
    areRecordsLoaded: false,
    historyRevision: 0,
  }));
  readonly records: ShardedCollection<RecordDocument>;
  readonly history: ShardedCollection<HistoryDocument>;
  private readonly cursorsKey: string;
  private readonly mutex = new Mutex();

  constructor(
    private readonly storage: KeyValueStorage,
    keyPrefix: string,
    private readonly onRecordsChanged: RecordListener
  ) {
    this.records = new ShardedCollection(storage, `${keyPrefix}records/`);
    this.history = new ShardedCollection(storage, `${keyPrefix}history/`);
    this.cursorsKey = `${keyPrefix}cursors`;
  }

  async loadCursors(): Promise<void> {
    this.store.setState({ cursors: await readJson<Cursors>(this.storage, this.cursorsKey) });
  }

  getCursors(): Cursors | null {
    return this.store.getState().cursors;
  }

  async loadRecords(): Promise<void> {
    if (!this.records.isFullyLoaded()) await this.mutex.runExclusive(() => this.loadRecordShards());
  }

  async loadHistory(): Promise<void> {
    if (this.history.isFullyLoaded()) return;
    await this.mutex.runExclusive(async () => {
      if (!(await this.history.loadShards('all'))) await this.eraseContents();
      this.notifyHistoryChanged();
    });
  }

  /** Starts over if there are no cursors yet or the server was restored from a backup. */
  async prepareCursors({ syncEpoch, sequenceNumber }: Project): Promise<void> {
    if (this.getCursors()?.syncEpoch === syncEpoch) return;
    await this.mutex.runExclusive(async () => {
      await this.eraseContents();
      const historyCursor = Math.max(sequenceNumber - DEVICE_HISTORY_COUNT, 0);
      await this.writeCursors({
        syncEpoch,
        recordCursor: 0,
        historyCursor,
        initialSequenceNumber: sequenceNumber,
      });
    });
  }

  /** Stores the documents that a push returned. The cursors do not move. */
  storeDocuments(documents: ServerDocuments): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.loadShardsFor(documents);
      await this.writeDocuments(documents);
    });
  }

  /** Stores a page and then its cursors, unless the cache was reset since `requestCursors`. */
  storePage(
    requestCursors: Cursors,
    page: ServerDocuments & Pick<Cursors, 'recordCursor' | 'historyCursor'>
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.loadShardsFor(page);
      if (this.getCursors() !== requestCursors) return;

      const { recordCursor, historyCursor } = page;
      await this.writeDocuments(page);
      if (
        recordCursor === requestCursors.recordCursor &&
        historyCursor === requestCursors.historyCursor
      ) {
        return;
      }
      await this.writeCursors({ ...requestCursors, recordCursor, historyCursor });

      const [previousInterval, interval] = [requestCursors.historyCursor, historyCursor].map(
        (cursor) => Math.floor(cursor / HISTORY_PRUNE_INTERVAL)
      );
      if (interval !== previousInterval) {
        await this.pruneHistory(historyCursor - DEVICE_HISTORY_COUNT);
      }
    });
  }

  eraseCache(): Promise<void> {
    return this.mutex.runExclusive(() => this.eraseContents());
  }

  /** An unreadable shard is a cache miss: everything is erased, and the next pull starts over. */
  private async loadRecordShards(): Promise<void> {
    if (this.records.isFullyLoaded()) return;
    if (!(await this.records.loadShards('all'))) return this.eraseContents();
    this.onRecordsChanged(null);
    this.store.setState({ areRecordsLoaded: true });
  }

  private async loadShardsFor({ records, history }: ServerDocuments): Promise<void> {
    if (records.length > 0) await this.loadRecordShards();
    if (history.length > 0 && !(await this.history.loadShards('newest'))) {
      await this.eraseContents();
    }
  }

  private async writeDocuments({ records, history }: ServerDocuments): Promise<void> {
    const previousRecords = this.records.putDocuments(records);
    if (previousRecords.size > 0) this.onRecordsChanged(previousRecords);
    if (this.history.putDocuments(history).size > 0) this.notifyHistoryChanged();
    await this.records.flushShards();
    await this.history.flushShards();
  }

  private async writeCursors(cursors: Cursors): Promise<void> {
    await writeJson(this.storage, this.cursorsKey, cursors);
    this.store.setState({ cursors });
  }

  private async pruneHistory(lastDroppedNumber: number): Promise<void> {
    if (!(await this.history.loadShards('all'))) return this.eraseContents();
    this.history.removeDocuments(({ sequenceNumber }) => sequenceNumber <= lastDroppedNumber);
    await this.history.flushShards();
  }

  /** The cursors go first: data without cursors is downloaded again, but the reverse is a gap. */
  private async eraseContents(): Promise<void> {
    await removeKeys(this.storage, [this.cursorsKey]);
    this.store.setState({ cursors: null });
    await this.history.eraseShards();
    await this.records.eraseShards();
    this.onRecordsChanged(null);
    this.store.setState({ areRecordsLoaded: true });
    this.notifyHistoryChanged();
  }

  private notifyHistoryChanged(): void {
    this.store.setState(({ historyRevision }) => ({ historyRevision: historyRevision + 1 }));
  }
}

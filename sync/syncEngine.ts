import { buildOutboxItem, type RecordEdit } from '@/domain/records/outboxItem';
import type { HistoryDocument, OutboxItem } from '@/domain/records/schema';

import type { SyncContext } from './context';
import { FormDraftStore } from './formDraft';
import { PhotoFiles } from './photos/photoFiles';
import { PhotoPrefetcher } from './photos/photoPrefetcher';
import { PhotoQueue } from './photos/photoQueue';
import type { HistoryQuery, KeyValueStorage, SyncDependencies } from './ports';
import { ProjectRegistry } from './projectRegistry';
import type { ProjectReplica } from './projectReplica';
import { getAccountKey } from './storage/keys';
import { StoredList } from './storage/storedList';
import type { UnsavedChange } from './unsavedChange';

export const SYNC_INTERVAL_MS = 60_000;

/** The offline store and sync of one account. Described in docs/sync.md. */
export class SyncEngine {
  readonly registry: ProjectRegistry;
  readonly unsavedChanges: SyncContext['unsavedChanges'];
  readonly notices: SyncContext['notices'];
  readonly formDrafts: FormDraftStore;
  readonly photoFiles: PhotoFiles;
  readonly photoQueue: PhotoQueue;
  private readonly photoPrefetcher: PhotoPrefetcher;
  private lifecycle: 'created' | 'started' | 'stopped' = 'created';
  private intervalTimer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly dependencies: SyncDependencies) {
    const { userId } = dependencies;
    const storage = rejectWritesWhen(dependencies.storage, () => this.lifecycle === 'stopped');
    this.unsavedChanges = new StoredList(storage, getAccountKey(userId, 'work', 'unsaved/'));
    this.notices = new StoredList(storage, getAccountKey(userId, 'cache', 'notices/'));
    const context: SyncContext = {
      ...dependencies,
      storage,
      unsavedChanges: this.unsavedChanges,
      notices: this.notices,
      isStarted: () => this.lifecycle === 'started',
    };
    this.formDrafts = new FormDraftStore(storage, userId);
    this.photoFiles = new PhotoFiles(context);
    this.photoQueue = new PhotoQueue(context, this.photoFiles, (projectId) =>
      this.getReplica(projectId)
    );
    this.photoPrefetcher = new PhotoPrefetcher(this.photoFiles, context.isStarted);
    this.registry = new ProjectRegistry(context, (replica) =>
      this.photoPrefetcher.requestPrefetch(replica)
    );
  }

  /** Reads what the Projects screen needs. It reads no record and makes no request. */
  async loadLocalData(): Promise<void> {
    const storageKeys = await this.dependencies.storage.getAllKeys();
    await Promise.all([
      this.registry.loadProjects(storageKeys),
      this.unsavedChanges.loadEntries(storageKeys),
      this.notices.loadEntries(storageKeys),
      this.photoQueue.queuedPhotos.loadEntries(storageKeys),
      this.formDrafts.loadDraft(),
    ]);

    // The app can be killed after a form's item is stored and before its draft is cleared.
    const session = this.formDrafts.getDraft()?.session;
    if (session && this.getReplica(session.projectId).outbox.hasItem(session.itemId)) {
      await this.formDrafts.clearDraft();
    }
    await this.photoFiles.deleteUnreferencedPhotos(this.listPossiblePhotoIds());
  }

  startSync(): void {
    this.lifecycle = 'started';
    this.intervalTimer = setInterval(() => void this.syncNow(), SYNC_INTERVAL_MS);
    void this.syncNow();
  }

  /** Stops for good. A response that is still under way is not stored. */
  stopSync(): void {
    this.lifecycle = 'stopped';
    clearInterval(this.intervalTimer);
    this.registry.stopListener();
    for (const { scheduler } of [
      ...this.registry.getProjects(),
      this.photoQueue,
      this.photoPrefetcher,
    ]) {
      scheduler.cancelRetry();
    }
  }

  /** Syncs every project and the photo queue. Failures are reported in each scheduler's state. */
  async syncNow(): Promise<void> {
    if (this.lifecycle !== 'started') return;
    this.registry.ensureListener();
    await Promise.all([
      ...this.registry.getProjects().map((project) => project.forceSync()),
      this.photoQueue.scheduler.requestRun(),
    ]);
  }

  getReplica(projectId: string): ProjectReplica {
    return this.registry.getProject(projectId).replica;
  }

  /** Resolves once the edit is durable, to false if it changed nothing. */
  async saveEdit(projectId: string, edit: RecordEdit): Promise<boolean> {
    const item = buildOutboxItem(edit, this.dependencies.getNow());
    if (item) await this.enqueueItem(projectId, item);
    if (this.formDrafts.getDraft()?.session.itemId === edit.itemId) {
      // The save is durable, so it must not be reported as failed and then repeated under its id.
      await this.formDrafts.clearDraft().catch(() => undefined);
    }
    void this.registry.getProject(projectId).requestSync();
    return item !== null;
  }

  /** Queues a refused change again. Its entry is removed only after the retry is durable. */
  async retryUnsavedChange(change: UnsavedChange): Promise<void> {
    if (change.kind === 'photo') return this.photoQueue.queuePhoto(change.photo);
    await this.enqueueItem(change.projectId, change.retryItem);
    await this.unsavedChanges.removeEntry(change.id);
    void this.registry.getProject(change.projectId).requestSync();
  }

  /** Reads history that is older than what the device keeps. */
  fetchHistory(query: HistoryQuery): Promise<HistoryDocument[]> {
    return this.dependencies.transport.fetchHistory(query);
  }

  private async enqueueItem(projectId: string, item: OutboxItem): Promise<void> {
    await this.photoQueue.queuePhotosOfItem(projectId, item);
    await this.getReplica(projectId).outbox.appendItem(item);
  }

  private listPossiblePhotoIds(): string[] {
    return [
      ...this.photoQueue.queuedPhotos.getEntries().map(({ id }) => id),
      ...Object.values(this.formDrafts.getDraft()?.content.texts ?? {}),
      ...this.unsavedChanges
        .getEntries()
        .flatMap((change) =>
          change.kind === 'photo' ? change.id : Object.values(change.recordValues).map(String)
        ),
    ];
  }
}

function rejectWritesWhen(storage: KeyValueStorage, isStopped: () => boolean): KeyValueStorage {
  const rejectWrite = (): Promise<void> => Promise.reject(new Error('the sync engine is stopped'));
  return {
    getAllKeys: () => storage.getAllKeys(),
    getItem: (key) => storage.getItem(key),
    setItem: (key, value) => (isStopped() ? rejectWrite() : storage.setItem(key, value)),
    multiRemove: (keys) => (isStopped() ? rejectWrite() : storage.multiRemove(keys)),
  };
}

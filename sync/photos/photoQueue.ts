import { getField } from '@/domain/definition/selectors';
import { getNewValues } from '@/domain/records/outboxItem';
import type { OutboxItem } from '@/domain/records/schema';
import { getBase64ByteCount } from '@/domain/size';

import type { SyncContext } from '../context';
import type { ProjectReplica } from '../projectReplica';
import { TaskScheduler } from '../scheduler';
import { getAccountKey } from '../storage/keys';
import { StoredList } from '../storage/storedList';
import { buildUnsavedPhoto, type QueuedPhoto } from '../unsavedChange';
import type { PhotoFiles } from './photoFiles';

/** Uploads photos apart from the outbox, so that a slow or failing one delays no record. */
export class PhotoQueue {
  readonly queuedPhotos: StoredList<QueuedPhoto>;
  readonly scheduler: TaskScheduler;

  constructor(
    private readonly context: SyncContext,
    private readonly files: PhotoFiles,
    private readonly getReplica: (projectId: string) => ProjectReplica
  ) {
    this.queuedPhotos = new StoredList(
      context.storage,
      getAccountKey(context.userId, 'work', 'photos/')
    );
    this.scheduler = new TaskScheduler(() => this.uploadAllPhotos(), context.isStarted);
  }

  /** Queues the unsent photos that `item` refers to. */
  async queuePhotosOfItem(projectId: string, item: OutboxItem): Promise<void> {
    const { entityKey } = item.payload;
    const entityType = this.getReplica(projectId).findEntityType(entityKey);
    for (const [fieldKey, id] of Object.entries(getNewValues(item))) {
      if (typeof id !== 'string' || getField(entityType, fieldKey).type !== 'photo') continue;
      const jpegBase64 = await this.files.readUnsentPhoto(id);
      if (jpegBase64 === null) continue;
      await this.queuePhoto({
        id,
        projectId,
        recordId: item.recordId,
        entityKey,
        byteCount: getBase64ByteCount(jpegBase64),
      });
    }
  }

  async queuePhoto(photo: QueuedPhoto): Promise<void> {
    await this.queuedPhotos.addEntry(photo);
    if (this.context.unsavedChanges.findEntry(photo.id)) {
      await this.context.unsavedChanges.removeEntry(photo.id);
    }
    void this.scheduler.requestRun();
  }

  private async uploadAllPhotos(): Promise<void> {
    const errors: unknown[] = [];
    for (const photo of this.queuedPhotos.getEntries()) {
      await this.uploadPhoto(photo).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  }

  private async uploadPhoto(photo: QueuedPhoto): Promise<void> {
    const { id: photoId, projectId } = photo;
    const { userId, transport, unsavedChanges } = this.context;
    const jpegBase64 = await this.files.readUnsentPhoto(photoId);
    const { rejectionCode } =
      jpegBase64 === null
        ? { rejectionCode: 'invalid-value' as const }
        : await transport.callApi('uploadPhoto', { userId, projectId, photoId, jpegBase64 });

    if (rejectionCode) {
      await unsavedChanges.addEntry(
        buildUnsavedPhoto(this.getReplica(projectId), photo, rejectionCode)
      );
    }
    await this.queuedPhotos.removeEntry(photoId);
    // An open screen may still show the unsent file, so that is deleted at the next start.
    if (jpegBase64 !== null && !rejectionCode) await this.files.cachePhoto(photoId, jpegBase64);
  }
}

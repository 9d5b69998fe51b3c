import { getActiveEntityTypes, getStatus } from '@/domain/definition/selectors';
import { getFieldsOfType } from '@/domain/list/options';

import type { ProjectReplica } from '../projectReplica';
import { TaskScheduler } from '../scheduler';
import type { PhotoFiles } from './photoFiles';

const MAX_PREFETCH_COUNT = 100;

/** Downloads the photos of open records in the background, so that they can be seen offline. */
export class PhotoPrefetcher {
  readonly scheduler: TaskScheduler;
  private readonly outdatedReplicas = new Set<ProjectReplica>();
  /** Keeps a photo that the cache evicted from being downloaded again and again. */
  private readonly fetchedPhotoIds = new Set<string>();

  constructor(
    private readonly files: PhotoFiles,
    isStarted: () => boolean
  ) {
    this.scheduler = new TaskScheduler(() => this.prefetchPhotos(), isStarted);
  }

  requestPrefetch(replica: ProjectReplica): void {
    this.outdatedReplicas.add(replica);
    void this.scheduler.requestRun();
  }

  /** A photo that fails or is not uploaded yet is tried again after the project's next sync. */
  private async prefetchPhotos(): Promise<void> {
    for (const replica of [...this.outdatedReplicas]) {
      this.outdatedReplicas.delete(replica);
      for (const photoId of listOpenPhotoIds(replica).filter(
        (id) => !this.fetchedPhotoIds.has(id)
      )) {
        if (await this.files.resolvePhotoUri(replica.projectId, photoId)) {
          this.fetchedPhotoIds.add(photoId);
        }
      }
    }
  }
}

/** Returns the photos of the most recently changed records that are not in a final status. */
function listOpenPhotoIds(replica: ProjectReplica): string[] {
  const definition = replica.getMetadata().liveVersion?.definition;
  const photos: { id: string; sequenceNumber: number }[] = [];
  for (const entityType of definition ? getActiveEntityTypes(definition) : []) {
    for (const field of getFieldsOfType(entityType, 'photo')) {
      for (const {
        entityKey,
        values,
        status,
        deleted,
        sequenceNumber,
      } of replica.cache.records.getDocuments()) {
        const id = values[field.key];
        if (typeof id !== 'string' || entityKey !== entityType.key || deleted) continue;
        if (!getStatus(entityType, status).isFinal) photos.push({ id, sequenceNumber });
      }
    }
  }
  photos.sort((first, second) => second.sequenceNumber - first.sequenceNumber);
  return photos.slice(0, MAX_PREFETCH_COUNT).map(({ id }) => id);
}

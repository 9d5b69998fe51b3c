import { AppError } from '@/domain/errors';
import { MAX_PHOTO_BYTES, MEGABYTE } from '@/domain/limits';

import type { FileDirectory, SyncDependencies } from '../ports';

const MAX_CACHE_BYTES = 200 * MEGABYTE;
const TRIM_INTERVAL = 25;

function getFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

/** Photos on the device: unsent ones in the documents directory, and a bounded cache of the rest. */
export class PhotoFiles {
  private readonly unsentDirectory: FileDirectory;
  private readonly cacheDirectory: FileDirectory;
  private cachedPhotoCount = 0;

  constructor(private readonly dependencies: SyncDependencies) {
    const name = `photos-${dependencies.userId}`;
    this.unsentDirectory = dependencies.openDirectory('documents', name);
    this.cacheDirectory = dependencies.openDirectory('cache', name);
  }

  /** Stores a picked photo and returns its id. It is queued when a save refers to it. */
  async addPhoto(jpegBase64: string): Promise<string> {
    const photoId = this.dependencies.generateId();
    await this.unsentDirectory
      .writeFile(getFileName(photoId), jpegBase64)
      .catch((error: unknown) => {
        throw new AppError('storage-full', `cannot write photo ${photoId}`, { cause: error });
      });
    return photoId;
  }

  readUnsentPhoto(photoId: string): Promise<string | null> {
    return this.unsentDirectory.readFile(getFileName(photoId));
  }

  /** Deletes the files of photos that were uploaded, or picked in a form that was discarded. */
  async deleteUnreferencedPhotos(referencedIds: readonly string[]): Promise<void> {
    const referencedNames = new Set(referencedIds.map(getFileName));
    for (const { name } of await this.unsentDirectory.listFiles()) {
      if (!referencedNames.has(name)) await this.unsentDirectory.deleteFile(name);
    }
  }

  /** Returns a local URI, after a download if necessary, or `null` if the photo is not uploaded yet. */
  async resolvePhotoUri(projectId: string, photoId: string): Promise<string | null> {
    const name = getFileName(photoId);
    const localUri =
      (await this.cacheDirectory.getFileUri(name)) ?? (await this.unsentDirectory.getFileUri(name));
    if (localUri) return localUri;

    const jpegBase64 = await this.dependencies.transport.fetchPhoto(projectId, photoId);
    if (jpegBase64 === null) return null;
    await this.cachePhoto(photoId, jpegBase64);
    return this.cacheDirectory.getFileUri(name);
  }

  /** Adds a photo to the cache, and evicts the oldest files beyond `MAX_CACHE_BYTES`. */
  async cachePhoto(photoId: string, jpegBase64: string): Promise<void> {
    await this.cacheDirectory.writeFile(getFileName(photoId), jpegBase64);
    // Listing a directory blocks the JavaScript thread, so it is not done for every photo.
    if (this.cachedPhotoCount % TRIM_INTERVAL === 0) {
      await this.trimCache(MAX_CACHE_BYTES - TRIM_INTERVAL * MAX_PHOTO_BYTES);
    }
    this.cachedPhotoCount += 1;
  }

  async trimCache(maxByteCount: number): Promise<void> {
    const files = await this.cacheDirectory.listFiles();
    let totalByteCount = 0;
    for (const { name, byteCount } of files.sort(
      (first, second) => second.modifiedAtMs - first.modifiedAtMs
    )) {
      totalByteCount += byteCount;
      if (totalByteCount > maxByteCount) await this.cacheDirectory.deleteFile(name);
    }
  }
}

import { PhotoFiles } from './photos/photoFiles';
import type { SyncDependencies } from './ports';
import { listKeys, removeByPrefix, removeKeys } from './storage/json';
import { getAccountKey, getProjectKey, listProjectIds } from './storage/keys';

/** Erases what a stopped engine stored for an account, except unsynced work that is to be kept. */
export async function eraseAccountData(
  dependencies: SyncDependencies,
  { keepUnsyncedWork }: { keepUnsyncedWork: boolean }
): Promise<void> {
  const { storage, userId } = dependencies;
  const photoFiles = new PhotoFiles(dependencies);
  const workPrefix = getAccountKey(userId, 'work', '');
  if (!keepUnsyncedWork) {
    await removeByPrefix(storage, workPrefix);
    await photoFiles.deleteUnreferencedPhotos([]);
  }

  // If the server refuses a kept item later, its "Not saved" entry needs the name and the labels.
  const keptKeys = [...listProjectIds(userId, await listKeys(storage, workPrefix))].flatMap(
    (projectId) =>
      ['project', 'isRemoved', 'liveVersion'].map((name) =>
        getProjectKey(userId, 'cache', projectId, name)
      )
  );
  const cacheKeys = (await listKeys(storage, getAccountKey(userId, 'cache', ''))).filter(
    (key) => !keptKeys.includes(key)
  );
  // A cursor must never outlive the data that it stands for.
  await removeKeys(
    storage,
    cacheKeys.filter((key) => key.endsWith('/cursors'))
  );
  await removeKeys(storage, cacheKeys);
  await photoFiles.trimCache(0);
}

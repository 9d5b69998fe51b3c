import { del, delMany, get, keys, set } from 'idb-keyval';

import { getBase64ByteCount } from '@/domain/size';
import type { FileDirectory, KeyValueStorage, StoredFile } from '@/sync/ports';

/** IndexedDB, because AsyncStorage's web version is limited to the 5 MB of localStorage. */
export const BROWSER_STORAGE: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  multiRemove: (removedKeys) => delMany([...removedKeys]),
};

type BrowserFile = StoredFile & { base64: string };

export function openBrowserDirectory(location: string, directoryName: string): FileDirectory {
  const prefix = `files/${location}/${directoryName}/`;
  const readFile = async (name: string): Promise<string | null> =>
    (await get<BrowserFile>(prefix + name))?.base64 ?? null;
  return {
    readFile,
    writeFile: (name, base64) =>
      set(prefix + name, {
        name,
        base64,
        byteCount: getBase64ByteCount(base64),
        modifiedAtMs: Date.now(),
      }),
    deleteFile: (name) => del(prefix + name),
    async getFileUri(name) {
      const base64 = await readFile(name);
      return base64 && `data:image/jpeg;base64,${base64}`;
    },
    async listFiles() {
      const fileKeys = (await keys<string>()).filter((key) => key.startsWith(prefix));
      return (await Promise.all(fileKeys.map((key) => get<BrowserFile>(key)))).filter(
        (file) => file !== undefined
      );
    },
  };
}

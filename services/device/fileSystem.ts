/* eslint-disable @typescript-eslint/require-await -- `async` turns a synchronous native error into a rejection. */
import { Directory, File, Paths } from 'expo-file-system';

import type { FileDirectory } from '@/sync/ports';

export function openDirectory(
  location: 'documents' | 'cache',
  directoryName: string
): FileDirectory {
  const directory = new Directory(
    location === 'documents' ? Paths.document : Paths.cache,
    directoryName
  );
  const findFile = (name: string): File | null => {
    const file = new File(directory, name);
    return file.exists ? file : null;
  };

  return {
    async writeFile(name, base64) {
      const file = new File(directory, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(base64, { encoding: 'base64' });
    },
    readFile: async (name) => findFile(name)?.base64() ?? null,
    getFileUri: async (name) => findFile(name)?.uri ?? null,
    deleteFile: async (name) => findFile(name)?.delete(),
    async listFiles() {
      const entries = directory.exists ? directory.list() : [];
      return entries
        .filter((entry) => entry instanceof File)
        .map((file) => ({
          name: file.name,
          byteCount: file.size,
          modifiedAtMs: file.lastModified ?? 0,
        }));
    },
  };
}

export async function readPickedFile(uri: string): Promise<string> {
  return new File(uri).base64();
}

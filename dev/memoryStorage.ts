import { getBase64ByteCount } from '@/domain/size';
import type { FileDirectory, KeyValueStorage } from '@/sync/ports';

/** Stands in for AsyncStorage in Node. */
export class MemoryStorage implements KeyValueStorage {
  writtenByteCount = 0;

  constructor(readonly entries = new Map<string, string>()) {}

  getAllKeys(): Promise<string[]> {
    return Promise.resolve([...this.entries.keys()]);
  }

  getItem(key: string): Promise<string | null> {
    return Promise.resolve(this.entries.get(key) ?? null);
  }

  setItem(key: string, value: string): Promise<void> {
    this.entries.set(key, value);
    this.writtenByteCount += Buffer.byteLength(key) + Buffer.byteLength(value);
    return Promise.resolve();
  }

  multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) this.entries.delete(key);
    return Promise.resolve();
  }
}

/** Stands in for the app's documents and cache directories in Node. */
export class MemoryFileSystem {
  sandboxPath = '/sandbox';
  readonly files = { documents: new Map<string, string>(), cache: new Map<string, string>() };

  openDirectory = (location: 'documents' | 'cache', directoryName: string): FileDirectory => {
    const files = this.files[location];
    const prefix = `${directoryName}/`;
    return {
      writeFile: (name, base64) => Promise.resolve(void files.set(prefix + name, base64)),
      readFile: (name) => Promise.resolve(files.get(prefix + name) ?? null),
      getFileUri: (name) =>
        Promise.resolve(
          files.has(prefix + name)
            ? `file://${this.sandboxPath}/${location}/${prefix}${name}`
            : null
        ),
      deleteFile: (name) => Promise.resolve(void files.delete(prefix + name)),
      listFiles: () =>
        Promise.resolve(
          [...files]
            .filter(([path]) => path.startsWith(prefix))
            .map(([path, base64], index) => ({
              name: path.slice(prefix.length),
              byteCount: getBase64ByteCount(base64),
              modifiedAtMs: index,
            }))
        ),
    };
  };
}

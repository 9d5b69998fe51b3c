import { AppError } from '@/domain/errors';

import type { KeyValueStorage } from '../ports';

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Returns `null` for missing or damaged JSON. */
export function parseJson<Value>(text: string | null): Value | null {
  try {
    return JSON.parse(text ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string
): Promise<Value | null> {
  return parseJson<Value>(await storage.getItem(key));
}

export async function writeText(
  storage: KeyValueStorage,
  key: string,
  text: string
): Promise<void> {
  try {
    await storage.setItem(key, text);
  } catch (error) {
    throw new AppError('storage-full', `cannot write ${text.length} characters to key "${key}"`, {
      cause: error,
    });
  }
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return writeText(storage, key, JSON.stringify(value));
}

export async function removeKeys(storage: KeyValueStorage, keys: readonly string[]): Promise<void> {
  // AsyncStorage rejects an empty array.
  if (keys.length > 0) await storage.multiRemove(keys);
}

export async function removeByPrefix(storage: KeyValueStorage, prefix: string): Promise<void> {
  await removeKeys(storage, await listKeys(storage, prefix));
}

import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '../ports';
import { readJson, removeKeys, writeJson } from './json';

/** A small observable list with one storage key per entry. Memory changes only after storage. */
export class StoredList<Entry extends { id: string }> {
  readonly store = createStore<readonly Entry[]>(() => []);

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string
  ) {}

  async loadEntries(storageKeys: readonly string[]): Promise<void> {
    const keys = storageKeys.filter((key) => key.startsWith(this.keyPrefix));
    const entries: (Entry | null)[] = await Promise.all(
      keys.map((key) => readJson<Entry>(this.storage, key))
    );
    this.store.setState(
      entries.filter((entry) => entry !== null),
      true
    );
  }

  getEntries(): readonly Entry[] {
    return this.store.getState();
  }

  findEntry(id: string): Entry | undefined {
    return this.getEntries().find((entry) => entry.id === id);
  }

  /** Stores `entry` unless its id is present, which makes the call safe to repeat. */
  async addEntry(entry: Entry): Promise<void> {
    if (this.findEntry(entry.id)) return;
    await writeJson(this.storage, this.keyPrefix + entry.id, entry);
    this.store.setState([...this.getEntries().filter(({ id }) => id !== entry.id), entry], true);
  }

  async removeEntry(id: string): Promise<void> {
    await removeKeys(this.storage, [this.keyPrefix + id]);
    this.store.setState(
      this.getEntries().filter((entry) => entry.id !== id),
      true
    );
  }
}

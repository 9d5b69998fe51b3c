import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '../ports';
import { readJson, removeKeys, writeJson } from './json';

interface StoredEntry<Entry> {
  /** Keeps the order of insertion across a restart. */
  index: number;
  entry: Entry;
}

/** A small observable list with one storage key per entry. Memory changes only after storage. */
export class StoredList<Entry extends { id: string }> {
  readonly store = createStore<readonly Entry[]>(() => []);
  private nextIndex = 1;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string
  ) {}

  async loadEntries(storageKeys: readonly string[]): Promise<void> {
    const keys = storageKeys.filter((key) => key.startsWith(this.keyPrefix));
    const storedValues = await Promise.all(
      keys.map((key) => readJson<StoredEntry<Entry>>(this.storage, key))
    );
    const storedEntries = storedValues
      .filter((value) => value !== null)
      .sort((first, second) => first.index - second.index);
    this.nextIndex = (storedEntries.at(-1)?.index ?? 0) + 1;
    this.store.setState(
      storedEntries.map(({ entry }) => entry),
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
    const storedEntry: StoredEntry<Entry> = { index: this.nextIndex, entry };
    this.nextIndex += 1;
    await writeJson(this.storage, this.keyPrefix + entry.id, storedEntry);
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

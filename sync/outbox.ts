import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { QueuedItem } from '@/domain/records/overlay';
import type { OutboxItem } from '@/domain/records/schema';

import type { KeyValueStorage } from './ports';
import { readJson, removeKeys, writeJson } from './storage/json';

/** The unsent saves of one project, in order. A stored item is never rewritten or coalesced. */
export class Outbox {
  readonly store = createStore<readonly QueuedItem[]>(() => []);
  private readonly appendMutex = new Mutex();
  private nextQueueIndex = 1;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string
  ) {}

  async loadItems(storageKeys: readonly string[]): Promise<void> {
    const queueIndexes = storageKeys
      .filter((key) => key.startsWith(this.keyPrefix))
      .map((key) => Number(key.slice(this.keyPrefix.length)))
      .sort((first, second) => first - second);
    const items = await Promise.all(
      queueIndexes.map((index) => readJson<OutboxItem>(this.storage, this.keyPrefix + index))
    );
    const queuedItems = queueIndexes.flatMap((queueIndex, position) => {
      const item = items[position];
      return item ? { queueIndex, item } : [];
    });
    this.nextQueueIndex = (queueIndexes.at(-1) ?? 0) + 1;
    this.store.setState(queuedItems, true);
  }

  getItems(): readonly QueuedItem[] {
    return this.store.getState();
  }

  hasItem(itemId: string): boolean {
    return this.getItems().some(({ item }) => item.id === itemId);
  }

  /** Resolves once `item` is in storage. An item that is already queued is not added again. */
  appendItem(item: OutboxItem): Promise<void> {
    return this.appendMutex.runExclusive(async () => {
      if (this.hasItem(item.id)) return;
      const queueIndex = this.nextQueueIndex;
      await writeJson(this.storage, this.keyPrefix + queueIndex, item);
      this.nextQueueIndex += 1;
      this.store.setState([...this.getItems(), { queueIndex, item }], true);
    });
  }

  async removeOldestItems(itemCount: number): Promise<void> {
    const keys = this.getItems()
      .slice(0, itemCount)
      .map(({ queueIndex }) => this.keyPrefix + queueIndex);
    await removeKeys(this.storage, keys);
    this.store.setState(this.getItems().slice(itemCount), true);
  }
}

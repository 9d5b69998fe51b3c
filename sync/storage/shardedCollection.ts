import type { KeyValueStorage } from '../ports';
import { listKeys, parseJson, removeByPrefix, removeKeys, writeText } from './json';

/** In UTF-16 code units, which take at most 3 bytes each: far below Android's 2 MB per value. */
const MAX_SHARD_LENGTH = 256 * 1024;
/** A split leaves room for the documents to grow. */
const SPLIT_SHARD_LENGTH = MAX_SHARD_LENGTH * 0.75;

const MAX_SHARD_DOCUMENT_COUNT = 500;
const SAMPLE_SIZE = 50;

interface VersionedDocument {
  id: string;
  revision: number;
}

interface Shard<Document> {
  index: number;
  documents: Document[];
  isDirty: boolean;
}

/**
 * Documents stored as JSON arrays under numbered keys, of which only changed ones are rewritten.
 * Changes apply to memory at once and reach storage in `flushShards`. The caller serializes access.
 */
export class ShardedCollection<Document extends VersionedDocument> {
  /** In ascending index order. */
  private shards: Shard<Document>[] = [];
  private documentsById = new Map<string, Document>();
  private unloadedIndexes: number[] | null = null;
  private nextShardIndex = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string
  ) {}

  isFullyLoaded(): boolean {
    return this.unloadedIndexes?.length === 0;
  }

  /**
   * Loads all shards, or only the newest, which is enough to add documents. Resolves to false if a
   * shard is unreadable.
   */
  async loadShards(scope: 'all' | 'newest'): Promise<boolean> {
    if (this.isFullyLoaded() || (scope === 'newest' && this.unloadedIndexes)) return true;

    const storedIndexes = this.unloadedIndexes ?? (await this.listShardIndexes());
    const indexes = scope === 'all' ? storedIndexes : storedIndexes.slice(-1);
    const shards = await Promise.all(indexes.map((index) => this.readShard(index)));
    if (!shards.every((shard) => shard !== null)) return false;

    this.unloadedIndexes = storedIndexes.slice(0, storedIndexes.length - indexes.length);
    this.nextShardIndex = Math.max(this.nextShardIndex, ...storedIndexes.map((index) => index + 1));
    this.shards = [...shards, ...this.shards];
    this.indexDocuments(shards.map(({ documents }) => documents));
    return true;
  }

  getDocument(id: string): Document | undefined {
    return this.documentsById.get(id);
  }

  getDocuments(): Document[] {
    return Array.from(this.documentsById.values());
  }

  /** Adds each document that has a higher revision, and returns what each one replaced, by id. */
  putDocuments(documents: readonly Document[]): Map<string, Document | undefined> {
    const previousDocuments = new Map<string, Document | undefined>();
    const addedDocuments: Document[] = [];
    const replacements = new Map<Document, Document>();
    for (const document of documents) {
      const previous = this.documentsById.get(document.id);
      if (previous && previous.revision >= document.revision) continue;
      if (previous) replacements.set(previous, document);
      else addedDocuments.push(document);
      previousDocuments.set(document.id, previous);
      this.documentsById.set(document.id, document);
    }

    this.replaceInShards(replacements);
    if (addedDocuments.length > 0) {
      const shard = this.shards.at(-1) ?? this.createShard([]);
      shard.documents = shard.documents.concat(addedDocuments);
      shard.isDirty = true;
    }
    return previousDocuments;
  }

  removeDocuments(shouldRemove: (document: Document) => boolean): void {
    const documents = this.getDocuments().filter(shouldRemove);
    for (const { id } of documents) this.documentsById.delete(id);
    this.replaceInShards(new Map(documents.map((document) => [document, null])));
  }

  /** Writes the changed shards. Those that fail stay changed, and the next call writes them. */
  async flushShards(): Promise<void> {
    const writes = this.shards
      .filter(({ isDirty }) => isDirty)
      .flatMap((shard) => this.serializeShard(shard));
    // A document only ever moves to a higher index, which is written before the shard that it left.
    writes.sort((first, second) => second.shard.index - first.shard.index);
    for (const { shard, text } of writes) {
      const key = this.keyPrefix + shard.index;
      await (shard.documents.length > 0
        ? writeText(this.storage, key, text)
        : removeKeys(this.storage, [key]));
      shard.isDirty = false;
    }
  }

  async eraseShards(): Promise<void> {
    await removeByPrefix(this.storage, this.keyPrefix);
    this.shards = [];
    this.documentsById = new Map();
    this.unloadedIndexes = [];
  }

  private async listShardIndexes(): Promise<number[]> {
    const keys = await listKeys(this.storage, this.keyPrefix);
    return keys
      .map((key) => Number(key.slice(this.keyPrefix.length)))
      .sort((first, second) => first - second);
  }

  private async readShard(index: number): Promise<Shard<Document> | null> {
    const text = await this.storage.getItem(this.keyPrefix + index).catch(() => null);
    const documents = parseJson<Document[]>(text);
    return Array.isArray(documents) ? { index, documents, isDirty: false } : null;
  }

  /** An interrupted split leaves a document in two shards; the higher revision is kept. */
  private indexDocuments(documentLists: Document[][]): void {
    const { documentsById } = this;
    const duplicates = new Map<Document, null>();
    for (const documents of documentLists) {
      for (const document of documents) {
        const other = documentsById.get(document.id);
        const isNewest = !other || other.revision < document.revision;
        if (isNewest) documentsById.set(document.id, document);
        if (other) duplicates.set(isNewest ? other : document, null);
      }
    }
    this.replaceInShards(duplicates);
  }

  /** Replaces each key of `replacements` with its value, or removes it if that is `null`. */
  private replaceInShards(replacements: ReadonlyMap<Document, Document | null>): void {
    if (replacements.size === 0) return;
    for (const shard of this.shards) {
      if (!shard.documents.some((document) => replacements.has(document))) continue;
      shard.documents = shard.documents
        .filter((document) => replacements.get(document) !== null)
        .map((document) => replacements.get(document) ?? document);
      shard.isDirty = true;
    }
  }

  /** Returns the text of `shard`, after moving documents that do not fit into new shards. */
  private serializeShard(shard: Shard<Document>): { shard: Shard<Document>; text: string }[] {
    const { documents } = shard;
    // A whole pulled page is too large for one shard, and a sample is enough to size its parts.
    const sample =
      documents.length > MAX_SHARD_DOCUMENT_COUNT ? documents.slice(-SAMPLE_SIZE) : documents;
    const text = JSON.stringify(sample);
    const isWithinLimit = sample === documents && text.length <= MAX_SHARD_LENGTH;
    if (isWithinLimit || documents.length === 1) return [{ shard, text }];

    const fittingCount = Math.floor((sample.length * SPLIT_SHARD_LENGTH) / text.length);
    const partSize = Math.min(Math.max(fittingCount, 1), MAX_SHARD_DOCUMENT_COUNT);
    const parts = [shard];
    shard.documents = documents.slice(0, partSize);
    for (let start = partSize; start < documents.length; start += partSize) {
      parts.push(this.createShard(documents.slice(start, start + partSize)));
    }
    return parts.flatMap((part) => this.serializeShard(part));
  }

  private createShard(documents: Document[]): Shard<Document> {
    const shard = { index: this.nextShardIndex, documents, isDirty: true };
    this.nextShardIndex += 1;
    this.shards.push(shard);
    return shard;
  }
}

import type { Project } from '@/domain/projects/project';
import type { HistoryDocument, RecordDocument } from '@/domain/records/schema';
import { ServerCache } from '@/sync/serverCache';

import { buildList, buildRecord } from '../support/builders';
import { FaultyStorage } from '../support/faultyStorage';

const PROJECT = { syncEpoch: 1, sequenceNumber: 0 } as Project;

async function openCache(storage: FaultyStorage) {
  const cache = new ServerCache(storage, 'cache/', () => undefined);
  await cache.loadCursors();
  await cache.loadRecords();
  await cache.prepareCursors(PROJECT);
  return cache;
}

const reopenCache = (storage: FaultyStorage) => openCache(new FaultyStorage(storage.entries));

function buildRecords(count: number, notes: string, revision = 1) {
  return buildList(count, (index) => buildRecord({ id: `r${index}`, revision, values: { notes } }));
}

function storeRecords(cache: ServerCache, records: RecordDocument[], cursor: number) {
  return cache.storePage(cache.getCursors()!, {
    records,
    history: [],
    recordCursor: cursor,
    historyCursor: cursor,
  });
}

it('keeps every key below 1 MB with three-byte characters', async () => {
  const storage = new FaultyStorage();

  await storeRecords(await openCache(storage), buildRecords(400, '冷'.repeat(10_000)), 1);

  expect(
    Math.max(...[...storage.entries.values()].map((value) => Buffer.byteLength(value)))
  ).toBeLessThan(1e6);
});

it('rewrites only the shard of a changed record', async () => {
  const storage = new FaultyStorage();
  const cache = await openCache(storage);
  await storeRecords(cache, buildRecords(3000, 'x'.repeat(300)), 1);
  const setItem = jest.spyOn(storage, 'setItem');

  await cache.storeDocuments({ records: [buildRecord({ id: 'r1500', revision: 2 })], history: [] });

  expect(setItem).toHaveBeenCalledTimes(1);
});

it('ignores a record with an older revision', async () => {
  const cache = await openCache(new FaultyStorage());
  await cache.storeDocuments({
    records: [buildRecord({ revision: 2, deleted: true })],
    history: [],
  });

  await storeRecords(cache, [buildRecord({ revision: 1 })], 1);

  expect(cache.records.getDocument('record')?.deleted).toBe(true);
});

describe.each(buildList(12, (index) => index))(
  'after a kill at write %i of a page that splits shards',
  (writeCount) => {
    let cache: ServerCache;
    beforeAll(async () => {
      const storage = new FaultyStorage();
      const killedCache = await openCache(storage);
      await storeRecords(killedCache, buildRecords(200, 'short'), 1);
      storage.remainingWriteCount = writeCount;
      await storeRecords(killedCache, buildRecords(200, 'x'.repeat(7000), 2), 2).catch(
        () => undefined
      );
      cache = await reopenCache(storage);
    });

    it('has every record, at least as new as the cursor says', () => {
      const recordCursor = cache.getCursors()?.recordCursor ?? NaN;

      expect(
        cache.records.getDocuments().filter(({ revision }) => revision >= recordCursor)
      ).toHaveLength(200);
    });
  }
);

it('writes the records of a failed page before a later cursor', async () => {
  const storage = new FaultyStorage();
  const cache = await openCache(storage);
  storage.isFull = true;
  await storeRecords(cache, [buildRecord()], 1).catch(() => undefined);
  storage.isFull = false;

  await storeRecords(cache, [buildRecord()], 1);

  expect((await reopenCache(storage)).records.getDocuments()).toHaveLength(1);
});

it('discards a page that was requested before a reset', async () => {
  const cache = await openCache(new FaultyStorage());
  const requestCursors = cache.getCursors()!;
  await cache.prepareCursors({ ...PROJECT, syncEpoch: 2 });

  await cache.storePage(requestCursors, {
    records: [buildRecord()],
    history: [],
    recordCursor: 50,
    historyCursor: 50,
  });

  expect(cache.getCursors()?.recordCursor).toBe(0);
});

it('keeps the newest 5,000 history documents', async () => {
  const storage = new FaultyStorage();
  const cache = await openCache(storage);
  const history = buildList(
    6000,
    (index) => ({ id: `h${index}`, revision: 1, sequenceNumber: index + 1 }) as HistoryDocument
  );
  await cache.storePage(cache.getCursors()!, {
    records: [],
    history,
    recordCursor: 6000,
    historyCursor: 6000,
  });

  const reopenedCache = await reopenCache(storage);
  await reopenedCache.loadHistory();

  expect(reopenedCache.history.getDocuments()).toEqual(history.slice(1000));
});

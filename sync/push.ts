import type { ApiResponse } from '@/domain/api';
import { AppError } from '@/domain/errors';
import { MAX_PUSH_BYTES, MAX_PUSH_ITEM_COUNT } from '@/domain/limits';
import type { OutboxItem } from '@/domain/records/schema';
import { takeWithinBytes } from '@/domain/size';

import type { SyncContext } from './context';
import type { ProjectReplica } from './projectReplica';
import { buildUnsavedItem } from './unsavedChange';

const FULL_BATCH = { itemCount: MAX_PUSH_ITEM_COUNT, byteCount: MAX_PUSH_BYTES };
/** Used after a timeout, because a slow connection would time out on every full batch. */
const SMALL_BATCH = { itemCount: 25, byteCount: 32 * 1024 };

/**
 * Sends the outbox in batches until it is empty. Only a result in a successful response removes an
 * item. If a response cannot be stored, its items and all later ones stay queued but are still sent.
 */
export async function pushOutbox(
  replica: ProjectReplica,
  context: SyncContext,
  { hasTimedOut }: { hasTimedOut: boolean }
): Promise<void> {
  const { userId, transport } = context;
  const batchLimit = hasTimedOut ? SMALL_BATCH : FULL_BATCH;
  let keptItemCount = 0;
  let storageError: unknown;

  while (keptItemCount < replica.outbox.getItems().length) {
    const queuedItems = replica.outbox
      .getItems()
      .slice(keptItemCount, keptItemCount + batchLimit.itemCount);
    const items = takeWithinBytes(
      queuedItems.map(({ item }) => item),
      batchLimit.byteCount
    );
    const response = await transport.callApi('pushOutbox', {
      userId,
      projectId: replica.projectId,
      items,
    });
    assertAnswersPrefix(items, response);

    if (keptItemCount === 0) {
      try {
        await storeResponse(replica, context, items, response);
        continue;
      } catch (error) {
        storageError = error;
      }
    }
    keptItemCount += response.results.length;
  }
  if (keptItemCount > 0) throw storageError;
}

function assertAnswersPrefix(items: OutboxItem[], { results }: ApiResponse<'pushOutbox'>): void {
  if (results.length === 0 || results.some(({ itemId }, index) => itemId !== items[index]?.id)) {
    throw new AppError(
      'server-error',
      'pushOutbox results do not match a prefix of the sent items'
    );
  }
}

/** The items are removed last, so that a crash at any point leads to a harmless resend. */
async function storeResponse(
  replica: ProjectReplica,
  context: SyncContext,
  items: OutboxItem[],
  response: ApiResponse<'pushOutbox'>
): Promise<void> {
  await replica.cache.loadRecords();
  await replica.cache.storeDocuments(response);
  for (const [index, item] of items.entries()) {
    const result = response.results[index];
    if (result && result.outcome !== 'applied') {
      await context.unsavedChanges.addEntry(
        buildUnsavedItem(replica, item, result, context.generateId())
      );
    }
  }
  await replica.outbox.removeOldestItems(response.results.length);
}

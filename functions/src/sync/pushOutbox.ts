import type { WriteBatch } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { ApiRequest, ApiResponse } from '@/domain/api';
import { idSchema } from '@/domain/identity';
import type { Project } from '@/domain/projects/project';
import { outboxItemSchema, type RejectionCode } from '@/domain/records/schema';

import { assertSameUser } from '../core/access';
import { getProjectCollection, readDocument, readDocumentsById } from '../core/collections';
import { commitProjectChange, type ProjectChange } from '../core/commit';
import type { CallerContext } from '../core/context';
import { readPublishedDefinitions } from '../projects/versions';
import { PushBatch, type ReceivedItem } from './pushBatch';
import { getRecordUpdate } from './recordDocument';

type PushResponse = ApiResponse<'pushOutbox'>;

const itemIdSchema = z.object({ id: idSchema });

/** Applies a device's outbox items in order, each exactly once. May answer only a prefix. */
export async function pushOutbox(
  context: CallerContext,
  request: ApiRequest<'pushOutbox'>
): Promise<PushResponse> {
  assertSameUser(context, request.userId);
  const receivedItems = request.items.map((value): ReceivedItem => ({
    id: itemIdSchema.safeParse(value).data?.id,
    item: outboxItemSchema.safeParse(value).data,
  }));
  return commitProjectChange(context, request.projectId, (project, batch, attemptCount) =>
    project
      ? mergeItems(context, project, receivedItems, batch, attemptCount)
      : rejectAllItems(receivedItems, 'project-deleted')
  );
}

function rejectAllItems(
  receivedItems: ReceivedItem[],
  rejectionCode: RejectionCode
): ProjectChange<PushResponse> {
  const results = receivedItems.map(({ id = '' }) => ({
    itemId: id,
    outcome: 'rejected' as const,
    rejectionCode,
  }));
  return { result: { results, records: [], history: [] }, update: null };
}

async function mergeItems(
  context: CallerContext,
  project: Project,
  receivedItems: ReceivedItem[],
  writeBatch: WriteBatch,
  attemptCount: number
): Promise<ProjectChange<PushResponse>> {
  const { firestore, userId } = context;
  const historyCollection = getProjectCollection(firestore, project.id, 'history');
  const recordCollection = getProjectCollection(firestore, project.id, 'records');
  const items = receivedItems.flatMap(({ item }) => item ?? []);
  const versionIds = [
    project.liveVersionId ?? [],
    ...items.map(({ payload }) => payload.schemaVersionId),
  ].flat();

  // Duplicates are rare, so the first attempt does not look for them: a duplicate fails the `create`
  // of its history document, and the retry finds it. Its record is read afterwards, so it is not older.
  const possibleDuplicateIds =
    attemptCount === 1 ? [] : receivedItems.flatMap(({ id }) => id ?? []);
  const storedResults = await readDocumentsById(historyCollection, possibleDuplicateIds);
  const [membership, records, definitions] = await Promise.all([
    readDocument(getProjectCollection(firestore, project.id, 'memberships').doc(userId)),
    readDocumentsById(
      recordCollection,
      items.map(({ recordId }) => recordId)
    ),
    readPublishedDefinitions(context, project.id, versionIds),
  ]);
  if (!membership) return rejectAllItems(receivedItems, 'not-a-member');

  const receivedAt = context.getNow().toISOString();
  const pushBatch = new PushBatch({
    project,
    membership,
    receivedAt,
    storedResults,
    records,
    definitions,
  });
  for (const receivedItem of receivedItems) {
    pushBatch.addItem(receivedItem);
    if (pushBatch.isFull()) break;
  }

  for (const document of pushBatch.newResults) {
    writeBatch.create(historyCollection.doc(document.id), document);
  }
  for (const [recordId, record] of pushBatch.changedRecords) {
    const previous = records.get(recordId);
    if (previous) {
      writeBatch.update(recordCollection.doc(recordId), getRecordUpdate(previous, record));
    } else {
      writeBatch.create(recordCollection.doc(recordId), record);
    }
  }
  return { result: pushBatch.getResponse(), update: pushBatch.getProjectUpdate() };
}

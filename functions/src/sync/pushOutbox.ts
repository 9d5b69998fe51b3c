import type { WriteBatch } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { ApiRequest, ApiResponse } from '@/domain/api';
import { idSchema } from '@/domain/identity';
import type { Membership, Project } from '@/domain/projects/project';
import { outboxItemSchema, type RejectionCode } from '@/domain/records/schema';

import { assertSameUser } from '../core/access';
import { getProjectCollection, readDocument, readDocumentsById } from '../core/collections';
import { commitProjectChange, type ProjectChange } from '../core/commit';
import type { CallerContext } from '../core/context';
import { readPublishedDefinitions } from '../projects/versions';
import { PushBatch, type ReceivedItem } from './pushBatch';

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

  return commitProjectChange(context, request.projectId, async (project, batch) => {
    if (!project) return rejectAllItems(receivedItems, 'project-deleted');
    const memberships = getProjectCollection(context.firestore, project.id, 'memberships');
    const membership = await readDocument(memberships.doc(context.userId));
    if (!membership) return rejectAllItems(receivedItems, 'not-a-member');
    return mergeItems(context, project, membership, receivedItems, batch);
  });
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
  membership: Membership,
  receivedItems: ReceivedItem[],
  writeBatch: WriteBatch
): Promise<ProjectChange<PushResponse>> {
  const historyCollection = getProjectCollection(context.firestore, project.id, 'history');
  const recordCollection = getProjectCollection(context.firestore, project.id, 'records');
  const items = receivedItems.flatMap(({ item }) => item ?? []);
  const versionIds = [
    project.liveVersionId ?? [],
    ...items.map(({ payload }) => payload.schemaVersionId),
  ].flat();

  // History is read first: the record returned for a duplicate must be at least as new as its save.
  const storedResults = await readDocumentsById(
    historyCollection,
    receivedItems.flatMap(({ id }) => id ?? [])
  );
  const [records, definitions] = await Promise.all([
    readDocumentsById(
      recordCollection,
      items.map(({ recordId }) => recordId)
    ),
    readPublishedDefinitions(context, project.id, versionIds),
  ]);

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

  for (const document of pushBatch.newResults)
    writeBatch.create(historyCollection.doc(document.id), document);
  for (const record of pushBatch.changedRecords.values())
    writeBatch.set(recordCollection.doc(record.id), record);
  return { result: pushBatch.getResponse(), update: pushBatch.getProjectUpdate() };
}

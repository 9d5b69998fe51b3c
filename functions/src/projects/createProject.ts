import { randomUUID } from 'node:crypto';

import type { WriteBatch } from 'firebase-admin/firestore';

import type { ApiRequest, ApiResponse } from '@/domain/api';

import { readProject, requireOwner } from '../core/access';
import { getCollection, getProjectCollection, readDocument } from '../core/collections';
import { tryCreate } from '../core/commit';
import type { CallerContext } from '../core/context';
import { addDraftVersion, assertValidDefinition, type VersionContent } from './versions';

/** Creates a draft project from a template or an imported spreadsheet. */
export async function createProject(
  context: CallerContext,
  { projectId, name, source, definition }: ApiRequest<'createProject'>
): Promise<ApiResponse<'createProject'>> {
  assertValidDefinition(definition);
  const version = { id: randomUUID(), source, definition };
  return commitNewProject(context, context.firestore.batch(), { projectId, name, version });
}

interface NewProject {
  projectId: string;
  name: string;
  version: VersionContent;
}

/** Commits `batch` with a new project. An existing `projectId` is a retry only for its owner. */
export async function commitNewProject(
  context: CallerContext,
  batch: WriteBatch,
  { projectId, name, version }: NewProject
): Promise<{ versionId: string }> {
  const { firestore, userId } = context;
  const now = context.getNow().toISOString();
  const user = await readDocument(getCollection(firestore, 'users').doc(userId));

  batch.create(getCollection(firestore, 'projects').doc(projectId), {
    ...addDraftVersion(context, batch, { id: projectId, versionCount: 0 }, version),
    id: projectId,
    formatVersion: 1,
    ownerId: userId,
    name,
    state: 'draft',
    liveVersionId: null,
    memberIds: [userId],
    membershipRevision: 1,
    revision: 1,
    sequenceNumber: 0,
    syncEpoch: 1,
    populatedFields: [],
    statusCounts: {},
    latestChanges: null,
    deletedAt: null,
    createdAt: now,
    updatedAt: now,
  });
  batch.create(getProjectCollection(firestore, projectId, 'memberships').doc(userId), {
    id: userId,
    projectId,
    userId,
    role: 'owner',
    invitedEmail: user?.email ?? '',
    invitedAt: now,
    accepted: true,
    displayName: user?.displayName ?? '',
    removedAt: null,
  });

  if (await tryCreate(batch.commit())) return { versionId: version.id };
  return { versionId: requireOwner(await readProject(context, projectId), userId).draftVersionId };
}

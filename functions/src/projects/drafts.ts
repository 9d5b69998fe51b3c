import { randomUUID } from 'node:crypto';

import type { WriteBatch } from 'firebase-admin/firestore';

import type { ApiRequest, ApiResponse } from '@/domain/api';
import { AppError } from '@/domain/errors';
import type { Project } from '@/domain/projects/project';

import { requireOwner } from '../core/access';
import { getProjectCollection } from '../core/collections';
import { commitProjectChange, type ProjectChange } from '../core/commit';
import type { CallerContext } from '../core/context';
import {
  addDraftVersion,
  assertCurrentDraft,
  assertValidDefinition,
  readVersion,
  type VersionContent,
} from './versions';

/** Stores a direct edit or an import as the next draft version. */
export function saveDraft(
  context: CallerContext,
  request: ApiRequest<'saveDraft'>
): Promise<ApiResponse<'saveDraft'>> {
  const { projectId, baseVersionId, source, definition, name } = request;
  return commitProjectChange(context, projectId, (storedProject, batch) => {
    const project = requireOwner(storedProject, context.userId);
    assertCurrentDraft(project, baseVersionId);
    assertValidDefinition(definition);
    return reviseDraft(context, batch, project, { id: randomUUID(), source, definition }, name);
  });
}

/** Makes `content` the draft, and `name` the project's name, in a way that Undo can revert. */
export function reviseDraft(
  context: CallerContext,
  batch: WriteBatch,
  project: Project,
  content: VersionContent,
  name: string = project.name
): ProjectChange<{ versionId: string }> {
  const draftFields = addDraftVersion(context, batch, project, {
    ...content,
    parentVersionId: project.draftVersionId,
    previousProjectName: name === project.name ? null : project.name,
  });
  return { result: { versionId: content.id }, update: { ...draftFields, name } };
}

/** Makes the parent of the draft version the draft. */
export function undoDraft(
  context: CallerContext,
  { projectId, baseVersionId }: ApiRequest<'undoDraft'>
): Promise<ApiResponse<'undoDraft'>> {
  return commitProjectChange(context, projectId, async (storedProject, batch) => {
    const project = requireOwner(storedProject, context.userId);
    assertCurrentDraft(project, baseVersionId);
    const { parentVersionId, previousProjectName } = await readVersion(
      context,
      projectId,
      baseVersionId
    );
    if (parentVersionId === null) {
      throw new AppError('nothing-to-undo', `version ${baseVersionId} has no parent`);
    }

    const replies = await getProjectCollection(context.firestore, projectId, 'chatMessages')
      .where('resultingVersionId', '==', baseVersionId)
      .get();
    for (const reply of replies.docs) batch.update(reply.ref, { isUndone: true });
    return {
      result: { versionId: parentVersionId },
      update: { draftVersionId: parentVersionId, name: previousProjectName ?? project.name },
    };
  });
}

import type { ApiRequest, ApiResponse } from '@/domain/api';
import { buildPublishedDefinition, findBlockingStatuses } from '@/domain/definition/publish';
import { EMPTY_DEFINITION } from '@/domain/definition/schema';
import { AppError } from '@/domain/errors';

import { requireOwner } from '../core/access';
import { commitProjectChange } from '../core/commit';
import type { CallerContext } from '../core/context';
import {
  addDraftVersion,
  assertCurrentDraft,
  assertValidDefinition,
  readVersion,
} from './versions';

/** Publishes the draft as a new version that also archives whatever the draft removed. */
export function publishProject(
  context: CallerContext,
  { projectId, versionId }: ApiRequest<'publishProject'>
): Promise<ApiResponse<'publishProject'>> {
  // The id is derived from the draft's, so that a retried request finds its own result.
  const liveVersionId = `${versionId}-live`;

  return commitProjectChange(context, projectId, async (storedProject, batch) => {
    const project = requireOwner(storedProject, context.userId);
    if (project.liveVersionId === liveVersionId || project.liveVersionId === versionId) {
      return { result: { liveVersionId: project.liveVersionId }, update: null };
    }
    assertCurrentDraft(project, versionId);

    const draft = await readVersion(context, projectId, versionId);
    const live =
      project.liveVersionId === null
        ? null
        : await readVersion(context, projectId, project.liveVersionId);
    const definition = buildPublishedDefinition(
      draft.definition,
      live?.definition ?? EMPTY_DEFINITION
    );
    assertValidDefinition(definition);

    const [blockingStatus] = findBlockingStatuses(definition, project.statusCounts);
    if (blockingStatus) {
      const { status, recordCount } = blockingStatus;
      throw new AppError(
        'status-in-use',
        `status "${status.key}" still has ${recordCount} records`
      );
    }

    const publishedAt = context.getNow().toISOString();
    const draftFields = addDraftVersion(context, batch, project, {
      id: liveVersionId,
      definition,
      source: draft.source,
      publishedAt,
    });
    return {
      result: { liveVersionId },
      update: { ...draftFields, liveVersionId, state: 'published' },
    };
  });
}

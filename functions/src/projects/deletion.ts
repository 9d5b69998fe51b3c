import type { ApiRequest, ApiResponse } from '@/domain/api';
import { AppError } from '@/domain/errors';
import { isRestorable } from '@/domain/projects/retention';

import { requireOwner } from '../core/access';
import { commitProjectChange } from '../core/commit';
import type { CallerContext } from '../core/context';

/** Hides a project until it is restored or purged. */
export function deleteProject(
  context: CallerContext,
  { projectId }: ApiRequest<'deleteProject'>
): Promise<ApiResponse<'deleteProject'>> {
  return commitProjectChange(context, projectId, (storedProject) => {
    const { deletedAt } = requireOwner(storedProject, context.userId, { allowDeleted: true });
    // Members can still read the project document, so it must not keep record values.
    return {
      result: {},
      update: { deletedAt: deletedAt ?? context.getNow().toISOString(), latestChanges: null },
    };
  });
}

export function restoreProject(
  context: CallerContext,
  { projectId }: ApiRequest<'restoreProject'>
): Promise<ApiResponse<'restoreProject'>> {
  return commitProjectChange(context, projectId, (storedProject) => {
    const { deletedAt } = requireOwner(storedProject, context.userId, { allowDeleted: true });
    if (deletedAt !== null && !isRestorable(deletedAt, context.getNow())) {
      throw new AppError('restore-expired', `project ${projectId} was deleted at ${deletedAt}`);
    }
    return { result: {}, update: { deletedAt: null } };
  });
}

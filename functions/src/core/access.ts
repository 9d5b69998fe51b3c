import { AppError } from '@/domain/errors';
import type { Project } from '@/domain/projects/project';

import { getCollection, readDocument } from './collections';
import type { CallerContext, ServerContext } from './context';

export function readProject(
  { firestore }: ServerContext,
  projectId: string
): Promise<Project | undefined> {
  return readDocument(getCollection(firestore, 'projects').doc(projectId));
}

/** Returns `project` if `userId` is a current member of it. */
export function requireMember(
  project: Project | undefined,
  userId: string,
  { allowDeleted = false } = {}
): Project {
  if (!project?.memberIds.includes(userId)) {
    throw new AppError('not-a-member', `user ${userId} is not a member of the project`);
  }
  if (project.deletedAt !== null && !allowDeleted) {
    throw new AppError('project-deleted', `project ${project.id} is deleted`);
  }
  return project;
}

/** Returns `project` if `userId` owns it. */
export function requireOwner(
  project: Project | undefined,
  userId: string,
  { allowDeleted = false } = {}
): Project {
  const memberProject = requireMember(project, userId, { allowDeleted });
  if (memberProject.ownerId !== userId) {
    throw new AppError('role-denied', `user ${userId} does not own project ${memberProject.id}`);
  }
  return memberProject;
}

/** Prevents the queued work of one account from being stored under the token of another. */
export function assertSameUser(context: CallerContext, requestUserId: string): void {
  if (requestUserId !== context.userId) {
    throw new AppError('session-expired', `userId ${requestUserId} is not the user of the token`);
  }
}

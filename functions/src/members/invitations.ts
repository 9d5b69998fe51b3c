import type { WriteBatch } from 'firebase-admin/firestore';

import type { ApiRequest, ApiResponse } from '@/domain/api';
import type { Invitation } from '@/domain/api/members';
import { AppError } from '@/domain/errors';
import type { Membership, Project } from '@/domain/projects/project';

import { readProject } from '../core/access';
import {
  getCollection,
  getProjectCollection,
  queryAllMemberships,
  readDocument,
  readQuery,
} from '../core/collections';
import { commitProjectChange } from '../core/commit';
import type { CallerContext, ServerContext } from '../core/context';
import { hashText } from '../core/hash';

export function getInvitationId(email: string): string {
  return `invitation-${hashText(email)}`;
}

export function readInvitations(
  { firestore }: ServerContext,
  email: string
): Promise<Membership[]> {
  return readQuery(
    queryAllMemberships(firestore).where('invitedEmail', '==', email).where('accepted', '==', false)
  );
}

export async function listInvitations(
  context: CallerContext
): Promise<ApiResponse<'listInvitations'>> {
  const { email = '', emailVerified } = await context.auth.getUser(context.userId);
  const invitations: Invitation[] = [];
  for (const { projectId, role } of await readInvitations(context, email)) {
    const project = await readProject(context, projectId);
    if (!project || project.deletedAt !== null) continue;
    const owner = await readDocument(
      getProjectCollection(context.firestore, projectId, 'memberships').doc(project.ownerId)
    );
    invitations.push({
      projectId,
      projectName: project.name,
      ownerName: owner?.displayName ?? '',
      role,
    });
  }
  return { invitations, isEmailVerified: emailVerified };
}

export function acceptInvitation(
  context: CallerContext,
  { projectId }: ApiRequest<'acceptInvitation'>
): Promise<ApiResponse<'acceptInvitation'>> {
  const { firestore, userId } = context;
  return commitProjectChange(context, projectId, async (storedProject, batch) => {
    if (storedProject?.memberIds.includes(userId)) return { result: {}, update: null };

    const { project, invitation } = await consumeInvitation(context, storedProject, batch);
    const user = await readDocument(getCollection(firestore, 'users').doc(userId));
    batch.set(getProjectCollection(firestore, projectId, 'memberships').doc(userId), {
      ...invitation,
      id: userId,
      userId,
      accepted: true,
      displayName: user?.displayName ?? '',
    });
    return {
      result: {},
      update: {
        memberIds: [...project.memberIds, userId],
        membershipRevision: project.membershipRevision + 1,
      },
    };
  });
}

export function declineInvitation(
  context: CallerContext,
  { projectId }: ApiRequest<'declineInvitation'>
): Promise<ApiResponse<'declineInvitation'>> {
  return commitProjectChange(context, projectId, async (storedProject, batch) => {
    const { project } = await consumeInvitation(context, storedProject, batch);
    return { result: {}, update: { membershipRevision: project.membershipRevision + 1 } };
  });
}

/** Deletes the caller's invitation in `batch`. Only a verified address can answer one. */
async function consumeInvitation(
  context: CallerContext,
  project: Project | undefined,
  batch: WriteBatch
): Promise<{ project: Project; invitation: Membership }> {
  const notFoundError = new AppError(
    'membership-not-found',
    `user ${context.userId} has no invitation to the project`
  );
  if (!project || project.deletedAt !== null) throw notFoundError;

  const { email = '', emailVerified } = await context.auth.getUser(context.userId);
  const reference = getProjectCollection(context.firestore, project.id, 'memberships').doc(
    getInvitationId(email)
  );
  const invitation = await readDocument(reference);
  if (!invitation) throw notFoundError;
  if (!emailVerified) {
    throw new AppError('email-unverified', `the email of user ${context.userId} is not verified`);
  }

  batch.delete(reference);
  return { project, invitation };
}

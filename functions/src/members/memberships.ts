import type { DocumentReference } from 'firebase-admin/firestore';

import type { ApiRequest, ApiResponse } from '@/domain/api';
import { AppError } from '@/domain/errors';
import type { Membership, Project } from '@/domain/projects/project';

import { requireMember, requireOwner } from '../core/access';
import { getProjectCollection, readDocument } from '../core/collections';
import { commitProjectChange } from '../core/commit';
import type { CallerContext } from '../core/context';

export function setMemberRole(
  context: CallerContext,
  { projectId, membershipId, role }: ApiRequest<'setMemberRole'>
): Promise<ApiResponse<'setMemberRole'>> {
  const reference = getProjectCollection(context.firestore, projectId, 'memberships').doc(
    membershipId
  );
  return commitProjectChange(context, projectId, async (storedProject, batch) => {
    const project = requireOwner(storedProject, context.userId);
    await readChangeableMembership(reference);
    batch.update(reference, { role });
    return { result: {}, update: { membershipRevision: project.membershipRevision + 1 } };
  });
}

/** Cancels an invitation, removes a member, or lets the caller leave. */
export function revokeMembership(
  context: CallerContext,
  { projectId, membershipId }: ApiRequest<'revokeMembership'>,
  { allowDeleted = false } = {}
): Promise<ApiResponse<'revokeMembership'>> {
  const reference = getProjectCollection(context.firestore, projectId, 'memberships').doc(
    membershipId
  );
  const requireAccess = membershipId === context.userId ? requireMember : requireOwner;
  return commitProjectChange(context, projectId, async (storedProject, batch) => {
    const project = requireAccess(storedProject, context.userId, { allowDeleted });
    const membership = await readChangeableMembership(reference);
    // A former member's document stays, so that history keeps their name.
    if (membership.accepted) batch.update(reference, { removedAt: context.getNow().toISOString() });
    else batch.delete(reference);
    return { result: {}, update: buildMemberRemoval(project, membershipId) };
  });
}

export function buildMemberRemoval(project: Project, membershipId: string): Partial<Project> {
  return {
    memberIds: project.memberIds.filter((memberId) => memberId !== membershipId),
    membershipRevision: project.membershipRevision + 1,
  };
}

async function readChangeableMembership(
  reference: DocumentReference<Membership>
): Promise<Membership> {
  const membership = await readDocument(reference);
  if (!membership || membership.removedAt !== null) {
    throw new AppError('membership-not-found', `membership ${reference.id} does not exist`);
  }
  if (membership.role === 'owner') {
    throw new AppError('role-denied', "the owner's membership cannot be changed");
  }
  return membership;
}

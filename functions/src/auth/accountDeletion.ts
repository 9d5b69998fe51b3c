import type { ApiResponse } from '@/domain/api';

import { getCollection, readQuery } from '../core/collections';
import type { CallerContext } from '../core/context';
import { revokeMembership } from '../members/memberships';
import { deleteProject } from '../projects/deletion';
import { createMissingUserDocument } from './profile';
import { revokeSessions } from './sessions';

/**
 * Hides the caller's projects, leaves the others, and marks the account for the nightly purge.
 * Sessions end last, so that the caller can repeat a request that failed halfway.
 */
export async function requestAccountDeletion(
  context: CallerContext
): Promise<ApiResponse<'requestAccountDeletion'>> {
  const { firestore, auth, userId } = context;
  const projects = await readQuery(
    getCollection(firestore, 'projects').where('memberIds', 'array-contains', userId)
  );
  for (const { id: projectId, ownerId } of projects) {
    if (ownerId === userId) {
      await deleteProject(context, { projectId });
    } else {
      await revokeMembership(context, { projectId, membershipId: userId }, { allowDeleted: true });
    }
  }

  const account = await auth.updateUser(userId, { disabled: true });
  await createMissingUserDocument(context, account);
  await getCollection(firestore, 'users')
    .doc(userId)
    .update({ deletionRequestedAt: context.getNow().toISOString() });
  await revokeSessions(context, account);
  return {};
}

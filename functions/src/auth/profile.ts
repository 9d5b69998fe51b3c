import type { UserRecord } from 'firebase-admin/auth';

import type { ApiRequest, ApiResponse } from '@/domain/api';
import type { User } from '@/domain/identity';

import {
  getCollection,
  getProjectCollection,
  queryAllMemberships,
  readDocument,
  readQuery,
} from '../core/collections';
import { commitProjectChange, tryCreate } from '../core/commit';
import type { CallerContext, ServerContext } from '../core/context';

/** Creates the user document unless it exists, and returns whether it did. */
export function createMissingUserDocument(
  { firestore, getNow }: ServerContext,
  { uid, email = '' }: UserRecord,
  profile: Pick<User, 'displayName' | 'locale'> = { displayName: '', locale: 'en' }
): Promise<boolean> {
  const user: User = {
    ...profile,
    id: uid,
    email,
    createdAt: getNow().toISOString(),
    deletionRequestedAt: null,
    sessionsRevokedAt: 0,
  };
  return tryCreate(getCollection(firestore, 'users').doc(uid).create(user));
}

/** Returns the caller's profile after sign-in. A stored name is kept; the locale is updated. */
export async function ensureUserDocument(
  context: CallerContext,
  request: ApiRequest<'ensureUserDocument'>
): Promise<ApiResponse<'ensureUserDocument'>> {
  const account = await context.auth.getUser(context.userId);
  const identity = { id: account.uid, email: account.email ?? '' };
  if (await createMissingUserDocument(context, account, request)) {
    return { ...identity, displayName: request.displayName };
  }

  const reference = getCollection(context.firestore, 'users').doc(account.uid);
  const user = await readDocument(reference);
  const displayName = user?.displayName || request.displayName;
  if (displayName !== user?.displayName || request.locale !== user.locale) {
    await reference.update({ displayName, locale: request.locale });
  }
  return { ...identity, displayName };
}

/** Copies a user's name to their memberships. Events can arrive out of order, so it reads the name. */
export async function propagateDisplayName(context: ServerContext, userId: string): Promise<void> {
  const { firestore } = context;
  const memberships = await readQuery(queryAllMemberships(firestore).where('userId', '==', userId));
  for (const { projectId } of memberships) {
    const reference = getProjectCollection(firestore, projectId, 'memberships').doc(userId);
    await commitProjectChange(context, projectId, async (project, batch) => {
      const user = await readDocument(getCollection(firestore, 'users').doc(userId));
      const membership = await readDocument(reference);
      if (!project || !user || !membership || membership.displayName === user.displayName) {
        return { result: null, update: null };
      }
      batch.update(reference, { displayName: user.displayName });
      return { result: null, update: { membershipRevision: project.membershipRevision + 1 } };
    });
  }
}

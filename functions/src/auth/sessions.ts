import type { UserRecord } from 'firebase-admin/auth';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { createMissingUserDocument } from './profile';

/** Ends every session of `account`, and returns the time in ms from which a new one is accepted. */
export async function revokeSessions(context: ServerContext, account: UserRecord): Promise<number> {
  // `auth_time` has whole seconds; rounding up also ends a session that began in this second.
  const sessionsRevokedAt = Math.floor(Date.now() / 1000) + 1;
  await createMissingUserDocument(context, account);
  await getCollection(context.firestore, 'users').doc(account.uid).update({ sessionsRevokedAt });
  await context.auth.revokeRefreshTokens(account.uid);
  return sessionsRevokedAt * 1000;
}

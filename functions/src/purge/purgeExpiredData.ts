import { subDays } from 'date-fns/subDays';
import type { Query } from 'firebase-admin/firestore';

import type { User } from '@/domain/identity';
import { getRetentionCutoff } from '@/domain/projects/retention';

import { ignoreMissingAccount } from '../auth/accounts';
import {
  getCollection,
  getProjectCollection,
  queryAllMemberships,
  readQuery,
} from '../core/collections';
import { commitProjectChange } from '../core/commit';
import type { ServerContext } from '../core/context';
import { logFailure } from '../core/logging';
import { readInvitations } from '../members/invitations';
import { buildMemberRemoval } from '../members/memberships';

/** Leaves several nightly runs in which to retry a failure before the promised 30 days end. */
const ACCOUNT_PURGE_DELAY_DAYS = 25;

/**
 * Deletes expired projects, accounts, codes and counters. The document that marks each as expired
 * is deleted last, so that the next run finishes an interrupted one.
 */
export async function purgeExpiredData(context: ServerContext): Promise<void> {
  const { firestore } = context;
  const now = context.getNow();
  const accountCutoff = subDays(now, ACCOUNT_PURGE_DELAY_DAYS).toISOString();
  const projects = await readQuery(
    getCollection(firestore, 'projects').where('deletedAt', '<', getRetentionCutoff(now))
  );
  const users = await readQuery(
    getCollection(firestore, 'users').where('deletionRequestedAt', '<', accountCutoff)
  );

  const failedPaths: string[] = [];
  const runIsolated = (path: string, purge: Promise<void>): Promise<void> =>
    purge.catch((error: unknown) => {
      logFailure(`purge of ${path}`, error);
      failedPaths.push(path);
    });

  for (const { id } of projects) await runIsolated(`projects/${id}`, purgeProject(context, id));
  for (const user of users) await runIsolated(`users/${user.id}`, purgeAccount(context, user));
  for (const name of ['magicLinkCodes', 'usageCounters'] as const) {
    await runIsolated(
      name,
      deleteQueryResults(getCollection(firestore, name).where('expiresAt', '<', now.toISOString()))
    );
  }
  if (failedPaths.length > 0) throw new Error(`purge failed for ${failedPaths.join(', ')}`);
}

export async function purgeProject({ firestore }: ServerContext, projectId: string): Promise<void> {
  const reference = getCollection(firestore, 'projects').doc(projectId);
  for (const collection of await reference.listCollections()) {
    await firestore.recursiveDelete(collection);
  }
  await reference.delete();
}

async function purgeAccount(context: ServerContext, { id: userId, email }: User): Promise<void> {
  const { firestore } = context;
  const ownedProjects = await readQuery(
    getCollection(firestore, 'projects').where('ownerId', '==', userId)
  );
  for (const { id } of ownedProjects) await purgeProject(context, id);

  const memberships = await readQuery(queryAllMemberships(firestore).where('userId', '==', userId));
  for (const { id, projectId } of [...memberships, ...(await readInvitations(context, email))]) {
    await commitProjectChange(context, projectId, (project, batch) => {
      batch.delete(getProjectCollection(firestore, projectId, 'memberships').doc(id));
      return { result: null, update: project ? buildMemberRemoval(project, id) : null };
    });
  }

  await deleteQueryResults(getCollection(firestore, 'magicLinkCodes').where('email', '==', email));
  await ignoreMissingAccount(context.auth.deleteUser(userId));
  await getCollection(firestore, 'users').doc(userId).delete();
}

async function deleteQueryResults(query: Query<object>): Promise<void> {
  const { docs } = await query.select().get();
  const writer = query.firestore.bulkWriter();
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
}

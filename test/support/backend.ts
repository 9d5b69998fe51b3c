import { randomUUID } from 'node:crypto';

import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { setLogLevel as setRestLogLevel } from 'firebase/firestore/lite';

import { createEmulatorContext } from '@/dev/emulatorAdmin';
import { createEmulatorClients } from '@/dev/emulatorClients';
import { createSeedUser, DEV_PASSWORD, type SeedUser } from '@/dev/seed/accounts';
import { SeedProject } from '@/dev/seed/seedProject';
import { getErrorReason } from '@/domain/errors';
import { getProjectCollection, queryHistory, readQuery } from '@/functions/src/core/collections';
import { createApiCaller } from '@/services/firebase/api';

import { DEFINITION } from './builders';
import { fakeDesignModel } from './fakeDesignModel';

export const serverContext = { ...createEmulatorContext(), getDesignModel: () => fakeDesignModel };

// Tests cause denied and failed requests on purpose.
setLogLevel('silent');
setRestLogLevel('silent');

afterAll(async () => {
  await Promise.all(getApps().map(deleteApp));
  await serverContext.firestore.terminate();
});

export function createUser(
  displayName = 'Test User',
  options?: Parameters<typeof createSeedUser>[2]
) {
  return createSeedUser(serverContext, displayName, options);
}

/** Creates a published project with an owner, an editor and a viewer. */
export async function createTeam(definition = DEFINITION, name = 'Repair desk') {
  const [owner, editor, viewer] = await Promise.all([
    createUser('Maya Lind'),
    createUser('Jonas Okafor'),
    createUser('Sam Kato'),
  ]);
  const project = await SeedProject.createPublished(serverContext, owner, name, definition);
  await project.addMember(editor, 'editor');
  await project.addMember(viewer, 'viewer');
  return { owner, editor, viewer, project, projectId: project.id };
}
export type Team = Awaited<ReturnType<typeof createTeam>>;

/** Creates a Firebase app instance, signed in as `user` if one is given. */
export async function connectClient(user?: SeedUser) {
  const clients = createEmulatorClients({
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  if (user) await signInWithEmailAndPassword(clients.auth, user.email, DEV_PASSWORD);
  return { clients, callApi: createApiCaller(clients, null) };
}

/** Resolves to `ok`, or to the reason for which `request` failed. */
export function getOutcome(request: Promise<unknown>) {
  return request.then(() => 'ok', getErrorReason);
}

export function readHistory(projectId: string) {
  return readQuery(queryHistory(serverContext.firestore, projectId));
}

export function readCollection<Name extends Parameters<typeof getProjectCollection>[2]>(
  projectId: string,
  name: Name
) {
  return readQuery(getProjectCollection(serverContext.firestore, projectId, name));
}

import { addDays, addMinutes } from 'date-fns';

import { requestAccountDeletion } from '@/functions/src/auth/accountDeletion';
import { ignoreMissingAccount } from '@/functions/src/auth/accounts';
import { sendMagicLink } from '@/functions/src/auth/magicLink';
import { readProject } from '@/functions/src/core/access';
import { getCollection, readDocument, readQuery } from '@/functions/src/core/collections';
import { readInvitations } from '@/functions/src/members/invitations';
import { deleteProject, restoreProject } from '@/functions/src/projects/deletion';
import { purgeExpiredData } from '@/functions/src/purge/purgeExpiredData';
import { createSyncTransport } from '@/services/firebase/syncTransport';

import {
  connectClient,
  createTeam,
  getOutcome,
  serverContext,
  type Team,
} from '../support/backend';
import { exportFiles, parseCsv } from '../support/exports';

jest.mock('firebase-functions/logger', () => ({ error: jest.fn() }));

// Far in the past, so that a purge cannot reach what other test files delete.
const DELETED_AT = new Date('2001-01-01T12:00:00Z');
const { firestore } = serverContext;

const getContextAt = (now: Date, user: Team['owner']) => ({
  ...serverContext,
  userId: user.id,
  getNow: () => now,
});
const purgeAt = (now: Date) => purgeExpiredData({ ...serverContext, getNow: () => now });

async function createDeletedProject() {
  const team = await createTeam();
  await team.project.createRecord(team.owner, 'ticket', { summary: 'A private summary' });
  await deleteProject(getContextAt(DELETED_AT, team.owner), team);
  return team;
}

afterEach(() => jest.restoreAllMocks());

describe('a deleted project', () => {
  const expiry = addDays(DELETED_AT, 30);
  const afterExpiry = addMinutes(expiry, 1);

  it('has no record values in the document that members can still read', async () => {
    expect(
      JSON.stringify(await (await createDeletedProject()).project.readProject())
    ).not.toContain('private');
  });

  it.each([
    [expiry, 'ok'],
    [afterExpiry, 'restore-expired'],
  ])('answers a restore at %j with %s', async (now, expected) => {
    const team = await createDeletedProject();

    expect(await getOutcome(restoreProject(getContextAt(now, team.owner), team))).toBe(expected);
  });

  it('survives a purge at exactly 30 days', async () => {
    const { projectId } = await createDeletedProject();

    await purgeAt(expiry);

    expect(await readProject(serverContext, projectId)).toBeDefined();
  });

  it('is purged with every subcollection a minute later', async () => {
    const reference = getCollection(firestore, 'projects').doc(
      (await createDeletedProject()).projectId
    );

    await purgeAt(afterExpiry);

    expect([await readDocument(reference), await reference.listCollections()]).toEqual([
      undefined,
      [],
    ]);
  });

  describe('that fails to purge', () => {
    async function purgeTwoWithOneFailure() {
      await purgeAt(afterExpiry);
      const teams = [await createDeletedProject(), await createDeletedProject()];
      jest
        .spyOn(firestore, 'recursiveDelete')
        .mockRejectedValueOnce(new Error('deadline exceeded'));
      await getOutcome(purgeAt(afterExpiry));
      return async () =>
        (
          await Promise.all(teams.map(({ projectId }) => readProject(serverContext, projectId)))
        ).filter(Boolean).length;
    }

    it('does not stop the purge of the next', async () => {
      const countRemainingProjects = await purgeTwoWithOneFailure();

      expect(await countRemainingProjects()).toBe(1);
    });

    it('is purged by the next run', async () => {
      const countRemainingProjects = await purgeTwoWithOneFailure();

      await purgeAt(afterExpiry);

      expect(await countRemainingProjects()).toBe(0);
    });
  });

  it('is purged by the scheduled function', async () => {
    const { projectId } = await createDeletedProject();

    await jest.requireActual('../support/functions').purgeExpiredData.run({});

    expect(await readProject(serverContext, projectId)).toBeUndefined();
  });
});

describe('an account deletion', () => {
  const deleteAndPurge = (user: Team['owner']) =>
    requestAccountDeletion(getContextAt(DELETED_AT, user)).then(() =>
      purgeAt(addDays(DELETED_AT, 29))
    );

  it('ends the session at once, in functions and in rules', async () => {
    const { owner, projectId } = await createTeam();
    const { clients, callApi } = await connectClient(owner);

    await callApi('requestAccountDeletion', {});

    expect(await getOutcome(callApi('listInvitations', {}))).toBe('session-expired');
    expect(await getOutcome(createSyncTransport(clients, owner.id).fetchProject(projectId))).toBe(
      'not-a-member'
    );
  });

  it('prevents a new sign-in', async () => {
    const { owner, project } = await createTeam();

    await requestAccountDeletion(project.getCallerContext());

    await expect(connectClient(owner)).rejects.toThrow('auth/user-disabled');
  });

  it('hides the owned projects from their members', async () => {
    const { editor, project } = await createTeam();

    await requestAccountDeletion(project.getCallerContext());

    expect(await exportFiles(editor)).toEqual({});
  });

  it('leaves nothing of the account within 30 days', async () => {
    const { owner, projectId } = await createTeam();
    await (await createTeam()).project.inviteAddress(owner.email, 'viewer');
    await sendMagicLink(
      { ...serverContext, userId: null, ipAddress: owner.id },
      { email: owner.email, locale: 'en' }
    );

    await deleteAndPurge(owner);

    const remains = [
      await ignoreMissingAccount(serverContext.auth.getUser(owner.id)),
      await readDocument(getCollection(firestore, 'users').doc(owner.id)),
      await readProject(serverContext, projectId),
      ...(await readInvitations(serverContext, owner.email)),
      ...(await readQuery(
        getCollection(firestore, 'magicLinkCodes').where('email', '==', owner.email)
      )),
    ];
    expect(remains.filter(Boolean)).toEqual([]);
  });

  it('leaves changes in other projects under "Deleted user"', async () => {
    const { owner, editor, project } = await createTeam();
    await project.createRecord(editor, 'ticket', { summary: 'Leak' });

    await deleteAndPurge(editor);

    expect(parseCsv((await exportFiles(owner))['Repair desk/Tickets.csv'])).toMatchObject([
      { Summary: 'Leak', 'Created by': 'Deleted user' },
    ]);
  });
});

import { randomUUID } from 'node:crypto';

import { SeedProject } from '@/dev/seed/seedProject';
import { buildWorkbook } from '@/dev/seed/workbook';
import { API, type ApiName } from '@/domain/api';
import { PUBLIC_API } from '@/domain/api/account';
import { MAX_PHOTO_BYTES } from '@/domain/limits';
import { revokeSessions } from '@/functions/src/auth/sessions';
import { revokeMembership } from '@/functions/src/members/memberships';

import { waitUntil } from '../support/async';
import { connectClient, createUser, getOutcome, serverContext } from '../support/backend';
import { buildList, DEFINITION, JPEG_BASE64 } from '../support/builders';

const ROLES = ['stranger', 'removed', 'viewer', 'editor', 'invited', 'owner'] as const;
type Role = (typeof ROLES)[number];
type Outcomes = Record<Role, string>;

const ANY_USER: Outcomes = {
  stranger: 'ok',
  removed: 'ok',
  viewer: 'ok',
  editor: 'ok',
  invited: 'ok',
  owner: 'ok',
};
const MEMBERS: Outcomes = {
  ...ANY_USER,
  stranger: 'not-a-member',
  removed: 'not-a-member',
  invited: 'not-a-member',
};
const WRITERS: Outcomes = { ...MEMBERS, viewer: 'role-denied' };
const OWNER: Outcomes = { ...WRITERS, editor: 'role-denied' };
const NOT_INVITED = 'membership-not-found';
const INVITEE_OR_MEMBER: Outcomes = { ...ANY_USER, stranger: NOT_INVITED, removed: NOT_INVITED };
const INVITEE: Outcomes = {
  ...INVITEE_OR_MEMBER,
  viewer: NOT_INVITED,
  editor: NOT_INVITED,
  owner: NOT_INVITED,
};

const EXPECTED_OUTCOMES: Partial<Record<ApiName, Outcomes>> = {
  pushOutbox: WRITERS,
  uploadPhoto: WRITERS,
  pullChanges: MEMBERS,
  designProject: OWNER,
  createProject: OWNER,
  saveDraft: OWNER,
  undoDraft: OWNER,
  publishProject: OWNER,
  deleteProject: OWNER,
  restoreProject: OWNER,
  inviteMember: OWNER,
  setMemberRole: OWNER,
  revokeMembership: OWNER,
  acceptInvitation: INVITEE_OR_MEMBER,
  declineInvitation: INVITEE,
  listInvitations: ANY_USER,
  parseWorkbook: ANY_USER,
  ensureUserDocument: ANY_USER,
  exportData: ANY_USER,
  requestAccountDeletion: ANY_USER,
};
const AUTHENTICATED_NAMES = (Object.keys(API) as ApiName[]).filter((name) => !(name in PUBLIC_API));

/** Creates a project with a user in each role, and one request body that is valid for every callable. */
async function createScenario() {
  const users = Object.fromEntries(
    await Promise.all(ROLES.map(async (role) => [role, await createUser()]))
  ) as Record<Role, SeedProject['owner']>;
  const otherMember = await createUser();
  const project = await SeedProject.createPublished(
    serverContext,
    users.owner,
    'Repair desk',
    DEFINITION
  );
  for (const user of [users.editor, users.removed, otherMember]) {
    await project.addMember(user, 'editor');
  }
  await project.addMember(users.viewer, 'viewer');
  await project.inviteAddress(users.invited.email, 'editor');
  await revokeMembership(project.getCallerContext(), {
    projectId: project.id,
    membershipId: users.removed.id,
  });
  const versionId = await project.saveDraft(DEFINITION);

  const buildRequest = (userId: string): any => ({
    userId,
    projectId: project.id,
    items: [project.buildCreateItem('ticket', { summary: 'Leak' })],
    recordCursor: 0,
    historyCursor: 0,
    photoId: randomUUID(),
    jpegBase64: JPEG_BASE64,
    requestId: randomUUID(),
    message: 'add a due date',
    baseVersionId: versionId,
    versionId,
    name: 'Renamed',
    source: 'import',
    definition: DEFINITION,
    email: 'new@example.com',
    role: 'viewer',
    membershipId: otherMember.id,
    displayName: 'Name',
    locale: 'en',
    decimalSeparator: '.',
    cursor: null,
    fileBase64: buildWorkbook({ Main: { cells: { A1: '=1' } } }).toString('base64'),
  });
  return { users, buildRequest };
}

/** A push and an upload report a refusal inside a successful response. */
function getCallOutcome(call: Promise<any>) {
  return call.then(
    (response) => (response.results?.[0] ?? response).rejectionCode ?? 'ok',
    (error) => error.reason
  );
}

it.each(AUTHENTICATED_NAMES)('%s answers each role as specified', async (name) => {
  const { users, buildRequest } = await createScenario();
  const outcomes: Record<string, string> = {};

  for (const role of ROLES) {
    const { callApi } = await connectClient(users[role]);
    outcomes[role] = await getCallOutcome(callApi(name, buildRequest(users[role].id)));
  }

  expect(outcomes).toEqual(EXPECTED_OUTCOMES[name]);
});

describe('before a handler runs', () => {
  let request: any;
  let callers: Record<
    'signed out' | 'revoked' | 'owner',
    Awaited<ReturnType<typeof connectClient>>
  >;
  beforeAll(async () => {
    const { users, buildRequest } = await createScenario();
    const revoked = await connectClient(users.owner);
    const firstAcceptedTimeMs = await revokeSessions(
      serverContext,
      await serverContext.auth.getUser(users.owner.id)
    );
    await waitUntil(() => Date.now() > firstAcceptedTimeMs);
    callers = {
      'signed out': await connectClient(),
      revoked,
      owner: await connectClient(users.owner),
    };
    request = buildRequest(users.owner.id);
  });

  describe.each(['signed out', 'revoked'] as const)('a %s caller', (caller) => {
    it.each(AUTHENTICATED_NAMES)('is refused by %s', async (name) => {
      expect(await getOutcome(callers[caller].callApi(name, request))).toBe('session-expired');
    });
  });

  it.each(Object.keys(API) as ApiName[])(
    '%s refuses a request that is not an object',
    async (name) => {
      expect(await getOutcome(callers.owner.callApi(name, 'text' as never))).toBe(
        'invalid-request'
      );
    }
  );

  const idParameters = AUTHENTICATED_NAMES.flatMap((name) =>
    Object.keys(API[name].request.shape)
      .filter((key) => key.endsWith('Id'))
      .map((key) => [name, key] as const)
  );

  it.each(idParameters)('%s refuses a slash in %s', async (name, key) => {
    expect(
      await getOutcome(callers.owner.callApi(name, { ...request, [key]: 'a/records/b' }))
    ).toBe('invalid-request');
  });

  it.each<[ApiName, string, object]>([
    ['pushOutbox', '501 items', { items: buildList(501, () => ({})) }],
    ['pushOutbox', 'more than 1 MB', { items: ['x'.repeat(1_100_000)] }],
    [
      'uploadPhoto',
      'more than 700 KB',
      { jpegBase64: JPEG_BASE64 + Buffer.alloc(MAX_PHOTO_BYTES).toString('base64') },
    ],
    ['uploadPhoto', 'a file that is not a JPEG', { jpegBase64: 'PHN2Zz4=' }],
    [
      'designProject',
      'a description of 19 characters',
      { baseVersionId: null, message: 'x'.repeat(19) },
    ],
    ['designProject', 'a message of 4,001 characters', { message: 'x'.repeat(4001) }],
    ['inviteMember', 'the owner role', { role: 'owner' }],
    ['setMemberRole', 'the owner role', { role: 'owner' }],
  ])('%s refuses %s', async (name, _description, overrides) => {
    expect(await getOutcome(callers.owner.callApi(name, { ...request, ...overrides }))).toBe(
      'invalid-request'
    );
  });

  it.each(['pushOutbox', 'uploadPhoto'] as const)("%s refuses another user's id", async (name) => {
    expect(
      await getOutcome(callers.owner.callApi(name, { ...request, userId: 'someone-else' }))
    ).toBe('session-expired');
  });
});

import { randomUUID } from 'node:crypto';

import { readLatestMail } from '@/dev/inbox';
import { MAX_MEMBER_COUNT } from '@/domain/limits';
import {
  acceptInvitation,
  declineInvitation,
  getInvitationId,
  listInvitations,
} from '@/functions/src/members/invitations';
import { inviteMember } from '@/functions/src/members/inviteMember';
import { revokeMembership, setMemberRole } from '@/functions/src/members/memberships';
import { createDirectWrites } from '@/services/firebase/directWrites';

import { waitUntil } from '../support/async';
import {
  connectClient,
  createTeam,
  createUser,
  getOutcome,
  readCollection,
  type Team,
} from '../support/backend';
import { DEFINITION } from '../support/builders';

let team: Team;
let projectId: string;
beforeEach(async () => {
  team = await createTeam();
  ({ projectId } = team);
});

const getContext = (user?: Team['owner']) => team.project.getCallerContext(user);

async function inviteUser(options?: Parameters<typeof createUser>[1]) {
  const user = await createUser('Robin', options);
  await team.project.inviteAddress(user.email, 'viewer');
  return user;
}

it('matches an invitation with spaces and capitals to an account that is created later', async () => {
  const email = `name-${randomUUID()}@example.com`;
  await (
    await connectClient(team.owner)
  ).callApi('inviteMember', { projectId, email: ` ${email.toUpperCase()} `, role: 'editor' });

  const { invitations } = await listInvitations(getContext(await createUser('Robin', { email })));

  expect(invitations).toEqual([
    { projectId, projectName: 'Repair desk', ownerName: 'Maya Lind', role: 'editor' },
  ]);
});

describe('the mail for a project whose name has markup and a line break', () => {
  async function readInvitationMail() {
    const { project } = await createTeam(DEFINITION, '<b>Desk</b>\r\nBcc: spy@example.com');
    const email = `${randomUUID()}@example.com`;
    await inviteMember(project.getCallerContext(), {
      projectId: project.id,
      email,
      role: 'editor',
    });
    return { email, mail: await readLatestMail(email) };
  }

  it('keeps the name as text in the body', async () => {
    expect((await readInvitationMail()).mail.html).toContain('&lt;b&gt;Desk&lt;/b&gt;');
  });

  it('keeps the name inside the subject header', async () => {
    const { email, mail } = await readInvitationMail();

    expect(mail).toMatchObject({
      recipients: [email],
      subject: expect.stringMatching(/<b>Desk<\/b>\s+Bcc: spy@example.com on Stepwell$/),
    });
  });
});

it.each([acceptInvitation, declineInvitation])(
  '%p refuses an unverified address',
  async (answerInvitation) => {
    expect(
      await getOutcome(
        answerInvitation(getContext(await inviteUser({ emailVerified: false })), { projectId })
      )
    ).toBe('email-unverified');
  }
);

it('gives an invitee the role that the owner last chose', async () => {
  const user = await inviteUser();
  await setMemberRole(getContext(), {
    projectId,
    membershipId: getInvitationId(user.email),
    role: 'editor',
  });

  await acceptInvitation(getContext(user), { projectId });

  expect(
    (await readCollection(projectId, 'memberships')).filter(
      ({ invitedEmail }) => invitedEmail === user.email
    )
  ).toMatchObject([{ id: user.id, role: 'editor', accepted: true }]);
});

it('no longer lists a declined invitation', async () => {
  const user = await inviteUser();

  await declineInvitation(getContext(user), { projectId });

  expect((await listInvitations(getContext(user))).invitations).toEqual([]);
});

it('refuses a cancelled invitation', async () => {
  const user = await inviteUser();

  await revokeMembership(getContext(), { projectId, membershipId: getInvitationId(user.email) });

  expect(await getOutcome(acceptInvitation(getContext(user), { projectId }))).toBe(
    'membership-not-found'
  );
});

it('refuses to invite a current member', async () => {
  expect(await getOutcome(team.project.inviteAddress(team.owner.email, 'viewer'))).toBe(
    'already-member'
  );
});

it('refuses the invitation after the member limit', async () => {
  for (let count = 3; count < MAX_MEMBER_COUNT; count += 1) {
    await team.project.inviteAddress(`member${count}@example.com`, 'viewer');
  }

  expect(await getOutcome(team.project.inviteAddress('extra@example.com', 'viewer'))).toBe(
    'member-limit'
  );
});

it('lets a member leave', async () => {
  await revokeMembership(getContext(team.viewer), { projectId, membershipId: team.viewer.id });

  expect((await team.project.readProject()).memberIds).toEqual([team.owner.id, team.editor.id]);
});

it.each([revokeMembership, setMemberRole])(
  "%p refuses the owner's membership",
  async (changeMembership) => {
    expect(
      await getOutcome(
        changeMembership(getContext(), { projectId, membershipId: team.owner.id, role: 'viewer' })
      )
    ).toBe('role-denied');
  }
);

it("copies a changed display name to the user's membership", async () => {
  const { membershipRevision } = await team.project.readProject();

  await createDirectWrites(
    (await connectClient(team.editor)).clients,
    team.editor.id
  ).updateProfile({ displayName: 'Jonas Berg' });
  await waitUntil(
    async () => (await team.project.readProject()).membershipRevision > membershipRevision
  );

  expect(await readCollection(projectId, 'memberships')).toContainEqual(
    expect.objectContaining({ id: team.editor.id, displayName: 'Jonas Berg' })
  );
});

import type { ApiRequest, ApiResponse } from '@/domain/api';
import { AppError } from '@/domain/errors';
import { MAX_MEMBER_COUNT } from '@/domain/limits';

import { readProject, requireOwner } from '../core/access';
import { getProjectCollection, readQuery } from '../core/collections';
import { commitProjectChange } from '../core/commit';
import type { CallerContext } from '../core/context';
import { consumeQuota } from '../core/rateLimit';
import { getServerText, interpolateText, readCallerLocale } from '../core/serverText';
import { getInvitationId } from './invitations';

type InviteRequest = ApiRequest<'inviteMember'>;
type InvitationNames = Record<'owner' | 'project', string>;

/** Stores an invitation and mails it. Inviting the same address again resends it. */
export async function inviteMember(
  context: CallerContext,
  request: InviteRequest
): Promise<ApiResponse<'inviteMember'>> {
  requireOwner(await readProject(context, request.projectId), context.userId);
  await consumeQuota(context, 'invitationsPerUser', context.userId);
  const names = await storeInvitation(context, request);
  await sendInvitationMail(context, request, names);
  return {};
}

export function storeInvitation(
  context: CallerContext,
  { projectId, email, role }: InviteRequest
): Promise<InvitationNames> {
  const collection = getProjectCollection(context.firestore, projectId, 'memberships');
  const id = getInvitationId(email);

  return commitProjectChange(context, projectId, async (storedProject, batch) => {
    const project = requireOwner(storedProject, context.userId);
    const memberships = await readQuery(collection.where('removedAt', '==', null));
    const others = memberships.filter((membership) => membership.id !== id);
    if (others.some(({ invitedEmail }) => invitedEmail === email)) {
      throw new AppError('already-member', 'email belongs to a current member');
    }
    if (others.length >= MAX_MEMBER_COUNT) {
      throw new AppError(
        'member-limit',
        `the project has ${others.length} members and invitations; the maximum is ${MAX_MEMBER_COUNT}`
      );
    }

    batch.set(collection.doc(id), {
      id,
      projectId,
      userId: null,
      role,
      invitedEmail: email,
      invitedAt: context.getNow().toISOString(),
      accepted: false,
      displayName: '',
      removedAt: null,
    });
    const ownerName = others.find(({ userId }) => userId === project.ownerId)?.displayName ?? '';
    return {
      result: { owner: ownerName, project: project.name },
      update: { membershipRevision: project.membershipRevision + 1 },
    };
  });
}

async function sendInvitationMail(
  context: CallerContext,
  request: InviteRequest,
  names: InvitationNames
): Promise<void> {
  const { email, role, locale = await readCallerLocale(context) } = request;
  const text = getServerText(locale).invitationMail;
  await context.getMailer().sendMail({
    to: email,
    locale,
    subject: interpolateText(text.subject, names),
    heading: interpolateText(text.heading, names),
    paragraphs: [interpolateText(text[role], names), interpolateText(text.steps, { email })],
    footer: text.footer,
  });
}

import { randomUUID } from 'node:crypto';

import { sendMagicLink } from '@/functions/src/auth/magicLink';
import type { CallerContext } from '@/functions/src/core/context';
import { designProject } from '@/functions/src/design/designProject';
import { inviteMember } from '@/functions/src/members/inviteMember';

import { createTeam, getOutcome } from '../support/backend';

const HOUR_MS = 3_600_000;
const silentMailer = { magicLinkPageUrl: '', sendMail: async () => {} };

describe.each<
  [string, number, number, (context: CallerContext, projectId: string) => Promise<unknown>]
>([
  [
    'model requests per user',
    60,
    HOUR_MS,
    (context) =>
      designProject(context, {
        projectId: randomUUID(),
        requestId: randomUUID(),
        message: 'Track repair tickets',
        baseVersionId: null,
        currencyCode: 'USD',
      }),
  ],
  [
    'magic links per address',
    5,
    HOUR_MS,
    (context, projectId) =>
      sendMagicLink(
        { ...context, ipAddress: randomUUID() },
        { email: `${projectId}@example.com`, locale: 'en' }
      ),
  ],
  [
    'magic links per IP address',
    100,
    HOUR_MS,
    (context, projectId) =>
      sendMagicLink(
        { ...context, ipAddress: projectId },
        { email: `${randomUUID()}@example.com`, locale: 'en' }
      ),
  ],
  [
    'invitations per user',
    50,
    24 * HOUR_MS,
    (context, projectId) =>
      inviteMember(context, { projectId, email: 'new@example.com', role: 'viewer' }),
  ],
])('%s', (_name, maxCount, windowMs, sendRequest) => {
  const startTimeMs = Date.now();
  let sendAt: (elapsedMs: number) => Promise<unknown>;
  beforeAll(async () => {
    const { project } = await createTeam();
    sendAt = (elapsedMs) =>
      sendRequest(
        {
          ...project.getCallerContext(),
          getMailer: () => silentMailer,
          getNow: () => new Date(startTimeMs + elapsedMs),
        },
        project.id
      );
    for (let count = 0; count < maxCount; count += 1) await sendAt(0);
  });

  it(`refuses request ${maxCount + 1} within the window`, async () => {
    expect(await getOutcome(sendAt(windowMs - 1))).toBe('rate-limited');
  });

  it('allows a request after the window', async () => {
    expect(await getOutcome(sendAt(windowMs))).toBe('ok');
  });
});

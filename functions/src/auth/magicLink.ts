import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { addMinutes } from 'date-fns/addMinutes';
import type { UserRecord } from 'firebase-admin/auth';

import type { ApiRequest, ApiResponse } from '@/domain/api';
import { AppError } from '@/domain/errors';
import { MAGIC_LINK_LIFETIME_MINUTES } from '@/domain/limits';

import { getCollection } from '../core/collections';
import type { PublicContext } from '../core/context';
import { hashText } from '../core/hash';
import { consumeQuota } from '../core/rateLimit';
import { getServerText, interpolateText } from '../core/serverText';
import { ignoreMissingAccount } from './accounts';
import { revokeSessions } from './sessions';

function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** Mails a one-time sign-in link. It never looks up the account, so it cannot reveal one. */
export async function sendMagicLink(
  context: PublicContext,
  { email, locale }: ApiRequest<'sendMagicLink'>
): Promise<ApiResponse<'sendMagicLink'>> {
  await consumeQuota(context, 'magicLinksPerIp', context.ipAddress);
  await consumeQuota(context, 'magicLinksPerAddress', email);

  const code = generateSecret();
  const expiresAt = addMinutes(context.getNow(), MAGIC_LINK_LIFETIME_MINUTES).toISOString();
  await getCollection(context.firestore, 'magicLinkCodes')
    .doc(hashText(code))
    .create({ email, expiresAt });

  const mailer = context.getMailer();
  const { subject, heading, body, action, footer } = getServerText(locale).magicLinkMail;
  await mailer.sendMail({
    to: email,
    locale,
    subject,
    heading,
    paragraphs: [interpolateText(body, { minutes: MAGIC_LINK_LIFETIME_MINUTES })],
    action: { label: action, url: `${mailer.magicLinkPageUrl}?locale=${locale}#code=${code}` },
    footer,
  });
  return {};
}

/** Exchanges a code for a custom token, and marks the address as verified. */
export async function redeemMagicLink(
  context: PublicContext,
  { email, code }: ApiRequest<'redeemMagicLink'>
): Promise<ApiResponse<'redeemMagicLink'>> {
  const { auth } = context;
  await consumeCode(context, email, code);

  const account =
    (await ignoreMissingAccount(auth.getUserByEmail(email))) ??
    (await auth.createUser({ email, emailVerified: true }));
  if (account.disabled) {
    throw new AppError('account-disabled', `account ${account.uid} is disabled`);
  }

  const isPasswordReplaced = !account.emailVerified && context.userId !== account.uid;
  if (isPasswordReplaced) await invalidateCredentials(context, account);
  if (!account.emailVerified) await auth.updateUser(account.uid, { emailVerified: true });
  return { customToken: await auth.createCustomToken(account.uid), isPasswordReplaced };
}

async function consumeCode(
  { firestore, getNow }: PublicContext,
  email: string,
  code: string
): Promise<void> {
  const reference = getCollection(firestore, 'magicLinkCodes').doc(hashText(code));
  await firestore.runTransaction(async (transaction) => {
    const storedCode = (await transaction.get(reference)).data();
    if (storedCode?.email !== email || storedCode.expiresAt < getNow().toISOString()) {
      throw new AppError(
        'link-invalid',
        'code is unknown, used, expired or issued for another email'
      );
    }
    transaction.delete(reference);
  });
}

/** Anyone can register another person's address, so an unverified password cannot be trusted. */
async function invalidateCredentials(context: PublicContext, account: UserRecord): Promise<void> {
  await context.auth.updateUser(account.uid, { password: generateSecret() });
  const firstAcceptedTimeMs = await revokeSessions(context, account);
  await sleep(Math.max(firstAcceptedTimeMs - Date.now(), 0));
}

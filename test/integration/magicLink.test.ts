import { randomUUID } from 'node:crypto';

import { signInWithCustomToken } from 'firebase/auth';

import { findMagicLink, readLatestMail } from '@/dev/inbox';
import type { Locale } from '@/domain/identity';
import { redeemMagicLink } from '@/functions/src/auth/magicLink';
import { getCollection } from '@/functions/src/core/collections';
import swedishText from '@/locales/sv/server.json';

import { connectClient, createUser, getOutcome, serverContext } from '../support/backend';

async function requestLink(email = `${randomUUID()}@example.com`, locale: Locale = 'en') {
  const client = await connectClient();
  await client.callApi('sendMagicLink', { email, locale });
  const mail = await readLatestMail(email);
  const { url, code } = findMagicLink(mail);
  return {
    ...client,
    email,
    mail,
    url,
    code,
    redeemLink: () => client.callApi('redeemMagicLink', { email, code }),
  };
}

it('signs a new address in to a verified account', async () => {
  const { clients, email, redeemLink } = await requestLink();

  const { user } = await signInWithCustomToken(clients.auth, (await redeemLink()).customToken);

  expect(user).toMatchObject({ email, emailVerified: true });
});

it('is redeemed once after a mail scanner has opened it twice', async () => {
  const { url, redeemLink } = await requestLink();

  await Promise.all([fetch(url), fetch(url)]);

  expect([await getOutcome(redeemLink()), await getOutcome(redeemLink())]).toEqual([
    'ok',
    'link-invalid',
  ]);
});

it.each([
  [14, 'ok'],
  [16, 'link-invalid'],
])('after %i minutes is %s', async (minutes, expected) => {
  const { email, code } = await requestLink();
  const context = {
    ...serverContext,
    userId: null,
    ipAddress: '',
    getNow: () => new Date(Date.now() + minutes * 60_000),
  };

  expect(await getOutcome(redeemMagicLink(context, { email, code }))).toBe(expected);
});

it('is refused for another address', async () => {
  const { callApi, code } = await requestLink();

  expect(await getOutcome(callApi('redeemMagicLink', { email: 'other@example.com', code }))).toBe(
    'link-invalid'
  );
});

it('is stored without its code', async () => {
  const { email, code } = await requestLink();

  const [snapshot] = (
    await getCollection(serverContext.firestore, 'magicLinkCodes').where('email', '==', email).get()
  ).docs;

  expect(JSON.stringify([snapshot!.id, snapshot!.data()])).not.toContain(code);
});

it("has a mail and a page in the user's language", async () => {
  const { mail, url } = await requestLink(undefined, 'sv');

  expect(mail.subject).toBe(swedishText.magicLinkMail.subject);
  expect(await (await fetch(url)).text()).toContain(swedishText.magicLinkPage.action);
});

it('puts no text from the request in the page', async () => {
  const { url } = await requestLink();

  expect(await (await fetch(url.replace('locale=en', 'locale=<b>&code=<b>'))).text()).not.toContain(
    '<b>'
  );
});

describe('for an unverified account', () => {
  async function requestForUnverifiedAccount() {
    const user = await createUser('Maya', { emailVerified: false });
    return { user, earlierSession: await connectClient(user), ...(await requestLink(user.email)) };
  }

  it('replaces the password and says so', async () => {
    const { user, redeemLink } = await requestForUnverifiedAccount();

    expect((await redeemLink()).isPasswordReplaced).toBe(true);
    await expect(connectClient(user)).rejects.toThrow('auth/wrong-password');
  });

  it('ends the earlier session and accepts the new one', async () => {
    const { earlierSession, clients, callApi, redeemLink } = await requestForUnverifiedAccount();

    await signInWithCustomToken(clients.auth, (await redeemLink()).customToken);

    expect([
      await getOutcome(earlierSession.callApi('listInvitations', {})),
      await getOutcome(callApi('listInvitations', {})),
    ]).toEqual(['session-expired', 'ok']);
  });

  it('keeps the password when the caller is signed in to that account', async () => {
    const { user, earlierSession, email, code } = await requestForUnverifiedAccount();

    await earlierSession.callApi('redeemMagicLink', { email, code });

    expect(await getOutcome(connectClient(user))).toBe('ok');
  });
});

import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';
import { addEventListener, getInitialURL } from 'expo-linking';

import { findMagicLink, readLatestMail } from '@/dev/inbox';

import { createTeam, createUser } from '../support/backend';
import { getLastAlert, pressButton, signIn, TestApp, typeText } from '../support/screens/testApp';

async function readSignInUrl(email: string) {
  return `stepwell://sign-in?code=${findMagicLink(await readLatestMail(email)).code}`;
}

async function requestSignInUrl(email: string) {
  await typeText('Email', email);
  await pressButton('Email me a sign-in link');
  await screen.findByText('Check your email');
  return readSignInUrl(email);
}

async function openUrl(url: string) {
  const [, listener] = jest.mocked(addEventListener).mock.lastCall!;
  await act(async () => listener({ url }));
}

it('shows an inline error for a wrong password', async () => {
  await TestApp.launch();

  await signIn('nobody@example.com', 'wrong password');

  expect(await screen.findByText('Wrong email or password.')).toBeOnTheScreen();
});

it('asks for a connection on a first sign-in without one', async () => {
  (await TestApp.launch()).network.setMode('refuse');

  await signIn('maya@example.com');

  expect(await screen.findByText('Connect to sign in for the first time')).toBeOnTheScreen();
});

it('confirms a password reset without revealing that the address has no account', async () => {
  await TestApp.launch();

  await typeText('Email', 'nobody@example.com');
  await pressButton('Forgot?');

  expect(await screen.findByText(/If nobody@example.com has an account/)).toBeOnTheScreen();
});

describe('a magic link', () => {
  it('asks a new account for its name when it arrives in the open app', async () => {
    await TestApp.launch();

    await openUrl(await requestSignInUrl(`${randomUUID()}@example.com`));

    expect(await screen.findByText("What's your name?")).toBeOnTheScreen();
  });

  it('signs in when it launches the closed app', async () => {
    const { email } = await createUser();
    const app = await TestApp.launch();
    jest.mocked(getInitialURL).mockResolvedValueOnce(await requestSignInUrl(email));

    app.killAndRestart();

    expect(await screen.findByText('No projects yet.')).toBeOnTheScreen();
  });

  it('asks for the address on a device that did not request it', async () => {
    await TestApp.launch();

    await openUrl('stepwell://sign-in?code=from-another-device');

    expect(await screen.findByText(/requested on another device/)).toBeOnTheScreen();
  });

  it('says that it replaced the password of an unverified account', async () => {
    const { email } = await createUser('Robin', { emailVerified: false });
    await TestApp.launch();

    await openUrl(await requestSignInUrl(email));

    await waitFor(() => expect(getLastAlert().title).toBe('Your old password no longer works'));
  });
});

it('lets an invitee confirm their address and join', async () => {
  const user = await createUser('Robin', { emailVerified: false });
  await (await createTeam()).project.inviteAddress(user.email, 'editor');
  await TestApp.launchSignedIn(user);

  await pressButton('Email me a confirmation link');
  await screen.findByText(/We sent a link/);
  await openUrl(await readSignInUrl(user.email));
  await pressButton('Accept');

  expect(await screen.findByText('Editor · Published')).toBeOnTheScreen();
});

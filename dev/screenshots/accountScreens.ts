import { readLatestMail } from '../inbox';
import { DEV_PASSWORD } from '../seed/accounts';
import type { ScreenshotSession } from './session';

export async function captureAccountScreens(session: ScreenshotSession): Promise<void> {
  await captureSettings(session);
  await captureMagicLink(session);
  await captureInvitation(session);
}

async function captureSettings(session: ScreenshotSession): Promise<void> {
  const { phone, captureScreen } = await session.openSeries('account');
  await phone.signIn(session.data.owner.email);
  await phone.tapText('Repair desk');
  await phone.tapButton('More');
  await phone.tapText('Members');
  await captureScreen('members', 'robin@example.com');
  await phone.tapText('robin@example.com');
  await captureScreen('member-menu', 'Resend invitation');

  await phone.restartApp();
  await phone.tapText('Recently deleted');
  await captureScreen('recently-deleted', 'Office move');
  await phone.goBack();
  await phone.tapButton('Settings');
  await captureScreen('settings', 'Export all data');
  await phone.tapText('Language');
  await captureScreen('language', 'Svenska');
  await phone.goBack();
  await phone.tapText('Sync');
  await captureScreen('sync-empty', 'All your changes are in');
  await phone.goBack();
  await phone.tapText('Request account deletion');
  await captureScreen('delete-account', "This can't be undone");
}

async function captureMagicLink(session: ScreenshotSession): Promise<void> {
  const email = 'lee@example.com';
  const { phone, captureScreen } = await session.openSeries('auth');
  await captureScreen('sign-in', 'Welcome to Stepwell');
  await phone.fillField('Email', email);
  await phone.fillField('Password', 'not my password');
  await phone.tapButton('Sign in');
  await captureScreen('sign-in-error', 'Wrong email or password.');
  await phone.tapButton('Email me a sign-in link');
  await captureScreen('check-email', 'Check your email');

  await phone.page.setContent((await readLatestMail(email)).html);
  await captureScreen('mail', 'Sign in to Stepwell');
  await phone.tapText('Sign in');
  await captureScreen('link-page', 'Almost there');
  const signInUrl = (await phone.findText('Open Stepwell').getAttribute('href')) ?? '';
  await phone.tapText('Open Stepwell');
  await captureScreen('enter-name', "What's your name?");

  const other = await session.openSeries('auth');
  await other.phone.page.goto(signInUrl);
  await other.captureScreen('link-other-device', 'Confirm your email');
  await other.phone.fillField('Email', email);
  await other.phone.tapButton('Sign in');
  await other.captureScreen('link-used', "That link didn't work");
}

async function captureInvitation(session: ScreenshotSession): Promise<void> {
  const { phone, captureScreen } = await session.openSeries('auth');
  await phone.tapButton('Create an account');
  await phone.fillField('Your name', 'Robin Berg');
  await phone.fillField('Email', 'robin@example.com');
  await phone.fillField('Password', DEV_PASSWORD);
  await captureScreen('sign-up', 'Create your account');
  await phone.tapButton('Create account');
  await captureScreen('invitation', 'Repair desk');
}

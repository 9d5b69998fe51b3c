import { readFile } from 'node:fs/promises';

import type { Browser, BrowserContextOptions } from 'playwright-core';

import { launchBrowser, Phone } from '@/dev/browser/phone';
import type { SeedUser } from '@/dev/seed/accounts';

import { unzipFiles } from './exports';

let browser: Browser;
const phones: Phone[] = [];

beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser.close());
afterEach(async () => {
  const closedPhones = phones.splice(0);
  await Promise.all(closedPhones.map((phone) => phone.closeApp()));
  expect(closedPhones.flatMap(({ pageErrors }) => pageErrors)).toEqual([]);
});

export async function openPhone(user?: Pick<SeedUser, 'email'>, options?: BrowserContextOptions) {
  const phone = await Phone.open(browser, options);
  phones.push(phone);
  if (user) await phone.signIn(user.email);
  return phone;
}

export async function openProjectMenuItem(phone: Phone, label: string) {
  await phone.tapText('Repair desk');
  await phone.tapButton('More');
  await phone.tapText(label);
}

/** Waits for `expectedText`, and returns all visible text without icon glyphs. */
export async function readScreen(phone: Phone, expectedText: string | RegExp) {
  await phone.waitForText(expectedText);
  return (await phone.page.locator('body').innerText()).replace(/[\s\p{Private_Use}]+/gu, ' ');
}

export async function downloadExport(phone: Phone) {
  await phone.restartApp();
  await phone.tapButton('Settings');
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapButton(/^Export all data/),
  ]);
  return unzipFiles(await readFile(await download.path()));
}

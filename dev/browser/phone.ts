import { existsSync } from 'node:fs';
import { delimiter, extname, join, resolve } from 'node:path';

import { Mutex } from 'async-mutex';
import {
  type Browser,
  type BrowserContextOptions,
  chromium,
  type Locator,
  type Page,
  type Route,
} from 'playwright-core';

import { LOOPBACK_HOST, PREVIEW_URL } from '../addresses';
import { DEV_PASSWORD } from '../seed/accounts';

/** The output of `npm run build:preview`. */
const EXPORT_DIRECTORY = resolve('dev/app/dist');
const ACTION_TIMEOUT_MS = 45_000;

function findChromium(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    directories.map((directory) => join(directory, name))
  );
  const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!path) {
    throw new Error(
      'chromium is not on PATH; set CHROMIUM_PATH to a Chromium or Chrome executable'
    );
  }
  return path;
}

export function launchBrowser(): Promise<Browser> {
  // A page that is served by request interception counts as public, and could not call loopback.
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-quic', '--disable-features=LocalNetworkAccessChecks'],
  });
}

type Role = Parameters<Page['getByRole']>[0];

/** One user's device: the exported preview in a phone-sized browser context with its own storage. */
export class Phone {
  private isOffline = false;
  readonly pageErrors: Error[] = [];

  private constructor(readonly page: Page) {}

  static async open(browser: Browser, options: BrowserContextOptions = {}): Promise<Phone> {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      reducedMotion: 'reduce',
      ...options,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const phone = new Phone(await context.newPage());
    phone.page.on('pageerror', (error) => phone.pageErrors.push(error));
    await context.route('**/*', (route) => phone.handleRequest(route));
    await phone.restartApp();
    return phone;
  }

  async restartApp(): Promise<void> {
    await this.page.goto(PREVIEW_URL);
  }

  async setOffline(isOffline: boolean): Promise<void> {
    this.isOffline = isOffline;
    await this.page.context().setOffline(isOffline);
  }

  /** Screens lower in the stack stay in the document, so only visible elements match. */
  findText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  findControl(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  waitForText(text: string | RegExp): Promise<void> {
    return this.findText(text).waitFor();
  }

  tapText(text: string | RegExp): Promise<void> {
    return this.findText(text).click();
  }

  tapButton(name: string | RegExp): Promise<void> {
    return this.findControl('button', name).click();
  }

  confirmAlert(name: string): Promise<void> {
    return this.page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
  }

  fillField(label: string | RegExp, text: string): Promise<void> {
    return this.findControl('textbox', label).fill(text);
  }

  async chooseFile(
    buttonName: string,
    name: string,
    buffer: Buffer,
    mimeType = 'application/octet-stream'
  ): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapButton(buttonName),
    ]);
    await chooser.setFiles({ name, buffer, mimeType });
  }

  /** Works in every language. */
  async signIn(email: string): Promise<void> {
    const passwordField = this.page.locator('input[type=password]');
    await this.page.locator('input[autocomplete=email]').fill(email);
    await passwordField.fill(DEV_PASSWORD);
    await passwordField.press('Enter');
    await passwordField.waitFor({ state: 'detached' });
  }

  goBack(): Promise<void> {
    return this.page.getByLabel(/back$/).filter({ visible: true }).click();
  }

  /** Delays the requests to a function until the returned callback is called. */
  async holdRequests(functionName: string): Promise<() => void> {
    const mutex = new Mutex();
    await this.page.route(`**/${functionName}`, (route) =>
      mutex.waitForUnlock().then(() => route.fallback())
    );
    return mutex.acquire();
  }

  closeApp(): Promise<void> {
    return this.page.context().close();
  }

  /** Serves the app from disk, as a phone has it installed, and allows only loopback requests. */
  private handleRequest(route: Route): Promise<void> {
    const { origin, protocol, hostname, pathname } = new URL(route.request().url());
    if (protocol === 'blob:') return route.continue();
    if (origin === PREVIEW_URL) {
      const path = join(
        EXPORT_DIRECTORY,
        extname(pathname) ? decodeURIComponent(pathname) : 'index.html'
      );
      return existsSync(path) ? route.fulfill({ path }) : route.fulfill({ status: 404 });
    }
    return hostname === LOOPBACK_HOST && !this.isOffline
      ? route.continue()
      : route.abort('internetdisconnected');
  }
}

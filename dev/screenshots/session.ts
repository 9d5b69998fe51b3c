import { join } from 'node:path';

import type { Browser, BrowserContextOptions } from 'playwright-core';

import type { ServerContext } from '@/functions/src/core/context';

import { Phone } from '../browser/phone';
import type { SampleData } from '../seed/sampleData';

/** Long enough for a sheet to finish moving. */
const SETTLE_DELAY_MS = 600;
const SAFE_AREA_INSETS = { top: 20, bottom: 20 };

/** What each group of screenshots needs: the seeded back end, phones, and the output directory. */
export class ScreenshotSession {
  screenshotCount = 0;

  constructor(
    private readonly browser: Browser,
    private readonly outputDirectory: string,
    readonly context: ServerContext,
    readonly data: SampleData
  ) {}

  async openPhone(options: BrowserContextOptions = {}): Promise<Phone> {
    const phone = await Phone.open(this.browser, { deviceScaleFactor: 2, ...options });
    const protocol = await phone.page.context().newCDPSession(phone.page);
    await protocol.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    return phone;
  }

  /** Waits until `expectedText` is visible, and writes `name`.png. */
  async captureScreen(phone: Phone, name: string, expectedText: string | RegExp): Promise<void> {
    try {
      await phone.waitForText(expectedText);
      await phone.page.waitForTimeout(SETTLE_DELAY_MS);
    } finally {
      await phone.page.screenshot({ path: join(this.outputDirectory, `${name}.png`) });
    }
    const [pageError] = phone.pageErrors;
    if (pageError) throw pageError;
    this.screenshotCount += 1;
  }

  /** Opens a phone, and returns it with a `captureScreen` that prefixes each name. */
  async openSeries(prefix: string, options?: BrowserContextOptions): Promise<ScreenshotSeries> {
    const phone = await this.openPhone(options);
    return {
      phone,
      captureScreen: (name, expectedText) =>
        this.captureScreen(phone, `${prefix}-${name}`, expectedText),
    };
  }
}

export interface ScreenshotSeries {
  phone: Phone;
  captureScreen: (name: string, expectedText: string | RegExp) => Promise<void>;
}

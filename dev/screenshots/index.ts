/** Drives the app on sample data, and writes a picture of each screen and state to a directory. */
import { mkdir } from 'node:fs/promises';

import { launchBrowser } from '../browser/phone';
import { createEmulatorContext } from '../emulatorAdmin';
import { createSampleData } from '../seed/sampleData';
import { captureAccountScreens } from './accountScreens';
import { captureDesignScreens } from './designScreens';
import { captureImportScreens } from './importScreens';
import { captureRecordScreens } from './recordScreens';
import { ScreenshotSession } from './session';
import { captureSyncScreens } from './syncScreens';
import { captureVariants } from './variants';

/** The groups that only read the sample data come first. */
const GROUPS = {
  variants: captureVariants,
  records: captureRecordScreens,
  import: captureImportScreens,
  account: captureAccountScreens,
  sync: captureSyncScreens,
  design: captureDesignScreens,
};

async function captureGroups([outputDirectory, ...groupNames]: string[]): Promise<void> {
  if (!outputDirectory) throw new Error('usage: npm run screenshots -- DIRECTORY [GROUP...]');
  await mkdir(outputDirectory, { recursive: true });
  const context = createEmulatorContext();
  const data = await createSampleData(context);
  const browser = await launchBrowser();
  const session = new ScreenshotSession(browser, outputDirectory, context, data);
  try {
    for (const [name, captureGroup] of Object.entries(GROUPS)) {
      if (groupNames.length === 0 || groupNames.includes(name)) await captureGroup(session);
      await Promise.all(browser.contexts().map((browserContext) => browserContext.close()));
    }
  } finally {
    await browser.close();
  }
  console.log(`Wrote ${session.screenshotCount} screenshots to ${outputDirectory}`);
}

void captureGroups(process.argv.slice(2));

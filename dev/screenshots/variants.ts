import type { BrowserContextOptions } from 'playwright-core';

import de from '@/locales/de/app.json';
import en from '@/locales/en/app.json';
import ja from '@/locales/ja/app.json';

import { buildQuoteWorkbook } from './importScreens';
import type { ScreenshotSession } from './session';

type AppText = typeof en | typeof de | typeof ja;

const VARIANTS: [string, AppText, BrowserContextOptions][] = [
  ['dark', en, { colorScheme: 'dark' }],
  ['german', de, { locale: 'de-DE', viewport: { width: 320, height: 640 } }],
  ['japanese', ja, { locale: 'ja-JP' }],
];

/** Captures the main screens in dark mode, in German on a narrow phone, and in Japanese. */
export async function captureVariants(session: ScreenshotSession): Promise<void> {
  for (const [prefix, text, options] of VARIANTS) {
    const { phone, captureScreen } = await session.openSeries(prefix, options);
    await captureScreen('sign-in', text.auth.welcomeTitle);
    await phone.signIn(session.data.owner.email);
    await captureScreen('projects', text.sync.upToDate);
    await phone.tapText('Repair desk');
    await captureScreen('app-home', 'Walk-in freezer not cooling');
    await phone.tapText('Walk-in freezer not cooling');
    await phone.tapText(text.records.history);
    await captureScreen('history', 'Jonas Okafor');
    await phone.tapButton(text.common.edit);
    await captureScreen('form', text.common.save);

    await phone.restartApp();
    await phone.tapText('Summer fair budget');
    await captureScreen('design-chat', 'Budget item');

    await phone.restartApp();
    await phone.tapButton(text.projects.new);
    await captureScreen('new-project', text.newProject.templates);
    await phone.tapText(text.import.title);
    await phone.chooseFile(text.import.chooseFile, 'flooring-quote.xlsx', buildQuoteWorkbook());
    await captureScreen('import', 'Waste');
    await phone.closeApp();
  }
}

import type { Locale } from '@/domain/identity';
import { SERVER_TEXTS, type ServerText } from '@/locales/serverTexts';

import { getCollection, readDocument } from './collections';
import type { CallerContext } from './context';

export function getServerText(locale: Locale): ServerText {
  return SERVER_TEXTS[locale];
}

export async function readCallerLocale({ firestore, userId }: CallerContext): Promise<Locale> {
  return (await readDocument(getCollection(firestore, 'users').doc(userId)))?.locale ?? 'en';
}

/** Replaces each `{{name}}` in one pass, so that a value is never read as a placeholder. */
export function interpolateText(template: string, values: Record<string, string | number>): string {
  return template.replace(/\{\{(\w+)\}\}/g, (_placeholder, name: string) => String(values[name]));
}

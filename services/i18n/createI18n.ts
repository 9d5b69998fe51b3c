// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import { LOCALES } from '@/domain/identity';
import { APP_TEXTS } from '@/locales/appTexts';

/** Lowers the first letter of a builder's label inside a sentence, unless it starts an acronym. */
function formatInlineLabel(label: string): string {
  return /^\p{Lu}\p{Ll}/u.test(label) ? label.charAt(0).toLowerCase() + label.slice(1) : label;
}

export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    resources: Object.fromEntries(
      LOCALES.map((locale) => [locale, { translation: APP_TEXTS[locale] }])
    ),
    // React Native renders text literally, so HTML escaping would be visible.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('inline', formatInlineLabel);
  return i18n;
}

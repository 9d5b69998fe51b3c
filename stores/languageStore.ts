import { getLocales } from 'expo-localization';
import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Locale, localeSchema } from '@/domain/identity';
import { Formatter } from '@/services/i18n/formatter';
import type { KeyValueStorage } from '@/sync/ports';
import { readJson, writeJson } from '@/sync/storage/json';
import { getDeviceKey } from '@/sync/storage/keys';

interface LanguageSettings {
  /** The language chosen in Settings, or `null` to follow the device. */
  override: Locale | null;
  language: Locale;
  formatter: Formatter;
  /** The currency of the device's region. */
  currencyCode: string;
}

export interface LanguageState extends LanguageSettings {
  /** Reads the stored choice and the device's settings, which can change while the app runs. */
  loadLanguage: () => Promise<void>;
  setOverride: (override: Locale | null) => Promise<void>;
}

function resolveSettings(override: Locale | null, i18n: I18n): LanguageSettings {
  const deviceLocales = getLocales();
  const supportedLanguages = deviceLocales.flatMap(
    ({ languageCode }) => localeSchema.safeParse(languageCode).data ?? []
  );
  const language = override ?? supportedLanguages[0] ?? 'en';
  const [{ regionCode, currencyCode, decimalSeparator }] = deviceLocales;
  const localeTag = regionCode ? `${language}-${regionCode}` : language;
  return {
    override,
    language,
    formatter: new Formatter(
      language,
      localeTag,
      decimalSeparator === ',' ? ',' : '.',
      i18n.getFixedT(language)
    ),
    currencyCode: currencyCode ?? 'USD',
  };
}

export function createLanguageStore(storage: KeyValueStorage, i18n: I18n): StoreApi<LanguageState> {
  const storageKey = getDeviceKey('language');
  return createStore<LanguageState>((set) => {
    async function applyOverride(override: Locale | null): Promise<void> {
      const settings = resolveSettings(override, i18n);
      await i18n.changeLanguage(settings.language);
      set(settings);
    }
    return {
      ...resolveSettings(null, i18n),
      loadLanguage: async () => applyOverride(await readJson<Locale>(storage, storageKey)),
      setOverride: async (override) => {
        await writeJson(storage, storageKey, override);
        await applyOverride(override);
      },
    };
  });
}

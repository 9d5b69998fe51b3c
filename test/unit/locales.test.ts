import { readFileSync } from 'node:fs';

import { definitionSchema } from '@/domain/definition/schema';
import { validateDefinition } from '@/domain/definition/validate';
import { LOCALES } from '@/domain/identity';
import { TEMPLATE_KEYS, TEMPLATES } from '@/domain/templates';
import { TEMPLATE_TEXTS } from '@/locales/templateTexts';

const PLURAL_SUFFIX = /_(one|many|other)$/;

function flattenMessages(value: unknown, path = ''): [string, string][] {
  if (typeof value === 'string') return [[path, value]];
  return Object.entries(value as object).flatMap(([key, child]) =>
    flattenMessages(child, `${path}/${key}`)
  );
}

function readMessages(locale: string, fileName: string) {
  return flattenMessages(JSON.parse(readFileSync(`locales/${locale}/${fileName}.json`, 'utf8')));
}

function listPlaceholders(text: string) {
  return [...text.matchAll(/\{\{(\w+)/g)].map(([, name]) => name).sort();
}

describe.each(LOCALES)('%s', (locale) => {
  const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();

  it.each(['app', 'templates', 'server', 'native'])(
    'has the keys, plural forms and placeholders of the English %s.json',
    (fileName) => {
      const expected = readMessages('en', fileName).flatMap(([key, text]) =>
        (PLURAL_SUFFIX.test(key)
          ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
          : [key]
        ).map((expectedKey) => [expectedKey, listPlaceholders(text)])
      );
      const actual = readMessages(locale, fileName)
        .filter(([, text]) => text !== '')
        .map(([key, text]) => [key, listPlaceholders(text)]);

      expect(Object.fromEntries(actual)).toEqual(Object.fromEntries(expected));
    }
  );

  it.each(TEMPLATE_KEYS)('builds a valid %s template', (key) => {
    const definition = TEMPLATES[key].buildDefinition({
      text: TEMPLATE_TEXTS[locale],
      language: locale,
      currencyCode: 'JPY',
    });

    expect(validateDefinition(definitionSchema.parse(definition))).toEqual([]);
  });
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { type Locale, LOCALES } from '@/domain/identity';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLanguage, useRuntime } from '@/hooks/useRuntime';
import { LANGUAGE_NAMES } from '@/locales/languageNames';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const { languageStore } = useRuntime();
  const { updateProfile } = useAccount();
  const { override, setOverride } = useLanguage();

  const select = useAsyncAction(async (locale: Locale | null) => {
    await setOverride(locale);
    // The switch works offline; requests that produce text also name their language.
    updateProfile({ locale: languageStore.getState().language }).catch(() => undefined);
  });

  return (
    <ScrollScreen>
      <ScreenHeader title={t('settings.language')} />
      <ListCard>
        <ListRow
          title={t('settings.deviceLanguage')}
          isSelected={override === null}
          onPress={() => select.run(null)}
        />
      </ListCard>
      <Section footer={t('settings.languageHint')}>
        <ListCard>
          {LOCALES.map((locale) => (
            <ListRow
              key={locale}
              title={LANGUAGE_NAMES[locale]}
              isSelected={override === locale}
              onPress={() => select.run(locale)}
            />
          ))}
        </ListCard>
      </Section>
    </ScrollScreen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { ExportRow } from '@/components/settings/ExportRow';
import { useSyncStatus } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLanguage, useRuntime, useSession } from '@/hooks/useRuntime';
import { LANGUAGE_NAMES } from '@/locales/languageNames';
import type { ScreenProps } from '@/navigation/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const { user, signOut } = useSession();
  const { language } = useLanguage();
  const { pendingCount, unsavedCount } = useSyncStatus();
  const name = user?.displayName ?? '';

  const confirmSignOut = useAsyncAction(async () => {
    const count = pendingCount + unsavedCount;
    const actions =
      count > 0
        ? [
            { label: t('settings.signOutAndKeep') },
            { label: t('settings.signOutAndDiscard'), isDestructive: true },
          ]
        : [{ label: t('settings.signOut') }];
    const message =
      count > 0 ? t('settings.unsyncedWarning', { count }) : t('settings.signOutMessage');
    const actionIndex = await device.showConfirmation({
      title: t('settings.signOutTitle'),
      message,
      actions,
      cancelLabel: t('common.cancel'),
    });
    if (actionIndex !== null) await signOut({ keepUnsyncedWork: actionIndex === 0 });
  });

  return (
    <ScrollScreen>
      <ScreenHeader title={t('settings.title')} />
      <ListCard>
        <ListRow
          title={name}
          subtitle={user?.email}
          leading={<Avatar name={name} size={52} />}
          onPress={() => navigation.navigate('EditName')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          title={t('settings.language')}
          subtitle={LANGUAGE_NAMES[language]}
          leading={<IconTile icon="language" color="violet" />}
          onPress={() => navigation.navigate('Language')}
        />
        <ListRow
          title={t('sync.title')}
          subtitle={
            pendingCount > 0 ? t('sync.toSync', { count: pendingCount }) : t('sync.nothingToSync')
          }
          leading={<IconTile icon="sync" color="blue" />}
          onPress={() => navigation.navigate('Sync')}
        />
      </ListCard>
      <Section title={t('settings.yourData')}>
        <ListCard>
          <ExportRow />
          <ListRow
            title={t('deleteAccount.request')}
            titleColor="red"
            leading={<IconTile icon="person-remove" color="red" />}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
      </Section>
      <ListCard>
        <ListRow
          title={t('settings.signOut')}
          leading={<IconTile icon="log-out-outline" color="gray" />}
          trailing={null}
          onPress={confirmSignOut.run}
        />
      </ListCard>
    </ScrollScreen>
  );
}

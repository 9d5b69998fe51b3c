import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/services/device/toast';
import type { Account } from '@/stores/account';

import type { RouteParams } from './routes';

/** Raises a toast, on whichever screen is open, for each new refusal or conflict. */
export function useSyncToasts(
  navigation: NavigationContainerRef<RouteParams>,
  account: Account | null
): void {
  const { t } = useTranslation();
  useEffect(() => {
    function openSync(): void {
      // The Sync screen can open a record form, and only one form at a time has a stored draft.
      if (navigation.getCurrentRoute()?.name !== 'RecordForm') navigation.navigate('Sync');
    }
    return account?.overview.subscribe(({ status }, { status: previous }) => {
      if (status.unsavedCount > previous.unsavedCount) {
        showToast('error', t('sync.unsavedToast'), openSync);
      } else if (status.noticeCount > previous.noticeCount) {
        showToast('warning', t('sync.conflictToast'), openSync);
      }
    });
  }, [navigation, account, t]);
}

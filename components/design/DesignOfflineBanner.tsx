import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/hooks/useAccount';

import { Banner } from '../common/Banner';

export function DesignOfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  return useIsOffline() ? (
    <Banner color="amber" icon="cloud-offline-outline" title={t('chat.offline')} />
  ) : null;
}

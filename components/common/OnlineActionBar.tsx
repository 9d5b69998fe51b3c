import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/hooks/useAccount';

import { type BarHint, BottomBar } from './BottomBar';
import { Button, type ButtonProps } from './Button';

/** The primary action of a screen that needs the server. Offline it says so, and stays enabled. */
export function OnlineActionBar({
  hint,
  ...buttonProps
}: ButtonProps & { hint?: BarHint }): ReactElement {
  const { t } = useTranslation();
  const offlineHint: BarHint | undefined = useIsOffline()
    ? { icon: 'cloud-offline-outline', color: 'amber', text: t('common.needsConnection') }
    : undefined;
  return (
    <BottomBar hint={offlineHint ?? hint}>
      <Button {...buttonProps} />
    </BottomBar>
  );
}

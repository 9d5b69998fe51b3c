import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useTheme } from '@/hooks/useTheme';

/** Returns a pull-to-refresh control that syncs, and also runs `refreshMore` if it is given. */
export function useSyncRefreshControl(
  refreshMore?: () => Promise<void>
): ReactElement<RefreshControlProps> {
  const { engine } = useAccount();
  const theme = useTheme();
  const refresh = useAsyncAction(() => Promise.all([engine.syncNow(), refreshMore?.()]));
  return (
    <RefreshControl
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      tintColor={theme.secondaryText}
      colors={[theme.accent]}
      progressBackgroundColor={theme.surface}
    />
  );
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { ApiResponse } from '@/domain/api';
import { watchForeground } from '@/services/device/connectivity';
import { SYNC_INTERVAL_MS } from '@/sync/syncEngine';

import { useAccount } from './useAccount';

interface Invitations extends ApiResponse<'listInvitations'> {
  refreshInvitations: () => Promise<void>;
}

/** Lists the user's invitations, and keeps the list current while the screen is focused. */
export function useInvitations(): Invitations {
  const { callApi } = useAccount();
  const [response, setResponse] = useState<ApiResponse<'listInvitations'>>({
    invitations: [],
    isEmailVerified: false,
  });
  // On failure the last list stays, and the sync banner explains the connection.
  const refreshInvitations = useCallback(
    () => callApi('listInvitations', {}).then(setResponse, () => undefined),
    [callApi]
  );

  useFocusEffect(
    useCallback(() => {
      void refreshInvitations();
      const timer = setInterval(() => void refreshInvitations(), SYNC_INTERVAL_MS);
      const stopWatching = watchForeground(() => void refreshInvitations());
      return () => {
        clearInterval(timer);
        stopWatching();
      };
    }, [refreshInvitations])
  );
  return { ...response, refreshInvitations };
}

import { useTranslation } from 'react-i18next';

import { getSyncStatus } from '@/stores/overviewStore';

import { useAccount } from './useAccount';
import { useConfirmation } from './useConfirmation';

/**
 * Returns a function to call before an action that unsent changes would miss. It syncs, and resolves
 * to true if nothing is left or if the user chooses to continue anyway.
 */
export function useSyncPendingChanges(
  projectId?: string
): (message: string, actionLabel: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { engine, overview } = useAccount();
  const confirmAction = useConfirmation();
  const getPendingCount = (): number => getSyncStatus(overview.getState(), projectId).pendingCount;

  return async (message, actionLabel) => {
    if (getPendingCount() > 0) await engine.syncNow();
    const count = getPendingCount();
    return (
      count === 0 || confirmAction({ title: t('sync.toSync', { count }), message, actionLabel })
    );
  };
}

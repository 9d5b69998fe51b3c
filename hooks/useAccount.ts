import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Account } from '@/stores/account';
import { getSyncStatus, type ProjectOverview } from '@/stores/overviewStore';
import type { SyncStatus } from '@/stores/syncStatus';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount requires a signed-in user');
  return account;
}

export function useProjectOverviews(): ProjectOverview[] {
  return useStore(useAccount().overview, ({ projects }) => projects);
}

export function useSyncStatus(projectId?: string): SyncStatus {
  return useStore(useAccount().overview, (overview) => getSyncStatus(overview, projectId));
}

/** Returns the system's hint. Requests are attempted whatever it says. */
export function useIsOffline(): boolean {
  return useStore(useAccount().connectivity, ({ isOffline }) => isOffline);
}

export function useLastSyncedAt(): string | null {
  return useStore(useAccount().engine.registry.store, ({ lastSyncedAt }) => lastSyncedAt);
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiResponse, CallApi } from '@/domain/api';
import type { Locale } from '@/domain/identity';
import type { AuthService } from '@/services/firebase/authService';
import { readJson, removeKeys, writeJson } from '@/sync/storage/json';
import { getDeviceKey } from '@/sync/storage/keys';

import { type Account, openAccount, type PlatformDependencies } from './account';

export type SessionUser = ApiResponse<'ensureUserDocument'>;

export interface SessionState {
  user: SessionUser | null;
  account: Account | null;
  /** Opens the stored user's account without waiting for Firebase Auth, which can hang offline. */
  restoreSession: () => Promise<void>;
  /** Opens the account of the user who has just signed in to Firebase. */
  completeSignIn: (displayName?: string) => Promise<void>;
  setDisplayName: (displayName: string) => Promise<void>;
  signOut: (options: { keepUnsyncedWork: boolean }) => Promise<void>;
}

interface SessionDependencies extends PlatformDependencies {
  authService: AuthService;
  callApi: CallApi;
  getLanguage: () => Locale;
}

export function createSessionStore(dependencies: SessionDependencies): StoreApi<SessionState> {
  const { storage, authService, callApi, getLanguage } = dependencies;
  const storageKey = getDeviceKey('session');

  return createStore<SessionState>((set, get) => {
    async function closeAccount(options: { keepUnsyncedWork: boolean }): Promise<void> {
      const { account } = get();
      account?.stopSync();
      await account?.eraseData(options);
    }

    return {
      user: null,
      account: null,

      async restoreSession() {
        const user = await readJson<SessionUser>(storage, storageKey);
        if (user && !get().account) {
          set({ user, account: await openAccount(user.id, dependencies) });
        }
      },

      async completeSignIn(displayName = '') {
        const user = await callApi('ensureUserDocument', { displayName, locale: getLanguage() });
        const { account } = get();
        if (account?.userId === user.id) {
          void account.engine.syncNow();
          return;
        }
        await writeJson(storage, storageKey, user);
        await closeAccount({ keepUnsyncedWork: true });
        set({ user, account: await openAccount(user.id, dependencies) });
      },

      async setDisplayName(displayName) {
        const { user, account } = get();
        if (!user || !account) return;
        await account.updateProfile({ displayName });
        await writeJson(storage, storageKey, { ...user, displayName });
        set({ user: { ...user, displayName } });
      },

      async signOut(options) {
        try {
          await closeAccount(options);
        } finally {
          // The engine has stopped, so the session ends even if erasing its data failed.
          set({ user: null, account: null });
          await Promise.all([removeKeys(storage, [storageKey]), authService.signOut()]);
        }
      },
    };
  });
}

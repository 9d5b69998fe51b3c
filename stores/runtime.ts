import type { i18n as I18n } from 'i18next';
import type { ComponentType } from 'react';
import type { StoreApi } from 'zustand/vanilla';

import { createApiCaller } from '@/services/firebase/api';
import { AuthService } from '@/services/firebase/authService';
import { createI18n } from '@/services/i18n/createI18n';
import { MagicLinkService } from '@/services/magicLinkService';

import type { PlatformDependencies } from './account';
import { createLanguageStore, type LanguageState } from './languageStore';
import { createSessionStore, type SessionState } from './sessionStore';

export interface DateInputProps {
  label: string;
  /** `YYYY-MM-DD`, or `''` if empty. */
  value: string;
  onChange: (value: string) => void;
  isInvalid: boolean;
}

/** What an entry point hands to `createApp`. */
export interface AppDependencies extends PlatformDependencies {
  DateInput: ComponentType<DateInputProps>;
}

/** The services and stores that live as long as the app. */
export interface Runtime extends Omit<AppDependencies, 'firebase'> {
  i18n: I18n;
  authService: AuthService;
  magicLinks: MagicLinkService;
  languageStore: StoreApi<LanguageState>;
  sessionStore: StoreApi<SessionState>;
}

export function createRuntime(dependencies: AppDependencies): Runtime {
  const { firebase, storage, device, DateInput } = dependencies;
  const i18n = createI18n();
  const authService = new AuthService(firebase.auth);
  const callApi = createApiCaller(firebase, null);
  const magicLinks = new MagicLinkService(callApi, authService, storage);
  const languageStore = createLanguageStore(storage, i18n);
  const sessionStore = createSessionStore({
    ...dependencies,
    authService,
    callApi,
    getLanguage: () => languageStore.getState().language,
  });
  return { storage, device, DateInput, i18n, authService, magicLinks, languageStore, sessionStore };
}

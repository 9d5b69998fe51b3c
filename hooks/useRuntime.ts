import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Formatter } from '@/services/i18n/formatter';
import type { LanguageState } from '@/stores/languageStore';
import type { Runtime } from '@/stores/runtime';
import type { SessionState } from '@/stores/sessionStore';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useSession(): SessionState {
  return useStore(useRuntime().sessionStore);
}

export function useLanguage(): LanguageState {
  return useStore(useRuntime().languageStore);
}

export function useFormatter(): Formatter {
  return useLanguage().formatter;
}

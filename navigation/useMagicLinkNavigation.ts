import type { NavigationContainerRef } from '@react-navigation/native';
import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';

import { useRuntime } from '@/hooks/useRuntime';

import type { RouteParams } from './routes';

const SIGN_IN_URL = /\/sign-in\/?\?code=([\w-]+)/;

/** Opens the MagicLink screen for a sign-in link, whether it launched the app or arrived later. */
export function useMagicLinkNavigation(
  navigation: NavigationContainerRef<RouteParams>,
  isReady: boolean
): void {
  const { magicLinks } = useRuntime();
  useEffect(() => {
    if (!isReady) return undefined;
    async function handleUrl(url: string | null): Promise<void> {
      const code = url?.match(SIGN_IN_URL)?.[1];
      if (code === undefined || code === (await magicLinks.readState()).redeemedCode) return;
      navigation.navigate('MagicLink', { code });
    }
    void getInitialURL().then(handleUrl);
    const subscription = addEventListener('url', ({ url }) => void handleUrl(url));
    return () => subscription.remove();
  }, [navigation, isReady, magicLinks]);
}

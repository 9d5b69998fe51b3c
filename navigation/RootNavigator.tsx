import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { AccountContext } from '@/hooks/useAccount';
import { useSession } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';

import { buildNavigationTheme } from './navigationTheme';
import { RootStack } from './RootStack';
import type { RouteParams } from './routes';
import { useMagicLinkNavigation } from './useMagicLinkNavigation';
import { useSyncToasts } from './useSyncToasts';

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const { user, account } = useSession();
  const navigation = useNavigationContainerRef<RouteParams>();
  const [isReady, setIsReady] = useState(false);
  useMagicLinkNavigation(navigation, isReady);
  useSyncToasts(navigation, account);

  return (
    <AccountContext value={account}>
      <NavigationContainer
        ref={navigation}
        theme={buildNavigationTheme(theme)}
        onReady={() => setIsReady(true)}
      >
        <RootStack user={user} />
      </NavigationContainer>
    </AccountContext>
  );
}

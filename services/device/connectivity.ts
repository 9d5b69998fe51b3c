import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Reports whether the system says that there is no network. Returns the unsubscriber. */
export function watchOfflineHint(onChange: (isOffline: boolean) => void): () => void {
  // The probe would contact a third-party host, and sync requests already show reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected === false));
}

export function watchForeground(onForeground: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') onForeground();
  });
  return () => subscription.remove();
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { createApp } from '@/App';
import { NativeDateInput } from '@/components/form/NativeDateInput';
import { NATIVE_SERVICES } from '@/services/device/nativeServices';
import type { AppDependencies } from '@/stores/runtime';

import { LOOPBACK_HOST } from '../addresses';
import { createEmulatorClients } from '../emulatorClients';
import { BrowserDateInput } from './BrowserDateInput';
import { BROWSER_SERVICES } from './browserServices';
import { BROWSER_STORAGE } from './browserStorage';

const ANDROID_EMULATOR_HOST = '10.0.2.2';

/** The Firebase emulators run on the computer that serves the bundle. */
function getEmulatorHost(): string {
  const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
  if (![LOOPBACK_HOST, 'localhost'].includes(metroHost)) return metroHost;
  return Platform.OS === 'android' ? ANDROID_EMULATOR_HOST : LOOPBACK_HOST;
}

function buildDependencies(): AppDependencies {
  if (Platform.OS === 'web') {
    const firebase = createEmulatorClients({ persistence: browserLocalPersistence });
    return {
      firebase,
      storage: BROWSER_STORAGE,
      device: BROWSER_SERVICES,
      DateInput: BrowserDateInput,
    };
  }
  const firebase = createEmulatorClients({
    persistence: getReactNativePersistence(AsyncStorage),
    host: getEmulatorHost(),
  });
  return { firebase, storage: AsyncStorage, device: NATIVE_SERVICES, DateInput: NativeDateInput };
}

registerRootComponent(createApp(buildDependencies()));

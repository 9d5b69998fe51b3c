import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';

import { createApp } from '@/App';
import { NativeDateInput } from '@/components/form/NativeDateInput';
import { readFirebaseOptions } from '@/constants/config';
import { NATIVE_SERVICES } from '@/services/device/nativeServices';
import { createFirebaseClients } from '@/services/firebase/clients';

const firebase = createFirebaseClients(
  readFirebaseOptions(),
  getReactNativePersistence(AsyncStorage)
);

registerRootComponent(
  createApp({
    firebase,
    storage: AsyncStorage,
    device: NATIVE_SERVICES,
    DateInput: NativeDateInput,
  })
);

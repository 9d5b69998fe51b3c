import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectRestEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClients, type FirebaseClients } from '@/services/firebase/clients';

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from './addresses';

interface EmulatorOptions {
  persistence: Persistence;
  host?: string;
  ports?: typeof EMULATOR_PORTS;
  /** Distinguishes several devices in one process. */
  appName?: string;
}

export function createEmulatorClients({
  persistence,
  host = LOOPBACK_HOST,
  ports = EMULATOR_PORTS,
  appName,
}: EmulatorOptions): FirebaseClients {
  const clients = createFirebaseClients(
    { projectId: PROJECT_ID, apiKey: 'emulator' },
    persistence,
    appName
  );
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectRestEmulator(clients.restFirestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return clients;
}

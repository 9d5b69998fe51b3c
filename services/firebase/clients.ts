import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import {
  type Firestore as RestFirestore,
  getFirestore as getRestFirestore,
} from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/domain/api/deployment';

export interface FirebaseClients {
  auth: Auth;
  functions: Functions;
  /** Used only for the project listener. */
  firestore: Firestore;
  /**
   * Used for single reads and writes. Each is one HTTP request, so it fails promptly offline and
   * does not wait for the listener's connection to finish its backoff.
   */
  restFirestore: RestFirestore;
}

export function createFirebaseClients(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string
): FirebaseClients {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app, FUNCTIONS_REGION),
    firestore: getFirestore(app),
    restFirestore: getRestFirestore(app),
  };
}

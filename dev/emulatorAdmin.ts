import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { ServerContext } from '@/functions/src/core/context';

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from './addresses';
import { KeywordDesignModel } from './functions/keywordDesignModel';
import { LOCAL_DEPENDENCIES } from './functions/localDependencies';

/** Creates a context in which a script calls the server's handlers directly, on the emulators. */
export function createEmulatorContext(): ServerContext {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;
  process.env.GCLOUD_PROJECT = PROJECT_ID;
  // Keeps the Google libraries from looking for a cloud metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';

  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const firestore = getFirestore(app);
  firestore.settings({ ignoreUndefinedProperties: true });
  return {
    firestore,
    auth: getAuth(app),
    getNow: () => new Date(),
    getDesignModel: () => new KeywordDesignModel(),
    getMailer: LOCAL_DEPENDENCIES.getMailer,
  };
}

import type { FirebaseOptions } from 'firebase/app';

function requireVariable(name: string, value: unknown): string {
  if (typeof value !== 'string' || value === '') {
    throw new Error(`environment variable ${name} is not set`);
  }
  return value;
}

/** Expo inlines these at build time, and only when each is written out as `process.env.NAME`. */
export function readFirebaseOptions(): FirebaseOptions {
  return {
    apiKey: requireVariable(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY
    ),
    projectId: requireVariable(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID
    ),
    appId: requireVariable('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  };
}

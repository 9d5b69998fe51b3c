/** Where the local back end listens. The emulator ports match firebase.dev.json. */

export const PROJECT_ID = 'demo-stepwell';
export const LOOPBACK_HOST = '127.0.0.1';
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };
export const SMTP_PORT = 2525;
export const INBOX_PORT = 2526;
export const PREVIEW_URL = 'http://localhost:8081';

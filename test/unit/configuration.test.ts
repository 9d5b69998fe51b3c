import * as logger from 'firebase-functions/logger';

import buildAppConfig from '@/app.config';
import { readFirebaseOptions } from '@/constants/config';
import { readMailConfig, readModelEndpoint } from '@/functions/src/config';
import { logFailure } from '@/functions/src/core/logging';

jest.mock('firebase-functions/logger', () => ({ error: jest.fn() }));

const setEnvironment = (variables: object) =>
  jest.replaceProperty(process, 'env', variables as NodeJS.ProcessEnv);

afterEach(() => jest.restoreAllMocks());

it.each([
  ['EXPO_PUBLIC_FIREBASE_API_KEY', readFirebaseOptions],
  ['DESIGN_MODEL_BASE_URL', readModelEndpoint],
  ['SMTP_URL', readMailConfig],
])('names the missing variable %s', (name, readConfig) => {
  setEnvironment({});

  expect(readConfig).toThrow(name);
});

it('refuses a model endpoint without TLS', () => {
  setEnvironment({ DESIGN_MODEL_BASE_URL: 'http://model.invalid' });

  expect(readModelEndpoint).toThrow('DESIGN_MODEL_BASE_URL must be an https URL');
});

it('requires TLS for SMTP whatever the URL says', () => {
  setEnvironment({
    SMTP_URL: 'smtp://mail.invalid:587?ignoreTLS=true',
    MAIL_SENDER: 'a@example.com',
    MAGIC_LINK_PAGE_URL: 'https://page.invalid',
  });

  expect(readMailConfig().smtpUrl).toBe('smtp://mail.invalid:587?requireTLS=true');
});

it('turns Android backup off', () => {
  expect(buildAppConfig({}).android.allowBackup).toBe(false);
});

it('allows no cleartext traffic from the app', () => {
  expect(buildAppConfig({})).toMatchObject({
    ios: { infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } } },
    plugins: expect.arrayContaining([
      ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ]),
  });
});

it('keeps the message of an unexpected error out of the log', () => {
  logFailure('pushOutbox', new TypeError('cannot store "a private note"'));

  expect(JSON.stringify(jest.mocked(logger.error).mock.calls)).toMatch(
    /^(?!.*private note).*TypeError/
  );
});

import type { ApiName } from '.';

export const FUNCTIONS_REGION = 'us-central1';

const DEFAULT_TIMEOUT_SECONDS = 30;
const TIMEOUT_SECONDS: Partial<Record<ApiName, number>> = {
  pushOutbox: 60,
  pullChanges: 60,
  designProject: 120,
  parseWorkbook: 120,
  uploadPhoto: 120,
  exportData: 540,
};

/** The client waits this much longer than the server runs, so the server always gives up first. */
const CLIENT_MARGIN_SECONDS = 5;

export function getServerTimeoutSeconds(name: ApiName): number {
  return TIMEOUT_SECONDS[name] ?? DEFAULT_TIMEOUT_SECONDS;
}

export function getClientTimeoutMs(name: ApiName): number {
  return (getServerTimeoutSeconds(name) + CLIENT_MARGIN_SECONDS) * 1000;
}

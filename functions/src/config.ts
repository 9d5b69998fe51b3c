import { ConfigurationError } from './core/logging';
import type { ModelEndpoint } from './design/hostedDesignModel';

function readVariable(name: string): string {
  const value = process.env[name];
  if (!value) throw new ConfigurationError(`environment variable ${name} is not set`);
  return value;
}

function readHttpsUrl(name: string): string {
  const url = readVariable(name);
  if (!url.startsWith('https://')) throw new ConfigurationError(`${name} must be an https URL`);
  return url;
}

export function readModelEndpoint(): ModelEndpoint {
  return {
    baseUrl: readHttpsUrl('DESIGN_MODEL_BASE_URL'),
    modelName: readVariable('DESIGN_MODEL_NAME'),
    apiKey: readVariable('DESIGN_MODEL_API_KEY'),
  };
}

export interface MailConfig {
  smtpUrl: string;
  sender: string;
  /** The URL of the deployed `renderMagicLinkPage` function. */
  magicLinkPageUrl: string;
}

export function readMailConfig(): MailConfig {
  // Nodemailer reads its options from the query, so replacing it leaves no way to disable TLS.
  const smtpUrl = new URL(readVariable('SMTP_URL'));
  smtpUrl.search = '?requireTLS=true';
  return {
    smtpUrl: smtpUrl.href,
    sender: readVariable('MAIL_SENDER'),
    magicLinkPageUrl: readHttpsUrl('MAGIC_LINK_PAGE_URL'),
  };
}

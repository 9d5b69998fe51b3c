import { FUNCTIONS_REGION } from '@/domain/api/deployment';
import { createSmtpMailer, type Mailer } from '@/functions/src/mail/mailer';

import { EMULATOR_PORTS, LOOPBACK_HOST, PREVIEW_URL, PROJECT_ID, SMTP_PORT } from '../addresses';

function getMailer(): Mailer {
  return createSmtpMailer({
    smtpUrl: `smtp://${LOOPBACK_HOST}:${SMTP_PORT}`,
    sender: 'Stepwell <no-reply@stepwell.example>',
    magicLinkPageUrl: `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/renderMagicLinkPage`,
  });
}

/** The arguments of `createFunctions` for the emulator, except the design model. */
export const LOCAL_DEPENDENCIES = {
  getMailer,
  secrets: { designModel: [], mailer: [] },
  signInUrl: `${PREVIEW_URL}/sign-in`,
};

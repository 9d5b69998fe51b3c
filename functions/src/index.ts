import { readMailConfig, readModelEndpoint } from './config';
import { createFunctions } from './createFunctions';
import { createHostedDesignModel } from './design/hostedDesignModel';
import { createSmtpMailer } from './mail/mailer';

module.exports = createFunctions({
  getDesignModel: () => createHostedDesignModel(readModelEndpoint()),
  getMailer: () => createSmtpMailer(readMailConfig()),
  secrets: { designModel: ['DESIGN_MODEL_API_KEY'], mailer: ['SMTP_URL'] },
  signInUrl: 'stepwell://sign-in',
});

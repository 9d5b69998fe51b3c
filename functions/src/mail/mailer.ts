import { AppError } from '@/domain/errors';

import type { MailConfig } from '../config';
import { logFailure } from '../core/logging';
import { type BrandedContent, renderHtml, renderPlainText } from './layout';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mail extends BrandedContent {
  to: string;
  subject: string;
}

export interface Mailer {
  magicLinkPageUrl: string;
  sendMail: (mail: Mail) => Promise<void>;
}

export function createSmtpMailer({ smtpUrl, sender, magicLinkPageUrl }: MailConfig): Mailer {
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }

  return {
    magicLinkPageUrl,
    async sendMail(mail) {
      const { createTransport } = await import('nodemailer');
      try {
        await createTransport(url.href).sendMail({
          from: sender,
          to: mail.to,
          subject: mail.subject,
          text: renderPlainText(mail),
          html: renderHtml(mail),
        });
      } catch (error) {
        logFailure('sendMail', error);
        throw new AppError('mail-failed', 'the SMTP server did not accept the mail');
      }
    },
  };
}

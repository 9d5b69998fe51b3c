/** A local SMTP server that prints each mail's links and serves the mails as JSON at `/?to=ADDRESS`. */
import { createServer } from 'node:http';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { INBOX_PORT, LOOPBACK_HOST, SMTP_PORT } from './addresses';
import { findMagicLink, type ReceivedMail } from './inbox';

const receivedMails: ReceivedMail[] = [];

function printMail(mail: ReceivedMail): void {
  console.log(`To ${mail.recipients.join(', ')}: ${mail.subject}`);
  const { url, code } = findMagicLink(mail);
  if (url) console.log(`  Browser: ${url}\n  Phone:   stepwell://sign-in?code=${code}`);
}

new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onData(stream, session, callback) {
    simpleParser(stream).then(({ subject = '', text = '', html }) => {
      const mail = {
        recipients: session.envelope.rcptTo.map(({ address }) => address),
        subject,
        text,
        html: html || '',
      };
      receivedMails.push(mail);
      printMail(mail);
      callback();
    }, callback);
  },
}).listen(SMTP_PORT, LOOPBACK_HOST);

createServer((request, response) => {
  const recipient =
    new URL(request.url ?? '', `http://${LOOPBACK_HOST}`).searchParams.get('to') ?? '';
  response.setHeader('Content-Type', 'application/json');
  response.end(
    JSON.stringify(receivedMails.filter(({ recipients }) => recipients.includes(recipient)))
  );
}).listen(INBOX_PORT, LOOPBACK_HOST);

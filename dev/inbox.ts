import { INBOX_PORT, LOOPBACK_HOST } from './addresses';

export interface ReceivedMail {
  recipients: string[];
  subject: string;
  text: string;
  html: string;
}

/** Returns the newest mail that the local SMTP server received for `address`. */
export async function readLatestMail(address: string): Promise<ReceivedMail> {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${INBOX_PORT}/?to=${encodeURIComponent(address)}`
  );
  const mail = ((await response.json()) as ReceivedMail[]).at(-1);
  if (!mail) throw new Error(`no mail was received for ${address}`);
  return mail;
}

/** Both properties are empty if `mail` has no magic link. */
export function findMagicLink({ text }: ReceivedMail): { url: string; code: string } {
  const [url = '', code = ''] = /http\S+#code=(\S+)/.exec(text) ?? [];
  return { url, code };
}

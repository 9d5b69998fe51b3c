import { createHash } from 'node:crypto';

import type { HttpsFunction } from 'firebase-functions/https';

import { localeSchema } from '@/domain/identity';

import { getServerText } from '../core/serverText';
import { renderHtml } from '../mail/layout';

type HttpRequest = Parameters<HttpsFunction>[0];
type HttpResponse = Parameters<HttpsFunction>[1];

// The code is in the URL fragment, which browsers do not send, so it reaches no request log.
const SCRIPT = `const code = new URLSearchParams(location.hash.slice(1)).get('code') || '';
document.getElementById('action').href += '?code=' + encodeURIComponent(code);`;
const SCRIPT_HASH = createHash('sha256').update(SCRIPT).digest('base64');

/** Responds with the page that a magic link opens. Opening it does not consume the code. */
export function sendMagicLinkPage(
  request: HttpRequest,
  response: HttpResponse,
  signInUrl: string
): void {
  const locale = localeSchema.catch('en').parse(request.query.locale);
  const { heading, body, action, footer } = getServerText(locale).magicLinkPage;
  const content = {
    locale,
    heading,
    paragraphs: [body],
    action: { label: action, url: signInUrl },
    footer,
  };
  response
    .set(
      'Content-Security-Policy',
      `default-src 'none'; style-src 'unsafe-inline'; script-src 'sha256-${SCRIPT_HASH}'`
    )
    .send(renderHtml(content, `<script>${SCRIPT}</script>`));
}

import escapeHtml from 'escape-html';

import type { Locale } from '@/domain/identity';

/** The plain-text content of a mail or of the magic link page. */
export interface BrandedContent {
  locale: Locale;
  heading: string;
  paragraphs: string[];
  action?: { label: string; url: string };
  footer: string;
}

/** The mark is drawn with boxes, because mail clients block images and SVG. */
const LOGO_HTML = `<div role="img" aria-label="Stepwell" style="width:72px;padding:13px 0 17px;border-radius:18px;background:#0B63E5">
<div style="width:26px;height:10px;margin:4px 0 0 32px;border-radius:5px;background:#FFFFFF"></div>
<div style="width:26px;height:10px;margin:4px 0 0 23px;border-radius:5px;background:#C9DDF9"></div>
<div style="width:26px;height:10px;margin:4px 0 0 14px;border-radius:5px;background:#91B9F3"></div>
</div>`;

export function renderPlainText({ heading, paragraphs, action, footer }: BrandedContent): string {
  return [heading, ...paragraphs, ...(action ? [action.url] : []), footer].join('\n\n');
}

/** Renders a complete HTML document. All of `content` is escaped; `trailingHtml` is not. */
export function renderHtml(
  { locale, heading, paragraphs, action, footer }: BrandedContent,
  trailingHtml = ''
): string {
  const paragraphsHtml = paragraphs.map(
    (text) => `<p style="margin:0 0 16px;font-size:16px;line-height:24px">${escapeHtml(text)}</p>`
  );
  const actionHtml = action
    ? `<a id="action" href="${escapeHtml(action.url)}" style="display:block;margin:24px 0;padding:15px;border-radius:14px;background:#0B63E5;color:#FFFFFF;font-size:16px;font-weight:600;text-align:center;text-decoration:none">${escapeHtml(action.label)}</a>`
    : '';
  return `<!doctype html>
<html lang="${locale}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Stepwell</title>
</head>
<body style="margin:0;padding:32px 16px;background:#F2F3F7;color:#101828;font-family:Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
<div style="max-width:420px;margin:0 auto;padding:32px 24px;border-radius:16px;background:#FFFFFF">
${LOGO_HTML}
<h1 style="margin:24px 0 12px;font-size:24px;line-height:30px">${escapeHtml(heading)}</h1>
${paragraphsHtml.join('\n')}
${actionHtml}
<p style="margin:0;color:#5B6472;font-size:14px;line-height:20px">${escapeHtml(footer)}</p>
</div>
${trailingHtml}
</body>
</html>`;
}

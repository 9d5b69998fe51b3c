import { DARK_THEME, FONT_FAMILIES, LIGHT_THEME } from '@/constants/theme';
import type { Confirmation } from '@/services/device/deviceServices';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  cssText: string,
  textContent = ''
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.style.cssText = cssText;
  element.textContent = textContent;
  return element;
}

/** Stands in for the native alert, which does nothing in a browser. */
export function showBrowserConfirmation({
  title,
  message,
  cancelLabel,
  actions,
}: Confirmation): Promise<number | null> {
  const theme = matchMedia('(prefers-color-scheme: dark)').matches ? DARK_THEME : LIGHT_THEME;
  const dialog = createElement(
    'dialog',
    `width:280px;padding:0;border:0;border-radius:16px;text-align:center;background:${theme.surface};color:${theme.text}`
  );
  dialog.role = 'alertdialog';
  dialog.append(
    createElement('h2', `margin:20px 16px 6px;font:17px/22px ${FONT_FAMILIES.semibold}`, title),
    createElement('p', `margin:0 16px 18px;font:14px/19px ${FONT_FAMILIES.regular}`, message)
  );

  return new Promise((resolve) => {
    [...actions, { label: cancelLabel, isDestructive: false }].forEach(
      ({ label, isDestructive }, index) => {
        const color = theme.palette[isDestructive ? 'red' : 'blue'].text;
        const button = createElement(
          'button',
          `width:100%;padding:13px;border:0;outline:0;border-top:1px solid ${theme.border};background:none;color:${color};font:16px ${FONT_FAMILIES.medium}`,
          label
        );
        button.addEventListener('click', () => {
          resolve(index < actions.length ? index : null);
          dialog.close();
        });
        dialog.append(button);
      }
    );
    dialog.addEventListener('close', () => {
      resolve(null);
      dialog.remove();
    });
    document.body.append(dialog);
    dialog.showModal();
  });
}

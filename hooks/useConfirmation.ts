import { useTranslation } from 'react-i18next';

import { useRuntime } from './useRuntime';

interface ConfirmationRequest {
  title: string;
  message: string;
  actionLabel: string;
  isDestructive?: boolean;
}

/** Returns a function that shows the platform's alert and resolves to true if it is confirmed. */
export function useConfirmation(): (request: ConfirmationRequest) => Promise<boolean> {
  const { t } = useTranslation();
  const { device } = useRuntime();
  return async ({ title, message, actionLabel, isDestructive }) => {
    const actions = [{ label: actionLabel, isDestructive }];
    return (
      (await device.showConfirmation({
        title,
        message,
        actions,
        cancelLabel: t('common.cancel'),
      })) !== null
    );
  };
}

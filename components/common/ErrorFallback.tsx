import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { IconIllustration } from './Illustrations';
import { Screen } from './Screen';

/** Replaces the screens after a render error. The sync engine lives outside React and keeps running. */
export function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        illustration={<IconIllustration icon="bandage" color="red" />}
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('common.tryAgain'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

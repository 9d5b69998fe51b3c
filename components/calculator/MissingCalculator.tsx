import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../common/EmptyState';
import { IconIllustration } from '../common/Illustrations';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

/** Replaces an open calculator that a new design has removed. */
export function MissingCalculator(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title="" />
      <EmptyState
        illustration={<IconIllustration icon="calculator" color="gray" />}
        title={t('calculator.missingTitle')}
        message={t('calculator.missingMessage')}
      />
    </Screen>
  );
}

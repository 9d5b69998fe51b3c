import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalculatorView } from '@/components/calculator/CalculatorView';
import { MissingCalculator } from '@/components/calculator/MissingCalculator';
import { findByKey } from '@/domain/collections';
import { useDraft } from '@/hooks/useDraft';
import type { ScreenProps } from '@/navigation/routes';

export function PreviewCalculatorScreen({ route }: ScreenProps<'PreviewCalculator'>): ReactElement {
  const { t } = useTranslation();
  const { projectId, calculatorKey } = route.params;
  const calculator = findByKey(useDraft(projectId).definition.calculators, calculatorKey);
  return calculator ? (
    <CalculatorView calculator={calculator} subtitle={t('preview.title')} />
  ) : (
    <MissingCalculator />
  );
}

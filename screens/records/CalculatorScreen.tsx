import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CalculatorView } from '@/components/calculator/CalculatorView';
import { MissingCalculator } from '@/components/calculator/MissingCalculator';
import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { UnavailableProject } from '@/components/projects/UnavailableProject';
import { convertToFieldValues } from '@/domain/calculator/linkedRecord';
import { findByKey } from '@/domain/collections';
import type { CellResults } from '@/domain/formula/functions';
import { canWriteRecords } from '@/domain/records/permissions';
import { useProject } from '@/hooks/useProject';
import type { ScreenProps } from '@/navigation/routes';

export function CalculatorScreen({ navigation, route }: ScreenProps<'Calculator'>): ReactElement {
  const { t } = useTranslation();
  const { projectId, calculatorKey } = route.params;
  const { isAvailable, role, liveVersion } = useProject(projectId);
  const calculator = findByKey(liveVersion?.definition.calculators, calculatorKey);
  if (!isAvailable) return <UnavailableProject />;
  if (!calculator) return <MissingCalculator />;

  const entityType = findByKey(liveVersion?.definition.entityTypes, calculator.linkedEntity);
  const cells = [...calculator.inputs, ...calculator.outputs];

  function renderFooter(results: CellResults | null): ReactNode {
    if (!entityType || !canWriteRecords(role)) return null;
    const openForm = (): void =>
      navigation.navigate('RecordForm', {
        projectId,
        entityKey: entityType.key,
        values: convertToFieldValues(cells, results, entityType.fields),
      });
    return (
      <BottomBar hint={results ? undefined : { text: t('calculator.incomplete') }}>
        <Button label={t('calculator.saveAsRecord')} isDisabled={!results} onPress={openForm} />
      </BottomBar>
    );
  }

  return <CalculatorView calculator={calculator} renderFooter={renderFooter} />;
}

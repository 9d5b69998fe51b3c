import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Calculator } from '@/domain/definition/schema';
import { describeCalculatorSize } from '@/services/i18n/messages';

import { EntityIconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

export function CalculatorRow({
  calculator,
  onPress,
}: {
  calculator: Calculator;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={calculator.name}
      subtitle={describeCalculatorSize(calculator, t)}
      leading={<EntityIconTile icon="calculator" />}
      onPress={onPress}
    />
  );
}

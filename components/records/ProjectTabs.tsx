import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findByKey } from '@/domain/collections';
import type { Definition, EntityType } from '@/domain/definition/schema';
import { getActiveEntityTypes, getEntityPluralLabel } from '@/domain/definition/selectors';

import { CalculatorRow } from '../calculator/CalculatorRow';
import { ListCard } from '../common/Card';
import { ScrollScreen } from '../common/Screen';
import { Tabs } from '../common/Tabs';

const CALCULATORS_TAB = '_calculators';

interface ProjectTabsProps {
  definition: Definition;
  initialEntityKey?: string;
  banner: ReactNode;
  renderList: (entityType: EntityType) => ReactNode;
  onOpenCalculator: (calculatorKey: string) => void;
}

/** A tab for each entity type, and one for the calculators. */
export function ProjectTabs({
  definition,
  initialEntityKey,
  banner,
  renderList,
  onOpenCalculator,
}: ProjectTabsProps): ReactElement {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState(initialEntityKey);
  const entityTypes = getActiveEntityTypes(definition);
  const hasCalculators = definition.calculators.length > 0;
  // A publish can remove the selected tab.
  const entityType =
    selectedTab === CALCULATORS_TAB && hasCalculators
      ? undefined
      : (findByKey(entityTypes, selectedTab) ?? entityTypes[0]);

  const tabs = entityTypes.map((type) => ({ value: type.key, label: getEntityPluralLabel(type) }));
  if (hasCalculators) tabs.push({ value: CALCULATORS_TAB, label: t('calculator.plural') });
  return (
    <>
      <Tabs options={tabs} value={entityType?.key ?? CALCULATORS_TAB} onChange={setSelectedTab} />
      {banner}
      {entityType ? (
        renderList(entityType)
      ) : (
        <ScrollScreen>
          <ListCard>
            {definition.calculators.map((calculator) => (
              <CalculatorRow
                key={calculator.key}
                calculator={calculator}
                onPress={() => onOpenCalculator(calculator.key)}
              />
            ))}
          </ListCard>
        </ScrollScreen>
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Definition } from '@/domain/definition/schema';

import { CalculatorRow } from '../calculator/CalculatorRow';
import { Card, ListCard } from '../common/Card';
import { Section } from '../common/Section';
import { EntitySummary } from './EntitySummary';

/** Everything that a first publish adds. */
export function DefinitionSummary({ definition }: { definition: Definition }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('changes.added')}>
      {definition.entityTypes.map((entityType) => (
        <Card key={entityType.key}>
          <EntitySummary entityType={entityType} />
        </Card>
      ))}
      <ListCard>
        {definition.calculators.map((calculator) => (
          <CalculatorRow key={calculator.key} calculator={calculator} />
        ))}
      </ListCard>
    </Section>
  );
}

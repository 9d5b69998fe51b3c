import { MAX_CALCULATOR_COUNT, MAX_DEFINITION_BYTES, MAX_ENTITY_TYPE_COUNT } from '../limits';
import { getJsonByteCount } from '../size';
import { type DefinitionIssue, findDuplicateKeyIssues } from './issue';
import type { Definition } from './schema';
import { getActiveEntityTypes } from './selectors';
import { findCalculatorIssues } from './validateCalculator';
import { findEntityTypeIssues } from './validateEntityType';

/** Returns the rules that `definition` violates. Archived items do not count toward the limits. */
export function validateDefinition(definition: Definition): DefinitionIssue[] {
  const sizeIssues = [...findSizeIssues(definition)];
  if (sizeIssues.length > 0) return sizeIssues;

  const entityTypes = getActiveEntityTypes(definition);
  return [
    ...findDuplicateKeyIssues(
      'entityTypes',
      definition.entityTypes.map(({ key }) => key)
    ),
    ...findDuplicateKeyIssues(
      'calculators',
      definition.calculators.map(({ key }) => key)
    ),
    ...entityTypes.flatMap((entityType) => [...findEntityTypeIssues(entityType)]),
    ...definition.calculators.flatMap((calculator) => [
      ...findCalculatorIssues(calculator, entityTypes),
    ]),
  ];
}

function* findSizeIssues(definition: Definition): Generator<DefinitionIssue> {
  const entityCount = getActiveEntityTypes(definition).length;
  if (entityCount < 1 || entityCount > MAX_ENTITY_TYPE_COUNT) {
    const message = `entityTypes.length is ${entityCount}; it must be 1 to ${MAX_ENTITY_TYPE_COUNT}`;
    yield { code: 'entity-count', label: '', message };
  }
  const calculatorCount = definition.calculators.length;
  if (calculatorCount > MAX_CALCULATOR_COUNT) {
    const message = `calculators.length is ${calculatorCount}; the maximum is ${MAX_CALCULATOR_COUNT}`;
    yield { code: 'calculator-count', label: '', message };
  }
  const byteCount = getJsonByteCount(definition);
  if (byteCount > MAX_DEFINITION_BYTES) {
    const message = `definition is ${byteCount} bytes; the maximum is ${MAX_DEFINITION_BYTES}`;
    yield { code: 'definition-size', label: '', message };
  }
}

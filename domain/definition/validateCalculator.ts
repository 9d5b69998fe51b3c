import { compileCalculator } from '../calculator/compile';
import { findByKey } from '../collections';
import { MAX_CALCULATOR_CELL_COUNT, MAX_VISIBLE_CELL_COUNT } from '../limits';
import { type DefinitionIssue, findConstraintIssues, findDuplicateKeyIssues } from './issue';
import type { Calculator, EntityType } from './schema';
import { getActiveFields } from './selectors';

export function* findCalculatorIssues(
  calculator: Calculator,
  entityTypes: readonly EntityType[]
): Generator<DefinitionIssue> {
  const { key, name: label, inputs, outputs, hiddenCells = [] } = calculator;
  const addresses = [...inputs, ...outputs, ...hiddenCells].map(({ cell }) => cell);
  if (addresses.length > MAX_CALCULATOR_CELL_COUNT) {
    const message = `${key} has ${addresses.length} cells; the maximum is ${MAX_CALCULATOR_CELL_COUNT}`;
    yield { code: 'cell-count', label, message };
    return;
  }
  const visibleCount = inputs.length + outputs.length;
  if (visibleCount > MAX_VISIBLE_CELL_COUNT) {
    const message = `${key} has ${visibleCount} inputs and outputs; the maximum is ${MAX_VISIBLE_CELL_COUNT}`;
    yield { code: 'visible-cell-count', label, message };
  }
  if (outputs.length === 0) yield { code: 'no-output', label, message: `${key}.outputs is empty` };
  yield* findDuplicateKeyIssues(`${key} cells`, addresses);
  for (const input of inputs) yield* findConstraintIssues(`${key}.${input.cell}`, input);
  yield* findFormulaIssues(calculator);
  yield* findLinkIssues(calculator, entityTypes);
}

function* findFormulaIssues(calculator: Calculator): Generator<DefinitionIssue> {
  const { key, name: label } = calculator;
  const { problems, undefinedAddresses } = compileCalculator(calculator);
  for (const [address, { kind, detail }] of problems) {
    yield { code: 'formula', label, message: `${key}.${address}.expression: ${kind} ${detail}` };
  }
  for (const address of undefinedAddresses) {
    const message = `${key} refers to ${address}, which is not one of its cells`;
    yield { code: 'formula', label, message };
  }
}

function* findLinkIssues(
  { key, name: label, inputs, outputs, linkedEntity }: Calculator,
  entityTypes: readonly EntityType[]
): Generator<DefinitionIssue> {
  const entityType = findByKey(entityTypes, linkedEntity);
  if (linkedEntity && !entityType) {
    const message = `${key}.linkedEntity "${linkedEntity}" is not an entity type key`;
    yield { code: 'calculator-link', label, message };
  }
  const fields = entityType ? getActiveFields(entityType) : [];
  const fieldKeys = [...inputs, ...outputs].flatMap(({ fieldKey }) => fieldKey ?? []);
  for (const fieldKey of fieldKeys) {
    if (!findByKey(fields, fieldKey)) {
      const message = `${key} fieldKey "${fieldKey}" is not a field key of linkedEntity`;
      yield { code: 'calculator-link', label, message };
    }
  }
  yield* findDuplicateKeyIssues(`${key} fieldKeys`, fieldKeys);
}

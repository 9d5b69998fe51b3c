import { findByKey } from '../collections';
import type {
  Calculator,
  CalculatorInput,
  Definition,
  Field,
  VisibleCell,
} from '../definition/schema';
import { isNumericField } from '../definition/selectors';
import { type CellResults, roundNumber } from '../formula/functions';
import { type CellValue, FormulaError } from '../formula/values';
import type { FieldValue, FieldValues } from '../records/schema';
import { formatTypedNumber, roundToSignificantDigits } from '../records/typedNumber';
import { validateValue } from '../records/validateValue';
import { type InputTexts, runCalculator } from './calculate';
import { formatInputText } from './inputText';
import { formatCellValue, getNumberKind, getOutputFormat } from './numberFormat';

/** Returns the calculators for which a record of `entityKey` stores every input. */
export function getRecomputableCalculators(
  definition: Definition,
  entityKey: string
): Calculator[] {
  return definition.calculators.filter(
    (calculator) => calculator.linkedEntity === entityKey && isRecomputable(calculator)
  );
}

function isRecomputable({ inputs }: Calculator): boolean {
  return inputs.length > 0 && inputs.every(({ fieldKey }) => fieldKey);
}

/** Returns the keys of the fields that a calculator computes from other fields of the record. */
export function getResultFieldKeys(definition: Definition, entityKey: string): string[] {
  return getRecomputableCalculators(definition, entityKey)
    .flatMap(({ outputs }) => outputs)
    .flatMap(({ fieldKey }) => fieldKey ?? []);
}

/** Returns the calculator input that a field of `entityKey` supplies, if there is one. */
export function findLinkedInput(
  definition: Definition,
  entityKey: string,
  field: Field
): CalculatorInput | undefined {
  const input = getRecomputableCalculators(definition, entityKey)
    .flatMap(({ inputs }) => inputs)
    .find(({ fieldKey }) => fieldKey === field.key);
  return input && applyFieldRules(input, field);
}

/** In a record, the field decides which values are valid, even if it has diverged from the input. */
function applyFieldRules(input: CalculatorInput, field: Field | undefined): CalculatorInput {
  return {
    ...input,
    required: field?.required ?? false,
    options: field?.options ?? input.options,
    min: undefined,
    max: undefined,
  };
}

/**
 * Returns the result fields of each calculator of which `newValues` changes an input. If the record
 * does not store every input, a result that `newValues` does not set is cleared, not left stale.
 */
export function computeResultValues(
  definition: Definition,
  record: { entityKey: string; values: FieldValues },
  newValues: FieldValues
): FieldValues {
  const resultValues: FieldValues = {};
  const fields = findByKey(definition.entityTypes, record.entityKey)?.fields ?? [];
  for (const calculator of definition.calculators) {
    if (calculator.linkedEntity !== record.entityKey) continue;
    const oldTexts = getInputTexts(calculator, record.values);
    const newTexts = getInputTexts(calculator, { ...record.values, ...newValues });
    if (calculator.inputs.every(({ cell }) => oldTexts[cell] === newTexts[cell])) continue;

    if (isRecomputable(calculator)) {
      const inputs = calculator.inputs.map((input) =>
        applyFieldRules(input, findByKey(fields, input.fieldKey))
      );
      const { results } = runCalculator(calculator, newTexts, '.', inputs);
      Object.assign(resultValues, convertToFieldValues(calculator.outputs, results, fields));
    } else {
      const staleOutputs = calculator.outputs.filter(
        ({ fieldKey = '' }) => !(fieldKey in newValues)
      );
      Object.assign(
        resultValues,
        convertToFieldValues(
          staleOutputs,
          null,
          fields.filter(({ required }) => !required)
        )
      );
    }
  }
  return resultValues;
}

function getInputTexts(calculator: Calculator, values: FieldValues): InputTexts {
  return Object.fromEntries(
    calculator.inputs.map(({ cell, fieldKey = '' }) => {
      const value = values[fieldKey] ?? '';
      return [cell, typeof value === 'number' ? formatTypedNumber(value, '.') : String(value)];
    })
  );
}

/** Returns the value of each linked field. A result that its field cannot hold gives `null`. */
export function convertToFieldValues(
  cells: readonly VisibleCell[],
  results: CellResults | null,
  fields: readonly Field[]
): FieldValues {
  const values: FieldValues = {};
  for (const cell of cells) {
    const field = findByKey(fields, cell.fieldKey);
    if (!field) continue;
    const result = results?.get(cell.cell) ?? null;
    const value = result instanceof FormulaError ? null : convertToFieldValue(cell, result, field);
    const typeError = validateValue(
      { type: field.type, options: field.options, required: false },
      value
    );
    values[field.key] = typeError ? null : value;
  }
  return values;
}

/** A field holds what the calculator shows: 10 for 10%, and a result rounded to its decimals. */
function convertToFieldValue(cell: VisibleCell, value: CellValue, field: Field): FieldValue {
  if (value === null || value === '') return null;
  if (field.type === 'checkbox') return value;

  const isOutput = 'expression' in cell;
  if (isNumericField(field) && typeof value === 'number') {
    const shownValue = getNumberKind(cell.numberFormat) === 'percent' ? value * 100 : value;
    return isOutput ? roundNumber(shownValue, cell.decimals) : roundToSignificantDigits(shownValue);
  }
  return isOutput && field.type !== 'date'
    ? formatCellValue(value, getOutputFormat(cell), 'en')
    : formatInputText(cell, value, '.');
}

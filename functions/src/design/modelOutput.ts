import { z } from 'zod';

import { removeDanglingLinks } from '@/domain/definition/edits';
import {
  type Calculator,
  type Definition,
  definitionSchema,
  type EntityType,
  type Field,
} from '@/domain/definition/schema';
import { isNumericField, isTextField } from '@/domain/definition/selectors';
import { buildTransition } from '@/domain/definition/statusEdits';
import { validateDefinition } from '@/domain/definition/validate';
import { type Locale, nameSchema } from '@/domain/identity';
import { MAX_MESSAGE_LENGTH } from '@/domain/limits';

import {
  type ModelCalculator,
  type ModelEntityType,
  type ModelField,
  type ModelOutput,
  modelOutputSchema,
} from './designModel';

const designSchema = z.object({
  definition: definitionSchema,
  projectName: nameSchema.nullable(),
  reply: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
});
export type Design = z.infer<typeof designSchema>;

type DesignResult = { design: Design; errors: null } | { design: null; errors: string[] };

/** Validates the model's output, and adds the imported calculators of `currentDefinition` to it. */
export function parseModelOutput(
  rawOutput: unknown,
  currentDefinition: Definition,
  currencyCode: string
): DesignResult {
  const output = modelOutputSchema.safeParse(rawOutput);
  if (!output.success) return { design: null, errors: describeIssues(output.error) };

  const parsed = designSchema.safeParse({
    ...output.data,
    definition: convertToDefinition(output.data, currencyCode),
  });
  if (!parsed.success) return { design: null, errors: describeIssues(parsed.error) };

  const { entityTypes, calculators } = parsed.data.definition;
  const imported = removeDanglingLinks({
    entityTypes,
    calculators: currentDefinition.calculators.filter(({ isImported }) => isImported),
  });
  const definition = { entityTypes, calculators: [...imported.calculators, ...calculators] };
  const errors = validateDefinition(definition).map(({ message }) => message);
  return errors.length > 0
    ? { design: null, errors }
    : { design: { ...parsed.data, definition }, errors: null };
}

function describeIssues(error: z.ZodError): string[] {
  return error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

export function convertToDefinition(
  {
    entityTypes,
    calculators,
    language,
  }: Pick<ModelOutput, 'entityTypes' | 'calculators' | 'language'>,
  currencyCode: string
): Definition {
  return {
    entityTypes: entityTypes.map((entityType) =>
      convertEntityType(entityType, language, currencyCode)
    ),
    calculators: calculators.map(convertCalculator),
  };
}

function convertEntityType(
  entityType: ModelEntityType,
  language: Locale,
  currencyCode: string
): EntityType {
  return {
    ...entityType,
    label: { [language]: entityType.label },
    icon: entityType.icon ?? undefined,
    fields: entityType.fields.map((field) => convertField(field, currencyCode)),
    transitions: entityType.transitions.map(({ from, to, ownerOnly }) =>
      buildTransition(from, to, { ownerOnly })
    ),
  };
}

function convertField(field: ModelField, defaultCurrencyCode: string): Field {
  const { key, label, type, required } = field;
  return {
    key,
    label,
    type,
    required,
    archived: false,
    ...(type === 'choice' && { options: field.options ?? [] }),
    ...(type === 'currency' && { currencyCode: field.currencyCode ?? defaultCurrencyCode }),
    ...(isNumericField(field) && { min: field.min ?? undefined, max: field.max ?? undefined }),
    ...(isTextField(field) && { sampleValues: field.sampleValues ?? undefined }),
  };
}

function convertCalculator({
  key,
  name,
  linkedEntity,
  inputs,
  outputs,
}: ModelCalculator): Calculator {
  return {
    key,
    name,
    linkedEntity: linkedEntity ?? undefined,
    inputs: inputs.map((input) => ({
      ...input,
      fieldKey: input.fieldKey ?? undefined,
      options: input.type === 'choice' ? (input.options ?? []) : undefined,
      min: input.min ?? undefined,
      max: input.max ?? undefined,
      defaultValue: input.defaultValue ?? undefined,
    })),
    outputs: outputs.map((output) => ({ ...output, fieldKey: output.fieldKey ?? undefined })),
  };
}

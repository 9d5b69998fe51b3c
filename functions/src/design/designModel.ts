import { z } from 'zod';

import { COLOR_NAMES, ENTITY_ICONS, FIELD_TYPES } from '@/domain/definition/schema';
import { localeSchema } from '@/domain/identity';

// Strict structured output requires every property and rejects length keywords. Optional values
// are therefore nullable, and limits are checked after the response by `validateDefinition`.

const fieldSchema = z.strictObject({
  key: z.string(),
  label: z.string(),
  type: z.enum(FIELD_TYPES),
  required: z.boolean(),
  options: z.array(z.string()).nullable(),
  min: z.number().nullable(),
  max: z.number().nullable(),
  currencyCode: z.string().nullable(),
  sampleValues: z.array(z.string()).nullable(),
});

const entityTypeSchema = z.strictObject({
  key: z.string(),
  label: z.string(),
  pluralLabel: z.string(),
  icon: z.enum(ENTITY_ICONS).nullable(),
  titleField: z.string(),
  fields: z.array(fieldSchema),
  statuses: z.array(
    z.strictObject({
      key: z.string(),
      label: z.string(),
      isInitial: z.boolean(),
      isFinal: z.boolean(),
      color: z.enum(COLOR_NAMES),
    })
  ),
  transitions: z.array(
    z.strictObject({ from: z.string(), to: z.string(), ownerOnly: z.boolean() })
  ),
});

const cellShape = { cell: z.string(), label: z.string(), fieldKey: z.string().nullable() };

const calculatorSchema = z.strictObject({
  key: z.string(),
  name: z.string(),
  linkedEntity: z.string().nullable(),
  inputs: z.array(
    z.strictObject({
      ...cellShape,
      type: z.enum(['number', 'choice']),
      required: z.boolean(),
      options: z.array(z.string()).nullable(),
      min: z.number().nullable(),
      max: z.number().nullable(),
      defaultValue: z.number().nullable(),
    })
  ),
  outputs: z.array(z.strictObject({ ...cellShape, expression: z.string(), decimals: z.number() })),
});

export const modelOutputSchema = z.strictObject({
  language: localeSchema,
  projectName: z.string().nullable(),
  entityTypes: z.array(entityTypeSchema),
  calculators: z.array(calculatorSchema),
  reply: z.string(),
});

export type ModelOutput = z.infer<typeof modelOutputSchema>;
export type ModelEntityType = z.infer<typeof entityTypeSchema>;
export type ModelField = z.infer<typeof fieldSchema>;
export type ModelCalculator = z.infer<typeof calculatorSchema>;

/** A definition as the model reads it. */
export interface ModelDesign extends Pick<ModelOutput, 'entityTypes' | 'calculators'> {
  importedCalculators: { key: string; name: string; linkedEntity: string | null }[];
}

/** Everything that reaches the model. It never contains record data. */
export interface DesignRequest {
  message: string;
  currentDesign: ModelDesign | null;
  /** The invalid output of the first attempt, on the retry. */
  rejectedAttempt: { output: unknown; errors: string[] } | null;
}

export interface DesignModel {
  /** Resolves to unvalidated output that should match `modelOutputSchema`. */
  generateDesign: (request: DesignRequest, abortSignal: AbortSignal) => Promise<unknown>;
}

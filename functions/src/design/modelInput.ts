import type { Calculator, Definition, EntityType, Field } from '@/domain/definition/schema';
import {
  getActiveEntityTypes,
  getActiveFields,
  getEntityLabel,
  getEntityPluralLabel,
  getStatusColor,
  isOwnerOnly,
} from '@/domain/definition/selectors';

import type { ModelCalculator, ModelDesign, ModelEntityType, ModelField } from './designModel';

/** Converts a definition to the model's format, without archived items or imported formulas. */
export function convertToModelDesign(definition: Definition): ModelDesign {
  return {
    entityTypes: getActiveEntityTypes(definition).map(convertEntityType),
    calculators: definition.calculators
      .filter(({ isImported }) => !isImported)
      .map(convertCalculator),
    importedCalculators: definition.calculators
      .filter(({ isImported }) => isImported)
      .map(({ key, name, linkedEntity = null }) => ({ key, name, linkedEntity })),
  };
}

function convertEntityType(entityType: EntityType): ModelEntityType {
  return {
    key: entityType.key,
    label: getEntityLabel(entityType),
    pluralLabel: getEntityPluralLabel(entityType),
    icon: entityType.icon ?? null,
    titleField: entityType.titleField,
    fields: getActiveFields(entityType).map(convertField),
    statuses: entityType.statuses.map((status) => ({ ...status, color: getStatusColor(status) })),
    transitions: entityType.transitions.map((transition) => ({
      from: transition.from,
      to: transition.to,
      ownerOnly: isOwnerOnly(transition),
    })),
  };
}

function convertField({ key, label, type, required, ...field }: Field): ModelField {
  const {
    options = null,
    min = null,
    max = null,
    currencyCode = null,
    sampleValues = null,
  } = field;
  return { key, label, type, required, options, min, max, currencyCode, sampleValues };
}

function convertCalculator({
  key,
  name,
  linkedEntity,
  inputs,
  outputs,
}: Calculator): ModelCalculator {
  return {
    key,
    name,
    linkedEntity: linkedEntity ?? null,
    inputs: inputs.map(
      ({
        cell,
        label,
        type,
        required,
        fieldKey = null,
        options = null,
        min = null,
        max = null,
        defaultValue,
      }) => ({
        cell,
        label,
        fieldKey,
        type,
        required,
        options,
        min,
        max,
        defaultValue: typeof defaultValue === 'number' ? defaultValue : null,
      })
    ),
    outputs: outputs.map(({ cell, label, fieldKey = null, expression, decimals }) => ({
      cell,
      label,
      fieldKey,
      expression,
      decimals,
    })),
  };
}

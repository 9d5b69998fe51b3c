import { findByKey, removeByKey, upsertByKey } from '../collections';
import type { Calculator, Definition, EntityType, Field } from './schema';
import { canBeTitleField, getActiveEntityTypes, getActiveFields } from './selectors';

export function upsertEntityType(definition: Definition, entityType: EntityType): Definition {
  return removeDanglingLinks({
    ...definition,
    entityTypes: upsertByKey(definition.entityTypes, entityType),
  });
}

export function removeEntityType(definition: Definition, entityKey: string): Definition {
  return removeDanglingLinks({
    ...definition,
    entityTypes: removeByKey(definition.entityTypes, entityKey),
  });
}

export function removeCalculator(definition: Definition, calculatorKey: string): Definition {
  return { ...definition, calculators: removeByKey(definition.calculators, calculatorKey) };
}

export function renameEntityType(
  entityType: EntityType,
  label: string,
  pluralLabel: string
): EntityType {
  const [language = 'en'] = Object.keys(entityType.label);
  return { ...entityType, label: { [language]: label }, pluralLabel };
}

export function upsertField(entityType: EntityType, field: Field): EntityType {
  return { ...entityType, fields: upsertByKey(entityType.fields, field) };
}

/** Removes a field. If it was the title field, the first eligible field replaces it. */
export function removeField(entityType: EntityType, fieldKey: string): EntityType {
  const result = { ...entityType, fields: removeByKey(entityType.fields, fieldKey) };
  if (entityType.titleField !== fieldKey) return result;
  return { ...result, titleField: getActiveFields(result).find(canBeTitleField)?.key ?? fieldKey };
}

/** Orders the fields as in `fieldKeys`; fields that are not listed come last. */
export function reorderFields(entityType: EntityType, fieldKeys: readonly string[]): EntityType {
  const listedFields = fieldKeys.flatMap((key) => findByKey(entityType.fields, key) ?? []);
  const otherFields = entityType.fields.filter(({ key }) => !fieldKeys.includes(key));
  return { ...entityType, fields: [...listedFields, ...otherFields] };
}

/** Unlinks calculators from the entity types and fields that `definition` no longer has. */
export function removeDanglingLinks(definition: Definition): Definition {
  const entityTypes = getActiveEntityTypes(definition);
  const calculators = definition.calculators.map((calculator): Calculator => {
    const entityType = findByKey(entityTypes, calculator.linkedEntity);
    const fields = entityType ? getActiveFields(entityType) : [];
    const unlinkCell = <Cell extends { fieldKey?: string }>(cell: Cell): Cell =>
      cell.fieldKey && !findByKey(fields, cell.fieldKey) ? { ...cell, fieldKey: undefined } : cell;
    return {
      ...calculator,
      linkedEntity: entityType?.key,
      inputs: calculator.inputs.map(unlinkCell),
      outputs: calculator.outputs.map(unlinkCell),
    };
  });
  return { ...definition, calculators };
}

import type { Definition, EntityType } from '../definition/schema';
import type { FieldValues } from '../records/schema';
import { convertToFieldValues } from './linkedRecord';

/** Returns the defaults of the calculator inputs that are linked to fields of `entityType`. */
export function getDefaultFieldValues(definition: Definition, entityType: EntityType): FieldValues {
  const values: FieldValues = {};
  for (const calculator of definition.calculators) {
    if (calculator.linkedEntity !== entityType.key) continue;
    const inputs = calculator.inputs.filter(({ defaultValue = null }) => defaultValue !== null);
    const defaults = new Map(inputs.map(({ cell, defaultValue = null }) => [cell, defaultValue]));
    Object.assign(values, convertToFieldValues(inputs, defaults, entityType.fields));
  }
  return values;
}

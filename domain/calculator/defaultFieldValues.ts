import type { Definition, EntityType } from '../definition/schema';
import type { FieldValues } from '../records/schema';
import { convertToFieldValues, getRecomputableCalculators } from './linkedRecord';

/** Returns the input defaults of the calculators that compute fields of `entityType`. */
export function getDefaultFieldValues(definition: Definition, entityType: EntityType): FieldValues {
  const values: FieldValues = {};
  for (const calculator of getRecomputableCalculators(definition, entityType.key)) {
    const inputs = calculator.inputs.filter(({ defaultValue = null }) => defaultValue !== null);
    const defaults = new Map(inputs.map(({ cell, defaultValue = null }) => [cell, defaultValue]));
    Object.assign(values, convertToFieldValues(inputs, defaults, entityType.fields));
  }
  return values;
}

import type { Definition, EntityType, Field, FieldType } from '../definition/schema';
import { getActiveFields } from '../definition/selectors';
import { roundNumber } from '../formula/functions';
import type { RecordDocument } from '../records/schema';

const SUMMARY_TYPES: FieldType[] = ['choice', 'date', 'currency', 'text', 'number'];
/** More than any currency has, and few enough to remove the error of a long floating-point sum. */
const TOTAL_DECIMALS = 4;

/**
 * Returns the fields that best describe a record besides its title: the main result of a linked
 * calculator, required amounts, and then the other fields by type.
 */
export function getSummaryFields(definition: Definition, entityType: EntityType): Field[] {
  const mainResultKey = definition.calculators.find(
    ({ linkedEntity }) => linkedEntity === entityType.key
  )?.outputs[0]?.fieldKey;
  const getRank = ({ key, type, required }: Field): number => {
    if (key === mainResultKey) return -2;
    return type === 'currency' && required && !mainResultKey ? -1 : SUMMARY_TYPES.indexOf(type);
  };
  return getActiveFields(entityType)
    .filter(({ key, type }) => key !== entityType.titleField && SUMMARY_TYPES.includes(type))
    .sort((first, second) => getRank(first) - getRank(second));
}

export function sumFieldValues(records: readonly RecordDocument[], fieldKey: string): number {
  return roundNumber(
    records.reduce((total, { values }) => total + Number(values[fieldKey] ?? 0), 0),
    TOTAL_DECIMALS
  );
}

import { addDays } from 'date-fns/addDays';
import { subMinutes } from 'date-fns/subMinutes';

import { getDefaultFieldValues } from '../calculator/defaultFieldValues';
import { computeResultValues } from '../calculator/linkedRecord';
import type { Definition, EntityType, Field } from '../definition/schema';
import {
  getActiveEntityTypes,
  getActiveFields,
  getEntityLabel,
  isTextField,
} from '../definition/selectors';
import { formatDateValue } from './dateValue';
import type { FieldValue, FieldValues, RecordDocument } from './schema';

/** One entry per sample record. */
const SAMPLES = [
  { number: 4, amount: 340, dueInDays: 3, ageInMinutes: 12 },
  { number: 12, amount: 85, dueInDays: 6, ageInMinutes: 130 },
  { number: 2, amount: 1250, dueInDays: 14, ageInMinutes: 1500 },
  { number: 8, amount: 60, dueInDays: -2, ageInMinutes: 4400 },
];
type Sample = (typeof SAMPLES)[number] & { index: number; now: Date; userIds: readonly string[] };

/** Builds the example records that Preview shows for a draft. */
export function buildSampleRecords(
  definition: Definition,
  userIds: readonly string[],
  now: Date
): RecordDocument[] {
  return getActiveEntityTypes(definition).flatMap((entityType) =>
    SAMPLES.map((sample, index) =>
      buildSampleRecord(definition, entityType, { ...sample, index, now, userIds })
    )
  );
}

function buildSampleRecord(
  definition: Definition,
  entityType: EntityType,
  sample: Sample
): RecordDocument {
  const values: FieldValues = {};
  for (const field of getActiveFields(entityType)) {
    const isTextTitle = field.key === entityType.titleField && isTextField(field);
    const numberedTitle = isTextTitle ? `${getEntityLabel(entityType)} ${sample.index + 1}` : null;
    values[field.key] = getSampleValue(field, sample) ?? numberedTitle;
  }
  Object.assign(values, getDefaultFieldValues(definition, entityType));

  const userId = pickByIndex(sample.userIds, sample.index) ?? '';
  const changedAt = subMinutes(sample.now, sample.ageInMinutes).toISOString();
  return {
    id: `${entityType.key}-${sample.index}`,
    entityKey: entityType.key,
    values: {
      ...values,
      ...computeResultValues(definition, { entityKey: entityType.key, values: {} }, values),
    },
    status: pickByIndex(entityType.statuses, sample.index)?.key ?? '',
    createdBy: userId,
    updatedBy: userId,
    createdAt: changedAt,
    updatedAt: changedAt,
    revision: 1,
    sequenceNumber: SAMPLES.length - sample.index,
    deleted: false,
  };
}

function getSampleValue(field: Field, sample: Sample): FieldValue {
  const { min = -Infinity, max = Infinity } = field;
  switch (field.type) {
    case 'text':
    case 'longText':
      return field.sampleValues?.[sample.index] ?? null;
    case 'number':
      return Math.min(Math.max(sample.number, min), max);
    case 'currency':
      return Math.min(Math.max(sample.amount, min), max);
    case 'date':
      return formatDateValue(addDays(sample.now, sample.dueInDays));
    case 'choice':
      return pickByIndex(field.options ?? [], sample.index) ?? null;
    case 'checkbox':
      return sample.index % 2 === 1;
    case 'person':
      return pickByIndex(sample.userIds, sample.index) ?? null;
    case 'photo':
      return null;
  }
}

function pickByIndex<Value>(values: readonly Value[], index: number): Value | undefined {
  return values[index % values.length];
}

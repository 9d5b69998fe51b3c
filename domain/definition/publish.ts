import { findByKey } from '../collections';
import type { StatusCounts } from '../records/statusCounts';
import { createUniqueKey, getFieldPath } from './keys';
import type { Calculator, Definition, EntityType, Field, Status } from './schema';
import { getActiveEntityTypes, getActiveFields, isNumericField, isTextField } from './selectors';

interface PublishedEntityType {
  entityType: EntityType;
  /** Maps each draft field key to its published key. */
  fieldKeys: Map<string, string>;
}

/**
 * Returns the definition that publishing `draft` over `live` produces. Live items that the draft
 * lacks are archived, and a draft item gets a new key if its own is archived or changed its type.
 */
export function buildPublishedDefinition(draft: Definition, live: Definition): Definition {
  const usedKeys: { key: string }[] = [...draft.entityTypes, ...live.entityTypes];
  const publishedByDraftKey = new Map<string, PublishedEntityType>();
  for (const draftType of getActiveEntityTypes(draft)) {
    const isKeyArchived = findByKey(live.entityTypes, draftType.key)?.archived;
    const key = isKeyArchived ? createUniqueKey(draftType.key, usedKeys) : draftType.key;
    usedKeys.push({ key });
    publishedByDraftKey.set(
      draftType.key,
      publishEntityType({ ...draftType, key }, findByKey(live.entityTypes, key))
    );
  }

  const activeTypes = [...publishedByDraftKey.values()].map(({ entityType }) => entityType);
  return {
    entityTypes: [...activeTypes, ...archiveMissingItems(live.entityTypes, activeTypes)],
    calculators: draft.calculators.map((calculator) => {
      const linkedType = publishedByDraftKey.get(calculator.linkedEntity ?? '');
      return linkedType ? relinkCalculator(calculator, linkedType) : calculator;
    }),
  };
}

function publishEntityType(
  draftType: EntityType,
  liveType: EntityType | undefined
): PublishedEntityType {
  const liveFields = liveType?.fields ?? [];
  const fieldKeys = new Map<string, string>();
  const fields: Field[] = [];
  for (const field of getActiveFields(draftType)) {
    const liveField = findByKey(liveFields, field.key);
    const key =
      liveField && !canKeepKey(field, liveField)
        ? createUniqueKey(field.key, [...draftType.fields, ...liveFields, ...fields])
        : field.key;
    fieldKeys.set(field.key, key);
    fields.push({ ...field, key });
  }

  const formerStatuses = [...(liveType?.statuses ?? []), ...(liveType?.archivedStatuses ?? [])];
  const entityType: EntityType = {
    ...draftType,
    titleField: fieldKeys.get(draftType.titleField) ?? draftType.titleField,
    fields: [...fields, ...archiveMissingItems(liveFields, fields)],
    archivedStatuses: formerStatuses.filter(({ key }) => !findByKey(draftType.statuses, key)),
  };
  return { entityType, fieldKeys };
}

function canKeepKey(draftField: Field, liveField: Field): boolean {
  return !liveField.archived && hasCompatibleType(draftField, liveField);
}

/** True if the values stored for one of the fields are valid for the type of the other. */
export function hasCompatibleType(
  first: Pick<Field, 'type'>,
  second: Pick<Field, 'type'>
): boolean {
  const fields = [first, second];
  return first.type === second.type || fields.every(isTextField) || fields.every(isNumericField);
}

function archiveMissingItems<Item extends Field | EntityType>(
  liveItems: Item[],
  activeItems: Item[]
): Item[] {
  return liveItems
    .filter(({ key }) => !findByKey(activeItems, key))
    .map((item) => ({ ...item, archived: true }));
}

function relinkCalculator(
  calculator: Calculator,
  { entityType, fieldKeys }: PublishedEntityType
): Calculator {
  const relinkCell = <Cell extends { fieldKey?: string }>(cell: Cell): Cell =>
    cell.fieldKey ? { ...cell, fieldKey: fieldKeys.get(cell.fieldKey) } : cell;
  return {
    ...calculator,
    linkedEntity: entityType.key,
    inputs: calculator.inputs.map(relinkCell),
    outputs: calculator.outputs.map(relinkCell),
  };
}

export interface BlockingStatus {
  entityType: EntityType;
  status: Status;
  recordCount: number;
}

/** Returns the statuses that `published` removes although records are still in them. */
export function findBlockingStatuses(
  published: Definition,
  statusCounts: StatusCounts
): BlockingStatus[] {
  return getActiveEntityTypes(published).flatMap((entityType) =>
    (entityType.archivedStatuses ?? [])
      .map((status) => ({
        entityType,
        status,
        recordCount: statusCounts[entityType.key]?.[status.key] ?? 0,
      }))
      .filter(({ recordCount }) => recordCount > 0)
  );
}

interface DataUsage {
  populatedFields: string[];
  statusCounts: StatusCounts;
}

export function hasFieldEverHeldData(
  usage: DataUsage,
  entityKey: string,
  fieldKey: string
): boolean {
  return usage.populatedFields.includes(getFieldPath(entityKey, fieldKey));
}

export function hasEntityEverHeldData(usage: DataUsage, entityKey: string): boolean {
  return entityKey in usage.statusCounts;
}

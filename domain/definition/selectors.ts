import { findByKey } from '../collections';
import type { ColorName, Definition, EntityType, Field, Status, Transition } from './schema';

export function getActiveEntityTypes(definition: Definition): EntityType[] {
  return definition.entityTypes.filter((entityType) => !entityType.archived);
}

export function requireEntityType(definition: Definition, key: string): EntityType {
  const entityType = findByKey(definition.entityTypes, key);
  if (!entityType) throw new Error(`the definition has no entity type "${key}"`);
  return entityType;
}

export function getActiveFields(entityType: EntityType): Field[] {
  return entityType.fields.filter((field) => !field.archived);
}

/** Returns the label in the builder's language, whatever the interface language is. */
export function getEntityLabel(entityType: EntityType): string {
  return Object.values(entityType.label)[0] ?? entityType.key;
}

export function getEntityPluralLabel(entityType: EntityType): string {
  return entityType.pluralLabel ?? getEntityLabel(entityType);
}

export function isNumericField(field: Pick<Field, 'type'>): boolean {
  return field.type === 'number' || field.type === 'currency';
}

export function isTextField(field: Pick<Field, 'type'>): boolean {
  return field.type === 'text' || field.type === 'longText';
}

export function canBeTitleField(field: Pick<Field, 'type'>): boolean {
  return field.type !== 'photo' && field.type !== 'checkbox';
}

export function getInitialStatus(entityType: EntityType): Status {
  const status = entityType.statuses.find(({ isInitial }) => isInitial);
  if (!status) throw new Error(`entity type "${entityType.key}" has no initial status`);
  return status;
}

/** Returns a current or archived status. One from a newer definition is labelled with its key. */
export function getStatus(entityType: EntityType | undefined, key: string): Status {
  return (
    findByKey(entityType?.statuses, key) ??
    findByKey(entityType?.archivedStatuses, key) ?? {
      key,
      label: key,
      isInitial: false,
      isFinal: false,
    }
  );
}

export function getStatusColor(status: Status): ColorName {
  if (status.color) return status.color;
  if (status.isInitial) return 'gray';
  return status.isFinal ? 'green' : 'blue';
}

/** Returns a current or archived field. One from a newer definition is labelled with its key. */
export function getField(entityType: EntityType | undefined, key: string): Field {
  return (
    findByKey(entityType?.fields, key) ?? {
      key,
      label: key,
      type: 'text',
      required: false,
      archived: true,
    }
  );
}

export function findTransition(
  { transitions }: Pick<EntityType, 'transitions'>,
  from: string,
  to: string
): Transition | undefined {
  return transitions.find((transition) => transition.from === from && transition.to === to);
}

export function isOwnerOnly(transition: Transition): boolean {
  return !transition.allowedRoles.includes('editor');
}

/** True if each status leads only to the next one in the list, for every role that can write. */
export function isLinearFlow(entityType: EntityType): boolean {
  const statusKeys = entityType.statuses.map((status) => status.key);
  return entityType.transitions.every(
    (transition) =>
      !isOwnerOnly(transition) &&
      statusKeys.indexOf(transition.to) === statusKeys.indexOf(transition.from) + 1
  );
}

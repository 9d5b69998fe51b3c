import type { EntityType, Status } from '../definition/schema';
import { findTransition, getStatus } from '../definition/selectors';
import type { Role } from '../identity';

export function canWriteRecords(role: Role): role is 'owner' | 'editor' {
  return role !== 'viewer';
}

/** True if `role` may change the values of, or delete, a record that is in `statusKey`. */
export function canEditRecord(entityType: EntityType, statusKey: string, role: Role): boolean {
  return getStatus(entityType, statusKey).isFinal ? role === 'owner' : canWriteRecords(role);
}

export function canMakeTransition(
  entityType: EntityType,
  from: string,
  to: string,
  role: Role
): boolean {
  const allowedRoles = findTransition(entityType, from, to)?.allowedRoles ?? [];
  return canWriteRecords(role) && allowedRoles.includes(role);
}

/** Returns the statuses to which `role` may move a record that is in `statusKey`. */
export function getNextStatuses(entityType: EntityType, statusKey: string, role: Role): Status[] {
  return entityType.statuses.filter(({ key }) =>
    canMakeTransition(entityType, statusKey, key, role)
  );
}

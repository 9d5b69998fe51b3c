import type { EntityType, Field } from '../definition/schema';
import { getActiveFields } from '../definition/selectors';

/** Sort keys that are not field keys. A field key cannot start with an underscore. */
export const SORT_BY_LAST_CHANGE = '_changed';
export const SORT_BY_CREATION = '_created';
export const SORT_BY_STATUS = '_status';

export interface ListOptions {
  searchText: string;
  statusKey: string | null;
  isAssignedToMe: boolean;
  sortKey: string;
  isDescending: boolean;
  /** The currency field that is totalled; `null` selects the first one. */
  totalFieldKey: string | null;
}

export const DEFAULT_LIST_OPTIONS: ListOptions = {
  searchText: '',
  statusKey: null,
  isAssignedToMe: false,
  sortKey: SORT_BY_LAST_CHANGE,
  isDescending: true,
  totalFieldKey: null,
};

/** What sorting and searching need besides the records. */
export interface ListContext {
  entityType: EntityType;
  userId: string;
  locale: string;
  getUserName: (userId: string) => string;
}

export function getSortableFields(entityType: EntityType): Field[] {
  return getActiveFields(entityType).filter(({ type }) => type !== 'photo' && type !== 'longText');
}

export function getFieldsOfType(entityType: EntityType, type: Field['type']): Field[] {
  return getActiveFields(entityType).filter((field) => field.type === type);
}

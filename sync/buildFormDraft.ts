import { getDefaultFieldValues } from '@/domain/calculator/defaultFieldValues';
import type { EntityType } from '@/domain/definition/schema';
import { getActiveFields, getInitialStatus } from '@/domain/definition/selectors';
import { buildFormTexts } from '@/domain/records/formText';
import type { EditBase } from '@/domain/records/outboxItem';
import { getEditBase, type LocalRecord } from '@/domain/records/overlay';
import type { FieldValues } from '@/domain/records/schema';

import type { FormDraft, FormSession } from './formDraft';

interface FormRequest extends Pick<FormSession, 'projectId' | 'version' | 'decimalSeparator'> {
  entityType: EntityType;
  /** The record to edit; omitted for a new one. */
  record?: LocalRecord;
  /** Prefills a new record. */
  values?: FieldValues;
  unsavedChangeId?: string;
  generateId: () => string;
}

export function buildNewRecordBase(entityType: EntityType, recordId: string): EditBase {
  return {
    recordId,
    entityKey: entityType.key,
    isNew: true,
    revision: 0,
    values: {},
    status: getInitialStatus(entityType).key,
  };
}

/** Builds the state with which a record form opens. */
export function buildFormDraft(request: FormRequest): FormDraft {
  const {
    projectId,
    version,
    entityType,
    record,
    decimalSeparator,
    unsavedChangeId = null,
    generateId,
  } = request;
  const base = record ? getEditBase(record) : buildNewRecordBase(entityType, generateId());
  const values =
    record?.values ?? request.values ?? getDefaultFieldValues(version.definition, entityType);
  return {
    session: {
      projectId,
      itemId: generateId(),
      base,
      version: { id: version.id, definition: version.definition },
      decimalSeparator,
      unsavedChangeId,
    },
    content: {
      texts: buildFormTexts(getActiveFields(entityType), values, decimalSeparator),
      status: base.status,
      pickingPhotoKey: null,
    },
  };
}

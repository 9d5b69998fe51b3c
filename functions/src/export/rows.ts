import { findByKey } from '@/domain/collections';
import { hasFieldEverHeldData } from '@/domain/definition/publish';
import type { Definition, EntityType, Field } from '@/domain/definition/schema';
import { getEntityLabel, getField, getStatus } from '@/domain/definition/selectors';
import type { Project } from '@/domain/projects/project';
import type { FieldValue, HistoryDocument, RecordDocument } from '@/domain/records/schema';
import type { ServerText } from '@/locales/serverTexts';

import { interpolateText } from '../core/serverText';
import type { CsvRow } from './csv';
import { getPhotoPath } from './fileNames';

type CsvCell = CsvRow[number];

/** Returns `YYYY-MM-DD HH:MM:SS`, which Excel reads as a date in every locale. */
function formatInstant(instant: string): string {
  return instant.slice(0, 19).replace('T', ' ');
}

/** Converts the records and history of one project to CSV rows with labels and names. */
export class RowFormatter {
  constructor(
    private readonly project: Project,
    private readonly definition: Definition,
    private readonly userNames: Map<string, string>,
    private readonly text: ServerText['export']
  ) {}

  getRecordHeader(entityType: EntityType): CsvRow {
    const { id, status, createdBy, createdAt, updatedBy, updatedAt, archivedField } = this.text;
    const labels = this.getExportedFields(entityType).map(({ label, archived }) =>
      archived ? interpolateText(archivedField, { label }) : label
    );
    return [...labels, status, createdBy, createdAt, updatedBy, updatedAt, id];
  }

  getRecordRow(entityType: EntityType, record: RecordDocument): CsvRow {
    return [
      ...this.getExportedFields(entityType).map((field) =>
        this.formatValue(field, record.values[field.key] ?? null)
      ),
      getStatus(entityType, record.status).label,
      this.getUserName(record.createdBy),
      formatInstant(record.createdAt),
      this.getUserName(record.updatedBy),
      formatInstant(record.updatedAt),
      record.id,
    ];
  }

  getRecordTitle({ entityKey, values }: RecordDocument): CsvCell {
    const entityType = findByKey(this.definition.entityTypes, entityKey);
    const titleField = getField(entityType, entityType?.titleField ?? '');
    return this.formatValue(titleField, values[titleField.key] ?? null);
  }

  getHistoryHeader(): CsvRow {
    const { text } = this;
    return [
      text.receivedAt,
      text.user,
      text.recordType,
      text.record,
      text.change,
      text.field,
      text.oldValue,
      text.newValue,
      text.overwrittenUser,
      text.savedAt,
      text.recordId,
    ];
  }

  getHistoryRows(document: HistoryDocument, recordTitle: CsvCell): CsvRow[] {
    const entityType = findByKey(this.definition.entityTypes, document.entityKey);
    return document.entries.map((entry) => {
      const field = entry.field === null ? null : getField(entityType, entry.field);
      const formatEntryValue = (value: FieldValue): CsvCell => {
        if (field) return this.formatValue(field, value);
        return value === null ? null : getStatus(entityType, String(value)).label;
      };
      return [
        formatInstant(document.at),
        this.getUserName(document.userId),
        entityType ? getEntityLabel(entityType) : document.entityKey,
        recordTitle,
        this.text.kinds[entry.kind],
        field?.label ?? (entry.kind === 'delete' ? null : this.text.status),
        formatEntryValue(entry.oldValue),
        formatEntryValue(entry.newValue),
        entry.overwrittenUserId ? this.getUserName(entry.overwrittenUserId) : null,
        formatInstant(document.savedAt),
        document.recordId,
      ];
    });
  }

  private getExportedFields(entityType: EntityType): Field[] {
    return entityType.fields.filter(
      (field) => !field.archived || hasFieldEverHeldData(this.project, entityType.key, field.key)
    );
  }

  private formatValue(field: Field, value: FieldValue): CsvCell {
    if (field.type === 'checkbox') return value ? this.text.yes : this.text.no;
    if (value === null || typeof value === 'number') return value;
    if (field.type === 'person') return this.getUserName(String(value));
    return field.type === 'photo' ? getPhotoPath(String(value)) : String(value);
  }

  private getUserName(userId: string): string {
    return this.userNames.get(userId) ?? this.text.deletedUser;
  }
}

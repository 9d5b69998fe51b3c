import { useTranslation } from 'react-i18next';

import type { EntityType, Field } from '@/domain/definition/schema';
import { getField, getStatus } from '@/domain/definition/selectors';
import type { FieldValue, HistoryEntry } from '@/domain/records/schema';
import type { People } from '@/hooks/useProject';
import { useFormatter } from '@/hooks/useRuntime';

const MAX_QUOTE_LENGTH = 40;

interface EntryText {
  /** `undefined` for a status change. */
  field: Field | undefined;
  label: string;
  oldText: string;
  newText: string;
}

/** Shortens a value that is quoted inside a sentence or a button. */
export function truncateQuote(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return (
    characters.slice(0, MAX_QUOTE_LENGTH).join('') +
    (characters.length > MAX_QUOTE_LENGTH ? '…' : '')
  );
}

export function useEntryText(
  entry: HistoryEntry,
  entityType: EntityType | undefined,
  people: People
): EntryText {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const field = entry.field === null ? undefined : getField(entityType, entry.field);
  const formatValue = (value: FieldValue): string =>
    field
      ? formatter.formatValue(field, value, people.getUserName) || t('history.empty')
      : getStatus(entityType, String(value)).label;
  return {
    field,
    label: field?.label ?? t('records.status'),
    oldText: formatValue(entry.oldValue),
    newText: formatValue(entry.newValue),
  };
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getField } from '@/domain/definition/selectors';
import type { FieldValues } from '@/domain/records/schema';
import { joinConflictingTexts } from '@/domain/records/timeline';
import type { RestoreValue } from '@/hooks/useRecordChange';

import { Notice, type NoticeAction } from '../common/Notice';
import type { EntryProps } from './EntryRow';
import { truncateQuote, useEntryText } from './useEntryText';

interface ConflictMessageProps extends EntryProps {
  /** The author of the save that holds `entry`. */
  userId: string;
  currentValues: FieldValues | undefined;
  onRestore: RestoreValue | undefined;
}

/** Explains a conflict, or an approval of values that the owner had not seen. Otherwise empty. */
export function ConflictMessage({
  entry,
  entityType,
  people,
  userId,
  currentValues,
  onRestore,
}: ConflictMessageProps): ReactElement {
  const { t } = useTranslation();
  const { field, label, oldText, newText } = useEntryText(entry, entityType, people);
  const { overwrittenUserId, unseenFieldKeys, oldValue } = entry;
  const name = people.getUserName(userId);

  function buildActions(): NoticeAction[] {
    const currentValue = (field && currentValues?.[field.key]) ?? null;
    if (!field || field.archived || !onRestore || currentValue === oldValue) return [];

    const actions = [
      {
        label: t('conflict.useInstead', { value: truncateQuote(oldText) }),
        onPress: () => onRestore(field, oldValue),
      },
    ];
    const joinedText = joinConflictingTexts(currentValue, oldValue);
    if (field.type === 'longText' && currentValue !== null && joinedText !== currentValue) {
      actions.unshift({
        label: t('conflict.keepBoth'),
        onPress: () => onRestore(field, joinedText),
      });
    }
    return actions;
  }

  return (
    <>
      {overwrittenUserId !== undefined && (
        <Notice
          color="amber"
          icon="git-merge-outline"
          title={
            overwrittenUserId === userId
              ? t('conflict.sameUserTitle', { name, field: label })
              : t('conflict.title', {
                  name,
                  otherName: people.getUserName(overwrittenUserId),
                  field: label,
                })
          }
          message={t('conflict.message', { name, value: truncateQuote(newText) })}
          actions={buildActions()}
        />
      )}
      {unseenFieldKeys !== undefined && (
        <Notice
          color="amber"
          icon="eye-off-outline"
          title={t('conflict.unseenTitle', {
            fields: unseenFieldKeys.map((key) => getField(entityType, key).label).join(', '),
          })}
          message={t('conflict.unseenMessage', { name, status: newText })}
        />
      )}
    </>
  );
}

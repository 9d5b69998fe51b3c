import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { RADII, SCREEN_MARGIN } from '@/constants/theme';
import { getResultFieldKeys } from '@/domain/calculator/linkedRecord';
import type { Field } from '@/domain/definition/schema';
import type { FieldValue } from '@/domain/records/schema';
import type { TimelineEvent } from '@/domain/records/timeline';
import { useProject, useReplica } from '@/hooks/useProject';
import { useRestoreValue } from '@/hooks/useRecordChange';
import { useRecord } from '@/hooks/useRecords';
import { useFormatter } from '@/hooks/useRuntime';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { layout } from '../common/layout';
import { SheetModal } from '../common/SheetModal';
import { TextButton } from '../common/TextButton';
import { RecordPhoto } from '../records/RecordPhoto';
import type { EntryProps } from './EntryRow';
import { useEntryText } from './useEntryText';

interface SaveDetailsSheetProps {
  projectId: string;
  event: TimelineEvent;
  onClose: () => void;
}

/** Shows the full values of one save, each of which can be restored as a new save. */
export function SaveDetailsSheet({
  projectId,
  event,
  onClose,
}: SaveDetailsSheetProps): ReactElement {
  const styles = useStyles();
  const { people, liveVersion } = useProject(projectId);
  const entityType = useReplica(projectId).findEntityType(event.entityKey);
  const record = useRecord(projectId, event.recordId);
  const restoreValue = useRestoreValue(projectId, record);
  const title = `${people.getUserName(event.userId)} · ${useFormatter().formatDateTime(event.at, new Date())}`;
  const resultKeys = liveVersion ? getResultFieldKeys(liveVersion.definition, event.entityKey) : [];

  function getRestoreHandler(field: Field, value: FieldValue): (() => void) | undefined {
    const isCurrent = (record?.values[field.key] ?? null) === value;
    if (!restoreValue || isCurrent || field.archived || resultKeys.includes(field.key)) {
      return undefined;
    }
    return () => {
      restoreValue(field, value);
      onClose();
    };
  }

  return (
    <SheetModal isVisible title={title} onClose={onClose} onDone={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        {event.entries
          .filter(({ kind }) => kind === 'update' || kind === 'status')
          .map((entry) => (
            <EntryDetails
              key={entry.field}
              projectId={projectId}
              entry={entry}
              entityType={entityType}
              people={people}
              getRestoreHandler={getRestoreHandler}
            />
          ))}
      </ScrollView>
    </SheetModal>
  );
}

interface EntryDetailsProps extends EntryProps {
  projectId: string;
  getRestoreHandler: (field: Field, value: FieldValue) => (() => void) | undefined;
}

function EntryDetails({
  projectId,
  entry,
  entityType,
  people,
  getRestoreHandler,
}: EntryDetailsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, label, oldText, newText } = useEntryText(entry, entityType, people);

  function renderValue(caption: string, value: FieldValue, text: string): ReactElement {
    const onRestore = field && getRestoreHandler(field, value);
    return (
      <View style={styles.value}>
        <View style={layout.row}>
          <AppText variant="footnote" color="secondary" style={layout.fill}>
            {caption}
          </AppText>
          {onRestore && (
            <TextButton icon="arrow-undo" label={t('common.restore')} onPress={onRestore} />
          )}
        </View>
        {field?.type === 'photo' && value !== null ? (
          <RecordPhoto projectId={projectId} photoId={String(value)} label={label} />
        ) : (
          <AppText selectable variant="callout" color={value === null ? 'secondary' : 'primary'}>
            {text}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <View style={styles.entry}>
      <View style={layout.row}>
        <AppText variant="caption" weight="semibold" style={layout.shrink}>
          {label}
        </AppText>
        {field?.archived && <Badge label={t('history.archived')} color="amber" />}
      </View>
      {entry.oldValue !== null && renderValue(t('history.before'), entry.oldValue, oldText)}
      {renderValue(t('history.after'), entry.newValue, newText)}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  content: { gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
  entry: { gap: 6 },
  value: { gap: 4, padding: 12, borderRadius: RADII.input, backgroundColor: theme.fill },
}));

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SCREEN_MARGIN } from '@/constants/theme';
import type { EntityType, Field } from '@/domain/definition/schema';
import { getStatus } from '@/domain/definition/selectors';
import { getFieldsOfType } from '@/domain/list/options';
import { parseDateValue } from '@/domain/records/dateValue';
import type { LocalRecord } from '@/domain/records/overlay';
import type { People } from '@/hooks/useProject';
import { useRecordTitle } from '@/hooks/useRecords';
import { useFormatter } from '@/hooks/useRuntime';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { StatusChip } from '../common/Badge';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Touchable } from '../common/Touchable';

const MAX_SUMMARY_VALUE_COUNT = 2;

interface RecordRowProps {
  record: LocalRecord;
  entityType: EntityType;
  /** Candidates for the second line, in order of preference. */
  summaryFields: Field[];
  people: People;
  now: Date;
  hasUnsavedChange: boolean;
  onPress: (recordId: string) => void;
}

export const RecordRow = memo(function RecordRow({
  record,
  entityType,
  summaryFields,
  people,
  now,
  hasUnsavedChange,
  onPress,
}: RecordRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const { values } = record;

  function formatSummaryValue(field: Field): string {
    const value = values[field.key];
    if (field.type === 'date') {
      return `${field.label} ${formatter.formatShortDate(parseDateValue(String(value)), now)}`;
    }
    const text = formatter.formatValue(field, value);
    return field.type === 'number' ? `${field.label} ${text}` : text;
  }

  const title = useRecordTitle(entityType, values, people);
  const status = getStatus(entityType, record.status);
  const summary = summaryFields
    .filter(({ key }) => (values[key] ?? null) !== null)
    .slice(0, MAX_SUMMARY_VALUE_COUNT)
    .map(formatSummaryValue)
    .join(' · ');
  const assigneeId = getFieldsOfType(entityType, 'person')
    .map(({ key }) => values[key])
    .find(Boolean);
  const assigneeName = assigneeId ? people.getUserName(String(assigneeId)) : undefined;
  const age = hasUnsavedChange ? t('sync.notSaved') : formatter.formatAge(record.updatedAt, now);
  const markColor = hasUnsavedChange ? 'red' : record.pending && 'amber';
  const spokenParts = [
    title,
    status.label,
    summary,
    assigneeName,
    age,
    record.pending && t('sync.pending'),
  ];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => onPress(record.id)}
      style={styles.row}
    >
      <View style={layout.row}>
        <AppText weight="semibold" numberOfLines={2} style={layout.fill}>
          {title}
        </AppText>
        <View style={layout.tightRow}>
          {markColor && (
            <Icon
              name={hasUnsavedChange ? 'alert-circle' : 'time-outline'}
              size={15}
              color={markColor}
            />
          )}
          <AppText variant="footnote" color={markColor ?? 'secondary'}>
            {age}
          </AppText>
        </View>
      </View>
      <View style={layout.row}>
        <StatusChip status={status} />
        <AppText variant="caption" color="secondary" numberOfLines={1} style={layout.fill}>
          {summary}
        </AppText>
        {assigneeName !== undefined && <Avatar name={assigneeName} />}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((theme) => ({
  row: {
    gap: 6,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderBottomColor: theme.border,
  },
}));

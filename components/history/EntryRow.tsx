import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EntityType } from '@/domain/definition/schema';
import { getStatus } from '@/domain/definition/selectors';
import type { HistoryEntry } from '@/domain/records/schema';
import type { People } from '@/hooks/useProject';

import { AppText } from '../common/AppText';
import { StatusChip } from '../common/Badge';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { useEntryText } from './useEntryText';

export interface EntryProps {
  entry: HistoryEntry;
  entityType: EntityType | undefined;
  people: People;
}

/** One changed field or status: its label, the old value and the new value. */
export function EntryRow({ entry, entityType, people }: EntryProps): ReactElement {
  const { field, label, oldText, newText } = useEntryText(entry, entityType, people);
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="secondary" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.values}>
        {field ? (
          <AppText
            variant="caption"
            color="secondary"
            numberOfLines={3}
            style={[layout.shrink, entry.oldValue !== null && styles.replaced]}
          >
            {oldText}
          </AppText>
        ) : (
          <StatusChip status={getStatus(entityType, String(entry.oldValue))} />
        )}
        <Icon name="arrow-forward" size={13} />
        {field ? (
          <AppText variant="caption" weight="medium" numberOfLines={4} style={layout.shrink}>
            {newText}
          </AppText>
        ) : (
          <StatusChip status={getStatus(entityType, String(entry.newValue))} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  label: { width: '28%', paddingVertical: 2 },
  values: {
    flex: 1,
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    alignSelf: 'flex-start',
    columnGap: 6,
    rowGap: 2,
  },
  replaced: { textDecorationLine: 'line-through' },
});

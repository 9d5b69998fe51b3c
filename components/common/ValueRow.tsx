import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { layout } from './layout';

export const EMPTY_VALUE_TEXT = '—';

interface ValueRowProps {
  label: string;
  value: string;
  /** Shown before the value. */
  adornment?: ReactNode;
  error?: string;
}

/** A read-only label and value. A long value wraps to its own line. */
export function ValueRow({ label, value, adornment, error }: ValueRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText variant="callout" color="secondary" style={layout.shrink}>
        {label}
      </AppText>
      <View style={styles.value}>
        {adornment}
        <AppText
          selectable
          variant="callout"
          weight="medium"
          color={value ? 'primary' : 'secondary'}
          style={layout.shrink}
        >
          {value || EMPTY_VALUE_TEXT}
        </AppText>
      </View>
      {error !== undefined && (
        <AppText variant="footnote" color="red" style={styles.error}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 16,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  value: { minHeight: 24, flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  error: { width: '100%' },
});

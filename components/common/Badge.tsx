import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import type { ColorName, Status } from '@/domain/definition/schema';
import { getStatusColor } from '@/domain/definition/selectors';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { layout } from './layout';

interface BadgeProps {
  label: string;
  color: ColorName;
  hasDot?: boolean;
}

export function Badge({ label, color, hasDot }: BadgeProps): ReactElement {
  const { text, tint } = useTheme().palette[color];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: text }]} />}
      <AppText
        variant="footnote"
        weight="semibold"
        color={color}
        numberOfLines={1}
        style={layout.shrink}
      >
        {label}
      </AppText>
    </View>
  );
}

export function StatusChip({ status }: { status: Status }): ReactElement {
  return <Badge label={status.label} color={getStatusColor(status)} hasDot />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
});

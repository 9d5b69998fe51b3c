import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SheetCell } from '@/domain/import/sheet';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { layout } from '../common/layout';

interface CellHeadingProps {
  cell: SheetCell;
  isBlocking?: boolean;
  children: ReactNode;
}

/** A cell's address and label, with `children` as a second line. */
export function CellHeading({ cell, isBlocking, children }: CellHeadingProps): ReactElement {
  const color = isBlocking ? 'red' : 'gray';
  const backgroundColor = useTheme().palette[color].tint;
  return (
    <View style={layout.wideRow}>
      <View style={[styles.address, { backgroundColor }]}>
        <AppText variant="footnote" weight="semibold" color={color}>
          {cell.cell}
        </AppText>
      </View>
      <View style={layout.fill}>
        <AppText variant="callout" weight="semibold" color={isBlocking ? 'red' : 'primary'}>
          {cell.label}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  address: { minWidth: 36, alignItems: 'center', padding: 5, borderRadius: 8 },
});

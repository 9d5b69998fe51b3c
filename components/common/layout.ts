import { StyleSheet } from 'react-native';

/** Flex styles that many components need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  wideRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  wrappingRow: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: 8,
    rowGap: 6,
  },
  stack: { gap: 8 },
  wideStack: { gap: 12 },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import type { SelectionProps } from './selection';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value> & { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="footnote"
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? 'primary' : 'secondary'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  control: { flexDirection: 'row', flexShrink: 1, paddingHorizontal: 2 },
  track: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: 10,
    backgroundColor: theme.fill,
  },
  touchTarget: {
    minWidth: TOUCH_TARGET_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: 7,
  },
  segment: { paddingHorizontal: 9, paddingVertical: 6, borderRadius: 8 },
  selectedSegment: { backgroundColor: theme.isDark ? theme.inputBorder : theme.surface },
}));

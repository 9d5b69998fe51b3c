import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import type { SelectionProps } from './selection';
import { Touchable } from './Touchable';

export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.tab}
            >
              <AppText
                variant="callout"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'blue' : 'secondary'}
              >
                {option.label}
              </AppText>
              {isSelected && <View style={styles.indicator} />}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: theme.border, backgroundColor: theme.surface },
  content: { paddingHorizontal: 4 },
  tab: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: 12 },
  indicator: {
    position: 'absolute',
    left: 12,
    right: 12,
    bottom: 0,
    height: 2,
    backgroundColor: theme.palette.blue.text,
  },
}));

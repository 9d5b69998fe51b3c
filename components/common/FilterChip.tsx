import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function FilterChip({
  label,
  isSelected,
  onPress,
  role = 'radio',
}: FilterChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={styles.touchTarget}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText variant="footnote" weight="medium" color={isSelected ? 'inverse' : 'primary'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  touchTarget: { paddingVertical: 6, paddingHorizontal: 3 },
  chip: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: theme.border,
    borderRadius: RADII.pill,
  },
  selectedChip: { borderColor: theme.text, backgroundColor: theme.text },
}));

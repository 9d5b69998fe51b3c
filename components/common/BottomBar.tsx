import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconName } from '@/constants/icons';
import { SCREEN_MARGIN } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText, type TextColor } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';

export interface BarHint {
  text: string;
  icon?: IconName;
  color?: TextColor;
}

interface BottomBarProps {
  /** Explains the action below it, or why it is disabled. */
  hint?: BarHint;
  isTransparent?: boolean;
  children?: ReactNode;
}

/** Holds a screen's primary action within thumb reach, above the home indicator. */
export function BottomBar({ hint, isTransparent, children }: BottomBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.bar, !isTransparent && styles.opaque, { paddingBottom: insets.bottom + 12 }]}
    >
      {hint && (
        <View aria-live="polite" style={styles.hint}>
          {hint.icon && <Icon name={hint.icon} size={16} color={hint.color} />}
          <AppText
            variant="footnote"
            color={hint.color ?? 'secondary'}
            align={hint.icon ? undefined : 'center'}
            style={layout.shrink}
          >
            {hint.text}
          </AppText>
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bar: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
  opaque: { borderTopWidth: 1, borderTopColor: theme.border, backgroundColor: theme.surface },
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
}));

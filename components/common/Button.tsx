import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { CONTROL_HEIGHT, RADII, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { AppText, resolveTextColor, type TextColor } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain' | 'plainDestructive';

const CONTENT_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'onAccent',
  secondary: 'blue',
  destructive: 'red',
  plain: 'blue',
  plainDestructive: 'red',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const color = isDisabled ? 'secondary' : CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[isDisabled ? 'disabled' : variant],
        isCompact && styles.compact,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={resolveTextColor(theme, color)} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText
        variant={isCompact ? 'callout' : 'body'}
        weight="semibold"
        color={color}
        align="center"
        style={layout.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADII.button,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 14, borderRadius: RADII.input },
  primary: { backgroundColor: theme.accent },
  secondary: { backgroundColor: theme.palette.blue.tint },
  destructive: { backgroundColor: theme.palette.red.tint },
  plain: {},
  plainDestructive: {},
  disabled: { backgroundColor: theme.fill },
}));

import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { TOUCH_TARGET_SIZE } from '@/constants/theme';

import { AppText, type AppTextProps } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

interface TextButtonProps extends Pick<AppTextProps, 'variant' | 'color'> {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isUnderlined?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An inline action. It takes the height of its text, and its touch target extends beyond that. */
export function TextButton({
  label,
  onPress,
  icon,
  variant = 'caption',
  color = 'blue',
  isUnderlined,
  style,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[layout.tightRow, styles.button, style]}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText
        variant={variant}
        weight="semibold"
        color={color}
        style={[layout.shrink, isUnderlined && styles.underlined]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: -12,
    marginHorizontal: -8,
    paddingVertical: 12,
    paddingHorizontal: 8,
  },
  underlined: { textDecorationLine: 'underline' },
});

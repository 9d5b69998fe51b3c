import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { layout } from '../common/layout';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

interface SwitchFieldProps extends FieldFrameProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchField({
  label,
  isRequired,
  hint,
  error,
  value,
  onChange,
  isDisabled,
}: SwitchFieldProps): ReactElement {
  const theme = useTheme();
  return (
    <FieldFrame error={error}>
      <View style={[layout.wideRow, styles.row]}>
        <View style={layout.fill}>
          <AppText weight="medium">{isRequired ? `${label} *` : label}</AppText>
          {hint !== undefined && (
            <AppText variant="footnote" color="secondary">
              {hint}
            </AppText>
          )}
        </View>
        <Switch
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ true: theme.accent, false: theme.inputBorder }}
          thumbColor={theme.onAccent}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH_TARGET_SIZE } });

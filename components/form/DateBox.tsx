import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/useRuntime';
import type { DateInputProps } from '@/stores/runtime';

import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { ValueBox } from './ValueBox';

interface DateBoxProps extends DateInputProps {
  onPress: () => void;
  children?: ReactNode;
}

/** Shows a date with a button that clears it. `onPress` opens a picker. */
export function DateBox({
  label,
  value,
  isInvalid,
  onChange,
  onPress,
  children,
}: DateBoxProps): ReactElement {
  const { t } = useTranslation();
  const text = useFormatter().formatValue({ type: 'date' }, value || null) || t('form.chooseDate');
  return (
    <View style={styles.container}>
      {children}
      <Touchable aria-label={label} aria-valuetext={text} onPress={onPress}>
        <ValueBox
          text={text}
          icon="calendar-outline"
          isPlaceholder={value === ''}
          isInvalid={isInvalid}
        />
      </Touchable>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('form.clear', { label })}
          color="secondary"
          size={18}
          onPress={() => onChange('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  clearButton: { position: 'absolute', right: 40 },
});

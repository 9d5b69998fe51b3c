import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { FONT_FAMILIES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import type { SelectionProps } from '../common/selection';
import { SheetModal } from '../common/SheetModal';
import { Touchable } from '../common/Touchable';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { ValueBox } from './ValueBox';

type SelectFieldProps<Value extends string> = SelectionProps<Value> &
  FieldFrameProps & { label: string; isLabelHidden?: boolean };

/** A field that opens the platform's picker. An option with the value `''` is shown as a placeholder. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  isLabelHidden,
  ...frameProps
}: SelectFieldProps<Value>): ReactElement {
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { label, error } = frameProps;
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';

  const valueBox = (
    <ValueBox
      text={selectedLabel}
      icon="chevron-down"
      isPlaceholder={value === ''}
      isInvalid={error !== undefined}
    />
  );
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(newValue) => onChange(newValue)}
      itemStyle={{ color: theme.text, fontFamily: FONT_FAMILIES.regular }}
      style={Platform.OS !== 'ios' && styles.invisibleOverlay}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  // The iOS picker is an inline wheel that needs a sheet; Android's opens its own dialog on touch.
  return (
    <FieldFrame {...frameProps} label={isLabelHidden ? undefined : label}>
      {Platform.OS === 'ios' ? (
        <>
          <Touchable aria-label={label} aria-valuetext={selectedLabel} onPress={openPicker}>
            {valueBox}
          </Touchable>
          <SheetModal
            isVisible={isOpen}
            title={label}
            onClose={() => setIsOpen(false)}
            onDone={() => setIsOpen(false)}
          >
            {picker}
          </SheetModal>
        </>
      ) : (
        <View>
          <View aria-hidden>{valueBox}</View>
          {picker}
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is exactly 0.
  invisibleOverlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.002 },
});

import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../common/AppText';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { useInputStyles } from './inputStyles';

export interface TextFieldProps extends FieldFrameProps, Omit<BareTextInputProps, 'onBlur'> {
  label: string;
  /** A unit that is shown before or after the text. */
  prefix?: string;
  suffix?: string;
  trailing?: ReactNode;
  onBlur?: () => void;
}

export function TextField({
  label,
  isRequired,
  labelAction,
  hint,
  error,
  prefix,
  suffix,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      isRequired={isRequired}
      labelAction={labelAction}
      hint={hint}
      error={error}
    >
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focused,
          error !== undefined && inputStyles.invalid,
        ]}
      >
        {prefix ? <AppText color="secondary">{prefix}</AppText> : null}
        <BareTextInput
          aria-label={label}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={inputProps.multiline ? styles.multiline : styles.singleLine}
        />
        {suffix ? <AppText color="secondary">{suffix}</AppText> : null}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  singleLine: { alignSelf: 'stretch' },
  multiline: { minHeight: 112, maxHeight: 220, textAlignVertical: 'top' },
});

import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_NAME_LENGTH } from '@/domain/limits';

import { IconButton } from '../common/IconButton';
import { ControlledTextField, type ControlledTextFieldProps } from './ControlledTextField';

export function EmailField<Values extends FieldValues, Output>(
  props: ControlledTextFieldProps<Values, Output>
): ReactElement {
  const { t } = useTranslation();
  return (
    <ControlledTextField
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      invalidMessage={t('auth.invalidEmail')}
      {...props}
    />
  );
}

export function NameField<Values extends FieldValues, Output>(
  props: ControlledTextFieldProps<Values, Output>
): ReactElement {
  const { t } = useTranslation();
  return (
    <ControlledTextField
      invalidMessage={t('common.invalidName', { limit: MAX_NAME_LENGTH })}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: ControlledTextFieldProps<Values, Output>
): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const visibilityButton = (
    <IconButton
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
      color="secondary"
      size={22}
      onPress={() => setIsVisible(!isVisible)}
      style={styles.visibilityButton}
    />
  );
  return (
    <ControlledTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={visibilityButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ visibilityButton: { marginRight: -12 } });

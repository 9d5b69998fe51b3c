import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { useInputStyles } from './inputStyles';

interface ValueBoxProps {
  text: string;
  icon: IconName;
  isPlaceholder?: boolean;
  isInvalid?: boolean;
  isReadOnly?: boolean;
}

/** Looks like a text input, and shows a value that is chosen or calculated. */
export function ValueBox({
  text,
  icon,
  isPlaceholder,
  isInvalid,
  isReadOnly,
}: ValueBoxProps): ReactElement {
  const inputStyles = useInputStyles();
  return (
    <View
      style={[
        inputStyles.box,
        isInvalid && inputStyles.invalid,
        isReadOnly && inputStyles.readOnly,
      ]}
    >
      <AppText color={isPlaceholder ? 'secondary' : 'primary'} style={styles.text}>
        {text}
      </AppText>
      <Icon name={icon} />
    </View>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, paddingVertical: 12 } });

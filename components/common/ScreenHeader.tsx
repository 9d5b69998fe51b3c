import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A native header has a fixed height, so its text can grow only a little. */
const MAX_HEADER_FONT_SCALE = 1.15;
/** A native header does not shrink a custom title, so room is left for the buttons on each side. */
const HEADER_BUTTONS_WIDTH = 180;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  left?: ReactNode;
  right?: ReactNode;
}

/** Configures the native stack's header for the screen that renders it. */
export function ScreenHeader({ title, subtitle, left, right }: ScreenHeaderProps): null {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    const options: NativeStackNavigationOptions = {
      title,
      headerTitle: subtitle
        ? () => <TitleWithSubtitle title={title} subtitle={subtitle} />
        : undefined,
      headerLeft: left ? () => left : undefined,
      headerRight: right ? () => <View style={styles.actions}>{right}</View> : undefined,
    };
    navigation.setOptions(options);
  }, [navigation, title, subtitle, left, right]);
  return null;
}

function TitleWithSubtitle({ title, subtitle }: ScreenHeaderProps): ReactElement {
  const maxWidth = useWindowDimensions().width - HEADER_BUTTONS_WIDTH;
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE,
    align: 'center',
  } as const;
  return (
    <View style={{ maxWidth }}>
      <AppText {...textProps} role="heading" variant="headline">
        {title}
      </AppText>
      <AppText {...textProps} variant="footnote" color="secondary">
        {subtitle}
      </AppText>
    </View>
  );
}

interface HeaderButtonProps {
  label: string;
  onPress: () => void;
  isProminent?: boolean;
}

export function HeaderButton({ label, onPress, isProminent }: HeaderButtonProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <AppText
        color="blue"
        weight={isProminent ? 'semibold' : 'regular'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
  button: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: 12 },
});

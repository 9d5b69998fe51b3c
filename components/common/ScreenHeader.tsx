import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { TOUCH_TARGET_SIZE } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

/** A native header has a fixed height, so its text can grow only a little. */
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.15, align: 'center' } as const;
const HEADER_MARGIN = 12;
const MAX_BUTTON_WIDTH_FRACTION = 0.25;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A screen has custom buttons on one side at most. */
  left?: ReactNode;
  right?: ReactNode;
}

/** Configures the native stack's header for the screen that renders it. */
export function ScreenHeader({ title, subtitle, left, right }: ScreenHeaderProps): null {
  const navigation = useNavigation();
  const [buttonsWidth, setButtonsWidth] = useState(TOUCH_TARGET_SIZE);
  // A native header does not shrink a custom title to make room for its buttons.
  const maxWidth = useWindowDimensions().width - 2 * (buttonsWidth + HEADER_MARGIN);

  useLayoutEffect(() => {
    const renderButtons = (buttons: ReactNode): ReactElement => (
      <View
        onLayout={({ nativeEvent }) =>
          setButtonsWidth(Math.max(nativeEvent.layout.width, TOUCH_TARGET_SIZE))
        }
        style={styles.buttons}
      >
        {buttons}
      </View>
    );
    const options: NativeStackNavigationOptions = {
      title,
      headerTitle: () => (
        <View style={{ maxWidth }}>
          <AppText {...TEXT_PROPS} role="heading" variant="headline">
            {title}
          </AppText>
          {subtitle ? (
            <AppText {...TEXT_PROPS} variant="footnote" color="secondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
      ),
      headerLeft: left ? () => renderButtons(left) : undefined,
      headerRight: right ? () => renderButtons(right) : undefined,
    };
    navigation.setOptions(options);
  }, [navigation, title, subtitle, left, right, maxWidth]);
  return null;
}

interface HeaderButtonProps {
  label: string;
  /** Replaces a label that would leave too little room for the title. */
  icon: IconName;
  onPress: () => void;
  isProminent?: boolean;
}

export function HeaderButton({
  label,
  icon,
  onPress,
  isProminent,
}: HeaderButtonProps): ReactElement {
  const maxWidth = useWindowDimensions().width * MAX_BUTTON_WIDTH_FRACTION;
  const [labelWidth, setLabelWidth] = useState(0);
  if (labelWidth > maxWidth) return <IconButton icon={icon} label={label} onPress={onPress} />;
  return (
    <Touchable
      onPress={() => onPress()}
      onLayout={({ nativeEvent }) => setLabelWidth(nativeEvent.layout.width)}
      style={styles.button}
    >
      <AppText {...TEXT_PROPS} color="blue" weight={isProminent ? 'semibold' : 'regular'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center' },
  button: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: 12 },
});

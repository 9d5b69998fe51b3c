import { type ReactElement, type ReactNode, useState } from 'react';
import { type RefreshControlProps, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

/** Space kept below the focused input, so that its error message is visible too. */
const FOCUSED_INPUT_MARGIN = 48;

interface ScreenProps {
  /** `grouped` is the grey behind cards. */
  background?: 'grouped' | 'surface';
  children: ReactNode;
}

export function Screen({ background = 'grouped', children }: ScreenProps): ReactElement {
  return <View style={useStyles()[background]}>{children}</View>;
}

interface ScrollScreenProps extends ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** A `BottomBar`, which stays above the keyboard. */
  footer?: ReactNode;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** A scrolling screen that keeps the focused input and the footer clear of the keyboard. */
export function ScrollScreen({
  background,
  header,
  footer,
  refreshControl,
  children,
}: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen background={background}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={Math.max(footerHeight - insets.bottom, 0) + FOCUSED_INPUT_MARGIN}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SCREEN_MARGIN + (footer ? 0 : insets.bottom) },
        ]}
      >
        <View style={styles.children}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </Screen>
  );
}

const useStyles = createThemedStyles((theme) => ({
  grouped: { flex: 1, backgroundColor: theme.background },
  surface: { flex: 1, backgroundColor: theme.surface },
  content: { flexGrow: 1, padding: SCREEN_MARGIN },
  children: { flexGrow: 1, gap: 14 },
}));

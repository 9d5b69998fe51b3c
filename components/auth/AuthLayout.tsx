import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../common/AppText';
import { layout } from '../common/layout';
import { Logo } from '../common/Logo';
import { ScrollScreen } from '../common/Screen';

interface AuthLayoutProps {
  title: string;
  message: string;
  /** Replaces the logo. */
  icon?: ReactNode;
  /** False on a screen without a navigation header, which must clear the status bar itself. */
  hasHeader?: boolean;
  children: ReactNode;
}

export function AuthLayout({
  title,
  message,
  icon = <Logo />,
  hasHeader = true,
  children,
}: AuthLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollScreen
      background="surface"
      header={!hasHeader && <View style={{ height: insets.top }} />}
    >
      <View style={[styles.content, !hasHeader && styles.topMargin]}>
        {icon}
        <View style={[layout.stack, styles.introduction]}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="secondary">{message}</AppText>
        </View>
        {children}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 16, paddingHorizontal: 8 },
  topMargin: { paddingTop: 40 },
  introduction: { marginVertical: 8 },
});

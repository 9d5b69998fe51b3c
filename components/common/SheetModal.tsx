import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, TRANSITION_MS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { layout } from './layout';
import { TextButton } from './TextButton';

interface SheetModalProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Replaces the Cancel button with Done. */
  onDone?: () => void;
  /** Called on iOS when the closing animation has ended. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** A short panel at the bottom of the screen. The backdrop and Android's back button close it. */
export function SheetModal({
  isVisible,
  title,
  onClose,
  onDone,
  onDismiss,
  children,
}: SheetModalProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isVisible}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <View style={styles.backdrop}>
        <Pressable accessible={false} focusable={false} onPress={onClose} style={layout.fill} />
        <Animated.View
          entering={SlideInDown.duration(TRANSITION_MS)}
          style={[styles.panel, { paddingBottom: insets.bottom + 12 }]}
        >
          <View style={[layout.wideRow, styles.header]}>
            <AppText role="heading" variant="headline" numberOfLines={2} style={layout.fill}>
              {title}
            </AppText>
            <TextButton
              variant="body"
              label={t(onDone ? 'common.done' : 'common.cancel')}
              onPress={onDone ?? onClose}
            />
          </View>
          {children}
        </Animated.View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((theme) => ({
  backdrop: { flex: 1, backgroundColor: theme.scrim },
  panel: {
    maxHeight: '80%',
    borderTopLeftRadius: 22,
    borderTopRightRadius: 22,
    backgroundColor: theme.surface,
  },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 20, paddingBottom: 12 },
}));

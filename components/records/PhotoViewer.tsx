import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { IconButton } from '../common/IconButton';
import { layout } from '../common/layout';

const MAX_ZOOM_SCALE = 5;

interface PhotoViewerProps {
  uri: string;
  label: string;
  onClose: () => void;
}

/** Shows a photo full screen, with pinch to zoom. */
export function PhotoViewer({ uri, label, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinchGesture = Gesture.Pinch().onChange(({ scaleChange }) =>
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_ZOOM_SCALE))
  );
  const panGesture = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(() => {
      if (scale.get() > 1) return;
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.viewer}>
        <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture)}>
          <Animated.View style={[layout.fill, zoomStyle]}>
            <Image
              source={{ uri }}
              alt={label}
              cachePolicy="memory"
              contentFit="contain"
              style={layout.fill}
            />
          </Animated.View>
        </GestureDetector>
        <IconButton
          icon="close"
          label={t('common.close')}
          color="onAccent"
          onPress={onClose}
          style={[styles.closeButton, { top: insets.top + 8 }]}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((theme) => ({
  viewer: { flex: 1, backgroundColor: theme.photoBackdrop },
  closeButton: {
    position: 'absolute',
    right: 12,
    borderRadius: RADII.pill,
    backgroundColor: theme.scrim,
  },
}));

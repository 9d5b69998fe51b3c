import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import type { IconName } from '@/constants/icons';
import { RADII, SCREEN_MARGIN, TOUCH_TARGET_SIZE, TRANSITION_MS } from '@/constants/theme';
import type { ColorName } from '@/domain/definition/schema';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { ProgressBar } from './ProgressBar';
import { Touchable } from './Touchable';

export interface BannerContent {
  color: ColorName;
  icon: IconName;
  title: string;
  detail?: string;
  progress?: number;
}

interface BannerProps extends BannerContent {
  /** Set when the banner sits among cards rather than from edge to edge. */
  isRounded?: boolean;
  onPress?: () => void;
}

export function Banner({
  color,
  icon,
  title,
  detail,
  progress,
  isRounded,
  onPress,
}: BannerProps): ReactElement {
  useAnnouncement(title);
  const backgroundColor = useTheme().palette[color].tint;
  return (
    <Animated.View
      entering={FadeInUp.duration(TRANSITION_MS)}
      style={[{ backgroundColor }, isRounded && styles.rounded]}
    >
      <Touchable
        role={onPress ? 'button' : 'status'}
        aria-live="polite"
        disabled={!onPress}
        onPress={onPress}
        style={[layout.row, styles.content]}
      >
        <Icon name={icon} size={18} color={color} />
        <AppText variant="caption" color={color} style={layout.fill}>
          <AppText variant="caption" weight="semibold" color={color}>
            {title}
          </AppText>
          {detail !== undefined && ` ${detail}`}
        </AppText>
        {onPress && <Icon name="chevron-forward" size={16} color={color} />}
      </Touchable>
      {progress !== undefined && <ProgressBar progress={progress} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: RADII.input, overflow: 'hidden' },
  content: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});

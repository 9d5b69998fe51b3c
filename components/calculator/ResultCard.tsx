import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SCREEN_MARGIN } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { layout } from '../common/layout';
import { EMPTY_VALUE_TEXT } from '../common/ValueRow';

/** A longer result would not fit on one line in the largest type. */
const MAX_DISPLAY_LENGTH = 12;

export interface ResultText {
  cell: string;
  label: string;
  /** `''` if there is no result. */
  value: string;
  error?: string;
}

interface ResultCardProps {
  mainResult: ResultText;
  otherResults: ResultText[];
  /** Says why there are no results. */
  message: string | undefined;
}

export function ResultCard({
  mainResult,
  otherResults,
  message = mainResult.error,
}: ResultCardProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(message ?? `${mainResult.label} ${mainResult.value}`);
  return (
    <View role="summary" accessible aria-live="polite" style={styles.card}>
      <AppText variant="caption" weight="medium" color="onAccent" numberOfLines={2}>
        {mainResult.label}
      </AppText>
      <AppText
        selectable
        variant={mainResult.value.length > MAX_DISPLAY_LENGTH ? 'heading' : 'display'}
        color="onAccent"
        numberOfLines={3}
        maxFontSizeMultiplier={1.3}
      >
        {mainResult.value || EMPTY_VALUE_TEXT}
      </AppText>
      {message !== undefined && (
        <AppText variant="caption" color="onAccent">
          {message}
        </AppText>
      )}
      {otherResults.length > 0 && <View style={styles.divider} />}
      {otherResults.map(({ cell, label, value }) => (
        <View key={cell} style={layout.wideRow}>
          <AppText variant="callout" color="onAccent" numberOfLines={1} style={layout.fill}>
            {label}
          </AppText>
          <AppText variant="callout" weight="semibold" color="onAccent">
            {value || EMPTY_VALUE_TEXT}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** True if `result` is short enough for a line of the card. */
export function fitsInResultCard({ value, error }: ResultText): boolean {
  return error === undefined && value.length <= MAX_DISPLAY_LENGTH * 1.5;
}

const useStyles = createThemedStyles((theme) => ({
  card: {
    gap: 2,
    marginHorizontal: SCREEN_MARGIN,
    marginTop: SCREEN_MARGIN,
    paddingHorizontal: 18,
    paddingVertical: 16,
    borderRadius: RADII.card,
    backgroundColor: theme.accent,
  },
  divider: { height: 1, marginVertical: 8, backgroundColor: theme.onAccent, opacity: 0.3 },
}));

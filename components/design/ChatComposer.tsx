import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { MAX_MESSAGE_LENGTH } from '@/domain/limits';
import { useFormatter } from '@/hooks/useRuntime';
import { createThemedStyles } from '@/hooks/useTheme';

import { type BarHint, BottomBar } from '../common/BottomBar';
import { IconButton } from '../common/IconButton';
import { BareTextInput } from '../form/BareTextInput';

interface ChatComposerProps {
  text: string;
  minLength: number;
  isSending: boolean;
  onChangeText: (text: string) => void;
  onFocus: () => void;
  onSend: () => void;
}

export function ChatComposer({
  text,
  minLength,
  isSending,
  onChangeText,
  onFocus,
  onSend,
}: ChatComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const insets = useSafeAreaInsets();
  // A multiline input does not always shrink by itself when its text is cleared.
  const singleLineHeight = TOUCH_TARGET_SIZE * useWindowDimensions().fontScale;
  const { length } = text.trim();

  function getLengthHint(): BarHint | undefined {
    if (length > MAX_MESSAGE_LENGTH) {
      return {
        color: 'red',
        text: t('valueErrors.too-long', { limit: formatter.formatNumber(MAX_MESSAGE_LENGTH) }),
      };
    }
    return length > 0 && length < minLength
      ? { text: t('newProject.tooShort', { limit: minLength }) }
      : undefined;
  }
  const hint = getLengthHint();

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <BottomBar hint={hint}>
        <View style={styles.row}>
          <BareTextInput
            multiline
            aria-label={t('chat.placeholder')}
            placeholder={t('chat.placeholder')}
            value={text}
            onChangeText={onChangeText}
            onFocus={onFocus}
            style={[styles.input, text === '' && { height: singleLineHeight }]}
          />
          <IconButton
            icon="arrow-up"
            label={t('chat.send')}
            color="onAccent"
            size={22}
            isDisabled={length === 0 || hint !== undefined || isSending}
            onPress={onSend}
            style={styles.sendButton}
          />
        </View>
      </BottomBar>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    maxHeight: 130,
    paddingHorizontal: 16,
    paddingTop: 12,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    backgroundColor: theme.fill,
  },
  sendButton: { borderRadius: RADII.pill, backgroundColor: theme.accent },
}));

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII } from '@/constants/theme';
import type { ChatMessage } from '@/domain/projects/project';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { layout } from '../common/layout';
import { Pulse } from '../common/Skeleton';

const DOT_DELAYS_MS = [0, 180, 360];

interface ChatBubbleProps {
  author: ChatMessage['role'];
  text: string;
  children?: ReactNode;
}

export function ChatBubble({ author, text, children }: ChatBubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles[author]]}>
      <AppText selectable color={author === 'user' ? 'onAccent' : 'primary'}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

export function PendingReplyBubble(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('chat.designing')}
      style={[styles.bubble, styles.assistant, layout.tightRow]}
    >
      {DOT_DELAYS_MS.map((delayMs) => (
        <Pulse key={delayMs} delayMs={delayMs} style={styles.dot} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bubble: {
    maxWidth: '84%',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.bubble,
  },
  user: { alignSelf: 'flex-end', borderBottomRightRadius: 4, backgroundColor: theme.accent },
  assistant: { alignSelf: 'flex-start', borderBottomLeftRadius: 4, backgroundColor: theme.fill },
  dot: {
    width: 8,
    height: 8,
    marginVertical: 7,
    borderRadius: 4,
    backgroundColor: theme.secondaryText,
  },
}));

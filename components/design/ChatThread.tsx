import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '@/constants/theme';
import type { ChatMessage } from '@/domain/projects/project';
import type { DesignChat } from '@/hooks/useDesignChat';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';
import { CHANGE_STYLES, getChangeTitle } from './changeStyles';
import { ChatBubble, PendingReplyBubble } from './ChatBubble';

interface ChatThreadProps {
  chat: DesignChat;
  /** True for a design that came from a template or a spreadsheet rather than from this chat. */
  showsIntroduction: boolean;
  /** The version that Undo would revert, if there is one. */
  undoableVersionId: string | undefined;
  /** The height of whatever covers the bottom of the thread. */
  bottomInset: number;
  onUndo: () => void;
  onEditFailedMessage: () => void;
}

export function ChatThread({
  chat,
  showsIntroduction,
  undoableVersionId,
  bottomInset,
  onUndo,
  onEditFailedMessage,
}: ChatThreadProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const { messages, outgoingText, errorMessage } = chat;
  const failureActions = [
    { label: t('common.tryAgain'), onPress: chat.retryMessage },
    { label: t('common.edit'), onPress: onEditFailedMessage },
  ];

  return (
    <ScrollView
      ref={scrollRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
      contentContainerStyle={styles.thread}
    >
      {showsIntroduction && <ChatBubble author="assistant" text={t('chat.introduction')} />}
      {messages.map((message) => (
        <ChatBubble key={message.id} author={message.role} text={message.text}>
          {message.changes.length > 0 && (
            <ReplyChanges
              message={message}
              onUndo={message.resultingVersionId === undoableVersionId ? onUndo : undefined}
            />
          )}
        </ChatBubble>
      ))}
      {outgoingText !== undefined && (
        <>
          <ChatBubble author="user" text={outgoingText} />
          {errorMessage === undefined ? (
            <PendingReplyBubble />
          ) : (
            <Notice
              color="red"
              icon="alert-circle"
              message={errorMessage}
              actions={failureActions}
            />
          )}
        </>
      )}
      <View style={{ height: bottomInset }} />
    </ScrollView>
  );
}

function ReplyChanges({
  message,
  onUndo,
}: {
  message: ChatMessage;
  onUndo?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { changes, isUndone } = message;
  return (
    <View style={layout.wrappingRow}>
      {changes.map((change, index) => {
        const { icon, color } = CHANGE_STYLES[change.action];
        const title = getChangeTitle(change);
        return (
          <View
            key={index}
            accessible
            aria-label={`${t(`changes.${change.action}`)}: ${title}`}
            style={[layout.tightRow, layout.shrink]}
          >
            <Icon name={icon} size={15} color={isUndone ? 'secondary' : color} />
            <AppText
              variant="footnote"
              weight="semibold"
              color={isUndone ? 'secondary' : color}
              style={[layout.shrink, isUndone && styles.undone]}
            >
              {title}
            </AppText>
          </View>
        );
      })}
      {isUndone && (
        <AppText variant="footnote" color="secondary" style={styles.trailing}>
          {t('chat.undone')}
        </AppText>
      )}
      {onUndo && (
        <View style={styles.trailing}>
          <TextButton
            variant="footnote"
            icon="arrow-undo"
            label={t('chat.undo')}
            onPress={onUndo}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: SCREEN_MARGIN, paddingBottom: 8 },
  undone: { textDecorationLine: 'line-through' },
  trailing: { marginLeft: 'auto', paddingLeft: 12 },
});

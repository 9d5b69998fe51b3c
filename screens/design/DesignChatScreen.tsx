import type BottomSheet from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { HeaderButton, ScreenHeader } from '@/components/common/ScreenHeader';
import { ChatComposer } from '@/components/design/ChatComposer';
import { ChatThread } from '@/components/design/ChatThread';
import { DesignOfflineBanner } from '@/components/design/DesignOfflineBanner';
import { DraftSheet, SHEET_INDEXES } from '@/components/design/DraftSheet';
import { ProjectMenu } from '@/components/projects/ProjectMenu';
import { MIN_DESCRIPTION_LENGTH } from '@/domain/limits';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDesignChat } from '@/hooks/useDesignChat';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDraft } from '@/hooks/useDraft';
import { useProject } from '@/hooks/useProject';
import { buildResetAction } from '@/navigation/resetAction';
import type { ScreenProps } from '@/navigation/routes';

const COLLAPSED_SHEET_HEIGHT = 72;
const RESTING_SHEET_FRACTION = 0.34;

export function DesignChatScreen({ navigation, route }: ScreenProps<'DesignChat'>): ReactElement {
  const { t } = useTranslation();
  const { projectId, description } = route.params;
  const { name, isAvailable } = useProject(projectId);
  const { version, undoVersion } = useDraft(projectId);
  const chat = useDesignChat(projectId);
  const undo = useAsyncAction(undoVersion);
  const [text, setText] = useState('');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const failedText = chat.isSending ? undefined : chat.outgoingText;
  useDiscardGuard(isAvailable && (text.trim() !== '' || failedText !== undefined));

  const sheetRef = useRef<BottomSheet>(null);
  const [sheetIndex, setSheetIndex] = useState(SHEET_INDEXES.resting);
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const restingHeight = Math.round(useWindowDimensions().height * RESTING_SHEET_FRACTION);
  const snapPoints = useMemo(() => [COLLAPSED_SHEET_HEIGHT, restingHeight, '97%'], [restingHeight]);
  const moveSheet = (index: number): void => sheetRef.current?.snapToIndex(index);
  useAndroidBack(sheetIndex === SHEET_INDEXES.expanded, () => moveSheet(SHEET_INDEXES.resting));

  const sendDescription = useEffectEvent(
    () => description !== undefined && chat.sendMessage(description)
  );
  useEffect(() => void sendDescription(), []);

  // New project stays on the stack, with the description, until the project exists.
  useEffect(() => {
    if (description !== undefined && version) {
      navigation.dispatch(buildResetAction({ ...route, params: { projectId } }));
    }
  }, [navigation, route, projectId, description, version]);

  function sendMessage(): void {
    chat.sendMessage(text.trim());
    // A failed message that the new one replaces returns to the composer.
    setText(failedText ?? '');
    Keyboard.dismiss();
    moveSheet(SHEET_INDEXES.resting);
  }

  function editFailedMessage(): void {
    setText([failedText, text].filter(Boolean).join('\n'));
    chat.discardMessage();
  }

  const canUndo = Boolean(version?.parentVersionId) && !chat.isSending;
  const hasSheet = version !== null || failedText === undefined;
  const sheetHeight =
    sheetIndex === SHEET_INDEXES.collapsed ? COLLAPSED_SHEET_HEIGHT : restingHeight;
  const headerButtons = (
    <>
      <HeaderButton
        isProminent
        icon="eye-outline"
        label={t('preview.title')}
        onPress={() => navigation.navigate('Preview', { projectId })}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => setIsMenuOpen(true)}
        style={styles.menuButton}
      />
    </>
  );
  return (
    <Screen background="surface">
      <ScreenHeader
        title={name || t('projects.new')}
        subtitle={t(version?.publishedAt ? 'projects.published' : 'projects.draft')}
        right={version && headerButtons}
      />
      <DesignOfflineBanner />
      <View style={styles.threadArea}>
        <ChatThread
          chat={chat}
          showsIntroduction={version !== null && chat.messages[0]?.index !== 0}
          undoableVersionId={canUndo ? version?.id : undefined}
          bottomInset={Math.max(sheetHeight, keyboardHeight)}
          onUndo={undo.run}
          onEditFailedMessage={editFailedMessage}
        />
        {hasSheet && (
          <DraftSheet
            ref={sheetRef}
            projectId={projectId}
            version={version}
            latestChanges={
              chat.messages.find(({ resultingVersionId }) => resultingVersionId === version?.id)
                ?.changes ?? []
            }
            snapPoints={snapPoints}
            onChangeIndex={setSheetIndex}
            onUndo={canUndo ? undo.run : undefined}
          />
        )}
      </View>
      <ChatComposer
        text={text}
        minLength={version ? 1 : MIN_DESCRIPTION_LENGTH}
        isSending={chat.isSending}
        onChangeText={setText}
        onFocus={() => moveSheet(SHEET_INDEXES.collapsed)}
        onSend={sendMessage}
      />
      <ProjectMenu
        isDraft
        projectId={projectId}
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  threadArea: { flex: 1, overflow: 'hidden' },
  menuButton: { marginLeft: -8 },
});

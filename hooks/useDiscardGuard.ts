import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from './useAsyncAction';
import { useConfirmation } from './useConfirmation';

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirmAction = useConfirmation();
  return () =>
    confirmAction({
      title: t('discard.title'),
      message: t('discard.message'),
      actionLabel: t('common.discard'),
      isDestructive: true,
    });
}

/** Asks before a screen with changes is left. Call the returned function once they are saved. */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => Promise<void>): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSavedRef = useRef(false);

  const discard = useAsyncAction(async (action: NavigationAction) => {
    if (!(await confirmDiscard())) return;
    await onDiscard?.();
    navigation.dispatch(action);
  });
  usePreventRemove(hasChanges, ({ data }) =>
    isSavedRef.current ? navigation.dispatch(data.action) : discard.run(data.action)
  );

  return () => {
    isSavedRef.current = true;
  };
}

import type { TFunction } from 'i18next';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/services/device/toast';
import { describeError } from '@/services/i18n/messages';

import { useAnnouncement } from './useAnnouncement';

export interface AsyncAction<Arguments extends unknown[] = []> {
  /** Starts the action, unless it is still running: a double tap acts once. */
  run: (...actionArguments: Arguments) => void;
  isRunning: boolean;
  /** The message for the last failure, until the next run. */
  errorMessage: string | undefined;
}

interface AsyncActionOptions {
  /** Set if the screen displays `errorMessage` itself; otherwise a failure raises a toast. */
  hasInlineError?: boolean;
  describeFailure?: (error: unknown, t: TFunction) => string;
}

export function useAsyncAction<Arguments extends unknown[] = []>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  { hasInlineError = false, describeFailure = describeError }: AsyncActionOptions = {}
): AsyncAction<Arguments> {
  const { t } = useTranslation();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  useAnnouncement(hasInlineError ? errorMessage : undefined);

  async function runAction(actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(undefined);
    try {
      await action(...actionArguments);
    } catch (error) {
      const message = describeFailure(error, t);
      setErrorMessage(message);
      if (!hasInlineError) showToast('error', message);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: (...actionArguments) => void runAction(actionArguments), isRunning, errorMessage };
}

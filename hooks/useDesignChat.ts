import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { ChatMessage } from '@/domain/projects/project';
import { describeDesignError } from '@/services/i18n/messages';

import { useAccount } from './useAccount';
import { useAsyncAction } from './useAsyncAction';
import { useProjectMetadata } from './useProject';
import { useLanguage } from './useRuntime';

interface OutgoingMessage {
  requestId: string;
  text: string;
}

export interface DesignChat {
  /** Oldest first. */
  messages: ChatMessage[];
  /** The message that is being sent or has failed. */
  outgoingText: string | undefined;
  isSending: boolean;
  errorMessage: string | undefined;
  sendMessage: (text: string) => void;
  /** Sends the failed message again under the same request id. */
  retryMessage: () => void;
  discardMessage: () => void;
}

export function useDesignChat(projectId: string): DesignChat {
  const { changeProject } = useAccount();
  const { currencyCode } = useLanguage();
  const chat = useProjectMetadata(projectId, (metadata) => metadata.chat);
  const baseVersionId = useProjectMetadata(
    projectId,
    ({ draftVersion }) => draftVersion?.id ?? null
  );
  const [outgoing, setOutgoing] = useState<OutgoingMessage>();

  const send = useAsyncAction(
    async (message: OutgoingMessage) => {
      setOutgoing(message);
      await changeProject('designProject', {
        projectId,
        baseVersionId,
        currencyCode,
        requestId: message.requestId,
        message: message.text,
      });
      setOutgoing(undefined);
    },
    { hasInlineError: true, describeFailure: describeDesignError }
  );

  const messages = [...(chat?.messages ?? [])].reverse();
  // The listener can deliver the reply before the response, or in place of a lost one.
  const isAnswered = messages.some(
    ({ resultingVersionId }) => resultingVersionId === outgoing?.requestId
  );
  return {
    messages,
    outgoingText: isAnswered ? undefined : outgoing?.text,
    isSending: send.isRunning,
    errorMessage: send.errorMessage,
    sendMessage: (text) => send.run({ requestId: randomUUID(), text }),
    retryMessage: () => outgoing && send.run(outgoing),
    discardMessage: () => setOutgoing(undefined),
  };
}

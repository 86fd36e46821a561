import {useCallback, useEffect, useState} from 'react';
import {showErrorToast} from '../../utils/showToast';
import {useStores} from '../useRuntime';

/**
 * Decides where the feed starts: at the newest message, or at `target`, which
 * is `{messageId, sequenceNumber}`. `position` is null until the messages for
 * the first target are loaded, and its `version` changes with each jump.
 */
export const useFeedPosition = (
  conversationId,
  {messageId, sequenceNumber},
) => {
  const {messages} = useStores();
  const hasTarget = Boolean(messageId || sequenceNumber);
  const [position, setPosition] = useState(hasTarget ? null : {version: 0});

  const moveFeed = useCallback(
    target =>
      setPosition(previous => ({
        target,
        version: (previous?.version ?? 0) + 1,
      })),
    [],
  );

  const jumpToMessage = useCallback(
    async target => {
      await messages.getState().loadAround(conversationId, target);
      const error = messages.getState().loadErrorsById[conversationId];
      if (error) {
        showErrorToast(error);
        setPosition(previous => previous ?? {version: 0});
      } else {
        moveFeed(target);
      }
    },
    [conversationId, messages, moveFeed],
  );

  const jumpToLatest = useCallback(async () => {
    await messages.getState().loadNewest(conversationId);
    moveFeed(undefined);
  }, [conversationId, messages, moveFeed]);

  useEffect(() => {
    messages.getState().retainThread(conversationId);
    return () => {
      messages.getState().releaseThread(conversationId);
    };
  }, [conversationId, messages]);

  useEffect(() => {
    if (hasTarget) {
      jumpToMessage({messageId, sequenceNumber});
    } else {
      messages.getState().loadNewest(conversationId);
    }
  }, [
    conversationId,
    hasTarget,
    messageId,
    sequenceNumber,
    jumpToMessage,
    messages,
  ]);

  return {position, jumpToMessage, jumpToLatest};
};

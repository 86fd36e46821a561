import {useCallback} from 'react';
import {useStores} from './useRuntime';

/**
 * Returns startCall({userId} | {number} | {conversationId} | {targets}, {video}), which
 * resolves to whether it succeeded. CallEventSubscriber tells the user why when it did not.
 */
export const useStartCall = () => {
  const {calls} = useStores();

  return useCallback(
    ({userId, number, conversationId, targets}, {video = false} = {}) => {
      const {dialNumber, startCall} = calls.getState();
      if (number !== undefined) {
        return dialNumber(number, {isVideo: video});
      }
      return startCall({
        conversationId,
        targets: userId ? [{userId}] : targets,
        isVideo: video,
      });
    },
    [calls],
  );
};

import {useCallback} from 'react';
import {classifyNumber} from '../utils/phoneNumber';
import {showErrorToast} from '../utils/showToast';
import {useRegion} from './useRegion';
import {useServices, useStores} from './useRuntime';

/**
 * Returns startCall({userId} | {number} | {conversationId} | {targets}, {video}), which
 * resolves to whether a call started. It tells the user why when none did.
 */
export const useStartCall = () => {
  const {calls} = useStores();
  const {linking} = useServices();
  const region = useRegion();

  return useCallback(
    async ({userId, number, conversationId, targets}, {video = false} = {}) => {
      const startCall = request =>
        calls.getState().startCall({...request, isVideo: video});

      if (number === undefined) {
        return startCall(
          userId ? {targets: [{userId}]} : {conversationId, targets},
        );
      }
      const dialed = classifyNumber(number, region);
      switch (dialed.kind) {
        case 'emergency':
          await linking.openUrl(`tel:${dialed.number}`).catch(showErrorToast);
          return false;
        case 'extension':
          return startCall({targets: [{number, extension: dialed.number}]});
        case 'external':
          return startCall({targets: [{number, e164: dialed.number}]});
        default:
          showErrorToast({code: 'invalid_number'});
          return false;
      }
    },
    [calls, linking, region],
  );
};

import {useEffect, useState} from 'react';
import {selectHasCall} from '../../stores/call/callSelectors';
import {useServices, useStores} from '../useRuntime';

const PREVIEW_DURATION_MS = 3800;

/** Plays one cycle of a ringtone. A call owns the ringtone player, so a preview never overlaps one. */
export const useRingtonePreview = () => {
  const {ringtonePlayer} = useServices();
  const {calls} = useStores();
  const [preview, setPreview] = useState(null);

  useEffect(() => {
    if (!preview) {
      return undefined;
    }
    ringtonePlayer.play(preview.ringtoneId);
    const timer = setTimeout(() => setPreview(null), PREVIEW_DURATION_MS);
    return () => {
      clearTimeout(timer);
      // A call that began meanwhile has stopped the preview, and may be ringing now.
      if (!selectHasCall(calls.getState())) {
        ringtonePlayer.stop();
      }
    };
  }, [preview, ringtonePlayer, calls]);

  const playPreview = ringtoneId => {
    if (!selectHasCall(calls.getState())) {
      setPreview({ringtoneId});
    }
  };

  return {playingId: preview?.ringtoneId, playPreview};
};

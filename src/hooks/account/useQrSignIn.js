import {useRef} from 'react';
import {useServices, useSession} from '../useRuntime';
import {useSignInAction} from './useSignInAction';

const RESCAN_DELAY_MS = 8000;

/**
 * Signs in with a code from the camera or a saved image. The camera reports a code on every
 * frame, so a refused code is sent once, and one that met a network failure after a delay.
 */
export const useQrSignIn = () => {
  const {haptics} = useServices();
  const signInWithQrText = useSession(state => state.signInWithQrText);
  const signInWithQrImage = useSession(state => state.signInWithQrImage);
  const {runAction, isPending, refusal} = useSignInAction(signIn => signIn());
  const lastScanRef = useRef(null);

  const isRepeatedScan = text =>
    text === lastScanRef.current?.text &&
    (refusal || Date.now() - lastScanRef.current.time < RESCAN_DELAY_MS);

  const submitScan = text => {
    if (!isPending && !isRepeatedScan(text)) {
      lastScanRef.current = {text, time: Date.now()};
      haptics.triggerFeedback('selection');
      runAction(() => signInWithQrText(text));
    }
  };

  return {
    submitScan,
    chooseImage: () => runAction(signInWithQrImage),
    isPending,
    refusal,
  };
};

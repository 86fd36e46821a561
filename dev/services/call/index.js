import {createAudioRouting} from './audioRouting';
import {createRingtonePlayer} from './ringtonePlayer';
import {createSystemCalls} from './systemCalls';
import {createWebRtc} from './webRtc';

export const createCallServices = () => {
  const ringtonePlayer = createRingtonePlayer();
  return {
    audioRouting: createAudioRouting(),
    // A browser has no lock screen.
    lockScreen: {isLocked: async () => false, setShownWhenLocked: () => {}},
    ringtonePlayer,
    systemCalls: createSystemCalls({ringtonePlayer}),
    webRtc: createWebRtc(),
  };
};

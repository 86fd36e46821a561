import {createAudioRouting} from './audioRouting';
import {createIncomingCallAlert} from './incomingCallAlert';
import {lockScreen} from './lockScreen';
import {createRingtonePlayer} from './ringtonePlayer';
import {createSystemCalls} from './systemCalls';
import {createWebRtc} from './webRtc';

export const createCallServices = () => {
  const ringtonePlayer = createRingtonePlayer();
  const incomingCallAlert = createIncomingCallAlert(ringtonePlayer);
  return {
    audioRouting: createAudioRouting(),
    lockScreen,
    ringtonePlayer,
    systemCalls: createSystemCalls({incomingCallAlert, ringtonePlayer}),
    webRtc: createWebRtc(),
  };
};

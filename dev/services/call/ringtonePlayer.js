import {Asset} from 'expo-asset';
import {errorReporter} from '../../../src/services/errorReporter';
import {getRingtone} from '../../../src/utils/call/ringtones';

const ASSETS_BY_RINGTONE_ID = {
  chime: require('../../../assets/ringtones/ringtone_chime.wav'),
  desk: require('../../../assets/ringtones/ringtone_desk.wav'),
  marimba: require('../../../assets/ringtones/ringtone_marimba.wav'),
  pulse: require('../../../assets/ringtones/ringtone_pulse.wav'),
  ripple: require('../../../assets/ringtones/ringtone_ripple.wav'),
};

/** Browser specs read which ringtone plays from `audioElement`. */
export const createRingtonePlayer = () => {
  const audioElement = Object.assign(new Audio(), {loop: true});

  return {
    audioElement,
    play: ringtoneId => {
      const asset = ASSETS_BY_RINGTONE_ID[getRingtone(ringtoneId).id];
      audioElement.src = Asset.fromModule(asset).uri;
      audioElement.play().catch(error => {
        // play() rejects with AbortError when stop() comes before the file has loaded.
        if (error.name !== 'AbortError') {
          errorReporter.reportError(error);
        }
      });
    },
    stop: () => audioElement.pause(),
  };
};

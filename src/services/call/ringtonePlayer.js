import {Platform} from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {getRingtoneResourceName} from '../../utils/call/ringtones';

const VIBRATION_COUNT = 15;
// incall-manager plays a pattern once, so it spans the whole ring timeout.
const VIBRATION_PATTERN_MS = Array(VIBRATION_COUNT).fill([1200, 800]).flat();

/** Loops a bundled ringtone. Android plays it at ring volume and honours silent mode. */
export const createRingtonePlayer = () => ({
  play: (ringtoneId, {shouldVibrate = false} = {}) => {
    InCallManager.stopRingtone();
    InCallManager.startRingtone(
      getRingtoneResourceName(ringtoneId),
      shouldVibrate && Platform.OS === 'android'
        ? VIBRATION_PATTERN_MS
        : undefined,
      'playback',
    );
  },
  stop: () => InCallManager.stopRingtone(),
});

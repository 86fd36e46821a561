import {createSound} from 'react-native-nitro-sound';
import {createSerialQueue} from '../../utils/createSerialQueue';

const PROGRESS_INTERVAL_SEC = 0.1;

export const createAudioPlayer = () => {
  const sound = createSound();

  // The library starts a sound on another thread. A pause that overtakes the start fails,
  // and on iOS a stop that overtakes it leaves the sound playing.
  const enqueueCommand = createSerialQueue();

  return {
    /** `uri` must be local, because iOS playback sends no HTTP headers. */
    play: (uri, {onProgress, onEnd}) =>
      enqueueCommand(() => {
        sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
        sound.addPlayBackListener(({currentPosition, duration}) =>
          onProgress({positionMs: currentPosition, durationMs: duration}),
        );
        sound.addPlaybackEndListener(() => onEnd());
        return sound.startPlayer(uri);
      }),

    pause: () => enqueueCommand(() => sound.pausePlayer()),

    resume: () => enqueueCommand(() => sound.resumePlayer()),

    seek: positionMs => enqueueCommand(() => sound.seekToPlayer(positionMs)),

    stop: () =>
      enqueueCommand(() => {
        sound.removePlayBackListener();
        sound.removePlaybackEndListener();
        return sound.stopPlayer();
      }),
  };
};

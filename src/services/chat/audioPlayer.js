import {createSound} from 'react-native-nitro-sound';

const PROGRESS_INTERVAL_SEC = 0.1;

export const createAudioPlayer = () => {
  const sound = createSound();

  return {
    /** `uri` must be local, because iOS playback sends no HTTP headers. */
    play: async (uri, {onProgress, onEnd}) => {
      sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
      sound.addPlayBackListener(({currentPosition, duration}) =>
        onProgress({positionMs: currentPosition, durationMs: duration}),
      );
      sound.addPlaybackEndListener(() => onEnd());
      await sound.startPlayer(uri);
    },

    pause: () => sound.pausePlayer(),

    resume: () => sound.resumePlayer(),

    seek: positionMs => sound.seekToPlayer(positionMs),

    stop: () => {
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      return sound.stopPlayer();
    },
  };
};

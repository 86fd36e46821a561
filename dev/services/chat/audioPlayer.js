export const createAudioPlayer = () => {
  const audio = new Audio();

  return {
    play: (uri, {onProgress, onEnd}) => {
      audio.src = uri;
      audio.ontimeupdate = () =>
        onProgress({
          positionMs: audio.currentTime * 1000,
          durationMs: audio.duration * 1000,
        });
      audio.onended = () => onEnd();
      return audio.play();
    },

    pause: async () => audio.pause(),

    resume: () => audio.play(),

    seek: async positionMs => {
      audio.currentTime = positionMs / 1000;
    },

    stop: async () => {
      audio.ontimeupdate = null;
      audio.onended = null;
      audio.pause();
    },
  };
};

const CONSTRAINTS = {
  audio: {echoCancellation: true, noiseSuppression: true},
};

/** The one microphone track that all of the phone's calls send. It opens on first use. */
export const createMicrophone = webRtc => {
  let streamPromise = null;
  let stream = null;
  let isEnabled = true;

  const applyEnabled = () =>
    stream?.getAudioTracks().forEach(track => {
      track.enabled = isEnabled;
    });

  const openStream = () => {
    const promise = webRtc.openStream(CONSTRAINTS).then(openedStream => {
      if (streamPromise === promise) {
        stream = openedStream;
        applyEnabled();
      } else {
        // close() ran while the device was opening.
        webRtc.closeStream(openedStream);
      }
      return openedStream;
    });
    return promise;
  };

  return {
    getTrack: async () => {
      streamPromise ??= openStream();
      return (await streamPromise).getAudioTracks()[0];
    },

    setEnabled: value => {
      isEnabled = value;
      applyEnabled();
    },

    close: () => {
      if (stream) {
        webRtc.closeStream(stream);
      }
      stream = null;
      streamPromise = null;
    },
  };
};

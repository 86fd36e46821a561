import {requestServer} from './carrierApi.js';

const MICROPHONE_MID = '0';

/** Joins this browser's microphone and speakers to a call of the dev carrier. */
export const createCallAudio = callId => {
  const peerConnection = new RTCPeerConnection({bundlePolicy: 'max-bundle'});
  const microphonePromise = navigator.mediaDevices
    .getUserMedia({audio: true})
    .then(stream => stream.getAudioTracks()[0]);
  const audioElements = [];
  let lastOfferId = null;

  peerConnection.addEventListener('track', ({track}) => {
    const audioElement = Object.assign(new Audio(), {
      autoplay: true,
      srcObject: new MediaStream([track]),
    });
    document.body.append(audioElement);
    audioElements.push(audioElement);
  });

  return {
    answerOffer: async ({id, sdp}) => {
      if (id === lastOfferId) {
        return;
      }
      lastOfferId = id;
      await peerConnection.setRemoteDescription({type: 'offer', sdp});
      const transceiver = peerConnection
        .getTransceivers()
        .find(({mid}) => mid === MICROPHONE_MID);
      transceiver.direction = 'sendrecv';
      await transceiver.sender.replaceTrack(await microphonePromise);
      await peerConnection.setLocalDescription();
      await requestServer('POST', `/dev/voice/calls/${callId}/sdp-answer`, {
        offerId: id,
        sdp: peerConnection.localDescription.sdp,
      });
    },

    setMuted: async isMuted => {
      (await microphonePromise).enabled = !isMuted;
    },

    close: async () => {
      peerConnection.close();
      audioElements.forEach(audioElement => audioElement.remove());
      (await microphonePromise).stop();
    },
  };
};

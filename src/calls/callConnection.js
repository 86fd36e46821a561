import {createSerialQueue} from '../utils/createSerialQueue';

const MICROPHONE_MID = '0';
const CAMERA_MID = '3';

/**
 * One call's RTCPeerConnection. Only the server offers, and its SDP holds all
 * candidates, so each offer is answered at once without trickle ICE.
 *
 * @param {object} options
 * @param {() => Promise<MediaStreamTrack>} options.getMicrophoneTrack
 * @param {(answer: {offerId: number, sdp: string}) => void} options.onAnswer
 * @param {(mid: string, stream: MediaStream) => void} options.onVideoStream
 * @param {(state: RTCPeerConnectionState) => void} options.onStateChange
 */
export const createCallConnection = ({
  createPeerConnection,
  iceServers,
  getMicrophoneTrack,
  onAnswer,
  onVideoStream = () => {},
  onStateChange = () => {},
}) => {
  const peerConnection = createPeerConnection({
    bundlePolicy: 'max-bundle',
    iceServers,
  });
  const enqueueSerially = createSerialQueue();
  let lastAnswer = null;
  let cameraTrack = null;
  let isClosed = false;

  peerConnection.addEventListener('track', ({track, transceiver, streams}) => {
    if (track.kind === 'video') {
      onVideoStream(transceiver.mid, streams[0]);
    }
  });
  peerConnection.addEventListener('connectionstatechange', () => {
    if (!isClosed) {
      onStateChange(peerConnection.connectionState);
    }
  });

  /** Runs operations one at a time. Closing the connection aborts them without an error. */
  const enqueueOperation = operation =>
    enqueueSerially(operation).catch(error => {
      if (!isClosed) {
        throw error;
      }
    });

  const sendTrack = async (mid, track) => {
    const transceiver = peerConnection
      .getTransceivers()
      .find(candidate => candidate.mid === mid);
    if (transceiver) {
      transceiver.direction = 'sendrecv';
      await transceiver.sender.replaceTrack(track);
    }
  };

  const createAnswer = async ({offerId, sdp}) => {
    await peerConnection.setRemoteDescription({type: 'offer', sdp});
    await sendTrack(MICROPHONE_MID, await getMicrophoneTrack());
    await sendTrack(CAMERA_MID, cameraTrack);
    const answer = await peerConnection.createAnswer();
    await peerConnection.setLocalDescription(answer);
    return {offerId, sdp: answer.sdp};
  };

  return {
    /** A repeated offerId gets the answer that it got before. */
    answerOffer: offer =>
      enqueueOperation(async () => {
        if (offer.offerId !== lastAnswer?.offerId) {
          lastAnswer = await createAnswer(offer);
        }
        onAnswer(lastAnswer);
      }),

    /** Takes effect with the next offer when video is not negotiated yet. */
    setCameraTrack: track =>
      enqueueOperation(() => {
        cameraTrack = track;
        return sendTrack(CAMERA_MID, track);
      }),

    getStats: () => enqueueOperation(() => peerConnection.getStats()),

    isConnected: () => peerConnection.connectionState === 'connected',

    close: () => {
      isClosed = true;
      peerConnection.close();
    },
  };
};

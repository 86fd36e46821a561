import {createCallConnection} from './callConnection';
import {rateQuality, readQualitySample} from './callQuality';

/** The server keeps a call for 30 s without media. This ends it when the server's event cannot arrive. */
export const RECONNECT_TIMEOUT_MS = 35_000;
export const QUALITY_INTERVAL_MS = 2000;

/**
 * The media of one call: exchanges SDP over the socket, measures quality, and
 * recovers from a lost connection.
 *
 * @param {(changes: object) => void} options.onChange receives changes of `isReconnecting`,
 *   `quality` and `videoStreamsByMid`
 */
export const createCallSession = ({
  callId,
  socket,
  webRtc,
  microphone,
  onChange,
  onConnectionLost,
  onError,
}) => {
  let connection = null;
  let connectionId = null;
  let cameraTrack = null;
  let qualitySample = null;
  let reconnectTimer = null;
  let isIceRestartPending = false;

  const restartIce = () => {
    isIceRestartPending = !socket.send('call:reconnect', {
      callId,
      isNewConnection: connection === null,
    });
  };

  const handleStateChange = state => {
    if (state === 'connected') {
      clearTimeout(reconnectTimer);
      reconnectTimer = null;
      onChange({isReconnecting: false});
    } else if (state === 'disconnected' || state === 'failed') {
      reconnectTimer ??= setTimeout(onConnectionLost, RECONNECT_TIMEOUT_MS);
      onChange({isReconnecting: true});
      restartIce();
    }
  };

  const replaceConnection = offer => {
    let videoStreamsByMid = {};
    connection?.close();
    qualitySample = null;
    connectionId = offer.connectionId;
    connection = createCallConnection({
      createPeerConnection: webRtc.createPeerConnection,
      iceServers: offer.iceServers,
      getMicrophoneTrack: microphone.getTrack,
      // The server repeats an offer whose answer could not be sent.
      onAnswer: answer =>
        socket.send('call:answer', {
          callId,
          connectionId: offer.connectionId,
          ...answer,
        }),
      onVideoStream: (mid, stream) => {
        videoStreamsByMid = {...videoStreamsByMid, [mid]: stream};
        onChange({videoStreamsByMid});
      },
      onStateChange: handleStateChange,
    });
    connection.setCameraTrack(cameraTrack).catch(onError);
  };

  const measureQuality = async () => {
    const report = connection?.isConnected() && (await connection.getStats());
    if (report) {
      const previousSample = qualitySample;
      qualitySample = readQualitySample(report);
      onChange({quality: rateQuality(previousSample, qualitySample)});
    }
  };

  const qualityTimer = setInterval(
    () => measureQuality().catch(() => onChange({quality: null})),
    QUALITY_INTERVAL_MS,
  );

  return {
    restartIce,

    answerOffer: offer => {
      if (offer.connectionId !== connectionId) {
        replaceConnection(offer);
      }
      connection.answerOffer(offer).catch(onError);
    },

    /** Runs when the socket is back: asks for the offer that the connection still needs. */
    recoverConnection: () => {
      if (connection === null || isIceRestartPending || reconnectTimer) {
        restartIce();
      }
    },

    setCameraTrack: track => {
      if (track !== cameraTrack) {
        cameraTrack = track;
        connection?.setCameraTrack(track).catch(onError);
      }
    },

    close: () => {
      clearInterval(qualityTimer);
      clearTimeout(reconnectTimer);
      connection?.close();
    },
  };
};

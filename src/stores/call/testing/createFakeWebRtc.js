const createTrack = kind => ({kind, enabled: true});

const createTransceiver = mid => {
  const sender = {
    track: null,
    replaceTrack: async track => {
      sender.track = track;
    },
  };
  return {mid, direction: 'recvonly', sender};
};

/** An offer's `sdp` is its mids, separated by spaces. */
const createPeerConnection = () => {
  const listenersByType = {};
  const transceivers = [];
  const peerConnection = {
    connectionState: 'new',
    addEventListener: (type, listener) => {
      listenersByType[type] = listener;
    },
    setRemoteDescription: jest.fn(async ({sdp}) => {
      transceivers.push(
        ...sdp.split(' ').slice(transceivers.length).map(createTransceiver),
      );
    }),
    getTransceivers: () => transceivers,
    createAnswer: jest.fn(async () => ({type: 'answer', sdp: 'answer-sdp'})),
    setLocalDescription: async () => {},
    getStats: jest.fn(async () => new Map()),
    close: () => {
      peerConnection.connectionState = 'closed';
    },
    changeState: state => {
      peerConnection.connectionState = state;
      listenersByType.connectionstatechange();
    },
    getSentTrack: mid =>
      transceivers.find(transceiver => transceiver.mid === mid).sender.track,
  };
  return peerConnection;
};

/** Records every peer connection and stream that it creates. */
export const createFakeWebRtc = () => {
  const peerConnections = [];
  const streams = [];
  return {
    peerConnections,
    streams,
    createPeerConnection: () => {
      peerConnections.push(createPeerConnection());
      return peerConnections.at(-1);
    },
    openStream: jest.fn(async constraints => {
      const tracks = [createTrack(constraints.audio ? 'audio' : 'video')];
      streams.push({
        constraints,
        isOpen: true,
        getAudioTracks: () => tracks,
        getVideoTracks: () => tracks,
      });
      return streams.at(-1);
    }),
    closeStream: stream => {
      stream.isOpen = false;
    },
    VideoView: () => null,
  };
};

import {RTCPeerConnection, RTCView, mediaDevices} from 'react-native-webrtc';

const VideoView = ({stream, isMirrored = false, isOverlay = false, style}) => (
  <RTCView
    streamURL={stream.toURL()}
    mirror={isMirrored}
    objectFit="cover"
    zOrder={isOverlay ? 1 : 0}
    style={style}
  />
);

/** react-native-webrtc plays every received audio track itself. */
export const createWebRtc = () => ({
  createPeerConnection: configuration => new RTCPeerConnection(configuration),
  openStream: constraints => mediaDevices.getUserMedia(constraints),
  // release() frees the native capturers, which track.stop() only disables.
  closeStream: stream => stream.release(),
  VideoView,
});

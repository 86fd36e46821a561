import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import {createPlayingPeerConnection} from './createPlayingPeerConnection';

const VideoView = ({stream, isMirrored = false, style}) => {
  const videoRef = useRef(null);

  useEffect(() => {
    videoRef.current.srcObject = stream;
  }, [stream]);

  const videoStyle = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: 'cover',
    transform: isMirrored ? 'scaleX(-1)' : 'none',
  };

  return (
    <View style={style}>
      <video ref={videoRef} autoPlay muted playsInline style={videoStyle} />
    </View>
  );
};

export const createWebRtc = () => ({
  createPeerConnection: createPlayingPeerConnection,
  openStream: constraints => navigator.mediaDevices.getUserMedia(constraints),
  closeStream: stream => stream.getTracks().forEach(track => track.stop()),
  VideoView,
});

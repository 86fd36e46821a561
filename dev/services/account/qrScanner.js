import jsQR from 'jsqr';
import {useEffect, useEffectEvent, useRef} from 'react';

const SCAN_INTERVAL_MS = 300;
const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

const decodePixels = (source, width, height) => {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(source, 0, 0);
  const {data} = context.getImageData(0, 0, width, height);
  return jsQR(data, width, height)?.data ?? null;
};

const CameraView = ({isActive, onScan, onError}) => {
  const videoRef = useRef(null);
  const handleError = useEffectEvent(onError);
  const scanFrame = useEffectEvent(video => {
    const text =
      video.videoWidth > 0 &&
      decodePixels(video, video.videoWidth, video.videoHeight);
    if (text) {
      onScan(text);
    }
  });

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const video = videoRef.current;
    const opening = navigator.mediaDevices
      .getUserMedia({video: true})
      .then(stream => (video.srcObject = stream), handleError);
    const timer = setInterval(() => scanFrame(video), SCAN_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      opening.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
    };
  }, [isActive]);

  return <video ref={videoRef} autoPlay muted style={VIDEO_STYLE} />;
};

export const qrScanner = {
  CameraView,
  decodeImage: async ({bytes}) => {
    const bitmap = await createImageBitmap(new Blob([bytes]));
    return decodePixels(bitmap, bitmap.width, bitmap.height);
  },
};

import {StyleSheet} from 'react-native';
import {loadImage} from 'react-native-nitro-image';
import {Camera} from 'react-native-vision-camera';
import {
  createBarcodeScanner,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

const BARCODE_FORMATS = ['qr-code'];

const getFirstText = barcodes => barcodes[0]?.rawValue ?? null;

/**
 * Fills its parent with the back camera, and calls onScan with the text of each frame's code.
 * A missing camera goes to onError, like any other failure.
 */
const CameraView = ({isActive, onScan, onError}) => {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => {
      const text = getFirstText(barcodes);
      if (text) {
        onScan(text);
      }
    },
    onError,
  });

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      // The default, a SurfaceView on Android, supports neither transparency nor view layering.
      implementationMode="compatible"
      // The default throws on an iOS simulator, which has no accelerometer.
      orientationSource="interface"
      isActive={isActive}
      outputs={[output]}
      onError={onError}
    />
  );
};

export const qrScanner = {
  CameraView,

  /** Resolves to the text of the QR code in an encoded image, or to null. */
  decodeImage: async ({bytes, width, height, mimeType}) => {
    const image = await loadImage({
      encodedImageData: {
        buffer: bytes.buffer,
        width,
        height,
        imageFormat: mimeType === 'image/png' ? 'png' : 'jpg',
      },
    });
    const scanner = createBarcodeScanner({barcodeFormats: BARCODE_FORMATS});
    try {
      return getFirstText(await scanner.scanCodesInImageAsync(image));
    } finally {
      scanner.dispose();
      image.dispose();
    }
  },
};

import {StyleSheet} from 'react-native';
import {loadImage} from 'react-native-nitro-image';
import {Camera, useCameraDevice} from 'react-native-vision-camera';
import {
  createBarcodeScanner,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

const BARCODE_FORMATS = ['qr-code'];

const getFirstText = barcodes => barcodes[0]?.rawValue ?? null;

/** Fills its parent with the back camera, and calls onScan with the text of each frame's code. */
const CameraView = ({isActive, onScan, onError}) => {
  const device = useCameraDevice('back');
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

  return device ? (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[output]}
      onError={onError}
    />
  ) : null;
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

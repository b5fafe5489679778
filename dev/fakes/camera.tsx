import { useEffect, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  Camera,
  CameraViewProps,
  PhotoPicker,
  Picture,
} from '../../src/services/device/camera';
import { fromDataUri, toDataUri } from './dataUri';
import { createFakePermission } from './system';

/** A camera and a photo library that return the JPEG files passed to `enqueueJpeg`, in order. */
export function createFakePictureSource() {
  const pictures: Picture[] = [];
  let detectionListener: CameraViewProps['onCodeDetected'];

  function FakeCameraView({ ref, onCodeDetected }: CameraViewProps) {
    useEffect(() => {
      detectionListener = onCodeDetected;
    }, [onCodeDetected]);
    useImperativeHandle(ref, () => ({
      takePicture: async () => {
        const picture = pictures.shift();
        if (!picture) throw new Error('The picture queue is empty; call enqueueJpeg first');
        return picture;
      },
    }));
    return <View style={[StyleSheet.absoluteFill, { backgroundColor: '#3A414B' }]} />;
  }

  const enqueueJpeg = (bytes: ArrayLike<number>) =>
    void pictures.push({
      uri: toDataUri(Uint8Array.from(bytes), 'image/jpeg'),
      width: 1280,
      height: 960,
    });

  const camera = {
    ...createFakePermission(),
    View: FakeCameraView,
    enqueueJpeg,
    /** Reports a QR code in view, as the phone's scanner does. */
    detectCode: () => detectionListener?.(),
  } satisfies Camera & Record<string, unknown>;
  const photoPicker: PhotoPicker = {
    pickPicture: async () => pictures.shift(),
    encodeJpeg: async (picture) => fromDataUri(picture.uri),
  };
  return { camera, photoPicker };
}

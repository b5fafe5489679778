import { Camera as ExpoCamera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, CameraViewProps } from '../camera';
import { createPermission } from './permission';

const barcodeSettings: BarcodeSettings = { barcodeTypes: ['qr'] };

function BackCameraView({ ref, onCodeDetected }: CameraViewProps) {
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  // Switching the scanner rebinds the Android camera, which aborts a capture in progress.
  const [isScannerEnabled] = useState(onCodeDetected !== undefined);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!isReady || !cameraRef.current) throw new Error('takePicture preceded onCameraReady');
      const { uri, width, height } = await cameraRef.current.takePictureAsync();
      return { uri, width, height };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={barcodeSettings}
      onBarcodeScanned={isScannerEnabled ? () => isReady && onCodeDetected?.() : undefined}
      onCameraReady={() => setIsReady(true)}
    />
  );
}

export const camera: Camera = {
  ...createPermission(
    ExpoCamera.getCameraPermissionsAsync,
    ExpoCamera.requestCameraPermissionsAsync,
  ),
  View: BackCameraView,
};

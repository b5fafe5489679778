import { useState } from 'react';
import type { NewPhoto } from '../domain/meals/mealInput';
import type { CameraHandle } from '../services/device/camera';
import { encodeMealPhoto } from '../services/meals/mealPhoto';
import { useAction } from './useAction';
import { usePermission } from './usePermission';
import { useRuntime } from './useRuntime';

/** Gets a photo from the camera or the library, and passes it to `onPhoto` re-encoded. */
export function useMealPhoto(onPhoto: (photo: NewPhoto) => void) {
  const { photoPicker } = useRuntime();
  const permission = usePermission('camera');
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [wasDenied, setWasDenied] = useState(false);

  const opening = useAction(async () => {
    const isGranted = await permission.request();
    setWasDenied(!isGranted);
    setIsCameraOpen(isGranted);
  }, 'カメラを起動できませんでした');

  const capture = useAction(async (camera: CameraHandle) => {
    onPhoto(await encodeMealPhoto(photoPicker, await camera.takePicture()));
    setIsCameraOpen(false);
  }, '撮影できませんでした。もう一度お試しください');

  const selection = useAction(async () => {
    const picture = await photoPicker.pickPicture();
    if (picture) onPhoto(await encodeMealPhoto(photoPicker, picture));
  }, '写真を読み込めませんでした。別の写真でお試しください');

  return {
    isCameraOpen,
    isCameraDenied: wasDenied && permission.status !== 'granted',
    openCamera: opening.run,
    closeCamera: () => setIsCameraOpen(false),
    capture,
    selection,
  };
}

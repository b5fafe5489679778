import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoPicker } from '../../src/services/device/camera';
import { fromDataUri } from '../fakes/dataUri';

/** A file dialog and a canvas, so that meal photos and QR pictures can be tried in the preview. */
export const browserPhotoPicker: PhotoPicker = {
  pickPicture: async () => (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0],

  async encodeJpeg(picture, { crop, maxLongEdge }) {
    const { originX, originY, width, height } = crop ?? { ...picture, originX: 0, originY: 0 };
    const blob = await (await fetch(picture.uri)).blob();
    const bitmap = await createImageBitmap(blob, originX, originY, width, height);
    const scale = Math.min(1, maxLongEdge / Math.max(width, height));
    const canvas = document.createElement('canvas');
    canvas.width = Math.round(width * scale);
    canvas.height = Math.round(height * scale);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return fromDataUri(canvas.toDataURL('image/jpeg'));
  },
};

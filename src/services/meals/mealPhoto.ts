import { toBase64 } from '@exodus/bytes/base64.js';
import type { NewPhoto } from '../../domain/meals/mealInput';
import type { PhotoPicker, Picture } from '../device/camera';

const MAX_LONG_EDGE = 1280;

/** Re-encodes `picture`, which removes its location data. The result stays in memory until saved. */
export async function encodeMealPhoto(picker: PhotoPicker, picture: Picture): Promise<NewPhoto> {
  const bytes = await picker.encodeJpeg(picture, { maxLongEdge: MAX_LONG_EDGE });
  return { bytes, previewUri: `data:image/jpeg;base64,${toBase64(bytes)}` };
}

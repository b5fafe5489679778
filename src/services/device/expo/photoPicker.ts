import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { JpegOptions, PhotoPicker, Picture } from '../camera';
import { removeUri } from './fileStorage';

const JPEG_QUALITY = 0.85;

/** The manipulator encodes pixels only, which converts HEIC and drops the EXIF location. */
async function saveJpeg(picture: Picture, { crop, maxLongEdge }: JpegOptions) {
  const context = ImageManipulator.manipulate(picture.uri);
  if (crop) context.crop(crop);
  const { width, height } = crop ?? picture;
  if (Math.max(width, height) > maxLongEdge) {
    context.resize(width > height ? { width: maxLongEdge } : { height: maxLongEdge });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // The bitmaps are native memory, which would otherwise wait for a garbage collection.
  image.release();
  context.release();
  return uri;
}

export const photoPicker: PhotoPicker = {
  async pickPicture() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const asset = assets?.[0];
    return asset && { uri: asset.uri, width: asset.width, height: asset.height };
  },

  async encodeJpeg(picture, options) {
    const jpegUri = await saveJpeg(picture, options).finally(() => removeUri(picture.uri));
    return new File(jpegUri).bytes().finally(() => removeUri(jpegUri));
  },
};

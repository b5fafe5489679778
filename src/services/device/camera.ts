import type { ComponentType, Ref } from 'react';
import type { Permission } from './system';

/** A temporary file that may hold location data or a patient's name. */
export interface Picture {
  uri: string;
  width: number;
  height: number;
}

export interface CameraHandle {
  takePicture(): Promise<Picture>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  /** Called while a QR code is in view. The code's text is lossy, so it is not passed. */
  onCodeDetected?: () => void;
}

export interface Camera extends Permission {
  /** Fills its parent with the center of the back camera's picture. */
  View: ComponentType<CameraViewProps>;
}

export interface JpegOptions {
  /** In pixels of the source picture. */
  crop?: { originX: number; originY: number; width: number; height: number };
  maxLongEdge: number;
}

export interface PhotoPicker {
  /** Opens the photo library, which needs no permission. `undefined` when the user cancels. */
  pickPicture(): Promise<Picture | undefined>;
  /** Returns `picture` as JPEG bytes without metadata, and deletes every temporary file. */
  encodeJpeg(picture: Picture, options: JpegOptions): Promise<Uint8Array>;
}

export const PHOTO_ASPECT_RATIO = 4 / 3;

export const SHUTTER_SIZE = 72;

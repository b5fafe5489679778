import type { PhotoLocator } from '../api/apiClient';
import type { FilePath } from '../device/fileStorage';

/** Holds the only copy of each photo that awaits upload, so the system must not purge it. */
export const UNSENT_DIRECTORY = 'document/photos';

/** Holds the photos that can be downloaded again. */
export const CACHE_DIRECTORY = 'cache/photos';

export const PHOTO_EXTENSION = '.jpg';

export const getUnsentPath = ({ profileId, key }: PhotoLocator): FilePath =>
  `${UNSENT_DIRECTORY}/${profileId}/${key}${PHOTO_EXTENSION}`;

export const getCachePath = ({ profileId, key }: PhotoLocator): FilePath =>
  `${CACHE_DIRECTORY}/${profileId}/${key}${PHOTO_EXTENSION}`;

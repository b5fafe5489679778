import Constants from 'expo-constants';
import { createDeviceServices } from '../../src/services/device/expo/deviceServices';
import type { Services } from '../../src/services/services';
import { connectDevServer } from './devServer';

/** The real adapters, with the dev server on the computer that serves this bundle. */
export function createServices(): Services {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('expoConfig.hostUri is undefined; load the app from `npm run dev`');
  return { ...createDeviceServices(), ...connectDevServer(new URL(`http://${hostUri}`).hostname) };
}

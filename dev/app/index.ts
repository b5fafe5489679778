import { Platform } from 'react-native';
import { registerApp } from '../../src/registerApp';
import type { Services } from '../../src/services/services';

// `require` runs only one of the two modules: the Expo adapters need native code when they load.
/* eslint-disable @typescript-eslint/no-require-imports */
const { createServices }: { createServices(): Services } =
  Platform.OS === 'web' ? require('./browserServices') : require('./phoneServices');

registerApp(createServices());

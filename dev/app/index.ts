import { registerApp } from '../../src/registerApp';
import { createPreviewServices, createSceneServices } from './browserServices';

registerApp(
  globalThis.screenshotScene
    ? createSceneServices(globalThis.screenshotScene)
    : createPreviewServices(),
);

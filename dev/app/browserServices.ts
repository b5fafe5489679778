import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../../src/services/services';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { seedSession } from '../fakes/cachedSession';
import type { Draft } from '../../src/domain/records';
import { BrowserPdfPreview } from './BrowserPdfPreview';
import { browserPhotoPicker } from './browserPhotoPicker';
import { connectDevServer } from './devServer';

declare global {
  /** Defined by `npm run screenshots` before the app loads. */
  var screenshotScene:
    { records?: Draft[]; fontSize: string; prepare?(fakes: FakeServices): unknown } | undefined;
  /** The running app's fakes, for scenes that control them. */
  var fakes: FakeServices;
}

const TOKEN_KEY = 'token';

function createBrowserFakes(): FakeServices {
  const fakes = createFakeServices({ now: () => new Date(), hasTimeZoneChanged: () => false });
  fakes.pdfPrinter.Preview = BrowserPdfPreview;
  globalThis.fakes = fakes;
  return fakes;
}

/** Fakes for the browser preview, with the dev server and records that survive a reload. */
function createPreviewServices(): Services {
  return {
    ...createBrowserFakes(),
    ...connectDevServer(location.hostname),
    photoPicker: browserPhotoPicker,
    keyValueStorage: AsyncStorage,
    tokenStorage: {
      readToken: async () => sessionStorage.getItem(TOKEN_KEY) ?? undefined,
      writeToken: async (token) => sessionStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => sessionStorage.removeItem(TOKEN_KEY),
    },
  };
}

/** In-memory fakes in the state that `scene` describes. The first read waits for that state. */
function createSceneServices(scene: NonNullable<typeof screenshotScene>): Services {
  const fakes = createBrowserFakes();
  async function prepareScene() {
    if (scene.records) await seedSession(fakes, scene.records);
    fakes.keyValueStorage.values.set(
      'device/preferences',
      JSON.stringify({ fontSize: scene.fontSize }),
    );
    fakes.notificationScheduler.setPermission('granted');
    await scene.prepare?.(fakes);
  }
  const preparation = prepareScene();
  const { keyValueStorage } = fakes;
  return {
    ...fakes,
    keyValueStorage: {
      ...keyValueStorage,
      multiGet: (keys) => preparation.then(() => keyValueStorage.multiGet(keys)),
      multiSet: (entries) => keyValueStorage.multiSet(entries),
    },
  };
}

export const createServices = () =>
  globalThis.screenshotScene
    ? createSceneServices(globalThis.screenshotScene)
    : createPreviewServices();

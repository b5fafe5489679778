import type { Page } from 'playwright-core';
import type { FakeServices } from '../../fakes/fakeServices';
import { readCodePicture, type CodePictureName } from '../../sampleData/dispensingCodes';
import { createSampleFamily, sampleParent } from '../../sampleData/sampleFamily';
import { fillField, pressButton, SCENE_TIME, scrollToEnd, type Scene } from '../scene';

const family = createSampleFamily(SCENE_TIME, 90);
const scanScene = { records: [sampleParent], path: '/medicine/scan' };
const cameraScene = {
  ...scanScene,
  prepare: (fakes: FakeServices) => fakes.camera.setPermission('granted'),
};
const refillScene = { ...cameraScene, records: family };
const searchScene = { records: family, path: '/medicine/search' };

async function scanPictures(page: Page, ...names: CodePictureName[]) {
  for (const name of names) {
    await page.evaluate((bytes) => fakes.camera.enqueueJpeg(bytes), [...readCodePicture(name)]);
    await pressButton(page, '撮影して読み取る');
    await page.getByText('読み取っています').waitFor({ state: 'hidden' });
  }
}

async function scanRefill(page: Page) {
  await scanPictures(page, 'refill-1', 'refill-2', 'refill-3');
  await page.getByText('使用中').waitFor();
}

const searchDrugs = (query: string) => async (page: Page) => {
  await fillField(page, 'お薬の名前や成分', query);
  await page.getByText('この名前で手入力する').waitFor();
};

export const scenes: Scene[] = [
  { name: 'scan-permission', ...scanScene },
  { name: 'scan-denied', ...scanScene, prepare: (fakes) => fakes.camera.setPermission('denied') },
  { name: 'scan-camera', ...cameraScene },
  {
    name: 'scan-progress',
    ...cameraScene,
    act: (page) => scanPictures(page, 'refill-1', 'refill-2'),
  },
  {
    name: 'scan-repeated',
    ...cameraScene,
    act: (page) => scanPictures(page, 'refill-1', 'refill-1'),
  },
  { name: 'scan-unreadable', ...cameraScene, act: (page) => scanPictures(page, 'blank') },
  { name: 'scan-prescription', ...cameraScene, act: (page) => scanPictures(page, 'prescription') },
  { name: 'scan-result', ...cameraScene, act: (page) => scanPictures(page, 'two-drugs') },
  {
    name: 'scan-result-edit',
    ...cameraScene,
    act: (page) => scanPictures(page, 'two-drugs').then(() => pressButton(page, /^ガラ.*変更$/)),
  },
  { name: 'scan-result-refill', ...refillScene, act: scanRefill },
  {
    name: 'scan-result-invalid',
    ...refillScene,
    act: async (page) => {
      await scanRefill(page);
      await pressButton(page, /件追加/);
      await scrollToEnd(page);
    },
  },
  { name: 'drug-search', ...searchScene },
  { name: 'drug-search-results', ...searchScene, act: searchDrugs('かるばま') },
  { name: 'drug-search-miss', ...searchScene, act: searchDrugs('正露丸') },
];

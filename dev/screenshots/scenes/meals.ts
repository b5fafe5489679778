import type { Page } from 'playwright-core';
import type { Draft, Meal } from '../../../src/domain/records';
import type { FakeServices } from '../../fakes/fakeServices';
import { createCatalogItem, createSampleMeal } from '../../sampleData/meals';
import { createSampleFamily, sampleParent } from '../../sampleData/sampleFamily';
import { fillField, pressButton, SCENE_TIME, scrollToEnd, type Scene } from '../scene';

/** Draws a breakfast tray, caches it under the key `tray` and queues it for the camera. */
async function preparePhoto(fakes: FakeServices) {
  const canvas = new OffscreenCanvas(640, 480);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.fillStyle = '#C99F6E';
  context.fillRect(0, 0, 640, 480);
  context.fillStyle = '#4A2C22';
  context.roundRect(50, 30, 540, 420, 28);
  context.fill();
  const circles: [x: number, y: number, radius: number, color: string][] = [
    [205, 280, 100, '#DCE6EE'],
    [205, 280, 84, '#FFFDF6'],
    [205, 280, 13, '#C4394B'],
    [440, 285, 96, '#A32F24'],
    [440, 285, 80, '#D3A765'],
    [415, 265, 14, '#FBF4E2'],
    [462, 305, 14, '#FBF4E2'],
    [465, 255, 12, '#3F6B3A'],
    [412, 312, 10, '#3F6B3A'],
    [325, 125, 72, '#F2EFE6'],
    [325, 125, 54, '#A9793A'],
    [318, 120, 13, '#7DB04E'],
    [340, 132, 9, '#7DB04E'],
  ];
  for (const [x, y, radius, color] of circles) {
    context.fillStyle = color;
    context.beginPath();
    context.arc(x, y, radius, 0, 2 * Math.PI);
    context.fill();
  }
  context.fillStyle = '#E8D2A6';
  context.fillRect(150, 404, 340, 7);
  context.fillRect(150, 418, 340, 7);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
  const bytes = new Uint8Array(await jpeg.arrayBuffer());
  await fakes.fileStorage.writeBytes('cache/photos/sample-sakura/tray.jpg', bytes);
  fakes.camera.enqueueJpeg(bytes);
}

const family = createSampleFamily(SCENE_TIME, 30);
const breakfast: Draft<Meal> = {
  ...createSampleMeal('2027-01-10', '07:30', 'breakfast', []),
  photoRemoteKey: 'tray',
  items: [
    { ...createCatalogItem('ごはん'), multiplier: 1.5 },
    createCatalogItem('みそ汁'),
    { ...createCatalogItem('納豆'), multiplier: 0.8 },
  ],
};
const snack = createSampleMeal('2027-01-10', '09:20', 'snack', ['ヨーグルト（無糖）', 'バナナ']);
const photoOnlySnack: Draft<Meal> = { ...snack, photoRemoteKey: 'missing', items: [] };

const mealsScene = { path: '/meals', prepare: preparePhoto };
const newScene = { records: [sampleParent], path: '/meal/edit' };
const editScene = {
  records: [sampleParent, breakfast],
  path: `/meal/edit?id=${breakfast.id}&profileId=${breakfast.profileId}&partitionMonth=2027-01`,
};

const openSearch = (page: Page) => pressButton(page, '食品を探す');
const openManualEntry = (page: Page) => pressButton(page, '手入力');

async function searchFood(page: Page, query: string) {
  await openSearch(page);
  await fillField(page, '食品の名前', query);
}

export const scenes: Scene[] = [
  { name: 'meals', ...mealsScene, records: [sampleParent, breakfast, snack] },
  {
    name: 'meals-past-day',
    ...mealsScene,
    records: family,
    act: (page) => page.getByRole('tab', { name: /1月7日/ }).click(),
  },
  { name: 'meals-partial', ...mealsScene, records: [sampleParent, breakfast, photoOnlySnack] },
  {
    name: 'meals-partial-end',
    ...mealsScene,
    records: [sampleParent, breakfast, photoOnlySnack],
    act: scrollToEnd,
  },
  { name: 'meals-photo-only', ...mealsScene, records: [sampleParent, { ...breakfast, items: [] }] },
  { name: 'meals-empty', ...mealsScene, records: [sampleParent] },
  {
    name: 'meals-read-error',
    path: '/meals',
    records: [sampleParent, breakfast],
    prepare: (fakes) => fakes.keyValueStorage.values.set('records/sample-sakura/meal/2027-01', '{'),
  },
  { name: 'meal-new', ...newScene },
  { name: 'meal-invalid', ...newScene, act: (page) => pressButton(page, /記録を保存/) },
  { name: 'meal-edit', ...editScene, prepare: preparePhoto },
  { name: 'meal-edit-end', ...editScene, prepare: preparePhoto, act: scrollToEnd },
  { name: 'meal-photo-unavailable', ...editScene },
  {
    name: 'meal-photo-loading',
    ...editScene,
    prepare: (fakes) => (fakes.fileStorage.findUri = () => new Promise(() => undefined)),
  },
  { name: 'meal-camera', ...newScene, act: (page) => pressButton(page, '撮影する') },
  {
    name: 'meal-photo-taken',
    ...newScene,
    prepare: preparePhoto,
    act: (page) => pressButton(page, '撮影する').then(() => pressButton(page, 'シャッター')),
  },
  {
    name: 'meal-camera-denied',
    ...newScene,
    prepare: (fakes) => fakes.camera.setPermission('denied'),
    act: (page) => pressButton(page, '撮影する'),
  },
  { name: 'meal-search-recent', ...newScene, records: family, act: openSearch },
  {
    name: 'meal-search-credits',
    ...newScene,
    act: (page) => openSearch(page).then(() => page.getByText(/久留米市/).scrollIntoViewIfNeeded()),
  },
  {
    name: 'meal-search-results',
    ...newScene,
    act: async (page) => {
      await searchFood(page, 'らーめん');
      await page.getByRole('checkbox', { name: /しょうゆラーメン/ }).click();
    },
  },
  { name: 'meal-search-no-match', ...newScene, act: (page) => searchFood(page, 'ムサカ') },
  { name: 'meal-item-new', ...newScene, act: openManualEntry },
  {
    name: 'meal-item-invalid',
    ...editScene,
    act: async (page) => {
      await page.getByRole('radio', { name: 'ごはんの量 ほかの量を入力' }).click();
      await fillField(page, '量（0.1〜10倍）', '12');
      await pressButton(page, '変更する');
    },
  },
  {
    name: 'meal-item-discard',
    ...newScene,
    act: async (page) => {
      await openManualEntry(page);
      await fillField(page, '名前', '給食のシチュー');
      await pressButton(page, '閉じる');
    },
  },
];

import { screen } from '@testing-library/react-native';
import { createSampleMeal } from '../../dev/sampleData/meals';
import { sampleParent } from '../../dev/sampleData/sampleFamily';
import { getCachePath } from '../../src/services/photos/photoPaths';
import { readMealDay } from '../../src/services/queries/meals';
import type { RecordReader } from '../../src/services/storage/recordReader';
import { fillField, pressButton, pressControl } from '../support/actions';
import { createPhone, renderApp } from '../support/renderApp';

const TODAY = '2027-01-10';
const SAVE_LABEL = 'さくらさんの記録を保存';
const OLD_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 1);
const NEW_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 2);

const breakfast = createSampleMeal(TODAY, '07:30', 'breakfast', ['ごはん', 'みそ汁', '納豆']);

const readMeals = async (store: RecordReader, date = TODAY) =>
  (await readMealDay(store, sampleParent.id, date)).meals;

async function openNewBreakfast(phone = createPhone()) {
  const app = await renderApp({ records: [sampleParent], phone, path: '/meals' });
  await pressButton('朝食を記録');
  return app;
}

async function openBreakfastWithPhoto() {
  const phone = createPhone();
  const path = getCachePath({ profileId: sampleParent.id, key: 'old' });
  await phone.fileStorage.writeBytes(path, OLD_JPEG);
  const records = [sampleParent, { ...breakfast, photoRemoteKey: 'old' }];
  const app = await renderApp({ records, phone, path: '/meals' });
  await pressButton(/7:30/);
  return app;
}

async function addFood(query: string, name: string) {
  await pressButton('食品を探す');
  await fillField('食品の名前', query);
  await screen.findByText('検索結果');
  await pressControl('checkbox', name);
  await pressButton(/品で決定/);
}

test('acceptance 8: the daily totals are 1.5 times the values of a food at multiplier 1.5', async () => {
  await openNewBreakfast();

  await addFood('ご飯', 'ごはん');
  await pressControl('radio', 'ごはんの量 1.5倍');
  await pressButton(SAVE_LABEL);

  // One serving has 234 kcal, 55.7 g carbohydrate, 3.8 g protein, 0.5 g fat and no salt.
  expect(await screen.findByText('今日の合計')).toBeOnTheScreen();
  const expectedTotals = [
    'エネルギー 351 kcal',
    '炭水化物 83.6 g',
    'たんぱく質 5.7 g',
    '脂質 0.8 g',
    '食塩相当量 0.0 g',
  ];
  for (const label of expectedTotals) expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('with the camera denied, the form explains it and the meal saves without a photo', async () => {
  const phone = createPhone();
  phone.camera.setPermission('denied');
  const { recordStore } = await openNewBreakfast(phone);

  await pressButton('撮影する');
  expect(await screen.findByText(/カメラの使用が許可されていません/)).toBeOnTheScreen();
  await fillField('メモ', 'パンだけ');
  await pressButton(SAVE_LABEL);

  const meals = await readMeals(recordStore);
  expect(meals.map((meal) => [meal.note, meal.photoRemoteKey])).toEqual([['パンだけ', undefined]]);
});

test('a photo alone is a meal whose energy is unknown rather than 0', async () => {
  const { phone } = await openNewBreakfast();
  phone.camera.enqueueJpeg(NEW_JPEG);

  await pressButton('撮影する');
  await pressButton('シャッター');
  await pressButton(SAVE_LABEL);

  expect(await screen.findByText('写真のみ')).toBeOnTheScreen();
  expect(screen.getByLabelText('エネルギー 記録なし')).toBeOnTheScreen();
});

test('a library photo is re-encoded with a long edge of 1280', async () => {
  const { phone } = await openNewBreakfast();
  const encodeJpeg = jest.spyOn(phone.photoPicker, 'encodeJpeg');
  phone.camera.enqueueJpeg(NEW_JPEG);

  await pressButton('写真を選ぶ');

  expect(encodeJpeg).toHaveBeenCalledWith(expect.anything(), { maxLongEdge: 1280 });
});

test('unsaved input survives the food search and a failed capture', async () => {
  const { recordStore } = await openNewBreakfast();

  await fillField('メモ', '食欲あり');
  await addFood('ばなな', 'バナナ');
  await pressButton('撮影する');
  await pressButton('シャッター');
  await screen.findByText(/撮影できませんでした/);
  await pressButton('閉じる');
  await pressButton(SAVE_LABEL);

  expect(await readMeals(recordStore)).toMatchObject([
    { note: '食欲あり', items: [{ label: 'バナナ' }] },
  ]);
});

test('a query without a match becomes a manual item', async () => {
  const { recordStore } = await openNewBreakfast();

  await pressButton('食品を探す');
  await fillField('食品の名前', 'ムサカ');
  await pressButton('この名前で手入力する');
  await fillField('エネルギー', '３２０');
  await pressButton('食事に追加');
  await pressButton('1品で決定');
  await pressButton(SAVE_LABEL);

  const [meal] = await readMeals(recordStore);
  expect(meal?.items).toEqual([{ label: 'ムサカ', multiplier: 1, kcal: 320 }]);
});

test('the search lists recently used foods first', async () => {
  const lunch = createSampleMeal('2026-10-01', '12:00', 'lunch', ['冷やし中華']);
  await renderApp({ records: [sampleParent, lunch], path: '/meal/edit' });

  await pressButton('食品を探す');

  expect((await screen.findAllByRole('checkbox'))[0]).toHaveTextContent(/冷やし中華/);
});

test('a meal added on a past day belongs to that day and slot', async () => {
  const { recordStore } = await renderApp({ records: [sampleParent], path: '/meals' });

  await pressControl('tab', /1月8日/);
  await pressButton('夕食を記録');
  await fillField('メモ', '外食');
  await pressButton(SAVE_LABEL);

  expect(await readMeals(recordStore, '2027-01-08')).toMatchObject([{ slot: 'dinner' }]);
});

test('Home lists a meal with its energy and foods', async () => {
  await renderApp({ records: [sampleParent, breakfast] });

  expect(await screen.findByText('朝食 351 kcal')).toBeOnTheScreen();
  expect(screen.getByText(/ごはん・みそ汁・納豆/)).toBeOnTheScreen();
});

test('undoing a deletion restores the meal with its photo', async () => {
  await openBreakfastWithPhoto();

  await pressButton('この記録を削除');
  await screen.findByText('今日の食事はまだありません');
  await pressButton('元に戻す');

  expect(await screen.findByLabelText('食事の写真')).toBeOnTheScreen();
});

test('undoing a photo replacement restores the earlier photo', async () => {
  const { phone, recordStore } = await openBreakfastWithPhoto();
  phone.camera.enqueueJpeg(NEW_JPEG);

  await pressButton('写真を選ぶ');
  await pressButton(SAVE_LABEL);
  await pressButton('元に戻す');

  const [meal] = await readMeals(recordStore);
  const files = [...phone.fileStorage.files];
  const file = files.find(([path]) => path.endsWith(`/${meal?.photoRemoteKey}.jpg`));
  expect(file?.[1]).toEqual(OLD_JPEG);
});

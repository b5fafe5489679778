import { act, fireEvent, screen } from '@testing-library/react-native';
import { PICKER_LABEL } from '../../dev/fakes/pickerLabel';
import { sampleChild, sampleParent } from '../../dev/sampleData/sampleFamily';
import { toInstantRange } from '../../src/domain/dates';
import type { RecordStore } from '../../src/services/storage/recordStore';
import {
  fillField,
  pickDateTime,
  pressButton,
  pressControl,
  returnToForeground,
} from '../support/actions';
import { createReading } from '../support/fixtures';
import { createPhone, renderApp } from '../support/renderApp';

const SAVE_LABEL = 'さくらさんの記録を保存';
const EMPTY_HOME = '今日の記録はまだありません';
const parentReading = createReading('2027-01-10 07:00', { systolic: 126, diastolic: 80 });
const childReading = createReading('2027-01-10 07:10', {
  profileId: sampleChild.id,
  systolic: 104,
  diastolic: 62,
});
const family = [sampleParent, sampleChild, parentReading, childReading];

const readReadings = (store: RecordStore) =>
  store.readRange(
    'vitalReading',
    sampleParent.id,
    toInstantRange({ from: '2026-01-01', to: '2027-12-31' }),
  );

async function savePressure(systolic: string, diastolic: string) {
  await fillField('上（最高）', systolic);
  await fillField('下（最低）', diastolic);
  await pressButton(SAVE_LABEL);
}

test('acceptance 1: creating the first profile leads to an empty Home', async () => {
  await renderApp();

  await pressButton('サインイン');
  await fillField('名前', 'Self');
  await pressButton('記録をはじめる');

  expect(await screen.findByText(EMPTY_HOME)).toBeOnTheScreen();
});

test('acceptance 3: an inverted pressure is blocked until it is corrected', async () => {
  const { recordStore } = await renderApp({ records: [sampleParent], path: '/vital-entry' });

  await savePressure('90', '120');
  expect(await screen.findByText('上の血圧は下より大きい値にしてください')).toBeOnTheScreen();
  expect(await readReadings(recordStore)).toEqual([]);

  await savePressure('120', '80');
  expect(await screen.findByText('120/80 mmHg')).toBeOnTheScreen();
});

test("acceptance 9: switching profile shows only that profile's reading", async () => {
  await renderApp({ records: family });
  await screen.findByText('126/80 mmHg');

  await pressButton(/記録する人を切り替える/);
  await pressControl('radio', /はると/);

  expect(await screen.findByText('104/62 mmHg')).toBeOnTheScreen();
  expect(screen.queryByText('126/80 mmHg')).toBeNull();
});

test('acceptance 12: deleting a profile removes it and its records everywhere', async () => {
  const { recordStore } = await renderApp({
    records: family,
    path: `/profiles/edit?id=${sampleParent.id}`,
  });

  await pressButton('このプロフィールを削除');
  await pressButton('記録ごと削除する');
  await screen.findByText('104/62 mmHg');
  await pressControl('tab', 'ふりかえりタブ');
  await pressButton(/診察レポートを作る/);
  await pressButton(/記録する人を切り替える/);

  expect(await screen.findByRole('radio', { name: /はると/ })).toBeChecked();
  expect(screen.queryByText('さくら', { includeHiddenElements: true })).toBeNull();
  expect(await readReadings(recordStore)).toEqual([]);
});

test('two quick taps on save create one record', async () => {
  const { recordStore } = await renderApp({ records: [sampleParent], path: '/vital-entry' });
  await fillField('脈拍', '64');

  const saveButton = screen.getByRole('button', { name: SAVE_LABEL });
  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await readReadings(recordStore)).toHaveLength(1);
});

test('a failed save is reported and the form keeps its input', async () => {
  const { phone, recordStore } = await renderApp({ records: [sampleParent], path: '/vital-entry' });
  const multiSet = jest
    .spyOn(phone.keyValueStorage, 'multiSet')
    .mockRejectedValue(new Error('The disk is full'));

  await savePressure('120', '80');
  await screen.findByText(/保存できませんでした/);
  multiSet.mockRestore();
  await pressButton(SAVE_LABEL);

  expect(await readReadings(recordStore)).toMatchObject([{ systolic: 120, diastolic: 80 }]);
});

test("the picker of an old reading opens at the reading's time", async () => {
  const records = [sampleParent, createReading('2026-07-03 07:10', { pulse: 64 })];
  await renderApp({ records, phone: createPhone('2026-07-09T12:00+09:00'), path: '/vitals' });

  await pressButton(/7:10/);
  await pressButton(/^日時/);

  expect(screen.getByLabelText(PICKER_LABEL)).toHaveDisplayValue('2026-07-03 07:10');
});

test('a future time is rejected', async () => {
  await renderApp({ records: [sampleParent], path: '/diary-note' });

  await fillField('内容', '散歩');
  await pickDateTime(/^日時/, '2027-01-10 09:42');
  await pressButton(SAVE_LABEL);

  expect(await screen.findByText('未来の日時は記録できません')).toBeOnTheScreen();
});

test('undo restores a deleted record', async () => {
  await renderApp({ records: family });
  await pressButton(/126\/80/);
  await pressButton('この記録を削除');
  await screen.findByText(EMPTY_HOME);

  await pressButton('元に戻す');

  expect(await screen.findByText('126/80 mmHg')).toBeOnTheScreen();
});

test('leaving a form with unsaved input asks first', async () => {
  await renderApp({ records: [sampleParent] });
  await pressButton('バイタルを記録');
  await fillField('脈拍', '64');

  await pressButton('戻る');

  expect(await screen.findByText('保存せずに戻りますか？')).toBeOnTheScreen();
});

test('one tap records a symptom-free day', async () => {
  await renderApp({ records: [sampleParent] });

  await pressButton('症状なし');

  expect(await screen.findByRole('button', { name: '9:41' })).toHaveTextContent(/症状なし/);
});

test('a custom symptom can be added and rated in one entry', async () => {
  await renderApp({ records: [sampleParent], path: '/symptom-entry' });

  await pressButton('ほかの症状を追加');
  await fillField('症状の名前', '目のかすみ');
  await pressButton('追加する');
  await pressControl('radio', '目のかすみの強さ 4');
  await pressButton(SAVE_LABEL);

  expect(await screen.findByText('目のかすみ 4')).toBeOnTheScreen();
});

test('Home moves to the new date after a week in memory', async () => {
  const { phone } = await renderApp({
    records: [sampleParent],
    phone: createPhone('2026-08-01T12:00+09:00'),
  });

  phone.clock.setTime('2026-08-08T12:00+09:00');
  await returnToForeground();

  expect(await screen.findByText('8月8日(土)')).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';
import { sampleChild, sampleParent } from '../../dev/sampleData/sampleFamily';
import { CHILD_ID, PARENT_ID } from '../../dev/sampleData/samplePeriod';
import { listDoses } from '../../src/domain/doses/doses';
import { readTreatment } from '../../src/services/queries/treatment';
import type { RecordStore } from '../../src/services/storage/recordStore';
import { fillField, pickDateTime, pressButton, pressControl } from '../support/actions';
import {
  createTimes,
  createTreatmentFixture,
  formatDue,
  infusionOptions,
  toRange,
  toTime,
  type TreatmentFixture,
} from '../support/doseFixtures';
import { createPhone, renderApp } from '../support/renderApp';

let fixture: TreatmentFixture;
beforeEach(() => {
  fixture = createTreatmentFixture();
});

function openApp(time: string, path = '/') {
  const records = [sampleParent, sampleChild, ...fixture.listRecords()];
  return renderApp({ records, path, phone: createPhone(toTime(time)) });
}

const july = toRange('7/1', '7/31');

const readLogs = async (store: RecordStore, profileId = PARENT_ID) =>
  (await readTreatment(store, profileId, july)).logs;

const readDueTimes = async (store: RecordStore) =>
  listDoses(await readTreatment(store, PARENT_ID, july), july, toTime('7/1')).map(formatDue);

test('acceptance 5: a dose at 08:00 with no action by 10:01 shows as missed', async () => {
  fixture.addMedicine('7/1 07:00');
  await openApp('7/1 10:01');

  expect(await screen.findByText('未記録・8:00・1錠')).toBeOnTheScreen();
});

test('one tap on Home records the next dose, and undo removes it', async () => {
  fixture.addMedicine('7/1 07:00');
  const { recordStore } = await openApp('7/1 07:55');

  await pressButton('8:00のテグレトール錠100mgを飲んだ');
  expect(await screen.findByText('服用済み')).toBeOnTheScreen();
  await pressButton('元に戻す');

  expect(await screen.findByText('次のお薬・8:00・1錠')).toBeOnTheScreen();
  expect(await readLogs(recordStore)).toEqual([]);
});

test('take all records every dose of one time and no later dose', async () => {
  fixture.addMedicine('7/1 07:00', { times: createTimes('08:00', '20:00') });
  fixture.addMedicine('7/1 07:00', { name: 'ロサルタン錠25mg' });
  const { recordStore } = await openApp('7/1 08:00');

  await pressButton('8:00の分をすべて飲んだ');

  await screen.findByText('2件のお薬を記録しました');
  expect((await readLogs(recordStore)).map(({ id }) => id.slice(-5))).toEqual(['08:00', '08:00']);
});

test("the Take dialog answers a child's dose while the parent is active", async () => {
  const { id } = fixture.addMedicine('7/1 07:00', { profileId: CHILD_ID });
  const path = `/dose/take?profileId=${CHILD_ID}&doseIds=${id}:2026-07-01:08:00`;
  const { recordStore } = await openApp('7/1 11:00', path);

  await screen.findByText('はるとさんの予定');
  await pickDateTime(/実際に飲んだ日時/, '2026-07-01 08:20');
  await pressButton('飲んだ');

  await screen.findByRole('button', { name: '記録する人を切り替える（いまはさくら）' });
  expect(await readLogs(recordStore, CHILD_ID)).toMatchObject([
    { status: 'taken', takenAt: toTime('7/1 08:20').toISOString() },
  ]);
});

test('snooze rings again in 10 minutes and stores no log', async () => {
  fixture.addMedicine('7/1 07:00', { alarmOn: true });
  const { phone, recordStore } = await openApp('7/1 08:01');
  phone.notificationScheduler.setPermission('granted');

  await pressButton(/次のお薬/);
  await pressButton('10分後に再通知');

  await waitFor(async () => {
    const pending = await phone.notificationScheduler.listPending();
    expect(pending.map(({ fireAt }) => fireAt)).toContainEqual(toTime('7/1 08:11'));
  });
  expect(await readLogs(recordStore)).toEqual([]);
});

test('a typed 点滴静注 product is saved as an infusion every 14 days and appears on the tab', async () => {
  await openApp('7/1 09:00', '/dose/record');

  await pressButton(/自分で入力する/);
  await fillField('お薬の名前', 'リプレガル点滴静注用3.5mg');
  await fillField('1回の量', '３');
  await pressButton('さくらさんのお薬を保存');

  expect(await screen.findByText('1回3瓶・14日ごと・10:00')).toBeOnTheScreen();
});

test('an active medicine cannot be added again', async () => {
  fixture.addMedicine('7/1 07:00');
  const { recordStore } = await openApp('7/1 09:00', '/medicine/edit');

  await fillField('お薬の名前', 'ﾃｸﾞﾚﾄｰﾙ錠１００ｍｇ');
  await pressButton('さくらさんのお薬を保存');

  expect(await screen.findByText(/すでに使用中のお薬にあります/)).toBeOnTheScreen();
  expect(await recordStore.readCollection('medication', PARENT_ID)).toHaveLength(1);
});

test('a time changed after the dose fell due starts tomorrow, and the screen says so', async () => {
  const { id } = fixture.addMedicine('7/1 07:00');
  const { recordStore } = await openApp('7/1 08:30', `/medicine/detail?id=${id}`);

  await pressButton('編集');
  await pickDateTime('時刻 8:00', '2026-07-01 09:00');
  await pressButton('さくらさんのお薬を保存');

  expect(await screen.findByText(/この日にちと時刻は明日からです/)).toBeOnTheScreen();
  expect((await readDueTimes(recordStore)).slice(0, 2)).toEqual(['7/1 8:00', '7/2 9:00']);
});

test('restarting a stopped medicine creates a new one', async () => {
  fixture.addMedicine('7/1 07:00');
  const { recordStore } = await openApp('7/3 09:00', '/medicines');

  await pressButton(/テグレトール/);
  await pressButton(/このお薬を終了する/);
  await pressButton('終了する');
  await pressControl('tab', '終了 1');
  await pressButton(/7月3日に終了/);
  await pressButton('このお薬を再開する');
  await pressButton('さくらさんのお薬を保存');

  await screen.findByRole('tab', { name: '使用中 1' });
  const medications = await recordStore.readCollection('medication', PARENT_ID);
  expect(medications.map(({ endDate }) => endDate)).toEqual(['2026-07-03', undefined]);
});

test('an infusion recorded two days early keeps its note, and can move the series', async () => {
  fixture.addMedicine('7/1 07:00', infusionOptions);
  const { recordStore } = await openApp('7/6 12:00', '/dose/record?date=2026-07-05');

  await screen.findByRole('radio', { name: '明日 10:00 の予定の分' });
  await fillField('メモ', '寒気があった');
  await pressButton('さくらさんの記録を保存');
  await pressButton('次回からも変える');

  await screen.findByText(/を記録しました/);
  expect(await readLogs(recordStore)).toMatchObject([{ status: 'taken', note: '寒気があった' }]);
  expect(await readDueTimes(recordStore)).toEqual(['7/7 10:00', '7/19 10:00']);
});

test('moving only one infusion leaves the later ones', async () => {
  const { id } = fixture.addMedicine('7/1 07:00', infusionOptions);
  const { recordStore } = await openApp('7/2 12:00', `/medicine/detail?id=${id}`);

  await pressButton(/次の予定/);
  await pressButton('予定の日を変える');
  await pressButton('予定を変更する');

  expect(await screen.findByRole('button', { name: /7月8日\(水\) 10:00/ })).toBeOnTheScreen();
  expect(await readDueTimes(recordStore)).toEqual(['7/8 10:00', '7/21 10:00']);
});

test('a taken dose can be changed to skipped from the timeline', async () => {
  fixture.recordDose('7/1 08:00', fixture.addMedicine('7/1 07:00'));
  const { recordStore } = await openApp('7/1 12:00');

  await pressButton(/服用済み/);
  await pressControl('radio', 'スキップ');
  await pressButton('さくらさんの記録を保存');

  await screen.findByText('記録を保存しました');
  expect(await readLogs(recordStore)).toMatchObject([{ status: 'skipped' }]);
});

test('undoing the deletion of a medicine restores its logs', async () => {
  const medication = fixture.addMedicine('7/1 07:00');
  fixture.recordDose('7/1 08:00', medication);
  const { recordStore } = await openApp('7/1 12:00', `/medicine/detail?id=${medication.id}`);

  await pressButton('このお薬を削除');
  await pressButton('削除する');
  await screen.findByText('今日の記録はまだありません');
  expect(await readLogs(recordStore)).toEqual([]);
  await pressButton('元に戻す');

  expect(await screen.findByText('服用済み')).toBeOnTheScreen();
});

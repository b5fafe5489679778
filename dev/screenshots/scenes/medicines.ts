import type { Page } from 'playwright-core';
import type { Draft } from '../../../src/domain/records';
import { createSampleFamily, sampleParent } from '../../sampleData/sampleFamily';
import { CHILD_ID, PARENT_ID } from '../../sampleData/samplePeriod';
import { fillField, pressButton, SCENE_TIME, scrollToEnd, type Scene } from '../scene';

const family = createSampleFamily(SCENE_TIME);
const empty = [sampleParent];

/** The family with a second morning medicine, and with neither morning dose answered. */
const unanswered: Draft[] = family.flatMap((record): Draft[] => {
  if (record.id === 'sample-losartan:2027-01-10:08:00') return [];
  if (record.entityType === 'medication' && record.id === 'sample-losartan') {
    return [record, { ...record, id: 'second', name: 'ランソプラゾールOD錠15mg「サワイ」' }];
  }
  if (record.entityType === 'doseSchedule' && record.medicationId === 'sample-losartan') {
    return [record, { ...record, id: 'second-schedule', medicationId: 'second' }];
  }
  return [record];
});

const getTakePath = (profileId: string, ...doseIds: string[]) =>
  `/dose/take?profileId=${profileId}&doseIds=${doseIds.join(',')}`;
const infusionPath = getTakePath(PARENT_ID, 'sample-fabrazyme:2027-01-19:10:00');
const getLogPath = (id: string) =>
  `/dose/record?profileId=${PARENT_ID}&partitionMonth=2027-01&id=${id}`;

const selectRadio = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name }).click();
const saveMedicine = (page: Page) => pressButton(page, 'さくらさんのお薬を保存');
const openStopped = (page: Page) => page.getByRole('tab', { name: /終了/ }).click();
const grantNotifications: Scene['prepare'] = (fakes) =>
  fakes.notificationScheduler.setPermission('granted');

const familyScenes: Scene[] = [
  { name: 'medicines', path: '/medicines' },
  {
    name: 'medicines-notifications-denied',
    path: '/medicines',
    prepare: (fakes) => fakes.notificationScheduler.setPermission('denied'),
  },
  {
    name: 'medicines-read-error',
    path: '/medicines',
    prepare: (fakes) => fakes.keyValueStorage.values.set('records/sample-sakura/doseSchedule', '{'),
  },
  { name: 'medicines-stopped', path: '/medicines', act: openStopped },
  { name: 'medicines-empty', path: '/medicines', records: empty },
  { name: 'medicines-stopped-empty', path: '/medicines', records: empty, act: openStopped },
  { name: 'medicines-chooser', path: '/medicines', act: (page) => pressButton(page, 'お薬を追加') },
  { name: 'medicine-detail', path: '/medicine/detail?id=sample-fabrazyme' },
  {
    name: 'medicine-detail-history',
    path: '/medicine/detail?id=sample-tegretol',
    act: scrollToEnd,
  },
  { name: 'medicine-detail-stopped', path: '/medicine/detail?id=sample-biofermin' },
  { name: 'medicine-detail-not-found', path: '/medicine/detail?id=deleted' },
  {
    name: 'medicine-detail-delete',
    path: '/medicine/detail?id=sample-calonal',
    act: (page) => pressButton(page, 'このお薬を削除'),
  },
  {
    name: 'medicine-detail-stop',
    path: '/medicine/detail?id=sample-losartan',
    act: (page) => pressButton(page, /このお薬を終了する/),
  },
  { name: 'medicine-form', path: '/medicine/edit' },
  {
    name: 'medicine-form-infusion',
    path: '/medicine/edit',
    act: async (page) => {
      await fillField(page, 'お薬の名前', 'リプレガル点滴静注用3.5mg');
      await page.getByRole('switch').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'medicine-form-errors',
    path: '/medicine/edit',
    act: async (page) => {
      await fillField(page, 'お薬の名前', 'ロサルタン錠２５ｍｇ');
      await fillField(page, '1回の量', '');
      await saveMedicine(page);
    },
  },
  {
    name: 'medicine-form-times',
    path: '/medicine/edit?id=sample-tegretol',
    act: async (page) => {
      await selectRadio(page, '曜日を決めて');
      await page.getByRole('checkbox', { name: '月' }).click();
      await page.getByRole('checkbox', { name: '時刻ごとに量を変える' }).click();
      await page.getByRole('switch').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'medicine-form-details',
    path: '/medicine/edit?id=sample-losartan',
    act: async (page) => {
      await pressButton(page, '時刻を追加');
      await scrollToEnd(page);
    },
  },
  { name: 'dose-home', records: unanswered },
  { name: 'dose-take', path: getTakePath(CHILD_ID, 'sample-child-tegretol:2027-01-10:19:00') },
  {
    name: 'dose-take-several',
    records: unanswered,
    path: getTakePath(PARENT_ID, 'sample-losartan:2027-01-10:08:00', 'second:2027-01-10:08:00'),
  },
  { name: 'dose-take-answered', path: getTakePath(PARENT_ID, 'sample-losartan:2027-01-10:08:00') },
  { name: 'dose-take-not-found', path: getTakePath(PARENT_ID, 'deleted:2027-01-10:08:00') },
  { name: 'dose-take-infusion', path: infusionPath },
  {
    name: 'dose-take-series-question',
    path: infusionPath,
    act: (page) => pressButton(page, '点滴した'),
  },
  { name: 'dose-move', path: infusionPath, act: (page) => pressButton(page, '予定の日を変える') },
  { name: 'dose-record', path: '/dose/record', act: (page) => selectRadio(page, /テグレトール/) },
  { name: 'dose-record-empty', path: '/dose/record', records: empty },
  { name: 'dose-log-edit', path: getLogPath('sample-losartan:2027-01-10:08:00') },
  { name: 'dose-log-final', path: getLogPath('sample-fabrazyme:2027-01-05:10:00') },
];

export const scenes: Scene[] = familyScenes.map((scene) => ({
  records: family,
  prepare: grantNotifications,
  ...scene,
}));

import type { Page } from 'playwright-core';
import type { Draft, Visit } from '../../../src/domain/records';
import type { FakeServices } from '../../fakes/fakeServices';
import { createSampleFamily, sampleParent } from '../../sampleData/sampleFamily';
import { PARENT_ID } from '../../sampleData/samplePeriod';
import { fillField, pressButton, SCENE_TIME, scrollToEnd, type Scene } from '../scene';

const family = createSampleFamily(SCENE_TIME);

const overdueInfusion: Draft<Visit> = {
  entityType: 'visit',
  id: 'overdue',
  profileId: PARENT_ID,
  facility: 'みどり野総合病院',
  department: '外来点滴室',
  startAt: '2027-01-05T01:00:00.000Z',
  visitType: 'infusion',
  status: 'planned',
};
const withOverdue = [...family, overdueInfusion];
const longName = '地方独立行政法人みどり野市立病院機構みどり野こども・おとな総合医療センター';

const allowNotifications = (fakes: FakeServices) =>
  fakes.notificationScheduler.setPermission('granted');

const tabScene = { records: family, path: '/visits', prepare: allowNotifications };
const formScene = { ...tabScene, path: '/visit/edit' };
const completionPath = `/visit/complete?id=overdue&profileId=${PARENT_ID}`;
const createDetailScene = (dateAndTime: string) => ({
  ...tabScene,
  path: `/visit/detail?id=${PARENT_ID}-visit-${dateAndTime}`,
});

const selectTab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();
const pressSwitch = (page: Page, name: RegExp) => page.getByRole('switch', { name }).click();

export const scenes: Scene[] = [
  { name: 'visits', ...tabScene },
  { name: 'visits-overdue', ...tabScene, records: withOverdue },
  { name: 'visits-overdue-home', records: [sampleParent, overdueInfusion], act: scrollToEnd },
  { name: 'visits-empty', ...tabScene, records: [sampleParent] },
  {
    name: 'visits-notifications-denied',
    ...tabScene,
    prepare: (fakes) => fakes.notificationScheduler.setPermission('denied'),
  },
  {
    name: 'visits-read-error',
    ...tabScene,
    prepare: (fakes) => fakes.keyValueStorage.values.set('records/sample-sakura/visit', '{'),
  },
  { name: 'visits-past', ...tabScene, act: (page) => selectTab(page, 'これまで') },
  {
    name: 'visits-past-empty',
    ...tabScene,
    records: [sampleParent],
    act: (page) => selectTab(page, 'これまで'),
  },
  {
    name: 'visits-calendar',
    ...tabScene,
    act: (page) => selectTab(page, 'カレンダー').then(() => pressButton(page, /^1月19日/)),
  },
  {
    name: 'visits-time-zone-changed',
    ...tabScene,
    prepare: (fakes) => (fakes.clock.hasTimeZoneChanged = () => true),
    act: (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),
  },
  { name: 'visit-planned', ...createDetailScene('2027-01-19-1000') },
  { name: 'visit-done', ...createDetailScene('2026-12-12-1000') },
  { name: 'visit-cancelled', ...createDetailScene('2026-11-25-1530') },
  { name: 'visit-not-found', ...createDetailScene('missing') },
  {
    name: 'visit-long-name',
    records: [sampleParent, { ...overdueInfusion, facility: longName }],
    path: '/visit/detail?id=overdue',
  },
  { name: 'visit-form', ...formScene },
  { name: 'visit-form-end', ...formScene, act: scrollToEnd },
  { name: 'visit-form-done', ...formScene, path: '/visit/edit?status=done' },
  { name: 'visit-form-invalid', ...formScene, act: (page) => pressButton(page, /予定を保存/) },
  {
    name: 'visit-form-calendar-denied',
    ...formScene,
    prepare: (fakes) => fakes.calendar.setPermission('denied'),
    act: (page) => pressSwitch(page, /カレンダーに追加/).then(() => scrollToEnd(page)),
  },
  {
    name: 'visit-form-exact-alarm',
    ...formScene,
    prepare: (fakes) => (fakes.systemSettings.openExactAlarmSettings = async () => undefined),
    act: (page) =>
      fillField(page, '医療機関', 'みどり野総合病院').then(() => pressButton(page, /予定を保存/)),
  },
  {
    name: 'visit-complete',
    records: family,
    path: `/visit/complete?id=${PARENT_ID}-visit-2027-01-19-1000&profileId=${PARENT_ID}`,
  },
  {
    name: 'visit-complete-infusion',
    records: withOverdue.filter(({ entityType }) => entityType !== 'doseLog'),
    path: completionPath,
    act: (page) => pressSwitch(page, /次回の予定を追加/),
  },
  { name: 'visit-complete-infusion-recorded', records: withOverdue, path: completionPath },
  {
    name: 'visit-complete-no-medicine',
    records: [sampleParent, overdueInfusion],
    path: completionPath,
  },
];

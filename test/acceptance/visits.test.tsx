import { act, waitFor } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { seedSession } from '../../dev/fakes/cachedSession';
import { sampleChild, sampleParent } from '../../dev/sampleData/sampleFamily';
import { toInstantRange } from '../../src/domain/dates';
import type { Draft } from '../../src/domain/records';
import type { NotificationAction } from '../../src/services/device/notificationScheduler';
import { syncNotifications } from '../../src/services/reminders/notificationSync';
import { createRuntime } from '../../src/services/runtime';
import type { RecordStore } from '../../src/services/storage/recordStore';
import {
  fillField,
  pickDateTime,
  pressButton,
  pressControl,
  returnToForeground,
} from '../support/actions';
import { toInstantInJapan } from '../support/fixtures';
import { createAlarmMedicine } from '../support/reminderFixtures';
import { createPhone, renderApp } from '../support/renderApp';
import { createVisit } from '../support/visitFixtures';

type Phone = ReturnType<typeof createPhone>;

const NOTIFICATION_WARNING = /通知が許可されていないため/;

function createPhoneWithNotifications() {
  const phone = createPhone();
  phone.notificationScheduler.setPermission('granted');
  return phone;
}

/** Advances the clock to the first pending notification and responds to it. */
async function respondToFirstNotification(phone: Phone, action: NotificationAction) {
  const [notification] = await phone.notificationScheduler.listPending();
  if (!notification) throw new Error('No notification is pending');
  phone.clock.setTime(notification.fireAt);
  await phone.notificationScheduler.fireTap(notification, action);
}

/** Starts the app through a response to the first notification of `records`. */
async function launchFromNotification(records: Draft[], action: NotificationAction) {
  const phone = createPhoneWithNotifications();
  await seedSession(phone, [sampleParent, sampleChild, ...records]);
  await syncNotifications(createRuntime(phone));
  await respondToFirstNotification(phone, action);
  return renderApp({ phone });
}

const waitForPendingCount = (phone: Phone, count: number) =>
  waitFor(async () => expect(await phone.notificationScheduler.listPending()).toHaveLength(count));

const readTodaysLogs = (store: RecordStore, profileId: string) =>
  store.readRange('doseLog', profileId, toInstantRange({ from: '2027-01-10', to: '2027-01-10' }));

async function saveNewVisit() {
  await fillField('医療機関', 'みどり野総合病院');
  await pressButton('さくらさんの予定を保存');
}

describe('alarms', () => {
  const childMedicine = createAlarmMedicine({ profileId: sampleChild.id });

  test('acceptance 6: tapping Taken on an alarm set 2 minutes ahead marks the dose taken', async () => {
    const phone = createPhoneWithNotifications();
    const { recordStore } = await renderApp({ phone, records: [sampleParent] });
    await act(() => recordStore.saveRecords(createAlarmMedicine({ timesOfDay: ['09:43'] })));
    await waitForPendingCount(phone, 60);

    await act(() => respondToFirstNotification(phone, 'taken'));

    expect(await screen.findByText('さくらさんのお薬を記録しました')).toBeOnTheScreen();
    expect(await readTodaysLogs(recordStore, sampleParent.id)).toMatchObject([
      { status: 'taken', scheduledAt: toInstantInJapan('2027-01-10 09:43') },
    ]);
  });

  test("Taken on a child's alarm from a cold start stores one log, for the child", async () => {
    const { recordStore } = await launchFromNotification(childMedicine, 'taken');

    await screen.findByText('はるとさんのお薬を記録しました');
    expect(await readTodaysLogs(recordStore, sampleChild.id)).toMatchObject([{ status: 'taken' }]);
    expect(await readTodaysLogs(recordStore, sampleParent.id)).toEqual([]);
  });

  test('a tap on an alarm opens the Take dialog for its doses', async () => {
    await launchFromNotification(childMedicine, 'open');

    await waitFor(() => expect(screen).toHavePathname('/dose/take'));
    expect(screen).toHaveSearchParams({
      profileId: sampleChild.id,
      doseIds: 'medicine:2027-01-10:12:00',
    });
  });

  test("a tap on a child's visit reminder opens that visit", async () => {
    const visit = createVisit({ profileId: sampleChild.id, department: '小児科' });
    await launchFromNotification([visit], 'open');

    expect(await screen.findByText('みどり野総合病院 小児科')).toBeOnTheScreen();
  });

  test('with notifications denied, a reminder is saved and a banner warns', async () => {
    const phone = createPhone();
    phone.notificationScheduler.setPermission('denied');
    await renderApp({ phone, records: [sampleParent], path: '/visits' });

    await pressButton('通院を追加');
    await saveNewVisit();

    expect(await screen.findByText(NOTIFICATION_WARNING)).toBeOnTheScreen();
    expect(screen.getByText('1月17日(日) 10:00')).toBeOnTheScreen();
  });

  test('allowing notifications from the banner schedules the saved reminder', async () => {
    const { phone } = await renderApp({ records: [sampleParent, createVisit()], path: '/visits' });

    await pressButton('通知を許可する');

    await waitForPendingCount(phone, 1);
    expect(screen.queryByText(NOTIFICATION_WARNING)).toBeNull();
  });

  test("only the first saved reminder leads to Android's exact-alarm setting", async () => {
    const phone = createPhone();
    phone.systemSettings.openExactAlarmSettings = jest.fn(async () => undefined);
    await renderApp({ phone, records: [sampleParent], path: '/visits' });

    await pressButton('通院を追加');
    await saveNewVisit();
    await pressButton('設定を開く');
    await pressButton('通院を追加');
    await saveNewVisit();

    await screen.findByText('その後の予定');
    expect(phone.systemSettings.openExactAlarmSettings).toHaveBeenCalledTimes(1);
  });

  test('a time zone change asks the user to restart the app', async () => {
    const { phone } = await renderApp({ records: [sampleParent] });

    phone.clock.hasTimeZoneChanged = () => true;
    await returnToForeground();

    expect(await screen.findByText('アプリを開き直してください')).toBeOnTheScreen();
  });
});

describe('visits', () => {
  test('acceptance 7: a planned visit appears in the calendar, and cancelling removes it', async () => {
    const { phone } = await renderApp({ records: [sampleParent], path: '/visits' });

    await pressButton('通院を追加');
    await pickDateTime(/^日時/, '2027-01-19 10:00');
    await pressControl('switch', /カレンダーに追加/);
    await saveNewVisit();
    await pressButton('くわしく見る');
    expect([...phone.calendar.events.values()]).toMatchObject([
      { title: '通院（さくら）', startAt: new Date('2027-01-19T10:00') },
    ]);

    await pressButton('予定をキャンセル');
    await screen.findByText('予定に戻す');
    expect(phone.calendar.events.size).toBe(0);
  });

  test('with the calendar denied, the toggle stays off with an explanation', async () => {
    const phone = createPhone();
    phone.calendar.setPermission('denied');
    await renderApp({ phone, records: [sampleParent], path: '/visit/edit' });

    await pressControl('switch', /カレンダーに追加/);

    expect(await screen.findByText(/カレンダーへのアクセスが許可されていない/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /カレンダーに追加/ })).not.toBeChecked();
  });

  test('a past visit can be entered directly with a suggested facility', async () => {
    await renderApp({ records: [sampleParent, createVisit()], path: '/visits' });

    await pressControl('tab', 'これまで');
    await pressButton('通院を追加');
    await pickDateTime(/^日時/, '2026-12-12 10:00');
    await pressButton('みどり野総合病院');
    await pressButton('さくらさんの記録を保存');

    expect(await screen.findByText('12月12日(土) 10:00')).toBeOnTheScreen();
  });

  /** The visit was on 1/9, a day before the scheduled infusion. */
  async function completeInfusionVisit(seriesAnswer: string) {
    const visit = createVisit({
      visitType: 'infusion',
      startAt: toInstantInJapan('2027-01-09 10:00'),
    });
    const infusion = createAlarmMedicine({ route: 'infusion', intervalDays: 14 });
    const { recordStore } = await renderApp({ records: [sampleParent, visit, ...infusion] });
    await pressButton(/の通院を記録する/);
    await pressControl('switch', /次回の予定を追加/);
    await pressButton('さくらさんの記録を保存');
    await pressButton(seriesAnswer);
    return { recordStore, visit };
  }

  test('an overdue infusion visit is completed from Home with its infusion and next date', async () => {
    const { recordStore, visit } = await completeInfusionVisit('今回だけ');

    expect(await screen.findByText('次の通院・あと13日')).toBeOnTheScreen();
    expect(await readTodaysLogs(recordStore, sampleParent.id)).toMatchObject([
      { status: 'taken', takenAt: visit.startAt },
    ]);
  });

  test('completing an infusion visit on another day can move the series', async () => {
    await completeInfusionVisit('次回からも変える');

    await pressControl('tab', 'お薬タブ');

    expect(await screen.findByText('次回 1/23(土)')).toBeOnTheScreen();
  });
});

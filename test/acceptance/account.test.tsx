import { act, screen } from '@testing-library/react-native';
import { seedSession } from '../../dev/fakes/cachedSession';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createStandInServer } from '../../dev/fakes/standInServer';
import { createFakeClock } from '../../dev/fakes/system';
import { sampleChild, sampleParent } from '../../dev/sampleData/sampleFamily';
import { usePreferenceStore } from '../../src/stores/preferenceStore';
import { pressButton, pressControl, returnToForeground } from '../support/actions';
import { createPhone, renderApp, TEST_TIME } from '../support/renderApp';
import { createInvalidMeal, createReading } from '../support/syncRecords';

const records = [sampleParent];

async function openSettings(phone = createPhone()) {
  const app = await renderApp({ phone, records, path: '/settings' });
  await screen.findByRole('button', { name: '今すぐ同期' });
  return app;
}

/** A new phone whose account already holds two profiles and a reading, served two per page. */
async function createReinstalledPhone() {
  const server = createStandInServer({ pageSize: 2 });
  const createClient = () => createFakeServices(createFakeClock(TEST_TIME), server);
  await seedSession(createClient(), [sampleParent, sampleChild, createReading({ pulse: 64 })]);
  return createClient();
}

test('acceptance 10: a record saved offline waits, and syncs when the network returns', async () => {
  const phone = createPhone();
  phone.network.setOnline(false);
  const { recordStore } = await openSettings(phone);
  await act(() => recordStore.saveRecords([createReading()]));
  await screen.findByText('同期待ち 1件');

  await act(async () => phone.network.setOnline(true));

  expect(await screen.findByText('同期済み')).toBeOnTheScreen();
  expect(phone.standInServer.getAccount().listRecords()).toHaveLength(2);
});

test('sign-in after a reinstall shows the restore count, then Home with the records', async () => {
  const { phone } = await renderApp({ phone: await createReinstalledPhone() });
  phone.standInServer.setResponseDelay(500);

  await pressButton('サインイン');

  expect(await screen.findByText('2件')).toBeOnTheScreen();
  expect(await screen.findByText(/64/)).toBeOnTheScreen();
});

test('an interrupted restore does not open the diary, and can be resumed', async () => {
  const { phone } = await renderApp({ phone: await createReinstalledPhone() });
  phone.standInServer.setFault('unreachable', 2);
  await pressButton('サインイン');
  await screen.findByText('記録を読み込めませんでした');

  phone.standInServer.setFault(undefined);
  await pressButton('続きから読み込む');

  expect(await screen.findByText(/64/)).toBeOnTheScreen();
});

test('a 401 leads to sign-in, after which the unsynced record is sent', async () => {
  const { phone, recordStore } = await openSettings();
  phone.standInServer.expireSessions();
  await act(() => recordStore.saveRecords([createReading()]));
  await screen.findByText(/有効期限が切れました/);

  await pressButton('サインイン');

  await screen.findByRole('button', { name: '設定' });
  expect(phone.standInServer.getAccount().listRecords()).toHaveLength(2);
});

test('signing in as another account warns before it starts empty', async () => {
  const phone = createPhone();
  await seedSession(phone, records);
  await phone.tokenStorage.deleteToken();
  phone.identityProviders = [{ label: 'サインイン', requestCredential: async () => 'other-user' }];
  await renderApp({ phone });

  await pressButton('サインイン');
  await pressButton('削除して切り替える');

  expect(await screen.findByText('どなたの記録をつけますか？')).toBeOnTheScreen();
});

test('sign-out warns about unsynced records before it erases them', async () => {
  const { phone, recordStore } = await openSettings();
  phone.network.setOnline(false);
  await act(() => recordStore.saveRecords([createReading()]));

  await pressButton('サインアウト');
  await screen.findByText(/同期していない記録や写真が1件/);
  await pressButton('削除してサインアウト');

  expect(await screen.findByRole('button', { name: 'サインイン' })).toBeOnTheScreen();
  expect([...phone.keyValueStorage.values.keys()]).toEqual([]);
});

test('account deletion says so when the server is unreachable', async () => {
  const { phone } = await renderApp({ records, path: '/settings/delete-account' });
  phone.standInServer.setFault('unreachable');

  await pressButton('アカウントを削除する');
  await pressButton('すべて削除する');

  expect(await screen.findByText(/削除できませんでした/)).toBeOnTheScreen();
});

test('account deletion ends at sign-in', async () => {
  await renderApp({ records, path: '/settings/delete-account' });

  await pressButton('アカウントを削除する');
  await pressButton('すべて削除する');

  expect(await screen.findByText('アカウントを削除しました')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'サインイン' })).toBeOnTheScreen();
});

test('a record that the server rejects is listed', async () => {
  const { recordStore } = await openSettings();
  await act(() => recordStore.saveRecords([createInvalidMeal()]));

  await pressButton(/送信できない記録/);

  expect(await screen.findByText('さくら・今日 7:00')).toBeOnTheScreen();
});

test('a denied permission opens the system settings and is read again on return', async () => {
  const phone = createPhone();
  phone.notificationScheduler.setPermission('denied');
  await openSettings(phone);

  await pressButton('通知の設定を開く');
  phone.notificationScheduler.setPermission('granted');
  await returnToForeground();

  expect(phone.systemSettings.openedScreens).toEqual(['app']);
  expect(await screen.findByText('許可済み')).toBeOnTheScreen();
});

test('the font size survives a restart', async () => {
  const { phone } = await openSettings();
  await pressControl('tab', '特大');
  screen.unmount();

  await renderApp({ phone });

  expect(usePreferenceStore.getState().fontSize).toBe('extraLarge');
});

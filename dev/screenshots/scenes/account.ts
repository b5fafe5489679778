import type { FakeServices } from '../../fakes/fakeServices';
import { sampleChild, sampleParent } from '../../sampleData/sampleFamily';
import { pressButton, scrollToEnd, type Scene } from '../scene';

const records = [sampleParent, sampleChild];
const path = '/settings';

/** Leaves two edits unsent: one that the server rejects, and one that loses to another phone. */
function prepareSyncReview({ keyValueStorage: { values }, standInServer }: FakeServices) {
  const meal = {
    entityType: 'meal' as const,
    id: 'meal',
    profileId: 'sample-haruto',
    partitionMonth: '2027-01',
    updatedAt: '2027-01-09T22:40:00.000Z',
    deleted: false as const,
    at: '2027-01-09T22:30:00.000Z',
    slot: 'breakfast' as const,
    items: [],
  };
  const invalidMeal = { ...meal, id: 'invalid', at: '2027-01-08T10:00:00.000Z', note: '\u0000' };
  const key = 'records/sample-haruto/meal/2027-01';
  values.set(
    key,
    JSON.stringify([meal, invalidMeal].map((record) => ({ ...record, syncState: 'local' }))),
  );
  values.set('queue', JSON.stringify([key]));
  standInServer.getAccount().pushRecords([{ ...meal, updatedAt: '2027-01-09T23:00:00.000Z' }]);
}

/** Holds the restore after its first page of 5,000 records. */
function prepareLongRestore({ standInServer, server }: FakeServices) {
  const fields = { entityType: 'symptomType', updatedAt: '2027-01-01T00:00:00.000Z' } as const;
  standInServer.getAccount().pushRecords(
    Array.from({ length: 5001 }, (_, index) => ({
      ...fields,
      id: `symptom-${index}`,
      code: `symptom-${index}`,
      labelJa: '症状',
      builtIn: false,
      deleted: false,
    })),
  );
  server.adapter = (config) =>
    config.params?.since ? new Promise(() => undefined) : standInServer.adapter(config);
}

export const scenes: Scene[] = [
  { name: 'account-sign-in' },
  {
    name: 'account-sign-in-failed',
    prepare: (fakes) => fakes.standInServer.setFault('unreachable'),
    act: (page) => pressButton(page, 'サインイン'),
  },
  {
    name: 'account-expired',
    records,
    prepare: (fakes) => fakes.standInServer.expireSessions(),
  },
  {
    name: 'account-switch',
    records,
    prepare: (fakes) => {
      fakes.identityProviders[0] = {
        label: 'サインイン',
        requestCredential: async () => 'other-user',
      };
      return fakes.tokenStorage.deleteToken();
    },
    act: (page) => pressButton(page, 'サインイン'),
  },
  {
    name: 'account-restore',
    prepare: prepareLongRestore,
    act: (page) => pressButton(page, 'サインイン'),
  },
  {
    name: 'account-restore-failed',
    prepare: (fakes) => fakes.standInServer.setFault('unreachable', 1),
    act: (page) => pressButton(page, 'サインイン'),
  },
  {
    name: 'settings',
    records,
    path,
    prepare: (fakes) => fakes.notificationScheduler.setPermission('granted'),
  },
  { name: 'settings-end', records, path, act: scrollToEnd },
  {
    name: 'settings-denied',
    records,
    path,
    prepare: (fakes) => {
      fakes.notificationScheduler.setPermission('denied');
      fakes.calendar.setPermission('denied');
      fakes.systemSettings.openExactAlarmSettings = async () => undefined;
    },
  },
  {
    name: 'settings-offline',
    records,
    path,
    prepare: ({ network, keyValueStorage: { values } }) => {
      const key = 'records/account/profile';
      values.set(key, values.get(key)?.replaceAll('"synced"', '"local"') ?? '[]');
      values.set('queue', JSON.stringify([key]));
      network.setOnline(false);
    },
    act: (page) => page.getByText(/あとで自動的に同期します/).scrollIntoViewIfNeeded(),
  },
  {
    name: 'settings-sync-notices',
    records,
    path,
    prepare: prepareSyncReview,
    act: (page) => page.getByText('重なった変更').scrollIntoViewIfNeeded(),
  },
  {
    name: 'settings-sync-review',
    records,
    path: '/settings/sync-review',
    prepare: prepareSyncReview,
  },
  { name: 'settings-sync-review-empty', records, path: '/settings/sync-review' },
  { name: 'settings-privacy', records, path: '/settings/privacy' },
  { name: 'settings-licenses', records, path: '/settings/licenses' },
  { name: 'settings-sign-out', records, path, act: (page) => pressButton(page, 'サインアウト') },
  {
    name: 'settings-sign-out-unsynced',
    records,
    path,
    prepare: prepareSyncReview,
    act: (page) => pressButton(page, 'サインアウト'),
  },
  {
    name: 'settings-delete-account',
    records,
    path: '/settings/delete-account',
    act: (page) => pressButton(page, 'アカウントを削除する'),
  },
  {
    name: 'settings-delete-account-failed',
    records,
    path: '/settings/delete-account',
    prepare: (fakes) => fakes.standInServer.setFault('unreachable'),
    act: async (page) => {
      await pressButton(page, 'アカウントを削除する');
      await pressButton(page, 'すべて削除する');
    },
  },
];

import { getPartitionMonth, type Draft, type SyncRecord } from '../../src/domain/records';
import type { Services } from '../../src/services/services';
import { createRecordStore } from '../../src/services/storage/recordStore';
import { applyServerRecords } from '../../src/services/sync/conflicts';
import { writePullProgress } from '../../src/services/sync/pullChanges';
import type { StandInServer } from './standInServer';

type Phone = Pick<Services, 'keyValueStorage' | 'tokenStorage' | 'clock'> & {
  standInServer: StandInServer;
};

/** Puts a phone and its stand-in server in the state of a user who has saved and synced `drafts`. */
export async function seedSession(phone: Phone, drafts: readonly Draft[]) {
  const now = phone.clock.now().toISOString();
  const records = drafts.map(
    (draft) =>
      ({
        ...draft,
        partitionMonth: getPartitionMonth(draft),
        updatedAt: now,
        deleted: false,
      }) as SyncRecord,
  );
  const account = phone.standInServer.getAccount();
  account.pushRecords(records);

  const store = createRecordStore(phone.keyValueStorage, phone.clock);
  await store.setAccountId(account.id);
  await applyServerRecords(store, records);
  await writePullProgress(store, {
    since: account.getLastCursor(),
    recordCount: records.length,
    completedAt: now,
  });
  await phone.tokenStorage.writeToken(phone.standInServer.createSession().token);
}

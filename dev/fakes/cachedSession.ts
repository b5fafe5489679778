import type { Draft } from '../../src/domain/records';
import type { Services } from '../../src/services/services';
import { createRecordStore } from '../../src/services/storage/recordStore';
import { STAND_IN_SESSION } from './standInServer';

/** Puts a phone in the state of a signed-in user who has saved `records`. */
export async function seedSession(
  services: Pick<Services, 'keyValueStorage' | 'tokenStorage' | 'clock'>,
  records: readonly Draft[],
) {
  const store = createRecordStore(services.keyValueStorage, services.clock);
  await store.setAccountId(STAND_IN_SESSION.accountId);
  await store.saveRecords(records);
  await services.tokenStorage.writeToken(STAND_IN_SESSION.token);
}

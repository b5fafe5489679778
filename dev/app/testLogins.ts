import { getPartitionMonth, type SyncRecord } from '../../src/domain/records';
import { createApiClient, requestSession, type ApiClient } from '../../src/services/api/apiClient';
import type { IdentityProvider } from '../../src/services/device/identity';
import type { Services } from '../../src/services/services';
import { createSampleFamily } from '../sampleData/sampleFamily';

// The dev server takes any credential as the account's subject.
const EMPTY_SUBJECT = 'empty-account';
const SAMPLE_SUBJECT = 'sample-family';

const PUSH_BATCH_SIZE = 1000;

/** Earlier than any edit, so that a sample never replaces one. */
const SAMPLE_UPDATED_AT = '2020-01-01T00:00:00.000Z';

async function pushSampleFamily(api: ApiClient) {
  const records = createSampleFamily(new Date()).map(
    (draft) =>
      ({
        ...draft,
        partitionMonth: getPartitionMonth(draft),
        updatedAt: SAMPLE_UPDATED_AT,
        deleted: false,
      }) as SyncRecord,
  );
  for (let start = 0; start < records.length; start += PUSH_BATCH_SIZE) {
    const { invalidRecords } = await api.pushRecords(records.slice(start, start + PUSH_BATCH_SIZE));
    if (invalidRecords.length > 0) {
      throw new Error(`The server rejected sample records: ${JSON.stringify(invalidRecords)}`);
    }
  }
}

/** Samples depend on the date, so those of two days would contradict each other in one account. */
async function seedSampleAccountOnce(server: Services['server']) {
  const { token } = await requestSession(server, SAMPLE_SUBJECT);
  const api = createApiClient(server, token);
  const { records } = await api.pullRecords();
  if (records.length === 0) await pushSampleFamily(api);
  await api.revokeSession();
}

export const createTestLogins = (server: Services['server']): IdentityProvider[] => [
  {
    label: 'サンプル家族で試す',
    requestCredential: async () => {
      await seedSampleAccountOnce(server);
      return SAMPLE_SUBJECT;
    },
  },
  { label: '空のアカウントで試す', requestCredential: async () => EMPTY_SUBJECT },
];

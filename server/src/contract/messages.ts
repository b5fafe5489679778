import { z } from 'zod';
import { idField } from '../records/fields.js';
import { syncRecordSchema } from '../records/schemas.js';

export const signInRequestSchema = z
  .object({ credential: z.string().min(1).max(16384) })
  .meta({ id: 'SignInRequest' });

export const signInResponseSchema = z
  .object({ token: z.string(), accountId: z.string() })
  .meta({ id: 'SignInResponse' });

const invalidRecordSchema = z
  .object({
    index: z.int().describe('Position in the request `records` array.'),
    id: z.string().optional(),
    entityType: z.string().optional(),
    cause: z.string(),
  })
  .meta({ id: 'InvalidRecord' });

export const pushResponseSchema = z
  .object({ staleRecords: z.array(syncRecordSchema), invalidRecords: z.array(invalidRecordSchema) })
  .meta({ id: 'PushResponse' });

export const pullResponseSchema = z
  .object({ records: z.array(syncRecordSchema), nextSince: z.string(), hasMore: z.boolean() })
  .meta({ id: 'PullResponse' });

export const photoResponseSchema = z
  .object({ photoRemoteKey: idField })
  .meta({ id: 'PhotoResponse' });

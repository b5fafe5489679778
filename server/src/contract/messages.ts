import { z } from 'zod';
import { createTextField, idField } from '../records/fields.js';
import { syncRecordSchema } from '../records/schemas.js';
import { requestLimits } from './requestLimits.js';

export const signInRequestSchema = z
  .object({ credential: createTextField(requestLimits.credentialLength).min(1) })
  .meta({ id: 'SignInRequest' });

export const signInResponseSchema = z
  .object({ token: z.string(), accountId: z.string() })
  .meta({ id: 'SignInResponse' });

export const createPushRequestSchema = <RecordSchema extends z.ZodType>(
  recordSchema: RecordSchema,
) => z.object({ records: z.array(recordSchema).max(requestLimits.pushRecordCount) });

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

export const pullQuerySchema = z.object({
  since: z.iso.datetime().optional().describe('The previous `nextSince`. Omit for all records.'),
});

export const pullResponseSchema = z
  .object({ records: z.array(syncRecordSchema), nextSince: z.string(), hasMore: z.boolean() })
  .meta({ id: 'PullResponse' });

export const photoUploadQuerySchema = z.object({
  key: idField.optional().describe("The meal's `photoRemoteKey`. Generated when omitted."),
  profileId: idField,
});

export const photoPathSchema = z.object({ key: idField });

export const photoResponseSchema = z
  .object({ photoRemoteKey: idField })
  .meta({ id: 'PhotoResponse' });

export const healthResponseSchema = z
  .object({ status: z.literal('ok') })
  .meta({ id: 'HealthResponse' });

const errorCodeSchema = z.enum([
  'invalid_request',
  'unauthorized',
  'not_found',
  'payload_too_large',
  'unsupported_media_type',
  'rate_limited',
  'internal_error',
  'unavailable',
]);

export const errorResponseSchema = z
  .object({ error: z.object({ code: errorCodeSchema, message: z.string() }) })
  .meta({ id: 'ErrorResponse' });

export type SignInResponse = z.infer<typeof signInResponseSchema>;
export type InvalidRecord = z.infer<typeof invalidRecordSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
export type PhotoResponse = z.infer<typeof photoResponseSchema>;
export type HealthResponse = z.infer<typeof healthResponseSchema>;
export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import * as messages from '../src/contract/messages.js';
import { requestLimits } from '../src/contract/requestLimits.js';
import { syncRecordSchema } from '../src/records/schemas.js';

const describeJson = (description: string, schema: z.ZodType) => ({
  description,
  content: { 'application/json': { schema } },
});
const describeError = (description: string) =>
  describeJson(description, messages.errorResponseSchema);
const describeJsonBody = (description: string, schema: z.ZodType) => ({
  ...describeJson(description, schema),
  required: true,
});

const jpegContent = { 'image/jpeg': { schema: { type: 'string', format: 'binary' } } } as const;

const invalidRequest = describeError('The request is malformed.');
const rateLimited = describeError('Too many requests. Retry after `Retry-After` seconds.');
const sessionErrors = {
  401: describeError('The token is missing, unknown, expired or revoked.'),
  429: rateLimited,
};
const describeBodyErrors = (maxByteCount: number, mediaType: string) => ({
  400: invalidRequest,
  413: describeError(`The body exceeds ${maxByteCount} bytes.`),
  415: describeError(`The body is not ${mediaType}.`),
});

const routes: RouteConfig[] = [
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check the server and its database',
    security: [],
    responses: {
      200: describeJson('The database responds.', messages.healthResponseSchema),
      503: describeError('The database does not respond.'),
    },
  },
  {
    method: 'post',
    path: '/auth/signin',
    operationId: 'signIn',
    summary: 'Create a session, and the account on first use',
    security: [],
    request: {
      body: describeJsonBody(
        '`credential` is an OpenID Connect ID token.',
        messages.signInRequestSchema,
      ),
    },
    responses: {
      200: describeJson('The session expires after 90 idle days.', messages.signInResponseSchema),
      ...describeBodyErrors(requestLimits.signInByteCount, 'application/json'),
      401: describeError('The ID token is not valid.'),
      429: rateLimited,
      503: describeError('The identity provider does not respond.'),
    },
  },
  {
    method: 'post',
    path: '/auth/signout',
    operationId: 'signOut',
    summary: 'Revoke the session',
    responses: { 204: { description: 'Revoked.' }, ...sessionErrors },
  },
  {
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    summary: 'Erase the account with its sessions, records and photos',
    responses: { 204: { description: 'Erased.' }, ...sessionErrors },
  },
  {
    method: 'post',
    path: '/sync/push',
    operationId: 'pushRecords',
    summary: 'Store changed records',
    description:
      'The later `updatedAt` wins, and the stored version on a tie. Every record that the ' +
      "response does not list is acknowledged. A profile's tombstone always wins: it erases the " +
      "profile's records and photos, and later pushes for the profile are discarded.",
    request: {
      body: describeJsonBody(
        'Null and unknown fields are dropped.',
        messages.createPushRequestSchema(syncRecordSchema).meta({ id: 'PushRequest' }),
      ),
    },
    responses: {
      200: describeJson('No record was stale.', messages.pushResponseSchema),
      409: describeJson(
        '`staleRecords` holds the stored versions that won.',
        messages.pushResponseSchema,
      ),
      ...describeBodyErrors(requestLimits.pushByteCount, 'application/json'),
      ...sessionErrors,
    },
  },
  {
    method: 'get',
    path: '/sync/pull',
    operationId: 'pullRecords',
    summary: 'Read the records stored after `since`, oldest first',
    request: { query: messages.pullQuerySchema },
    responses: {
      200: describeJson(
        `At most ${requestLimits.pullRecordCount} records. Repeat with \`nextSince\` while \`hasMore\`.`,
        messages.pullResponseSchema,
      ),
      400: invalidRequest,
      ...sessionErrors,
    },
  },
  {
    method: 'post',
    path: '/photos',
    operationId: 'uploadPhoto',
    summary: "Store a meal's photo, before or after the meal is pushed",
    request: {
      query: messages.photoUploadQuerySchema,
      body: { required: true, content: jpegContent },
    },
    responses: {
      200: describeJson(
        'Acknowledged. An existing photo with this key is kept.',
        messages.photoResponseSchema,
      ),
      ...describeBodyErrors(requestLimits.photoByteCount, 'image/jpeg'),
      ...sessionErrors,
    },
  },
  {
    method: 'get',
    path: '/photos/{key}',
    operationId: 'downloadPhoto',
    summary: 'Read a photo',
    request: { params: messages.photoPathSchema },
    responses: {
      200: { description: 'The uploaded bytes.', content: jpegContent },
      400: invalidRequest,
      404: describeError('The account has no photo with this key.'),
      ...sessionErrors,
    },
  },
];

export function createOpenApiDocument() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  routes.forEach((route) => registry.registerPath(route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Tsutae API', version: '1.0.0' },
    security: [{ session: [] }],
  });
}

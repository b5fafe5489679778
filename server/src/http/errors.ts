import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { z } from 'zod';
import type { ErrorCode, ErrorResponse } from '../contract/messages.js';
import { formatIssues } from '../validation.js';

const statusByCode: Record<ErrorCode, number> = {
  invalid_request: 400,
  unauthorized: 401,
  not_found: 404,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Returns `input` parsed by `schema`, or throws an `invalid_request` error. */
export function parseRequest<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('invalid_request', formatIssues(result.error));
  return result.data;
}

/** What Express's router and body parsers throw for a bad request. */
interface ExpressClientError extends Error {
  status: number;
  type?: string;
  limit?: number;
}

const isExpressClientError = (error: unknown): error is ExpressClientError =>
  error instanceof Error &&
  'status' in error &&
  typeof error.status === 'number' &&
  error.status < 500;

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isExpressClientError(error)) {
    return new ApiError('internal_error', 'Internal server error', { cause: error });
  }
  if (error.type === 'entity.too.large') {
    return new ApiError(
      'payload_too_large',
      `Request body is too large: limit is ${error.limit} bytes`,
    );
  }
  if (error.type === 'entity.parse.failed') {
    return new ApiError('invalid_request', 'Request body is malformed: expected a JSON object');
  }
  return new ApiError(
    error.status === 415 ? 'unsupported_media_type' : 'invalid_request',
    error.message,
  );
}

export const handleUnknownRoute: RequestHandler = ({ method, path }) => {
  throw new ApiError('not_found', `No route for ${method} ${path}`);
};

export const handleError: ErrorRequestHandler = (error, _request, response, _next) => {
  const apiError = toApiError(error);
  const { code, message } = apiError;
  const status = statusByCode[code];
  // The request logger writes `response.err`.
  if (status >= 500) response.err = apiError;
  if (status === 401) response.set('WWW-Authenticate', 'Bearer');
  response.status(status).json({ error: { code, message } } satisfies ErrorResponse);
};

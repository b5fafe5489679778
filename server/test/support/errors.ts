import type { Response } from 'supertest';
import { expect } from 'vitest';
import type { ErrorResponse } from '../../src/contract/messages.js';

/** Asserts that `response` is an error with `status` whose message contains `cause`. */
export function expectError(response: Response, status: number, cause: string) {
  expect(response.status).toBe(status);
  expect((response.body as ErrorResponse).error.message).toContain(cause);
}

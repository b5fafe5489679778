import { sql } from 'drizzle-orm';
import { Router } from 'express';
import type { HealthResponse } from '../contract/messages.js';
import type { Database } from '../database/connection.js';
import { ApiError } from './errors.js';

export const createHealthRouter = (database: Database) =>
  Router().get('/health', async (_request, response) => {
    await database.execute(sql`select 1`).catch((cause: unknown) => {
      throw new ApiError('unavailable', 'The database does not respond', { cause });
    });
    response.json({ status: 'ok' } satisfies HealthResponse);
  });

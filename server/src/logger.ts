import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type LevelWithSilent } from 'pino';

/**
 * Omits what may hold health data: the message of a `DrizzleQueryError` lists the query's
 * parameters, and the `detail` of a PostgreSQL error quotes the row.
 */
export function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return serializeError(error.cause);
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message,
    stack: error.stack,
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

export const createLogger = (level: LevelWithSilent, destination?: DestinationStream) =>
  pino({ level, serializers: { err: serializeError } }, destination);

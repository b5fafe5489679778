import type { Logger } from 'pino';
import { deleteExpiredSessions } from './auth/sessions.js';
import type { Database } from './database/connection.js';
import { deleteOrphanedPhotos } from './photos/photoQueries.js';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

export async function deleteExpiredRows(database: Database, now: Date) {
  await deleteExpiredSessions(database, now);
  await deleteOrphanedPhotos(database, now);
}

/** Runs `deleteExpiredRows` hourly until the returned function is called. */
export function scheduleCleanup(database: Database, logger: Logger) {
  const timer = setInterval(() => {
    deleteExpiredRows(database, new Date()).catch((error: unknown) =>
      logger.error({ err: error }, 'Cleanup failed'),
    );
  }, CLEANUP_INTERVAL_MS);
  return () => clearInterval(timer);
}

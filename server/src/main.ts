import { createApp } from './app.js';
import { createOidcVerifier } from './auth/oidcVerifier.js';
import { scheduleCleanup } from './cleanup.js';
import { configSchema, readConfig } from './config.js';
import { connectDatabase } from './database/connection.js';
import { migrateDatabase } from './database/migrations.js';
import { startHttpServer, waitForShutdownSignal } from './http/httpServer.js';
import { createLogger } from './logger.js';

const config = readConfig(configSchema);
const logger = createLogger(config.LOG_LEVEL);

await migrateDatabase(config.DATABASE_URL).catch((error: unknown) => {
  logger.fatal({ err: error }, 'Cannot migrate the database at DATABASE_URL');
  process.exit(1);
});

const database = connectDatabase(config.DATABASE_URL, logger);
const app = createApp({
  database,
  logger,
  verifyCredential: createOidcVerifier({
    issuer: config.OIDC_ISSUER,
    clientIds: config.OIDC_CLIENT_IDS,
  }),
  trustedProxyCount: config.TRUSTED_PROXY_COUNT,
});
const server = await startHttpServer(app, { port: config.PORT });
const cancelCleanup = scheduleCleanup(database, logger);
const shutdownSignal = waitForShutdownSignal();
logger.info({ port: server.port }, 'Listening');

logger.info({ signal: await shutdownSignal }, 'Shutting down');
cancelCleanup();
await server.close();
await database.$client.end();

import { z } from 'zod';
import { databaseUrlSchema, portSchema, readConfig } from '../src/config.js';
import { waitForShutdownSignal } from '../src/http/httpServer.js';
import { prepareDatabase } from './databases.js';
import { startDevServer } from './devServer.js';

const { DATABASE_URL, PORT } = readConfig(
  z.object({
    DATABASE_URL: databaseUrlSchema.default('postgres://postgres@localhost:5432/tsutae_dev'),
    PORT: portSchema,
  }),
);

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** A refused connection to a host with several addresses has a `code` and an empty `message`. */
const describeError = ({ message, code }: NodeJS.ErrnoException) => message.split('\n')[0] || code;

await prepareDatabase(DATABASE_URL).catch((error: Error) =>
  exitWithMessage(
    `Cannot use PostgreSQL at ${new URL(DATABASE_URL).host} (${describeError(error)}). Start it, or set DATABASE_URL.`,
  ),
);
const server = await startDevServer(DATABASE_URL, { port: PORT }).catch((error: Error) =>
  exitWithMessage(`Cannot listen on port ${PORT} (${describeError(error)}). Free it, or set PORT.`),
);
const shutdownSignal = waitForShutdownSignal();
console.log(`Dev server listening on port ${server.port}: http://localhost:${server.port}`);

await shutdownSignal;
await server.stop();

import { once } from 'node:events';
import { waitForShutdownSignal } from '../src/http/httpServer.js';
import { createTemporaryDatabase } from './databases.js';
import { startDevServer } from './devServer.js';

// The child process of the app's `startTemporaryServer`. It sends its URL over IPC, and drops its
// database when stdin closes, which also happens when the parent process crashes.
const database = await createTemporaryDatabase();
const server = await startDevServer(database.url, { port: 0, host: '127.0.0.1' });
process.send?.(`http://127.0.0.1:${server.port}`);

await Promise.race([once(process.stdin.resume(), 'end'), waitForShutdownSignal()]);
await server.stop();
await database.drop();
process.exit();

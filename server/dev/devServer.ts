import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { connectDatabase } from '../src/database/connection.js';
import { startHttpServer, type ListenAddress } from '../src/http/httpServer.js';
import { createLogger } from '../src/logger.js';
import { acceptAnyCredential } from './testLogin.js';

/** Serves the API with the test login, and with CORS for the browser preview. */
export async function startDevServer(databaseUrl: string, address: ListenAddress) {
  const logger = createLogger('warn');
  const database = connectDatabase(databaseUrl, logger);
  const app = createApp({ database, logger, verifyCredential: acceptAnyCredential });
  const server = await startHttpServer(express().use(cors(), app), address);

  async function stop() {
    await server.close();
    await database.$client.end();
  }

  return { port: server.port, stop };
}

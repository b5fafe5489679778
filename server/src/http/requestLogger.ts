import type { Request, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger.js';

/** Logs each request without its headers, query or body, which hold tokens and health data. */
export const createRequestLogger = (logger: Logger) =>
  pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, path }: Request) => ({ method, path }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      err: serializeError,
    },
    customLogLevel: (_request, { statusCode }) => (statusCode >= 500 ? 'error' : 'info'),
  });

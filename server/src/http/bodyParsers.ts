import express, { type RequestHandler } from 'express';
import { ApiError } from './errors.js';

const createTypeGuard =
  (mediaType: string): RequestHandler =>
  (request, _response, next) => {
    if (!request.is(mediaType)) {
      throw new ApiError(
        'unsupported_media_type',
        `Expected a body with Content-Type ${mediaType}`,
      );
    }
    next();
  };

export const createJsonParser = (maxByteCount: number) =>
  express.Router().use(createTypeGuard('application/json'), express.json({ limit: maxByteCount }));

export const createJpegParser = (maxByteCount: number) =>
  express
    .Router()
    .use(createTypeGuard('image/jpeg'), express.raw({ type: 'image/jpeg', limit: maxByteCount }));

import { randomUUID } from 'node:crypto';
import type { IRoute, RequestHandler } from 'express';
import { log } from '../config/log';

/** Logs the route's pattern and not the URL, whose query can hold a phone number or a name. */
export const logRequest: RequestHandler = (request, response, next) => {
  const requestId = randomUUID();
  const began = performance.now();
  response.setHeader('X-Request-Id', requestId);
  response.on('close', () => {
    log.info(
      {
        requestId,
        method: request.method,
        route: (request.route as IRoute | undefined)?.path,
        status: response.writableEnded ? response.statusCode : 'abandoned',
        ms: Math.round(performance.now() - began),
        userId: response.locals.userId,
      },
      'request',
    );
  });
  next();
};

import type { ErrorRequestHandler } from 'express';
import { databaseCause, DatabaseUnavailable } from '../config/database';
import { log } from '../config/log';
import { ApiError, notFound, TooFast } from '../errors';
import { languageOf } from './language';

/** Lost connections, a deadlock, a lack of resources, and a database shutting down. */
const PASSING_CODE = /^(08|40|53|57)...$|^(ECONNRESET|EPIPE|ETIMEDOUT)$/;
/** pg reports a dropped connection without a code. */
const PASSING_MESSAGE = /^Connection terminated|is not queryable$/;

/** What the caller is told. Faults of ours are logged here, and never described to them. */
export function toApiError(error: unknown, requestId?: string): ApiError {
  if (error instanceof ApiError) return error;
  const { status = 500 } = Object(error) as { status?: number };
  if (status === 404) return notFound();
  if (status < 500) {
    return new ApiError(status, 'bad_request', {
      en: 'The request is malformed.',
      ar: 'صيغة الطلب غير صحيحة.',
    });
  }

  log.error({ err: error, requestId }, 'request failed');
  const { code = '', message = '' } = databaseCause(error);
  return error instanceof DatabaseUnavailable ||
    PASSING_CODE.test(code) ||
    PASSING_MESSAGE.test(message)
    ? new ApiError(503, 'unavailable', {
        en: 'The service is unavailable just now. Try again in a moment.',
        ar: 'الخدمة غير متاحة الآن. أعد المحاولة بعد قليل.',
      })
    : new ApiError(500, 'internal', {
        en: 'Something went wrong on our side. Try again.',
        ar: 'حدث خطأ من جهتنا. أعد المحاولة.',
      });
}

export const answerError: ErrorRequestHandler = (error, request, response, _next) => {
  const refusal = toApiError(error, response.get('X-Request-Id'));
  if (response.headersSent) return void response.destroy();
  if (refusal instanceof TooFast) response.set('Retry-After', String(refusal.retryAfterSeconds));
  if (refusal.status === 503) response.set('Retry-After', '1');
  response
    .status(refusal.status)
    .set('Cache-Control', 'no-store')
    .type('json')
    .json({ error: refusal.toWire(languageOf(request)) });
};

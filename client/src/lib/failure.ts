import type { ErrorAnswer, WireError } from '@chalet/core/wire/common';
import { isAxiosError } from 'axios';
import { i18n } from '../i18n/i18n';

export interface Failure extends WireError {
  /** 0 when no answer came, so the server may or may not have acted. */
  status: number;
}

function isFailure(error: unknown): error is Failure {
  return typeof error === 'object' && error !== null && 'status' in error && 'message' in error;
}

/** Anything thrown or returned as an error, with a message fit to show. */
export function failureOf(error: unknown): Failure {
  if (isAxiosError<Partial<ErrorAnswer> | null>(error)) {
    const unreachable = { code: 'unreachable', message: i18n.t('common.errors.unreachable') };
    // A proxy's error page has a status, but none of our wording.
    return { ...(error.response?.data?.error ?? unreachable), status: error.response?.status ?? 0 };
  }
  if (isFailure(error)) return error;
  return { status: 0, code: 'unexpected', message: i18n.t('common.errors.unexpected') };
}

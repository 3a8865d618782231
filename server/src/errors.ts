import type { Language, Wording } from '@chalet/core/language';
import type { WireError } from '@chalet/core/wire/common';

/** A refusal that the caller can act on. Any other error is a fault of ours. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly wording: Wording,
    readonly fields?: Record<string, Wording>,
  ) {
    super(wording.en);
  }

  toWire(language: Language): WireError {
    const error: WireError = { code: this.code, message: this.wording[language] };
    if (this.fields) {
      error.fields = Object.fromEntries(
        Object.entries(this.fields).map(([field, problem]) => [field, problem[language]]),
      );
    }
    return error;
  }
}

/** Stops the start. Its message is the one line that the operator sees. */
export class StartError extends Error {}

export function invalid(field: string, problem: Wording, code = 'invalid_input'): ApiError {
  return new ApiError(400, code, problem, { [field]: problem });
}

export function unauthorized(): ApiError {
  return new ApiError(401, 'unauthorized', {
    en: 'Sign in to continue.',
    ar: 'سجّل الدخول للمتابعة.',
  });
}

export function forbidden(): ApiError {
  return new ApiError(403, 'forbidden', {
    en: 'This is not available to your kind of account.',
    ar: 'هذا غير متاح لنوع حسابك.',
  });
}

/** Also the answer for someone else's record, so that its existence is not given away. */
export function notFound(): ApiError {
  return new ApiError(404, 'not_found', {
    en: 'We could not find that.',
    ar: 'لم نجد ما طلبته.',
  });
}

export function conflict(code: string, wording: Wording): ApiError {
  return new ApiError(409, code, wording);
}

export function accountDeleted(): ApiError {
  return conflict('account_deleted', {
    en: 'The other party has deleted their account.',
    ar: 'حذف الطرف الآخر حسابه.',
  });
}

export function tooLarge(limitBytes: number): ApiError {
  const kilobytes = limitBytes / 1024;
  const limit: Wording =
    kilobytes < 1024
      ? { en: `${kilobytes} KB`, ar: `${kilobytes} كيلوبايت` }
      : { en: `${kilobytes / 1024} MB`, ar: `${kilobytes / 1024} ميغابايت` };
  return new ApiError(413, 'too_large', {
    en: `This is too large. The limit is ${limit.en}.`,
    ar: `الحجم كبير، والحد الأقصى ${limit.ar}.`,
  });
}

export class TooFast extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(waitMs: number) {
    const minutes = Math.max(1, Math.ceil(waitMs / 60_000));
    super(429, 'too_fast', {
      en: `Too many tries. Wait ${minutes} min and try again.`,
      ar: `محاولات كثيرة. انتظر ${minutes} د ثم أعد المحاولة.`,
    });
    this.retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  }
}

import { randomInt } from 'node:crypto';
import type { Language, Wording } from '@chalet/core/language';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { adapters } from '../../adapters/adapters';
import { callAdapter } from '../../adapters/call-adapter';
import { now } from '../../config/clock';
import { keyedHash } from '../../config/secret';
import { settings } from '../../config/settings';
import { query, queryOne, sql } from '../../config/sql';
import { commitAndThrow } from '../../config/transaction';
import { ApiError, invalid, TooFast } from '../../errors';

export const CODE_LIFE_MINUTES = 5;

const MOST_TRIES = 5;
const WINDOW_MINUTES = 15;
const CODES_PER_WINDOW = 5;

const WRONG_CODE: Wording = { en: 'This code is wrong.', ar: 'رمز التحقق غير صحيح.' };
const CODE_EXPIRED: Wording = {
  en: 'This code has expired or was tried too often. Ask for a new one.',
  ar: 'انتهت صلاحية الرمز أو كثرت المحاولات. اطلب رمزًا جديدًا.',
};

/** Replaces the number's earlier code, unless it has had its share for now. */
async function storeCode(phone: string, code: string): Promise<void> {
  const windowStart = subMinutes(now(), WINDOW_MINUTES);
  const inWindow = sql`earlier.counted_from > ${windowStart}`;
  const allowance =
    (settings.trial?.codesPerWindow ?? CODES_PER_WINDOW) * settings.RATE_LIMIT_FACTOR;
  const stored = await queryOne(sql`
    INSERT INTO sign_in_codes AS earlier (phone, code_hash, tries, expires_at, sent, counted_from)
    VALUES (${phone}, ${keyedHash('code', phone, code)}, 0, ${addMinutes(now(), CODE_LIFE_MINUTES)}, 1, ${now()})
    ON CONFLICT (phone) DO UPDATE SET
      code_hash = excluded.code_hash, tries = 0, expires_at = excluded.expires_at,
      sent = CASE WHEN ${inWindow} THEN earlier.sent + 1 ELSE 1 END,
      counted_from = CASE WHEN ${inWindow} THEN earlier.counted_from ELSE excluded.counted_from END
    WHERE NOT ${inWindow} OR earlier.sent < ${allowance}::float8
    RETURNING phone`);
  if (stored) return;
  const window = await queryOne<{ countedFrom: Date }>(sql`
    SELECT counted_from FROM sign_in_codes WHERE phone = ${phone}`);
  throw new TooFast(Number(window?.countedFrom ?? windowStart) - Number(windowStart));
}

export async function sendCode(phone: string, language: Language): Promise<void> {
  const code = settings.trial?.code ?? String(randomInt(1_000_000)).padStart(6, '0');
  await storeCode(phone, code);
  const { answered } = await callAdapter('otpSender', async () =>
    adapters.otpSender?.send(phone, code, language),
  );
  if (!answered) {
    throw new ApiError(503, 'code_not_sent', {
      en: 'We could not send the code. Try again in a moment.',
      ar: 'تعذّر إرسال رمز التحقق. أعد المحاولة بعد قليل.',
    });
  }
}

/** Counts a try and uses the code up if it is right. */
export async function redeemCode(phone: string, code: string): Promise<void> {
  const attempt = await queryOne<{ matched: boolean }>(sql`
    UPDATE sign_in_codes
    SET tries = tries + 1, code_hash = nullif(code_hash, ${keyedHash('code', phone, code)})
    WHERE phone = ${phone} AND code_hash IS NOT NULL AND tries < ${MOST_TRIES}
      AND expires_at > ${now()}
    RETURNING code_hash IS NULL AS matched`);
  if (!attempt) throw invalid('code', CODE_EXPIRED, 'code_expired');
  if (!attempt.matched) commitAndThrow(invalid('code', WRONG_CODE, 'wrong_code'));
}

export async function clearOldCodes(): Promise<void> {
  await query(sql`
    DELETE FROM sign_in_codes WHERE expires_at < ${subMinutes(now(), WINDOW_MINUTES)}`);
}

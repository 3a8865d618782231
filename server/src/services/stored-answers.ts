import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { now } from '../config/clock';
import { sharedLookup } from '../config/shared-lookup';
import { enqueue, query, sql } from '../config/sql';
import { conflict } from '../errors';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** A request that carries an Idempotency-Key. */
export interface KeyedRequest {
  keyHash: Buffer;
  contentHash: Buffer;
  expiresAt: Date;
}

/**
 * Answers hold tokens, phones and bank details, so each is encrypted with its request's hash.
 * Only the same request can open it, which is also how a reused key is noticed.
 */
export function storeAnswer(
  { keyHash, contentHash, expiresAt }: KeyedRequest,
  answer: string,
): void {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, contentHash, nonce);
  const sealed = Buffer.concat([nonce, cipher.update(answer), cipher.final(), cipher.getAuthTag()]);
  enqueue(sql`INSERT INTO idempotency_keys VALUES (${keyHash}, ${sealed}, ${expiresAt})`);
}

const findSealed = sharedLookup<Buffer, { sealed: Buffer }>(
  sql`bytea`,
  (keyHash) =>
    sql`SELECT sealed_answer AS sealed FROM idempotency_keys WHERE key_hash = ${keyHash}`,
);

export async function findAnswer(request: KeyedRequest): Promise<string | undefined> {
  const stored = await findSealed(request.keyHash);
  if (!stored) return undefined;
  const { sealed } = stored;
  const decipher = createDecipheriv(CIPHER, request.contentHash, sealed.subarray(0, NONCE_BYTES));
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
  try {
    const answer = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
    return Buffer.concat([answer, decipher.final()]).toString();
  } catch {
    throw conflict('idempotency_key_reused', {
      en: 'This Idempotency-Key was already used for a different request.',
      ar: 'استُخدم مفتاح منع التكرار هذا لطلب مختلف.',
    });
  }
}

export async function clearOldAnswers(): Promise<void> {
  await query(sql`DELETE FROM idempotency_keys WHERE expires_at < ${now()}`);
}

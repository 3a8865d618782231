import { addMinutes } from 'date-fns/addMinutes';
import type { Request } from 'express';
import { now } from '../config/clock';
import { keyedHash } from '../config/secret';
import { transaction } from '../config/transaction';
import type { AdmittedCall } from '../controllers/call';
import { CODE_LIFE_MINUTES } from '../services/accounts/codes';
import { findAnswer, storeAnswer, type KeyedRequest } from '../services/stored-answers';

const KEPT_MINUTES = 24 * 60;

/** Produces the JSON text of an answer. */
type Work = () => Promise<string>;

/** Keys are private to their sender, who before signing in is known by their phone number. */
export function readIdempotencyKey(
  request: Request,
  { caller, input }: AdmittedCall,
): KeyedRequest | undefined {
  const key = request.get('Idempotency-Key');
  if (!key) return undefined;
  const sender = caller?.id ?? (input as { phone: string }).phone;
  const content = request.file?.buffer.toString('base64') ?? input;
  return {
    keyHash: keyedHash('idempotency key', sender, key),
    contentHash: keyedHash('idempotent request', sender, key, request.path, content),
    // Repeating a sign-in must not outlast the code that it used.
    expiresAt: addMinutes(now(), caller ? KEPT_MINUTES : CODE_LIFE_MINUTES),
  };
}

/**
 * Commits the work and its key together, so that a crash keeps both or neither. A first request
 * pays for one extra statement and no look-up. A repeat is refused by the work or collides on the
 * key; either way it rolls back and gets the first one's answer.
 */
export async function onceAtomically(request: KeyedRequest, work: Work): Promise<string> {
  try {
    return await transaction(async () => {
      const answer = await work();
      storeAnswer(request, answer);
      return answer;
    });
  } catch (error) {
    const earlier = await findAnswer(request);
    if (earlier === undefined) throw error;
    return earlier;
  }
}

const underWay = new Map<string, Promise<string>>();

/**
 * For work that cannot share a transaction with its key. It runs again only after a crash or at
 * the same moment on another server, and must be safe if it does.
 */
export async function onceInTurn(request: KeyedRequest, work: Work): Promise<string> {
  const key = request.keyHash.toString('base64');
  const turn = Promise.allSettled([underWay.get(key)]).then(async () => {
    const earlier = await findAnswer(request);
    if (earlier !== undefined) return earlier;
    const answer = await work();
    return onceAtomically(request, async () => answer);
  });
  underWay.set(key, turn);
  try {
    return await turn;
  } finally {
    if (underWay.get(key) === turn) underWay.delete(key);
  }
}

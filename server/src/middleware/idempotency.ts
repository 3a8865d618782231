import { addMinutes } from 'date-fns/addMinutes';
import type { Request } from 'express';
import { now } from '../config/clock';
import { keyedHash } from '../config/secret';
import { transaction } from '../config/transaction';
import type { AdmittedCall } from '../controllers/call';
import { CODE_LIFE_MINUTES } from '../services/accounts/codes';
import { findAnswer, storeAnswer, type KeyedRequest } from '../services/stored-answers';

export type { KeyedRequest };

const KEPT_MINUTES = 24 * 60;

interface Outcome {
  /** What a repeat is answered from. */
  kept: string;
  /** The answer's JSON text. A repeat has none. */
  json?: string;
}

type Work = () => Promise<Outcome>;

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
export async function onceAtomically(request: KeyedRequest, work: Work): Promise<Outcome> {
  try {
    return await transaction(async () => {
      const outcome = await work();
      storeAnswer(request, outcome.kept);
      return outcome;
    });
  } catch (error) {
    const kept = await findAnswer(request);
    if (kept === undefined) throw error;
    return { kept };
  }
}

const underWay = new Map<string, Promise<Outcome>>();

/**
 * For work that cannot share a transaction with its key. It runs again only after a crash or at
 * the same moment on another server, and must be safe if it does.
 */
export async function onceInTurn(request: KeyedRequest, work: Work): Promise<Outcome> {
  const key = request.keyHash.toString('base64');
  const turn = Promise.allSettled([underWay.get(key)]).then(async () => {
    const kept = await findAnswer(request);
    if (kept !== undefined) return { kept };
    const outcome = await work();
    return onceAtomically(request, async () => outcome);
  });
  underWay.set(key, turn);
  try {
    return await turn;
  } finally {
    if (underWay.get(key) === turn) underWay.delete(key);
  }
}

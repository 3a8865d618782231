import { ipKeyGenerator, MemoryStore, type Options } from 'express-rate-limit';
import { settings } from '../config/settings';
import { TooFast } from '../errors';

/** Requests a minute. An address gets far more, since carriers put many people behind one. */
const RATES = {
  /** An agent's app reads again on each change to any ticket. */
  read: { account: 3000, address: 30_000 },
  /** A class of its own, so that scrolling through pictures never holds up a booking. */
  photo: { account: 3000, address: 60_000 },
  write: { account: 240, address: 6000 },
  message: { account: 120, address: 6000 },
  upload: { account: 60, address: 1200 },
  /** Each phone number also has its own limits, kept in the database with its code. */
  codeRequest: { account: 0, address: 600 },
  codeTry: { account: 0, address: 1800 },
};

export type RateClass = keyof typeof RATES;

// The store is used without its middleware, so that HTTP and sockets draw on the same allowance.
const counts = new MemoryStore();

/** Returns the way to stop. */
export function startRateLimits(): () => void {
  counts.init({ windowMs: 60_000 } as Options);
  return () => counts.shutdown();
}

async function count(key: string, allowance: number): Promise<void> {
  const { totalHits, resetTime } = await counts.increment(key);
  if (totalHits > Math.ceil(allowance * settings.RATE_LIMIT_FACTOR)) {
    throw new TooFast(Number(resetTime) - Date.now());
  }
}

export function limitAccount(rate: RateClass, userId: string): Promise<void> {
  return count(`${rate} ${userId}`, RATES[rate].account);
}

export function limitAddress(rate: RateClass, address = ''): Promise<void> {
  return count(`${rate} ${ipKeyGenerator(address)}`, RATES[rate].address);
}

import { setTimeout as delay } from 'node:timers/promises';

const PATIENCE_MS = 60_000;

/** Asks until the answer is truthy, and returns it. */
export async function eventually<Value>(
  awaited: string | (() => string),
  ask: () => Value | Promise<Value>,
) {
  const giveUpAt = Date.now() + PATIENCE_MS;
  for (let pause = 2; Date.now() < giveUpAt; pause = Math.min(pause * 2, 100)) {
    const answer = await ask();
    if (answer) return answer;
    await delay(pause);
  }
  throw new Error(`Gave up waiting for ${typeof awaited === 'string' ? awaited : awaited()}`);
}

import { log } from '../config/log';
import { settings } from '../config/settings';
import type { Adapters } from './adapters';

export type AdapterReply<Value> = { answered: true; value: Value } | { answered: false };

/**
 * Waits a bounded time for the operator's code, and logs a failure in place of throwing it. The
 * call may still take effect later. Never use it inside a transaction, whose locks would wait too.
 */
export async function callAdapter<Value>(
  adapter: keyof Adapters,
  call: () => Promise<Value>,
): Promise<AdapterReply<Value>> {
  let timer: NodeJS.Timeout | undefined;
  const timeUp = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error('No answer in time.')), settings.ADAPTER_TIMEOUT_MS);
  });
  try {
    return { answered: true, value: await Promise.race([call(), timeUp]) };
  } catch (err) {
    log.error({ err, adapter }, 'adapter failed');
    return { answered: false };
  } finally {
    clearTimeout(timer);
  }
}

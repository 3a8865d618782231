import type { PaymentGateway } from '../../src/adapters/payment-gateway';

/**
 * - `lose_reply` takes the money and then fails.
 * - `unreachable` fails without taking it.
 * - `stall` takes it, and answers, only on `release()`.
 */
type Behaviour = 'capture' | 'refuse' | 'lose_reply' | 'unreachable' | 'stall';

/** A card gateway that misbehaves on demand, and keeps its own account of what it took. */
export function scriptedGateway() {
  const decided = new Map();
  const script: Behaviour[] = [];
  const stalled: (() => void)[] = [];

  const adapter: PaymentGateway = {
    async charge(charge) {
      const behaviour = script.shift() ?? 'capture';
      if (behaviour === 'unreachable') throw new Error('The gateway is unreachable.');
      if (behaviour === 'stall') await new Promise<void>((resume) => stalled.push(resume));
      if (!decided.has(charge.key)) {
        const status = behaviour === 'refuse' ? 'refused' : 'captured';
        decided.set(charge.key, { ...charge, status, reference: `ch_${decided.size}` });
      }
      if (behaviour === 'lose_reply') throw new Error('The connection was reset.');
      return decided.get(charge.key);
    },
    find: async ({ key }) => decided.get(key) ?? null,
  };

  return {
    adapter,
    /** How the coming charges go. Later ones are captured. */
    will: (...behaviours: Behaviour[]) => script.splice(0, script.length, ...behaviours),
    isStalled: () => stalled.length > 0,
    release: () => stalled.splice(0).forEach((resume) => resume()),
    /** The amounts taken for a booking, in halalas. */
    takenFor: ({ id }) =>
      [...decided.values()]
        .filter(({ bookingId, status }) => bookingId === id && status === 'captured')
        .map(({ amount }) => amount),
  };
}

import { randomUUID } from 'node:crypto';
import { signInCustomer, type Actor } from '../support/accounts';
import { act, paidBooking } from '../support/bookings';
import { ok, type Reachable } from '../support/client';
import { eventually } from '../support/eventually';
import { uploadPhoto } from '../support/photos';
import { complain, messagesOf, onThread, say } from '../support/tickets';
import { unitOnSale } from '../support/units';

/** Reaches the server as the app does: it repeats a request, with its key, until it is answered. */
export function persistently(url: string) {
  const setbacks = { lost: 0, unavailable: 0 };
  async function attempt(address: string, request: RequestInit) {
    try {
      const response = await fetch(address, request);
      await response.clone().arrayBuffer();
      if (response.status !== 503) return response;
      setbacks.unavailable++;
    } catch {
      setbacks.lost++;
    }
  }
  return {
    url,
    setbacks,
    fetch(address: string, request: RequestInit) {
      const headers = { ...request.headers, 'Idempotency-Key': randomUUID() };
      return eventually(`an answer from ${address}`, () =>
        attempt(address, { ...request, headers }),
      );
    },
  };
}

/** Returns a function that takes one new customer through bookings, payments, messages and a credit. */
export async function journeysOn(server: Reachable) {
  const { unit, agent } = await unitOnSale(server, { category: 'pitch' });
  let hour = 0;
  return async () => {
    const customer = await signInCustomer(server);
    const booking = await paidBooking(customer, unit, { hour: hour++ });
    const ticket = await complain(customer, booking, { photoUrls: [await uploadPhoto(customer)] });
    await say(agent, ticket, 'We are sorry');
    await onThread(agent, ticket, 'credit', { amount: '100.00', reason: 'No lights' });
    await say(customer, ticket, 'Thank you');
    const partlyFromWallet = await paidBooking(customer, unit, { hour: hour++, useWallet: true });
    await act(customer, partlyFromWallet, 'cancel');
    return customer;
  };
}

/** All that a journey leaves behind, less its ids and times. */
export async function traceOf(customer: Actor) {
  const list = async (path: string) => ok(await customer.get(path, { limit: 100 }));
  const [wallet, threads] = [await list('/wallet'), (await list('/threads')).items];
  const messages = await messagesOf(customer, threads[0]);
  return {
    balance: wallet.balance,
    entries: wallet.items.map(({ reason, amount }) => [reason, amount]),
    bookings: (await list('/bookings')).items.map(({ state, total }) => [state, total]),
    log: (await list('/activity')).items.map(({ type, amount }) => [type, amount]),
    notices: (await list('/notifications')).items.map(({ type }) => type),
    threads: threads.map(({ turn }) => turn),
    messages: messages.map(({ text, step }) => step?.type ?? text),
    photo: ok(await customer.get(messages.find(({ photoUrl }) => photoUrl).photoUrl)),
  };
}

/**
 * Keeps six journeys going while `disturb` runs. Nothing acknowledged is sent again, so a lost,
 * doubled or half-done step leaves a trace unlike that of the first, undisturbed journey.
 */
export async function expectJourneysToSurvive(
  server: Reachable,
  disturb: (oneMoreJourney: () => Promise<unknown>) => Promise<void>,
) {
  const journey = await journeysOn(server);
  const undisturbed = await traceOf(await journey());
  expect(undisturbed.balance).toBe('500.00');

  const customers: Actor[] = [];
  let calm = false;
  async function keepTravelling() {
    while (!calm) customers.push(await journey());
  }
  function oneMoreJourney() {
    const before = customers.length;
    return eventually('a journey to end', () => customers.length > before);
  }
  await Promise.all([
    ...Array.from({ length: 6 }, keepTravelling),
    disturb(oneMoreJourney).finally(() => (calm = true)),
  ]);
  for (const customer of customers) expect(await traceOf(customer)).toEqual(undisturbed);
}

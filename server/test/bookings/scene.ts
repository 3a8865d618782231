import { signInCustomer } from '../support/accounts';
import { ok } from '../support/client';
import { startTestServer } from '../support/server';
import { unitOnSale } from '../support/units';

/** A Monday morning in Riyadh, and the Thursday ten days on. */
const NOW = '2027-02-01T10:00:00+03:00';
export const DAY = '2027-02-11';

/** One server for the file. The function returned winds its clock back and casts new people. */
export function useScene(options = {}) {
  let server;
  beforeAll(async () => {
    server = await startTestServer(options);
  });
  afterAll(() => server.stop());

  return async (unitOverrides = {}) => {
    server.clock.freeze(NOW);
    const onSale = await unitOnSale(server, unitOverrides);
    return { server, customer: await signInCustomer(server), ...onSale };
  };
}

export function refusalOf({ status, body }) {
  return `${status} ${body.error?.code}`;
}

export const riyadh = (time) => new Date(`${time}+03:00`).toISOString();

export async function logOf(actor, booking) {
  return ok(await actor.get(`/bookings/${booking.id}/activity`)).items;
}

/** Follows a list's cursor to its end. */
export async function everyItem(actor, path, query = { limit: 100 }) {
  const items = [];
  let cursor;
  do {
    const page = ok(await actor.get(path, { ...query, cursor }));
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

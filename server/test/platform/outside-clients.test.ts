import { signInCustomer } from '../support/accounts';
import { book, daysAhead, transferredBooking } from '../support/bookings';
import { ok } from '../support/client';
import { startTestServer } from '../support/server';
import { openSocket } from '../support/socket';
import { onThread, openCase, say } from '../support/tickets';

let server, customer, owner, agent, unit, ticket;
beforeAll(async () => {
  server = await startTestServer();
  ({ customer, owner, agent, unit, ticket } = await openCase(server, {
    unit: { amenities: ['pool'] },
  }));
});
afterAll(() => server.stop());

test('a null field counts as left out, unless null means something there', async () => {
  const unset = { useWallet: null, expectedTotal: null, termsVersion: null };
  const booking = await book(customer, unit, { ...unset, day: daysAhead(server, 20) });
  expect(ok(await customer.post(`/bookings/${booking.id}/pay`, null)).paid).toBe('500.00');

  const reply = await say(agent, ticket, 'Hello');
  expect(await onThread(agent, ticket, 'messages', reply)).toMatchObject({ text: 'Hello' });
  expect((await onThread(agent, ticket, 'assign', { assigneeId: null })).assigneeId).toBeNull();
  const { body } = await server.guest.post('/auth/otp', { phone: null });
  expect(body.error.fields).toEqual({ phone: 'This field is required.' });

  const socket = await openSocket(server, customer, ticket.id);
  socket.send({ type: 'send', threadId: ticket.id, clientId: 'c1', text: 'Hi', photoUrl: null });
  expect((await socket.next()).message.text).toBe('Hi');
});

test('an empty parameter counts as left out', async () => {
  const empty = { cursor: '', limit: '', after: '', view: '', category: '', sort: '' };
  for (const path of ['/units', '/agent/queue', `/threads/${ticket.id}/messages`]) {
    expect(ok(await agent.get(path, empty))).toEqual(ok(await agent.get(path)));
  }
});

test.each([
  ['amenities[]=pool', 1],
  ['amenities[]=pool&amenities[]=wifi', 0],
  ['amenities=pool،', 1],
  ['hasOffer=1', 0],
  ['hasOffer=0', 1],
])('a search for %s finds %i', async (filter, found) => {
  expect(ok(await server.guest.get(`/units?${filter}`)).items).toHaveLength(found);
});

test('a unit that is read and sent back stays as it was', async () => {
  expect(ok(await owner.patch(`/units/${unit.id}`, unit))).toEqual(unit);
});

test('lists carry the pin of a unit and the receipt of a booking', async () => {
  expect(ok(await server.guest.get('/units')).items).toMatchObject([{ lat: 24.71, lng: 46.68 }]);
  const payer = await signInCustomer(server);
  const { receiptUrl, paymentRef } = await transferredBooking(payer, unit, {
    day: daysAhead(server, 30),
  });
  expect(ok(await payer.get('/bookings')).items).toMatchObject([{ receiptUrl, paymentRef }]);
});

// The real server, with one of everything, in a process beside the app's tests.
import { signInCustomer } from '../../../server/test/support/accounts';
import { daysAhead, paidBooking, transferredBooking } from '../../../server/test/support/bookings';
import { ok } from '../../../server/test/support/client';
import { startTestServer } from '../../../server/test/support/server';
import { unitOnSale } from '../../../server/test/support/units';

const server = await startTestServer();
process.once('disconnect', () => server.stop());

const { unit, owner, agent } = await unitOnSale(server);
const customer = await signInCustomer(server);
const booking = await paidBooking(customer, unit);
const transfer = await transferredBooking(customer, unit, { day: daysAhead(server, 12) });
const complaint = {
  kind: 'ticket',
  ticketType: 'complaint',
  topic: 'access',
  bookingId: booking.id,
};
const ticket = ok(await customer.post('/threads', { ...complaint, text: 'The gate is locked' }));

process.send({ url: server.url, customer, owner, agent, unit, booking, transfer, ticket });

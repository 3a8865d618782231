import { signInCustomer, signInOwner } from '../support/accounts';
import { act, book, paidBooking, reread, transferredBooking } from '../support/bookings';
import { ok } from '../support/client';
import { uploadPhoto } from '../support/photos';
import { openSocket } from '../support/socket';
import { unitOnSale } from '../support/units';
import { DAY, everyItem, riyadh, useScene } from './scene';

const scene = useScene();

test('each view lists its bookings in its own order, page by page', async () => {
  const { server, unit, customer, owner } = await scene({ category: 'pitch' });
  const made = {
    later: await paidBooking(customer, unit, { day: '2027-02-20' }),
    tonight: await paidBooking(customer, unit, { day: '2027-02-01', hour: 23, count: 2 }),
    played: await paidBooking(customer, unit, { day: '2027-02-01', hour: 11 }),
    cancelled: await act(customer, await paidBooking(customer, unit, { day: DAY }), 'cancel'),
    transfer: await transferredBooking(customer, unit, { day: '2027-02-15' }),
    cash: await book(customer, unit, { day: '2027-02-02', method: 'cash' }),
    lapsed: await book(customer, unit, { day: '2027-02-03' }),
  };
  server.clock.freeze(riyadh('2027-02-01T13:00'));

  const nameOf = ({ id }) => Object.keys(made).find((name) => made[name].id === id);
  for (const party of [customer, owner]) {
    const listed = async (view) =>
      (await everyItem(party, '/bookings', { view, limit: 1 })).map(nameOf).join(' ');
    expect(await listed(undefined)).toBe('lapsed cash transfer cancelled played tonight later');
    expect(await listed('upcoming')).toBe('tonight cash transfer later');
    expect(await listed('past')).toBe('cancelled lapsed played');
    expect(await listed('today')).toBe('played tonight');
    expect(await listed('waiting')).toBe('cash transfer');
  }
});

test('a booking and its receipt are not found by other customers and owners', async () => {
  const { server, unit, customer, owner, agent } = await scene();
  const { id, receiptUrl } = await transferredBooking(customer, unit, { day: DAY });
  const paths = [`/bookings/${id}`, `/bookings/${id}/activity`, receiptUrl];
  const statuses = (actor) =>
    Promise.all(paths.map(async (path) => (await actor.get(path)).status));

  for (const party of [customer, owner, agent])
    expect(await statuses(party)).toEqual([200, 200, 200]);
  for (const stranger of [await signInCustomer(server), await signInOwner(server)]) {
    expect(await statuses(stranger)).toEqual([404, 404, 404]);
    expect(ok(await stranger.get('/bookings')).items).toEqual([]);
  }
});

test('a promised photo stays readable to the customer after the owner removes it', async () => {
  const { server, customer, owner } = await scene();
  const photo = await uploadPhoto(owner);
  const { unit } = await unitOnSale(server, { photos: [photo] }, { owner });
  const booking = await paidBooking(customer, unit, { day: DAY });
  ok(await owner.patch(`/units/${unit.id}`, { photos: [] }));

  expect(ok(await customer.get('/bookings')).items).toMatchObject([{ unit: booking.unit }]);
  expect((await customer.get(booking.unit.photo)).status).toBe(200);
  expect((await (await signInCustomer(server)).get(photo)).status).toBe(404);
});

test('the parties see each other’s phone once the booking is confirmed or awaits the owner', async () => {
  const { unit, customer, owner } = await scene();
  const phones = async (booking) => [
    (await reread(customer, booking)).owner.phone,
    (await reread(owner, booking)).customer.phone,
  ];
  const shown = [owner.user.phone, customer.user.phone];

  const booking = await book(customer, unit, { day: DAY });
  expect(await phones(booking)).toEqual([null, null]);
  expect(await phones(await act(customer, booking, 'pay'))).toEqual(shown);
  expect(await phones(await book(customer, unit, { day: '2027-02-12', method: 'cash' }))).toEqual(
    shown,
  );
});

test('both parties’ open apps hear of a change, and the customer’s of the refund', async () => {
  const { server, unit, customer, owner } = await scene();
  const booking = await paidBooking(customer, unit, { day: DAY });
  const sockets = [await openSocket(server, customer), await openSocket(server, owner)];
  const heard = (socket, wanted) =>
    socket.next(({ changed }) => changed?.some(({ kind }) => kind === wanted));

  await act(customer, booking, 'cancel');
  expect((await heard(sockets[0], 'wallet')).changed).toContainEqual({ kind: 'wallet' });
  for (const socket of sockets) {
    expect((await heard(socket, 'booking')).changed).toContainEqual({
      kind: 'booking',
      id: booking.id,
    });
    await socket.close();
  }
});

import { act, book, noticesAbout, reread } from '../support/bookings';
import { DAY, refusalOf, riyadh, useScene } from './scene';

const scene = useScene();

test('accepting a cash booking and receiving its cash are two acts', async () => {
  const { unit, customer, owner } = await scene();
  const booking = await book(customer, unit, { day: DAY, method: 'cash' });
  expect(booking.state).toBe('awaiting_verification');
  expect(await noticesAbout(owner, booking)).toMatchObject([{ title: 'Cash booking to accept' }]);
  const early = await owner.post(`/bookings/${booking.id}/cash-received`);
  expect(refusalOf(early)).toBe('409 wrong_state');

  expect(await act(owner, booking, 'confirm')).toMatchObject({
    state: 'confirmed',
    paid: '0.00',
    actions: ['cash_received'],
  });
  const received = await act(owner, booking, 'cash-received');
  expect(received).toMatchObject({ paid: '500.00', actions: [] });
  expect(await act(owner, booking, 'cash-received')).toEqual(received);
});

test('cash can still be marked after the stay', async () => {
  const { server, unit, customer, owner } = await scene();
  const booking = await book(customer, unit, { day: DAY, method: 'cash' });
  await act(owner, booking, 'confirm');
  server.clock.freeze(booking.end);
  await server.sweep();
  expect(await act(owner, booking, 'cash-received')).toMatchObject({
    state: 'completed',
    paid: '500.00',
  });
});

test('an agent cannot accept cash for the owner', async () => {
  const { unit, customer, agent } = await scene();
  const { id } = await book(customer, unit, { day: DAY, method: 'cash' });
  expect(refusalOf(await agent.post(`/bookings/${id}/confirm`))).toBe('409 owner_deciding');
});

test('after the local gateway refuses 13.13, the customer can turn to cash', async () => {
  const { server, unit, customer } = await scene({ basePrice: '13.13' });
  const booking = await book(customer, unit, { day: DAY });
  expect(refusalOf(await customer.post(`/bookings/${booking.id}/pay`))).toBe('402 card_refused');
  expect((await reread(customer, booking)).state).toBe('pending_payment');

  server.clock.advance({ minutes: 5 });
  expect(await act(customer, booking, 'method', { method: 'cash' })).toMatchObject({
    state: 'awaiting_verification',
    holdUntil: riyadh('2027-02-03T10:00'),
    cardProblem: null,
  });
  const back = await customer.post(`/bookings/${booking.id}/method`, { method: 'card' });
  expect(refusalOf(back)).toBe('409 wrong_state');
});

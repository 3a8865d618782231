import {
  act,
  balanceOf,
  book,
  fundWallet,
  isFree,
  noticesAbout,
  reread,
  sendReceipt,
  transferredBooking,
} from '../support/bookings';
import { ok } from '../support/client';
import { uploadPhoto } from '../support/photos';
import { IBAN } from '../support/units';
import { DAY, logOf, refusalOf, riyadh, useScene } from './scene';

const scene = useScene();
const waitingFor = async (owner) => ok(await owner.get('/bookings', { view: 'waiting' })).items;

test('the bank details come on asking, with a 24-hour hold, and then stay as shown', async () => {
  const { server, unit, customer, owner } = await scene();
  const booking = await book(customer, unit, { day: DAY, method: 'transfer' });
  expect(booking).toMatchObject({ bank: null, holdUntil: riyadh('2027-02-01T10:15') });

  server.clock.advance({ minutes: 10 });
  const started = await act(customer, booking, 'transfer');
  expect(started).toMatchObject({
    state: 'pending_payment',
    holdUntil: riyadh('2027-02-02T10:00'),
    bank: { accountName: 'Palm Group', bankName: 'Al Rajhi Bank', iban: IBAN },
  });

  const moved = { legalName: 'Palm Group', bankName: 'SNB', iban: 'SA4420000001234567891234' };
  ok(await owner.put('/owner/group', moved));
  expect(await act(customer, booking, 'transfer')).toEqual(started);
});

test('a verified receipt confirms the booking, once however often it is pressed', async () => {
  const { unit, customer, owner } = await scene();
  const booking = await transferredBooking(customer, unit, { day: DAY });
  expect(booking).toMatchObject({
    state: 'awaiting_verification',
    holdUntil: null,
    verifyBy: riyadh('2027-02-03T10:00'),
    paid: '0.00',
  });
  expect(await waitingFor(owner)).toMatchObject([{ id: booking.id }]);

  await Promise.all([act(owner, booking, 'confirm'), act(owner, booking, 'confirm')]);
  expect(await reread(customer, booking)).toMatchObject({ state: 'confirmed', paid: '500.00' });
  expect(await waitingFor(owner)).toEqual([]);
  expect((await logOf(owner, booking)).map(({ type }) => type)).toEqual([
    'booking_created',
    'transfer_started',
    'receipt_sent',
    'transfer_verified',
  ]);
});

test('a rejection frees the slot, returns the wallet part and gives the reason as typed', async () => {
  const { server, unit, customer, owner } = await scene();
  await fundWallet(server, customer, '120');
  const booking = await transferredBooking(customer, unit, { day: DAY, useWallet: true });
  const blank = await owner.post(`/bookings/${booking.id}/reject`, { reason: '   ' });
  expect(blank.body.error.fields.reason).toMatch(/only spaces/);

  const reason = "<b>x</b> {{name}} $t(a) '; --";
  expect(await act(owner, booking, 'reject', { reason })).toMatchObject({
    state: 'rejected',
    endNote: reason,
    returned: '120.00',
  });
  expect(await isFree(server.guest, booking)).toBe(true);
  expect(await balanceOf(customer)).toBe('120.00');
  expect((await noticesAbout(customer, booking)).at(-1).body).toContain(reason);
  expect(refusalOf(await owner.post(`/bookings/${booking.id}/confirm`))).toBe('409 wrong_state');
});

test('a receipt needs the customer’s own photo and a reference, in any digits', async () => {
  const { unit, customer, owner } = await scene();
  const { id } = await book(customer, unit, { day: DAY, method: 'transfer' });
  const send = async (uploader, paymentRef) =>
    customer.post(`/bookings/${id}/receipt`, {
      receiptUrl: await uploadPhoto(uploader),
      paymentRef,
    });

  expect((await send(owner, 'FT1')).body.error.fields).toHaveProperty('receiptUrl');
  expect((await send(customer, ' ')).body.error.fields).toHaveProperty('paymentRef');
  expect((await send(customer, ' FT٢٧٠٤\u200f ')).body.paymentRef).toBe('FT2704');
});

test('a started transfer keeps its hold and takes its receipt after a switch to card', async () => {
  const { server, unit, customer } = await scene();
  const booking = await book(customer, unit, { day: DAY, method: 'transfer' });
  const { holdUntil } = await act(customer, booking, 'transfer');
  server.clock.advance({ hours: 3 });

  expect(await act(customer, booking, 'method', { method: 'card' })).toMatchObject({ holdUntil });
  expect(await sendReceipt(customer, booking)).toMatchObject({
    method: 'transfer',
    state: 'awaiting_verification',
  });
});

test('an undecided receipt never expires; after 48 hours an agent may decide it', async () => {
  const { server, unit, customer, agent } = await scene();
  const booking = await transferredBooking(customer, unit, { day: DAY });
  server.clock.advance({ hours: 47, minutes: 59 });
  expect(refusalOf(await agent.post(`/bookings/${booking.id}/confirm`))).toBe('409 owner_deciding');

  server.clock.advance({ minutes: 1 });
  await server.sweep();
  expect(await isFree(server.guest, booking)).toBe(false);
  expect((await reread(customer, booking)).complaint).toMatchObject({ status: 'open' });
  expect((await act(agent, booking, 'confirm')).state).toBe('confirmed');
});

describe('a receipt whose booking was withdrawn stays with the owner', () => {
  test.each([
    ['confirm', '500.00'],
    ['reject', '0.00'],
  ])('after %s the wallet holds %s', async (decision, balance) => {
    const { server, unit, customer, owner } = await scene();
    const booking = await transferredBooking(customer, unit, { day: DAY });
    await act(customer, booking, 'cancel');
    expect(await isFree(server.guest, booking)).toBe(true);
    expect(await waitingFor(owner)).toMatchObject([{ verifyBy: booking.verifyBy }]);

    const decide = () => act(owner, booking, decision, { reason: 'Nothing arrived.' });
    await Promise.all([decide(), decide()]);
    expect(await reread(customer, booking)).toMatchObject({
      state: 'cancelled',
      endReason: 'withdrawn',
      paid: '0.00',
      returned: '0.00',
    });
    expect(await balanceOf(customer)).toBe(balance);
    expect(await waitingFor(owner)).toEqual([]);
  });
});

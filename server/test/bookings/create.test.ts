import { signInOwner } from '../support/accounts';
import { act, balanceOf, book, bookingRequest, fundWallet, reread } from '../support/bookings';
import { ok } from '../support/client';
import { addOffer, unitOnSale, unitRequest } from '../support/units';
import { DAY, refusalOf, riyadh, useScene } from './scene';

const scene = useScene();
const EVENING_PITCH = { category: 'pitch', basePrice: '100', opensAt: '16:00', closesAt: '02:00' };

describe('the price', () => {
  test('two days at 500 with a 20% offer cost 800, and are held for 15 minutes', async () => {
    const { unit, owner, customer } = await scene();
    await addOffer(owner, unit, 10, '2027-02-05', '2027-02-20');
    await addOffer(owner, unit, 20, DAY);
    expect(await book(customer, unit, { day: DAY, count: 2 })).toMatchObject({
      reference: expect.stringMatching(/^B-\d{8}$/),
      start: riyadh('2027-02-11T16:00'),
      end: riyadh('2027-02-13T12:00'),
      price: '1000.00',
      discount: '200.00',
      walletUsed: '0.00',
      total: '800.00',
      paid: '0.00',
      state: 'pending_payment',
      holdUntil: riyadh('2027-02-01T10:15'),
      actions: ['pay', 'change_method', 'cancel'],
    });
  });

  test.each([
    ['2027-02-10T20:00:00Z', '2027-02-10T21:00:00Z', '50.03'],
    ['2027-02-10T22:00:00Z', '2027-02-10T23:00:00Z', '0.00'],
  ])('an offer ends at midnight in Riyadh: %s', async (start, end, discount) => {
    const { unit, owner, customer } = await scene({ ...EVENING_PITCH, basePrice: '100.05' });
    await addOffer(owner, unit, 50, '2027-02-08', '2027-02-10');
    expect((await book(customer, unit, { start, end })).discount).toBe(discount);
  });

  test.each(['card', 'transfer', 'cash'])('a wallet that covers it confirms %s', async (method) => {
    const { server, unit, customer } = await scene({ basePrice: '250' });
    await fundWallet(server, customer, '300');
    expect(await book(customer, unit, { day: DAY, method, useWallet: true })).toMatchObject({
      state: 'confirmed',
      walletUsed: '250.00',
      total: '0.00',
      paid: '250.00',
      holdUntil: null,
    });
    expect(await balanceOf(customer)).toBe('50.00');
  });

  test('the wallet is left alone unless it is chosen', async () => {
    const { server, unit, customer } = await scene();
    await fundWallet(server, customer, '300');
    expect((await book(customer, unit, { day: DAY })).total).toBe('500.00');
    expect(await balanceOf(customer)).toBe('300.00');
  });
});

describe('terms that change', () => {
  test('new terms or a new total ask again', async () => {
    const { unit, owner, customer } = await scene();
    const attempt = (seen) =>
      customer.post('/bookings', bookingRequest(unit, { day: DAY, ...seen }));
    const changed = ok(await owner.patch(`/units/${unit.id}`, { basePrice: '600' }));

    expect(refusalOf(await attempt({ termsVersion: unit.termsVersion }))).toBe('409 terms_changed');
    expect((await attempt({ expectedTotal: '500.00' })).body.error).toEqual({
      code: 'terms_changed',
      message: expect.stringContaining('600.00 SAR'),
    });
    const agreed = await attempt({ termsVersion: changed.termsVersion, expectedTotal: 600 });
    expect(agreed.status).toBe(201);
  });

  test('a booking keeps what was promised', async () => {
    const { unit, owner, customer } = await scene({ amenities: ['pool'] });
    const booking = await book(customer, unit, { day: DAY });
    const edit = { name: 'Other', amenities: [], policyText: 'None.', cancelTiers: [] };
    ok(await owner.patch(`/units/${unit.id}`, { ...edit, basePrice: '900', opensAt: '18:00' }));

    expect(await reread(customer, booking)).toEqual(booking);
    expect(booking).toMatchObject({
      policySnapshot: unit.policyText,
      cancelTiersSnapshot: unit.cancelTiers,
      unitSnapshot: { name: 'Palm Chalet', amenities: ['pool'] },
    });
  });
});

describe('bad input names its cause and changes nothing', () => {
  const chalet = { blackoutDates: ['2027-03-02'] };
  const halfPast = { start: '2027-02-10T21:30:00Z', end: '2027-02-10T22:30:00Z' };

  test.each([
    ['a past start', chalet, { day: '2027-01-31' }, 'start', /in the past/],
    ['15 days', chalet, { count: 15 }, 'end', /14 days at most/],
    [
      'a blackout in the stay',
      chalet,
      { day: '2027-03-01', count: 3 },
      'start',
      /closed this date/,
    ],
    ['19 months ahead', chalet, { day: '2028-09-01' }, 'start', /18 months/],
    ['another check-in', chalet, { start: riyadh('2027-02-11T09:00') }, 'start', /Check-in is at/],
    ['an end before the start', chalet, { end: riyadh('2027-02-10T12:00') }, 'end', /after/],
    ['a time with no offset', chalet, { start: '2027-02-11T16:00:00' }, 'start', /offset/],
    ['an unticked policy', chalet, { acceptPolicy: false }, 'acceptPolicy', /Accept the/],
    ['an unknown method', chalet, { method: 'cheque' }, 'method', /card, transfer, cash/],
    ['5 hours', EVENING_PITCH, { count: 5 }, 'end', /4 hours at most/],
    ['half past', EVENING_PITCH, halfPast, 'start', /on the hour/],
    ['closed hours', EVENING_PITCH, { hour: 10 }, 'start', /closed then/],
    ['running past closing', EVENING_PITCH, { hour: 25, count: 2 }, 'start', /closed then/],
  ])('%s', async (_, kind, change, field, cause) => {
    const { unit, customer } = await scene(kind);
    const answer = await customer.post('/bookings', bookingRequest(unit, { day: DAY, ...change }));

    expect(answer.status).toBe(400);
    expect(answer.body.error.fields[field]).toMatch(cause);
    expect(ok(await customer.get('/bookings')).items).toEqual([]);
    expect(ok(await customer.get('/activity')).items).toEqual([]);
  });

  test('a hidden unit, or one that customers never saw', async () => {
    const { unit, owner, customer } = await scene();
    ok(await owner.post(`/units/${unit.id}/hide`));
    const request = bookingRequest(unit, { day: DAY });
    expect(refusalOf(await customer.post('/bookings', request))).toBe('409 unit_unavailable');
    const pending = ok(await owner.post('/units', unitRequest()));
    for (const unitId of [pending.id, 'x']) {
      expect((await customer.post('/bookings', { ...request, unitId })).status).toBe(404);
    }
  });

  test('a transfer to an owner with no bank details', async () => {
    const { server, customer } = await scene();
    const { unit } = await unitOnSale(server, {}, { owner: await signInOwner(server) });
    const request = bookingRequest(unit, { day: DAY, method: 'transfer' });
    expect(refusalOf(await customer.post('/bookings', request))).toBe('409 method_unavailable');

    const { id } = await book(customer, unit, { day: DAY });
    const switched = await customer.post(`/bookings/${id}/method`, { method: 'transfer' });
    expect(refusalOf(switched)).toBe('409 method_unavailable');
  });
});

test('a sixth unconfirmed booking waits until one is paid or lapses', async () => {
  const { server, unit, customer } = await scene({ category: 'pitch' });
  const attempt = (hour) => customer.post('/bookings', bookingRequest(unit, { day: DAY, hour }));
  const held = [];
  for (const hour of [1, 2, 3, 4, 5]) held.push(ok(await attempt(hour)));

  expect(refusalOf(await attempt(6))).toBe('409 too_many_unconfirmed');
  await act(customer, held[0], 'pay');
  expect((await attempt(6)).status).toBe(201);
  server.clock.advance({ minutes: 15 });
  expect((await attempt(7)).status).toBe(201);
});

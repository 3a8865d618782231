import { signInAgent, signInCustomer, signInOwner } from '../support/accounts';
import { act, book, daysAhead, paidBooking, reread } from '../support/bookings';
import { ok } from '../support/client';
import { uploadPhoto } from '../support/photos';
import { startTestServer } from '../support/server';
import { submitUnit, unitOnSale, unitRequest } from '../support/units';

let server, owner, agent, customer;

beforeAll(async () => {
  server = await startTestServer();
  owner = await signInOwner(server);
  agent = await signInAgent(server);
  customer = await signInCustomer(server);
});
afterAll(() => server.stop());

const onSale = async (fields?) => (await unitOnSale(server, fields, { owner, agent })).unit;
const edit = (unit, change) => owner.patch(`/units/${unit.id}`, change);
const tier = (hoursBefore, refundPercent) => ({ hoursBefore, refundPercent });

describe('a new unit', () => {
  test.each([
    ['chalet', 'day', '16:00', '12:00'],
    ['hall', 'day', '16:00', '12:00'],
    ['pitch', 'hour', '00:00', '00:00'],
  ])(
    'that is a %s is sold by the %s, from %s to %s',
    async (category, priceUnit, opensAt, closesAt) => {
      expect(await submitUnit(owner, { category })).toMatchObject({
        status: 'pending',
        priceUnit,
        opensAt,
        closesAt,
      });
    },
  );

  test('is read as people type it', async () => {
    const unit = await submitUnit(owner, {
      name: "  <b>x</b> {{name}} $1 '; -- ",
      city: 'جده',
      basePrice: '١٢٥٠٫٥٠',
      areaM2: '1,200',
      opensAt: '١٥:٠٠',
      amenities: ['pool', 'pool', 'ألعاب "مائية"'],
      blackoutDates: ['2031-02-11', '٢٠٣١-٠٢-١٠', '2031-02-11'],
      cancelTiers: [tier('٢٤', 50), tier(72, '100')],
    });
    expect(unit).toMatchObject({
      name: "<b>x</b> {{name}} $1 '; --",
      city: 'jeddah',
      basePrice: '1250.50',
      areaM2: 1200,
      opensAt: '15:00',
      amenities: ['pool', 'ألعاب "مائية"'],
      blackoutDates: ['2031-02-10', '2031-02-11'],
      cancelTiers: [tier(72, 100), tier(24, 50)],
    });
  });

  test.each([
    ['name', '   ', /cannot be empty/],
    ['city', 'Cairo', /not on our list/],
    ['basePrice', '12,5', /comma/],
    ['basePrice', 0, /from 0.01/],
    ['lat', 46.68, /from 16 to 33/],
    ['priceUnit', 'hour', /by the day/],
    ['opensAt', '16:30', /on the hour/],
    ['closesAt', '17:00', /later than check-in/],
    ['cancelTiers', [tier(24, 50), tier(24, 20)], /same hours/],
    ['cancelTiers', [tier(72, 50), tier(24, 100)], /cannot grow/],
    ['cancelTiers', [null, tier(24, 100)], /object/],
    ['blackoutDates', ['2031-02-30'], /real date/],
  ])('is refused when %s is %j', async (field, value, cause) => {
    const { status, body } = await owner.post('/units', unitRequest({ [field]: value }));
    expect(status).toBe(400);
    expect(body.error.fields).toEqual({ [field]: expect.stringMatching(cause) });
  });

  test('cannot set its own status or rating, or show a photo of somebody else', async () => {
    const unit = await submitUnit(owner, { status: 'active', ratingAvg: 5 });
    expect(ok(await edit(unit, { status: 'active' }))).toMatchObject({
      status: 'pending',
      ratingAvg: 0,
    });
    expect((await edit(unit, { photos: [await uploadPhoto(customer)] })).status).toBe(400);
  });
});

test('a unit and its photos are public only while it is on sale', async () => {
  const photo = await uploadPhoto(owner);
  const { id } = await submitUnit(owner, { photos: [photo] });
  const seenBy = async (viewer) => [
    (await viewer.get(`/units/${id}`)).status,
    (await viewer.get(photo)).status,
  ];

  expect(await seenBy(customer)).toEqual([404, 404]);
  expect(await seenBy(owner)).toEqual([200, 200]);
  expect(await seenBy(agent)).toEqual([200, 200]);
  ok(await agent.post(`/units/${id}/approve`));
  expect(await seenBy(server.guest)).toEqual([200, 200]);
  ok(await owner.post(`/units/${id}/hide`));
  expect(await seenBy(customer)).toEqual([404, 404]);
});

test('another owner can neither list nor change it', async () => {
  const path = `/units/${(await onSale()).id}`;
  const rival = await signInOwner(server);
  const tries = [
    rival.patch(path, { name: 'Mine' }),
    rival.post(`${path}/hide`),
    rival.post(`${path}/show`),
    rival.delete(path),
  ];
  expect((await Promise.all(tries)).map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect(ok(await rival.get('/owner/units')).items).toEqual([]);
});

test('the terms version rises only when something promised has changed', async () => {
  const unit = await onSale({ amenities: ['pool'] });
  const same = unitRequest({ amenities: ['pool'], blackoutDates: [daysAhead(server, 9)] });
  expect(ok(await edit(unit, same)).termsVersion).toBe(1);
  expect(ok(await edit(unit, { basePrice: 600 })).termsVersion).toBe(2);
  expect(ok(await edit(unit, { cancelTiers: [] }))).toMatchObject({
    termsVersion: 3,
    basePrice: '600.00',
  });
});

test('a pitch that becomes a hall takes the hours of a hall', async () => {
  const pitch = await onSale({ category: 'pitch', opensAt: '08:00', closesAt: '23:00' });
  expect(ok(await edit(pitch, { category: 'hall' }))).toMatchObject({
    priceUnit: 'day',
    opensAt: '16:00',
    closesAt: '12:00',
  });
});

describe('a blackout', () => {
  test('on a booked date is refused by the booking’s reference, but not on its check-out day', async () => {
    const unit = await onSale();
    const booking = await paidBooking(customer, unit, { day: daysAhead(server, 5), count: 2 });
    const refused = await edit(unit, { name: 'Changed', blackoutDates: [daysAhead(server, 6)] });
    expect(refused.status).toBe(409);
    expect(refused.body.error.fields.blackoutDates).toContain(booking.reference);

    const blackoutDates = [daysAhead(server, 4), daysAhead(server, 7)];
    expect(ok(await edit(unit, { blackoutDates }))).toMatchObject({
      name: unit.name,
      blackoutDates,
    });
  });

  test('counts the hours after midnight with the evening before', async () => {
    const pitch = await onSale({ category: 'pitch', opensAt: '16:00', closesAt: '02:00' });
    await paidBooking(customer, pitch, { day: daysAhead(server, 5), hour: 25 });
    expect((await edit(pitch, { blackoutDates: [daysAhead(server, 5)] })).status).toBe(409);
    expect((await edit(pitch, { blackoutDates: [daysAhead(server, 6)] })).status).toBe(200);
  });

  test('is not kept out by a lapsed hold', async () => {
    const unit = await onSale();
    const day = daysAhead(server, 5);
    await book(customer, unit, { day });
    server.clock.advance({ minutes: 16 });
    expect((await edit(unit, { blackoutDates: [day] })).status).toBe(200);
  });
});

test('a unit is deleted only once no booking is to come, and its history stays readable', async () => {
  const unit = await onSale({ name: 'Old Chalet' });
  const path = `/units/${unit.id}`;
  const stay = await paidBooking(customer, unit, { day: daysAhead(server, 1) });
  await act(customer, await paidBooking(customer, unit, { day: daysAhead(server, 20) }), 'cancel');
  expect((await owner.delete(path)).body.error.code).toBe('has_bookings');

  server.clock.advance({ days: 3 });
  await server.sweep();
  ok(await customer.post('/reviews', { bookingId: stay.id, stars: 5 }));
  const complaint = {
    kind: 'ticket',
    ticketType: 'complaint',
    bookingId: stay.id,
    text: 'Cold pool',
  };
  const ticket = ok(await customer.post('/threads', complaint));
  expect((await owner.delete(path)).status).toBe(204);

  expect((await owner.get(path)).status).toBe(404);
  expect((await owner.post(`${path}/show`)).status).toBe(404);
  expect(ok(await owner.get('/owner/units')).items.map(({ id }) => id)).not.toContain(unit.id);
  expect((await reread(customer, stay)).unit.name).toBe('Old Chalet');
  expect(ok(await customer.get(`/threads/${ticket.id}`)).unitName).toBe('Old Chalet');
  expect(ok(await customer.get(`${path}/reviews`)).items).toHaveLength(1);
});

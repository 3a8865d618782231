import { signInAgent, signInCustomer } from '../support/accounts';
import { daysAhead, paidBooking } from '../support/bookings';
import { ok } from '../support/client';
import { startTestServer } from '../support/server';
import { complain, onThread, openCase, raiseTicket, say } from '../support/tickets';
import { unitOnSale } from '../support/units';

let server, agent;
beforeEach(async () => {
  server = await startTestServer();
  server.clock.freeze('2027-02-01T09:00:00Z');
  agent = await signInAgent(server);
});
afterEach(() => server.stop());

test('agents share saved replies, starting from a few in both languages', async () => {
  const list = async () => ok(await agent.get('/agent/replies')).items;
  const starters = await list();
  const blanks = (text) => text.match(/\{\w+\}/g).sort();
  expect(starters).toHaveLength(6);
  for (const { text } of starters) expect(blanks(text.ar)).toEqual(blanks(text.en));

  const request = {
    title: { ar: 'تحية', en: 'Hello' },
    text: { ar: "أهلًا {name} '; --", en: 'Hi {name} $t(a) $1' },
  };
  const { id } = ok(await (await signInAgent(server)).post('/agent/replies', request));
  const edited = { ...request, title: { ar: 'ترحيب', en: 'Welcome' } };
  expect(ok(await agent.put(`/agent/replies/${id}`, edited))).toEqual({ id, ...edited });
  expect(await list()).toEqual([...starters, { id, ...edited }]);
  expect(
    (await agent.put(`/agent/replies/${id}`, { ...request, text: { ar: ' ', en: 'Hi' } })).status,
  ).toBe(400);

  ok(await agent.delete(`/agent/replies/${id}`));
  expect((await agent.put(`/agent/replies/${id}`, request)).status).toBe(404);
  expect(await list()).toEqual(starters);
});

test('a poor review is a follow-up until it has a complaint or is dismissed', async () => {
  const { unit } = await unitOnSale(server);
  const customer = await signInCustomer(server, { language: 'ar' });
  const stays = [];
  for (const day of [1, 2, 3, 4])
    stays.push(await paidBooking(customer, unit, { day: daysAhead(server, day) }));
  server.clock.advance({ days: 7 });
  await server.sweep();
  for (const [index, stars] of [1, 2, 3, 1].entries()) {
    ok(await customer.post('/reviews', { bookingId: stays[index].id, stars, text: 'Dirty' }));
  }
  await complain(customer, stays[3]);

  const first = ok(await agent.get('/agent/follow-ups', { limit: 1 }));
  expect(first.items).toMatchObject([
    {
      stars: 2,
      text: 'Dirty',
      unitName: 'Palm Chalet',
      bookingReference: stays[1].reference,
      language: 'ar',
    },
  ]);
  expect(
    ok(await agent.get('/agent/follow-ups', { cursor: first.nextCursor })).items,
  ).toMatchObject([{ bookingId: stays[0].id }]);
  expect(ok(await agent.get('/agent/counts')).followUps).toBe(2);

  ok(await agent.post(`/agent/follow-ups/${first.items[0].id}/dismiss`));
  await raiseTicket(agent, { bookingId: stays[0].id });
  expect(ok(await agent.get('/agent/follow-ups')).items).toEqual([]);
});

test('the figures cover the last 7 or 30 Riyadh days', async () => {
  const figures = async (days) => ok(await agent.get('/agent/figures', { days }));
  expect(await figures(7)).toMatchObject({
    open: 0,
    medianFirstReplyMinutes: null,
    solvedShare: null,
    credited: '0.00',
  });

  const old = await openCase(server, { unit: { name: 'Old Hall' }, ticket: { topic: 'access' } });
  await onThread(agent, old.ticket, 'credit', { amount: '10.05', reason: 'Late' });

  server.clock.freeze('2027-02-10T21:30:00Z'); // Half past midnight on the 11th in Riyadh.
  const [quick, slow] = [await openCase(server), await openCase(server)];
  await raiseTicket(quick.customer, { ticketType: 'suggestion' });
  server.clock.advance({ minutes: 10 });
  await onThread(agent, quick.ticket, 'resolve', { text: 'Answered and resolved in one act' });
  await onThread(quick.customer, quick.ticket, 'feedback', { solved: true });
  server.clock.advance({ minutes: 20 });
  await say(agent, slow.ticket, 'Sorry');
  await onThread(agent, slow.ticket, 'resolve');
  await onThread(slow.customer, slow.ticket, 'feedback', { solved: false });
  server.clock.advance({ minutes: 60 });
  await onThread(agent, slow.ticket, 'credit', { amount: '100.10', reason: 'Empty pool' });
  await onThread(agent, slow.ticket, 'resolve', { text: 'Credited' });

  const week = await figures(7);
  expect(week).toMatchObject({
    open: 2,
    overdue: 1,
    medianFirstReplyMinutes: 20,
    medianResolutionMinutes: 50,
    solvedShare: 0.5,
    credited: '100.10',
    topTopics: [{ topic: 'not_as_described', complaints: 2 }],
    topUnits: [quick, slow].map(({ unit }) => ({
      unitId: unit.id,
      name: unit.name,
      complaints: 1,
    })),
  });
  expect(week.byDay.map(({ tickets }) => tickets)).toEqual([0, 0, 0, 0, 0, 0, 3]);
  expect(week.byDay.at(-1).day).toBe('2027-02-11');
  expect(await figures(30)).toMatchObject({
    credited: '110.15',
    topTopics: [{ complaints: 2 }, { topic: 'access', complaints: 1 }],
  });
});

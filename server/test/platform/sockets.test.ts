import { once } from 'node:events';
import { LIMITS } from '@chalet/core/limits';
import { publish, publishChanges } from '../../src/realtime/bus';
import { peersOf, sendFrame } from '../../src/realtime/peers';
import { HEARTBEAT_MS } from '../../src/realtime/sockets';
import { query, sql } from '../../src/config/sql';
import { agentsOnShift } from '../../src/services/accounts/presence';
import { signIn, signInAgent, signInCustomer } from '../support/accounts';
import { ok } from '../support/client';
import { eventually } from '../support/eventually';
import { startTestServer, type TestServer } from '../support/server';
import { openSocket } from '../support/socket';
import { raiseTicket, say } from '../support/tickets';

let server: TestServer;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

test('a refused frame is answered in words, and the socket can still join', async () => {
  const socket = await openSocket(server);
  const { token } = await signInCustomer(server);
  const refusals = [
    ['not JSON', 'invalid_input'],
    [{ type: 'dance' }, 'invalid_input'],
    [{ type: 'join', token: 'forged' }, 'unauthorized'],
    [{ type: 'join', token: (await signIn(server)).token }, 'forbidden'],
    [{ type: 'send', text: 'Hello' }, 'unauthorized'],
    [{ type: 'join', token, padding: 'x'.repeat(LIMITS.frameBytes) }, 'too_large'],
  ];
  for (const [frame] of refusals) socket.send(frame);
  socket.send({ type: 'join', token });
  for (const [, code] of refusals) expect((await socket.next()).error.code).toBe(code);
  expect(await socket.next()).toEqual({ type: 'state', changed: [] });
});

test('a refusal names the message it is about, in the language of the join', async () => {
  const socket = await openSocket(server);
  socket.send({ type: 'join', token: (await signInCustomer(server)).token, language: 'ar' });
  socket.send({ type: 'send', threadId: 'nowhere', clientId: 'c1', text: 'Hello' });
  expect(await socket.next(({ error }) => error)).toEqual({
    type: 'state',
    clientId: 'c1',
    error: { code: 'not_found', message: 'لم نجد ما طلبته.' },
  });
});

test('a huge frame closes the socket unread', async () => {
  const socket = await openSocket(server);
  socket.send('x'.repeat(1_000_000));
  expect(await socket.closed).toBe(1009);
});

test("joining as someone else stops the first user's events", async () => {
  const [first, second] = [await signInCustomer(server), await signInCustomer(server)];
  const socket = await openSocket(server, first);
  socket.send({ type: 'join', token: second.token });
  await socket.next();
  publishChanges([first.user.id], [{ kind: 'wallet' }]);
  publishChanges('agents', [{ kind: 'desk' }]);
  publishChanges([second.user.id], [{ kind: 'booking' }]);
  expect((await socket.next()).changed).toEqual([{ kind: 'booking' }]);
});

test('a socket that joined only a thread hears of nothing else', async () => {
  const customer = await signInCustomer(server);
  const [ticket, other] = [await raiseTicket(customer), await raiseTicket(customer)];
  const socket = await openSocket(server, customer, ticket.id);
  const lists = await openSocket(server, customer);
  publishChanges([customer.user.id], [{ kind: 'wallet' }]);
  await say(customer, other, 'Elsewhere');
  await lists.next(({ thread }) => thread?.id === other.id);
  await say(customer, ticket, 'Here');
  await socket.next(({ thread }) => thread?.lastMessage.text === 'Here');
  const heard = socket.frames.map(({ message, thread }) => message?.text ?? thread?.id);
  expect(heard).toEqual([ticket.id, 'Here', ticket.id]);
});

test('a sign-out that was missed while cut off from other servers still closes its socket', async () => {
  const [gone, staying] = [await signInCustomer(server), await signInCustomer(server)];
  const [ended, kept] = [await openSocket(server, gone), await openSocket(server, staying)];
  await query(sql`DELETE FROM sessions WHERE user_id = ${gone.user.id}`);
  publish('reconnected', null);
  expect(await ended.closed).toBe(4401);
  kept.send({ type: 'join', token: staying.token });
  await kept.next(({ changed }) => changed?.length === 0);
});

test('a socket that stops reading is dropped, not buffered without end', async () => {
  const customer = await signInCustomer(server);
  const socket = await openSocket(server, customer);
  socket.raw.pause();
  const frame = { type: 'state', changed: [{ kind: 'unit', id: 'x'.repeat(1_000_000) }] } as const;
  await eventually('the drop', () => {
    for (const peer of peersOf(customer.user.id)) sendFrame(peer, frame);
    return peersOf(customer.user.id).length === 0;
  });
  socket.raw.resume();
  expect(await socket.closed).toBe(1006);
});

test('an agent is on shift while connected or active, until signing out', async () => {
  const [connected, active, , gone] = await Promise.all(
    [1, 2, 3, 4].map(() => signInAgent(server)),
  );
  await openSocket(server, connected);
  server.clock.advance({ minutes: 9 });
  ok(await active.get('/me'));
  ok(await gone.post('/auth/sign-out'));
  server.clock.advance({ minutes: 2 });
  await server.sweep();
  const onShift = await query<{ id: string }>(sql`${agentsOnShift()} ORDER BY id`);
  expect(onShift.map(({ id }) => id)).toEqual([connected.user.id, active.user.id].sort());
});

test('the heartbeat drops a silent socket, and a stop tells the others to come back', async () => {
  const timers = jest.spyOn(globalThis, 'setInterval');
  await server.restart();
  const [beat] = timers.mock.calls.find(([, every]) => every === HEARTBEAT_MS);
  const customer = await signInCustomer(server);
  const [silent, alive] = [await openSocket(server, customer), await openSocket(server, customer)];
  silent.raw.pause();

  beat();
  await once(alive.raw, 'ping');
  alive.send({ type: 'join', token: customer.token }); // Its answer shows that the pong arrived.
  await alive.next();
  beat();
  silent.raw.resume();
  expect(await silent.closed).toBe(1006);

  await server.restart();
  expect(await alive.closed).toBe(1001);
});

import { signInAgent, signInCustomer } from '../support/accounts';
import { ok } from '../support/client';
import { startTestServer } from '../support/server';
import { openSocket } from '../support/socket';
import { messagesOf, onThread, openCase, raiseTicket, say, storyOf } from '../support/tickets';

let server, customer, agent, ticket, path;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  ({ customer, agent, ticket } = await openCase(server));
  path = `/threads/${ticket.id}/messages`;
});

const texts = (page) => page.items.map(({ text }) => text);

test('a message sent on the socket is stored, echoed and delivered', async () => {
  const [customers, agents] = [
    await openSocket(server, customer, ticket.id),
    await openSocket(server, agent, ticket.id),
  ];
  expect(customers.joined).toEqual({ type: 'state', thread: ticket });
  agents.send({ type: 'send', threadId: ticket.id, clientId: 'a', text: 'Hello' });
  const { message } = await agents.next((frame) => frame.message?.clientId === 'a');
  await customers.next(({ thread }) => thread?.turn === 'requester');
  const received = customers.frames.flatMap((frame) => frame.message ?? []);
  expect(received).toEqual((await messagesOf(customer, ticket)).slice(1));
  expect(received.at(-1)).toEqual(message);
});

test('a socket that has left the thread for the lists gets its state, but no messages', async () => {
  const socket = await openSocket(server, customer, ticket.id);
  socket.send({ type: 'join', token: customer.token });
  socket.send({ type: 'leave', threadId: ticket.id });
  socket.send({ type: 'send', threadId: ticket.id, clientId: 'a', text: 'Still echoed' });
  await socket.next(({ message }) => message);
  await say(agent, ticket, 'Hello');
  await socket.next(({ thread }) => thread?.unread === 1);
  expect(socket.frames.flatMap(({ message }) => message?.text ?? [])).toEqual(['Still echoed']);
});

test('a new ticket reaches the socket of an agent who follows the queue', async () => {
  const socket = await openSocket(server, agent);
  const { id } = await raiseTicket(customer);
  expect((await socket.next(({ thread }) => thread?.id === id)).thread.turn).toBe('support');
});

test('a refused frame is answered with its clientId, and the socket carries on', async () => {
  const foreign = await raiseTicket(await signInCustomer(server));
  const socket = await openSocket(server, customer, foreign.id);
  expect(socket.joined.error.code).toBe('not_found');
  socket.send({ type: 'send', threadId: foreign.id, clientId: 'a', text: 'Hello' });
  socket.send({ type: 'send', threadId: ticket.id, clientId: 'b', text: '   ' });
  socket.send({ type: 'send', threadId: ticket.id, clientId: 'c', text: 'Hello' });
  expect((await socket.next(({ clientId }) => clientId === 'a')).error.code).toBe('not_found');
  expect((await socket.next(({ clientId }) => clientId === 'b')).error.fields.text).toMatch(
    /only spaces/,
  );
  expect((await socket.next(({ message }) => message)).message.clientId).toBe('c');
});

test('three replies that arrive while the socket is down are caught up once, in order', async () => {
  const socket = await openSocket(server, customer, ticket.id);
  await say(agent, ticket, 'Seen live');
  const after = (await socket.next(({ message }) => message?.text)).message.id;
  await socket.close();
  for (const text of ['one', 'two', 'three']) await say(agent, ticket, text);

  const first = ok(await customer.get(path, { after, limit: 2 }));
  const second = ok(await customer.get(path, { after, limit: 2, cursor: first.nextCursor }));
  expect([texts(first), texts(second), second.nextCursor]).toEqual([
    ['one', 'two'],
    ['three'],
    null,
  ]);
  expect(texts(ok(await customer.get(path, { after: second.items[0].id })))).toEqual([]);
});

test('catching up from a message that the reader cannot see is refused', async () => {
  const note = await say(agent, ticket, 'A note', { audience: 'internal' });
  await say(agent, ticket, 'A reply');
  for (const after of [note.id, 'unknown']) {
    expect((await customer.get(path, { after })).body.error.fields).toHaveProperty('after');
  }
});

test('a send that is repeated, over REST or the socket, is one message', async () => {
  const request = { text: 'Once', clientId: 'same' };
  const answers = await Promise.all([1, 2, 3, 4].map(() => customer.post(path, request)));
  const socket = await openSocket(server, customer, ticket.id);
  socket.send({ type: 'send', threadId: ticket.id, ...request });
  const { message } = await socket.next((frame) => frame.message);
  expect(answers.map(ok)).toEqual(Array(4).fill(message));
  await say(agent, ticket, 'Mine', { clientId: 'same' });
  expect(await storyOf(customer, ticket)).toEqual(['The pool is empty', 'Once', '[taken]', 'Mine']);
});

test('messages sent at once keep a strict order, even when the clock steps back', async () => {
  server.clock.freeze(new Date(Date.parse(ticket.createdAt) - 1000));
  await Promise.all(
    Array.from({ length: 24 }, (_, n) => say(n % 2 ? agent : customer, ticket, `m${n}`)),
  );
  server.clock.set(new Date());
  const newest = ok(await customer.get(path));
  const oldest = ok(await customer.get(path, { cursor: newest.nextCursor }));
  const times = [...newest.items, ...oldest.items].map(({ createdAt }) => createdAt);
  expect(times).toHaveLength(26);
  expect(times).toEqual([...new Set(times)].sort().reverse());
});

test("an agent's reply is held if the thread has moved on, but not by their own acts", async () => {
  const lastSeenId = ticket.lastMessage.id;
  await onThread(agent, ticket, 'credit', { amount: '10', reason: 'Sorry' });
  const sent = await say(agent, ticket, 'First', { lastSeenId, clientId: 'first' });
  const news = await say(customer, ticket, 'Also the gate', { lastSeenId });

  for (const action of ['messages', 'resolve']) {
    const held = await agent.post(`/threads/${ticket.id}/${action}`, {
      text: 'Second',
      lastSeenId,
    });
    expect([held.status, held.body.error.code]).toEqual([409, 'thread_moved_on']);
  }
  expect(await say(agent, ticket, 'First', { lastSeenId, clientId: 'first' })).toEqual(sent);
  await say(agent, ticket, 'Second', { lastSeenId: news.id });
  expect((await storyOf(customer, ticket)).slice(-3)).toEqual(['First', 'Also the gate', 'Second']);
});

test('text stays as typed, in the thread and in its notification', async () => {
  for (const text of [
    '<b>x</b>',
    '{{name}}',
    '$t(a)',
    "'; --",
    'اتصل على +966551234567 بين 18:00–20:00',
  ]) {
    await say(agent, ticket, text);
    expect((await storyOf(customer, ticket)).at(-1)).toBe(text);
    expect(ok(await customer.get('/notifications')).items[0].body).toBe(text);
  }
});

test('2,000 characters are counted as code points', async () => {
  await say(agent, ticket, '😀'.repeat(2000));
  expect(ok(await customer.get('/notifications')).items[0].body).toBe(`${'😀'.repeat(140)}…`);
  expect((await agent.post(path, { text: '😀'.repeat(2001) })).body.error.fields.text).toMatch(
    /2001/,
  );
});

test('a catch-up keeps going forward when only its cursor is sent', async () => {
  const [first] = await messagesOf(customer, ticket);
  for (const text of ['One', 'Two', 'Three']) await say(customer, ticket, text);
  const { nextCursor } = ok(await customer.get(path, { after: first.id, limit: 2 }));
  expect(texts(ok(await customer.get(path, { cursor: nextCursor })))).toEqual(['Three']);
});

test("a colleague who looks in leaves the assignee's badge alone", async () => {
  await say(agent, ticket, 'I am on it');
  await say(customer, ticket, 'Any news?');
  await onThread(await signInAgent(server), ticket, 'read');
  expect(ok(await agent.get('/badges')).tickets).toBe(1);
  await onThread(agent, ticket, 'read');
  expect(ok(await agent.get('/badges')).tickets).toBe(0);
});

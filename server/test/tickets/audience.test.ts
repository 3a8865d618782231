import { signInAgent, signInCustomer, signInOwner } from '../support/accounts';
import { reread } from '../support/bookings';
import { ok } from '../support/client';
import { uploadPhoto } from '../support/photos';
import { startTestServer } from '../support/server';
import { openSocket } from '../support/socket';
import { onThread, openCase, say, threadAs } from '../support/tickets';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

/** A case in which the customer is answered, the owner is awaited and the agent is assigned. */
async function caseUnderWay() {
  const found = await openCase(server, { ticket: { wanted: 'refund' } });
  await say(found.agent, found.ticket, 'We will ask the owner');
  await say(found.agent, found.ticket, 'Is the pool empty?', { audience: 'owner' });
  return {
    ...found,
    stranger: await signInCustomer(server),
    otherOwner: await signInOwner(server),
  };
}

/** All that the reader gets on each channel. */
async function channelsOf(reader, { ticket, booking }, { word, photoUrl, socket }) {
  const get = async (path, query) => (await reader.get(path, query)).body;
  // The answer to a join comes after every delivery that was under way for the thread.
  const probe = await openSocket(server, reader, ticket.id);
  await probe.close();
  socket.send({ type: 'join', token: reader.token });
  await socket.next(({ changed }) => changed?.length === 0);

  const row = (await get('/threads')).items.find(({ id }) => id === ticket.id);
  return {
    messages: await get(`/threads/${ticket.id}/messages`),
    thread: await get(`/threads/${ticket.id}`),
    preview: row?.lastMessage,
    time: row?.lastAt,
    unread: row?.unread,
    badge: (await get('/badges')).tickets,
    notifications: await get('/notifications'),
    photo: (await reader.get(photoUrl)).status,
    thumbnail: (await reader.get(photoUrl, { size: 'thumb' })).status,
    socketMessages: socket.frames.filter(({ message }) => message),
    socketStates: socket.frames.filter(({ thread, changed }) => thread || changed?.length),
    search: await get('/agent/queue', { q: word }),
    activity: await get('/activity'),
    bookingLog: await get(`/bookings/${booking.id}/activity`),
    booking: await get(`/bookings/${booking.id}`),
  };
}

const EVERYWHERE = [
  'messages',
  'thread',
  'preview',
  'time',
  'unread',
  'badge',
  'notifications',
  'photo',
  'thumbnail',
  'socketMessages',
  'socketStates',
];
const NOWHERE = [];
const SEARCH_TOO = [...EVERYWHERE, 'search'];

describe.each([
  ['customer', { requester: EVERYWHERE, owner: NOWHERE, internal: NOWHERE }],
  ['owner', { requester: NOWHERE, owner: EVERYWHERE, internal: NOWHERE }],
  ['agent', { requester: SEARCH_TOO, owner: SEARCH_TOO, internal: SEARCH_TOO }],
  ['stranger', { requester: NOWHERE, owner: NOWHERE, internal: NOWHERE }],
  ['otherOwner', { requester: NOWHERE, owner: NOWHERE, internal: NOWHERE }],
])('the %s', (role, reach) => {
  test.each(Object.entries(reach))(
    'notices a message to %s on exactly the right channels',
    async (audience, expected) => {
      const found = await caseUnderWay();
      const reader = found[role];
      const colleague = await signInAgent(server);
      await reader.post(`/threads/${found.ticket.id}/read`);
      const trace = {
        word: `secret${role}${audience}`,
        photoUrl: await uploadPhoto(colleague),
        socket: await openSocket(server, reader, found.ticket.id),
      };

      const before = await channelsOf(reader, found, trace);
      await say(colleague, found.ticket, trace.word, { audience, photoUrl: trace.photoUrl });
      const after = await channelsOf(reader, found, trace);
      await trace.socket.close();

      const changed = Object.keys(after).filter(
        (name) => JSON.stringify(after[name]) !== JSON.stringify(before[name]),
      );
      expect(changed).toEqual(expected);
    },
  );
});

test.each([
  ['customer', { requester: 201, owner: 403, internal: 403 }],
  ['owner', { requester: 403, owner: 201, internal: 403 }],
  ['agent', { requester: 201, owner: 201, internal: 201 }],
  ['stranger', { requester: 404, owner: 404, internal: 404 }],
  ['otherOwner', { requester: 404, owner: 404, internal: 404 }],
])('the %s writes only to their own audiences', async (role, statuses) => {
  const found = await caseUnderWay();
  for (const [audience, status] of Object.entries(statuses)) {
    const answer = await found[role].post(`/threads/${found.ticket.id}/messages`, {
      text: 'Hi',
      audience,
    });
    expect([audience, answer.status]).toEqual([audience, status]);
  }
});

test('the owner finds no trace of a complaint until asked', async () => {
  const { owner, agent, booking, ticket } = await openCase(server);
  await say(agent, ticket, 'A note', { audience: 'internal' });
  await onThread(agent, ticket, 'resolve', { text: 'Sorry' });
  for (const path of [
    '/threads',
    '/notifications',
    '/activity',
    `/bookings/${booking.id}`,
    `/bookings/${booking.id}/activity`,
  ]) {
    expect(JSON.stringify(ok(await owner.get(path)))).not.toMatch(
      new RegExp(`${ticket.id}|${ticket.reference}`),
    );
  }
  expect((await owner.get(`/threads/${ticket.id}`)).status).toBe(404);
  expect((await owner.post(`/threads/${ticket.id}/messages`, { text: 'Hi' })).status).toBe(404);
});

test('an owner who was asked learns nothing when the customer writes', async () => {
  const { customer, owner, booking, ticket } = await caseUnderWay();
  const before = await threadAs(owner, ticket);
  expect(before).toMatchObject({ turn: 'owner', wanted: null, replyDueAt: null });
  await say(customer, ticket, 'Any news?');
  expect(await threadAs(owner, ticket)).toEqual(before);
  expect(before).toMatchObject((await reread(owner, booking)).complaint);

  await say(owner, ticket, 'It is being filled');
  const answered = await threadAs(owner, ticket);
  expect(answered).toMatchObject({ ...(await reread(owner, booking)).complaint, turn: 'support' });
});

test("an agent forwards the customer's photo to the owner, but none from another case", async () => {
  const { customer, owner, agent, ticket } = await caseUnderWay();
  const photoUrl = await uploadPhoto(customer);
  await say(customer, ticket, undefined, { photoUrl });
  expect((await owner.get(photoUrl)).status).toBe(404);
  expect((await owner.post(`/threads/${ticket.id}/messages`, { photoUrl })).status).toBe(400);

  const other = await openCase(server);
  const forward = { photoUrl, audience: 'owner' };
  expect((await agent.post(`/threads/${other.ticket.id}/messages`, forward)).status).toBe(400);
  await say(agent, ticket, '', forward);
  expect((await owner.get(photoUrl)).status).toBe(200);
});

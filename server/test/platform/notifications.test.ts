import { openTransaction, transaction } from '../../src/config/transaction';
import { notify } from '../../src/services/notifications/notify';
import { signInCustomer, type Actor } from '../support/accounts';
import { ok } from '../support/client';
import { eventually } from '../support/eventually';
import { startTestServer, type TestServer } from '../support/server';
import { openSocket } from '../support/socket';

const pushSender = { register: jest.fn(), send: jest.fn() };

let server: TestServer;
let reader: Actor;
beforeAll(async () => {
  server = await startTestServer({ adapters: { pushSender }, env: { LOG_LEVEL: 'silent' } });
});
beforeEach(async () => {
  pushSender.send.mockReset();
  reader = await signInCustomer(server, { language: 'ar' });
});
afterAll(() => server.stop());

const target = { kind: 'wallet', id: 'w' } as const;

function tell({ user }: Actor, type = 'news') {
  const words = { title: { en: 'News', ar: 'خبر' }, body: { en: 'Read me', ar: 'اقرأني' } };
  return transaction(async () => notify([user.id], { type, target, ...words }));
}

const unread = async (actor: Actor) => ok(await actor.get('/badges')).notifications;

test('a notification reaches the socket, the badge and the list, in the language asked for', async () => {
  const socket = await openSocket(server, reader);
  await tell(reader);
  expect(await socket.next()).toEqual({ type: 'state', changed: [{ kind: 'notification' }] });
  expect(await unread(reader)).toBe(1);
  expect(ok(await reader.get('/notifications')).items).toMatchObject([{ title: 'خبر', target }]);
  const english = await reader.get('/notifications', {}, { 'Accept-Language': 'en' });
  expect(english.body.items).toMatchObject([{ title: 'News', body: 'Read me', readAt: null }]);
});

test('nobody hears of a change that rolled back', async () => {
  const attempt = transaction(() => tell(reader).then(() => Promise.reject(new Error('undone'))));
  await expect(attempt).rejects.toThrow('undone');
  await server.sweep();
  expect(await unread(reader)).toBe(0);
  expect(pushSender.send).not.toHaveBeenCalled();
});

test('pages give each notification once, newest first, even when their times are equal', async () => {
  server.clock.freeze(server.clock.now());
  for (const type of 'abcde') await tell(reader, type);
  const pages = [];
  let cursor;
  do {
    const page = ok(await reader.get('/notifications', { limit: 2, cursor }));
    pages.push(page.items.map(({ type }) => type).join(''));
    cursor = page.nextCursor;
  } while (cursor);
  expect(pages).toEqual(['ed', 'cb', 'a']);
  expect((await reader.get('/notifications', { cursor: 'WzFd.forged' })).status).toBe(400);
});

test('only its reader can mark a notification as read', async () => {
  for (const type of 'abc') await tell(reader, type);
  const ids = [ok(await reader.get('/notifications')).items[0].id];
  ok(await (await signInCustomer(server)).post('/notifications/read', { ids }));
  expect(await unread(reader)).toBe(3);
  ok(await reader.post('/notifications/read', { ids }));
  expect(await unread(reader)).toBe(2);
  ok(await reader.post('/notifications/read'));
  expect(await unread(reader)).toBe(0);
});

describe('a push', () => {
  test("goes out at once, once, in the user's language and outside any transaction", async () => {
    pushSender.send.mockImplementation(openTransaction);
    ok(await reader.post('/push/register', { token: 'device-1' }));
    expect(pushSender.register).toHaveBeenCalledWith('device-1', reader.user.id);
    await tell(reader);
    await eventually('the push', () => pushSender.send.mock.calls.length);
    server.clock.advance({ minutes: 10 });
    await server.sweep();

    const details = { token: 'device-1', target, notificationId: expect.any(String) };
    expect(pushSender.send.mock.calls).toEqual([[reader.user.id, 'خبر', 'اقرأني', details]]);
    expect(pushSender.send).toHaveReturnedWith(undefined);
  });

  test('that fails is tried again after a restart, five times in all', async () => {
    pushSender.send.mockRejectedValue(new Error('provider down'));
    await tell(reader);
    await server.restart();
    for (let round = 0; round < 7; round++) {
      server.clock.advance({ minutes: 3 });
      await server.sweep();
    }
    expect(pushSender.send).toHaveBeenCalledTimes(5);
    expect(await unread(reader)).toBe(1);
  });

  test('no longer names a device that passed to someone else, or was signed out of', async () => {
    const next = await signInCustomer(server);
    for (const user of [reader, next]) ok(await user.post('/push/register', { token: 'shared' }));
    ok(await next.post('/auth/sign-out'));
    for (const user of [reader, next]) await tell(user);
    await server.sweep();
    expect(pushSender.send.mock.calls.map((call) => call[3].token)).toEqual([null, null]);
  });
});

import { newPhone, signIn, signInAgent, signInCustomer, signInOwner } from '../support/accounts';
import { clientFor, ok } from '../support/client';
import { startTestServer, type TestServer } from '../support/server';
import { openSocket } from '../support/socket';

let server: TestServer;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

const verify = (phone: string, code = '123456') =>
  server.guest.post('/auth/verify', { phone, code });

async function phoneWithCode() {
  const phone = newPhone();
  ok(await server.guest.post('/auth/otp', { phone }));
  return phone;
}

describe('a phone number', () => {
  test('reaches one account however it is typed', async () => {
    const spellings = [
      '0551234567',
      '551234567',
      '+966 55 123 4567',
      '00966551234567',
      '٠٥٥١٢٣٤٥٦٧',
      '\u202a+966 55-123-4567\u202c',
    ];
    const { user } = await signIn(server, { phone: '+966551234567' });
    for (const phone of spellings) expect((await signIn(server, { phone })).user).toEqual(user);
  });

  test.each([
    ['+971501234567', 'en', /Only Saudi numbers/],
    ['05512', 'en', /9 digits/],
    ['05512', 'ar-SA,ar;q=0.9,en;q=0.8', /9 أرقام/],
    ['05512', 'fr', /9 digits/],
  ])('%s is refused with its cause, for a reader of %s', async (phone, language, cause) => {
    const answer = await server.guest.post('/auth/otp', { phone }, { 'Accept-Language': language });
    expect(answer.status).toBe(400);
    expect(answer.body.error.fields).toEqual({ phone: expect.stringMatching(cause) });
  });
});

describe('a code', () => {
  test('may be typed in Arabic digits', async () => {
    expect(ok(await verify(await phoneWithCode(), '١٢٣٤٥٦')).user).toMatchObject({
      role: null,
      notifyNewUnits: true,
      notifyOffers: true,
      pushToken: null,
    });
  });

  test('works once, also when sent many times at once', async () => {
    const phone = await phoneWithCode();
    const answers = await Promise.all([1, 2, 3, 4].map(() => verify(phone)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
  });

  test('must have been asked for', async () => {
    expect((await verify(newPhone())).body.error.code).toBe('code_expired');
  });

  test('lasts 5 minutes', async () => {
    const [early, late] = [await phoneWithCode(), await phoneWithCode()];
    server.clock.advance({ minutes: 4 });
    expect((await verify(early)).status).toBe(200);
    server.clock.advance({ minutes: 1 });
    expect((await verify(late)).body.error.code).toBe('code_expired');
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries, the right one answers %i', async (wrongTries, status) => {
    const phone = await phoneWithCode();
    for (let n = 0; n < wrongTries; n++) {
      const key = { 'Idempotency-Key': `try ${n}` };
      const { body } = await server.guest.post('/auth/verify', { phone, code: '000000' }, key);
      expect(body.error.code).toBe('wrong_code');
    }
    expect((await verify(phone)).status).toBe(status);
  });
});

describe('a role', () => {
  test('must be chosen before anything else, and only once', async () => {
    const user = await signIn(server);
    expect((await user.get('/notifications')).status).toBe(403);
    expect((await user.post('/auth/profile', { name: 'Sara' })).status).toBe(400);
    expect((await user.post('/auth/profile', { name: 'Sara', role: 'agent' })).status).toBe(400);
    ok(await user.post('/auth/profile', { name: 'Sara', role: 'customer' }));
    expect((await user.get('/notifications')).status).toBe(200);
    expect((await user.post('/auth/profile', { name: 'Sara', role: 'owner' })).status).toBe(409);
    expect(ok(await user.patch('/me', { role: 'agent' })).role).toBe('customer');
  });

  test('of owner comes with one group, even if the profile is sent again', async () => {
    const owner = await signInOwner(server, { name: 'Faisal' });
    ok(await owner.post('/auth/profile', { name: 'Faisal', role: 'owner' }));
    expect(ok(await owner.get('/owner/group')).legalName).toBe('Faisal');
  });

  test('of agent follows AGENT_PHONES, and gives way to the earlier role', async () => {
    const agent = await signInAgent(server);
    const { phone } = (await signInCustomer(server)).user;
    await server.restart({ AGENT_PHONES: phone });
    expect((await agent.get('/me')).status).toBe(401);
    expect((await signIn(server, { phone: agent.user.phone })).user.role).toBeNull();
    expect((await signIn(server, { phone })).user.role).toBe('agent');
    await server.restart();
    expect((await signIn(server, { phone })).user.role).toBe('customer');
  });
});

describe('a session', () => {
  test('ends on sign-out with its sockets, and leaves the other devices signed in', async () => {
    const phone = await signInCustomer(server);
    const tablet = await signIn(server, { phone: phone.user.phone });
    const [ended, kept] = [await openSocket(server, phone), await openSocket(server, tablet)];
    ok(await phone.post('/auth/sign-out'));

    expect(await ended.closed).toBe(4401);
    expect((await phone.get('/me')).status).toBe(401);
    expect((await tablet.get('/me')).status).toBe(200);
    kept.send({ type: 'join', token: tablet.token });
    expect(await kept.next()).toEqual({ type: 'state', changed: [] });
  });

  test('survives a restart and lasts 90 days', async () => {
    const customer = await signInCustomer(server);
    await server.restart();
    server.clock.advance({ days: 89 });
    const socket = await openSocket(server, customer);
    expect((await customer.get('/me')).status).toBe(200);
    server.clock.advance({ days: 1 });
    expect((await customer.get('/me')).status).toBe(401);
    await server.sweep();
    expect(await socket.closed).toBe(4401);
  });

  test('needs a token that this server signed', async () => {
    const [header, claims] = (await signInCustomer(server)).token.split('.');
    const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
    for (const token of ['', 'x', `${header}.${claims}.AAAA`, `${unsigned}.${claims}.`]) {
      const { status } = await clientFor(server, { Authorization: `Bearer ${token}` }).get('/me');
      expect(status).toBe(401);
    }
  });
});

test('an account keeps its changes, with the name as typed', async () => {
  const customer = await signInCustomer(server);
  const change = { name: "<b>$1</b> {{name}} '; --", language: 'ar', notifyOffers: false };
  ok(await customer.patch('/me', change));
  expect(ok(await customer.get('/me'))).toEqual({ ...customer.user, ...change });
});

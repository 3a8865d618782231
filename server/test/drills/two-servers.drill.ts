import { readFileSync } from 'node:fs';
import { STAND_INS } from '../../trial/stand-ins';
import { actorOn, newPhone, TEST_AGENT_PHONES, type Actor } from '../support/accounts';
import { book, bookingRequest, noticesAbout } from '../support/bookings';
import { ok } from '../support/client';
import { eventually } from '../support/eventually';
import { uploadPhoto } from '../support/photos';
import { deleteTrialFromCommand, startProcess, type ServerProcess } from '../support/process';
import { startProvider, type Provider } from '../support/provider';
import { LIVE_SECRET } from '../support/settings';
import { openSocket } from '../support/socket';
import { runSql, type Storage } from '../support/storage';
import { raiseTicket, say } from '../support/tickets';
import { IBAN, unitOnSale } from '../support/units';
import { ownCluster } from './cluster';

const cluster = ownCluster();
let releaseFiles: string[];
let provider: Provider;
let storage: Storage['env'];
let servers: ServerProcess[];
let owner: Actor;
let agents: Actor[];
let customers: Actor[];

/** Spread over the servers in turn, so that neighbours in the list are on different ones. */
function signInMany(length: number, role?: string, phones: string[] = []) {
  return Promise.all(
    Array.from({ length }, (_, n) => provider.signIn(servers[n % 2], role, phones[n])),
  );
}

async function newUnit(overrides = {}) {
  return (await unitOnSale(servers[0], overrides, { owner, agent: agents[0] })).unit;
}

beforeAll(async () => {
  [provider, storage] = [await startProvider(), await cluster.newStorage()];
  const env = { ...storage, ...provider.env, SESSION_SECRET: LIVE_SECRET, LOG_LEVEL: 'info' };
  releaseFiles = deleteTrialFromCommand();
  // Both find the database empty, and migrate it at the same moment.
  servers = await Promise.all([startProcess(env, ['--live']), startProcess(env, ['--live'])]);
  [owner] = await signInMany(1, 'owner');
  agents = await signInMany(10, undefined, TEST_AGENT_PHONES);
  customers = await signInMany(50, 'customer');
});
afterAll(() => provider.stop());

test('what these servers run on holds neither the fixed code nor a sample account', () => {
  const release = releaseFiles.map((file) => readFileSync(file, 'utf8')).join();
  const standIns = [STAND_INS.code, ...STAND_INS.agentPhones];
  expect(['wrong_code', ...standIns].filter((text) => release.includes(`"${text}"`))).toEqual([
    'wrong_code',
  ]);
});

test('of 50 customers racing for overlapping hours, one wins', async () => {
  const unit = await newUnit({ category: 'pitch' });
  const answers = await Promise.all(
    customers.map((customer, n) =>
      customer.post('/bookings', bookingRequest(unit, { hour: 15 + (n % 4), count: 4 })),
    ),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([201, ...Array(49).fill(409)]);
});

test('ten agents pressing Take next get ten tickets', async () => {
  const raised = await Promise.all(customers.slice(0, 10).map((customer) => raiseTicket(customer)));
  const taken = await Promise.all(agents.map((agent) => agent.post('/agent/queue/next')));
  expect(taken.map((answer) => ok(answer).id).sort()).toEqual(raised.map(({ id }) => id).sort());
});

test('a reply, its photo and a sign-out cross from one server to the other', async () => {
  const [customer] = await signInMany(1, 'customer');
  const ticket = await raiseTicket(customer);
  const socket = await openSocket(servers[0], customer, ticket.id);
  await say(agents[1], ticket, 'From the other side', { photoUrl: await uploadPhoto(agents[1]) });

  const { message } = await socket.next((frame) => frame.message?.text === 'From the other side');
  expect((await customer.get(message.photoUrl)).status).toBe(200);
  ok(await actorOn(servers[1], customer).post('/auth/sign-out'));
  expect(await socket.closed).toBe(4401);
  expect((await customer.get('/me')).status).toBe(401);
});

test('each deadline, broadcast and push happens once', async () => {
  const waiting = await signInMany(30, 'customer');
  for (const customer of waiting)
    ok(await customer.post('/push/register', { token: customer.user.id }));
  const unit = await newUnit({ category: 'pitch' });
  const held = await Promise.all(waiting.map((customer, hour) => book(customer, unit, { hour })));

  await runSql(
    storage.DATABASE_URL,
    'UPDATE bookings SET hold_until = now() WHERE hold_until > now()',
  );
  const owed = `
    SELECT FROM bookings WHERE hold_until IS NOT NULL
    UNION ALL SELECT FROM broadcasts WHERE finished_at IS NULL
    UNION ALL SELECT FROM notifications WHERE push_due_at IS NOT NULL`;
  await eventually(
    'the sweeps',
    async () => (await runSql(storage.DATABASE_URL, owed)).length === 0,
  );

  for (const [n, customer] of waiting.entries()) {
    expect(await noticesAbout(customer, held[n])).toHaveLength(1);
    const pushed = provider.pushes.filter(({ token }) => token === customer.user.id);
    expect(pushed.map(({ data }) => data.kind).sort()).toEqual(['booking', 'unit']);
  }
});

test('on SIGTERM a server finishes the request under way, and the other carries on', async () => {
  const [staying, leaving] = servers;
  const socket = await openSocket(leaving, customers[0]);
  provider.faults.push('hang');
  const underWay = leaving.guest.post('/auth/otp', { phone: newPhone() });
  await eventually('the request to reach the provider', () => provider.faults.length === 0);

  expect(await leaving.stop('SIGTERM')).toBe(0);
  expect((await underWay).body.error.code).toBe('code_not_sent');
  expect(await socket.closed).toBe(1001);
  expect((await staying.guest.get('/health')).status).toBe(200);
});

test('the logs are JSON with request ids, and hold no code, token, phone or IBAN', async () => {
  ok(await owner.put('/owner/group', { legalName: 'Palm', bankName: 'Al Rajhi', iban: IBAN }));
  const { headers } = await agents[0].get('/agent/queue', { q: owner.user.phone });
  const requestId = headers.get('X-Request-Id');
  await eventually('the log line', () => servers[0].stdout.includes(requestId));

  const lines = servers.flatMap(({ stdout }) => stdout.trim().split('\n').slice(1));
  const entries = lines.map((line) => ({ ...JSON.parse(line), pid: null, time: null }));
  expect(entries).toContainEqual(
    expect.objectContaining({ requestId, route: '/agent/queue', userId: agents[0].user.id }),
  );
  const secrets = provider.texts.flatMap(({ to }) => [
    `${to.slice(-9)}\\b`,
    `\\b${provider.codeFor(to)}\\b`,
  ]);
  expect(JSON.stringify(entries)).not.toMatch(new RegExp([...secrets, 'eyJ', IBAN].join('|')));
});

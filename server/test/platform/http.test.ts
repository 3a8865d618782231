import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import request from 'supertest';
import { ROUTES } from '../../src/routes/table';
import { signInCustomer } from '../support/accounts';
import { ok, type Answer } from '../support/client';
import { uploadPhoto } from '../support/photos';
import { startTestServer, type TestServer } from '../support/server';

const PAGE = '<!doctype html><title>App</title>';
// Its name starts with a dot, as do the folders that npx and nvm install into.
const webAppFolder = mkdtempSync(path.join(tmpdir(), '.chalet-web-'));

let server: TestServer;
beforeAll(async () => {
  mkdirSync(path.join(webAppFolder, '_expo'));
  writeFileSync(path.join(webAppFolder, '_expo/index-abc.js'), 'start();'.repeat(1000));
  writeFileSync(path.join(webAppFolder, 'index.html'), PAGE);
  server = await startTestServer({ webAppFolder });
});
afterAll(async () => {
  await server.stop();
  rmSync(webAppFolder, { recursive: true });
});

describe('the web app', () => {
  test.each(['/', '/app', '/app/', '/app/bookings/123'])('opens at %s', async (address) => {
    const page = await request(server.url).get(address).redirects(1).expect(200, PAGE);
    expect(page.headers['cache-control']).toContain('max-age=0');
    expect(page.headers['content-security-policy']).toContain("script-src 'self'");
    expect(page.headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  });

  test('has its hashed files compressed and cached for good', async () => {
    const { headers } = await request(server.url).get('/app/_expo/index-abc.js').expect(200);
    expect(headers['content-encoding']).toBe('gzip');
    expect(headers['cache-control']).toContain('immutable');
  });
});

test.each([
  ['GET', '/nowhere', undefined, 404, 'not_found'],
  ['GET', '/app/_expo/index-old.js', undefined, 404, 'not_found'],
  ['GET', '/units/not-an-id', undefined, 404, 'not_found'],
  ['GET', '/units/%E0%A4%A', undefined, 400, 'bad_request'],
  ['GET', '/units?limit=101', undefined, 400, 'invalid_input'],
  ['POST', '/auth/otp', '{"phone":', 400, 'invalid_json'],
  ['POST', '/auth/otp', '[]', 400, 'invalid_input'],
  ['POST', '/auth/otp', undefined, 400, 'invalid_input'],
  ['POST', '/auth/otp', { phone: '5'.repeat(102_400) }, 413, 'too_large'],
])('%s %s is refused in the one error shape (%#)', async (method, address, body, status, code) => {
  const answer = await server.guest[method.toLowerCase()](address, body);
  expect(answer).toMatchObject({ status, body: { error: { code, message: expect.any(String) } } });
  expect(answer.headers.get('X-Request-Id')).toHaveLength(36);
});

test('text in another encoding is refused, not stored garbled', async () => {
  const { token } = await signInCustomer(server);
  const rename = (body: Buffer) =>
    request(server.url).patch('/me').auth(token, { type: 'bearer' }).send(body);
  const refused = await rename(Buffer.from('{"name":"Zoé"}', 'latin1')).expect(400);
  expect(refused.body.error.message).toContain('UTF-8');
  expect((await rename(Buffer.from('\ufeff{"name":"Zoé"}'))).body.name).toBe('Zoé');
});

test('every bad field is named at once', async () => {
  const { body } = await server.guest.post('/auth/verify', { code: '12' });
  expect(body.error.fields).toEqual({
    phone: 'This field is required.',
    code: 'The code has 6 digits.',
  });
});

test('the OpenAPI file lists every call with its input and access', async () => {
  const { paths } = ok(await server.guest.get('/openapi.json'));
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(ROUTES.length);
  const booking = paths['/bookings'].post;
  expect(booking.security).toEqual([{ session: [] }]);
  expect(booking.requestBody.content['application/json'].schema.required.sort()).toEqual([
    'acceptPolicy',
    'end',
    'method',
    'start',
    'unitId',
  ]);
  expect(paths['/units/{id}/availability'].get.parameters).toMatchObject([
    { name: 'id', in: 'path' },
    { name: 'from', in: 'query' },
    { name: 'to', in: 'query' },
  ]);
});

describe('rate limits', () => {
  async function statusesOf(times: number, send: (n: number) => Promise<Answer>) {
    const answers = await Promise.all(Array.from({ length: times }, (_, n) => send(n)));
    return answers.map(({ status }) => status).sort();
  }

  test('hold one account to its class of route, and leave the others alone', async () => {
    const [hasty, calm] = [await signInCustomer(server), await signInCustomer(server)];
    await server.restart({ RATE_LIMIT_FACTOR: String(2 / 240) });
    expect(await statusesOf(3, () => hasty.patch('/me', {}))).toEqual([200, 200, 429]);
    const { headers, body } = await hasty.patch('/me', {});
    expect(body.error.code).toBe('too_fast');
    expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
    expect((await hasty.get('/me')).status).toBe(200);
    expect((await hasty.post('/auth/sign-out')).status).toBe(204);
    expect((await calm.patch('/me', {})).status).toBe(200);
  });

  test('count photos apart from other reads', async () => {
    await server.restart();
    const customer = await signInCustomer(server);
    const photo = await uploadPhoto(customer);
    await server.restart({ RATE_LIMIT_FACTOR: '0.0003' });
    expect(await statusesOf(2, () => customer.get(photo))).toEqual([200, 429]);
    expect((await customer.get('/me')).status).toBe(200);
  });

  test.each([
    ['0', [200, 429]],
    ['1', [200, 200]],
  ])('believe X-Forwarded-For only as far as TRUST_PROXY=%s', async (TRUST_PROXY, statuses) => {
    await server.restart({ RATE_LIMIT_FACTOR: '0.00001', TRUST_PROXY });
    const from = (n: number) =>
      server.guest.get('/units', {}, { 'X-Forwarded-For': `192.0.2.${n}` });
    expect(await statusesOf(2, from)).toEqual(statuses);
  });
});

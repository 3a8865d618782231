import { execFileSync } from 'node:child_process';
import { gzipSync } from 'node:zlib';
import { signInCustomer, signInOwner, type Actor } from '../support/accounts';
import { photoForm, plainImage, uploadPhoto } from '../support/photos';
import { startProcess, type ServerProcess } from '../support/process';
import { openSocket } from '../support/socket';
import { raiseTicket } from '../support/tickets';
import { unitRequest } from '../support/units';
import { ownCluster } from './cluster';

const MEGABYTE = 1024 * 1024;
const MEMORY_CAP_MB = 350;
const HUGE = Buffer.alloc(100 * MEGABYTE, ' ');

const cluster = ownCluster();
let server: ServerProcess;
let customer: Actor;
let peakMegabytes = 0;
let watch: NodeJS.Timeout;

function noteMemory() {
  const kilobytes = Number(execFileSync('ps', ['-o', 'rss=', '-p', String(server.pid)]));
  peakMegabytes = Math.max(peakMegabytes, kilobytes / 1024);
}

beforeAll(async () => {
  const capped = { NODE_OPTIONS: '--max-old-space-size=128', RATE_LIMIT_FACTOR: '1' };
  server = await startProcess({ ...(await cluster.newStorage()), ...capped });
});
beforeEach(async () => {
  customer = await signInCustomer(server);
  watch = setInterval(noteMemory, 100);
});
afterEach(async () => {
  clearInterval(watch);
  expect((await server.guest.get('/health')).status).toBe(200);
  noteMemory();
  expect(peakMegabytes).toBeLessThan(MEMORY_CAP_MB);
});

/** Sends it five times at once, and returns the distinct outcomes. */
async function outcomesOf<Outcome>(send: () => Promise<Outcome>) {
  return [...new Set(await Promise.all([1, 2, 3, 4, 5].map(send)))];
}

const uploading = (file: Buffer) => async () =>
  (await customer.post('/photos', photoForm(file))).status;

test.each([
  ['plain', HUGE, {}],
  ['compressed', gzipSync(HUGE), { 'Content-Encoding': 'gzip' }],
])('a %s JSON body of 100 MB is refused', async (_, body, headers) => {
  const send = async () =>
    (await fetch(`${server.url}/auth/otp`, { method: 'POST', body, headers })).status;
  expect(await outcomesOf(send)).toEqual([413]);
});

test('an upload of 100 MB is refused', async () => {
  expect(await outcomesOf(uploading(HUGE))).toEqual([413]);
});

test('a small file holding an image of 256 megapixels is refused', async () => {
  const file = await plainImage(16_000, 16_000).png().toBuffer();
  expect(file.length).toBeLessThan(5 * MEGABYTE);
  expect(await outcomesOf(uploading(file))).toEqual([413]);
});

test('a socket frame of 100 MB closes the socket', async () => {
  const send = async () => {
    const socket = await openSocket(server, customer);
    socket.raw.send(HUGE);
    return socket.closed;
  };
  expect(await outcomesOf(send)).toEqual([1009]);
});

test('a flood of messages is refused past the allowance', async () => {
  const { id: threadId } = await raiseTicket(customer);
  const socket = await openSocket(server, customer);
  for (let n = 1; n <= 5000; n++)
    socket.send({ type: 'send', threadId, clientId: `c${n}`, text: 'Hi' });
  expect((await socket.next(({ clientId }) => clientId === 'c5000')).error.code).toBe('too_fast');
});

test('each count and length is refused with its limit', async () => {
  const owner = await signInOwner(server);
  const photos = Array(16).fill(await uploadPhoto(owner));
  const ticket = { kind: 'ticket', text: 'Hello' };
  const answers = [
    [/\b15\b/, await owner.post('/units', unitRequest({ photos }))],
    [/\b5\b/, await owner.post('/threads', { ...ticket, photoUrls: photos.slice(0, 6) })],
    [/\b2000\b/, await owner.post('/threads', { ...ticket, text: 'x'.repeat(2001) })],
    [
      /\b500\b/,
      await customer.post('/reviews', { bookingId: 'b', stars: 5, text: 'x'.repeat(501) }),
    ],
    [/\b100\b/, await customer.get('/bookings', { limit: 101 })],
  ] as const;
  for (const [limit, { status, body }] of answers) {
    expect([status, body.error.message]).toEqual([400, expect.stringMatching(limit)]);
  }
});

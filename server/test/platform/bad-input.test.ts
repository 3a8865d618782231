import fc from 'fast-check';
import { ROUTES } from '../../src/routes/table';
import { startTestServer, type TestServer } from '../support/server';
import { openSocket } from '../support/socket';
import { openCase } from '../support/tickets';
import { EVERY_CALL, stageOn } from './every-call';

/** `npm run drills` raises it. */
const TRIES_PER_FIELD = Number(process.env.BAD_INPUT_TRIES ?? 6);

const AWKWARD = [
  ...[undefined, null, true, [], [null], [[]], {}, { toString: 1 }, JSON.parse('{"__proto__":1}')],
  ...[0, -1, 0.5, 1e-7, 2 ** 31, 2 ** 53 - 1, 1e21, '1e3', 'NaN', '-0', '٩'.repeat(30)],
  ...['', ' ', '\0', 'a\0', '\ud800', '\u200f', 'ـ', '%', '\\', "'; --", '$1', '{"', 'constructor'],
  ...['x'.repeat(4001), '😀'.repeat(80), 'ﷺ'.repeat(80), '24:00', '2027-02-30'],
  ...['1000-01-01', '2999-12-31', '1000-01-01T00:00Z', '2999-12-31T23:00:00-19:59'],
  ...['00000000-0000-7000-8000-00000000dead', '/photos/00000000-0000-7000-8000-00000000dead'],
];

const shuffled = fc.noBias(fc.shuffledSubarray(AWKWARD, { minLength: AWKWARD.length }));
const generated = fc.oneof(
  fc.array(fc.constantFrom(...AWKWARD), { maxLength: 2 }),
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
);

let seed = 0;
const badValues = () => [
  ...fc.sample(shuffled, { seed: ++seed, numRuns: 1 })[0].slice(0, TRIES_PER_FIELD),
  ...fc.sample(generated, { seed, numRuns: Math.ceil(TRIES_PER_FIELD / 4) }),
];
const spoiling = (fields: string[]) =>
  fields.flatMap((field) => badValues().map((value) => ({ [field]: value })));

const CASES = ROUTES.map(({ method, path, input }) => ({
  call: `${method} ${path}`,
  changes: spoiling(Object.keys(input?.describe().keys ?? {})),
  bodies: method === 'GET' || method === 'DELETE' || !input ? [] : badValues(),
  ids: path.includes(':id') ? badValues().map((id) => encodeURIComponent(JSON.stringify(id))) : [],
})).filter(({ changes, ids }) => changes.length + ids.length > 0);

const FRAME_CHANGES = spoiling([
  'type',
  'token',
  'language',
  'threadId',
  'clientId',
  'text',
  'photoUrl',
  'audience',
  'lastSeenId',
]);
const BAD_FRAMES = badValues().map((frame) => frame ?? '');

let server: TestServer;
let stage: Awaited<ReturnType<typeof stageOn>>;
beforeAll(async () => {
  server = await startTestServer();
  stage = await stageOn(server);
});
afterAll(() => server.stop());

// One field at a time is spoiled in a request that would succeed, so that bad values get as far
// into the service as they can.
test.each(CASES)(
  '$call never answers bad input with a 500',
  async ({ call, changes, bodies, ids }) => {
    const party = EVERY_CALL[call].by.at(-1);
    let staged = await stage(call, party);
    const attempts = [
      ...changes.map((change) => () => [{ ...staged.valid, ...change }]),
      ...bodies.map((body) => () => [body]),
      ...ids.map((id) => () => [staged.valid, id]),
    ];
    const faults = [];
    for (const attempt of attempts) {
      const { status, body } = await staged.send(staged.caller, ...attempt());
      if (status >= 500 || (status >= 400 && !body?.error?.message))
        faults.push([status, attempt()]);
      if (status < 300 && !call.startsWith('GET')) staged = await stage(call, party);
    }
    expect(faults).toEqual([]);
  },
);

test('no bad frame is a fault of ours, or breaks its socket', async () => {
  const { agent, ticket } = await openCase(server);
  const socket = await openSocket(server, agent, ticket.id);
  for (const type of ['join', 'send', 'leave']) {
    FRAME_CHANGES.forEach((change, n) => {
      const valid = {
        type,
        token: agent.token,
        threadId: ticket.id,
        clientId: `c${n}`,
        text: 'Hi',
      };
      socket.send({ ...valid, ...change });
    });
  }
  BAD_FRAMES.forEach(socket.send);
  socket.raw.send(Buffer.from([0xff, 0, 0xfe]));

  socket.send({ type: 'send', threadId: ticket.id, clientId: 'last', text: 'Still here' });
  await socket.next(({ message }) => message?.clientId === 'last');
  const codes = new Set(socket.frames.map(({ error }) => error?.code));
  expect(codes).toContain('invalid_input');
  expect(codes).not.toContain('internal');
});

import { ROUTES } from '../../src/routes/table';
import { signIn, signInCustomer, signInOwner, signInAgent } from '../support/accounts';
import { ok, type Client } from '../support/client';
import { startTestServer, type TestServer } from '../support/server';
import { EVERY_CALL, stageOn } from './every-call';

let server: TestServer;
let stage: Awaited<ReturnType<typeof stageOn>>;
let outsiders: Record<string, Client>;
beforeAll(async () => {
  server = await startTestServer();
  stage = await stageOn(server);
  outsiders = {
    guest: server.guest,
    newcomer: await signIn(server),
    customer: await signInCustomer(server),
    owner: await signInOwner(server),
    agent: await signInAgent(server),
  };
});
afterAll(() => server.stop());

test('every route has a stated access rule', () => {
  const routes = ROUTES.map(({ method, path }) => `${method} ${path}`);
  expect(routes.sort()).toEqual(Object.keys(EVERY_CALL).sort());
});

test.each(Object.entries(EVERY_CALL))('%s serves only those it is for', async (call, facts) => {
  const parties = facts.by.filter(
    (kind) => !facts.guarded || !['guest', 'newcomer'].includes(kind),
  );
  const { send } = await stage(call, parties.at(-1));
  const [answered, expected] = [{}, {}];
  for (const [kind, outsider] of Object.entries(outsiders)) {
    if (!facts.by.includes(kind)) expected[kind] = kind === 'guest' ? 401 : 403;
    else if (facts.guarded && kind !== 'agent') expected[kind] = 404;
    else continue;
    answered[kind] = (await send(outsider)).status;
  }
  expect(answered).toEqual(expected);

  for (const party of parties) {
    const staged = await stage(call, party);
    ok(await staged.send(staged.caller));
  }
});

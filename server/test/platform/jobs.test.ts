import { query, runScript, sql } from '../../src/config/sql';
import { JOBS } from '../../src/jobs/list';
import { runJob } from '../../src/jobs/runner';
import { signInCustomer } from '../support/accounts';
import { book } from '../support/bookings';
import { ok } from '../support/client';
import { startTestServer } from '../support/server';
import { raiseTicket, say } from '../support/tickets';
import { submitUnit, unitOnSale } from '../support/units';

let server;
beforeAll(async () => (server = await startTestServer({ env: { LOG_LEVEL: 'silent' } })));
afterAll(() => server.stop());

test('a record that a job cannot handle holds up no other, and is tried again', async () => {
  const { unit, owner, agent } = await unitOnSale(server, { category: 'pitch' });
  const customer = await signInCustomer(server);
  const holds = [
    await book(customer, unit, { hour: 18 }),
    await book(customer, unit, { hour: 19 }),
  ];
  const tickets = [await raiseTicket(customer), await raiseTicket(customer)];
  for (const ticket of tickets) await say(agent, ticket, 'Can you say more?');
  const units = [await submitUnit(owner), await submitUnit(owner)];
  await runScript(`
    ALTER TABLE bookings ADD CONSTRAINT stuck CHECK (id <> '${holds[0].id}' OR end_reason IS NULL);
    ALTER TABLE threads ADD CONSTRAINT stuck CHECK (id <> '${tickets[0].id}' OR turn <> 'support');
    ALTER TABLE broadcasts ADD CONSTRAINT stuck
      CHECK (unit_id <> '${units[0].id}' OR finished_at IS NULL)`);
  for (const { id } of units) ok(await agent.post(`/units/${id}/approve`));
  const unhandled = () =>
    query(sql`
      SELECT id FROM bookings WHERE end_reason IS NULL
      UNION ALL SELECT id FROM threads WHERE turn <> 'support'
      UNION ALL SELECT unit_id FROM broadcasts WHERE finished_at IS NULL`);

  server.clock.advance({ hours: 24 });
  await Promise.allSettled(JOBS.map(runJob));
  expect(await unhandled()).toEqual([holds, tickets, units].map(([{ id }]) => ({ id })));

  for (const table of ['bookings', 'threads', 'broadcasts']) {
    await runScript(`ALTER TABLE ${table} DROP CONSTRAINT stuck`);
  }
  await server.sweep();
  expect(await unhandled()).toEqual([]);
});

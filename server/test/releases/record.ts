// Run once for each release: writes its dump, and what each party could read from it.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import manifest from '../../../package.json' with { type: 'json' };
import { postgresProgram, startCluster } from '../../../scripts/lib/postgres';
import { signInCustomer } from '../support/accounts';
import { act, book, daysAhead, paidBooking, transferredBooking } from '../support/bookings';
import { ok } from '../support/client';
import { uploadPhoto } from '../support/photos';
import { startTestServer } from '../support/server';
import { complain, onThread, say } from '../support/tickets';
import { addOffer, unitOnSale } from '../support/units';

const cluster = await startCluster();
const server = await startTestServer({ env: { DATABASE_URL: cluster.url } });
const day = (days) => daysAhead(server, days);

const customer = await signInCustomer(server, { name: 'نورة' });
const { unit, owner, agent } = await unitOnSale(server, {
  name: 'استراحة الأمل',
  blackoutDates: [day(30)],
});
await addOffer(owner, unit, 20, day(0), day(20));
const stay = await paidBooking(customer, unit, { day: day(1) });
server.clock.advance({ days: 3 });
await server.sweep();

ok(await customer.post('/reviews', { bookingId: stay.id, stars: 2, text: 'المسبح فارغ' }));
const ticket = await complain(customer, stay, { photoUrls: [await uploadPhoto(customer)] });
await say(agent, ticket, "It's their second complaint.", { audience: 'internal' });
await say(agent, ticket, 'Was the pool empty?', { audience: 'owner' });
await say(owner, ticket, 'Yes, for repairs.');
await onThread(agent, ticket, 'credit', { amount: '100.05', reason: 'Empty pool' });
await onThread(agent, ticket, 'resolve', { text: 'We are sorry.' });
await transferredBooking(customer, unit, { day: day(10), useWallet: true });
await act(customer, await paidBooking(customer, unit, { day: day(11) }), 'cancel');
await book(customer, unit, { day: day(12), method: 'cash' });
ok(
  await customer.post('/threads', {
    kind: 'inquiry',
    ownerGroupId: unit.ownerGroupId,
    text: 'هل أُصلح المسبح؟',
  }),
);
await server.sweep();

const ofBothParties = [
  '/me',
  '/bookings',
  `/bookings/${stay.id}`,
  '/threads',
  '/activity',
  '/notifications',
];
const conversation = `/threads/${ticket.id}/messages`;
const readers = [];
for (const [actor, paths] of [
  [
    customer,
    [...ofBothParties, conversation, '/wallet', `/units/${unit.id}`, `/units/${unit.id}/reviews`],
  ],
  [owner, [...ofBothParties, conversation, '/owner/group']],
  [agent, [conversation, `/threads/${ticket.id}/case`, '/agent/replies']],
]) {
  const answers = {};
  for (const path of paths) answers[path] = ok(await actor.get(path));
  readers.push({ phone: actor.user.phone, answers });
}
const at = server.clock.now();
await server.stop();

const dump = execFileSync(postgresProgram('pg_dump'), ['--inserts', '--no-owner', cluster.url]);
const file = `server/test/releases/${manifest.version}`;
// Without comments and psql's own commands, any PostgreSQL client can run it.
writeFileSync(`${file}.sql`, String(dump).replace(/^(--.*|\\.*)?\n/gm, ''));
writeFileSync(`${file}.json`, `${JSON.stringify({ at, readers })}\n`);

import { actorOn } from '../support/accounts';
import { eventually } from '../support/eventually';
import { startProcess } from '../support/process';
import { openSocket } from '../support/socket';
import { openCase, say } from '../support/tickets';
import { ownCluster } from './cluster';
import { expectJourneysToSurvive, persistently } from './journeys';

const cluster = ownCluster();

test('callers get 503 while PostgreSQL restarts, then requests and live messages resume', async () => {
  const storage = await cluster.newStorage();
  const [first, second] = await Promise.all([startProcess(storage), startProcess(storage)]);
  const { agent, customer, ticket } = await openCase(first);
  const socket = await openSocket(first, customer, ticket.id);
  socket.send({ type: 'join', token: customer.token });

  const reach = persistently(first.url);
  await expectJourneysToSurvive(reach, async (oneMoreJourney) => {
    for (let round = 0; round < 3; round++) {
      await oneMoreJourney();
      const refusedBefore = reach.setbacks.unavailable;
      cluster.stop();
      expect((await first.guest.get('/health')).status).toBe(503);
      await eventually('refusals', () => reach.setbacks.unavailable > refusedBefore + 50);
      cluster.start();
      await socket.next(({ changed }) => changed?.some(({ kind }) => kind === 'desk'));
    }
  });
  expect(reach.setbacks.lost).toBe(0);
  expect((await first.guest.get('/health')).status).toBe(200);

  for (const server of [first, second]) {
    const { id } = await say(actorOn(server, agent), ticket, 'We are back');
    await socket.next(({ message }) => message?.id === id);
  }
});

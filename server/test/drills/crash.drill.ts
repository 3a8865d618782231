import { setTimeout as delay } from 'node:timers/promises';
import fc from 'fast-check';
import { ok } from '../support/client';
import { eventually } from '../support/eventually';
import { runCommand, startProcess } from '../support/process';
import { ownCluster } from './cluster';
import { expectJourneysToSurvive, persistently } from './journeys';

const cluster = ownCluster();
const PAUSES_MS = fc.sample(fc.noBias(fc.nat(300)), { seed: 1, numRuns: 20 });

describe.each(['embedded', 'PostgreSQL'] as const)('on the %s database', (database) => {
  test('20 rounds of kill -9 lose nothing and leave nothing half done', async () => {
    const storage = await cluster.newStorage(database);
    let server = await startProcess(storage);
    const reach = persistently(server.url);
    await expectJourneysToSurvive(reach, async (oneMoreJourney) => {
      for (const pause of PAUSES_MS) {
        await oneMoreJourney();
        await delay(pause);
        await server.stop('SIGKILL');
        server = await startProcess({ ...storage, PORT: new URL(server.url).port });
      }
    });
    expect(reach.setbacks.lost).toBeGreaterThanOrEqual(PAUSES_MS.length);
    await server.stop();
  });

  test('a first run killed part way starts again with the whole sample', async () => {
    const firstRun = async () => ({ ...(await cluster.newStorage(database)), AGENT_PHONES: '' });
    const [interrupted, whole] = [await firstRun(), await firstRun()];
    const command = runCommand(interrupted, []);
    await eventually('the sample data', () => command.stdout.includes('sample data'));
    await delay(1000);
    await command.stop('SIGKILL');

    const names = [];
    for (const storage of [interrupted, whole]) {
      const server = await startProcess(storage, []);
      const { items } = ok(await server.guest.get('/units', { limit: 100 }));
      names.push(items.map(({ name }) => name).sort());
      await server.stop();
    }
    expect(names[0]).toEqual(names[1]);
    expect(names[0]).not.toEqual([]);
  });
});

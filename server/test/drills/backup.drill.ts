import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { postgresProgram } from '../../../scripts/lib/postgres';
import { actorOn, type Actor } from '../support/accounts';
import { ok } from '../support/client';
import { startProcess, type ServerProcess } from '../support/process';
import { LIVE_SECRET } from '../support/settings';
import type { Storage } from '../support/storage';
import { ownCluster } from './cluster';
import { journeysOn, traceOf } from './journeys';

type Place = Storage['env'];

const cluster = ownCluster();

/** Runs a block of commands exactly as the operator's page gives it. */
function runDocumented(block: 'backup' | 'restore', place: Place, cwd: string) {
  const [, commands] = readFileSync('docs/operating.md', 'utf8').match(
    `\`\`\`sh ${block}\n([^\`]+)`,
  );
  const PATH = [path.dirname(postgresProgram('pg_dump')), process.env.PATH].join(path.delimiter);
  execFileSync('sh', ['-ec', commands], { cwd, env: { ...place, PATH } });
}

const MOVES = {
  async PostgreSQL(_: ServerProcess, from: Place, to: Place) {
    runDocumented('backup', from, from.DATA_DIR);
    runDocumented('restore', to, from.DATA_DIR);
  },
  async embedded(server: ServerProcess, from: Place, to: Place) {
    expect(await server.stop()).toBe(0);
    cpSync(from.DATA_DIR, to.DATA_DIR, { recursive: true });
  },
};

async function recordsOf(customer: Actor) {
  const lists = ['/wallet', '/bookings', '/threads', '/activity'].map((list) => customer.get(list));
  return [...(await Promise.all(lists)).map(ok), await traceOf(customer)];
}

test.each(['PostgreSQL', 'embedded'] as const)(
  'a restored %s backup is the same, and carries on',
  async (database) => {
    const [from, to] = [await cluster.newStorage(database), await cluster.newStorage(database)];
    rmSync(to.DATA_DIR, { recursive: true });
    const original = await startProcess({ ...from, SESSION_SECRET: LIVE_SECRET });
    const customer = await (await journeysOn(original))();
    const before = await recordsOf(customer);

    await MOVES[database](original, from, to);
    const restored = await startProcess({ ...to, SESSION_SECRET: LIVE_SECRET });
    expect(await recordsOf(actorOn(restored, customer))).toEqual(before);
    expect(await traceOf(await (await journeysOn(restored))())).toEqual(before.at(-1));
  },
);

import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';
import { readSettings } from '../../src/config/settings';
import { JOBS } from '../../src/jobs/list';
import { runJob } from '../../src/jobs/runner';
import { startServer, type ServerOptions } from '../../src/server';
import { STAND_INS } from '../../trial/stand-ins';
import { clientFor } from './client';
import { TEST_SETTINGS } from './settings';
import { createStorage } from './storage';

export interface TestServerOptions extends Omit<ServerOptions, 'clock'> {
  env?: Record<string, string | undefined>;
  live?: boolean;
  /** Sweep on a timer, as the product does. Otherwise only at the start and on `sweep()`. */
  sweeps?: boolean;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

const NEVER_MS = 2 ** 31 - 1;

/** Keeps ticking wherever it is moved to, unless frozen there. */
function movableClock() {
  let read = () => Date.now();
  return {
    now: () => new Date(read()),
    set(to: Date | string) {
      const shift = new Date(to).getTime() - Date.now();
      read = () => Date.now() + shift;
    },
    freeze(at: Date | string) {
      read = () => new Date(at).getTime();
    },
    advance(by: Duration) {
      const before = read;
      read = () => before() + milliseconds(by);
    },
  };
}

/** Runs every background job once, in order, and fails if one does. */
async function sweep() {
  for (const job of JOBS) await runJob(job);
}

/** The real server, in this process, on a free loopback port and a database of its own. */
export async function startTestServer({ env, live, sweeps, ...options }: TestServerOptions = {}) {
  const storage = await createStorage();
  const clock = movableClock();

  async function start(changed?: TestServerOptions['env']) {
    // Read as local, so that live mode can be tested on the embedded database too.
    const given = { ...TEST_SETTINGS, ...storage.env, ...env, ...changed };
    const settings = { ...readSettings(given, STAND_INS), trial: live ? null : STAND_INS };
    const sweepEveryMs = sweeps ? undefined : NEVER_MS;
    const started = await startServer(settings, { sweepEveryMs, ...options, clock: clock.now });
    await sweep(); // Lets the start-up sweep end before the test moves the clock.
    return started;
  }

  let running = await start();
  const server = {
    url: `http://127.0.0.1:${running.port}`,
    storage: storage.env,
    clock,
    sweep,
    /** Stops, then starts on the same data and port, with these settings changed. */
    async restart(changed?: TestServerOptions['env']) {
      await running.stop();
      running = await start({ PORT: String(running.port), ...changed });
    },
    async stop() {
      await running.stop();
      await storage.remove();
    },
  };
  return { ...server, guest: clientFor(server) };
}

import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { loadAdapters, type Adapters } from './adapters/adapters';
import { createApp } from './app';
import { setClock, systemClock, type Clock } from './config/clock';
import { openDatabase } from './config/database';
import { log } from './config/log';
import { migrate } from './config/migrate';
import { loadSecret } from './config/secret';
import { applySettings, type Settings } from './config/settings';
import { StartError } from './errors';
import { httpServerFor } from './http-server';
import { JOBS, SWEEP_EVERY_MS } from './jobs/list';
import { startJobs } from './jobs/runner';
import { startRateLimits } from './middleware/rate-limit';
import { openBus } from './realtime/bus';
import { serveSockets } from './realtime/sockets';
import { appointAgents } from './services/accounts/agents';
import { claimDatabase } from './services/installation';
import { photoFolder } from './services/photos/files';

const FINISH_REQUESTS_WITHIN_MS = 15_000;

export interface ServerOptions {
  clock?: Clock;
  adapters?: Adapters;
  /** Fills a new database, in one transaction. */
  addSampleData?: () => Promise<unknown>;
  webAppFolder?: string;
  sweepEveryMs?: number;
}

export interface RunningServer {
  port: number;
  /** Finishes the requests and jobs under way, then closes everything. */
  stop: () => Promise<void>;
}

async function listen(server: Server, { HOST, PORT }: Settings): Promise<Server> {
  await once(server.listen(PORT, HOST), 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new StartError(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is already in use. Stop the program that has it, or set PORT.`
        : `Cannot listen on HOST ${HOST} and PORT ${PORT} (${code}).`,
    );
  });
  return server;
}

/** Returns the way to stop. */
function serve(server: Server): () => Promise<void> {
  const closeSockets = serveSockets(server);
  return async () => {
    // A connection that was busy at the close would otherwise be kept alive for more requests.
    const reaper = setInterval(() => server.closeIdleConnections(), 20);
    const deadline = setTimeout(() => server.closeAllConnections(), FINISH_REQUESTS_WITHIN_MS);
    server.prependListener('request', (_, response) => response.setHeader('Connection', 'close'));
    closeSockets();
    await once(server.close(), 'close');
    clearInterval(reaper);
    clearTimeout(deadline);
  };
}

/** Modules hold the server's state, so a process runs one server at a time. */
export async function startServer(
  settings: Settings,
  options: ServerOptions = {},
): Promise<RunningServer> {
  applySettings(settings);
  setClock(options.clock ?? systemClock);
  log.level = settings.LOG_LEVEL;
  // A taken port is reported before the slow steps, and before another server's data is touched.
  await once((await listen(createServer(), settings)).close(), 'close');
  await mkdir(photoFolder(), { recursive: true, mode: 0o700 })
    .then(loadSecret)
    .catch(({ message }: Error) => {
      throw new StartError(`DATA_DIR is not usable: ${message}`);
    });
  await loadAdapters(options.adapters);

  const server = httpServerFor(createApp(options.webAppFolder ?? 'client/dist'));
  const closers: (() => unknown)[] = [];
  const stop = async (): Promise<void> => {
    for (const close of closers.splice(0).reverse()) await close();
  };
  try {
    closers.push(await openDatabase());
    await migrate();
    await claimDatabase(options.addSampleData);
    closers.push(await openBus(), startRateLimits());
    await appointAgents();
    closers.push(startJobs(JOBS, options.sweepEveryMs ?? SWEEP_EVERY_MS));
    closers.push(serve(await listen(server, settings)));
  } catch (error) {
    await stop();
    throw error;
  }
  return { port: (server.address() as AddressInfo).port, stop };
}

import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import which from 'which';

export interface Cluster {
  url: string;
  stop(): void;
  start(): void;
  /** Stops it if need be, and deletes its files. */
  remove(): void;
}

// Debian keeps the server's programs off the PATH.
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export function postgresProgram(name: string): string {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).reverse() : [];
  const folders = [
    ...versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
    process.env.PATH,
  ];
  const program = which.sync(name, { path: folders.join(delimiter), nothrow: true });
  if (!program) throw new Error(`${name} was not found. Install PostgreSQL 15 or later.`);
  return program;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function clusterOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A throw-away PostgreSQL on loopback, with default settings. */
export async function startCluster(): Promise<Cluster> {
  const folder = mkdtempSync(join(tmpdir(), 'chalet-postgres-'));
  const owner = clusterOwner();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const call = (name: string, ...args: string[]): void => {
    execFileSync(postgresProgram(name), ['-D', folder, ...args], {
      ...owner,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  };

  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -c unix_socket_directories=`;
  const cluster: Cluster = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () => call('pg_ctl', '-o', options, '-l', 'server.log', 'start'),
    stop: () => call('pg_ctl', '-m', 'fast', 'stop'),
    remove: () => {
      if (existsSync(join(folder, 'postmaster.pid'))) cluster.stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
  process.once('exit', cluster.remove);
  call('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  cluster.start();
  return cluster;
}

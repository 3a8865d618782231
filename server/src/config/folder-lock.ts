import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { hostname } from 'node:os';
import path from 'node:path';
import lockfile from 'proper-lockfile';
import { StartError } from '../errors';

const STALE_AFTER_MS = 30_000;

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

function holderHasDied(holderFile: string): boolean {
  if (!existsSync(holderFile)) return false;
  const [pid, host] = readFileSync(holderFile, 'utf8').split('@');
  // A restarted container gives its new process the old one's id.
  return host === hostname() && (Number(pid) === process.pid || !isRunning(Number(pid)));
}

/**
 * Keeps a second process off the folder and returns the way to let go. The lock of a crashed
 * process is taken over at once on the same machine, and from elsewhere when it has gone stale.
 */
export function lockFolder(folder: string): () => void {
  const lockfilePath = path.join(folder, 'lock');
  const holderFile = path.join(folder, 'lock-holder');
  if (holderHasDied(holderFile)) {
    rmSync(holderFile);
    rmSync(lockfilePath, { recursive: true, force: true });
  }
  try {
    const unlock = lockfile.lockSync(folder, { lockfilePath, stale: STALE_AFTER_MS });
    writeFileSync(holderFile, `${process.pid}@${hostname()}`);
    return () => {
      rmSync(holderFile, { force: true });
      unlock();
    };
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') throw error;
    throw new StartError(
      `The data folder ${folder} is locked by another server. Stop that one, or set DATA_DIR.`,
    );
  }
}

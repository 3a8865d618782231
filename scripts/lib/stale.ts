import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const NOT_SOURCE = /^(node_modules|dist|test|android|ios|\.cache|\.expo)$/;

function sourceFiles(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_SOURCE.test(name))
    .flatMap((name) => sourceFiles(join(path, name)));
}

function fingerprint(sources: string[]): string {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(sourceFiles)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Builds unless the output folder was made from these very sources. */
export function buildIfStale(output: string, sources: string[], build: () => void): void {
  const stamp = join(output, '.sources');
  const current = fingerprint(sources);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;
  build();
  writeFileSync(stamp, current);
}

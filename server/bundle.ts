import { buildSync } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

/** Writes cli.js. The packages that the root manifest depends on stay outside the bundle. */
export function bundleServer(outdir: string): void {
  buildSync({
    entryPoints: ['server/src/cli.ts'],
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    mainFields: ['module', 'main'],
    charset: 'utf8',
    external: Object.keys(manifest.dependencies),
  });
}

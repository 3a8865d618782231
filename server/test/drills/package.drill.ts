import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import manifest from '../../../package.json' with { type: 'json' };
import { ok } from '../support/client';
import { endProcesses, runProgram, whenListening } from '../support/process';
import { journeysOn, traceOf } from './journeys';

// Installing from git fetches every build tool and builds the app.
jest.setTimeout(1_800_000);

const scratch = mkdtempSync(path.join(tmpdir(), 'chalet-package-'));
afterAll(async () => {
  await endProcesses();
  rmSync(scratch, { recursive: true });
});

function npm(cwd, ...args) {
  // Jest's NODE_ENV would otherwise reach the app's build.
  execFileSync('npm', args, { cwd, env: { ...process.env, NODE_ENV: undefined }, stdio: 'pipe' });
}

const SOURCES = {
  tarball() {
    npm('.', 'pack', '--pack-destination', scratch);
    return path.join(scratch, `${manifest.name}-${manifest.version}.tgz`);
  },
  git: () => `git+${pathToFileURL('.')}`,
};

test.each(Object.keys(SOURCES))(
  'installed from %s, it books a unit and answers a complaint',
  async (source) => {
    const folder = path.join(scratch, source);
    mkdirSync(folder);
    npm(folder, 'install', '--prefix', folder, SOURCES[source]());
    const command = path.join(folder, 'node_modules/.bin', manifest.name);
    expect(String(execFileSync(command, ['--version']))).toBe(`${manifest.version}\n`);

    const server = await whenListening(runProgram([command], folder, {}));
    const [script] = String(ok(await server.guest.get('/app/'))).match(/\/app\/[^"]+\.js/);
    expect((await server.guest.get(script)).headers.get('content-type')).toMatch('javascript');
    const assets = String(ok(await server.guest.get(script))).match(
      /\/app\/assets\/[^"]+\.\w+(?=")/g,
    );
    for (const asset of assets) {
      expect((await server.guest.get(asset)).headers.get('content-type')).toMatch(/^(font|image)/);
    }

    const { balance, messages } = await traceOf(await (await journeysOn(server))());
    expect(balance).toBe('500.00');
    expect(messages).toContain('We are sorry');
  },
);

#!/usr/bin/env node
import { isIPv6 } from 'node:net';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import dotenv from 'dotenv';
import manifest from '../../package.json' with { type: 'json' };
import { readSettings, type Settings } from './config/settings';
import { StartError } from './errors';
import { startServer } from './server';
import { describeServer } from './services/installation';

const HELP = `Usage: ${manifest.name} [--empty | --live]

${manifest.description}
With no option it runs a local trial, with sample data on the first run.

  --empty        Add no sample data
  --live         Serve real customers. Needs DATABASE_URL, SESSION_SECRET and
                 ADAPTERS; AGENT_PHONES names the agents
  -h, --help     Show this help
  -v, --version  Show the version

Settings come from the environment or from .env. The main ones are PORT (4000),
HOST (127.0.0.1) and DATA_DIR (./data); docs/operating.md has them all.`;

const OPTIONS = {
  empty: { type: 'boolean' },
  live: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
} as const;

function readFlags(): Partial<Record<keyof typeof OPTIONS, boolean>> {
  try {
    return parseArgs({ options: OPTIONS }).values;
  } catch (error) {
    throw new StartError(`${(error as Error).message}. Try --help.`);
  }
}

async function welcome({ HOST, AGENT_PHONES }: Settings, port: number): Promise<void> {
  const { mode, trialCode, sampleAccounts } = await describeServer();
  const host = ['0.0.0.0', '::'].includes(HOST) ? 'localhost' : HOST;
  console.log(`Running in ${mode} mode at http://${isIPv6(host) ? `[${host}]` : host}:${port}`);
  if (trialCode) console.log(`Sign in with any Saudi number and the code ${trialCode}.`);
  if (trialCode && !/^(127\.|localhost$|::1$)/.test(HOST)) {
    console.log('So can anyone on this network, to any account.');
  }
  if (AGENT_PHONES.length === 0) {
    console.log('AGENT_PHONES is not set, so nobody can approve a unit or answer a ticket.');
  }
  for (const { role, phone } of sampleAccounts) console.log(`  ${role.padEnd(9)} ${phone}`);
}

async function main(): Promise<void> {
  const { empty, live, help, version } = readFlags();
  if (help) return console.log(HELP);
  if (version) return console.log(manifest.version);

  dotenv.config({ quiet: true });
  const trial = live ? null : await import('../trial/trial');
  const settings = readSettings(process.env, trial && trial.STAND_INS);
  const server = await startServer(settings, {
    addSampleData: empty ? undefined : trial?.fillFirstRun,
    webAppFolder: fileURLToPath(new URL('../../client/dist', import.meta.url)),
  });
  // Under npm, one Ctrl+C arrives twice. The exit is for handles that an adapter keeps open.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= server.stop().then(() => process.exit(0))));
  }
  await welcome(settings, server.port);
}

main().catch((error: unknown) => {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
});

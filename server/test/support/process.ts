import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { bundleServer } from '../../bundle';
import { clientFor } from './client';
import { eventually } from './eventually';
import { TEST_SETTINGS } from './settings';

type Environment = Record<string, string | undefined>;
export type ServerProcess = Awaited<ReturnType<typeof startProcess>>;

const started: ReturnType<typeof runProgram>[] = [];
let buildFolder: string | undefined;

export function runProgram(args: string[], cwd: string, env: Environment) {
  const child = spawn(process.execPath, args, { cwd, env: { ...TEST_SETTINGS, ...env } });
  const command = {
    pid: child.pid,
    stdout: '',
    stderr: '',
    exited: once(child, 'close').then(([code]) => code as number | null),
    isRunning: () => child.exitCode === null && child.signalCode === null,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return command.exited;
    },
  };
  child.stdout.on('data', (text) => (command.stdout += text));
  child.stderr.on('data', (text) => (command.stderr += text));
  started.push(command);
  return command;
}

function builtCommand() {
  if (!buildFolder) {
    mkdirSync('.cache', { recursive: true });
    buildFolder = mkdtempSync(path.resolve('.cache', 'command-'));
    bundleServer(buildFolder);
  }
  return buildFolder;
}

/** Runs the real command, built from the present source, away from any .env of the developer's. */
export function runCommand(env: Environment, flags = ['--empty']) {
  return runProgram(['cli.js', ...flags], builtCommand(), env);
}

/** Leaves the command as an operator who never wants a trial may. Returns the files that remain. */
export function deleteTrialFromCommand() {
  const files = () => readdirSync(builtCommand()).map((name) => path.join(builtCommand(), name));
  rmSync(files().find((file) => path.basename(file).startsWith('trial-')));
  return files();
}

/** A server in a process of its own, once it is listening. */
export function startProcess(env: Environment, flags?: string[]) {
  return whenListening(runCommand(env, flags));
}

export async function whenListening(command: ReturnType<typeof runProgram>) {
  const url = await eventually('the server to start', () => {
    if (!command.isRunning()) throw new Error(`The server did not start: ${command.stderr}`);
    return /http:\/\/\S+(?=\n)/.exec(command.stdout)?.[0];
  });
  return Object.assign(command, { url, guest: clientFor({ url }) });
}

/** For `afterAll`: ends the processes that this file started. */
export async function endProcesses() {
  await Promise.all(started.splice(0).map((command) => command.stop('SIGKILL')));
  if (buildFolder) rmSync(buildFolder, { recursive: true });
  buildFolder = undefined;
}

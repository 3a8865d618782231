import spawn from 'cross-spawn';

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

interface RunOptions {
  cwd?: string;
  env?: Record<string, string>;
}

/** Runs a command in view of the user, and ends this script with it if it fails. */
export function run(command: string, args: string[], { cwd, env }: RunOptions = {}): void {
  const { status, error } = spawn.sync(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  if (status === 0) return;
  console.error(`"${[command, ...args].join(' ')}" failed. ${error?.message ?? ''}`);
  process.exit(status ?? 1);
}

import { rmSync } from 'node:fs';
import { bundleServer } from '../server/bundle';
import { EXPO_ENV, run } from './lib/commands';
import { buildIfStale } from './lib/stale';

const COMMON_SOURCES = ['core', 'package.json', 'package-lock.json', 'scripts/build.ts'];

buildIfStale('server/dist', ['server', ...COMMON_SOURCES], () => {
  console.log('Building the server…');
  rmSync('server/dist', { recursive: true, force: true });
  bundleServer('server/dist');
});

buildIfStale('client/dist', ['client', ...COMMON_SOURCES], () => {
  console.log('Building the app for the web, which takes about a minute…');
  run('expo', ['export', '--platform', 'web'], { cwd: 'client', env: EXPO_ENV });
});

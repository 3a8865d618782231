import concurrently from 'concurrently';
import dotenv from 'dotenv';
import { EXPO_ENV } from './lib/commands';

dotenv.config({ quiet: true });

const forPhone = process.argv.includes('--phone');
if (forPhone) {
  console.log('The trial is now open to your local network. Scan the code below with Expo Go.');
}

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'node --watch --watch-preserve-output --import tsx server/src/cli.ts',
      env: forPhone ? { HOST: '0.0.0.0' } : {},
    },
    {
      name: 'app',
      command: `expo start --host ${forPhone ? 'lan' : 'localhost'}`,
      cwd: 'client',
      env: { ...EXPO_ENV, EXPO_PUBLIC_API_PORT: process.env.PORT ?? '4000' },
      // Expo draws its QR code and reads keys only on a real terminal.
      raw: true,
    },
  ],
  { killOthersOn: ['failure', 'success'], successCondition: 'first' },
);
await result.catch(() => process.exit(1));

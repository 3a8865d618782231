import { run } from './lib/commands';
import { startCluster } from './lib/postgres';

const { url } = await startCluster();
run('npm', ['run', '--silent', 'jest', '--', 'server/test'], { env: { TEST_DATABASE_URL: url } });

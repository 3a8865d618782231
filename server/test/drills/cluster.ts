import { startCluster, type Cluster } from '../../../scripts/lib/postgres';
import { endProcesses } from '../support/process';
import { createStorage, type Storage } from '../support/storage';

/** A PostgreSQL for this file alone. Everything made on it is removed after the last test. */
export function ownCluster() {
  let cluster: Cluster;
  const storages: Storage[] = [];
  beforeAll(async () => (cluster = await startCluster()));
  afterAll(async () => {
    await endProcesses();
    await Promise.allSettled(storages.map((storage) => storage.remove()));
    cluster.remove();
  });
  return {
    stop: () => cluster.stop(),
    start: () => cluster.start(),
    /** The settings of a new, empty installation. */
    async newStorage(database: 'PostgreSQL' | 'embedded' = 'PostgreSQL') {
      storages.push(await createStorage(database === 'embedded' ? '' : cluster.url));
      return storages.at(-1).env;
    },
  };
}

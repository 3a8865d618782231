import { settings } from '../config/settings';
import { runScript } from '../config/sql';
import { clearOldCodes } from '../services/accounts/codes';
import { clearExpiredSessions } from '../services/accounts/sessions';
import { clearUnattachedPhotos } from '../services/photos/upload';
import { clearOldAnswers } from '../services/stored-answers';
import type { Job } from './runner';

const VACUUM_EVERY_SECONDS = 600;

/** In seconds since the process began. The first is put off so as not to slow the start. */
let nextVacuum = 60;

/** The embedded database has no background workers to do this for it. */
async function vacuumEmbeddedDatabase(): Promise<void> {
  if (settings.DATABASE_URL || process.uptime() < nextVacuum) return;
  nextVacuum = process.uptime() + VACUUM_EVERY_SECONDS;
  await runScript('VACUUM ANALYZE');
  await runScript('CHECKPOINT');
}

export const housekeepingJobs: Job[] = [
  clearOldCodes,
  clearExpiredSessions,
  clearOldAnswers,
  clearUnattachedPhotos,
  vacuumEmbeddedDatabase,
];

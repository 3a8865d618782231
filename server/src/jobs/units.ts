import { sendBroadcasts } from '../services/units/broadcasts';
import { clearOldNews } from '../services/units/old-news';
import type { Job } from './runner';

export const unitJobs: Job[] = [sendBroadcasts, clearOldNews];

import { markConnectedAgentsSeen } from '../realtime/presence';
import { deliverPushes } from '../services/notifications/push';
import { bookingJobs } from './bookings';
import { housekeepingJobs } from './housekeeping';
import type { Job } from './runner';
import { ticketJobs } from './tickets';
import { unitJobs } from './units';

export const SWEEP_EVERY_MS = 5000;

export const JOBS: Job[] = [
  markConnectedAgentsSeen,
  ...bookingJobs,
  ...ticketJobs,
  ...unitJobs,
  deliverPushes,
  ...housekeepingJobs,
];

import { reconcileCharges } from '../services/bookings/card';
import { completeStays, expireHolds, remindOfTransfers } from '../services/bookings/deadlines';
import type { Job } from './runner';

export const bookingJobs: Job[] = [expireHolds, remindOfTransfers, completeStays, reconcileCharges];

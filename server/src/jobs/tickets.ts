import {
  advanceReplyClocks,
  releaseAbandonedTickets,
  reportOverdueReceipts,
} from '../services/tickets/deadlines';
import type { Job } from './runner';

export const ticketJobs: Job[] = [
  reportOverdueReceipts,
  advanceReplyClocks,
  releaseAbandonedTickets,
];

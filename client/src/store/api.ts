import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './base-query';

/** Each subject's folder injects its own endpoints. */
export const api = createApi({
  baseQuery,
  tagTypes: [
    'Activity',
    'Approval',
    'Availability',
    'Badges',
    'Booking',
    'Case',
    'FollowUp',
    'Message',
    'Notification',
    'Owner',
    'Queue',
    'Review',
    'SavedReply',
    'Statement',
    'Thread',
    'Unit',
    'Wallet',
  ],
  // A screen seen before is drawn from memory at once, and then refreshed.
  keepUnusedDataFor: 15 * 60,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

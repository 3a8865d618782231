import { useDeskCountsQuery } from '../store/desk/endpoints';
import { useRole } from '../store/hooks';
import { useBadgesQuery } from '../store/notifications/endpoints';
import { answerOnly } from '../store/select-result';
import type { Place } from './place-icons';

const AS_KNOWN = { refetchOnMountOrArgChange: false };

/** How much is unread or waiting in each place. */
export function usePlaceCounts(): Partial<Record<Place, number>> {
  const { currentData: unread } = useBadgesQuery(undefined, {
    ...AS_KNOWN,
    selectFromResult: answerOnly,
  });
  const { currentData: desk } = useDeskCountsQuery(undefined, {
    ...AS_KNOWN,
    skip: useRole() !== 'agent',
    selectFromResult: answerOnly,
  });
  return {
    Notifications: unread?.notifications,
    Support: unread?.tickets,
    Inquiries: unread?.inquiries,
    Queue: desk?.needsReply,
    Approvals: desk?.approvals,
    FollowUps: desk?.followUps,
  };
}

import type { Change, ServerFrame } from '@chalet/core/wire/socket';
import type { Thread } from '@chalet/core/wire/threads';
import { accountApi } from '../../store/account/endpoints';
import { api } from '../../store/api';
import { OUTDATED_BY_BOOKING } from '../../store/bookings/endpoints';
import type { AppDispatch } from '../../store/store';
import { messageArrived } from '../../store/threads/delivery';
import { THREAD_LISTS, threadKnown } from '../../store/threads/endpoints';
import { paced } from '../paced';
import { isFollowed } from './connection';

type Tags = Parameters<typeof api.util.invalidateTags>[0];

/** What each kind of change puts out of date. */
const OUTDATED_BY: Record<Change['kind'] | 'thread', Tags> = {
  booking: [...OUTDATED_BY_BOOKING],
  wallet: ['Wallet', 'Activity'],
  notification: ['Notification', 'Badges'],
  unit: ['Unit', 'Owner', 'Approval'],
  desk: ['Queue', 'FollowUp', 'SavedReply', 'Approval'],
  thread: [THREAD_LISTS, 'Badges', 'Queue'],
};

/** What may have changed while the socket was down. Each open thread catches up by its own join. */
const MISSED: Tags = (['booking', 'notification', 'desk', 'thread'] as const).flatMap(
  (kind) => OUTDATED_BY[kind],
);

// An agent hears of every change to every ticket, which on a busy desk is many a second.
const onceASecond = paced(1000);

function outdatedByThread({ id, bookingId }: Thread): Tags {
  return [
    { type: 'Case', id },
    bookingId ? 'Booking' : null,
    isFollowed(id) ? { type: 'Message', id } : null,
  ];
}

export function applyFrame(frame: ServerFrame, dispatch: AppDispatch): void {
  const refresh = (tags: Tags): unknown => dispatch(api.util.invalidateTags(tags));

  if ('message' in frame) {
    dispatch(messageArrived(frame.message));
  } else if ('thread' in frame) {
    if (isFollowed(frame.thread.id)) dispatch(threadKnown(frame.thread));
    refresh(outdatedByThread(frame.thread));
    onceASecond(() => refresh(OUTDATED_BY.thread));
  } else if ('changed' in frame) {
    const justJoined = frame.changed.length === 0;
    refresh(justJoined ? MISSED : frame.changed.flatMap(({ kind }) => OUTDATED_BY[kind]));
  } else if (!frame.clientId) {
    // A join was refused. If the session has ended, this call's 401 leads back to Sign-in.
    void dispatch(
      accountApi.endpoints.me.initiate(undefined, { forceRefetch: true, subscribe: false }),
    );
  }
}

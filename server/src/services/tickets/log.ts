import { leftToRight, type Wording } from '@chalet/core/language';
import { recordActivity } from '../activity/record';
import type { ThreadChange } from '../threads/change';
import { OUTCOME_SENTENCES } from './notices';

const VERBS = {
  opened: { en: 'was opened', ar: 'فُتحت' },
  reopened: { en: 'was reopened', ar: 'أُعيد فتح' },
  resolved: { en: 'was resolved', ar: 'أُغلقت' },
} satisfies Record<string, Wording>;

/** Writes to the log of the ticket's booking. An owner who was asked reads how it ended. */
export function logTicket(change: ThreadChange, event: keyof typeof VERBS): void {
  const { id, reference, bookingId, customerId, ownerId, outcome } = change.thread;
  if (!bookingId) return;
  const askedOwnerId = event === 'resolved' ? change.userAt('owner') : null;
  const ending = outcome ? OUTCOME_SENTENCES[outcome] : { en: '', ar: '' };
  recordActivity({
    type: `ticket_${event}`,
    text: {
      en: `Ticket ${reference} ${VERBS[event].en}. ${ending.en}`.trim(),
      ar: `${VERBS[event].ar} التذكرة ${leftToRight(reference)}. ${ending.ar}`.trim(),
    },
    actorId: change.actor?.id ?? null,
    ...(customerId === ownerId ? { ownerId } : { customerId, ownerId: askedOwnerId ?? undefined }),
    bookingId,
    threadId: id,
    data: { reference, outcome },
  });
}

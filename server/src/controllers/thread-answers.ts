import { standingFor } from '@chalet/core/tickets/standing';
import type { Message, Thread } from '@chalet/core/wire/threads';
import type { MessageRecord } from '../services/threads/messages';
import type { ThreadView } from '../services/threads/views';

export function toThread(view: ThreadView): Thread {
  const standing = standingFor(view.seat, view);
  return {
    id: view.id,
    reference: view.reference,
    kind: view.kind,
    customerId: view.customerId,
    customerName: view.customerName,
    ownerGroupId: view.ownerGroupId,
    ownerName: view.ownerName,
    bookingId: view.bookingId,
    bookingReference: view.bookingReference,
    unitName: view.unitName,
    ticketType: view.ticketType,
    topic: standing.topic,
    wanted: standing.wanted,
    status: standing.status,
    urgency: standing.urgency,
    turn: standing.turn,
    replyDueAt: standing.replyDueAt?.toISOString() ?? null,
    assigneeId: standing.assigneeId,
    assigneeName: view.assigneeName,
    outcome: standing.outcome,
    solved: standing.solved,
    lastMessage: view.lastMessage,
    unread: view.unread,
    lastAt: view.lastAt.toISOString(),
    createdAt: view.createdAt.toISOString(),
  };
}

export function toMessage(message: MessageRecord): Message {
  return {
    id: message.id,
    threadId: message.threadId,
    senderId: message.senderId,
    senderName: message.senderName,
    senderRole: message.senderRole,
    audience: message.audience,
    text: message.text,
    photoUrl: message.photoUrl,
    step: message.step,
    clientId: message.clientId,
    createdAt: message.createdAt.toISOString(),
  };
}

import { riyadhDay, type Day } from '@chalet/core/riyadh-time';
import type { User } from '@chalet/core/wire/accounts';
import type { Message } from '@chalet/core/wire/threads';
import type { Outgoing } from '../../store/threads/outbox';

export interface Row {
  key: string;
  message: Message;
  /** Set until the server has confirmed the message. */
  outgoing?: Outgoing;
  /** Set on the first row of each day. */
  day?: Day;
  /** False where it follows a message from the same person to the same audience. */
  startsRun: boolean;
}

function asMessage(outgoing: Outgoing, writer: User): Message {
  return {
    id: outgoing.clientId,
    clientId: outgoing.clientId,
    threadId: outgoing.threadId,
    senderId: writer.id,
    senderName: writer.name,
    senderRole: writer.role,
    audience: outgoing.audience ?? 'requester',
    text: outgoing.text ?? '',
    photoUrl: outgoing.photoUrl ?? null,
    step: null,
    createdAt: outgoing.writtenAt,
  };
}

/** The rows of a conversation, newest first, with the reader's unconfirmed messages at its end. */
export function rowsOf(stored: Message[], unconfirmed: Outgoing[], reader: User): Row[] {
  const confirmed = new Set(stored.map(({ clientId }) => clientId));
  const entries: Pick<Row, 'message' | 'outgoing'>[] = [
    ...unconfirmed
      .filter(({ clientId }) => !confirmed.has(clientId))
      .map((outgoing) => ({ outgoing, message: asMessage(outgoing, reader) }))
      .reverse(),
    ...stored.map((message) => ({ message })),
  ];

  const days = entries.map(({ message }) => riyadhDay(message.createdAt));

  return entries.map(({ message, outgoing }, index) => {
    const before = entries[index + 1]?.message;
    const day = days[index];
    const sameDay = before !== undefined && days[index + 1] === day;
    const sameVoice =
      sameDay &&
      !before.step &&
      before.senderId === message.senderId &&
      before.audience === message.audience;
    // The key outlives confirmation, so the bubble and its photo are not drawn afresh.
    const key = `${message.senderId} ${message.clientId ?? message.id}`;
    return { key, message, outgoing, day: sameDay ? undefined : day, startsRun: !sameVoice };
  });
}

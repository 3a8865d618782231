import { leftToRight, type Wording } from '@chalet/core/language';
import type { Caller } from '../accounts/caller';
import { notify, type Notice } from '../notifications/notify';
import type { MessageRecord } from './messages';
import type { ThreadRecord } from './records';

const EXCERPT_LENGTH = 140;

/** Nobody is told of their own act. A ticket's reference is added to the title. */
export function notifyAbout(
  { thread, actor }: { thread: ThreadRecord; actor: Caller | null },
  userIds: (string | null)[],
  { type, title, body }: Omit<Notice, 'target'>,
): void {
  const suffix = thread.kind === 'ticket' ? ` · ${leftToRight(thread.reference)}` : '';
  notify(
    userIds.filter((id) => id !== null).filter((id) => id !== actor?.id),
    {
      type,
      title: { en: title.en + suffix, ar: title.ar + suffix },
      body,
      target: { kind: thread.kind, id: thread.id },
    },
  );
}

function titleOf(thread: ThreadRecord, { senderRole, audience }: MessageRecord): Wording {
  if (thread.kind === 'inquiry') {
    return senderRole === 'owner'
      ? { en: 'The owner answered your question', ar: 'ردّ المالك على استفسارك' }
      : { en: 'A customer has a question', ar: 'استفسار من عميل' };
  }
  if (audience === 'internal') return { en: 'A colleague left a note', ar: 'ملاحظة من زميل' };
  if (audience === 'owner') {
    return senderRole === 'agent'
      ? { en: 'Support needs your answer', ar: 'الدعم بانتظار ردّك' }
      : { en: 'The owner answered', ar: 'ردّ المالك' };
  }
  return senderRole === 'agent'
    ? { en: 'A message from support', ar: 'رسالة من الدعم' }
    : { en: 'A new message', ar: 'رسالة جديدة' };
}

function excerptOf(text: string): Wording {
  if (text === '') return { en: 'Photo', ar: 'صورة' };
  const start = Array.from(text).slice(0, EXCERPT_LENGTH).join('');
  const excerpt = start === text ? text : `${start}…`;
  return { en: excerpt, ar: excerpt };
}

/** Of the agents, only the one handling the ticket is told. */
export function notifyOfMessage(
  change: { thread: ThreadRecord; actor: Caller | null },
  message: MessageRecord,
): void {
  const { thread } = change;
  const readers = thread.seats
    .filter(({ audiences }) => audiences.includes(message.audience))
    .map(({ userId }) => userId ?? thread.assigneeId);
  notifyAbout(change, readers, {
    type: `${thread.kind}_message`,
    title: titleOf(thread, message),
    body: excerptOf(message.text),
  });
}

import type { Wording } from '@chalet/core/language';
import type { Outcome } from '@chalet/core/wire/threads';
import type { Notice } from '../notifications/notify';

type TicketNotice = Omit<Notice, 'target'>;

export const OUTCOME_SENTENCES: Record<Outcome, Wording> = {
  fixed: { en: 'The problem was fixed.', ar: 'عولجت المشكلة.' },
  credited: { en: 'A wallet credit was given.', ar: 'أُضيف تعويض إلى المحفظة.' },
  refunded: { en: 'The booking was refunded.', ar: 'أُعيد مبلغ الحجز.' },
  answered: { en: 'Support gave its answer.', ar: 'قدّم الدعم ردّه.' },
  declined: { en: 'The request was declined.', ar: 'لم يُقبل الطلب.' },
  no_response: { en: 'It was closed with no response.', ar: 'أُغلقت لعدم الرد.' },
};

export function resolvedNotice(outcome: Outcome, reader: 'requester' | 'owner'): TicketNotice {
  const { en, ar } = OUTCOME_SENTENCES[outcome];
  return {
    type: 'ticket_resolved',
    title: { en: 'Ticket resolved', ar: 'أُغلقت التذكرة' },
    body:
      reader === 'owner'
        ? { en, ar }
        : { en: `${en} Was this solved?`, ar: `${ar} هل تم حل المشكلة؟` },
  };
}

export const URGENT: TicketNotice = {
  type: 'ticket_urgent',
  title: { en: 'Urgent ticket', ar: 'تذكرة عاجلة' },
  body: { en: 'It needs a reply now.', ar: 'تحتاج إلى رد الآن.' },
};

export const CAME_BACK: TicketNotice = {
  type: 'ticket_came_back',
  title: { en: 'A ticket needs you again', ar: 'تذكرة عادت إليك' },
  body: { en: 'No answer came in time.', ar: 'انتهت المهلة ولم يصل رد.' },
};

export const HANDED_OVER: TicketNotice = {
  type: 'ticket_handed_over',
  title: { en: 'A ticket was handed to you', ar: 'أُحيلت إليك تذكرة' },
  body: { en: 'You are handling it now.', ar: 'أنت من يتولاها الآن.' },
};

export const TAKEN_AWAY: TicketNotice = {
  type: 'ticket_taken_away',
  title: { en: 'A colleague moved your ticket', ar: 'نقل زميل تذكرتك' },
  body: { en: 'You are no longer handling it.', ar: 'لم تعد مسندة إليك.' },
};

export const NOT_SOLVED: TicketNotice = {
  type: 'ticket_reopened',
  title: { en: 'Ticket reopened', ar: 'أُعيد فتح التذكرة' },
  body: { en: 'The requester says that it is not solved.', ar: 'أفاد صاحبها بأن المشكلة لم تُحل.' },
};

export const RECEIPT_OVERDUE: TicketNotice = {
  type: 'receipt_overdue',
  title: { en: 'Support is checking your transfer', ar: 'الدعم يتابع تحويلك' },
  body: {
    en: 'The owner has not checked your receipt in time, so we opened a ticket for you.',
    ar: 'لم يراجع المالك إيصالك في الموعد، ففتحنا لك تذكرة.',
  },
};

import { isDeepStrictEqual } from 'node:util';
import { audienceOfStep, audiencesOf, isNews, type Seat } from '@chalet/core/tickets/audience';
import { clockAfter, clockAt, type ClockEvent } from '@chalet/core/tickets/reply-clock';
import { standingFor } from '@chalet/core/tickets/standing';
import type { Audience, Step } from '@chalet/core/wire/threads';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { now } from '../../config/clock';
import { newId } from '../../config/ids';
import { enqueue, sql } from '../../config/sql';
import { transaction } from '../../config/transaction';
import { notFound } from '../../errors';
import { publish } from '../../realtime/bus';
import type { Caller } from '../accounts/caller';
import { alertDesk } from '../tickets/alerts';
import type { MessageRecord } from './messages';
import { lockThread, saveThread, type ThreadRecord } from './records';
import { seatOf, type SeatRecord } from './seats';
import { showInSeats, storeMessage, type AnsweredClock } from './store-message';

export interface NewMessage {
  audience: Audience;
  text?: string;
  photoUrl?: string;
  clientId?: string;
  step?: Step;
  answers?: AnsweredClock;
  /** A further photo of the message before it, which stays the preview. */
  follows?: true;
}

/** One act on a locked thread. Whatever is set on `thread` is saved when the act ends. */
export class ThreadChange {
  readonly at = now();
  readonly posted: MessageRecord[] = [];

  constructor(
    readonly thread: ThreadRecord,
    /** Null when a deadline acts. */
    readonly actor: Caller | null,
  ) {}

  get actorSeat(): SeatRecord | undefined {
    return this.actor ? seatOf(this.actor, this.thread.seats) : undefined;
  }

  /** The desk's unread count is the assignee's, to whom a colleague's message is news. */
  private get ownSeat(): Seat | undefined {
    const seat = this.actorSeat?.seat;
    return seat === 'desk' && this.thread.assigneeId !== this.actor?.id ? undefined : seat;
  }

  userAt(seat: Seat): string | null {
    return this.thread.seats.find((held) => held.seat === seat)?.userId ?? null;
  }

  addSeat(seat: Seat, userId: string | null): void {
    const audiences = audiencesOf(this.thread.kind, seat);
    this.thread.seats.push({ seat, userId, audiences });
    enqueue(sql`
      INSERT INTO thread_seats (thread_id, seat, user_id, audiences, last_at)
      VALUES (${this.thread.id}, ${seat}, ${userId}, ${audiences}, ${this.at})`);
  }

  moveClock(event: ClockEvent): void {
    Object.assign(this.thread, clockAfter(event, this.thread, this.thread, this.at));
  }

  addStep(step: Step): void {
    this.post({ audience: audienceOfStep(step), step });
  }

  post({
    audience,
    text = '',
    photoUrl,
    clientId,
    step,
    answers,
    follows,
  }: NewMessage): MessageRecord {
    const { thread, actor, at } = this;
    // Under the thread's lock this gives a strict order, even if two servers' clocks disagree.
    const createdAt = thread.lastAt && thread.lastAt >= at ? addMilliseconds(thread.lastAt, 1) : at;
    const message: MessageRecord = {
      id: newId(),
      threadId: thread.id,
      senderId: actor?.id ?? null,
      senderName: actor?.name ?? null,
      senderRole: actor?.role ?? null,
      audience,
      text,
      photoUrl: photoUrl ?? null,
      step: step ?? null,
      clientId: clientId ?? null,
      createdAt,
    };
    storeMessage(message, answers);
    if (step ? isNews(step) : !follows) showInSeats(message, this.ownSeat);
    thread.lastAt = createdAt;
    this.posted.push(message);
    return message;
  }
}

/** Tells only those parties for whom something visible has changed. */
function announce({ thread, posted }: ThreadChange, before: ThreadRecord): void {
  const concerned = thread.seats.filter(
    ({ seat, audiences }) =>
      posted.some(({ audience }) => audiences.includes(audience)) ||
      !isDeepStrictEqual(standingFor(seat, before), standingFor(seat, thread)),
  );
  if (concerned.length === 0) return;
  publish('thread', {
    threadId: thread.id,
    parties: concerned.map(({ userId }) => userId),
    messageIds: posted.map(({ id }) => id),
  });
}

/** The one way to change a thread. An actor with no seat in it gets a 404. */
export function changeThread<Result>(
  actor: Caller | null,
  id: string,
  act: (change: ThreadChange) => Result | Promise<Result>,
): Promise<Result> {
  return transaction(async () => {
    const before = await lockThread(id);
    const change = new ThreadChange({ ...before }, actor);
    const isBeingStarted = before.seats.length === 0;
    if (actor && !change.actorSeat && !isBeingStarted) throw notFound();
    Object.assign(change.thread, clockAt(before, before, change.at));
    const result = await act(change);
    saveThread(change.thread);
    announce(change, before);
    await alertDesk(before, change.thread, actor);
    return result;
  });
}

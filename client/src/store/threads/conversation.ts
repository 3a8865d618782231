import type { Message } from '@chalet/core/wire/threads';

/** The part of a thread that this phone holds. */
export interface Conversation {
  /** Newest first. */
  messages: Message[];
  /** Where the earlier messages continue; null at the thread's beginning. */
  earlierCursor: string | null;
  /**
   * The last message up to which none is missing. Only a REST answer moves it: a frame that comes
   * just after a reconnection may have unseen messages before it.
   */
  completeUpTo: string | undefined;
}

/** Each message once and in order, however often and in whatever order they arrive. */
export function mergeMessages(held: Message[], arrived: Message[]): Message[] {
  const known = new Set(held.map(({ id }) => id));
  const fresh = arrived.filter(({ id }) => !known.has(id));
  if (fresh.length === 0) return held;
  return [...fresh, ...held].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

import type { Language } from '../language';
import type { WireError } from './common';
import type { Message, MessageRequest, Thread } from './threads';

/** Something of the user's that should be fetched again. */
export interface Change {
  kind: 'booking' | 'wallet' | 'notification' | 'unit' | 'desk';
  id?: string;
}

export type ClientFrame =
  | { type: 'join'; token: string; threadId?: string; language?: Language }
  | { type: 'leave'; threadId: string }
  | ({ type: 'send'; threadId: string; clientId: string } & MessageRequest);

export type ServerFrame =
  | { type: 'message'; message: Message }
  | { type: 'state'; thread: Thread }
  /** An empty list answers a join with no thread. */
  | { type: 'state'; changed: Change[] }
  | { type: 'state'; error: WireError; clientId?: string };

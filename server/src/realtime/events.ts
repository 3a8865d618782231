import type { Change } from '@chalet/core/wire/socket';

/** What servers tell themselves and each other. Ids only: an event must fit in 8,000 bytes. */
export interface BusEvents {
  changed: { to: string[] | 'agents'; changes: Change[] };
  /** `parties` are those who may know of the change: user ids, and null for the agents. */
  thread: { threadId: string; parties: (string | null)[]; messageIds: string[] };
  /** One session of the user, or with no `sessionId` all of them. */
  sessionsEnded: { userId: string; sessionId?: string };
  /** This server was cut off from the others for a while, and may have missed events. */
  reconnected: null;
}

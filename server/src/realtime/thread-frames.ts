import { toMessage, toThread } from '../controllers/thread-answers';
import { validate } from '../middleware/validation';
import { sendingFrame } from '../schemas/threads';
import { findMessages } from '../services/threads/messages';
import { seatOf } from '../services/threads/seats';
import { sendMessage } from '../services/threads/send';
import { findThread, findViewsOfAllSeats } from '../services/threads/views';
import { subscribe } from './bus';
import type { BusEvents } from './events';
import { agentPeers, allPeers, peersOf, sendFrame, type Peer } from './peers';

const lastInLine = new Map<string, Promise<void>>();

/** One delivery a thread at a time, so that an older state never overtakes a newer one. */
function inLine(threadId: string, deliver: () => Promise<void>): Promise<void> {
  const turn = Promise.allSettled([lastInLine.get(threadId)])
    .then(deliver)
    .finally(() => {
      if (lastInLine.get(threadId) === turn) lastInLine.delete(threadId);
    });
  lastInLine.set(threadId, turn);
  return turn;
}

export function joinThread(peer: Peer, threadId: string): Promise<void> {
  return inLine(threadId, async () => {
    const view = await findThread(peer.caller, threadId);
    peer.threadIds.add(threadId);
    sendFrame(peer, { type: 'state', thread: toThread(view) });
  });
}

export async function sendToThread(peer: Peer, frame: unknown): Promise<void> {
  const request = validate(sendingFrame, frame);
  const { message, isRepeat } = await sendMessage(peer.caller, request.threadId, request);
  const willBeEchoed = !isRepeat && peer.threadIds.has(request.threadId);
  if (!willBeEchoed) sendFrame(peer, { type: 'message', message: toMessage(message) });
}

async function relay({ threadId, parties, messageIds }: BusEvents['thread']): Promise<void> {
  const isJoined = (peer: Peer): boolean => peer.threadIds.has(threadId);
  const connected = new Set(parties.flatMap((userId) => (userId ? peersOf(userId) : agentPeers())));
  const peers = [...connected].filter((peer) => peer.followsLists || isJoined(peer));
  if (peers.length === 0) return;
  const [views, messages] = await Promise.all([
    findViewsOfAllSeats(threadId),
    messageIds.length > 0 && peers.some(isJoined) ? findMessages(messageIds) : [],
  ]);
  for (const peer of peers) {
    const view = seatOf(peer.caller, views);
    if (!view) continue;
    for (const message of messages) {
      if (isJoined(peer) && view.audiences.includes(message.audience)) {
        sendFrame(peer, { type: 'message', message: toMessage(message) });
      }
    }
    sendFrame(peer, { type: 'state', thread: toThread(view) });
  }
}

export function relayThreadEvents(): void {
  subscribe('thread', (event) => inLine(event.threadId, () => relay(event)));
  // Messages may have been missed. A fresh state tells the client to catch up over REST.
  subscribe('reconnected', async () => {
    await Promise.all(
      allPeers().flatMap((peer) => [...peer.threadIds].map((id) => joinThread(peer, id))),
    );
  });
}

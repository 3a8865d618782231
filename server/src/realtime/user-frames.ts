import type { Change } from '@chalet/core/wire/socket';
import { openAmong } from '../services/accounts/sessions';
import { subscribe } from './bus';
import { CLOSE_CODES } from './frames';
import { agentPeers, allPeers, peersOf, sendFrame, type Peer } from './peers';

const EVERYTHING: Change[] = [
  { kind: 'booking' },
  { kind: 'wallet' },
  { kind: 'notification' },
  { kind: 'unit' },
  { kind: 'desk' },
];

function sendChanges(peers: Peer[], changed: Change[]): void {
  for (const peer of peers) if (peer.followsLists) sendFrame(peer, { type: 'state', changed });
}

/** A sign-out on another server may be among the events that were missed. */
async function closeEndedSessions(peers: Peer[]): Promise<void> {
  const open = await openAmong(peers.map(({ caller }) => caller.sessionId));
  for (const { caller, socket } of peers) {
    if (!open.has(caller.sessionId)) socket.close(CLOSE_CODES.signedOut);
  }
}

export function relayUserEvents(): void {
  subscribe('changed', ({ to, changes }) => {
    sendChanges(to === 'agents' ? agentPeers() : to.flatMap(peersOf), changes);
  });
  subscribe('reconnected', () => {
    sendChanges(allPeers(), EVERYTHING);
    return closeEndedSessions(allPeers());
  });
  subscribe('sessionsEnded', ({ userId, sessionId }) => {
    for (const { caller, socket } of peersOf(userId)) {
      if (!sessionId || caller.sessionId === sessionId) socket.close(CLOSE_CODES.signedOut);
    }
  });
}

import type { Language } from '@chalet/core/language';
import type { ServerFrame } from '@chalet/core/wire/socket';
import type { WebSocket } from 'ws';
import type { Caller, SessionHolder } from '../services/accounts/caller';

/** A socket on this server whose user has joined. */
export interface Peer {
  socket: WebSocket;
  caller: Caller & SessionHolder;
  language: Language;
  /** Whether it has joined with no thread, and so hears of all that is its user's. */
  followsLists: boolean;
  /** The threads it has joined. */
  threadIds: Set<string>;
}

const MOST_UNSENT_BYTES = 1024 * 1024;

const peersByUser = new Map<string, Set<Peer>>();
const agents = new Set<Peer>();

export function addPeer(peer: Peer): void {
  const { id, role } = peer.caller;
  peersByUser.set(id, (peersByUser.get(id) ?? new Set<Peer>()).add(peer));
  if (role === 'agent') agents.add(peer);
}

export function removePeer(peer: Peer): void {
  const peers = peersByUser.get(peer.caller.id);
  peers?.delete(peer);
  if (peers?.size === 0) peersByUser.delete(peer.caller.id);
  agents.delete(peer);
}

export function peersOf(userId: string): Peer[] {
  return [...(peersByUser.get(userId) ?? [])];
}

export function agentPeers(): Peer[] {
  return [...agents];
}

export function allPeers(): Peer[] {
  return [...peersByUser.keys()].flatMap(peersOf);
}

/** A reader that has fallen far behind is dropped. It catches up over REST when it reconnects. */
export function dropIfBehind(socket: WebSocket): void {
  if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
}

export function sendFrame({ socket }: Pick<Peer, 'socket'>, frame: ServerFrame): void {
  socket.send(JSON.stringify(frame));
  dropIfBehind(socket);
}

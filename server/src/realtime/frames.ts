import type { Language } from '@chalet/core/language';
import { LIMITS } from '@chalet/core/limits';
import type { WebSocket } from 'ws';
import { forbidden, tooLarge, unauthorized } from '../errors';
import { toApiError } from '../middleware/errors';
import { limitAccount } from '../middleware/rate-limit';
import { validate } from '../middleware/validation';
import { anyFrame, joinFrame, leaveFrame } from '../schemas/socket';
import { hasRole } from '../services/accounts/caller';
import { checkSession, readSession } from '../services/accounts/sessions';
import { addPeer, removePeer, sendFrame, type Peer } from './peers';
import { joinThread, sendToThread } from './thread-frames';

export const CLOSE_CODES = { goingAway: 1001, neverJoined: 4408, signedOut: 4401 };

const JOIN_WITHIN_MS = 30_000;

interface Connection {
  socket: WebSocket;
  language: Language;
  peer?: Peer;
}

async function join(connection: Connection, frame: unknown): Promise<void> {
  const { token, threadId, language = connection.language } = validate(joinFrame, frame);
  const { socket } = connection;
  connection.language = language;
  const caller = await readSession(token);
  if (!hasRole(caller)) throw forbidden();
  await limitAccount('read', caller.id);
  if (socket.readyState !== socket.OPEN) return;

  if (connection.peer?.caller.sessionId !== caller.sessionId) {
    if (connection.peer) removePeer(connection.peer);
    connection.peer = { socket, caller, language, followsLists: false, threadIds: new Set() };
    addPeer(connection.peer);
  }
  connection.peer.language = language;
  if (threadId) return joinThread(connection.peer, threadId);
  connection.peer.followsLists = true;
  sendFrame(connection, { type: 'state', changed: [] });
}

async function obey(connection: Connection, frame: unknown): Promise<void> {
  const { type } = validate(anyFrame, frame);
  if (type === 'join') return join(connection, frame);
  const { peer } = connection;
  if (!peer) throw unauthorized();
  if (type === 'leave') return void peer.threadIds.delete(validate(leaveFrame, frame).threadId);
  await limitAccount('message', peer.caller.id);
  // A socket can outlast its session, and the name that its user joined with.
  peer.caller.name = (await checkSession(peer.caller.sessionId)).name;
  await sendToThread(peer, frame);
}

/** Text that is not JSON becomes null, which validation then refuses in words. */
function parseFrame(data: Buffer): { clientId?: unknown } | null {
  try {
    return JSON.parse(data.toString()) as object | null;
  } catch {
    return null;
  }
}

async function answer(connection: Connection, data: Buffer): Promise<void> {
  const frame = parseFrame(data);
  try {
    if (data.length > LIMITS.frameBytes) throw tooLarge(LIMITS.frameBytes);
    await obey(connection, frame);
  } catch (error) {
    sendFrame(connection, {
      type: 'state',
      error: toApiError(error).toWire(connection.language),
      clientId: typeof frame?.clientId === 'string' ? frame.clientId : undefined,
    });
  }
}

/** Takes a socket's frames in order. It is not read meanwhile, so a flood stays with its sender. */
export function serveSocket(socket: WebSocket, stopping: AbortSignal): void {
  const connection: Connection = { socket, language: 'en' };
  const inbox: Buffer[] = [];
  const joinDeadline = setTimeout(() => {
    if (!connection.peer) socket.close(CLOSE_CODES.neverJoined);
  }, JOIN_WITHIN_MS);

  socket.on('message', async (data: Buffer) => {
    if (inbox.push(data) > 1) return socket.pause();
    for (const frame of inbox) if (!stopping.aborted) await answer(connection, frame);
    inbox.length = 0;
    socket.resume();
  });
  socket.on('error', () => {}); // ws has already closed the socket with the fitting code.
  socket.on('close', () => {
    clearTimeout(joinDeadline);
    if (connection.peer) removePeer(connection.peer);
  });
}

import type { Language } from '@chalet/core/language';
import type { WireError } from '@chalet/core/wire/common';
import type { ClientFrame, ServerFrame } from '@chalet/core/wire/socket';
import type { Message } from '@chalet/core/wire/threads';
import { openSocket, type ReconnectingSocket } from './reconnecting-socket';

const ECHO_WAIT_MS = 4000;

type SendFrame = Extract<ClientFrame, { type: 'send' }>;
export type SendAnswer = { message: Message } | { error: WireError };

interface Identity {
  token: string;
  language: Language;
}

let current: { socket: ReconnectingSocket; identity: Identity } | null = null;
/** One entry for each screen that shows a thread, so an id may repeat. */
const followed: string[] = [];
const awaitingEcho = new Map<string, (answer: SendAnswer | null) => void>();

function join(threadId?: string): void {
  current?.socket.send({ type: 'join', ...current.identity, threadId });
}

function settleSend(frame: ServerFrame): void {
  if ('message' in frame) awaitingEcho.get(frame.message.clientId ?? '')?.(frame);
  if ('error' in frame) awaitingEcho.get(frame.clientId ?? '')?.(frame);
}

/** Opens the app's one connection. Returns the function that ends it. */
export function connect(
  url: string,
  identity: Identity,
  onFrame: (frame: ServerFrame) => void,
): () => void {
  const socket = openSocket(url, {
    onOpen() {
      join();
      new Set(followed).forEach((threadId) => join(threadId));
    },
    onFrame(frame) {
      onFrame(frame);
      settleSend(frame);
    },
  });
  current = { socket, identity };
  return () => {
    socket.close();
    current = null;
  };
}

export function isFollowed(threadId: string): boolean {
  return followed.includes(threadId);
}

/** Receives a thread's messages, across reconnections, until the returned function is called. */
export function followThread(threadId: string): () => void {
  followed.push(threadId);
  join(threadId);
  return () => {
    followed.splice(followed.indexOf(threadId), 1);
    if (!isFollowed(threadId)) current?.socket.send({ type: 'leave', threadId });
  };
}

/** The server's echo or refusal; null if none came, in which case it may or may not be stored. */
export function sendOverSocket(frame: SendFrame): Promise<SendAnswer | null> {
  if (!current?.socket.send(frame)) return Promise.resolve(null);
  return new Promise((resolve) => {
    const timer = setTimeout(() => settle(null), ECHO_WAIT_MS);
    function settle(answer: SendAnswer | null): void {
      clearTimeout(timer);
      awaitingEcho.delete(frame.clientId);
      resolve(answer);
    }
    awaitingEcho.set(frame.clientId, settle);
  });
}

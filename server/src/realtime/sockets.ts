import type { Server } from 'node:http';
import { LIMITS } from '@chalet/core/limits';
import { WebSocketServer, type WebSocket } from 'ws';
import { CLOSE_CODES, serveSocket } from './frames';
import { dropIfBehind } from './peers';
import { relayThreadEvents } from './thread-frames';
import { relayUserEvents } from './user-frames';

export const HEARTBEAT_MS = 30_000;

/** Serves /ws. Returns the way to stop. */
export function serveSockets(server: Server): () => void {
  // Frames a little over the limit are read, so that they can be refused in words.
  const sockets = new WebSocketServer({
    noServer: true,
    path: '/ws',
    maxPayload: LIMITS.jsonBytes,
  });
  const stopping = new AbortController();
  const unanswered = new WeakSet<WebSocket>();

  server.on('upgrade', (request, connection, head) => {
    sockets.handleUpgrade(request, connection, head, (socket) => {
      socket.on('pong', () => unanswered.delete(socket));
      socket.on('ping', () => dropIfBehind(socket)); // Its pongs pile up as frames do.
      serveSocket(socket, stopping.signal);
    });
  });
  const heartbeat = setInterval(() => {
    for (const socket of sockets.clients) {
      if (unanswered.has(socket)) socket.terminate();
      else socket.ping();
      unanswered.add(socket);
    }
  }, HEARTBEAT_MS);
  relayUserEvents();
  relayThreadEvents();

  return () => {
    stopping.abort();
    clearInterval(heartbeat);
    sockets.close();
    for (const socket of sockets.clients) {
      socket.close(CLOSE_CODES.goingAway);
      setTimeout(() => socket.terminate(), 1000).unref();
    }
  };
}

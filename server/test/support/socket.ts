import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { Json, Reachable } from './client';
import { eventually } from './eventually';

export type TestSocket = Awaited<ReturnType<typeof openSocket>>;

/** With an actor it also joins, and `joined` is the frame that answered. */
export async function openSocket(server: Reachable, actor?: { token: string }, threadId?: string) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`);
  const frames: Json[] = [];
  const taken = new Set<Json>();
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  function send(frame: unknown) {
    socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame));
  }

  /** The first matching frame that `next` has not returned before. */
  async function next(matches: (frame: Json) => unknown = () => true): Promise<Json> {
    const frame = await eventually(
      () => `a frame with ${matches} among ${JSON.stringify(frames)}`,
      () => frames.find((received) => !taken.has(received) && matches(received)),
    );
    taken.add(frame);
    return frame;
  }

  function close() {
    socket.close();
    return closed;
  }

  if (actor) send({ type: 'join', token: actor.token, threadId });
  const answersJoin = ({ error, thread, changed }: Json) =>
    error || (threadId ? thread?.id === threadId : changed?.length === 0);
  const joined = actor && (await next(answersJoin));
  return { send, next, frames, joined, close, closed, raw: socket };
}

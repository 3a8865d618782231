import type { ClientFrame, ServerFrame } from '@chalet/core/wire/socket';

const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 15_000;

/** Doubles with each failure. The random part keeps phones from all returning in one instant. */
export function backoff(failures: number): number {
  return Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** failures) * (0.5 + Math.random() / 2);
}

export interface ReconnectingSocket {
  /** False if the frame could not leave, because the socket is down. */
  send(frame: ClientFrame): boolean;
  close(): void;
}

interface Listeners {
  onOpen(): void;
  onFrame(frame: ServerFrame): void;
}

export function openSocket(url: string, { onOpen, onFrame }: Listeners): ReconnectingSocket {
  let socket: WebSocket;
  let failures = 0;
  let nextTry: ReturnType<typeof setTimeout> | undefined;

  function connect(): void {
    socket = new WebSocket(url);
    socket.onopen = onOpen;
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      const frame = JSON.parse(data) as ServerFrame;
      // A server that accepts the socket only to refuse its join is still a failure.
      if (!('error' in frame)) failures = 0;
      onFrame(frame);
    };
    socket.onclose = () => {
      nextTry = setTimeout(connect, backoff(failures++));
    };
  }

  connect();
  return {
    send(frame) {
      if (socket.readyState !== WebSocket.OPEN) return false;
      socket.send(JSON.stringify(frame));
      return true;
    },
    close() {
      clearTimeout(nextTry);
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
}

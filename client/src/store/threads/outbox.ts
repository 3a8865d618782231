import type { Instant } from '@chalet/core/riyadh-time';
import type { MessageRequest } from '@chalet/core/wire/threads';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../session/slice';

/** A message that the server has not confirmed. Its `clientId` makes every repeat harmless. */
export interface Outgoing extends MessageRequest {
  threadId: string;
  clientId: string;
  writtenAt: Instant;
  /** Why the last try failed. */
  problem?: string;
}

interface Outbox {
  /** Oldest first. */
  messages: Outgoing[];
  /** Not stored on the phone, so that a send cut short by a restart comes back as failed. */
  sending: string[];
}

const initialState: Outbox = { messages: [], sending: [] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    sendStarted(outbox, { payload }: PayloadAction<Outgoing>) {
      if (!outbox.messages.some(({ clientId }) => clientId === payload.clientId))
        outbox.messages.push(payload);
      outbox.sending.push(payload.clientId);
    },
    sendFailed(outbox, { payload }: PayloadAction<{ clientId: string; problem: string }>) {
      const message = outbox.messages.find(({ clientId }) => clientId === payload.clientId);
      if (message) message.problem = payload.problem;
      outbox.sending = outbox.sending.filter((clientId) => clientId !== payload.clientId);
    },
    /** These messages have reached the server, or their writer has taken them back. */
    leftOutbox(outbox, { payload }: PayloadAction<{ clientId: string | null }[]>) {
      const gone = new Set(payload.map(({ clientId }) => clientId));
      outbox.messages = outbox.messages.filter(({ clientId }) => !gone.has(clientId));
      outbox.sending = outbox.sending.filter((clientId) => !gone.has(clientId));
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { sendStarted, sendFailed, leftOutbox } = outboxSlice.actions;

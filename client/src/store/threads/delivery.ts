import type { WireError } from '@chalet/core/wire/common';
import type { Message, MessageRequest } from '@chalet/core/wire/threads';
import { nanoid } from '@reduxjs/toolkit';
import { now } from '../../lib/clock';
import { failureOf } from '../../lib/failure';
import { sendOverSocket, type SendAnswer } from '../../lib/socket/connection';
import type { AppDispatch, RootState } from '../store';
import { THREAD_LISTS, threadsApi } from './endpoints';
import { mergeMessages } from './conversation';
import { leftOutbox, sendFailed, sendStarted, type Outgoing } from './outbox';

type Addressed = MessageRequest & { threadId: string };
type Thunk<Result> = (dispatch: AppDispatch, getState: () => RootState) => Result;

/** The code with which the server holds back an agent's reply to a thread that has news. */
export const MOVED_ON = 'thread_moved_on';

/** Messages leave one at a time, so that a slow one is not overtaken. */
let line: Promise<unknown> = Promise.resolve();

export function messageArrived(message: Message): Thunk<void> {
  return (dispatch) => {
    dispatch(
      threadsApi.util.updateQueryData('conversation', message.threadId, (held) => {
        held.messages = mergeMessages(held.messages, [message]);
      }),
    );
    dispatch(leftOutbox([message]));
  };
}

async function sendOverRest(request: Addressed, dispatch: AppDispatch): Promise<SendAnswer> {
  const { data, error } = await dispatch(
    threadsApi.endpoints.postMessage.initiate(request, { track: false }),
  );
  if (!data) return { error: failureOf(error) };
  // With the socket down, no frame will tell whose turn it now is.
  const id = request.threadId;
  dispatch(
    threadsApi.util.invalidateTags([
      THREAD_LISTS,
      'Queue',
      { type: 'Thread', id },
      { type: 'Message', id },
      { type: 'Case', id },
    ]),
  );
  return { message: data };
}

/** Sends a message, for the first time or again. Gives the refusal, if there is one. */
export function deliver(outgoing: Outgoing): Thunk<Promise<WireError | null>> {
  return async (dispatch, getState) => {
    dispatch(sendStarted(outgoing));
    // Signing out empties the outbox. What waited in it must not leave under the next user's name.
    const isWanted = (): boolean => getState().outbox.sending.includes(outgoing.clientId);
    const { writtenAt, problem, ...request } = outgoing;
    const turn = line
      .then(() => (isWanted() ? sendOverSocket({ type: 'send', ...request }) : null))
      .then((echo) => echo ?? (isWanted() ? sendOverRest(request, dispatch) : null));
    line = turn;
    const answer = await turn;
    if (!answer) return null;
    if ('message' in answer) {
      dispatch(messageArrived(answer.message));
      return null;
    }
    dispatch(sendFailed({ clientId: outgoing.clientId, problem: answer.error.message }));
    // This brings the news that held it back, or the message itself if only the reply was lost.
    dispatch(threadsApi.util.invalidateTags([{ type: 'Message', id: outgoing.threadId }]));
    return answer.error;
  };
}

export function sendMessage(request: Addressed): Thunk<Promise<WireError | null>> {
  return async (dispatch) => {
    const outgoing = { ...request, clientId: nanoid(), writtenAt: now().toISOString() };
    const refusal = await dispatch(deliver(outgoing));
    // A held reply goes back to the composer, to be read again beside the news.
    if (refusal?.code === MOVED_ON) dispatch(leftOutbox([outgoing]));
    return refusal;
  };
}

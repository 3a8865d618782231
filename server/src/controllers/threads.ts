import type { Page } from '@chalet/core/wire/common';
import type {
  FeedbackRequest,
  Message,
  MessageRequest,
  MessagesQuery,
  Thread,
  ThreadRequest,
  ThreadsQuery,
} from '@chalet/core/wire/threads';
import { mapPage, type Paging } from '../services/paging';
import { listThreads } from '../services/threads/lists';
import { listMessages } from '../services/threads/messages';
import { openThread } from '../services/threads/open';
import { sendMessage } from '../services/threads/send';
import { markThreadRead } from '../services/threads/unread';
import { findThread } from '../services/threads/views';
import { giveFeedback } from '../services/tickets/resolve';
import type { Call } from './call';
import { toMessage, toThread } from './thread-answers';

export async function open({ caller, input }: Call<ThreadRequest>): Promise<Thread> {
  return toThread(await openThread(caller, input));
}

export async function list({ caller, input }: Call<ThreadsQuery & Paging>): Promise<Page<Thread>> {
  return mapPage(await listThreads(caller, input), toThread);
}

export async function detail({ caller, id }: Call): Promise<Thread> {
  return toThread(await findThread(caller, id));
}

export async function messages({
  caller,
  id,
  input,
}: Call<MessagesQuery & Paging>): Promise<Page<Message>> {
  return mapPage(await listMessages(caller, id, input), toMessage);
}

export async function send({ caller, id, input }: Call<MessageRequest>): Promise<Message> {
  return toMessage((await sendMessage(caller, id, input)).message);
}

export async function markRead({ caller, id }: Call): Promise<Thread> {
  return toThread(await markThreadRead(caller, id));
}

export async function feedback({ caller, id, input }: Call<FeedbackRequest>): Promise<Thread> {
  return toThread(await giveFeedback(caller, id, input.solved));
}

import { LIMITS } from '@chalet/core/limits';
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
import type { Action } from '@reduxjs/toolkit';
import { api } from '../api';
import type { Call } from '../base-query';
import { onAnswer } from '../on-answer';
import { paged, type Cursor } from '../paged';
import { mergeMessages, type Conversation } from './conversation';
import { leftOutbox } from './outbox';

type OnThread<Body> = { threadId: string } & Body;

export const THREAD_LISTS = { type: 'Thread', id: 'lists' } as const;
const MESSAGES_PER_PAGE = 50;

function messagesCall(threadId: string, query: MessagesQuery): Call {
  return { url: `/threads/${threadId}/messages`, params: { limit: MESSAGES_PER_PAGE, ...query } };
}

export function threadKnown(thread: Thread): Action {
  return threadsApi.util.upsertQueryEntries([
    { endpointName: 'thread', arg: thread.id, value: thread },
  ]);
}

export const threadsApi = api.injectEndpoints({
  endpoints: (build) => ({
    threads: build.infiniteQuery<Page<Thread>, Omit<ThreadsQuery, 'cursor'>, Cursor>({
      ...paged((params) => ({ url: '/threads', params })),
      providesTags: [THREAD_LISTS],
    }),
    thread: build.query<Thread, string>({
      query: (id) => `/threads/${id}`,
      providesTags: (_thread, _error, id) => [{ type: 'Thread', id }],
    }),
    /** Loads the latest page at first, and from then on only what came after it. */
    conversation: build.query<Conversation, string>({
      async queryFn(threadId, { getState }, _options, call) {
        let completeUpTo = completeUpToIn(getState(), threadId);
        if (!completeUpTo) {
          const { data, error } = await call(messagesCall(threadId, {}));
          if (error) return { error };
          const { items, nextCursor } = data as Page<Message>;
          return {
            data: { messages: items, earlierCursor: nextCursor, completeUpTo: items[0]?.id },
          };
        }
        const limit = LIMITS.largestPageSize;
        const messages: Message[] = [];
        for (let more = true; more;) {
          const { data, error } = await call(
            messagesCall(threadId, { after: completeUpTo, limit }),
          );
          if (error) return { error };
          const { items } = data as Page<Message>;
          messages.push(...items);
          completeUpTo = items.at(-1)?.id ?? completeUpTo;
          more = items.length === limit;
        }
        return { data: { messages, earlierCursor: null, completeUpTo } };
      },
      merge(held, arrived) {
        held.messages = mergeMessages(held.messages, arrived.messages);
        held.completeUpTo = arrived.completeUpTo;
      },
      onQueryStarted: onAnswer<Conversation>(({ messages }) => leftOutbox(messages)),
      providesTags: (_conversation, _error, id) => [{ type: 'Message', id }],
    }),
    earlierMessages: build.mutation<Page<Message>, OnThread<{ cursor: string }>>({
      query: ({ threadId, cursor }) => messagesCall(threadId, { cursor }),
    }),
    createThread: build.mutation<Thread, ThreadRequest>({
      query: (body) => ({ url: '/threads', method: 'POST', body, once: true }),
      onQueryStarted: onAnswer(threadKnown),
      invalidatesTags: [THREAD_LISTS, 'Booking', 'Queue'],
    }),
    postMessage: build.mutation<Message, OnThread<MessageRequest>>({
      query: ({ threadId, ...body }) => ({
        url: `/threads/${threadId}/messages`,
        method: 'POST',
        body,
      }),
    }),
    markThreadRead: build.mutation<Thread, string>({
      query: (id) => ({ url: `/threads/${id}/read`, method: 'POST' }),
      invalidatesTags: [THREAD_LISTS, 'Badges'],
    }),
    giveFeedback: build.mutation<Thread, OnThread<FeedbackRequest>>({
      query: ({ threadId, ...body }) => ({
        url: `/threads/${threadId}/feedback`,
        method: 'POST',
        body,
        once: true,
      }),
      onQueryStarted: onAnswer(threadKnown),
      invalidatesTags: ['Thread', 'Message', 'Booking'],
    }),
  }),
});

function completeUpToIn(state: unknown, threadId: string): string | undefined {
  const select = threadsApi.endpoints.conversation.select(threadId);
  return select(state as Parameters<typeof select>[0]).data?.completeUpTo;
}

export const {
  useThreadsInfiniteQuery,
  useThreadQuery,
  useConversationQuery,
  useEarlierMessagesMutation,
  useCreateThreadMutation,
  useMarkThreadReadMutation,
  useGiveFeedbackMutation,
} = threadsApi;

import type { Thread } from '@chalet/core/wire/threads';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Loadable } from '../../components/ui/states';
import { followThread } from '../../lib/socket/connection';
import { useAppDispatch, useAppSelector, useOnline } from '../hooks';
import { answerOnly } from '../select-result';
import { mergeMessages, type Conversation } from './conversation';
import {
  threadsApi,
  useConversationQuery,
  useEarlierMessagesMutation,
  useMarkThreadReadMutation,
} from './endpoints';

interface OpenConversation {
  query: Loadable<Conversation>;
  earlierError: unknown;
  loadEarlier(): Promise<void>;
}

/** Only while someone can be looking: not behind another screen, nor in the background. */
function useMarkRead({ id, unread, lastAt }: Thread): void {
  const [markRead] = useMarkThreadReadMutation();
  const inForeground = useAppSelector((state) => state.api.config.focused);
  const inView = useIsFocused() && inForeground;
  const online = useOnline();
  useEffect(() => {
    if (unread > 0 && inView && online) void markRead(id);
  }, [id, unread, lastAt, inView, online, markRead]);
}

/** A thread's messages, kept live and marked as read for as long as they are on screen. */
export function useConversation(thread: Thread): OpenConversation {
  const threadId = thread.id;
  const dispatch = useAppDispatch();
  const query = useConversationQuery(threadId, { selectFromResult: answerOnly });
  const [fetchEarlier, earlier] = useEarlierMessagesMutation();
  useEffect(() => followThread(threadId), [threadId]);
  useMarkRead(thread);

  async function loadEarlier(): Promise<void> {
    const cursor = query.currentData?.earlierCursor;
    if (!cursor || earlier.isLoading) return;
    const { data: page } = await fetchEarlier({ threadId, cursor });
    if (!page) return;
    dispatch(
      threadsApi.util.updateQueryData('conversation', threadId, (held) => {
        held.messages = mergeMessages(held.messages, page.items);
        held.earlierCursor = page.nextCursor;
      }),
    );
  }

  return { query, earlierError: earlier.error, loadEarlier };
}

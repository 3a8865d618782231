import type { Message, Thread } from '@chalet/core/wire/threads';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import {
  memo,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useAppSelector, useOnline, useUser } from '../../store/hooks';
import { useConversation } from '../../store/threads/use-conversation';
import { Button } from '../ui/button';
import { Divider } from '../ui/card';
import { FailureNotice } from '../ui/notice';
import { Spinner } from '../ui/spinner';
import { QueryState, Skeleton } from '../ui/states';
import { Text } from '../ui/text';
import { Bubble } from './bubble';
import { rowsOf, type Row } from './rows';
import { StepLine } from './step-line';

/** Further back than this, a new message leaves the reader's place alone. */
const NEAR_LATEST_PX = 240;
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_LATEST_PX };

interface ConversationProps {
  thread: Thread;
  /** Stands above the first message. */
  intro?: ReactNode;
  /** Buttons under a stored message. */
  renderActions?: (message: Message) => ReactNode;
}

const ConversationRow = memo(function ConversationRow({
  day,
  renderActions,
  ...row
}: Omit<Row, 'key'> & Pick<ConversationProps, 'renderActions'>) {
  const format = useFormat();
  const { message, outgoing } = row;
  return (
    <View>
      {!!day && (
        <View className="flex-row items-center gap-3 pt-3">
          <Divider className="flex-1" />
          <Text variant="caption" className="font-semibold">
            {format.nearDay(day)}
          </Text>
          <Divider className="flex-1" />
        </View>
      )}
      {message.step ? (
        <StepLine message={message} step={message.step} />
      ) : (
        <Bubble {...row}>{!outgoing && renderActions?.(message)}</Bubble>
      )}
    </View>
  );
});

export function ConversationSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex-1 gap-4 p-4"
    >
      <Skeleton className="h-20 w-3/4 self-end rounded-2xl" />
      <Skeleton className="h-12 w-1/2 rounded-2xl" />
      <Skeleton className="h-12 w-2/5 self-end rounded-2xl" />
    </View>
  );
}

/** A thread's live messages. Give it the thread's id as `key` where the thread can change. */
export function Conversation({ thread, intro, renderActions }: ConversationProps): ReactElement {
  const { t } = useTranslation();
  const reader = useUser();
  const online = useOnline();
  const { query, earlierError, loadEarlier } = useConversation(thread);
  const outbox = useAppSelector((state) => state.outbox.messages);
  const stored = query.currentData?.messages;
  const rows = useMemo(() => {
    const unconfirmed = outbox.filter(({ threadId }) => threadId === thread.id);
    return stored && reader ? rowsOf(stored, unconfirmed, reader) : [];
  }, [stored, outbox, reader, thread.id]);

  const list = useRef<FlatList<Row>>(null);
  const [readingBack, setReadingBack] = useState(false);
  const justWritten = rows[0]?.outgoing?.clientId;
  useEffect(() => {
    if (justWritten) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justWritten]);

  const earlier = earlierError ? (
    <FailureNotice error={earlierError} onRetry={loadEarlier} />
  ) : (
    <Spinner />
  );

  return (
    <QueryState query={query} skeleton={<ConversationSkeleton />}>
      {({ earlierCursor }) => (
        <View className="flex-1">
          <FlatList
            ref={list}
            inverted
            role="log"
            tabIndex={0}
            aria-label={t('support.conversation')}
            data={rows}
            renderItem={({ item: { key, ...row } }) => (
              <ConversationRow {...row} renderActions={renderActions} />
            )}
            ListFooterComponent={<View className="pt-3">{earlierCursor ? earlier : intro}</View>}
            onEndReached={() => !earlierError && loadEarlier()}
            onEndReachedThreshold={2}
            onScroll={({ nativeEvent }) =>
              setReadingBack(nativeEvent.contentOffset.y > NEAR_LATEST_PX)
            }
            maintainVisibleContentPosition={KEEP_PLACE}
            initialNumToRender={15}
            windowSize={7}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow justify-end px-4 pt-3"
          />
          {online && <FailureNotice error={query.error} onRetry={query.refetch} />}
          {readingBack && (
            <Button
              small
              variant="outline"
              icon={ArrowDown}
              label={t('support.toLatest')}
              className="absolute bottom-3 self-center rounded-full"
              onPress={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
            />
          )}
        </View>
      )}
    </QueryState>
  );
}

import type { QueueView } from '@chalet/core/wire/desk';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useDebounced } from '../../../lib/use-debounced';
import { useQueueInfiniteQuery } from '../../../store/desk/endpoints';
import { itemsOf } from '../../../store/paged';
import { IconButton } from '../../ui/button';
import { PagedList } from '../../ui/paged-list';
import { EmptyState, Skeleton } from '../../ui/states';
import { TextField } from '../../ui/text-field';
import { useShortcuts } from '../shortcuts/use-shortcuts';
import { PendingUnits } from './pending-units';
import { QueueRow } from './queue-row';

interface QueueListProps {
  view: QueueView;
  sought: string;
  onSeek: (typed: string) => void;
  openId?: string;
  onOpen: (threadId: string) => void;
}

export function QueueList({ view, sought, onSeek, openId, onOpen }: QueueListProps): ReactElement {
  const { t } = useTranslation();
  const searchBox = useRef<TextInput>(null);
  const settled = useDebounced(sought.trim());
  const q = sought.trim() && settled;
  const queue = useQueueInfiniteQuery(q ? { q } : { view });
  const listing = q ? 'search' : view;

  function move(rows: number): void {
    const tickets = itemsOf(queue.currentData);
    const ticket = tickets[Math.max(0, tickets.findIndex(({ id }) => id === openId) + rows)];
    if (ticket) onOpen(ticket.id);
  }

  useShortcuts({
    next: () => move(1),
    previous: () => move(-1),
    search: () => searchBox.current?.focus(),
  });

  return (
    <>
      <TextField
        ref={searchBox}
        hideLabel
        icon={Search}
        label={t('desk.queue.search')}
        placeholder={t('desk.queue.searchHint')}
        hint={q && t('desk.queue.searching')}
        value={sought}
        onChangeText={onSeek}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        suffix={
          sought !== '' && (
            <IconButton icon={X} label={t('common.clear')} onPress={() => onSeek('')} />
          )
        }
        className="border-b border-border p-2"
        inputClassName="px-2 lg:text-[14px]"
      />
      <PagedList
        query={queue}
        header={listing === 'needs_reply' && <PendingUnits />}
        renderItem={(ticket) => (
          <QueueRow ticket={ticket} selected={ticket.id === openId} onOpen={onOpen} />
        )}
        skeleton={[1, 2, 3, 4].map((row) => (
          <Skeleton key={row} className="mx-4 mt-4 h-24" />
        ))}
        empty={
          <EmptyState
            {...(listing === 'needs_reply'
              ? { icon: CheckCheck, tone: 'success' }
              : { icon: Inbox })}
            title={t(`desk.queue.empty.${listing}.title`)}
            text={t(`desk.queue.empty.${listing}.hint`)}
          />
        }
        flush
      />
    </>
  );
}

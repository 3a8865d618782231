import type { Thread } from '@chalet/core/wire/threads';
import Reply from 'lucide-react-native/icons/reply';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from '../../../lib/cn';
import { Icon } from '../../ui/icon';
import { Pill } from '../../ui/pill';
import { Text, UserText } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useKeptInView } from '../shortcuts/use-kept-in-view';
import { TicketPills } from '../ticket-pills';
import { dotted, subjectOf } from '../../support/ticket-words';
import { useAssigneeName } from '../use-assignee-name';

interface QueueRowProps {
  ticket: Thread;
  selected: boolean;
  onOpen: (threadId: string) => void;
}

export const QueueRow = memo(function QueueRow({
  ticket,
  selected,
  onOpen,
}: QueueRowProps): ReactElement {
  const { t } = useTranslation();
  const assignee = useAssigneeName(ticket);
  const unread = ticket.unread > 0;
  const lastWords =
    ticket.lastMessage?.text || (ticket.lastMessage?.photoUrl && t('desk.queue.photo'));

  return (
    <View ref={useKeptInView(selected)}>
      <Touchable
        aria-current={selected}
        onPress={() => onOpen(ticket.id)}
        className={cn(
          'gap-1 border-b border-border px-4 py-2.5',
          selected ? 'bg-card' : 'hover:bg-card/60',
        )}
      >
        {selected && <View className="absolute inset-y-0 start-0 w-1 bg-secondary" />}
        <View>
          <View className="flex-row items-center gap-2">
            {unread && <View className="h-2 w-2 rounded-full bg-secondary" />}
            <Text variant="small" numberOfLines={1} className="flex-1 font-bold">
              {ticket.customerName ?? t('common.deletedAccount')}
            </Text>
            <Text variant="caption">{ticket.reference}</Text>
          </View>
          <Text variant="caption" numberOfLines={1}>
            {dotted(subjectOf(t, ticket), ticket.unitName)}
          </Text>
        </View>
        {!!lastWords && (
          <View className="flex-row items-center gap-1.5">
            {ticket.lastMessage?.senderId !== ticket.customerId && (
              <Icon as={Reply} mirrored size={14} color="quiet" />
            )}
            <UserText variant={unread ? 'small' : 'label'} numberOfLines={1} className="shrink">
              {lastWords}
            </UserText>
          </View>
        )}
        <View className="flex-row flex-wrap gap-1.5 pt-0.5">
          <TicketPills ticket={ticket} />
          {ticket.assigneeId !== null && <Pill icon={UserRound} tone="primary" label={assignee} />}
        </View>
      </Touchable>
    </View>
  );
});

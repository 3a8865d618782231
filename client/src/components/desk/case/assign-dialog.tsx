import { isolate } from '@chalet/core/language';
import type { Thread } from '@chalet/core/wire/threads';
import Hand from 'lucide-react-native/icons/hand';
import Inbox from 'lucide-react-native/icons/inbox';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAgentsQuery, useAssignTicketMutation } from '../../../store/desk/endpoints';
import { useUser } from '../../../store/hooks';
import { Divider } from '../../ui/card';
import { Dialog } from '../../ui/dialog';
import { FailureNotice } from '../../ui/notice';
import { LinkRow } from '../../ui/rows';
import { QueryState, Skeleton } from '../../ui/states';
import { Text } from '../../ui/text';
import { useAssigneeName } from '../use-assignee-name';

export function AssignDialog({
  ticket,
  onClose,
}: {
  ticket: Thread;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const myId = useUser()?.id ?? null;
  const holder = isolate(useAssigneeName(ticket));
  const agents = useAgentsQuery();
  const [assignTicket, assigning] = useAssignTicketMutation();

  async function assign(assigneeId: string | null): Promise<void> {
    const { error } = await assignTicket({ threadId: ticket.id, assigneeId });
    if (!error) onClose();
  }

  const taking = ticket.assigneeId
    ? { label: t('desk.assign.takeOver'), hint: t('desk.assign.withOther', { name: holder }) }
    : { label: t('desk.assign.take') };

  return (
    <Dialog title={t('desk.assign.title')} onClose={onClose}>
      {ticket.assigneeId !== myId && (
        <LinkRow icon={Hand} onPress={() => assign(myId)} {...taking} />
      )}
      {ticket.assigneeId !== null && (
        <LinkRow
          icon={Inbox}
          tone="warning"
          label={t('desk.assign.release')}
          onPress={() => assign(null)}
        />
      )}
      <Divider />
      <Text variant="label">{t('desk.assign.handOver')}</Text>
      <QueryState query={agents} skeleton={<Skeleton className="h-12" />}>
        {({ items }) => {
          const colleagues = items.filter(({ id }) => id !== myId && id !== ticket.assigneeId);
          if (colleagues.length === 0) return <Text variant="small">{t('desk.assign.alone')}</Text>;
          return colleagues.map(({ id, name, onShift }) => (
            <LinkRow
              key={id}
              icon={UserRound}
              tone={onShift ? 'success' : 'neutral'}
              label={name ?? t('common.deletedAccount')}
              hint={t(onShift ? 'desk.assign.onShift' : 'desk.assign.offShift')}
              onPress={() => assign(id)}
            />
          ));
        }}
      </QueryState>
      <FailureNotice error={assigning.error} />
    </Dialog>
  );
}

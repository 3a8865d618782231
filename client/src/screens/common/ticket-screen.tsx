import type { Thread } from '@chalet/core/wire/threads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, subjectOf } from '../../components/support/ticket-words';
import { SolvedQuestion } from '../../components/support/solved-question';
import { TicketIntro } from '../../components/support/ticket-intro';
import { TicketStatus } from '../../components/support/ticket-status';
import { useSide } from '../../components/support/use-side';
import { Composer } from '../../components/threads/composer';
import { Conversation, ConversationSkeleton } from '../../components/threads/conversation';
import { CopyButton } from '../../components/ui/copy-button';
import { Screen } from '../../components/ui/screen';
import { QueryState } from '../../components/ui/states';
import type { ScreenProps } from '../../navigation/routes';
import { answerOnly } from '../../store/select-result';
import { useThreadQuery } from '../../store/threads/endpoints';
import { useReply } from '../../store/threads/use-reply';

function TicketReply({ ticket }: { ticket: Thread }): ReactElement {
  const { t } = useTranslation();
  const reply = useReply(ticket.id);
  const wouldReopen = useSide(ticket) === 'requester' && ticket.status === 'resolved';
  return (
    <>
      {wouldReopen && ticket.solved !== true && <SolvedQuestion threadId={ticket.id} />}
      <Composer reply={reply} placeholder={wouldReopen ? t('support.writeToReopen') : undefined} />
    </>
  );
}

export function TicketScreen({ route }: ScreenProps<'Ticket'>): ReactElement {
  const { t } = useTranslation();
  const query = useThreadQuery(route.params.threadId, { selectFromResult: answerOnly });
  const ticket = query.currentData;
  return (
    <Screen
      scroll={false}
      title={ticket ? subjectOf(t, ticket) : t('support.ticket.title')}
      subtitle={ticket && dotted(ticket.reference, ticket.unitName)}
      actions={
        ticket && <CopyButton value={ticket.reference} what={t('support.ticket.reference')} />
      }
      toolbar={ticket && <TicketStatus ticket={ticket} />}
      footer={ticket && <TicketReply key={ticket.id} ticket={ticket} />}
    >
      <QueryState query={query} skeleton={<ConversationSkeleton />}>
        {(thread) => (
          <Conversation key={thread.id} thread={thread} intro={<TicketIntro ticket={thread} />} />
        )}
      </QueryState>
    </Screen>
  );
}

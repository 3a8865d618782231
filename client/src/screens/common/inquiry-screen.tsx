import type { Thread } from '@chalet/core/wire/threads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOtherParty } from '../../components/support/use-other-party';
import { Composer } from '../../components/threads/composer';
import { Conversation, ConversationSkeleton } from '../../components/threads/conversation';
import { Notice } from '../../components/ui/notice';
import { Screen } from '../../components/ui/screen';
import { QueryState } from '../../components/ui/states';
import type { ScreenProps } from '../../navigation/routes';
import { useThreadQuery } from '../../store/threads/endpoints';
import { useReply } from '../../store/threads/use-reply';

function InquiryReply({ inquiry }: { inquiry: Thread }): ReactElement {
  const { t } = useTranslation();
  const reply = useReply(inquiry.id);
  return inquiry.status === 'open' ? (
    <Composer reply={reply} />
  ) : (
    <Notice tone="neutral" text={t('support.inquiry.closed')} />
  );
}

export function InquiryScreen({ route }: ScreenProps<'Inquiry'>): ReactElement {
  const { t } = useTranslation();
  const query = useThreadQuery(route.params.threadId);
  const inquiry = query.currentData;
  const otherParty = useOtherParty(inquiry);
  return (
    <Screen
      scroll={false}
      title={otherParty}
      subtitle={inquiry && t('support.inquiry.title')}
      footer={inquiry && <InquiryReply key={inquiry.id} inquiry={inquiry} />}
    >
      <QueryState query={query} skeleton={<ConversationSkeleton />}>
        {(thread) => <Conversation key={thread.id} thread={thread} />}
      </QueryState>
    </Screen>
  );
}

import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer } from '../../components/threads/composer';
import { ConversationSkeleton } from '../../components/threads/conversation';
import { FailureNotice } from '../../components/ui/notice';
import { Screen } from '../../components/ui/screen';
import { EmptyState } from '../../components/ui/states';
import type { ScreenProps } from '../../navigation/routes';
import { PLACE_ICONS } from '../../navigation/place-icons';
import { useDraft } from '../../store/drafts/use-draft';
import { itemsOf } from '../../store/paged';
import { useCreateThreadMutation, useThreadsInfiniteQuery } from '../../store/threads/endpoints';
import { useOwnerProfileQuery } from '../../store/units/endpoints';

/** The first question to an owner. It gives way to the thread as soon as there is one. */
export function NewInquiryScreen({ route, navigation }: ScreenProps<'NewInquiry'>): ReactElement {
  const { t } = useTranslation();
  const { ownerGroupId } = route.params;
  const owner = useOwnerProfileQuery(ownerGroupId).currentData;
  const earlier = useThreadsInfiniteQuery({ kind: 'inquiry', ownerGroupId });
  const [createThread, created] = useCreateThreadMutation();
  const [text, setText, dropDraft] = useDraft(`inquiry:${ownerGroupId}`, '');

  const threadId = created.data?.id ?? itemsOf(earlier.currentData)[0]?.id;
  useEffect(() => {
    if (threadId) navigation.replace('Inquiry', { threadId });
  }, [navigation, threadId]);

  async function send(question: string): Promise<void> {
    const { data } = await createThread({ kind: 'inquiry', ownerGroupId, text: question });
    if (data) dropDraft();
  }

  const footer = (
    <>
      <FailureNotice error={created.error} />
      <Composer
        reply={{ text, setText, send }}
        sending={created.isLoading}
        placeholder={t('support.inquiry.placeholder')}
      />
    </>
  );

  return (
    <Screen
      title={owner?.legalName ?? t('support.inquiry.title')}
      subtitle={owner && t('support.inquiry.title')}
      footer={!earlier.isLoading && footer}
    >
      {earlier.isLoading ? (
        <ConversationSkeleton />
      ) : (
        <EmptyState
          icon={PLACE_ICONS.Inquiries}
          title={t('support.inquiry.start')}
          text={t('support.inquiry.startText')}
        />
      )}
    </Screen>
  );
}

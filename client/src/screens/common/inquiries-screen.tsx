import type { Thread } from '@chalet/core/wire/threads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ThreadCard } from '../../components/support/thread-card';
import { useOtherParty } from '../../components/support/use-other-party';
import { Avatar } from '../../components/ui/avatar';
import { PagedList } from '../../components/ui/paged-list';
import { Screen } from '../../components/ui/screen';
import { EmptyState } from '../../components/ui/states';
import { PLACE_ICONS } from '../../navigation/place-icons';
import { useRole } from '../../store/hooks';
import { useThreadsInfiniteQuery } from '../../store/threads/endpoints';

function InquiryCard({ inquiry }: { inquiry: Thread }): ReactElement {
  const name = useOtherParty(inquiry);
  return <ThreadCard thread={inquiry} emblem={<Avatar name={name} />} title={name} />;
}

export function InquiriesScreen(): ReactElement {
  const { t } = useTranslation();
  const reader = useRole() === 'owner' ? 'owner' : 'customer';
  const inquiries = useThreadsInfiniteQuery({ kind: 'inquiry' });
  return (
    <Screen title={t('common.places.Inquiries')} scroll={false}>
      <PagedList
        query={inquiries}
        renderItem={(inquiry) => <InquiryCard inquiry={inquiry} />}
        empty={
          <EmptyState
            icon={PLACE_ICONS.Inquiries}
            title={t('support.list.noInquiries')}
            text={t(`support.list.noInquiriesText.${reader}`)}
          />
        }
      />
    </Screen>
  );
}

import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TicketCard } from '../../components/support/ticket-card';
import { Button } from '../../components/ui/button';
import { PagedList } from '../../components/ui/paged-list';
import { Screen } from '../../components/ui/screen';
import { EmptyState } from '../../components/ui/states';
import { PLACE_ICONS } from '../../navigation/place-icons';
import { useGo } from '../../navigation/use-go';
import { useThreadsInfiniteQuery } from '../../store/threads/endpoints';

export function SupportScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const tickets = useThreadsInfiniteQuery({ kind: 'ticket' });
  return (
    <Screen
      title={t('common.places.Support')}
      scroll={false}
      footer={
        <Button icon={Plus} label={t('support.list.newTicket')} onPress={() => go('NewTicket')} />
      }
    >
      <PagedList
        query={tickets}
        renderItem={(ticket) => <TicketCard ticket={ticket} />}
        empty={
          <EmptyState
            icon={PLACE_ICONS.Support}
            title={t('support.list.noTickets')}
            text={t('support.list.noTicketsText')}
          />
        }
      />
    </Screen>
  );
}

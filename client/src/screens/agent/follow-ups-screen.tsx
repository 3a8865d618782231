import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FollowUpCard } from '../../components/desk/follow-ups/follow-up-card';
import { PagedList } from '../../components/ui/paged-list';
import { Screen } from '../../components/ui/screen';
import { EmptyState } from '../../components/ui/states';
import { useFollowUpsInfiniteQuery } from '../../store/desk/endpoints';

export function FollowUpsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useFollowUpsInfiniteQuery();
  return (
    <Screen
      title={t('common.places.FollowUps')}
      subtitle={t('desk.followUps.intro')}
      scroll={false}
      width="wide"
    >
      <PagedList
        grid
        query={query}
        renderItem={(review) => <FollowUpCard review={review} />}
        empty={
          <EmptyState
            icon={HeartHandshake}
            tone="success"
            title={t('desk.followUps.empty')}
            text={t('desk.followUps.emptyHint')}
          />
        }
      />
    </Screen>
  );
}

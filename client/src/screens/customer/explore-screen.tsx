import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryTiles } from '../../components/explore/category-tiles';
import { ExploreHeader } from '../../components/explore/explore-header';
import { OfferCarousel } from '../../components/explore/offer-carousel';
import { Button } from '../../components/ui/button';
import { Section } from '../../components/ui/card';
import { PagedList } from '../../components/ui/paged-list';
import { Screen } from '../../components/ui/screen';
import { EmptyState, Skeleton } from '../../components/ui/states';
import { UnitCard, UnitCardSkeleton } from '../../components/units/unit-card';
import type { ScreenProps } from '../../navigation/routes';
import { itemsOf } from '../../store/paged';
import { useUnitsInfiniteQuery } from '../../store/units/endpoints';

export function ExploreScreen({ navigation }: ScreenProps<'Explore'>): ReactElement {
  const { t } = useTranslation();
  const offers = useUnitsInfiniteQuery({ hasOffer: true, sort: 'rating', limit: 6 });
  const newest = useUnitsInfiniteQuery({ limit: 6 });
  const onOffer = itemsOf(offers.currentData);

  const header = (
    <>
      <CategoryTiles />
      {(offers.isLoading || onOffer.length > 0) && (
        <Section
          title={t('units.explore.offers')}
          className="gap-1"
          action={
            <Button
              small
              variant="ghost"
              className="-me-3"
              label={t('common.seeAll')}
              onPress={() => navigation.navigate('Search', { hasOffer: true })}
            />
          }
        >
          {offers.isLoading ? (
            <Skeleton className="h-48 rounded-xl" />
          ) : (
            <OfferCarousel units={onOffer} />
          )}
        </Section>
      )}
      <Section title={t('units.explore.newest')} className="pt-1" />
    </>
  );

  return (
    <Screen
      title={t('common.places.Explore')}
      header={<ExploreHeader />}
      scroll={false}
      width="wide"
    >
      <PagedList
        grid
        query={{ ...newest, refetch: () => Promise.all([newest.refetch(), offers.refetch()]) }}
        header={header}
        skeleton={<UnitCardSkeleton />}
        renderItem={(unit) => <UnitCard unit={unit} />}
        empty={
          <EmptyState
            icon={Compass}
            title={t('units.explore.emptyTitle')}
            text={t('units.explore.emptyText')}
          />
        }
      />
    </Screen>
  );
}

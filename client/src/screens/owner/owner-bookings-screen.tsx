import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnerBookingCard } from '../../components/owner-bookings/owner-booking-card';
import { PagedList } from '../../components/ui/paged-list';
import { Screen } from '../../components/ui/screen';
import { EmptyState } from '../../components/ui/states';
import { Tabs } from '../../components/ui/tabs';
import type { ScreenProps } from '../../navigation/routes';
import { PLACE_ICONS } from '../../navigation/place-icons';
import { useBookingsInfiniteQuery } from '../../store/bookings/endpoints';

const VIEWS = ['upcoming', 'today', 'waiting', 'past'] as const;

export function OwnerBookingsScreen({
  route,
  navigation,
}: ScreenProps<'OwnerBookings'>): ReactElement {
  const { t } = useTranslation();
  const view = VIEWS.find((name) => name === route.params?.view) ?? 'upcoming';
  const query = useBookingsInfiniteQuery({ view });
  const tabs = (
    <Tabs
      options={VIEWS.map((value) => ({ value, label: t(`ownerBookings.views.${value}.tab`) }))}
      value={view}
      onChange={(next) => navigation.setParams({ view: next })}
    />
  );
  return (
    <Screen title={t('common.places.OwnerBookings')} toolbar={tabs} scroll={false} width="wide">
      <PagedList
        key={view}
        grid
        query={query}
        renderItem={(booking) => <OwnerBookingCard booking={booking} />}
        empty={
          <EmptyState
            icon={PLACE_ICONS.OwnerBookings}
            title={t(`ownerBookings.views.${view}.empty`)}
            text={t(`ownerBookings.views.${view}.hint`)}
          />
        }
      />
    </Screen>
  );
}

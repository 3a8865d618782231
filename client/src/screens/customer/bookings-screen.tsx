import type { BookingSummary } from '@chalet/core/wire/bookings';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HoldClock } from '../../components/bookings/hold-clock';
import { BookingCard } from '../../components/bookings/booking-card';
import { Button } from '../../components/ui/button';
import { PagedList } from '../../components/ui/paged-list';
import { Screen } from '../../components/ui/screen';
import { EmptyState } from '../../components/ui/states';
import { Tabs } from '../../components/ui/tabs';
import { useGo } from '../../navigation/use-go';
import { useBookingsInfiniteQuery } from '../../store/bookings/endpoints';

const VIEWS = ['upcoming', 'past'] as const;

export function BookingsScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const [view, setView] = useState<(typeof VIEWS)[number]>('upcoming');
  const query = useBookingsInfiniteQuery({ view });
  const tabs = VIEWS.map((value) => ({ value, label: t(`bookings.list.${value}`) }));

  const renderBooking = (booking: BookingSummary): ReactElement => (
    <BookingCard booking={booking} onPress={() => go('BookingDetail', { bookingId: booking.id })}>
      {booking.state === 'pending_payment' && booking.holdUntil && (
        <HoldClock until={booking.holdUntil} />
      )}
    </BookingCard>
  );
  const empty = (
    <EmptyState
      icon={CalendarDays}
      title={t(`bookings.list.${view}Empty`)}
      text={t('bookings.list.emptyHint')}
    >
      <Button label={t('bookings.list.explore')} onPress={() => go('Explore')} />
    </EmptyState>
  );

  return (
    <Screen
      title={t('common.places.Bookings')}
      toolbar={<Tabs options={tabs} value={view} onChange={setView} />}
      scroll={false}
      width="wide"
    >
      <PagedList key={view} grid query={query} renderItem={renderBooking} empty={empty} />
    </Screen>
  );
}

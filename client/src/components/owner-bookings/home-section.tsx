import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../navigation/use-go';
import { useBookingsInfiniteQuery } from '../../store/bookings/endpoints';
import { itemsOf } from '../../store/paged';
import { Button } from '../ui/button';
import { Card, Section } from '../ui/card';
import { IconTile } from '../ui/icon';
import { Pill } from '../ui/pill';
import { Captioned } from '../ui/rows';
import { QueryState, SkeletonCards } from '../ui/states';
import { OwnerBookingCard } from './owner-booking-card';

const WHEN_EMPTY = {
  waiting: { icon: Check, tone: 'success' },
  today: { icon: CalendarDays, tone: 'neutral' },
} as const;

interface HomeSectionProps {
  view: keyof typeof WHEN_EMPTY;
  className?: string;
}

/** The first page of a list of bookings, on the owner's home. */
export function HomeSection({ view, className }: HomeSectionProps): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const query = useBookingsInfiniteQuery({ view });
  const bookings = itemsOf(query.currentData);
  const count = `${bookings.length}${query.hasNextPage ? '+' : ''}`;
  const cards = bookings.map((booking) => <OwnerBookingCard key={booking.id} booking={booking} />);
  const empty = (
    <Card className="flex-row items-center p-3">
      <IconTile {...WHEN_EMPTY[view]} />
      <Captioned
        label={t(`ownerBookings.views.${view}.empty`)}
        hint={t(`ownerBookings.views.${view}.hint`)}
      />
    </Card>
  );
  return (
    <Section
      title={t(`ownerBookings.home.${view}`)}
      action={cards.length > 0 && <Pill tone="primary" label={count} />}
      className={className}
    >
      <QueryState query={query} skeleton={<SkeletonCards count={1} />}>
        {() => (cards.length > 0 ? cards : empty)}
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="tinted"
          label={t('common.seeAll')}
          onPress={() => go('OwnerBookings', { view })}
        />
      )}
    </Section>
  );
}

import type { Booking } from '@chalet/core/wire/bookings';
import Star from 'lucide-react-native/icons/star';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { CancelSection } from '../../components/booking-detail/cancel-section';
import { FollowUpCard } from '../../components/booking-detail/follow-up-card';
import { PaymentActions } from '../../components/booking-detail/payment-actions';
import { PaymentRecord } from '../../components/booking-detail/payment-record';
import { StatusCard } from '../../components/booking-detail/status-card';
import { StayCard } from '../../components/booking-detail/stay-card';
import { TermsLink } from '../../components/booking-detail/terms-link';
import { TimelineSection } from '../../components/bookings/timeline-section';
import { ComplaintCard } from '../../components/support/complaint-card';
import { Button } from '../../components/ui/button';
import { Screen } from '../../components/ui/screen';
import { QueryState } from '../../components/ui/states';
import type { ScreenProps } from '../../navigation/routes';
import { useBookingActivityQuery, useBookingQuery } from '../../store/bookings/endpoints';
import { answerOnly } from '../../store/select-result';

export function BookingDetailScreen({
  route: { params },
  navigation,
}: ScreenProps<'BookingDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useBookingQuery(params.bookingId, { selectFromResult: answerOnly });
  const activity = useBookingActivityQuery(params.bookingId, { selectFromResult: answerOnly });
  const shown = query.currentData;

  // A new state is told at the top, and Cancel is far below it.
  const scroll = useRef<ScrollView>(null);
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0 });
  }, [shown?.state]);

  function nextStep(booking: Booking): ReactElement | null {
    if (booking.actions.includes('change_method')) return <PaymentActions booking={booking} />;
    if (!booking.actions.includes('review')) return null;
    return (
      <Button
        icon={Star}
        label={t('bookings.actions.rate')}
        onPress={() => navigation.navigate('Rate', params)}
      />
    );
  }

  return (
    <Screen
      title={t('bookings.title')}
      subtitle={shown?.unit.name}
      footer={shown && nextStep(shown)}
      scrollRef={scroll}
      onRefresh={() => Promise.all([query.refetch(), activity.refetch()])}
      contentClassName="gap-3"
    >
      <QueryState query={query}>
        {(booking) => (
          <>
            <StatusCard booking={booking} />
            {booking.complaint && <ComplaintCard complaint={booking.complaint} />}
            <FollowUpCard booking={booking} />
            <StayCard booking={booking} />
            <PaymentRecord booking={booking} />
            {booking.actions.includes('cancel') && <CancelSection booking={booking} />}
            <TermsLink booking={booking} />
            <TimelineSection activity={activity} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

import { leftToRight } from '@chalet/core/language';
import type { Booking } from '@chalet/core/wire/bookings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PaymentRecord } from '../../components/booking-detail/payment-record';
import { TermsLink } from '../../components/booking-detail/terms-link';
import { TimelineSection } from '../../components/bookings/timeline-section';
import { CashButton } from '../../components/owner-bookings/cash-button';
import { DecisionButtons } from '../../components/owner-bookings/decision-buttons';
import { GuestCard } from '../../components/owner-bookings/guest-card';
import { StandingCard } from '../../components/owner-bookings/standing-card';
import { LoadedScreen } from '../../components/ui/loaded-screen';
import { Screen } from '../../components/ui/screen';
import type { ScreenProps } from '../../navigation/routes';
import { useBookingActivityQuery, useBookingQuery } from '../../store/bookings/endpoints';

function buttonsFor(booking: Booking): ReactElement | null {
  if (booking.actions.includes('confirm')) return <DecisionButtons booking={booking} />;
  return booking.actions.includes('cash_received') ? <CashButton booking={booking} /> : null;
}

/** The owner's view of any booking. */
export function VerifyPaymentScreen({ route }: ScreenProps<'VerifyPayment'>): ReactElement {
  const { t } = useTranslation();
  const query = useBookingQuery(route.params.bookingId);
  const activity = useBookingActivityQuery(route.params.bookingId);
  return (
    <LoadedScreen title={t('ownerBookings.title')} query={query}>
      {(booking) => (
        <Screen
          title={t(`ownerBookings.${booking.actions.length > 0 ? 'verifyTitle' : 'title'}`)}
          subtitle={leftToRight(booking.reference)}
          footer={buttonsFor(booking)}
          onRefresh={() => Promise.all([query.refetch(), activity.refetch()])}
          contentClassName="gap-3"
        >
          <StandingCard booking={booking} />
          <GuestCard booking={booking} />
          <PaymentRecord booking={booking} />
          <TermsLink booking={booking} />
          <TimelineSection activity={activity} />
        </Screen>
      )}
    </LoadedScreen>
  );
}

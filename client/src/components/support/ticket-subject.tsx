import { leftToRight } from '@chalet/core/language';
import { TICKET_TYPES } from '@chalet/core/wire/threads';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBookingQuery } from '../../store/bookings/endpoints';
import { useRole } from '../../store/hooks';
import { Notice } from '../ui/notice';
import { QueryState, Skeleton } from '../ui/states';
import { BookingPicker } from './booking-picker';
import { TYPE_ICONS } from './icons';
import { ReportedBooking } from './reported-booking';
import { TileChoice } from './tile-choice';
import type { TicketValues } from './use-ticket-form';

interface TicketSubjectProps {
  control: Control<TicketValues>;
  /** True for Report a problem, where the type and the booking are already known. */
  settled: boolean;
}

export function TicketSubject({ control, settled }: TicketSubjectProps): ReactElement {
  const { t } = useTranslation();
  const { field: type } = useController({ control, name: 'ticketType' });
  const { field: bookingId, fieldState } = useController({ control, name: 'bookingId' });
  const booking = useBookingQuery(bookingId.value ?? skipToken);
  const joined =
    useRole() === 'customer' && type.value === 'complaint' && booking.currentData?.complaint;

  return (
    <>
      {settled ? (
        <QueryState query={booking} skeleton={<Skeleton className="h-16 rounded-xl" />}>
          {(reported) => <ReportedBooking booking={reported} />}
        </QueryState>
      ) : (
        <>
          <TileChoice
            label={t('support.form.type')}
            options={TICKET_TYPES.map((value) => ({
              value,
              label: t(`support.types.${value}`),
              icon: TYPE_ICONS[value],
            }))}
            value={type.value}
            onChange={type.onChange}
          />
          <BookingPicker
            value={bookingId.value}
            chosen={booking.currentData}
            error={fieldState.error?.message}
            onChange={bookingId.onChange}
          />
        </>
      )}
      {!!joined && (
        <Notice text={t('support.form.joins', { reference: leftToRight(joined.reference) })} />
      )}
    </>
  );
}

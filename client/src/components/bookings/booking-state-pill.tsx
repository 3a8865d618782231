import type { BookingState, BookingSummary } from '@chalet/core/wire/bookings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../ui/pill';
import type { Tone } from '../ui/tones';

export const STATE_TONES: Record<BookingState, Tone> = {
  pending_payment: 'warning',
  awaiting_verification: 'warning',
  confirmed: 'success',
  completed: 'info',
  cancelled: 'danger',
  rejected: 'danger',
};

export function BookingStatePill({
  booking: { state, endReason, method },
}: {
  booking: Pick<BookingSummary, 'state' | 'endReason' | 'method'>;
}): ReactElement {
  const { t } = useTranslation();
  const tone = STATE_TONES[state];
  if (endReason === 'expired') return <Pill tone={tone} label={t('bookings.expired')} />;
  // A cash request has nothing to verify.
  if (state === 'awaiting_verification' && method === 'cash')
    return <Pill tone={tone} label={t('bookings.awaitingOwner')} />;
  return <Pill tone={tone} label={t(`common.states.${state}`)} />;
}

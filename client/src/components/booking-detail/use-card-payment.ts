import type { CardAttempt } from '@chalet/core/booking/stage';
import { failureOf, type Failure } from '../../lib/failure';
import { usePayBookingMutation } from '../../store/bookings/endpoints';
import { mayHaveActed, sharedPayment } from '../../store/bookings/place-booking';

interface CardPayment {
  attempt: CardAttempt;
  /** A failure that the booking's stage does not tell, such as too many tries. */
  failure: Failure | null;
  pay: () => void;
}

export function useCardPayment(bookingId: string): CardPayment {
  const [send, { isLoading, error }] = usePayBookingMutation(sharedPayment(bookingId));
  const pay = (): void => void send(bookingId);
  if (!error) return { pay, attempt: isLoading ? 'paying' : null, failure: null };
  const failure = failureOf(error);
  if (mayHaveActed(failure)) return { pay, attempt: 'no_answer', failure: null };
  return { pay, attempt: null, failure: failure.code === 'card_refused' ? null : failure };
}

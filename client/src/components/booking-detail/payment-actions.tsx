import type { Booking } from '@chalet/core/wire/bookings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import { useStartTransferMutation } from '../../store/bookings/endpoints';
import { Button } from '../ui/button';
import { FailureNotice } from '../ui/notice';
import { MethodDialog } from './method-dialog';
import { useCardPayment } from './use-card-payment';

/** The ways to finish paying while the hold lasts. */
export function PaymentActions({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const card = useCardPayment(booking.id);
  const [startTransfer, starting] = useStartTransferMutation();
  const [choosing, setChoosing] = useState(false);
  const byCard = booking.actions.includes('pay');
  const paying = card.attempt === 'paying';
  const retrying = booking.cardProblem !== null || card.attempt === 'no_answer';

  async function openTransfer(): Promise<void> {
    const started = booking.bank ? booking : (await startTransfer(booking.id)).data;
    if (started) navigation.navigate('Transfer', { bookingId: booking.id });
  }

  return (
    <>
      <FailureNotice error={byCard ? card.failure : starting.error} />
      {byCard && (
        <Button
          needsConnection
          loading={paying}
          label={
            retrying
              ? t('bookings.actions.retry')
              : t('bookings.actions.pay', { total: format.money(booking.total) })
          }
          onPress={card.pay}
        />
      )}
      {booking.actions.includes('send_receipt') && (
        <Button
          needsConnection={!booking.bank}
          variant={byCard ? 'outline' : 'primary'}
          loading={starting.isLoading}
          label={t(
            booking.bank ? 'bookings.actions.sendReceipt' : 'bookings.actions.startTransfer',
          )}
          onPress={openTransfer}
        />
      )}
      <Button
        small
        needsConnection
        variant="ghost"
        disabled={paying}
        label={t('bookings.actions.otherMethod')}
        onPress={() => setChoosing(true)}
      />
      {choosing && <MethodDialog booking={booking} onClose={() => setChoosing(false)} />}
    </>
  );
}
